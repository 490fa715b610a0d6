package service

import (
	"cmp"
	"context"
	"maps"
	"slices"

	"github.com/google/uuid"

	"tallyroute/server/internal/domain"
	"tallyroute/server/internal/storage"
)

// updateFlags recomputes the visit's flags, and those of later visits that depend on its meters or debt.
func (c *visitChange) updateFlags(ctx context.Context, movements []domain.StoredMovement) error {
	machines := indexByKey(c.machines, func(machine domain.Machine) string { return machine.ID })
	windows, err := c.loadMeterWindows(ctx, machines)
	if err != nil {
		return err
	}
	venue := *c.venues[c.current.VenueID]
	records := domain.OfficeRecords{
		Venue: venue, Machines: machines, MeterWindows: windows, Movements: movements,
		ExpectedOldDebtCents: domain.CalculateDebtBefore(c.current.HistoryPosition, venue, c.recentEntries),
	}
	if len(c.sameReceiptVisitIDs) > 0 {
		records.SameReceiptVisitID = &c.sameReceiptVisitIDs[0]
	}
	if err := c.updateOwnFlags(ctx, records); err != nil {
		return err
	}
	for _, venue := range c.venues {
		if err := c.updateLaterDebtFlags(ctx, *venue); err != nil {
			return err
		}
	}
	return c.updateNextReadingFlags(ctx, windows)
}

// loadMeterWindows returns the history around the visit for each machine that either revision read.
func (c *visitChange) loadMeterWindows(ctx context.Context, machines map[string]domain.Machine) (map[string]domain.MeterWindow, error) {
	windows := map[string]domain.MeterWindow{}
	for _, reading := range c.getPreviousRecords().Readings {
		windows[reading.MachineID] = domain.MeterWindow{}
	}
	continuesHistories := c.previous == nil
	for _, reading := range c.current.GetCountedRecords().Readings {
		entry := domain.MeterEntry{Reading: reading, VisitID: &c.current.ID, EffectiveAt: &c.current.EffectiveAt}
		windows[reading.MachineID] = domain.MeterWindow{Current: &entry}
		continuesHistories = continuesHistories && c.historyEnds[reading.MachineID].IsContinuedBy(entry)
	}
	if continuesHistories {
		return windows, nil // The usual case: no entry follows, and those before leave no gap to flag.
	}

	previousEntries, nextEntries, err := c.tx.ListAdjacentMeterEntries(ctx, listKeys(windows), c.current.HistoryPosition)
	for machineID, window := range windows {
		window.Previous = cmp.Or(previousEntries[machineID], machines[machineID].GetOpeningEntry())
		window.Next = nextEntries[machineID]
		windows[machineID] = window
	}
	return windows, err
}

func (c *visitChange) updateOwnFlags(ctx context.Context, records domain.OfficeRecords) error {
	detected, err := domain.DetectVisitFlags(c.current, records)
	if err != nil {
		return err
	}
	if c.previous == nil {
		return c.tx.InsertFlags(ctx, detected)
	}
	stored, err := c.tx.ListFlags(ctx, []uuid.UUID{c.current.ID})
	if err != nil {
		return err
	}
	return replaceFlags(ctx, c.tx, stored, detected)
}

func (c *visitChange) updateLaterDebtFlags(ctx context.Context, venue domain.Venue) error {
	if venue.LastVisitID == nil || *venue.LastVisitID == c.current.ID {
		return nil
	}
	visits, err := c.tx.ListDebtDependentVisits(ctx, venue.ID, c.current.HistoryPosition)
	if err != nil {
		return err
	}
	var visitIDs []uuid.UUID
	var detected []domain.Flag
	for _, visit := range visits {
		visitIDs = append(visitIDs, visit.ID)
		expectedOldDebtCents := domain.CalculateDebtBefore(visit.HistoryPosition, venue, c.recentEntries)
		detected = append(detected, domain.DetectOutdatedDebtFlags(visit.Visit, expectedOldDebtCents)...)
	}
	stored, err := c.tx.ListFlags(ctx, visitIDs, domain.FlagOutdatedDebt)
	if err != nil {
		return err
	}
	return replaceFlags(ctx, c.tx, stored, detected)
}

func (c *visitChange) updateNextReadingFlags(ctx context.Context, windows map[string]domain.MeterWindow) error {
	nextVisitIDs := map[string]uuid.UUID{} // by machine id
	var detected []domain.Flag
	for _, machineID := range slices.Sorted(maps.Keys(windows)) {
		if visitID := windows[machineID].GetNextVisitID(); visitID != nil {
			nextVisitIDs[machineID] = *visitID
			detected = append(detected, windows[machineID].DetectNextEntryFlags()...)
		}
	}
	if len(nextVisitIDs) == 0 {
		return nil
	}
	visitIDs := slices.Collect(maps.Values(nextVisitIDs))
	stored, err := c.tx.ListFlags(ctx, visitIDs, domain.FlagMeterGap, domain.FlagMeterOverlap)
	if err != nil {
		return err
	}
	stored = slices.DeleteFunc(stored, func(flag domain.Flag) bool {
		visitID, hasNextVisit := nextVisitIDs[*flag.MachineID]
		return !hasNextVisit || visitID != flag.VisitID
	})
	if err := replaceFlags(ctx, c.tx, stored, detected); err != nil {
		return err
	}
	return c.tx.StampRejectedVisits(ctx, visitIDs) // Their previousReadings have changed.
}

func replaceFlags(ctx context.Context, tx *storage.Store, stored, detected []domain.Flag) error {
	obsoleteIDs, added, err := domain.DiffFlags(stored, detected)
	if err != nil {
		return err
	}
	if err := tx.DeleteFlags(ctx, obsoleteIDs); err != nil {
		return err
	}
	return tx.InsertFlags(ctx, added)
}
