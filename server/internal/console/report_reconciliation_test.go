package console_test

import (
	"fmt"
	"maps"
	"testing"
	"time"

	"github.com/shopspring/decimal"
	"github.com/stretchr/testify/require"

	"tallyroute/server/internal/apitest"
	"tallyroute/server/internal/domain"
)

// columnSums holds cents by the header of an export's column.
type columnSums map[string]int64

func TestReportsOfRandomRoutesReconcileWithLedger(t *testing.T) {
	t.Parallel()
	for seed := range uint64(4) {
		t.Run(fmt.Sprintf("seed=%d", seed), func(t *testing.T) {
			t.Parallel()
			server := apitest.NewServer(t)
			firstDay := domain.GetDayStart(server.Now().In(loadRomeLocation(t)), 1)
			server.AdvanceClock(time.Until(firstDay.Add(30 * time.Minute))) // No operation then runs at midnight.
			simulation := simulateRoute(server, seed, 90)
			office := newBrowser(t, server)
			office.signIn("office", apitest.Password)

			for _, dayOffsets := range [][2]int{{-2, 12}, {0, 0}, {1, 3}, {3, 12}} {
				period := domain.NewPeriod(firstDay.AddDate(0, 0, dayOffsets[0]), firstDay.AddDate(0, 0, dayOffsets[1]))
				query := "from=" + period.Start.Format(time.DateOnly) + "&to=" + period.GetLastDay().Format(time.DateOnly)

				requireVenueRowsMatchLedger(t, simulation, period, office.downloadReportRows(query))
				requireGroupingsMatchVisits(t, office, query, simulation.sumExpectedColumns(period, ""))
				require.Contains(t, office.openPage("/console/reports?"+query).getText("#reconciliation"), "Matches the ledger")
			}
		})
	}
}

func requireVenueRowsMatchLedger(t *testing.T, simulation *routeSimulation, period domain.Period, rows []map[string]string) {
	t.Helper()
	for _, venueID := range simulatedVenueIDs {
		actual := sumExportColumns(rows, func(row map[string]string) bool { return row["Venue id"] == venueID })
		debts := apitest.QueryColumn[int64](simulation.server, `
			SELECT (SELECT coalesce(sum(amount_cents), 0)::bigint FROM ledger_entries WHERE venue_id = $1 AND effective_at < boundary)
			FROM unnest($2::timestamptz[]) boundary`, venueID, []time.Time{period.Start, period.End})
		expected := simulation.sumExpectedColumns(period, venueID)
		expected["Opening debt"], expected["Closing debt"] = debts[0], debts[1]

		for header, expectedCents := range expected {
			require.Equal(t, expectedCents, actual[header], "venue %s, column %q", venueID, header)
		}
		require.Equal(t, actual["Closing debt"],
			actual["Opening debt"]+actual["Charges"]-actual["Payments"]+actual["Collectors’ adjustments"]+actual["Office adjustments"])
	}
}

func requireGroupingsMatchVisits(t *testing.T, office *browser, query string, expected columnSums) {
	t.Helper()
	for grouping, expectedColumnCount := range map[string]int{"collector": 11, "visit": 11, "machine": 6} {
		actual := sumExportColumns(office.downloadReportRows(query+"&by="+grouping), func(map[string]string) bool { return true })
		maps.DeleteFunc(actual, func(header string, _ int64) bool {
			_, isExpected := expected[header]
			return !isExpected
		})

		require.Len(t, actual, expectedColumnCount, grouping)
		require.Subset(t, expected, actual, grouping)
	}
}

// sumExpectedColumns adds up what was sent to the API for one venue, or for all if venueID is empty.
func (s *routeSimulation) sumExpectedColumns(period domain.Period, venueID string) columnSums {
	isSelected := func(instant time.Time, id string) bool {
		return !instant.Before(period.Start) && instant.Before(period.End) && (venueID == "" || id == venueID)
	}
	sums := columnSums{}
	for _, adjustment := range s.adjustments {
		if isSelected(adjustment.postedAt, adjustment.venueID) {
			sums["Office adjustments"] += adjustment.amountCents
		}
	}
	for _, visit := range s.visits {
		if isSelected(visit.ClosedAt, visit.VenueID) {
			sums.addVisit(visit)
		}
	}
	return sums
}

func (sums columnSums) addVisit(visit *simulatedVisit) {
	settlement, cash := visit.Visit, visit.Totals
	if visit.isVoided {
		settlement = domain.Visit{}
	}
	if visit.isVoided && !visit.keepCashEntries {
		cash = domain.Totals{}
	}
	sums["Net"] += settlement.Totals.TotalNetCents
	sums["Tax"] += settlement.Totals.TaxCents
	sums["Venue share"] += settlement.Totals.VenueShareCents
	sums["Operator share"] += settlement.Totals.OperatorShareCents
	sums["Discounts"] += settlement.DiscountCents
	sums["Collectors’ adjustments"] += settlement.Totals.DebtAdjustmentCents
	sums["Refills"] += cash.RefillsCents
	sums["Advances"] += cash.AdvancesCents
	sums["Loans"] += cash.LoansCents
	sums["Expenses"] += cash.ExpensesCents
	sums["Payments"] += cash.PaidCents
}

// sumExportColumns adds up the numeric cells of the selected rows.
func sumExportColumns(rows []map[string]string, isSelected func(row map[string]string) bool) columnSums {
	sums := columnSums{}
	for _, row := range rows {
		for header, text := range row {
			if amount, err := decimal.NewFromString(text); err == nil && isSelected(row) {
				sums[header] += amount.Shift(2).IntPart()
			}
		}
	}
	return sums
}
