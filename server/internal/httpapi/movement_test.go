package httpapi_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"tallyroute/server/internal/apitest"
	"tallyroute/server/internal/domain"
)

// submitTransfer creates the target venue, and a visit that transfers M001 to it.
func submitTransfer(server *apitest.Server, sourceVenueID, targetVenueID string) domain.Visit {
	server.PutVenue(targetVenueID, apitest.NewVenueInput())
	transfer := apitest.NewTransfer("M001", targetVenueID)
	return server.Collector.NewVisit(sourceVenueID).AddMovement(transfer).Submit()
}

func removeMovements(visit *domain.Visit) {
	visit.Movements = []domain.Movement{}
}

func TestMovementIsPendingUntilOfficeDecides(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithVenue(t)

	visit := submitTransfer(server, "V001", "V002")

	machine := server.GetMachine("M001")
	require.Equal(t, new("V001"), machine.VenueID)
	require.Equal(t, []domain.PendingMovement{
		{ID: visit.Movements[0].ID, Action: domain.MovementTransfer, DestinationVenueID: new("V002")},
	}, machine.PendingMovements)
}

func TestAppliedTransferMovesMachineToTarget(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithVenue(t)
	visit := submitTransfer(server, "V001", "V002")

	server.ApplyMovement(visit.Movements[0].ID)

	machine := server.GetMachine("M001")
	require.Equal(t, new("V002"), machine.VenueID)
	require.Empty(t, machine.PendingMovements)
	require.Equal(t, domain.MovementApplied, server.GetVisit(visit.ID).Movements[0].State)
}

func TestAppliedRemovalMovesMachineToWarehouse(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithVenue(t)
	visit := server.Collector.NewVisit("V001").AddMovement(apitest.NewRemoval()).Submit()

	server.ApplyMovement(visit.Movements[0].ID)

	require.Nil(t, server.GetMachine("M001").VenueID)
}

func TestAppliedInstallActivatesMachineAtVisitVenue(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithVenue(t)
	input := apitest.NewMachineInput("V001")
	input.VenueID, input.Status = nil, domain.MachineRemoved
	server.PutMachine("M002", input)
	visit := server.Collector.NewVisit("V001").SetBaseline("M002", 1000).
		AddMovement(domain.Movement{MachineID: "M002", Action: domain.MovementInstall}).Submit()

	server.ApplyMovement(visit.Movements[0].ID)

	require.Equal(t, apitest.NewMachineInput("V001"), server.GetMachine("M002").MachineInput)
	require.Empty(t, listFlagCodes(server, visit))
}

func TestInstallOfMachineFromAnotherVenueStaysFlaggedInRevision(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithVenue(t)
	server.PutVenue("V002", apitest.NewVenueInput())
	visit := server.Collector.NewVisit("V002").AddMovement(domain.Movement{MachineID: "M001", Action: domain.MovementInstall}).Submit()
	server.RejectVisit(visit)

	server.Collector.ReviseVisit(visit).Submit()

	requireSingleFlag(t, server, visit, domain.FlagWrongVenue)
}

func TestCancelledMovementLeavesMachineAtItsVenue(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithVenue(t)
	visit := submitTransfer(server, "V001", "V002")

	server.CancelMovement(visit.Movements[0].ID)

	machine := server.GetMachine("M001")
	require.Equal(t, new("V001"), machine.VenueID)
	require.Empty(t, machine.PendingMovements)
}

func TestRepeatedApplyDoesNotMoveMachineAgain(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithVenue(t)
	movementID := submitTransfer(server, "V001", "V002").Movements[0].ID
	server.ApplyMovement(movementID)
	server.PutMachine("M001", apitest.NewMachineInput("V001"))

	server.ApplyMovement(movementID)

	require.Equal(t, new("V001"), server.GetMachine("M001").VenueID)
}

func TestCancelledMovementCannotBeApplied(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithVenue(t)
	movementID := submitTransfer(server, "V001", "V002").Movements[0].ID
	server.CancelMovement(movementID)

	response := server.Office.Post(fmt.Sprintf("/office/movements/%s/apply", movementID), nil)

	response.RequireProblem(http.StatusConflict, domain.CodeStateConflict)
}

func TestUnknownMovementIsNotFound(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	response := server.Office.Post(fmt.Sprintf("/office/movements/%s/cancel", uuid.New()), nil)

	response.RequireProblem(http.StatusNotFound, domain.CodeNotFound)
}

func TestMovementsAppliedInReverseOrderEndAtLastDestination(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithVenue(t)
	first := submitTransfer(server, "V001", "V002")
	second := submitTransfer(server, "V002", "V003")

	server.ApplyMovement(second.Movements[0].ID)
	require.Empty(t, server.GetMachine("M001").PendingMovements)
	server.ApplyMovement(first.Movements[0].ID)

	require.Equal(t, new("V003"), server.GetMachine("M001").VenueID)
}

func TestReadingAtPendingDestinationIsNotFlagged(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithVenue(t)
	submitTransfer(server, "V001", "V002")

	visit := server.Collector.NewVisit("V002").SetReading("M001", 1000, 1500).Submit()

	require.Empty(t, listFlagCodes(server, visit))
}

func TestRevisionThatOmitsPendingMovementCancelsIt(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithVenue(t)
	visit := submitTransfer(server, "V001", "V002")
	server.RejectVisit(visit)

	server.Collector.ReviseVisit(visit).Modify(removeMovements).Submit()

	require.Equal(t, domain.MovementCancelled, server.Collector.GetVisitChanges().Movements[0].State)
	require.Empty(t, server.GetMachine("M001").PendingMovements)
}

func TestRevisionChangesTargetOfPendingMovement(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithVenue(t)
	server.PutVenue("V003", apitest.NewVenueInput())
	visit := submitTransfer(server, "V001", "V002")
	server.RejectVisit(visit)

	server.Collector.ReviseVisit(visit).Modify(func(visit *domain.Visit) { visit.Movements[0].TargetVenueID = new("V003") }).Submit()

	require.Equal(t, new("V003"), server.GetMachine("M001").PendingMovements[0].DestinationVenueID)
}

func TestRevisionThatRepeatsAppliedMovementKeepsItApplied(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithVenue(t)
	visit := submitTransfer(server, "V001", "V002")
	server.ApplyMovement(visit.Movements[0].ID)
	server.RejectVisit(visit)

	server.Collector.ReviseVisit(visit).Submit()

	require.Equal(t, domain.MovementApplied, server.GetVisit(visit.ID).Movements[0].State)
	require.Empty(t, listFlagCodes(server, visit))
}

func TestVoidCancelsPendingMovement(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithVenue(t)
	visit := submitTransfer(server, "V001", "V002")

	detail := server.VoidVisit(visit, false)

	require.Equal(t, domain.MovementCancelled, detail.Movements[0].State)
	require.Empty(t, server.GetMachine("M001").PendingMovements)
}

func TestVoidKeepsAppliedMovement(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithVenue(t)
	visit := submitTransfer(server, "V001", "V002")
	server.ApplyMovement(visit.Movements[0].ID)

	detail := server.VoidVisit(visit, false)

	require.Equal(t, domain.MovementApplied, detail.Movements[0].State)
	require.Equal(t, new("V002"), server.GetMachine("M001").VenueID)
}

func TestMovementIDOfAnotherVisitIsRefused(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithVenue(t)
	first := submitTransfer(server, "V001", "V002")
	second := server.Collector.NewVisit("V001").AddMovement(apitest.NewRemoval()).Build()
	second.Movements[0].ID = first.Movements[0].ID

	server.Collector.SendVisit(second).RequireInvalidField("movements[0].id")

	require.Len(t, server.ListVisits("").Visits, 1)
}
