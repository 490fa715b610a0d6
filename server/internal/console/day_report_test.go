package console_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"tallyroute/server/internal/apitest"
	"tallyroute/server/internal/domain"
)

const dayReportsPath = "/console/day-reports"

// submitShortDayReport stores a visit paid with 300.00 in cash, and its report with a count of 280.00.
func submitShortDayReport(server *apitest.Server) (domain.Visit, domain.DayReport) {
	visit := server.Collector.NewVisit("V001").SetReading("M001", 1000, 2000).SetCashPayments(30000).Submit()
	report := server.Collector.NewDayReport(apitest.NewCashEntry(visit, 30000))
	report.CountedCashCents, report.Note = 28000, "<b>Torn</b> note"
	server.Collector.Post("/day-reports", report).RequireStatus(http.StatusCreated)
	return visit, report
}

func (b *browser) openDayReport(report domain.DayReport) page {
	b.t.Helper()
	return b.openPage(dayReportsPath + "/" + report.ID.String())
}

func TestEmptyDayReportListSaysWhereTheyComeFrom(t *testing.T) {
	t.Parallel()
	_, office := openConsole(t)

	require.Contains(t, office.openPage(dayReportsPath).getText(".empty-state"), "on the phone’s Visits tab")
}

func TestDayReportListShowsTheCollectorsShortage(t *testing.T) {
	t.Parallel()
	server, office := openConsoleWithMachine(t)
	submitShortDayReport(server)

	require.Equal(t, []string{"€300.00 €280.00 — €20.00 short To confirm"}, office.openPage(dayReportsPath).listUndatedRows("main"))
}

func TestDayReportNoteStaysText(t *testing.T) {
	t.Parallel()
	server, office := openConsoleWithMachine(t)
	_, report := submitShortDayReport(server)

	require.Equal(t, "<b>Torn</b> note", office.openDayReport(report).getText("q"))
}

func TestDayReportShowsAVoidedVisitBesideTheCollectorsFigures(t *testing.T) {
	t.Parallel()
	server, office := openConsoleWithMachine(t)
	visit, report := submitShortDayReport(server)
	server.VoidVisit(visit, false)

	detail := office.openDayReport(report)

	require.Equal(t, "Cash in hand €300.00 €0.00 €300.00", detail.getText("#figures .total"))
	require.Equal(t, []string{"Bar Centrale €300.00 €0.00 Differs"}, detail.listUndatedRows("#entries"))
}

func TestDayReportDoesNotLinkAVisitThatHasNotArrived(t *testing.T) {
	t.Parallel()
	server, office := openConsoleWithMachine(t)
	report := server.Collector.SubmitDayReport(apitest.NewCashEntry(server.Collector.NewVisit("V001").Build(), 30000))

	detail := office.openDayReport(report)

	require.Equal(t, []string{"Bar Centrale €300.00 — Not arrived"}, detail.listUndatedRows("#entries"))
	require.Empty(t, detail.listTexts("#entries a"))
}

func TestConfirmedDayReportShowsTheOfficesDifferences(t *testing.T) {
	t.Parallel()
	server, office := openConsoleWithMachine(t)
	_, report := submitShortDayReport(server)

	confirmed := office.openDayReport(report).
		submitForm("Confirm hand-over", fieldValues{"receivedCashCents": "275,50", "receivedChequeCents": "10"})

	require.Equal(t,
		[]string{"€300.00", "€280.00 €20.00 short", "€275.50", "€24.50 short Cheques: €10.00 over By the office’s count"},
		confirmed.listTexts(".stats dd"))
}

func TestDayReportConfirmationNeedsAValidAmount(t *testing.T) {
	t.Parallel()
	server, office := openConsoleWithMachine(t)
	_, report := submitShortDayReport(server)

	for _, text := range []string{"", "-5", "1.000", "abc", "1000000000"} {
		refused := office.openDayReport(report).submitForm("Confirm hand-over", fieldValues{"receivedCashCents": text})

		require.NotEmpty(t, refused.getFieldError("receivedCashCents"), text)
	}
	require.Nil(t, server.GetDayReport(report.ID).Confirmation)
}

func TestConfirmationNoteIsStoredWithoutCarriageReturns(t *testing.T) {
	t.Parallel()
	server, office := openConsoleWithMachine(t)
	_, report := submitShortDayReport(server)

	office.openDayReport(report).submitForm("Confirm hand-over", fieldValues{"receivedCashCents": "280", "note": "Counted\r\ntwice"})

	require.Equal(t, "Counted\ntwice", server.GetDayReport(report.ID).Confirmation.Note)
}

func TestDayReportConfirmedTwiceIsAuditedOnce(t *testing.T) {
	t.Parallel()
	server, office := openConsoleWithMachine(t)
	_, report := submitShortDayReport(server)
	detail := office.openDayReport(report)

	detail.submitForm("Confirm hand-over", fieldValues{"receivedCashCents": "280"})
	repeated := detail.submitForm("Confirm hand-over", fieldValues{"receivedCashCents": "280"})

	require.Equal(t, http.StatusOK, repeated.status)
	require.Len(t, repeated.followLink("See changes").listUndatedRows("main"), 1)
}

func TestDayReportCorrectionIsAuditedWithBothAmounts(t *testing.T) {
	t.Parallel()
	server, office := openConsoleWithMachine(t)
	_, report := submitShortDayReport(server)
	server.ConfirmDayReport(report.ID, 28000)

	corrected := office.openDayReport(report).submitForm("Save correction", fieldValues{"receivedCashCents": "0"})

	require.Zero(t, server.GetDayReport(report.ID).Confirmation.ReceivedCashCents)
	require.Regexp(t, `Cash received.*€280\.00.*€0\.00`, corrected.followLink("See changes").listUndatedRows("main")[0])
}

func TestDayReportFormDoesNotOverwriteAnotherUsersConfirmation(t *testing.T) {
	t.Parallel()
	server, office := openConsoleWithMachine(t)
	_, report := submitShortDayReport(server)
	detail := office.openDayReport(report)
	server.ConfirmDayReport(report.ID, 28000)

	refused := detail.submitForm("Confirm hand-over", fieldValues{"receivedCashCents": "300"})

	require.Contains(t, refused.getFieldError("receivedCashCents"), "changed to “280.00”")
}

func TestDayReportNeedsAttentionUntilItIsConfirmed(t *testing.T) {
	t.Parallel()
	server, office := openConsoleWithMachine(t)
	_, report := submitShortDayReport(server)
	require.Contains(t, office.openPage("/console/overview").getText("main"), "collector handed over €280.00")

	server.ConfirmDayReport(report.ID, 28000)

	require.NotContains(t, office.openPage("/console/overview").getText("main"), "handed over")
}
