package service

import (
	"cmp"
	"context"
	"maps"
	"slices"
	"time"

	"tallyroute/server/internal/domain"
	"tallyroute/server/internal/storage"
)

// visitChange replaces the effects of previous with those of current, which is a new revision or
// the same one voided. previous is nil on first arrival.
// The number of statements does not depend on the number of records.
type visitChange struct {
	tx       *storage.Store
	previous *domain.StoredVisit
	current  domain.StoredVisit
	machines map[string]domain.Machine // of both revisions, as they were before the change
	venues   map[string]domain.Venue   // of both revisions, as replaceEffects left them
}

// beginVisitChange locks the venues and machines of both revisions, and writes the visit's own row.
// The transaction must hold the visit id's lock.
func beginVisitChange(ctx context.Context, tx *storage.Store, previous *domain.StoredVisit, current domain.StoredVisit) (*visitChange, error) {
	venueIDs := []string{current.VenueID}
	if previous != nil {
		venueIDs = append(venueIDs, previous.VenueID)
	}
	lockedVenueIDs, err := tx.LockVenues(ctx, venueIDs)
	if err != nil {
		return nil, err
	}
	change := &visitChange{tx: tx, previous: previous, current: current}
	if change.machines, err = tx.LockMachines(ctx, listAffectedMachineIDs(previous, current.Visit)); err != nil {
		return nil, err
	}
	targetVenueIDs, err := tx.ListExistingVenueIDs(ctx, current.ListTargetVenueIDs())
	if err != nil {
		return nil, err
	}
	if err := current.ValidateReferences(slices.Concat(lockedVenueIDs, targetVenueIDs), listKeys(change.machines)); err != nil {
		return nil, err
	}

	if previous == nil {
		return change, tx.InsertVisit(ctx, &change.current)
	}
	return change, tx.UpdateVisit(ctx, current)
}

// replaceEffects rewrites the records, movements, ledger, derived columns and flags.
func (c *visitChange) replaceEffects(ctx context.Context, now time.Time) error {
	if c.previous != nil {
		if err := c.tx.DeleteVisitRecords(ctx, c.current.ID); err != nil {
			return err
		}
	}
	if err := c.tx.InsertVisitRecords(ctx, c.current); err != nil {
		return err
	}
	movements, err := c.replaceMovements(ctx)
	if err != nil {
		return err
	}
	if c.venues, err = c.tx.PostLedgerEntries(ctx, domain.BuildVisitEntries(c.previous, c.current, now)...); err != nil {
		return err
	}
	windows, err := c.loadMeterWindows(ctx)
	if err != nil {
		return err
	}
	if err := c.updateMachines(ctx, windows, len(movements) > 0); err != nil {
		return err
	}
	return c.updateFlags(ctx, windows, movements)
}

// loadMeterWindows returns the history around the visit for each machine that either revision read.
func (c *visitChange) loadMeterWindows(ctx context.Context) (map[string]domain.MeterWindow, error) {
	currentEntries := map[string]*domain.MeterEntry{}
	for _, reading := range c.getPreviousRecords().Readings {
		currentEntries[reading.MachineID] = nil
	}
	for _, reading := range c.current.GetCountedRecords().Readings {
		currentEntries[reading.MachineID] = &domain.MeterEntry{Reading: reading, VisitID: &c.current.ID, EffectiveAt: &c.current.EffectiveAt}
	}
	previousEntries, nextEntries, err := c.tx.ListAdjacentMeterEntries(ctx, listKeys(currentEntries), c.current.HistoryPosition)
	if err != nil {
		return nil, err
	}
	windows := make(map[string]domain.MeterWindow, len(currentEntries))
	for machineID, entry := range currentEntries {
		windows[machineID] = domain.MeterWindow{
			Previous: cmp.Or(previousEntries[machineID], c.machines[machineID].GetOpeningEntry()),
			Current:  entry,
			Next:     nextEntries[machineID],
		}
	}
	return windows, nil
}

func (c *visitChange) updateMachines(ctx context.Context, windows map[string]domain.MeterWindow, hasMovements bool) error {
	medians, err := c.tx.CalculateMachineMedians(ctx, listKeys(windows))
	if err != nil {
		return err
	}
	machines := maps.Clone(c.machines)
	for machineID, window := range windows {
		machine := machines[machineID]
		machine.UpdateLastReadings(window)
		machine.MachineMedians = medians[machineID]
		machines[machineID] = machine
	}
	if len(c.getPreviousRecords().Breakdowns)+len(c.current.Breakdowns) > 0 {
		openBreakdowns, err := c.tx.ListOpenBreakdowns(ctx, listKeys(machines))
		if err != nil {
			return err
		}
		for machineID, machine := range machines {
			machine.UpdateOpenBreakdowns(openBreakdowns[machineID], c.current.GetCountedRecords().Breakdowns)
			machines[machineID] = machine
		}
	}
	if hasMovements {
		if err := reloadPendingMovements(ctx, c.tx, machines); err != nil {
			return err
		}
	}
	return c.tx.UpdateDerivedMachineColumns(ctx, machines)
}

// getPreviousRecords returns a visit with no records on first arrival.
func (c *visitChange) getPreviousRecords() domain.Visit {
	if c.previous == nil {
		return domain.Visit{}
	}
	return c.previous.Visit
}

// listAffectedMachineIDs returns the machines of visit and of previous, which can be nil. Ids can repeat.
func listAffectedMachineIDs(previous *domain.StoredVisit, visit domain.Visit) []string {
	if previous == nil {
		return visit.ListMachineIDs()
	}
	return append(visit.ListMachineIDs(), previous.ListMachineIDs()...)
}

func listKeys[K comparable, V any](values map[K]V) []K {
	return slices.Collect(maps.Keys(values))
}
