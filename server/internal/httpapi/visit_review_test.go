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

func TestRejectionLeavesDebtAndMetersUnchanged(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithVenue(t)
	visit := server.Collector.NewVisit("V001").SetReading("M001", 1000, 1500).Submit()

	detail := server.RejectVisit(visit)

	require.Equal(t, domain.VisitRejected, detail.State)
	require.Equal(t, int64(20_000), server.GetVenue("V001").ResidualDebtCents)
	require.Equal(t, new(int64(1500)), server.GetMachine("M001").LastIn)
}

func TestPreviousReadingsCoverReadMachinesAndMachinesAtTheVenue(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithVenue(t)
	server.PutVenue("V002", apitest.NewVenueInput())
	server.PutMachine("NEW", domain.MachineInput{MachineFields: apitest.NewMachineInput("V001").MachineFields})
	for _, machineID := range []string{"READ", "TRANSFERRED", "UNRELATED"} {
		server.PutMachine(machineID, apitest.NewMachineInput("V002"))
	}
	server.Collector.NewVisit("V002").SetReading("TRANSFERRED", 1000, 1300).
		AddMovement(apitest.NewTransfer("TRANSFERRED", "V001")).Submit()
	server.Collector.NewVisit("V001").SetReading("M001", 1000, 1200).Submit()
	visit := server.Collector.NewVisit("V001").SetReading("READ", 1100, 1500).Submit()
	server.Collector.NewVisit("V001").SetReading("M001", 1200, 1900).Submit()

	server.RejectVisit(visit)

	require.Equal(t, []domain.PreviousReading{
		{MachineID: "M001", PrevIn: new(int64(1200)), PrevOut: new(int64(400))},
		{MachineID: "NEW"},
		{MachineID: "READ", PrevIn: new(int64(1000)), PrevOut: new(int64(400))},
		{MachineID: "TRANSFERRED", PrevIn: new(int64(1300)), PrevOut: new(int64(400))},
	}, server.Collector.SendVisit(visit).RequireAcknowledgement(http.StatusOK).PreviousReadings)
}

func TestReviewOfStaleRevisionConflicts(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithVenue(t)
	visit := server.Collector.NewVisit("V001").Submit()
	server.RejectVisit(visit)
	server.Collector.ReviseVisit(visit).Submit()

	for _, action := range []string{"reject", "void"} {
		sendReview(server, action, visit.ID, 1, false).RequireProblem(http.StatusConflict, domain.CodeRevisionConflict)
	}

	require.Equal(t, domain.VisitAccepted, server.GetVisit(visit.ID).State)
}

func TestReviewOfUnknownVisitIsNotFound(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	for _, action := range []string{"reject", "void"} {
		sendReview(server, action, uuid.New(), 1, false).RequireProblem(http.StatusNotFound, domain.CodeNotFound)
	}
}

func TestRejectionRequiresReason(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithVenue(t)
	visit := server.Collector.NewVisit("V001").Submit()

	response := server.Office.Post(fmt.Sprintf("/office/visits/%s/reject", visit.ID), domain.RejectRequest{Revision: 1, Reason: " "})

	response.RequireInvalidField("reason")
}

func TestVoidedVisitCannotBeRejected(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithVenue(t)
	visit := server.Collector.NewVisit("V001").Submit()
	server.VoidVisit(visit, false)

	sendReview(server, "reject", visit.ID, 1, false).RequireProblem(http.StatusConflict, domain.CodeStateConflict)
}

func TestVoidRestoresVenueAndMachine(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithVenue(t)
	server.Collector.NewVisit("V001").SetReading("M001", 1000, 1500).Submit()
	expectedVenue, expectedMachine := server.GetVenue("V001"), server.GetMachine("M001")
	visit := server.Collector.NewVisit("V001").SetOldDebt(20_000).SetReading("M001", 1500, 2500).SetCashPayments(30_000).Submit()

	server.VoidVisit(visit, false)

	venue, machine := server.GetVenue("V001"), server.GetMachine("M001")
	expectedVenue.UpdatedAt, expectedMachine.UpdatedAt = venue.UpdatedAt, machine.UpdatedAt
	require.Equal(t, expectedVenue, venue)
	require.Equal(t, expectedMachine, machine)
}

func TestVoidWithKeptCashLeavesPaymentAsCredit(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithVenue(t)
	visit := server.Collector.NewVisit("V001").SetReading("M001", 1000, 2000).SetCashPayments(30_000).Submit()

	server.VoidVisit(visit, true)

	require.Equal(t, int64(-30_000), server.GetVenue("V001").ResidualDebtCents)
	require.Equal(t, []string{"visit r1 10000", "reversal r1 -10000 Entered twice", "keptCash r1 -30000 Entered twice"}, listLedgerEntries(server))
}

func TestKeptCashIsLoansMinusVenueRefillsAndAdvances(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithVenue(t)
	visit := server.Collector.NewVisit("V001").SetReading("M001", 1000, 2000).SetDebtAdjustment(-7, "Rounded down").
		AddCashOp(domain.CashOp{Type: domain.CashOpLoan, AmountCents: 50_000}).
		AddCashOp(domain.CashOp{Type: domain.CashOpRefill, AmountCents: 4000}).
		AddCashOp(domain.CashOp{Type: domain.CashOpAdvance, AmountCents: 300}).
		AddCashOp(domain.CashOp{Type: domain.CashOpRefill, AmountCents: 20, FundingSource: domain.FundingOperator}).
		AddCashOp(domain.CashOp{Type: domain.CashOpExpense, AmountCents: 1}).Submit()

	server.VoidVisit(visit, true)

	require.Equal(t, int64(50_000-4000-300), server.GetVenue("V001").ResidualDebtCents)
}

func TestOnlyKeptPaymentsOfVoidedVisitsRemainInReportRows(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithVenue(t)

	server.VoidVisit(server.Collector.NewVisit("V001").SetCashPayments(100).Submit(), true)
	server.VoidVisit(server.Collector.NewVisit("V001").SetCashPayments(200).Submit(), false)

	require.Equal(t, []int64{100}, apitest.QueryColumn[int64](server, "SELECT amount_cents FROM payments"))
}

func TestRepeatedVoidChangesNothing(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithVenue(t)
	visit := server.Collector.NewVisit("V001").SetReading("M001", 1000, 2000).SetCashPayments(30_000).Submit()
	server.VoidVisit(visit, true)
	expectedVenue := server.GetVenue("V001")

	server.VoidVisit(visit, true)

	require.Equal(t, expectedVenue, server.GetVenue("V001"))
}

func TestSecondVoidWithOtherKeepCashEntriesConflicts(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithVenue(t)
	visit := server.Collector.NewVisit("V001").SetCashPayments(30_000).Submit()
	server.VoidVisit(visit, true)

	sendReview(server, "void", visit.ID, 1, false).RequireProblem(http.StatusConflict, domain.CodeStateConflict)
}

func TestVoidOpensGapBeforeNextReading(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithVenue(t)
	first := server.Collector.NewVisit("V001").SetReading("M001", 1000, 1500).PayInFull().Submit()
	second := server.Collector.NewVisit("V001").SetReading("M001", 1500, 1900).Submit()

	server.VoidVisit(first, false)

	require.Equal(t, new(int64(50_000)), requireSingleFlag(t, server, second, domain.FlagMeterGap).AmountCents)
	require.Equal(t, new(int64(1900)), server.GetMachine("M001").LastIn)
}

func TestVoidedVisitKeepsItsContent(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithVenue(t)
	visit := server.Collector.NewVisit("V001").SetReading("M001", 1200, 1500).Submit()
	server.RejectVisit(visit)

	detail := server.VoidVisit(visit, false)

	require.Equal(t, visit.Readings, detail.Readings)
}

func TestVoidedVisitLosesItsFlags(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithVenue(t)
	visit := server.Collector.NewVisit("V001").SetReading("M001", 1200, 1500).Submit()
	server.RejectVisit(visit)

	detail := server.VoidVisit(visit, false)

	require.Empty(t, detail.Flags)
}
