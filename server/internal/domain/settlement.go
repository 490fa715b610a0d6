package domain

import (
	"fmt"
	"slices"

	"github.com/shopspring/decimal"
)

// Totals is a visit's settlement. The app's src/domain/settlement.ts calculates the same values;
// testdata/settlement-cases.json tests both.
type Totals struct {
	GrossInCents        int64 `json:"grossInCents"`
	GrossOutCents       int64 `json:"grossOutCents"`
	TotalNetCents       int64 `json:"totalNetCents"`
	TaxCents            int64 `json:"taxCents"`
	TaxableNetCents     int64 `json:"taxableNetCents"`
	VenueShareCents     int64 `json:"venueShareCents"`
	OperatorShareCents  int64 `json:"operatorShareCents"`
	RefillsCents        int64 `json:"refillsCents"`
	AdvancesCents       int64 `json:"advancesCents"`
	LoansCents          int64 `json:"loansCents"`
	ExpensesCents       int64 `json:"expensesCents"`
	AmountDueCents      int64 `json:"amountDueCents"`
	PaidCents           int64 `json:"paidCents"`
	DebtAdjustmentCents int64 `json:"debtAdjustmentCents"`
}

// TermsGroup is the settlement of the readings that share a tax rate and a manager share.
type TermsGroup struct {
	TaxRatePct      float64
	ManagerSharePct float64
	Readings        []SettledReading
	ReadingAmounts
	TaxBaseCents    int64
	TaxCents        int64
	VenueShareCents int64
}

// SettledReading is a reading with its part of its TermsGroup's tax and venue share.
type SettledReading struct {
	Reading
	ReadingAmounts
	TaxCents        int64
	VenueShareCents int64
}

// CalculateTotals settles visit from its terms and records. It ignores visit.Totals.
func CalculateTotals(visit Visit) (Totals, error) {
	groups, err := CalculateTermsGroups(visit.Terms, visit.Readings)
	if err != nil {
		return Totals{}, err
	}

	var totals Totals
	for _, group := range groups {
		totals.GrossInCents += group.GrossInCents
		totals.GrossOutCents += group.GrossOutCents
		totals.TaxCents += group.TaxCents
		totals.VenueShareCents += group.VenueShareCents
	}
	totals.TotalNetCents = totals.GrossInCents - totals.GrossOutCents
	totals.TaxableNetCents = totals.TotalNetCents - totals.TaxCents
	totals.OperatorShareCents = totals.TaxableNetCents - totals.VenueShareCents
	totals.addCashOps(visit.CashOps)

	totals.AmountDueCents = totals.OperatorShareCents - totals.RefillsCents - totals.AdvancesCents +
		totals.LoansCents - visit.DiscountCents + visit.OldResidualDebtCents
	if visit.TaxRemitter == TaxRemitterOperator {
		totals.AmountDueCents += totals.TaxCents
	}
	for _, payment := range visit.Payments {
		totals.PaidCents += payment.GetSignedAmountCents()
	}
	totals.DebtAdjustmentCents = visit.NewResidualDebtCents - (totals.AmountDueCents - totals.PaidCents)
	return totals, nil
}

// CalculateTermsGroups groups readings by their effective terms, in order of first appearance.
// Tax and venue share are rounded once for each group.
func CalculateTermsGroups(terms Terms, readings []Reading) ([]TermsGroup, error) {
	var groups []TermsGroup
	for readingIndex, reading := range readings {
		amounts, err := CalculateReadingAmounts(reading, fmt.Sprintf("readings[%d].", readingIndex))
		if err != nil {
			return nil, err
		}
		taxRatePct := getValueOrDefault(reading.TaxRatePct, terms.TaxRatePct)
		managerSharePct := getValueOrDefault(reading.ManagerSharePct, terms.ManagerSharePct)
		groupIndex := slices.IndexFunc(groups, func(group TermsGroup) bool {
			return group.TaxRatePct == taxRatePct && group.ManagerSharePct == managerSharePct
		})
		if groupIndex < 0 {
			groupIndex = len(groups)
			groups = append(groups, TermsGroup{TaxRatePct: taxRatePct, ManagerSharePct: managerSharePct})
		}
		groups[groupIndex].addReading(reading, amounts, terms.TaxBasis)
	}
	return groups, nil
}

// addReading settles the group again from its sums. The reading's part is the change that it causes,
// so the parts add up to the group's rounded tax and venue share.
func (group *TermsGroup) addReading(reading Reading, amounts ReadingAmounts, basis TaxBasis) {
	group.GrossInCents += amounts.GrossInCents
	group.GrossOutCents += amounts.GrossOutCents
	group.NetCents += amounts.NetCents
	group.TaxBaseCents += getTaxBaseCents(basis, reading.MachineKind, amounts)

	taxCents := applyPercent(group.TaxBaseCents, group.TaxRatePct)
	venueShareCents := applyPercent(group.NetCents-taxCents, group.ManagerSharePct)
	group.Readings = append(group.Readings,
		SettledReading{reading, amounts, taxCents - group.TaxCents, venueShareCents - group.VenueShareCents})
	group.TaxCents, group.VenueShareCents = taxCents, venueShareCents
}

// GetSignedAmountCents is negative for a payment to the venue.
func (payment Payment) GetSignedAmountCents() int64 {
	if payment.Direction == DirectionToVenue {
		return -payment.AmountCents
	}
	return payment.AmountCents
}

func (totals *Totals) addCashOps(cashOps []CashOp) {
	for _, cashOp := range cashOps {
		switch cashOp.Type {
		case CashOpRefill:
			if cashOp.FundingSource != FundingOperator {
				totals.RefillsCents += cashOp.AmountCents
			}
		case CashOpAdvance:
			totals.AdvancesCents += cashOp.AmountCents
		case CashOpLoan:
			totals.LoansCents += cashOp.AmountCents
		case CashOpExpense:
			totals.ExpensesCents += cashOp.AmountCents
		}
	}
}

func getTaxBaseCents(basis TaxBasis, kind MachineKind, amounts ReadingAmounts) int64 {
	switch {
	case basis != TaxBasisGrossIn:
		return amounts.NetCents
	case kind == MachineKindChange: // Its in meter counts money changed, not money played.
		return 0
	default:
		return amounts.GrossInCents
	}
}

// applyPercent returns cents × percent / 100, rounded half away from zero.
func applyPercent(cents int64, percent float64) int64 {
	return decimal.NewFromInt(cents).Mul(decimal.NewFromFloat(percent)).Shift(-2).Round(0).IntPart()
}
