package domain

import (
	"strconv"

	"github.com/google/uuid"
)

// DebtAdjustment is a signed amount that the office posts to a venue's ledger.
type DebtAdjustment struct {
	ID          uuid.UUID `json:"id"`
	AmountCents int64     `json:"amountCents"`
	Reason      string    `json:"reason"`
	// ExpectedDebtVersion, unless nil, is the Venue.GetDebtVersion that the adjustment applies to.
	ExpectedDebtVersion *string `json:"-"`
}

// Validate reports every invalid field.
func (adjustment DebtAdjustment) Validate() error {
	var v Validator
	v.CheckInteger("amountCents", adjustment.AmountCents, -MaxAmountCents, MaxAmountCents)
	v.CheckRequiredText("reason", adjustment.Reason, MaxNoteLength)
	return v.Err()
}

// GetDebtVersion returns text that changes whenever the venue's debt does.
func (v Venue) GetDebtVersion() string {
	return strconv.FormatInt(v.ResidualDebtCents, 10)
}

// CheckDebtVersion returns CodeStateConflict when venue has another debt than the expected one.
func (adjustment DebtAdjustment) CheckDebtVersion(venue Venue) error {
	if expected := adjustment.ExpectedDebtVersion; expected != nil && *expected != venue.GetDebtVersion() {
		return Errorf(CodeStateConflict, "venue %q has debtVersion=%q, expected %q", venue.ID, venue.GetDebtVersion(), *expected)
	}
	return nil
}
