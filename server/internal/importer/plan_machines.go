package importer

import (
	"slices"

	"tallyroute/server/internal/domain"
	"tallyroute/server/internal/locale"
	"tallyroute/server/internal/textform"
)

// StoredMachines is the state against which a Table of machines is planned.
type StoredMachines struct {
	AllIDs      []string
	AllVenueIDs []string
	// Machines holds those that Table.ListIDs names, by id.
	Machines map[string]domain.Machine
}

// PlanMachines validates each row of table, and compares it with the stored machine.
func PlanMachines(table *Table, stored StoredMachines) *Plan {
	plan := newPlan(table)
	plan.NewMachines = slices.Grow(plan.NewMachines, max(len(table.rows)-len(stored.Machines), 0))
	similarIDs, sortedVenueIDs := newSimilarIDIndex(stored.AllIDs), slices.Sorted(slices.Values(stored.AllVenueIDs))
	for source := range table.readRecords() {
		venueID := source.values["venueId"]
		if _, exists := slices.BinarySearch(sortedVenueIDs, venueID); venueID != "" && !exists {
			source.addError("venueId", Problem{Cause: CauseUnknownVenue})
		}
		if machine, exists := stored.Machines[source.id]; exists {
			plan.addStoredMachine(source, machine)
		} else {
			similarIDs.checkNewRecord(source)
			plan.addNewMachine(source)
		}
	}
	return plan
}

func (plan *Plan) addNewMachine(source *record) {
	reader := textform.NewReaderWithFallback(source.values, plan.Schema.defaults)
	machine, validationErr := domain.NewMachine(source.id, textform.ReadMachine(reader))
	if source.addFieldErrors(reader.Err(), validationErr); source.isValid() {
		checkChangeMachineTerms(source, machine.MachineFields)
		plan.addRow(source, PlannedRow{Name: machine.Code, after: machine.MachineInput})
		plan.NewMachines = append(plan.NewMachines, machine)
	}
}

func (plan *Plan) addStoredMachine(source *record, stored domain.Machine) {
	reader := textform.NewReaderWithFallback(source.values, textform.FormatMachine(locale.Default, stored.MachineFields))
	input := textform.ReadMachine(reader)
	machine, validationErr := domain.NewMachine(source.id, domain.MachineInput{MachineFields: input.MachineFields})
	source.addFieldErrors(reader.Err(), validationErr)
	if machine.MeterDigits != stored.MeterDigits {
		source.addFieldErrors(stored.ValidateMeterDigits(machine.MeterDigits))
	}
	if !source.isValid() {
		return
	}

	checkOpeningMeter(source, "lastIn", input.LastIn, stored.OpeningIn, stored.LastIn)
	checkOpeningMeter(source, "lastOut", input.LastOut, stored.OpeningOut, stored.LastOut)
	if plan.addRow(source, PlannedRow{Name: machine.Code, before: stored.MachineFields, after: machine.MachineFields}) == OutcomeChanged {
		plan.ChangedMachines = append(plan.ChangedMachines, machine)
	}
}

// checkChangeMachineTerms warns if a change machine inherits a percentage, which its form would start at 0.
func checkChangeMachineTerms(source *record, fields domain.MachineFields) {
	if fields.Kind == domain.MachineKindChange && (fields.TaxRatePct == nil || fields.ManagerSharePct == nil) {
		source.addWarning("kind", Problem{Cause: CauseChangeMachineTerms})
	}
}

// checkOpeningMeter warns if the file has a value that is none of storedValues.
func checkOpeningMeter(source *record, field string, value *int64, storedValues ...*int64) {
	if value != nil && !slices.ContainsFunc(storedValues, func(stored *int64) bool { return stored != nil && *stored == *value }) {
		source.addWarning(field, Problem{Cause: CauseIgnoredOpeningMeters})
	}
}
