package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"tallyroute/server/internal/apitest"
	"tallyroute/server/internal/domain"
)

func TestRetryAfterLostDatabaseConnectionCountsOnce(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithVenue(t)
	visit := server.Collector.NewVisit("V001").SetReading("M001", 1000, 1250).Build()
	sendWithLostDatabaseConnection(t, server, visit).RequireProblem(http.StatusInternalServerError, domain.CodeInternal)

	server.Collector.SendVisit(visit).RequireStatus(http.StatusCreated)

	require.Equal(t, []string{"visit r1 10000"}, listLedgerEntries(server))
}

func TestFailureLateInTransactionStoresNothing(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithVenue(t)
	server.ExecuteSQL("ALTER TABLE flags ADD CHECK (false)")
	visitWithGap := server.Collector.NewVisit("V001").SetReading("M001", 1200, 1500).Build()

	server.Collector.SendVisit(visitWithGap).RequireProblem(http.StatusInternalServerError, domain.CodeInternal)

	require.Empty(t, server.ListVisits("").Visits)
	require.Zero(t, server.GetVenue("V001").ResidualDebtCents)
	require.Equal(t, new(int64(1000)), server.GetMachine("M001").LastIn)
}

// A 401 would return every phone to Sign-in.
func TestFailedTokenLookupIsServerError(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.ExecuteSQL("ALTER TABLE sessions RENAME TO unavailable_sessions")

	server.Collector.Get("/master").RequireProblem(http.StatusInternalServerError, domain.CodeInternal)
}

// sendWithLostDatabaseConnection terminates the request's connection while its transaction waits to write the ledger entry.
func sendWithLostDatabaseConnection(t *testing.T, server *apitest.Server, visit domain.Visit) apitest.Response {
	t.Helper()
	transaction := server.BeginTransaction("LOCK TABLE ledger_entries IN SHARE MODE")
	responses := make(chan apitest.Response, 1)
	go func() { responses <- server.Collector.SendVisit(visit) }()
	server.WaitUntilBlocking(transaction)

	_, err := transaction.Exec(t.Context(), `
		SELECT pg_terminate_backend(pid) FROM pg_stat_activity
		WHERE datname = current_database() AND backend_type = 'client backend' AND pg_backend_pid() = ANY(pg_blocking_pids(pid))`)
	require.NoError(t, err)
	response := <-responses
	require.NoError(t, transaction.Rollback(t.Context()))
	return response
}
