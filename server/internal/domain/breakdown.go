package domain

import "slices"

// UpdateOpenBreakdowns replaces the open breakdowns after a visit changed; visitBreakdowns are that
// visit's records. The status follows changes only, so a status that the office set stays until a
// breakdown takes the machine out of service or ends.
func (machine *Machine) UpdateOpenBreakdowns(open []OpenBreakdown, visitBreakdowns []Breakdown) {
	previous := machine.OpenBreakdowns
	machine.OpenBreakdowns = append([]OpenBreakdown{}, open...)
	if machine.Status == MachineRemoved {
		return
	}

	hasNewOutage := slices.ContainsFunc(open, func(breakdown OpenBreakdown) bool {
		return breakdown.OutOfService && !slices.ContainsFunc(previous, func(known OpenBreakdown) bool {
			return known.ID == breakdown.ID && known.OutOfService
		})
	})
	hasNewFix := slices.ContainsFunc(previous, func(breakdown OpenBreakdown) bool {
		return slices.ContainsFunc(visitBreakdowns, func(record Breakdown) bool {
			return record.MachineID == machine.ID && record.Status == BreakdownFixed &&
				isEqualPointee(record.FixedBreakdownID, &breakdown.ID)
		})
	})
	if hasNewOutage {
		machine.Status = MachineOutOfService
	} else if !hasOutage(open) && (hasOutage(previous) || hasNewFix) {
		machine.Status = MachineActive
	}
}

// Reactivate gives a removed machine the status that its open breakdowns imply.
func (machine *Machine) Reactivate() {
	if machine.Status != MachineRemoved {
		return
	}
	machine.Status = MachineActive
	if hasOutage(machine.OpenBreakdowns) {
		machine.Status = MachineOutOfService
	}
}

func hasOutage(breakdowns []OpenBreakdown) bool {
	return slices.ContainsFunc(breakdowns, func(breakdown OpenBreakdown) bool { return breakdown.OutOfService })
}
