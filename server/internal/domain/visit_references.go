package domain

import (
	"fmt"
	"slices"
)

// masterReference is a record's venue or machine id. fieldFormat takes recordIndex.
type masterReference struct {
	id          string
	fieldFormat string
	recordIndex int
}

// ListMachineIDs returns the distinct machines that the visit's records refer to, in id order.
func (visit Visit) ListMachineIDs() []string {
	return listDistinctIDs(visit.listMachineReferences())
}

// ListTargetVenueIDs returns the distinct targets of the visit's transfers.
func (visit Visit) ListTargetVenueIDs() []string {
	return listDistinctIDs(visit.listTargetVenueReferences())
}

// ValidateReferences reports every venue or machine id of the visit that is not among the known ones.
func (visit Visit) ValidateReferences(knownVenueIDs, knownMachineIDs []string) error {
	var v Validator
	if !slices.Contains(knownVenueIDs, visit.VenueID) {
		v.AddUnknownID("venueId", visit.VenueID)
	}
	v.checkReferences(visit.listMachineReferences(), knownMachineIDs)
	v.checkReferences(visit.listTargetVenueReferences(), knownVenueIDs)
	return v.Err()
}

// AddUnknownID records that field refers to a row that does not exist.
func (v *Validator) AddUnknownID(field, id string) {
	v.Addf(FieldError{Field: field, Rule: RuleUnknown}, "=%q does not exist", id)
}

func (v *Validator) checkReferences(references []masterReference, knownIDs []string) {
	for _, reference := range references {
		if !slices.Contains(knownIDs, reference.id) {
			v.AddUnknownID(fmt.Sprintf(reference.fieldFormat, reference.recordIndex), reference.id)
		}
	}
}

func (visit Visit) listMachineReferences() []masterReference {
	var references []masterReference
	for index, reading := range visit.Readings {
		references = append(references, masterReference{reading.MachineID, "readings[%d].machineId", index})
	}
	for index, cashOp := range visit.CashOps {
		if cashOp.MachineID != nil {
			references = append(references, masterReference{*cashOp.MachineID, "cashOps[%d].machineId", index})
		}
	}
	for index, breakdown := range visit.Breakdowns {
		references = append(references, masterReference{breakdown.MachineID, "breakdowns[%d].machineId", index})
	}
	for index, movement := range visit.Movements {
		references = append(references, masterReference{movement.MachineID, "movements[%d].machineId", index})
	}
	return references
}

func (visit Visit) listTargetVenueReferences() []masterReference {
	var references []masterReference
	for index, movement := range visit.Movements {
		if movement.Action == MovementTransfer {
			references = append(references, masterReference{*movement.TargetVenueID, "movements[%d].targetVenueId", index})
		}
	}
	return references
}

func listDistinctIDs(references []masterReference) []string {
	ids := make([]string, len(references))
	for index, reference := range references {
		ids[index] = reference.id
	}
	slices.Sort(ids)
	return slices.Compact(ids)
}
