package httpapi_test

import (
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"tallyroute/server/internal/apitest"
	"tallyroute/server/internal/domain"
)

// meterInterval is the euros that M001 takes and pays between two readings.
type meterInterval struct {
	hourCount         int
	inDelta, outDelta int64
}

// buildIntervalVisits returns a visit that starts the first interval, then one visit for each interval.
func buildIntervalVisits(server *apitest.Server, intervals ...meterInterval) []domain.Visit {
	var visits []domain.Visit
	in, out := int64(1000), int64(400)
	for _, interval := range slices.Concat([]meterInterval{{}}, intervals) {
		server.AdvanceClock(time.Duration(interval.hourCount) * time.Hour)
		visits = append(visits, server.Collector.NewVisit("V001").
			SetReading("M001", in, in+interval.inDelta, apitest.WithOut(out, out+interval.outDelta)).Build())
		in, out = in+interval.inDelta, out+interval.outDelta
	}
	return visits
}

func submitVisits(server *apitest.Server, visits []domain.Visit) []domain.Visit {
	for _, visit := range visits {
		server.Collector.SendVisit(visit).RequireStatus(http.StatusCreated)
	}
	return visits
}

func newMedians(dailyInCents int64, payoutPct float64) domain.MachineMedians {
	return domain.MachineMedians{MedianDailyInCents: &dailyInCents, MedianPayoutPct: &payoutPct}
}

func TestMediansComeFromRecentReadings(t *testing.T) {
	t.Parallel()
	repeatInterval := func(count int, interval meterInterval) []meterInterval {
		return slices.Repeat([]meterInterval{interval}, count)
	}
	cases := map[string]struct {
		intervals []meterInterval
		expected  domain.MachineMedians
	}{
		"two readings are too few": {repeatInterval(2, meterInterval{24, 100, 70}), domain.MachineMedians{}},
		"amounts are per day":      {[]meterInterval{{24, 100, 60}, {48, 400, 282}, {72, 90_000, 81_000}}, newMedians(20_000, 70.5)},
		"idle intervals are skipped": {
			slices.Concat(repeatInterval(3, meterInterval{24, 100, 70}), repeatInterval(3, meterInterval{24, 0, 0})), newMedians(10_000, 70),
		},
		"short intervals are skipped": {
			slices.Concat(repeatInterval(3, meterInterval{24, 100, 70}), repeatInterval(3, meterInterval{1, 50, 0})), newMedians(10_000, 70),
		},
		"only the last twelve count": {
			slices.Concat(repeatInterval(8, meterInterval{24, 100, 70}), repeatInterval(7, meterInterval{24, 500, 400})), newMedians(50_000, 80),
		},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			server := apitest.NewServerWithVenue(t)

			submitVisits(server, buildIntervalVisits(server, testCase.intervals...))

			require.Equal(t, testCase.expected, server.GetMachine("M001").MachineMedians)
		})
	}
}

func TestMediansIncludeAVisitThatArrivesLate(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithVenue(t)
	visits := buildIntervalVisits(server, []meterInterval{{24, 100, 70}, {24, 200, 140}, {24, 300, 210}, {24, 400, 280}}...)
	submitVisits(server, slices.Concat(visits[:2], visits[3:]))
	require.Zero(t, server.GetMachine("M001").MachineMedians)

	submitVisits(server, visits[2:3])

	require.Equal(t, newMedians(25_000, 70), server.GetMachine("M001").MachineMedians)
}

func TestMediansFollowARevision(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithVenue(t)
	visits := submitVisits(server, buildIntervalVisits(server, []meterInterval{{24, 100, 60}, {24, 300, 240}, {24, 2000, 140}}...))
	server.RejectVisit(visits[3])

	server.Collector.ReviseVisit(visits[3]).SetReading("M001", 1400, 1600, apitest.WithOut(700, 840)).Submit()

	require.Equal(t, newMedians(20_000, 70), server.GetMachine("M001").MachineMedians)
}

func TestVoidedReadingLeavesTheMedians(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithVenue(t)
	visits := submitVisits(server, buildIntervalVisits(server, []meterInterval{{24, 100, 70}, {24, 100, 70}, {24, 100, 70}}...))
	require.NotZero(t, server.GetMachine("M001").MachineMedians)

	server.VoidVisit(visits[3], false)

	require.Zero(t, server.GetMachine("M001").MachineMedians)
}
