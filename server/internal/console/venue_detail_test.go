package console_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"tallyroute/server/internal/apitest"
)

const venuePath = "/console/venues/V001"

func TestStatementShowsRunningBalanceNewestFirst(t *testing.T) {
	t.Parallel()
	server, office := openConsoleWithMachine(t)
	server.AdjustDebt("V001", 5000)
	visit := server.Collector.NewVisit("V001").SetOldDebt(5000).SetReading("M001", 1000, 2000).SetCashPayments(30000).Submit()

	require.Equal(t, []string{
		"Visit " + visit.ReceiptNumber + " €400.00 €300.00 €150.00",
		"Debt raised by the office Opening balance €50.00 €50.00",
	}, office.openPage(venuePath).listUndatedRows("#statement"))
}

func TestStatementShowsCorrectionAsReversalAndNewLine(t *testing.T) {
	t.Parallel()
	server, office := openConsoleWithMachine(t)
	visit := server.Collector.NewVisit("V001").SetReading("M001", 1000, 2000).SetCashPayments(30000).Submit()
	server.RejectVisit(visit)
	server.Collector.ReviseVisit(visit).SetCashPayments(35000).Submit()

	require.Equal(t, []string{
		"Visit " + visit.ReceiptNumber + ", as corrected €400.00 €350.00 €50.00",
		"Visit " + visit.ReceiptNumber + " reversed for correction Check the meters −€400.00 −€300.00 €0.00",
		"Visit " + visit.ReceiptNumber + " €400.00 €300.00 €100.00",
	}, office.openPage(venuePath).listUndatedRows("#statement"))
}

func TestStatementShowsCashKeptFromVoidedVisitAsCredit(t *testing.T) {
	t.Parallel()
	server, office := openConsoleWithMachine(t)
	visit := server.Collector.NewVisit("V001").SetReading("M001", 1000, 2000).SetCashPayments(30000).Submit()
	server.VoidVisit(visit, true)

	require.Equal(t, []string{
		"Cash that changed hands at voided visit " + visit.ReceiptNumber + " Entered twice €0.00 €300.00 €300.00 credit",
		"Visit " + visit.ReceiptNumber + " voided Entered twice −€400.00 −€300.00 €0.00",
	}, office.openPage(venuePath).listUndatedRows("#statement")[:2])
}

func TestStatementLineLeadsToItsVisit(t *testing.T) {
	t.Parallel()
	server, office := openConsoleWithMachine(t)
	visit := server.Collector.NewVisit("V001").Submit()

	result := office.openPage(venuePath).followLink("Visit " + visit.ReceiptNumber)

	require.Contains(t, result.getText("h1"), visit.ReceiptNumber)
}

func TestStatementBalanceContinuesAcrossPages(t *testing.T) {
	t.Parallel()
	server, office := openConsoleWithMachine(t)
	for range 52 {
		server.AdjustDebt("V001", 100)
	}

	firstPage := office.openPage(venuePath)

	require.Equal(t, "Balance brought forward €2.00", firstPage.getText("#statement tfoot"))
	require.Equal(t, []string{"€2.00", "€1.00"}, firstPage.followLink("Next").listTexts("#statement td:last-child"))
}

func TestVenuePageListsOnlyItsMachines(t *testing.T) {
	t.Parallel()
	server, office := openConsoleWithMachine(t)
	putWarehouseMachine(server, "SL-002")

	require.Equal(t, []string{"SL-001 Slot 1,000 400 Active"}, office.openPage(venuePath).listTexts("#machines tbody tr"))
}

func TestVenueWithSlashInIDOpensFromList(t *testing.T) {
	t.Parallel()
	server, office := openConsole(t)
	server.PutVenue("FC/007", apitest.NewVenueInput())

	require.Equal(t, "Bar Centrale", office.openPage("/console/venues").followLink("Bar Centrale").getText("h1"))
}

func TestDeactivatedVenueReachesPhones(t *testing.T) {
	t.Parallel()
	server, office := openConsoleWithMachine(t)

	office.openPage(venuePath).followLink("Deactivate").submitForm("Deactivate venue", nil)

	require.False(t, server.GetVenue("V001").Active)
}

func TestDeactivatedVenueCanBeReactivated(t *testing.T) {
	t.Parallel()
	server, office := openConsoleWithMachine(t)
	deactivated := office.openPage(venuePath).followLink("Deactivate").submitForm("Deactivate venue", nil)

	deactivated.followLink("Reactivate").submitForm("Reactivate venue", nil)

	require.True(t, server.GetVenue("V001").Active)
}
