package httpapi_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"tallyroute/server/internal/apitest"
	"tallyroute/server/internal/domain"
)

func TestAcknowledgementCarriesNewDebtAndLastReadings(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithVenue(t)

	acknowledgement := server.Collector.SendVisit(formatMinimalVisit(server)).RequireAcknowledgement(http.StatusCreated)

	require.Equal(t, domain.VisitAccepted, acknowledgement.State)
	require.Equal(t, int64(10_000), acknowledgement.Venue.ResidualDebtCents)
	require.Equal(t, new(int64(2500)), acknowledgement.Machines[0].LastIn)
	require.Equal(t, new(int64(900)), acknowledgement.Machines[0].LastOut)
}

func TestAcknowledgementListsVenueMachinesAndReferencedMachines(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithVenue(t)
	server.PutVenue("V002", apitest.NewVenueInput())
	server.PutMachine("M002", apitest.NewMachineInput("V002"))
	server.PutMachine("M003", apitest.NewMachineInput("V002"))
	visit := server.Collector.NewVisit("V001").SetReading("M002", 1000, 1500).Build()

	acknowledgement := server.Collector.SendVisit(visit).RequireAcknowledgement(http.StatusCreated)

	require.Equal(t, []domain.Machine{server.GetMachine("M001"), server.GetMachine("M002")}, acknowledgement.Machines)
}

func TestSubmissionAppliesContractDefaults(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithVenue(t)

	acknowledgement := server.Collector.SendVisit(formatMinimalVisit(server)).RequireAcknowledgement(http.StatusCreated)

	detail := server.GetVisit(acknowledgement.ID)
	require.Equal(t, domain.VisitKindCollection, detail.Kind)
	require.Equal(t, apitest.NewVenueInput().Terms, detail.Terms)
	require.Equal(t, domain.DirectionFromVenue, detail.Payments[0].Direction)
}

func TestOfficeReceivesVisitAsSubmitted(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithVenue(t)
	visit := server.Collector.NewVisit("V001").
		SetReading("M001", 1000, 250, func(reading *domain.Reading) {
			reading.MeterReset = &domain.MeterReset{FinalIn: 2500, FinalOut: 400}
			reading.CountedCashCents, reading.Note = new(int64(0)), `<b>Bar & "Co"</b>`
		}).
		AddCashOp(domain.CashOp{Type: domain.CashOpExpense, AmountCents: 1250, Category: new("fuel"), FundingSource: domain.FundingVenue}).
		AddBreakdown(apitest.NewOpenBreakdown("Hopper jam")).
		SetCashPayments(30_000).
		Modify(func(visit *domain.Visit) {
			visit.Lat, visit.Lng, visit.SignatureSVGPath, visit.DiscountCents = new(44.2227), new(12.0407), new("M0 0L9 9"), 500
		}).
		Submit()

	detail := server.GetVisit(visit.ID)

	require.Equal(t, visit, domain.NormalizeVisit(detail.Visit))
	require.Equal(t, "Bar Centrale", detail.VenueName)
	require.Equal(t, "collector", detail.UserDisplayName)
}

func TestVisitWithNoRecordsIsStored(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithVenue(t)

	visit := server.Collector.NewVisit("V001").Submit()

	require.Equal(t, &visit.ID, server.GetVenue("V001").LastVisitID)
}

func TestLastVisitIsTheLatestClosedNotTheLatestReceived(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithVenue(t)
	latest := server.Collector.NewVisit("V001").Submit()

	server.Collector.NewVisit("V001").SetClosedAt(latest.ClosedAt.Add(-time.Hour)).Submit()

	venue := server.GetVenue("V001")
	require.Equal(t, &latest.ID, venue.LastVisitID)
	require.Equal(t, latest.ClosedAt, venue.LastVisitAt.UTC())
}

func TestRecentNetsHoldLastTenCollectionsOldestFirst(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithVenue(t)

	for units := range int64(12) {
		server.Collector.NewVisit("V001").SetReading("M001", 1000, 1000+units).Submit()
	}

	var netsCents []int64
	for _, recentNet := range server.GetVenue("V001").RecentNets {
		netsCents = append(netsCents, recentNet.NetCents)
	}
	require.Equal(t, []int64{200, 300, 400, 500, 600, 700, 800, 900, 1000, 1100}, netsCents)
}

func TestServiceStopIsLastVisitButNotRecentNet(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithVenue(t)

	visit := server.Collector.NewVisit("V001").Modify(func(visit *domain.Visit) { visit.Kind = domain.VisitKindService }).Submit()

	venue := server.GetVenue("V001")
	require.Equal(t, &visit.ID, venue.LastVisitID)
	require.Empty(t, venue.RecentNets)
}

func TestRecordIDsOfAnotherVisitAreStoredSeparately(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithVenue(t)
	first := server.Collector.NewVisit("V001").SetReading("M001", 1000, 1500).
		AddCashOp(domain.CashOp{Type: domain.CashOpLoan, AmountCents: 5000}).
		AddBreakdown(domain.Breakdown{MachineID: "M001", Status: domain.BreakdownFixed}).
		SetCashPayments(100).Submit()

	server.Collector.NewVisit("V001").Modify(func(visit *domain.Visit) {
		visit.Readings, visit.CashOps, visit.Breakdowns, visit.Payments = first.Readings, first.CashOps, first.Breakdowns, first.Payments
	}).Submit()

	require.Equal(t, []int64{100, 100}, apitest.QueryColumn[int64](server, "SELECT amount_cents FROM payments"))
}
