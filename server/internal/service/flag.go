package service

import (
	"context"
	"maps"
	"slices"

	"github.com/google/uuid"

	"tallyroute/server/internal/domain"
	"tallyroute/server/internal/storage"
)

// updateFlags recomputes the visit's flags, and those of later visits that depend on its meters or debt.
func (c *visitChange) updateFlags(ctx context.Context, windows map[string]domain.MeterWindow, movements []domain.StoredMovement) error {
	recentEntries, err := c.tx.ListLedgerEntriesSince(ctx, listKeys(c.venues), c.current.EffectiveAt)
	if err != nil {
		return err
	}
	records := domain.OfficeRecords{Venue: c.venues[c.current.VenueID], Machines: c.machines, MeterWindows: windows, Movements: movements}
	records.ExpectedOldDebtCents = domain.CalculateDebtBefore(c.current.HistoryPosition, records.Venue, recentEntries)
	if records.SameReceiptVisitID, err = c.tx.FindSameReceiptVisitID(ctx, c.current); err != nil {
		return err
	}
	if err := c.updateOwnFlags(ctx, records); err != nil {
		return err
	}
	for _, venue := range c.venues {
		if err := c.updateLaterDebtFlags(ctx, venue, recentEntries); err != nil {
			return err
		}
	}
	return c.updateNextReadingFlags(ctx, windows)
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

func (c *visitChange) updateLaterDebtFlags(ctx context.Context, venue domain.Venue, recentEntries []domain.LedgerEntry) error {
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
		expectedOldDebtCents := domain.CalculateDebtBefore(visit.HistoryPosition, venue, recentEntries)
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
