package console_test

import (
	"math/rand/v2"
	"time"

	"github.com/google/uuid"

	"tallyroute/server/internal/apitest"
	"tallyroute/server/internal/domain"
)

var (
	simulatedVenueIDs   = []string{"V001", "V002", "V003"}
	simulatedMachineIDs = []string{"M001", "M002", "M003", "M004", "M005"}
)

// routeSimulation performs random operations through the API, and records their outcome.
type routeSimulation struct {
	server      *apitest.Server
	random      *rand.Rand
	collectors  []*apitest.Client
	visits      []*simulatedVisit
	adjustments []simulatedAdjustment
}

type simulatedVisit struct {
	domain.Visit
	collector       *apitest.Client
	isVoided        bool
	keepCashEntries bool
}

type simulatedAdjustment struct {
	venueID     string
	amountCents int64
	postedAt    time.Time
}

// simulateRoute advances the clock by up to 3 hours before each operation.
func simulateRoute(server *apitest.Server, seed uint64, operationCount int) *routeSimulation {
	s := &routeSimulation{
		server: server, random: rand.New(rand.NewPCG(seed, 0)),
		collectors: []*apitest.Client{server.Collector, server.CreateClient("second", domain.RoleCollector)},
	}
	for _, venueID := range simulatedVenueIDs {
		server.PutVenue(venueID, apitest.NewVenueInput())
	}
	for _, machineID := range simulatedMachineIDs {
		server.PutMachine(machineID, apitest.NewMachineInput("V001"))
	}
	s.submitVisit()
	for range operationCount {
		server.AdvanceClock(time.Duration(s.random.IntN(4)) * time.Hour)
		chooseOne(s.random, s.submitVisit, s.submitVisit, s.submitVisit, s.reviewVisit, s.reviewVisit, s.adjustDebt)()
	}
	return s
}

func (s *routeSimulation) submitVisit() {
	collector := chooseOne(s.random, s.collectors...)
	closedAt := s.server.Now().Add(-time.Duration(s.random.IntN(48)) * time.Hour)
	visit := s.randomizeVisit(collector.NewVisit("").SetClosedAt(closedAt)).Submit()
	s.visits = append(s.visits, &simulatedVisit{Visit: visit, collector: collector})
}

func (s *routeSimulation) reviewVisit() {
	visit := chooseOne(s.random, s.visits...)
	if visit.isVoided {
		return
	}
	switch chooseOne(s.random, "reject", "revise", "void") {
	case "reject":
		s.server.RejectVisit(visit.Visit)
	case "revise":
		s.server.RejectVisit(visit.Visit)
		visit.Visit = s.randomizeVisit(visit.collector.ReviseVisit(visit.Visit)).Submit()
	case "void":
		visit.isVoided, visit.keepCashEntries = true, chooseOne(s.random, true, false)
		s.server.VoidVisit(visit.Visit, visit.keepCashEntries)
	}
}

func (s *routeSimulation) adjustDebt() {
	adjustment := simulatedAdjustment{chooseOne(s.random, simulatedVenueIDs...), s.drawCents() - 25_000, s.server.Now()}
	s.server.AdjustDebt(adjustment.venueID, adjustment.amountCents)
	s.adjustments = append(s.adjustments, adjustment)
}

// randomizeVisit replaces the venue, the terms and every record that concerns money.
func (s *routeSimulation) randomizeVisit(builder *apitest.VisitBuilder) *apitest.VisitBuilder {
	builder.Modify(func(visit *domain.Visit) {
		visit.VenueID, visit.DiscountCents = chooseOne(s.random, simulatedVenueIDs...), chooseOne(s.random, 0, s.drawCents())
		visit.Terms = domain.Terms{
			ManagerSharePct: s.drawPercent(), TaxRatePct: s.drawPercent(),
			TaxBasis: chooseOne(s.random, domain.TaxBases...), TaxRemitter: chooseOne(s.random, domain.TaxRemitters...),
		}
		visit.Readings, visit.CashOps, visit.Payments = []domain.Reading{}, []domain.CashOp{}, s.drawPayments()
	})
	for range s.random.IntN(6) {
		builder.SetReading(chooseOne(s.random, simulatedMachineIDs...), 0, s.random.Int64N(9000), s.randomizeReading)
	}
	for range s.random.IntN(5) {
		builder.AddCashOp(domain.CashOp{
			Type:          chooseOne(s.random, domain.CashOpRefill, domain.CashOpAdvance, domain.CashOpLoan, domain.CashOpExpense),
			AmountCents:   s.drawCents(),
			MachineID:     chooseOne(s.random, nil, new(chooseOne(s.random, simulatedMachineIDs...))),
			FundingSource: chooseOne(s.random, domain.FundingVenue, domain.FundingOperator),
		})
	}
	return builder.SetOldDebt(s.drawCents()).SetDebtAdjustment(chooseOne(s.random, 0, s.drawCents(), -s.drawCents()), "Agreed")
}

func (s *routeSimulation) randomizeReading(reading *domain.Reading) {
	reading.Out += s.random.Int64N(6000)
	reading.MachineKind = chooseOne(s.random, domain.MachineKinds...)
	reading.MeterMultiplier = chooseOne(s.random, 0.01, 0.05, 1)
	reading.TaxRatePct = chooseOne(s.random, nil, nil, new(s.drawPercent()))
}

func (s *routeSimulation) drawPayments() []domain.Payment {
	payments := make([]domain.Payment, s.random.IntN(3))
	for index := range payments {
		payments[index] = domain.Payment{
			ID: uuid.New(), AmountCents: s.drawCents(),
			Method:    chooseOne(s.random, domain.PaymentCash, domain.PaymentCheque, domain.PaymentRepayment),
			Direction: chooseOne(s.random, domain.DirectionFromVenue, domain.DirectionToVenue),
		}
	}
	return payments
}

func (s *routeSimulation) drawCents() int64 {
	return s.random.Int64N(50_000)
}

func (s *routeSimulation) drawPercent() float64 {
	return float64(s.random.IntN(1_000_001)) / 10_000
}

func chooseOne[T any](random *rand.Rand, choices ...T) T {
	return choices[random.IntN(len(choices))]
}
