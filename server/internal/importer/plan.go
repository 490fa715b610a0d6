package importer

import (
	"crypto/sha256"
	"encoding/hex"
	"encoding/json"
	"reflect"

	"tallyroute/server/internal/domain"
)

// Outcome is what an import does with one row.
type Outcome string

// The outcomes.
const (
	OutcomeNew       Outcome = "new"
	OutcomeChanged   Outcome = "changed"
	OutcomeUnchanged Outcome = "unchanged"
)

// Plan is what importing a Table would write. Planning adds the problems of the rows to the Table,
// so a Table is planned once. A Plan with Errors must not be written.
type Plan struct {
	*Table
	Rows   []PlannedRow
	Counts domain.ImportCounts

	NewVenues, ChangedVenues     []domain.Venue
	NewMachines, ChangedMachines []domain.Machine
}

// PlannedRow is one valid row.
type PlannedRow struct {
	RowNumber        int
	ID               string
	Name             string // A venue's name or a machine's code.
	Outcome          Outcome
	OpeningDebtCents int64 // To be posted, unless it is 0.

	before, after any // before is nil for a new record.
}

func newPlan(table *Table) *Plan {
	return &Plan{Table: table, Rows: make([]PlannedRow, 0, len(table.rows))}
}

// IsWritable reports whether the plan has changes and no errors.
func (plan *Plan) IsWritable() bool {
	return plan.Errors.Count == 0 && plan.Counts.New+plan.Counts.Changed > 0
}

// CalculateFingerprint returns the same text for two plans of one file if they make the same changes.
func (plan *Plan) CalculateFingerprint() (string, error) {
	hash := sha256.New()
	encoder := json.NewEncoder(hash)
	for _, row := range plan.Rows {
		state := []any{row.ID, row.Outcome, row.OpeningDebtCents}
		if row.Outcome == OutcomeChanged {
			changes, err := row.DiffFields()
			if err != nil {
				return "", err
			}
			state = append(state, changes)
		}
		if err := encoder.Encode(state); err != nil {
			return "", err
		}
	}
	return hex.EncodeToString(hash.Sum(nil)), nil
}

// ValidateFingerprint returns CodeStateConflict if the plan has errors, or another fingerprint than expected.
func (plan *Plan) ValidateFingerprint(expected string) error {
	fingerprint, err := plan.CalculateFingerprint()
	if err == nil && (fingerprint != expected || plan.Errors.Count > 0) {
		return domain.Errorf(domain.CodeStateConflict, "plan has fingerprint=%q and %d errors, expected %q and none", fingerprint, plan.Errors.Count, expected)
	}
	return err
}

// DiffFields lists the record's changed fields, which exclude the opening debt.
func (row PlannedRow) DiffFields() ([]domain.FieldChange, error) {
	if row.Outcome == OutcomeUnchanged {
		return nil, nil
	}
	return domain.DiffFields(row.before, row.after)
}

// addRow completes row, and returns its Outcome.
func (plan *Plan) addRow(source *record, row PlannedRow) Outcome {
	row.RowNumber, row.ID = source.row.Number, source.id
	switch {
	case row.before == nil:
		row.Outcome = OutcomeNew
		plan.Counts.New++
	case row.OpeningDebtCents != 0 || !reflect.DeepEqual(row.before, row.after):
		row.Outcome = OutcomeChanged
		plan.Counts.Changed++
	default:
		row.Outcome = OutcomeUnchanged
		plan.Counts.Unchanged++
	}
	plan.Rows = append(plan.Rows, row)
	return row.Outcome
}
