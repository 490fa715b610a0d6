package httpapi_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"tallyroute/server/internal/apitest"
	"tallyroute/server/internal/domain"
	"tallyroute/server/internal/httpapi"
)

// submitReportedVisit stores a visit paid with 300.00 in cash, and a report that covers it.
func submitReportedVisit(server *apitest.Server) (domain.Visit, domain.DayReport) {
	visit := server.Collector.NewVisit("V001").SetReading("M001", 1000, 2000).SetCashPayments(30000).Submit()
	return visit, server.Collector.SubmitDayReport(apitest.NewCashEntry(visit, 30000))
}

func getCheckResult(server *apitest.Server, report domain.DayReport) domain.CheckResult {
	return server.GetDayReport(report.ID).Checks[0].Result
}

func listDayReportIDs(server *apitest.Server, query string) (ids []uuid.UUID) {
	for _, report := range apitest.DecodeJSON[httpapi.DayReportPage](server.Office.Get("/office/day-reports?"+query), http.StatusOK).DayReports {
		ids = append(ids, report.ID)
	}
	return ids
}

func TestTwentyIdenticalDayReportsStoreOne(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithVenue(t)
	report := server.Collector.NewDayReport(apitest.NewCashEntry(server.Collector.NewVisit("V001").Build(), 30000))

	counts := countConcurrentStatuses(20, func(int) apitest.Response { return server.Collector.Post("/day-reports", report) })

	require.Equal(t, map[int]int{http.StatusCreated: 1, http.StatusOK: 19}, counts)
}

func TestDayReportNoteWithNULIsStoredOnce(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	report := server.Collector.NewDayReport()
	report.Note = "a\x00b"

	server.Collector.Post("/day-reports", report).RequireStatus(http.StatusCreated)
	server.Collector.Post("/day-reports", report).RequireStatus(http.StatusOK)

	require.Equal(t, "a\uFFFDb", server.GetDayReport(report.ID).Note)
}

func TestDayReportCannotListAVisitTwice(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithVenue(t)
	entry := apitest.NewCashEntry(server.Collector.NewVisit("V001").Build(), 30000)

	server.Collector.Post("/day-reports", server.Collector.NewDayReport(entry, entry)).RequireInvalidField("entries[1].visitId")
}

func TestDayReportDiffersFromACorrectedVisitUntilTheNextOneCarriesTheChange(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithVenue(t)
	visit, firstReport := submitReportedVisit(server)
	server.RejectVisit(visit)
	corrected := server.Collector.ReviseVisit(visit).SetCashPayments(35000).Submit()
	require.Equal(t, domain.CheckDifferent, getCheckResult(server, firstReport))

	secondReport := server.Collector.SubmitDayReport(apitest.NewCashEntry(corrected, 5000))

	require.Equal(t, domain.CheckMatched, getCheckResult(server, firstReport))
	require.Equal(t, domain.CheckMatched, getCheckResult(server, secondReport))
}

func TestTwoDayReportsWithTheSameCashBothDiffer(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithVenue(t)
	visit, firstReport := submitReportedVisit(server)

	secondReport := server.Collector.SubmitDayReport(apitest.NewCashEntry(visit, 30000))

	require.Equal(t, domain.CheckDifferent, getCheckResult(server, firstReport))
	require.Equal(t, domain.CheckDifferent, getCheckResult(server, secondReport))
}

func TestDayReportCannotCoverAnotherCollectorsVisit(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithVenue(t)
	visit, ownReport := submitReportedVisit(server)

	otherReport := server.CreateClient("other", domain.RoleCollector).SubmitDayReport(apitest.NewCashEntry(visit, 30000))

	require.Equal(t, domain.CheckMissing, getCheckResult(server, otherReport))
	require.Equal(t, domain.CheckMatched, getCheckResult(server, ownReport))
}

func TestChangesWithoutACursorListADayReportOfAnyAge(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	report := server.Collector.SubmitDayReport()
	server.AdvanceClock(400 * 24 * time.Hour)

	changes, err := server.Service.GetVisitChanges(t.Context(), domain.Actor{UserID: report.UserID}, time.Time{})

	require.NoError(t, err)
	require.Equal(t, []domain.DayReportStatus{{ID: report.ID}}, changes.DayReports)
}

func TestDayReportListIsNewestFirst(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	first := server.Collector.SubmitDayReport()
	second := server.CreateClient("other", domain.RoleCollector).SubmitDayReport()
	server.ConfirmDayReport(first.ID, 0)

	require.Equal(t, []uuid.UUID{second.ID, first.ID}, listDayReportIDs(server, ""))
}

func TestDayReportListAppliesItsQuery(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	confirmed := server.Collector.SubmitDayReport()
	unconfirmed := server.CreateClient("other", domain.RoleCollector).SubmitDayReport()
	server.ConfirmDayReport(confirmed.ID, 0)

	require.Equal(t, []uuid.UUID{unconfirmed.ID}, listDayReportIDs(server, "state=unconfirmed"))
	require.Equal(t, []uuid.UUID{confirmed.ID}, listDayReportIDs(server, "state=confirmed"))
	require.Equal(t, []uuid.UUID{confirmed.ID}, listDayReportIDs(server, "userId="+confirmed.UserID.String()))
	require.Empty(t, listDayReportIDs(server, "page=2"))
}
