package console

import (
	"fmt"
	"slices"
	"strings"

	"tallyroute/server/internal/domain"
	"tallyroute/server/internal/locale"
)

// visitFormatter puts a visit's records into words. It also accepts a visit that failed validation.
type visitFormatter struct {
	locale *locale.Locale
	names  domain.DisplayNames
}

// DescribePayment returns the method, and the direction of a payment to the venue.
func (f visitFormatter) DescribePayment(payment domain.Payment) string {
	method := f.locale.TranslateValue("paymentMethod", string(payment.Method))
	if payment.Direction == domain.DirectionToVenue {
		return joinTexts(method, f.locale.Translate("amount.paidToVenue"))
	}
	return method
}

// DescribeCashOp returns the type, with the machine, the category and the operator's funding where they apply.
func (f visitFormatter) DescribeCashOp(cashOp domain.CashOp) string {
	texts := []string{f.locale.TranslateValue("entryType", string(cashOp.Type))}
	if cashOp.MachineID != nil {
		texts = append(texts, f.names.GetMachineCode(*cashOp.MachineID))
	}
	if cashOp.Category != nil {
		texts = append(texts, f.locale.TranslateValue("expenseCategory", *cashOp.Category))
	}
	if cashOp.Type == domain.CashOpRefill && cashOp.FundingSource == domain.FundingOperator {
		texts = append(texts, f.locale.Translate("visits.operatorFunded"))
	}
	return joinTexts(texts...)
}

// DescribeBreakdown returns the status, without the description.
func (f visitFormatter) DescribeBreakdown(breakdown domain.Breakdown) string {
	switch {
	case breakdown.Status == domain.BreakdownFixed:
		return f.locale.Translate("visits.breakdown.fixed")
	case breakdown.OutOfService:
		return f.locale.Translate("status.outOfService")
	default:
		return f.locale.Translate("visits.breakdown.reported")
	}
}

// DescribeMovement returns the action, with the target of a transfer.
func (f visitFormatter) DescribeMovement(movement domain.Movement) string {
	if movement.Action == domain.MovementTransfer && movement.TargetVenueID != nil {
		return f.locale.Translate("visits.transferTo", "Venue", f.names.GetVenueName(*movement.TargetVenueID))
	}
	return f.locale.TranslateValue("movementAction", string(movement.Action))
}

// DescribeReading returns what explains a reading's amounts beyond its meter values, or "".
func (f visitFormatter) DescribeReading(reading domain.Reading) string {
	l := f.locale
	texts := []string{formatPointee(reading.MeterReset, f.describeMeterReset)}
	if reading.PrevIn == nil {
		texts = append(texts, l.Translate("visits.baseline"))
	} else if reset := reading.MeterReset; reset != nil {
		texts = append(texts,
			f.formatResetSum("machines.in", *reading.PrevIn, reset.FinalIn, reset.InitialIn, reading.In),
			f.formatResetSum("machines.out", *reading.PrevOut, reset.FinalOut, reset.InitialOut, reading.Out))
	}
	if reading.Rollover {
		texts = append(texts, l.Translate("flag.rollover"))
	}
	if reading.MeterMultiplier != 1 {
		texts = append(texts, l.Translate("field.meterMultiplier")+" "+l.FormatMoney(domain.ConvertUnitsToCents(1, reading.MeterMultiplier)))
	}
	if reading.CountedCashCents != nil {
		texts = append(texts, l.Translate("visits.countedCash")+" "+l.FormatMoney(*reading.CountedCashCents))
	}
	return joinTexts(texts...)
}

func (f visitFormatter) describeMeterReset(reset domain.MeterReset) string {
	return f.locale.Translate("visits.meterReset",
		"Final", f.formatMeterPair(reset.FinalIn, reset.FinalOut), "Initial", f.formatMeterPair(reset.InitialIn, reset.InitialOut))
}

// formatResetSum writes out the units of the old meter plus those of the new one.
func (f visitFormatter) formatResetSum(labelID string, previous, final, initial, current int64) string {
	formatNumber := f.locale.FormatNumber
	return fmt.Sprintf("%s: (%s − %s) + (%s − %s) = %s", f.locale.Translate(labelID),
		formatNumber(final), formatNumber(previous), formatNumber(current), formatNumber(initial),
		formatNumber(final-previous+current-initial))
}

func (f visitFormatter) formatMeterPair(in, out int64) string {
	return f.locale.FormatNumber(in) + " / " + f.locale.FormatNumber(out)
}

// joinTexts omits empty texts.
func joinTexts(texts ...string) string {
	return strings.Join(slices.DeleteFunc(texts, func(text string) bool { return text == "" }), " · ")
}
