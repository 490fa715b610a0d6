package httpapi_test

import (
	"fmt"
	"net/http"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"tallyroute/server/internal/apitest"
	"tallyroute/server/internal/domain"
)

func TestTwentyIdenticalRequestsStoreOneRevision(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithVenue(t)
	photo := server.NewPhoto()
	visit := server.Collector.NewVisit("V001").SetReading("M001", 1000, 1250, apitest.WithPhoto(photo.ID)).Build()

	counts := countConcurrentStatuses(20, func(int) apitest.Response { return server.Collector.SendVisit(visit, photo) })

	require.Equal(t, map[int]int{http.StatusCreated: 1, http.StatusOK: 19}, counts)
	require.Equal(t, []string{"visit r1 10000"}, listLedgerEntries(server))
}

func TestConcurrentRequestsWithOneIDAndDifferentVenuesStoreOne(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithVenue(t)
	visits := slices.Repeat([]domain.Visit{server.Collector.NewVisit("V001").Build()}, 5)
	for index := range visits {
		visits[index].VenueID = server.PutVenue(fmt.Sprint("VENUE-", index), apitest.NewVenueInput()).ID
	}

	counts := countConcurrentStatuses(5, func(index int) apitest.Response { return server.Collector.SendVisit(visits[index]) })

	require.Equal(t, map[int]int{http.StatusCreated: 1, http.StatusConflict: 4}, counts)
}

func TestConsecutiveVisitsSentAtOnceLeaveNoFlag(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithVenue(t)
	var visits []domain.Visit
	for index := range int64(20) {
		prevIn := 1000 + index*100
		visits = append(visits, server.Collector.NewVisit("V001").SetOldDebt(index*4000).SetReading("M001", prevIn, prevIn+100).Build())
	}

	counts := countConcurrentStatuses(20, func(index int) apitest.Response { return server.Collector.SendVisit(visits[index]) })

	require.Equal(t, map[int]int{http.StatusCreated: 20}, counts)
	require.Equal(t, int64(80_000), server.GetVenue("V001").ResidualDebtCents)
	require.Equal(t, new(int64(3000)), server.GetMachine("M001").LastIn)
	require.Empty(t, server.ListVisits("flagged=true").Visits)
}

func TestVisitsThatShareMachinesAndTargetsDoNotDeadlock(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithVenue(t)
	server.PutVenue("V002", apitest.NewVenueInput())
	server.PutMachine("M002", apitest.NewMachineInput("V002"))
	venueIDs, machineIDs := []string{"V001", "V002"}, []string{"M001", "M002"}

	counts := countConcurrentStatuses(20, func(index int) apitest.Response {
		own, other := index%2, 1-index%2
		return server.Collector.SendVisit(server.Collector.NewVisit(venueIDs[own]).
			SetReading(machineIDs[own], 1000, 1500).SetReading(machineIDs[other], 1000, 1500).
			AddMovement(apitest.NewTransfer(machineIDs[own], venueIDs[other])).
			Build())
	})

	require.Equal(t, map[int]int{http.StatusCreated: 20}, counts)
}

func TestConcurrentVoidsReverseOnce(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithVenue(t)
	visit := server.Collector.NewVisit("V001").SetReading("M001", 1000, 1250).Submit()

	counts := countConcurrentStatuses(10, func(int) apitest.Response { return sendReview(server, "void", visit.ID, 1, false) })

	require.Equal(t, map[int]int{http.StatusOK: 10}, counts)
	require.Zero(t, server.GetVenue("V001").ResidualDebtCents)
}

func TestConcurrentIdenticalDebtAdjustmentsCountOnce(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithVenue(t)
	adjustment := domain.DebtAdjustment{ID: uuid.New(), AmountCents: 2500, Reason: "Bounced cheque"}

	counts := countConcurrentStatuses(10, func(int) apitest.Response { return server.Office.Post(debtAdjustmentsPath, adjustment) })

	require.Equal(t, map[int]int{http.StatusOK: 10}, counts)
	require.Equal(t, int64(2500), server.GetVenue("V001").ResidualDebtCents)
}
