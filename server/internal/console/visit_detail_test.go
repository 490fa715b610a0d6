package console_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"tallyroute/server/internal/apitest"
	"tallyroute/server/internal/domain"
)

func TestVisitShowsPhotoBesideItsReading(t *testing.T) {
	t.Parallel()
	server, office := openConsoleWithMachine(t)
	photo := server.NewPhoto()
	visit := server.Collector.NewVisit("V001").SetReading("M001", 1000, 1500, apitest.WithPhoto(photo.ID)).Submit(photo)

	detail := office.openVisit(visit)

	require.Equal(t, []string{"In 1,000 1,500 €500.00", "Out 400 400 €0.00"}, detail.listTexts(".reading tbody tr"))
	require.Equal(t, "image/jpeg", office.openPage(detail.Find(".reading img").AttrOr("src", "")).header.Get("Content-Type"))
}

func TestPhotoRequiresConsoleSession(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithVenue(t)
	photo := server.NewPhoto()
	server.Collector.NewVisit("V001").SetReading("M001", 1000, 1500, apitest.WithPhoto(photo.ID)).Submit(photo)

	require.Equal(t, "/console/login", newBrowser(t, server).openPage("/console/photos/"+photo.ID.String()).url.Path)
}

func TestVisitSaysThatPhotoHasNotArrived(t *testing.T) {
	t.Parallel()
	server, office := openConsoleWithMachine(t)
	visit := server.Collector.NewVisit("V001").SetReading("M001", 1000, 1500, apitest.WithPhoto(server.NewPhoto().ID)).Submit()

	require.Equal(t, "Photo not received", office.openVisit(visit).getText(".reading .photo"))
}

func TestVisitDrawsSignature(t *testing.T) {
	t.Parallel()
	server, office := openConsoleWithMachine(t)
	visit := server.Collector.NewVisit("V001").Modify(func(visit *domain.Visit) { visit.SignatureSVGPath = new("M10 20L300 150") }).Submit()

	require.Equal(t, "M10 20L300 150", office.openVisit(visit).Find(".signature path").AttrOr("d", ""))
}

func TestVisitShowsCoordinates(t *testing.T) {
	t.Parallel()
	server, office := openConsoleWithMachine(t)
	visit := server.Collector.NewVisit("V001").Modify(func(visit *domain.Visit) { visit.Lat, visit.Lng = new(44.2227), new(0.0) }).Submit()

	require.Contains(t, office.openVisit(visit).getText("#details"), "Coordinates 44.22270, 0.00000")
}

func TestVisitListsPaymentsAndCashOperations(t *testing.T) {
	t.Parallel()
	server, office := openConsoleWithMachine(t)
	visit := server.Collector.NewVisit("V001").SetCashPayments(30_000).
		AddCashOp(domain.CashOp{Type: domain.CashOpRefill, AmountCents: 5000, MachineID: new("M001"), FundingSource: domain.FundingOperator}).
		AddCashOp(domain.CashOp{Type: domain.CashOpExpense, AmountCents: 450, Category: new("toll"), Note: "<b>A14</b>"}).Submit()

	require.Equal(t,
		[]string{"Payment · Cash €300.00", "Refill · SL-001 · Funded by the operator €50.00", "Expense · toll <b>A14</b> €4.50"},
		office.openVisit(visit).listTexts("#cash-entries li"))
}

func TestVisitListsBreakdownsAndMovements(t *testing.T) {
	t.Parallel()
	server, office := openConsoleWithMachine(t)
	putNamedVenues(server, "Bar Centrale", "Sala Aurora")
	visit := server.Collector.NewVisit("V001").
		AddBreakdown(apitest.NewOutage("Hopper jammed")).
		AddMovement(apitest.NewTransfer("M001", "V002")).Submit()

	require.Equal(t, []string{"SL-001 · Out of service Hopper jammed", "SL-001 · Transfer to Sala Aurora Pending"},
		office.openVisit(visit).listTexts("#machine-events li"))
}

func TestVisitTotalsUnderDefaultTerms(t *testing.T) {
	t.Parallel()
	server, office := openConsoleWithMachine(t)
	visit := server.Collector.NewVisit("V001").SetReading("M001", 1000, 2500, apitest.WithOut(400, 900)).SetCashPayments(30_000).Submit()

	require.Equal(t, []string{
		"Gross in €1,500.00", "Gross out −€500.00", "Net €1,000.00", "Tax 20% −€200.00", "Taxable net €800.00",
		"Venue share 50% −€400.00", "Operator share €400.00",
		"Previous debt €0.00", "Amount due €400.00", "Collected −€300.00", "Residual debt €100.00",
	}, office.openVisit(visit).listTexts(".amounts > div"))
}

func TestVisitTotalsAddUpGroupByGroup(t *testing.T) {
	t.Parallel()
	server, office := openConsoleWithMachine(t)
	server.PutMachine("M002", apitest.NewMachineInput("V001"))
	visit := server.Collector.NewVisit("V001").
		Modify(func(visit *domain.Visit) {
			visit.TaxBasis, visit.TaxRemitter, visit.DiscountCents = domain.TaxBasisGrossIn, domain.TaxRemitterOperator, 500
		}).
		SetReading("M001", 1000, 2000, apitest.WithOut(400, 1000)).
		SetReading("M002", 1000, 1100, withOwnTerms(10, 40)).
		AddCashOp(domain.CashOp{Type: domain.CashOpRefill, AmountCents: 1000}).
		AddCashOp(domain.CashOp{Type: domain.CashOpAdvance, AmountCents: 2000}).
		AddCashOp(domain.CashOp{Type: domain.CashOpLoan, AmountCents: 4000}).
		SetOldDebt(3100).SetCashPayments(40_000).SetDebtAdjustment(-100, "Rounded").Submit()

	require.Equal(t, []string{
		"Gross in €1,000.00", "Gross out −€600.00", "Net €400.00", "Tax 20% of €1,000.00 played −€200.00",
		"Taxable net €200.00", "Venue share 50% −€100.00", "Operator share €100.00",

		"Gross in €100.00", "Gross out €0.00", "Net €100.00", "Tax 10% of €100.00 played −€10.00",
		"Taxable net €90.00", "Venue share 40% −€36.00", "Operator share €54.00",

		"Total net €500.00", "Tax −€210.00", "Venue share −€136.00", "Operator share €154.00",
		"Tax collected €210.00", "Refills −€10.00", "Advances −€20.00", "Loans €40.00", "Discount −€5.00", "Previous debt €31.00",
		"Amount due €400.00", "Collected −€400.00", "Debt adjustment Rounded −€1.00", "Balance (venue’s credit) −€1.00",
	}, office.openVisit(visit).listTexts(".amounts > div"))
}

func TestVisitShowsDifferencesBetweenRevisions(t *testing.T) {
	t.Parallel()
	server, office := openConsoleWithMachine(t)
	visit := server.Collector.NewVisit("V001").SetReading("M001", 1000, 2000).SetCashPayments(30_000, 5000).Submit()
	server.RejectVisit(visit)
	server.Collector.ReviseVisit(visit).SetReading("M001", 1000, 1500).SetCashPayments(5000).Submit()

	require.Equal(t, []string{
		"Payment · Cash €300.00 —", "SL-001 · In meter 2,000 1,500",
		"Total net €1,000.00 €500.00", "Tax €200.00 €100.00", "Venue share €400.00 €200.00", "Operator share €400.00 €200.00",
		"Amount due €400.00 €200.00", "Collected €350.00 €50.00", "Residual debt €50.00 €150.00",
	}, office.openVisit(visit).listTexts("#revisions tbody tr"))
}

func TestReplacedRevisionShowsWhyItWasRejected(t *testing.T) {
	t.Parallel()
	server, office := openConsoleWithMachine(t)
	visit := server.Collector.NewVisit("V001").Submit()
	server.RejectVisit(visit)
	server.Collector.ReviseVisit(visit).Submit()

	require.Contains(t, office.openVisit(visit).getText("#revisions li:last-child"), "Rejected: Check the meters")
}

func TestVisitShowsTheArithmeticOfAMeterReset(t *testing.T) {
	t.Parallel()
	server, office := openConsoleWithMachine(t)
	visit := server.Collector.NewVisit("V001").SetReading("M001", 1000, 310, func(reading *domain.Reading) {
		reading.MeterReset = &domain.MeterReset{FinalIn: 1200, FinalOut: 450, InitialIn: 10}
	}).Submit()

	detail := office.openPage("/console/visits/" + visit.ID.String())

	require.Contains(t, detail.getText("main"), "In: (1,200 − 1,000) + (310 − 10) = 500")
}
