package console

import (
	"tallyroute/server/internal/domain"
	"tallyroute/server/internal/locale"
	"tallyroute/server/internal/textform"
)

type dayReportView struct {
	domain.DayReportDetail
	Lines []comparisonLine
	Form  *form
}

// comparisonLine is labelled with the message "cashFlow.<Name>". A deduction is negative.
type comparisonLine struct {
	Name                        string
	CollectorCents, OfficeCents int64
}

// GetDifferenceCents is positive when the report has more than the office's records.
func (line comparisonLine) GetDifferenceCents() int64 {
	return line.CollectorCents - line.OfficeCents
}

func (h *handler) getDayReport(r *request) (domain.DayReportDetail, error) {
	id, err := r.parseUUIDParam("id")
	if err != nil {
		return domain.DayReportDetail{}, err
	}
	return h.service.GetDayReport(r, id)
}

func showDayReport(r *request, report domain.DayReportDetail) error {
	return renderDayReport(r, report, r.newForm(formatConfirmation(r.locale, report.StoredDayReport)))
}

func (h *handler) confirmDayReport(r *request, report domain.DayReportDetail) error {
	submitted := r.parseForm()
	err := h.service.EditConfirmation(r, r.actor, report.ID, func(stored domain.StoredDayReport) (domain.ConfirmationInput, error) {
		return mergeInput(submitted, formatConfirmation(r.locale, stored), readConfirmation)
	})
	if err != nil {
		return r.showRefusedForm(submitted, err, func(r *request, f *form) error { return renderDayReport(r, report, f) })
	}
	return r.redirectWithNotice(buildPath("day-reports", report.ID.String()), "dayReports.confirm.done")
}

func renderDayReport(r *request, report domain.DayReportDetail, f *form) error {
	return r.renderPage(f.getStatus(), "day_report_detail", dayReportView{report, buildComparisonLines(report.DayReport, report.OfficeTotals), f})
}

func buildComparisonLines(report domain.DayReport, office domain.CashFlows) []comparisonLine {
	collector := report.Totals
	return []comparisonLine{
		{"openingFloat", report.OpeningFloatCents, report.OpeningFloatCents},
		{"cash", collector.CashCents, office.CashCents},
		{"repayments", collector.RepaymentCents, office.RepaymentCents},
		{"cashToVenues", -collector.CashToVenuesCents, -office.CashToVenuesCents},
		{"loans", -collector.LoansCents, -office.LoansCents},
		{"operatorRefills", -collector.OperatorRefillsCents, -office.OperatorRefillsCents},
		{"expenses", -collector.ExpensesCents, -office.ExpensesCents},
		{"cashInHand", report.CashInHandCents, report.CalculateCashInHandCents(office)},
		{"cheques", collector.ChequeCents, office.ChequeCents},
		{"transfers", collector.TransferCents, office.TransferCents},
		{"nonCashToVenues", -collector.NonCashToVenuesCents, -office.NonCashToVenuesCents},
	}
}

// listDayReportValues returns a report's figures, and the net cash of each entry.
func listDayReportValues(l *locale.Locale, report domain.DayReport) labeledValues {
	var values labeledValues
	values.addValue(l.Translate("dayReports.handedOver"), l.FormatDateTime(report.HandedOverAt))
	for _, line := range buildComparisonLines(report, domain.CashFlows{}) {
		values.addValue(l.Translate("cashFlow."+line.Name), l.FormatMoney(line.CollectorCents))
	}
	values.addValue(l.Translate("dayReports.counted"), l.FormatMoney(report.CountedCashCents))
	values.addValue(l.Translate("field.note"), report.Note)
	for _, entry := range report.Entries {
		values.addValue(joinTexts(entry.ReceiptNumber, entry.VenueName), l.FormatMoney(entry.Flows.GetNetCashCents()))
	}
	return values
}

// formatConfirmation leaves empty what the office has yet to count, so that nothing is confirmed by default.
func formatConfirmation(l *locale.Locale, report domain.StoredDayReport) textform.Values {
	values := textform.Values{"receivedCashCents": "", "receivedChequeCents": "", "note": ""}
	if confirmation := report.Confirmation; confirmation != nil {
		values["receivedCashCents"] = l.FormatAmountInput(confirmation.ReceivedCashCents)
		values["receivedChequeCents"] = l.FormatAmountInput(confirmation.ReceivedChequeCents)
		values["note"] = confirmation.Note
	} else if report.Totals.ChequeCents == 0 {
		values["receivedChequeCents"] = l.FormatAmountInput(0)
	}
	return values
}

func readConfirmation(reader *textform.Reader) domain.ConfirmationInput {
	return domain.ConfirmationInput{
		ReceivedCashCents:   reader.ReadCents("receivedCashCents"),
		ReceivedChequeCents: reader.ReadCents("receivedChequeCents"),
		Note:                reader.ReadText("note"),
	}
}
