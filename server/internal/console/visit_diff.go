package console

import (
	"cmp"

	"github.com/google/uuid"

	"tallyroute/server/internal/domain"
)

// diffVisits compares records by their content, because a correction can give a record a new id.
func (f visitFormatter) diffVisits(before, after domain.Visit) []valueDifference {
	return diffValues(f.listValues(before), f.listValues(after))
}

// listValues returns a visit's terms, records and totals.
func (f visitFormatter) listValues(visit domain.Visit) labeledValues {
	l := f.locale
	var values labeledValues
	values.addValue(l.Translate("visits.receipt"), visit.ReceiptNumber)
	values.addValue(l.Translate("visits.venue"), f.names.GetVenueName(visit.VenueID))
	values.addValue(l.Translate("field.managerSharePct"), l.FormatNumber(visit.ManagerSharePct))
	values.addValue(l.Translate("field.taxRatePct"), l.FormatNumber(visit.TaxRatePct))
	values.addValue(l.Translate("field.taxBasis"), l.TranslateValue("taxBasis", string(cmp.Or(visit.TaxBasis, domain.TaxBasisNet))))
	values.addValue(l.Translate("field.taxRemitter"),
		l.TranslateValue("taxRemitter", string(cmp.Or(visit.TaxRemitter, domain.TaxRemitterVenue))))
	for _, reading := range visit.Readings {
		f.addReadingValues(&values, reading)
	}
	f.addRecordValues(&values, visit)
	f.addTotalValues(&values, visit)
	return values
}

func (f visitFormatter) addReadingValues(values *labeledValues, reading domain.Reading) {
	l := f.locale
	addValue := func(labelID, text string) {
		values.addValue(joinTexts(f.names.GetMachineCode(reading.MachineID), l.Translate(labelID)), text)
	}
	if reading.PrevIn != nil && reading.PrevOut != nil {
		addValue("visits.previousMeters", f.formatMeterPair(*reading.PrevIn, *reading.PrevOut))
	}
	addValue("field.lastIn", l.FormatNumber(reading.In))
	addValue("field.lastOut", l.FormatNumber(reading.Out))
	addValue("field.meterMultiplier", l.FormatNumber(reading.MeterMultiplier))
	if reading.Rollover {
		addValue("flag.rollover", l.Translate("visits.confirmed"))
	}
	addValue("flag.meter_reset", formatPointee(reading.MeterReset, f.describeMeterReset))
	addValue("amount.venueShare", formatPointee(reading.ManagerSharePct, l.FormatPercent))
	addValue("amount.tax", formatPointee(reading.TaxRatePct, l.FormatPercent))
	addValue("visits.countedCash", formatPointee(reading.CountedCashCents, l.FormatMoney))
	addValue("visits.photo", formatPointee(reading.PhotoID, formatPhotoName))
	addValue("visits.note", reading.Note)
}

func (f visitFormatter) addRecordValues(values *labeledValues, visit domain.Visit) {
	l := f.locale
	for _, cashOp := range visit.CashOps {
		values.addValue(f.DescribeCashOp(cashOp),
			joinTexts(l.FormatMoney(cashOp.AmountCents), cashOp.Note, formatPointee(cashOp.PhotoID, formatPhotoName)))
	}
	for _, breakdown := range visit.Breakdowns {
		values.addValue(joinTexts(f.names.GetMachineCode(breakdown.MachineID), l.Translate("visits.breakdown")),
			joinTexts(f.DescribeBreakdown(breakdown), breakdown.Description))
	}
	for _, movement := range visit.Movements {
		values.addValue(joinTexts(f.names.GetMachineCode(movement.MachineID), l.Translate("visits.movement")), f.DescribeMovement(movement))
	}
	for _, payment := range visit.Payments {
		values.addValue(joinTexts(l.Translate("visits.payment"), f.DescribePayment(payment)),
			joinTexts(l.FormatMoney(payment.AmountCents), payment.Reference))
	}
}

func (f visitFormatter) addTotalValues(values *labeledValues, visit domain.Visit) {
	totals := amountSection{locale: f.locale}
	totals.addLine("totalNet", visit.Totals.TotalNetCents)
	totals.addLine("tax", visit.Totals.TaxCents)
	totals.addLine("venueShare", visit.Totals.VenueShareCents)
	totals.addLine("operatorShare", visit.Totals.OperatorShareCents)
	totals.addLine("discount", visit.DiscountCents)
	totals.addLine("previousDebt", visit.OldResidualDebtCents)
	totals.addLine("amountDue", visit.Totals.AmountDueCents)
	totals.addLine("collected", visit.Totals.PaidCents)
	totals.addLine("debtAdjustment", visit.Totals.DebtAdjustmentCents).Note = visit.DebtAdjustmentReason
	totals.addLine("residualDebt", visit.NewResidualDebtCents)
	for _, line := range totals.Lines {
		values.addValue(line.Label, joinTexts(f.locale.FormatMoney(line.Cents), line.Note))
	}
}

// formatPhotoName returns a short name that tells one photo from another.
func formatPhotoName(photoID uuid.UUID) string {
	return photoID.String()[:8] + ".jpg"
}

// formatPointee returns "" for nil.
func formatPointee[T any](pointer *T, format func(T) string) string {
	if pointer == nil {
		return ""
	}
	return format(*pointer)
}
