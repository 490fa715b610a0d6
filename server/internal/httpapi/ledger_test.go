package httpapi_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"tallyroute/server/internal/apitest"
	"tallyroute/server/internal/domain"
)

func TestTwoPhonesFromTheSameOldDebtBothCount(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithVenue(t)
	server.AdjustDebt("V001", 10_000)
	secondCollector := server.CreateClient("second", domain.RoleCollector)

	first := server.Collector.NewVisit("V001").SetOldDebt(10_000).SetReading("M001", 1000, 1125).Submit()
	second := secondCollector.NewVisit("V001").SetOldDebt(10_000).SetReading("M001", 1000, 1200).SetCashPayments(5000).Submit()

	require.Equal(t, []int64{15_000, 13_000}, []int64{first.NewResidualDebtCents, second.NewResidualDebtCents})
	require.Equal(t, int64(18_000), server.GetVenue("V001").ResidualDebtCents)
	require.Contains(t, listFlagCodes(server, second), domain.FlagMeterOverlap)
}

func TestDebtPaidDownToZeroReachesPhones(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithVenue(t)
	server.AdjustDebt("V001", 10_000)
	cursor := server.GetMasterData().NextSince

	server.Collector.NewVisit("V001").SetOldDebt(10_000).SetCashPayments(10_000).Submit()

	venues := server.GetMasterDataSince(cursor).Venues
	require.Len(t, venues, 1)
	require.Zero(t, venues[0].ResidualDebtCents)
}

func TestRevisionReversesEarlierLedgerEntry(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithVenue(t)
	visit := server.Collector.NewVisit("V001").SetReading("M001", 1000, 2000).SetCashPayments(30_000).Submit()
	server.RejectVisit(visit)

	server.Collector.ReviseVisit(visit).SetReading("M001", 1000, 1500).SetCashPayments().Submit()

	require.Equal(t, []string{"visit r1 10000", "reversal r1 -10000 Check the meters", "visit r2 20000"}, listLedgerEntries(server))
	require.Equal(t, int64(20_000), server.GetVenue("V001").ResidualDebtCents)
}

func TestReportRowsHoldOnlyCurrentRevision(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithVenue(t)
	visit := server.Collector.NewVisit("V001").SetReading("M001", 1000, 2000).SetCashPayments(30_000).Submit()
	server.RejectVisit(visit)

	server.Collector.ReviseVisit(visit).SetReading("M001", 1000, 1500, apitest.WithOut(400, 600)).SetCashPayments().Submit()

	require.Equal(t, [][]int64{{30_000, 0}}, apitest.QueryColumn[[]int64](server, "SELECT ARRAY[total_net_cents, paid_cents] FROM visits"))
	require.Equal(t, [][]int64{{50_000, 20_000, 30_000}},
		apitest.QueryColumn[[]int64](server, "SELECT ARRAY[gross_in_cents, gross_out_cents, net_cents] FROM readings"))
	require.Empty(t, apitest.QueryColumn[int64](server, "SELECT amount_cents FROM payments"))
}

func TestLedgerEntriesAndReadingsHaveTheVisitsEffectiveAt(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithVenue(t)
	closedAt := time.Date(2025, time.March, 4, 9, 45, 0, 0, time.UTC)
	visit := server.Collector.NewVisit("V001").SetClosedAt(closedAt).SetReading("M001", 1000, 2000).Submit()
	server.RejectVisit(visit)

	server.Collector.ReviseVisit(visit).Submit()

	times := apitest.QueryColumn[time.Time](server, "SELECT effective_at FROM ledger_entries UNION SELECT effective_at FROM readings")
	require.Len(t, times, 1)
	require.Equal(t, closedAt, times[0].UTC())
}

func TestRevisionAtAnotherVenueMovesDebtAndLastVisit(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithVenue(t)
	server.PutVenue("V002", apitest.NewVenueInput())
	visit := server.Collector.NewVisit("V001").SetReading("M001", 1000, 2000).Submit()
	server.RejectVisit(visit)

	server.Collector.ReviseVisit(visit).Modify(func(visit *domain.Visit) { visit.VenueID = "V002" }).Submit()

	require.Zero(t, server.GetVenue("V001").ResidualDebtCents)
	require.Nil(t, server.GetVenue("V001").LastVisitID)
	require.Equal(t, int64(40_000), server.GetVenue("V002").ResidualDebtCents)
}

func TestLedgerRefusesUpdatesAndDeletes(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithVenue(t)
	server.AdjustDebt("V001", 10_000)

	for _, statement := range []string{"UPDATE ledger_entries SET amount_cents = 0", "DELETE FROM ledger_entries"} {
		_, err := server.ConnectDatabase().Exec(t.Context(), statement)

		require.ErrorContains(t, err, "append-only")
	}
}

func TestRepeatedDebtAdjustmentCountsOnce(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithVenue(t)
	adjustment := domain.DebtAdjustment{ID: uuid.New(), AmountCents: -2500, Reason: "Goodwill"}
	server.Office.Post(debtAdjustmentsPath, adjustment).RequireStatus(http.StatusOK)

	venue := apitest.DecodeJSON[domain.Venue](server.Office.Post(debtAdjustmentsPath, adjustment), http.StatusOK)

	require.Equal(t, int64(-2500), venue.ResidualDebtCents)
	require.Equal(t, []string{"adjustment -2500 Goodwill"}, listLedgerEntries(server))
}

func TestDebtAdjustmentRequiresReason(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithVenue(t)

	response := server.Office.Post(debtAdjustmentsPath, domain.DebtAdjustment{ID: uuid.New(), AmountCents: 100, Reason: " "})

	response.RequireInvalidField("reason")
}

func TestDebtAdjustmentOfUnknownVenueIsNotFound(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	response := server.Office.Post(debtAdjustmentsPath, domain.DebtAdjustment{ID: uuid.New(), AmountCents: 100, Reason: "Goodwill"})

	response.RequireProblem(http.StatusNotFound, domain.CodeNotFound)
}
