package domain

import "slices"

// detectMasterDataFlags compares a visit's snapshot with the office's venue and machines.
func detectMasterDataFlags(visit Visit, records OfficeRecords) []Flag {
	var flags []Flag
	if !records.Venue.Active {
		flags = append(flags, Flag{Code: FlagInactiveVenue, Detail: map[string]any{}})
	}
	if differences := compareVenueTerms(visit.Terms, records.Venue.Terms); len(differences) > 0 {
		flags = append(flags, Flag{Code: FlagOutdatedTerms, Detail: differences})
	}
	for _, reading := range visit.Readings {
		if differences := compareMachineTerms(reading, records.Machines[reading.MachineID]); len(differences) > 0 {
			flags = append(flags, Flag{Code: FlagOutdatedTerms, MachineID: new(reading.MachineID), Detail: differences})
		}
	}
	for _, machineID := range visit.ListMachineIDs() {
		if machine := records.Machines[machineID]; !isMachineExpected(machine, visit, records.Movements) {
			flags = append(flags, Flag{
				Code: FlagWrongVenue, MachineID: new(machineID),
				Detail: map[string]any{"officeVenueId": machine.VenueID, "removed": machine.Status == MachineRemoved},
			})
		}
	}
	return flags
}

func compareVenueTerms(visitTerms, officeTerms Terms) map[string]any {
	differences := map[string]any{}
	addDifference(differences, "managerSharePct", &visitTerms.ManagerSharePct, &officeTerms.ManagerSharePct)
	addDifference(differences, "taxRatePct", &visitTerms.TaxRatePct, &officeTerms.TaxRatePct)
	addDifference(differences, "taxBasis", &visitTerms.TaxBasis, &officeTerms.TaxBasis)
	addDifference(differences, "taxRemitter", &visitTerms.TaxRemitter, &officeTerms.TaxRemitter)
	return differences
}

func compareMachineTerms(reading Reading, machine Machine) map[string]any {
	differences := map[string]any{}
	addDifference(differences, "managerSharePct", reading.ManagerSharePct, machine.ManagerSharePct)
	addDifference(differences, "taxRatePct", reading.TaxRatePct, machine.TaxRatePct)
	addDifference(differences, "machineKind", &reading.MachineKind, &machine.Kind)
	addDifference(differences, "meterMultiplier", &reading.MeterMultiplier, &machine.MeterMultiplier)
	addDifference(differences, "meterDigits", &reading.MeterDigits, &machine.MeterDigits)
	return differences
}

func addDifference[T comparable](differences map[string]any, field string, visitValue, officeValue *T) {
	if !isEqualPointee(visitValue, officeValue) {
		differences[field] = map[string]any{"visit": visitValue, "office": officeValue}
	}
}

// isMachineExpected reports whether the office's records allow the visit to find machine: at its venue,
// or in the warehouse when the visit installs it. Other visits' pending movements count as locations.
func isMachineExpected(machine Machine, visit Visit, visitMovements []StoredMovement) bool {
	if slices.ContainsFunc(visitMovements, func(movement StoredMovement) bool {
		return movement.MachineID == machine.ID && movement.State == MovementApplied
	}) {
		return true // The office already moved the machine as an earlier revision reported.
	}
	isInstalled := slices.ContainsFunc(visit.Movements, func(movement Movement) bool {
		return movement.MachineID == machine.ID && movement.Action == MovementInstall
	})
	if machine.Status == MachineRemoved && !isInstalled {
		return false
	}

	venueIDs := []*string{machine.VenueID}
	for _, pending := range machine.PendingMovements {
		if FindMovement(visitMovements, pending.ID) == nil {
			venueIDs = append(venueIDs, pending.DestinationVenueID)
		}
	}
	return slices.ContainsFunc(venueIDs, func(venueID *string) bool {
		return isEqualPointee(venueID, &visit.VenueID) || (venueID == nil && isInstalled)
	})
}
