package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"tallyroute/server/internal/apitest"
	"tallyroute/server/internal/domain"
)

func listUnresolvedCodes(server *apitest.Server) []domain.ErrorCode {
	return apitest.QueryColumn[domain.ErrorCode](server, "SELECT code FROM failed_submissions WHERE resolved_at IS NULL ORDER BY id")
}

func TestConflictingBodyIsKept(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithVenue(t)
	visit := server.Collector.NewVisit("V001").SetCashPayments(30_000).Submit()
	conflicting := server.Collector.EditVisit(visit).SetCashPayments(35_000).Build()

	server.Collector.SendVisit(conflicting).RequireStatus(http.StatusConflict)

	bodies := apitest.QueryColumn[domain.Visit](server, "SELECT body::json FROM failed_submissions WHERE visit_id = $1", visit.ID)
	require.Equal(t, []domain.Visit{conflicting}, bodies)
}

func TestBodyThatBreaksSchemaIsKept(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithVenue(t)
	bodies := []string{`{"id": "not a uuid", "revision": 99999999999, "venueId": "\u0000", "receiptNumber": 7}`, `[]`, `null`}

	for _, body := range bodies {
		server.Collector.SendVisit(body).RequireStatus(http.StatusUnprocessableEntity)
	}

	require.Equal(t, bodies, apitest.QueryColumn[string](server, "SELECT body FROM failed_submissions ORDER BY id"))
}

func TestVisitWithUnknownMachineIsKeptWithItsField(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithVenue(t)

	server.Collector.SendVisit(server.Collector.NewVisit("V001").SetReading("M999", 1000, 1500).Build())

	require.Equal(t, []string{"readings[0].machineId"}, apitest.QueryColumn[string](server, "SELECT field FROM failed_submissions"))
}

func TestCorrectionOfVoidedVisitIsKept(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithVenue(t)
	visit := server.Collector.NewVisit("V001").Submit()
	server.VoidVisit(visit, false)

	server.Collector.SendVisit(server.Collector.ReviseVisit(visit).Build()).RequireStatus(http.StatusOK)

	require.Equal(t, []domain.ErrorCode{domain.CodeStateConflict}, listUnresolvedCodes(server))
}

func TestRetryOfVoidedVisitIsNotKept(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithVenue(t)
	visit := server.Collector.NewVisit("V001").Submit()
	server.VoidVisit(visit, false)

	server.Collector.SendVisit(visit).RequireStatus(http.StatusOK)

	require.Empty(t, listUnresolvedCodes(server))
}

func TestIdenticalFailedBodiesShareOneRow(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithVenue(t)
	conflicting := server.Collector.ReviseVisit(server.Collector.NewVisit("V001").Submit()).Build()

	for range 3 {
		server.Collector.SendVisit(conflicting).RequireStatus(http.StatusConflict)
	}

	require.Equal(t, []int{3}, apitest.QueryColumn[int](server, "SELECT attempt_count FROM failed_submissions"))
}

func TestLaterRevisionResolvesFailedSubmission(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithVenue(t)
	visit := server.Collector.NewVisit("V001").SetReading("M001", 1000, 1500).Build()
	visit.Totals.TaxCents++
	server.Collector.SendVisit(visit)
	require.Equal(t, []domain.ErrorCode{domain.CodeTotalsMismatch}, listUnresolvedCodes(server))

	server.Collector.ReviseVisit(visit).Submit()

	require.Empty(t, listUnresolvedCodes(server))
}

func TestRejectingStoredRevisionLetsConflictingRevisionResolve(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithVenue(t)
	visit := server.Collector.NewVisit("V001").Submit()
	conflicting := server.Collector.ReviseVisit(visit).Build()
	server.Collector.SendVisit(conflicting).RequireStatus(http.StatusConflict)

	server.RejectVisit(visit)
	server.Collector.SendVisit(conflicting).RequireStatus(http.StatusCreated)

	require.Empty(t, listUnresolvedCodes(server))
}

func TestRefusedDayReportIsKeptOnce(t *testing.T) {
	t.Parallel()
	for name, testCase := range map[string]struct {
		editReport     func(*domain.DayReport)
		expectedStatus int
	}{
		"conflict":   {func(report *domain.DayReport) { report.CountedCashCents = 500 }, http.StatusConflict},
		"arithmetic": {func(report *domain.DayReport) { report.CashInHandCents = 500 }, http.StatusUnprocessableEntity},
		"schema":     {func(report *domain.DayReport) { report.CountedCashCents = -1 }, http.StatusUnprocessableEntity},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			server := apitest.NewServer(t)
			report := server.Collector.SubmitDayReport()
			testCase.editReport(&report)

			server.Collector.Post("/day-reports", report).RequireStatus(testCase.expectedStatus)
			server.Collector.Post("/day-reports", report).RequireStatus(testCase.expectedStatus)

			bodies := apitest.QueryColumn[domain.DayReport](server, "SELECT body::json FROM failed_submissions WHERE day_report_id = $1", report.ID)
			require.Equal(t, []domain.DayReport{report}, bodies)
		})
	}
}

func TestStoredDayReportResolvesItsFailedSubmission(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	report := server.Collector.NewDayReport()
	invalid := report
	invalid.CashInHandCents++
	server.Collector.Post("/day-reports", invalid)
	require.Equal(t, []domain.ErrorCode{domain.CodeTotalsMismatch}, listUnresolvedCodes(server))

	server.Collector.Post("/day-reports", report).RequireStatus(http.StatusCreated)

	require.Empty(t, listUnresolvedCodes(server))
}
