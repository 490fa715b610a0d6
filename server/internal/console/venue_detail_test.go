package console_test

import (
	"testing"
	"time"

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

func TestStatementOfDayRangeHasThatRangesBalances(t *testing.T) {
	t.Parallel()
	office, days := postDailyAdjustments(t, 100, 2000, 30000)

	result := showStatement(office, days[1], days[1])

	require.Equal(t, days[1].Format("Statement from 2 Jan 2006 to 2 Jan 2006"), result.getText("#statement h2"))
	require.Equal(t, []string{"Debt raised by the office Opening balance €20.00 €21.00"}, result.listUndatedRows("#statement"))
	require.Equal(t, "Balance brought forward €1.00", result.getText("#statement tfoot"))
	require.Contains(t, result.getText(".letterhead"), "Printed")
}

func TestStatementOfDayRangeWithoutEntriesStatesTheBalance(t *testing.T) {
	t.Parallel()
	office, days := postDailyAdjustments(t, 100)
	nextDay := days[0].AddDate(0, 0, 1)

	result := showStatement(office, nextDay, nextDay)

	require.Equal(t, "Nothing was charged or paid in this period. Balance: €1.00", result.getText("#statement .empty-note"))
}

func TestStatementOfDayRangeIsOnePage(t *testing.T) {
	t.Parallel()
	server, office := openConsoleWithMachine(t)
	for range 52 {
		server.AdjustDebt("V001", 100)
	}

	require.Len(t, office.openPage(venuePath+"?from=2020-01-01").listUndatedRows("#statement"), 52)
}

func TestStatementRefusesReversedDayRange(t *testing.T) {
	t.Parallel()
	office, days := postDailyAdjustments(t, 100, 2000)

	result := showStatement(office, days[1], days[0])

	require.NotEmpty(t, result.getFieldError("to"))
	require.Empty(t, result.getText("#statement"))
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

// postDailyAdjustments posts each amount to V001 on its own day, and returns those days.
func postDailyAdjustments(t *testing.T, amountsCents ...int64) (office *browser, days []time.Time) {
	t.Helper()
	server, office := openConsoleWithMachine(t)
	office.openPage("/console/company").submitForm("Save", fieldValues{"name": "Adria Giochi", "timeZone": "UTC"})
	for _, amountCents := range amountsCents {
		server.AdvanceClock(24 * time.Hour)
		server.AdjustDebt("V001", amountCents)
		days = append(days, server.Now().UTC())
	}
	office.signIn("office", apitest.Password)
	return office, days
}

func showStatement(office *browser, firstDay, lastDay time.Time) page {
	dayRange := fieldValues{"from": firstDay.Format(time.DateOnly), "to": lastDay.Format(time.DateOnly)}
	return office.openPage(venuePath).submitForm("Show statement", dayRange)
}
