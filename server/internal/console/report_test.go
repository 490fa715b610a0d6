package console_test

import (
	"fmt"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"tallyroute/server/internal/apitest"
	"tallyroute/server/internal/domain"
)

const recentReportPath = "/console/reports?period=sevenDays"

func TestReportCountsOnlyCurrentRevision(t *testing.T) {
	t.Parallel()
	server, office := openConsoleWithMachine(t)
	visit := server.Collector.NewVisit("V001").SetReading("M001", 1000, 2000).SetCashPayments(30_000, 5000).Submit()
	server.RejectVisit(visit)
	server.Collector.ReviseVisit(visit).SetReading("M001", 1000, 1500).SetCashPayments(5000).Submit()

	require.Subset(t, office.openPage(recentReportPath).listTexts(".amounts > div"),
		[]string{"Total net €500.00", "Opening debt €0.00", "Charges €200.00", "Payments −€50.00", "Closing debt €150.00"})
}

func TestReportKeepsOnlyCashOfVisitVoidedWithItsCash(t *testing.T) {
	t.Parallel()
	server, office := openConsoleWithMachine(t)
	server.VoidVisit(server.Collector.NewVisit("V001").SetReading("M001", 1000, 2000).SetCashPayments(30_000).Submit(), true)

	require.Subset(t, office.openPage(recentReportPath).listTexts(".amounts > div"),
		[]string{"Total net €0.00", "Charges €0.00", "Payments −€300.00", "Closing debt −€300.00"})
}

func TestVisitAfterMidnightInRomeIsReportedUnderThatDay(t *testing.T) {
	t.Parallel()
	server, office := openConsoleWithMachine(t)
	visit := server.Collector.NewVisit("V001").SetClosedAt(parseRomeTime(t, "2024-07-01 00:30")).Submit()

	require.Empty(t, office.openPage("/console/reports?by=visit&from=2024-06-01&to=2024-06-30").listTexts("#takings tbody a"))
	require.Equal(t, []string{visit.ReceiptNumber},
		office.openPage("/console/reports?by=visit&from=2024-07-01&to=2024-07-01").listTexts("#takings tbody a"))
}

func TestReportSumsTwentyFiveHourDay(t *testing.T) {
	t.Parallel()
	server, office := openConsoleWithMachine(t)
	dayStart := parseRomeTime(t, "2024-10-27 00:00")
	for offset, net := range map[time.Duration]int64{-time.Second: 1, 0: 20, 25*time.Hour - time.Second: 300, 25 * time.Hour: 4000} {
		server.Collector.NewVisit("V001").SetClosedAt(dayStart.Add(offset)).SetReading("M001", 1000, 1000+net).Submit()
	}

	require.Subset(t, office.openPage("/console/reports?from=2024-10-27&to=2024-10-27").listTexts(".amounts > div"),
		[]string{"Total net €320.00", "Opening debt €0.40", "Charges €128.00", "Closing debt €128.40"})
}

func TestMachineReportSplitsRoundedTaxExactly(t *testing.T) {
	t.Parallel()
	server, office := openConsoleWithMachine(t)
	builder := server.Collector.NewVisit("V001")
	for _, machineID := range []string{"M001", "M002", "M003"} {
		server.PutMachine(machineID, apitest.NewMachineInput("V001"))
		builder.SetReading(machineID, 1000, 1001, withOwnTerms(24.5, 50))
	}
	builder.Submit()

	const taxCells = "#machines td:nth-child(5)"
	require.Equal(t, []string{"€0.25", "€0.24", "€0.25", "€0.74"}, office.openPage(recentReportPath).followLink("By machine").listTexts(taxCells))
}

func TestReportWarnsWhenVisitsDifferFromLedger(t *testing.T) {
	t.Parallel()
	server, office := openConsoleWithMachine(t)
	server.Collector.NewVisit("V001").SetCashPayments(30_000).Submit()
	server.ExecuteSQL("UPDATE visits SET paid_cents = 30001")

	require.Contains(t, office.openPage(recentReportPath).getText("#reconciliation"), "The ledger differs from these visits by €0.01.")
}

func TestCashEntriesListEveryKindWithItsNote(t *testing.T) {
	t.Parallel()
	server, office := openConsoleWithMachine(t)
	server.Collector.NewVisit("V001").SetCashPayments(30_000).SetDebtAdjustment(-40, "Rounded").
		Modify(func(visit *domain.Visit) { visit.DiscountCents = 500 }).
		AddCashOp(domain.CashOp{Type: domain.CashOpRefill, AmountCents: 5000, MachineID: new("M001"), FundingSource: domain.FundingOperator}).
		AddCashOp(domain.CashOp{Type: domain.CashOpExpense, AmountCents: 450, Category: new("fuel"), Note: "Diesel"}).Submit()
	server.AdjustDebt("V001", 1200)

	report := office.openPage(recentReportPath).followLink("Cash entries")

	report.Find("tbody td:nth-child(-n+2)").Remove()
	require.Equal(t, []string{
		"Discount €5.00", "Expense · Fuel Diesel €4.50", "Payment · Cash €300.00", "Refill · Funded by the operator SL-001 €50.00",
		"Collector’s adjustment Rounded −€0.40", "Office adjustment Opening balance €12.00",
	}, report.listTexts("tbody tr"))
}

func TestChangingPeriodKeepsGrouping(t *testing.T) {
	t.Parallel()
	_, office := openConsole(t)

	report := office.openPage("/console/reports").followLink("By collector").followLink("Custom").submitForm("Show", nil)

	require.Equal(t, "Report by collector", report.getText("h1"))
}

func TestPrintingPagedReportIncludesEveryRow(t *testing.T) {
	t.Parallel()
	server, office := openConsole(t)
	for number := range 26 {
		server.AdjustDebt(server.PutVenue(fmt.Sprint(number), apitest.NewVenueInput()).ID, 100)
	}

	firstPage := office.openPage(recentReportPath)

	require.Len(t, firstPage.listTexts("#debt tbody tr"), 25)
	require.Len(t, firstPage.followLink("Print view").listTexts("#debt tbody tr"), 26)
}
