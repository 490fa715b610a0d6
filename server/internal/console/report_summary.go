package console

import (
	"tallyroute/server/internal/domain"
	"tallyroute/server/internal/locale"
)

// buildReportSummary leads from the meters to the closing debt.
func buildReportSummary(l *locale.Locale, totals domain.ReportAmounts) []amountSection {
	takings := amountSection{Title: l.Translate("reports.takings"), locale: l}
	takings.addLine("totalNet", totals.NetCents)
	takings.addLine("tax", -totals.TaxCents)
	takings.addLine("venueShare", -totals.VenueShareCents)
	takings.addTotal("operatorShare", totals.OperatorShareCents)
	takings.addLine("expenses", -totals.ExpensesCents)
	takings.addTotal("afterExpenses", totals.OperatorShareCents-totals.ExpensesCents)

	charges := amountSection{Title: l.Translate("reports.charges"), locale: l}
	charges.addLine("operatorShare", totals.OperatorShareCents)
	charges.addLine("collectedTax", totals.CollectedTaxCents)
	charges.addLine("refills", -totals.RefillsCents)
	charges.addLine("advances", -totals.AdvancesCents)
	charges.addLine("loans", totals.LoansCents)
	charges.addLine("discounts", -totals.DiscountCents)
	charges.addTotal("charges", totals.CalculateChargesCents())

	debt := amountSection{Title: l.Translate("reports.debt"), locale: l}
	debt.addLine("openingDebt", totals.OpeningDebtCents)
	debt.addLine("charges", totals.CalculateChargesCents())
	debt.addLine("payments", -totals.PaidCents)
	debt.addLine("visitAdjustments", totals.VisitAdjustmentCents)
	debt.addLine("officeAdjustments", totals.OfficeAdjustmentCents)
	debt.addNonZeroLine("ledgerDifference", totals.CalculateLedgerDifferenceCents())
	debt.addTotal("closingDebt", totals.ClosingDebtCents)

	return []amountSection{takings, charges, debt}
}
