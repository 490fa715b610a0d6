package httpapi_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"tallyroute/server/internal/apitest"
	"tallyroute/server/internal/domain"
)

func sendWithClockSkew(server *apitest.Server, visit domain.Visit, clockSkew time.Duration) apitest.Response {
	request := server.Collector.NewVisitRequest(visit)
	request.Header.Set("X-Device-Time", server.Now().Add(clockSkew).Format(time.RFC3339Nano))
	return server.Collector.Do(request)
}

func TestPhoneAYearAheadDoesNotHideLaterReading(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithVenue(t)
	skewed := server.Collector.NewVisit("V001").SetClosedAt(server.Now().Add(year)).SetReading("M001", 1000, 1500).PayInFull().Build()
	sendWithClockSkew(server, skewed, year).RequireStatus(http.StatusCreated)

	later := server.Collector.NewVisit("V001").SetReading("M001", 1500, 1900).Submit()

	require.Equal(t, new(int64(1900)), server.GetMachine("M001").LastIn)
	require.InDelta(t, year.Seconds(), requireSingleFlag(t, server, skewed, domain.FlagClockSkew).Detail["skewSeconds"], 60)
	require.Empty(t, listFlagCodes(server, later))
}

func TestDeviceTimeCorrectsEffectiveAt(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithVenue(t)
	expectedEffectiveAt := server.Now().Add(-2 * time.Hour)
	visit := server.Collector.NewVisit("V001").SetClosedAt(expectedEffectiveAt.Add(-year)).Build()

	sendWithClockSkew(server, visit, -year).RequireStatus(http.StatusCreated)

	require.WithinDuration(t, expectedEffectiveAt, server.GetVisit(visit.ID).EffectiveAt, time.Minute)
}

func TestFutureClosedAtWithoutDeviceTimeIsCappedAndFlagged(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithVenue(t)

	visit := server.Collector.NewVisit("V001").SetClosedAt(server.Now().Add(year)).Submit()

	detail := server.GetVisit(visit.ID)
	require.Equal(t, detail.ReceivedAt, detail.EffectiveAt)
	requireSingleFlag(t, server, visit, domain.FlagClockSkew)
}

func TestRetryWithAnotherDeviceTimeChangesNothing(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithVenue(t)
	visit := server.Collector.NewVisit("V001").SetClosedAt(server.Now().Add(year)).Build()
	sendWithClockSkew(server, visit, year).RequireStatus(http.StatusCreated)
	expectedDetail := server.GetVisit(visit.ID)
	server.AdvanceClock(time.Hour)

	sendWithClockSkew(server, visit, 0).RequireStatus(http.StatusOK)

	require.Equal(t, expectedDetail, server.GetVisit(visit.ID))
}

func TestClockSkewIsFlaggedAboveFiveMinutes(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithVenue(t)
	expectedFlagCounts := map[time.Duration]int{-6 * time.Minute: 1, -4 * time.Minute: 0, 4 * time.Minute: 0, 6 * time.Minute: 1}

	for clockSkew, expectedFlagCount := range expectedFlagCounts {
		visit := server.Collector.NewVisit("V001").SetClosedAt(server.Now().Add(-time.Hour)).Build()
		sendWithClockSkew(server, visit, clockSkew).RequireStatus(http.StatusCreated)

		require.Len(t, listFlagCodes(server, visit), expectedFlagCount, "clockSkew=%s", clockSkew)
	}
}

func TestExtremeClosedAtLeavesMasterDataAndListReadable(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithVenue(t)

	for _, closedYear := range []int{1000, 9000} {
		closedAt := time.Date(closedYear, time.June, 1, 0, 0, 0, 0, time.UTC)
		server.Collector.NewVisit("V001").SetClosedAt(closedAt).SetReading("M001", 1000, 1000).Submit()
	}

	require.Len(t, server.GetVenue("V001").RecentNets, 2)
	require.Len(t, server.ListVisits("").Visits, 2)
}
