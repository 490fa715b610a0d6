package console_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"tallyroute/server/internal/apitest"
	"tallyroute/server/internal/domain"
)

const movementsPath = "/console/movements"

func TestPendingTransferNamesBothVenues(t *testing.T) {
	t.Parallel()
	server, office := openConsoleWithMachine(t)
	submitTransferToBarLuna(server)

	require.Equal(t, []string{"SL-001 Transfer", "Bar Centrale", "Bar Luna"}, office.openPage(movementsPath).listTexts("tbody td")[:3])
}

func TestAppliedMovementMovesTheMachine(t *testing.T) {
	t.Parallel()
	server, office := openConsoleWithMachine(t)
	submitTransferToBarLuna(server)

	office.openPage(movementsPath).submitForm("Apply", nil)

	require.Equal(t, new("V002"), server.GetMachine("M001").VenueID)
}

func TestCancelledMovementIsListedAsCancelledOnly(t *testing.T) {
	t.Parallel()
	server, office := openConsoleWithMachine(t)
	submitTransferToBarLuna(server)

	pending := office.openPage(movementsPath).followLink("Cancel").submitForm("Cancel movement", nil)

	require.Equal(t, "No movements are waiting", pending.getText("h2"))
	require.Equal(t, "SL-001 Transfer", pending.followLink("Cancelled").getText("tbody td:first-child"))
}

func TestApplyingACancelledMovementIsRefused(t *testing.T) {
	t.Parallel()
	server, office := openConsoleWithMachine(t)
	transfer := submitTransferToBarLuna(server)
	staleList := office.openPage(movementsPath)
	server.CancelMovement(transfer.ID)

	require.Contains(t, staleList.submitForm("Apply", nil).getText("[role=alert]"), "Nothing was applied")
}

func TestStaleMovementListKeepsTheOfficesLaterMove(t *testing.T) {
	t.Parallel()
	server, office := openConsoleWithMachine(t)
	submitTransferToBarLuna(server)
	staleList := office.openPage(movementsPath)
	openMoveForm(office).submitForm("Move machine", fieldValues{"venueId": "-"})

	result := staleList.submitForm("Apply", nil)

	require.Contains(t, result.getText("[role=alert]"), "Nothing was applied")
	require.Nil(t, server.GetMachine("M001").VenueID)
}

func TestStaleMovementListDoesNotApplyARevisedDestination(t *testing.T) {
	t.Parallel()
	server, office := openConsoleWithMachine(t)
	putNamedVenues(server, "Bar Centrale", "Bar Luna", "Sala Aurora")
	visit := server.Collector.NewVisit("V001").AddMovement(apitest.NewTransfer("M001", "V002")).Submit()
	staleList := office.openPage(movementsPath)
	server.RejectVisit(visit)
	server.Collector.ReviseVisit(visit).Modify(func(visit *domain.Visit) { visit.Movements[0].TargetVenueID = new("V003") }).Submit()

	staleList.submitForm("Apply", nil)

	require.Equal(t, new("V001"), server.GetMachine("M001").VenueID)
}

func TestMovementIsAppliedOnceTheListShowsTheOfficesMove(t *testing.T) {
	t.Parallel()
	server, office := openConsoleWithMachine(t)
	submitTransferToBarLuna(server)
	openMoveForm(office).submitForm("Move machine", fieldValues{"venueId": "-"})

	office.openPage(movementsPath).submitForm("Apply", nil)

	require.Equal(t, new("V002"), server.GetMachine("M001").VenueID)
}

func TestPendingMovementWarnsOfMachineAtAnotherLocation(t *testing.T) {
	t.Parallel()
	server, office := openConsoleWithMachine(t)
	submitTransferToBarLuna(server)
	openMoveForm(office).submitForm("Move machine", fieldValues{"venueId": "-"})

	require.Contains(t, office.openPage(movementsPath).getText("tbody"), "The office’s records say: Warehouse")
}

func TestMovementBeforeAnAppliedOneSaysItMovesNothing(t *testing.T) {
	t.Parallel()
	server, office := openConsoleWithMachine(t)
	submitTransferToBarLuna(server)
	server.ApplyMovement(server.Collector.NewVisit("V002").AddMovement(apitest.NewRemoval()).Submit().Movements[0].ID)

	require.Contains(t, office.openPage(movementsPath).getText("tbody"), "this one will not move the machine")
}

func submitTransferToBarLuna(server *apitest.Server) domain.Movement {
	putNamedVenues(server, "Bar Centrale", "Bar Luna")
	transfer := apitest.NewTransfer("M001", "V002")
	return server.Collector.NewVisit("V001").AddMovement(transfer).Submit().Movements[0]
}
