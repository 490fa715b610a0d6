package httpapi_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"tallyroute/server/internal/apitest"
	"tallyroute/server/internal/domain"
)

func TestCursorDeliversChangeThatCommitsAfterLaterChangeWasFetched(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithVenue(t)
	slowTransaction := server.BeginTransaction("UPDATE venues SET town = 'Cesena' WHERE id = 'V001'")
	server.PutVenue("V002", apitest.NewVenueInput())
	cursor := server.GetMasterData().NextSince

	require.NoError(t, slowTransaction.Commit(t.Context()))

	require.Contains(t, server.GetMasterDataSince(cursor).Venues, server.GetVenue("V001"))
}

func TestCursorDeliversEveryRowOfLargeTransaction(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithVenue(t)
	server.ExecuteSQL(`
		INSERT INTO venues
		SELECT (jsonb_populate_record(venues, jsonb_build_object('id', 'COPY-' || number))).*
		FROM venues, generate_series(2, 1200) number`)
	cursor := server.GetMasterData().NextSince

	server.ExecuteSQL("UPDATE venues SET tax_rate_pct = 24")

	require.Len(t, server.GetMasterDataSince(cursor).Venues, 1200)
}

func TestVisitStampsItsVenueAndOnlyItsMachines(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithVenue(t)
	since := server.PutMachine("M002", apitest.NewMachineInput("V001")).UpdatedAt.Add(time.Microsecond)

	server.Collector.NewVisit("V001").SetReading("M001", 1000, 1500).Submit()

	data := server.GetMasterDataSince(since)
	require.Equal(t, []domain.Venue{server.GetVenue("V001")}, data.Venues)
	require.Equal(t, []domain.Machine{server.GetMachine("M001")}, data.Machines)
}

func TestInvalidCursorErrorNamesExpectedFormat(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	problem := server.Collector.Get("/master?since=yesterday").RequireProblem(http.StatusUnprocessableEntity, domain.CodeValidationFailed)

	require.Equal(t, "since: value is not a valid date-time", problem.Detail)
}
