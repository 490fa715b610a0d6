package domain

import (
	"crypto/sha256"
	"fmt"
)

// TermsChangeFields lists the JSON names of the percentages that a TermsChange can set.
var TermsChangeFields = []string{"managerSharePct", "taxRatePct"}

// TermsChange holds new percentages by field. An absent field stays as it is.
// A nil value makes a machine use its venue's.
type TermsChange map[string]*float64

// TermsSelection selects the rows of Entity, which is EntityVenue or EntityMachine, that match its filter.
// A non-nil IDs, even an empty one, narrows them further.
type TermsSelection struct {
	Entity        AuditEntity
	IDs           []string
	VenueFilter   VenueFilter
	MachineFilter MachineFilter
}

// TermsRow is a selected venue or machine with its current percentages. Kind is empty for a venue.
type TermsRow struct {
	ID   string
	Name string
	Kind MachineKind
	OwnTerms
}

// TermsPreview is what a TermsChange would do.
type TermsPreview struct {
	ChangedRows        []TermsRow
	UnchangedCount     int
	ChangeMachineCount int // among ChangedRows
	// Fingerprint identifies ChangedRows and the values that they would lose.
	Fingerprint string
}

// GetPercent returns the value of one of TermsChangeFields.
func (row TermsRow) GetPercent(field string) *float64 {
	if field == "taxRatePct" {
		return row.TaxRatePct
	}
	return row.ManagerSharePct
}

// Validate reports every value that is invalid for entity.
func (change TermsChange) Validate(entity AuditEntity) error {
	var v Validator
	for field, percent := range change {
		CheckChoice(&v, field, field, TermsChangeFields)
		if percent != nil {
			v.CheckPercent(field, *percent)
		} else if entity == EntityVenue {
			v.Addf(FieldError{Field: field, Rule: RuleRequired}, " is required for a venue")
		}
	}
	return v.Err()
}

// ChangesField reports whether the change gives one field of row a new value.
func (change TermsChange) ChangesField(row TermsRow, field string) bool {
	percent, isSet := change[field]
	return isSet && !isEqualPointee(percent, row.GetPercent(field))
}

// BuildPreview compares the change with rows, which must be in id order.
func (change TermsChange) BuildPreview(rows []TermsRow) TermsPreview {
	var preview TermsPreview
	var replacedValues []byte
	for _, row := range rows {
		isChanged := false
		for _, field := range TermsChangeFields {
			if change.ChangesField(row, field) {
				isChanged = true
				replacedValues = fmt.Appendln(replacedValues, row.ID, field, getValueOrDefault(row.GetPercent(field), -1))
			}
		}
		if isChanged {
			preview.ChangedRows = append(preview.ChangedRows, row)
		}
		if isChanged && row.Kind == MachineKindChange {
			preview.ChangeMachineCount++
		}
	}
	preview.UnchangedCount = len(rows) - len(preview.ChangedRows)
	preview.Fingerprint = fmt.Sprintf("%x", sha256.Sum256(replacedValues))
	return preview
}
