package console

import (
	"tallyroute/server/internal/domain"
	"tallyroute/server/internal/export"
	"tallyroute/server/internal/locale"
)

type reportRow = domain.ReportRow

// reportColumn is one column of a page or an export. getCell returns one of package export's cell types.
type reportColumn struct {
	labelID string
	getCell func(l *locale.Locale, row *reportRow) any
}

var (
	venueIDColumn      = newColumn("field.venueId", func(row *reportRow) string { return row.VenueID })
	venueColumn        = newColumn("visits.venue", func(row *reportRow) string { return row.VenueName })
	currentVenueColumn = reportColumn{"reports.currentVenue", venueColumn.getCell}
	townColumn         = newColumn("field.town", func(row *reportRow) string { return row.Town })
	machineIDColumn    = newColumn("reports.machineId", func(row *reportRow) string { return row.MachineID })
	machineColumn      = newColumn("reports.heading.machine", func(row *reportRow) string { return row.MachineCode })
	collectorColumn    = newColumn("visits.collector", func(row *reportRow) string { return row.CollectorName })
	receiptColumn      = newColumn("visits.receipt", func(row *reportRow) string { return row.ReceiptNumber })
	noteColumn         = newColumn("visits.note", func(row *reportRow) string { return row.Note })
	visitCountColumn   = newColumn("nav.visits", func(row *reportRow) int64 { return row.VisitCount })

	dateColumn      = reportColumn{"reports.date", func(l *locale.Locale, row *reportRow) any { return row.EffectiveAt.In(l.Location) }}
	stateColumn     = reportColumn{"common.status", func(l *locale.Locale, row *reportRow) any { return l.Translate("visitState." + string(row.State)) }}
	entryTypeColumn = reportColumn{"reports.entryType", describeEntryType}

	grossInColumn           = newAmountColumn("grossIn", func(row *reportRow) int64 { return row.GrossInCents })
	grossOutColumn          = newAmountColumn("grossOut", func(row *reportRow) int64 { return row.GrossOutCents })
	netColumn               = newAmountColumn("net", func(row *reportRow) int64 { return row.NetCents })
	taxColumn               = newAmountColumn("tax", func(row *reportRow) int64 { return row.TaxCents })
	venueShareColumn        = newAmountColumn("venueShare", func(row *reportRow) int64 { return row.VenueShareCents })
	operatorShareColumn     = newAmountColumn("operatorShare", func(row *reportRow) int64 { return row.OperatorShareCents })
	expensesColumn          = newAmountColumn("expenses", func(row *reportRow) int64 { return row.ExpensesCents })
	collectedTaxColumn      = newAmountColumn("collectedTax", func(row *reportRow) int64 { return row.CollectedTaxCents })
	refillsColumn           = newAmountColumn("refills", func(row *reportRow) int64 { return row.RefillsCents })
	advancesColumn          = newAmountColumn("advances", func(row *reportRow) int64 { return row.AdvancesCents })
	loansColumn             = newAmountColumn("loans", func(row *reportRow) int64 { return row.LoansCents })
	discountsColumn         = newAmountColumn("discounts", func(row *reportRow) int64 { return row.DiscountCents })
	chargesColumn           = newAmountColumn("charges", (*reportRow).CalculateChargesCents)
	openingDebtColumn       = newAmountColumn("openingDebt", func(row *reportRow) int64 { return row.OpeningDebtCents })
	paymentsColumn          = newAmountColumn("payments", func(row *reportRow) int64 { return row.PaidCents })
	visitAdjustmentsColumn  = newAmountColumn("visitAdjustments", func(row *reportRow) int64 { return row.VisitAdjustmentCents })
	officeAdjustmentsColumn = newAmountColumn("officeAdjustments", func(row *reportRow) int64 { return row.OfficeAdjustmentCents })
	closingDebtColumn       = newAmountColumn("closingDebt", func(row *reportRow) int64 { return row.ClosingDebtCents })
	entryAmountColumn       = newColumn("field.amountCents", func(row *reportRow) export.Cents { return export.Cents(row.AmountCents) })
)

func newColumn[Value any](labelID string, getValue func(*reportRow) Value) reportColumn {
	return reportColumn{labelID, func(_ *locale.Locale, row *reportRow) any { return getValue(row) }}
}

// newAmountColumn labels a column with the message "amount.<name>".
func newAmountColumn(name string, getCents func(*reportRow) int64) reportColumn {
	return newColumn("amount."+name, func(row *reportRow) export.Cents { return export.Cents(getCents(row)) })
}

func describeEntryType(l *locale.Locale, row *reportRow) any {
	return joinTexts(
		l.TranslateValue("entryType", row.EntryType),
		l.TranslateValue("paymentMethod", string(row.Method)),
		l.TranslateValue("expenseCategory", row.Category))
}
