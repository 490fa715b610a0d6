package console_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"tallyroute/server/internal/apitest"
	"tallyroute/server/internal/domain"
)

const failedSubmissionsPath = "/console/visits/-/failed"

func TestConflictShowsDifferencesFromStoredVisit(t *testing.T) {
	t.Parallel()
	_, detail := openCashConflict(t, 30_000, 35_000)

	require.Contains(t, detail.listTexts("#differences tbody tr"), "Payment · Cash €300.00 €350.00")
}

func TestConflictLeadsToRejectingStoredVisit(t *testing.T) {
	t.Parallel()
	_, detail := openCashConflict(t, 30_000, 35_000)

	visitPage := detail.followLink("Reject the stored visit").submitForm("Reject visit", fieldValues{"reason": "Send it again"})

	require.Contains(t, visitPage.followLink("Compare").getText("#advice"), "The stored visit has been rejected.")
}

func TestDismissedSubmissionMovesToClosedList(t *testing.T) {
	t.Parallel()
	_, detail := openCashConflict(t, 30_000, 35_000)

	openList := detail.submitForm("Dismiss", nil)

	require.Empty(t, openList.listTexts("tbody a"))
	require.Equal(t, []string{"Two versions of one visit"}, openList.followLink("Closed").listTexts("tbody a"))
}

func TestSubmissionDismissedTwiceIsAuditedOnce(t *testing.T) {
	t.Parallel()
	server, detail := openCashConflict(t, 30_000, 35_000)

	detail.submitForm("Dismiss", nil)
	detail.submitForm("Dismiss", nil)

	require.Len(t, apitest.QueryColumn[int64](server, "SELECT id FROM audit_entries WHERE action = 'dismiss'"), 1)
}

func TestFailedSubmissionNamesItsCause(t *testing.T) {
	t.Parallel()
	server, office := openConsoleWithMachine(t)
	voided := server.VoidVisit(server.Collector.NewVisit("V001").Submit(), false)
	wrongTotals := server.Collector.NewVisit("V001").Build()
	wrongTotals.Totals.TaxCents++
	belowPrevious := server.Collector.NewVisit("V001").SetReading("M001", 1000, 1500).Build()
	belowPrevious.Readings[0].In = 900

	for expectedTitle, visit := range map[string]domain.Visit{
		"Correction of a voided visit": server.Collector.ReviseVisit(voided.Visit).Build(),
		"Totals that do not add up":    wrongTotals,
		"Impossible meter reading":     belowPrevious,
		"Unknown or repeated machine":  server.Collector.NewVisit("V001").SetReading("M999", 1000, 1500).Build(),
		"Unknown or wrong venue":       server.Collector.NewVisit("V999").Build(),
	} {
		server.Collector.SendVisit(visit)

		list := office.openPage(failedSubmissionsPath)
		require.Equal(t, expectedTitle, list.listTexts("tbody a")[0])
		require.NotEmpty(t, list.followLink(expectedTitle).getText("#advice p"))
	}
}

func TestMalformedBodyIsShownAsItArrived(t *testing.T) {
	t.Parallel()
	server, office := openConsoleWithMachine(t)

	for _, body := range []string{
		`null`,
		`{"id": "<b>7</b>", "receiptNumber": 7}`,
		`{"venueId": "\u0000", "taxBasis": "x", "discountCents": -9223372036854775808}`,
		`{"readings": [{"prevIn": 1}], "payments": [{"method": "gold"}], "movements": [{"action": "transfer"}]}`,
	} {
		server.Collector.SendVisit(body).RequireStatus(http.StatusUnprocessableEntity)

		list := office.openPage(failedSubmissionsPath)
		require.Equal(t, body, list.followLink(list.listTexts("tbody a")[0]).getText("#body"))
	}
}

// submitRefusedDayReport sends a report with one entry of 300.00 and another cash in hand.
func submitRefusedDayReport(server *apitest.Server, cashInHandCents int64) {
	report := server.Collector.NewDayReport(apitest.NewCashEntry(server.Collector.NewVisit("V001").Build(), 30_000))
	report.CashInHandCents = cashInHandCents
	server.Collector.Post("/day-reports", report).RequireStatus(http.StatusUnprocessableEntity)
}

func TestRefusedDayReportNeedsAttention(t *testing.T) {
	t.Parallel()
	server, office := openConsoleWithMachine(t)

	submitRefusedDayReport(server, 31_000)

	require.Contains(t, office.openPage("/console/overview").getText("main"), "A day report from collector was not stored")
}

func TestRefusedDayReportShowsItsFigures(t *testing.T) {
	t.Parallel()
	server, office := openConsoleWithMachine(t)
	submitRefusedDayReport(server, 31_000)

	detail := office.openPage(failedSubmissionsPath).followLink("Day report with invalid figures")

	require.Regexp(t, `Cash in hand €310\.00.*Collector’s count €300\.00.*Bar Centrale €300\.00`, detail.getText("#submitted"))
}

func TestDayReportConflictShowsDifferencesFromStoredReport(t *testing.T) {
	t.Parallel()
	server, office := openConsoleWithMachine(t)
	_, report := submitShortDayReport(server)
	report.CountedCashCents = 29_000
	server.Collector.Post("/day-reports", report).RequireStatus(http.StatusConflict)

	detail := office.openPage(failedSubmissionsPath).followLink("Two versions of one day report")

	require.Equal(t, []string{"Collector’s count €280.00 €290.00"}, detail.listTexts("#differences tbody tr"))
	require.Contains(t, detail.followLink("Open the stored day report").getText(".stats"), "€280.00")
}

// openCashConflict sends one revision twice with different payments, and opens the failed submission.
func openCashConflict(t *testing.T, storedCashCents, refusedCashCents int64) (*apitest.Server, page) {
	t.Helper()
	server, office := openConsoleWithMachine(t)
	visit := server.Collector.NewVisit("V001").SetCashPayments(storedCashCents).Submit()
	server.Collector.SendVisit(server.Collector.EditVisit(visit).SetCashPayments(refusedCashCents).Build()).RequireStatus(http.StatusConflict)
	return server, office.openPage("/console/visits").followLink("See which").followLink("Two versions of one visit")
}
