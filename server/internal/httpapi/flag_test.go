package httpapi_test

import (
	"net/http"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"tallyroute/server/internal/apitest"
	"tallyroute/server/internal/domain"
)

func TestVisitClosedUnderOutdatedShareKeepsItAndIsFlagged(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithVenue(t)
	input := apitest.NewVenueInput()
	input.ManagerSharePct = 60
	server.PutVenue("V001", input)
	visit := server.Collector.NewVisit("V001").SetReading("M001", 1000, 2000).Build()

	acknowledgement := server.Collector.SendVisit(visit).RequireAcknowledgement(http.StatusCreated)

	require.Equal(t, int64(40_000), server.GetVisit(visit.ID).Totals.VenueShareCents)
	requireFlagDetail(t, requireSingleFlag(t, server, visit, domain.FlagOutdatedTerms), `{"managerSharePct": {"visit": 50, "office": 60}}`)
	require.Equal(t, input.Terms, acknowledgement.Venue.Terms)
}

func TestOutdatedMachineTermsAreFlagged(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithVenue(t)
	input := apitest.NewMachineInput("V001")
	input.MeterMultiplier, input.TaxRatePct = 0.5, new(0.0)
	server.PutMachine("M001", input)

	visit := server.Collector.NewVisit("V001").SetReading("M001", 1000, 2000).Submit()

	flag := requireSingleFlag(t, server, visit, domain.FlagOutdatedTerms)
	require.Equal(t, new("M001"), flag.MachineID)
	requireFlagDetail(t, flag, `{"meterMultiplier": {"visit": 1, "office": 0.5}, "taxRatePct": {"visit": null, "office": 0}}`)
}

func TestOldDebtThatMissesOfficeAdjustmentIsFlagged(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithVenue(t)
	builder := server.Collector.NewVisit("V001").SetOldDebt(0)
	server.AdjustDebt("V001", 7500)

	visit := builder.Submit()

	flag := requireSingleFlag(t, server, visit, domain.FlagOutdatedDebt)
	require.Equal(t, new(int64(7500)), flag.AmountCents)
	requireFlagDetail(t, flag, `{"visitDebtCents": 0, "officeDebtCents": 7500}`)
}

func TestRevisionIsNotFlaggedForDebtChangesAfterItsVisit(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithVenue(t)
	visit := server.Collector.NewVisit("V001").SetReading("M001", 1000, 1500).Submit()
	server.Collector.NewVisit("V001").SetOldDebt(20_000).SetReading("M001", 1500, 1900).Submit()
	server.AdjustDebt("V001", 7500)
	server.RejectVisit(visit)

	server.Collector.ReviseVisit(visit).Submit()

	require.Empty(t, server.ListVisits("flagged=true").Visits)
}

func TestCorrectedDebtFlagsOnlyTheNextVisit(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithVenue(t)
	first := server.Collector.NewVisit("V001").SetReading("M001", 1000, 1500).Submit()
	second := server.Collector.NewVisit("V001").SetOldDebt(20_000).Submit()
	third := server.Collector.NewVisit("V001").SetOldDebt(20_000).Submit()
	server.RejectVisit(first)

	server.Collector.ReviseVisit(first).SetCashPayments(5000).Submit()

	require.Equal(t, new(int64(-5000)), requireSingleFlag(t, server, second, domain.FlagOutdatedDebt).AmountCents)
	require.Empty(t, listFlagCodes(server, third))
}

func TestDebtFlagsClearWhenAllEarlierVisitsArrive(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithVenue(t)
	var builders []*apitest.VisitBuilder
	for _, oldDebtCents := range []int64{0, 100, 200} {
		loan := domain.CashOp{Type: domain.CashOpLoan, AmountCents: 100}
		builders = append(builders, server.Collector.NewVisit("V001").SetOldDebt(oldDebtCents).AddCashOp(loan))
	}

	for _, builder := range slices.Backward(builders) {
		builder.Submit()
	}

	require.Empty(t, server.ListVisits("flagged=true").Visits)
}

func TestVisitToInactiveVenueIsFlagged(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithVenue(t)
	input := apitest.NewVenueInput()
	input.Active = false
	server.PutVenue("V001", input)

	visit := server.Collector.NewVisit("V001").Submit()

	requireSingleFlag(t, server, visit, domain.FlagInactiveVenue)
}

func TestMachineThatOfficeMovedIsFlagged(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithVenue(t)
	server.PutVenue("V002", apitest.NewVenueInput())
	server.PutMachine("M001", apitest.NewMachineInput("V002"))

	visit := server.Collector.NewVisit("V001").SetReading("M001", 1000, 1500).Submit()

	requireFlagDetail(t, requireSingleFlag(t, server, visit, domain.FlagWrongVenue), `{"officeVenueId": "V002", "removed": false}`)
}

func TestMachineThatOfficeRemovedIsFlagged(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithVenue(t)
	putMachineStatus(server, domain.MachineRemoved)

	visit := server.Collector.NewVisit("V001").SetReading("M001", 1000, 1500).Submit()

	requireFlagDetail(t, requireSingleFlag(t, server, visit, domain.FlagWrongVenue), `{"officeVenueId": "V001", "removed": true}`)
}

func TestRolloverIsFlagged(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithVenue(t)

	visit := server.Collector.NewVisit("V001").SetReading("M001", 1000, 900, apitest.WithRollover).Submit()

	requireFlagDetail(t, requireSingleFlag(t, server, visit, domain.FlagRollover), `{"prevIn": 1000, "prevOut": 400, "in": 900, "out": 400}`)
}

func TestMeterResetIsFlagged(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithVenue(t)

	visit := server.Collector.NewVisit("V001").SetReading("M001", 1000, 50, func(reading *domain.Reading) {
		reading.MeterReset = &domain.MeterReset{FinalIn: 1800, FinalOut: 450, InitialIn: 10, InitialOut: 5}
	}).Submit()

	requireFlagDetail(t, requireSingleFlag(t, server, visit, domain.FlagMeterReset),
		`{"prevIn": 1000, "prevOut": 400, "finalIn": 1800, "finalOut": 450, "initialIn": 10, "initialOut": 5, "in": 50, "out": 400}`)
}

func TestVisitDebtAdjustmentIsFlagged(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithVenue(t)

	visit := server.Collector.NewVisit("V001").SetReading("M001", 1000, 1500).SetDebtAdjustment(-500, "Rounded down").Submit()

	flag := requireSingleFlag(t, server, visit, domain.FlagDebtAdjustment)
	require.Equal(t, new(int64(-500)), flag.AmountCents)
	requireFlagDetail(t, flag, `{"reason": "Rounded down"}`)
}

func TestCashVarianceIsCountedCashMinusNetAndRefills(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithVenue(t)

	visit := server.Collector.NewVisit("V001").SetReading("M001", 1000, 1500, apitest.WithCountedCash(53_800)).
		AddCashOp(domain.CashOp{Type: domain.CashOpRefill, AmountCents: 5000, MachineID: new("M001")}).
		AddCashOp(domain.CashOp{Type: domain.CashOpAdvance, AmountCents: 700, MachineID: new("M001")}).Submit()

	flag := requireSingleFlag(t, server, visit, domain.FlagCashVariance)
	require.Equal(t, new(int64(-1200)), flag.AmountCents)
	requireFlagDetail(t, flag, `{"countedCashCents": 53800, "expectedCashCents": 55000}`)
}

func TestCountedCashEqualToNetIsNotFlagged(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithVenue(t)

	visit := server.Collector.NewVisit("V001").SetReading("M001", 1000, 1500, apitest.WithCountedCash(50_000)).Submit()

	require.Empty(t, listFlagCodes(server, visit))
}

func TestRepeatedReceiptNumberFlagsTheLaterArrival(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithVenue(t)
	first := server.Collector.NewVisit("V001").Submit()

	second := server.Collector.NewVisit("V001").Modify(func(visit *domain.Visit) { visit.ReceiptNumber = first.ReceiptNumber }).Submit()

	require.Equal(t, &first.ID, requireSingleFlag(t, server, second, domain.FlagDuplicateReceiptNumber).RelatedVisitID)
	require.Empty(t, listFlagCodes(server, first))
}

func TestReviewedFlagsThatRecomputeEquallyStayReviewed(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithVenue(t)
	visit := server.Collector.NewVisit("V001").SetOldDebt(123_456_789).
		SetReading("M001", 12_345_678, 12_346_000, apitest.WithPhoto(uuid.New())).Submit()
	markFlagsReviewed(server)
	expectedFlags := server.RejectVisit(visit).Flags
	require.Len(t, expectedFlags, 3)

	server.Collector.ReviseVisit(visit).SetCashPayments(100).Submit()

	require.Equal(t, expectedFlags, server.GetVisit(visit.ID).Flags)
}

func TestReviewedFlagWhoseAmountChangesNeedsAnotherReview(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithVenue(t)
	earlier := server.Collector.NewVisit("V001").SetReading("M001", 1000, 1200).PayInFull()
	later := server.Collector.NewVisit("V001").SetReading("M001", 1500, 1900).Submit()
	markFlagsReviewed(server)

	earlier.Submit()

	flag := requireSingleFlag(t, server, later, domain.FlagMeterGap)
	require.Equal(t, new(int64(30_000)), flag.AmountCents)
	require.Nil(t, flag.ReviewedAt)
}
