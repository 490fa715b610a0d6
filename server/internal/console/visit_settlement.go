package console

import (
	"strings"

	"tallyroute/server/internal/domain"
)

// buildSettlement returns a section for each of several terms groups, then one for the whole visit.
func (f visitFormatter) buildSettlement(visit domain.Visit, groups []domain.TermsGroup) []amountSection {
	if !visit.HasProfitSharing() {
		groups = nil
	}
	var sections []amountSection
	visitSection := amountSection{locale: f.locale}
	if len(groups) == 1 {
		visitSection.Lines = f.buildGroupSection(groups[0], visit.TaxBasis).Lines
	} else if len(groups) > 1 {
		for _, group := range groups {
			sections = append(sections, f.buildGroupSection(group, visit.TaxBasis))
		}
		visitSection.Title = f.locale.Translate("visits.allMachines")
		visitSection.addLine("totalNet", visit.Totals.TotalNetCents)
		visitSection.addLine("tax", -visit.Totals.TaxCents)
		visitSection.addLine("venueShare", -visit.Totals.VenueShareCents)
		visitSection.addTotal("operatorShare", visit.Totals.OperatorShareCents)
	}
	addAmountDueLines(&visitSection, visit)
	addResidualDebtLines(&visitSection, visit)
	return append(sections, visitSection)
}

func (f visitFormatter) buildGroupSection(group domain.TermsGroup, basis domain.TaxBasis) amountSection {
	taxRate, share := f.locale.FormatPercent(group.TaxRatePct), f.locale.FormatPercent(group.ManagerSharePct)
	machineCodes := make([]string, len(group.Readings))
	for index, reading := range group.Readings {
		machineCodes[index] = f.names.GetMachineCode(reading.MachineID)
	}
	taxNote := taxRate
	if basis == domain.TaxBasisGrossIn {
		taxNote = f.locale.Translate("visits.taxOnPlayed", "Rate", taxRate, "Amount", f.locale.FormatMoney(group.TaxBaseCents))
	}

	section := amountSection{
		Title: f.locale.Translate("visits.groupTitle", "Tax", taxRate, "Share", share), Note: strings.Join(machineCodes, ", "),
		locale: f.locale,
	}
	section.addLine("grossIn", group.GrossInCents)
	section.addLine("grossOut", -group.GrossOutCents)
	section.addTotal("net", group.NetCents)
	section.addLine("tax", -group.TaxCents).Note = taxNote
	section.addTotal("taxableNet", group.NetCents-group.TaxCents)
	section.addLine("venueShare", -group.VenueShareCents).Note = share
	section.addTotal("operatorShare", group.NetCents-group.TaxCents-group.VenueShareCents)
	return section
}

func addAmountDueLines(section *amountSection, visit domain.Visit) {
	if visit.TaxRemitter == domain.TaxRemitterOperator {
		section.addNonZeroLine("collectedTax", visit.Totals.TaxCents)
	}
	section.addNonZeroLine("refills", -visit.Totals.RefillsCents)
	section.addNonZeroLine("advances", -visit.Totals.AdvancesCents)
	section.addNonZeroLine("loans", visit.Totals.LoansCents)
	section.addNonZeroLine("discount", -visit.DiscountCents)
	section.addLine("previousDebt", visit.OldResidualDebtCents)
	section.addTotal("amountDue", visit.Totals.AmountDueCents)
}

func addResidualDebtLines(section *amountSection, visit domain.Visit) {
	if visit.Totals.PaidCents < 0 {
		section.addLine("paidToVenue", -visit.Totals.PaidCents)
	} else {
		section.addLine("collected", -visit.Totals.PaidCents)
	}
	if visit.Totals.DebtAdjustmentCents != 0 {
		section.addLine("debtAdjustment", visit.Totals.DebtAdjustmentCents).Note = visit.DebtAdjustmentReason
	}
	if visit.NewResidualDebtCents < 0 {
		section.addTotal("residualCredit", visit.NewResidualDebtCents)
	} else {
		section.addTotal("residualDebt", visit.NewResidualDebtCents)
	}
}
