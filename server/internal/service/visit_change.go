package service

import (
	"context"
	"reflect"
	"slices"
	"time"

	"github.com/google/uuid"

	"tallyroute/server/internal/domain"
	"tallyroute/server/internal/storage"
)

// visitChange replaces the effects of previous with those of current, which is a new revision or
// the same one voided. previous is nil on first arrival.
type visitChange struct {
	tx       *storage.Store
	previous *domain.StoredVisit
	current  domain.StoredVisit
	revision *domain.VisitRevision // nil when current is previous voided

	// applyChange sets the remaining fields.
	historyEnds         map[string]domain.MeterHistoryEnd // of both revisions' machines, before the change
	machines            []domain.Machine                  // those and the venue's other ones, after the change
	venues              map[string]*domain.Venue          // of both revisions, after the change
	recentEntries       []domain.LedgerEntry              // of venues, from the visit's time on
	sameReceiptVisitIDs []uuid.UUID
}

// applyChange rewrites the visit, its records and movements, the ledger, the derived columns and the flags.
// The transaction must hold the visit's lock.
func (c *visitChange) applyChange(ctx context.Context, now time.Time) error {
	if err := c.lockMasterData(ctx); err != nil {
		return err
	}
	if err := c.writeVisit(ctx, now); err != nil {
		return err
	}
	movements, err := c.replaceMovements(ctx)
	if err != nil {
		return err
	}
	if len(movements)+len(c.getPreviousRecords().Breakdowns)+len(c.current.Breakdowns) > 0 {
		if err := c.updateMachineStates(ctx); err != nil {
			return err
		}
	}
	return c.updateFlags(ctx, movements)
}

// lockMasterData locks the venues and machines of both revisions, and checks that those of current exist.
// A new visit draws its arrival number under those locks.
func (c *visitChange) lockMasterData(ctx context.Context) error {
	var lockedVenueIDs []string
	var historyEnds []domain.MeterHistoryEnd
	err := c.tx.RunBatch(ctx, func(batch *storage.Batch) {
		batch.LockVenues(c.listVenueIDs(), &lockedVenueIDs)
		batch.LockMachines(listAffectedMachineIDs(c.previous, c.current.Visit), &historyEnds)
		if c.previous == nil {
			batch.GetNextArrivalNumber(&c.current.ArrivalNumber)
		}
	})
	if err != nil {
		return err
	}
	c.historyEnds = indexByKey(historyEnds, func(end domain.MeterHistoryEnd) string { return end.MachineID })
	targetVenueIDs, err := c.tx.ListExistingVenueIDs(ctx, c.current.ListTargetVenueIDs())
	if err != nil {
		return err
	}
	return c.current.ValidateReferences(slices.Concat(lockedVenueIDs, targetVenueIDs), c.listMachineIDs())
}

// writeVisit writes the visit with its effects on debts and meters, and reads what the later steps need.
func (c *visitChange) writeVisit(ctx context.Context, now time.Time) error {
	c.venues = map[string]*domain.Venue{}
	return c.tx.RunBatch(ctx, func(batch *storage.Batch) {
		if c.previous == nil {
			batch.InsertVisit(c.current)
		} else {
			batch.ReplaceVisit(c.current)
		}
		if c.revision != nil {
			batch.InsertVisitRevision(*c.revision)
			batch.ResolveFailedSubmissions(c.current.Visit, now)
		}
		batch.PostLedgerEntries(domain.BuildVisitEntries(c.previous, c.current, now), c.venues)
		batch.UpdateMachineMeters(c.listMachineIDs()...)
		batch.ListVenueMachines(c.current.VenueID, c.listMachineIDs(), &c.machines)
		batch.ListLedgerEntriesSince(c.listVenueIDs(), c.current.EffectiveAt, &c.recentEntries)
		batch.FindSameReceiptVisitID(c.current, &c.sameReceiptVisitIDs)
	})
}

// updateMachineStates follows the stored breakdowns and movements.
func (c *visitChange) updateMachineStates(ctx context.Context) error {
	openBreakdowns, err := c.tx.ListOpenBreakdowns(ctx, c.listMachineIDs())
	if err != nil {
		return err
	}
	pendingMovements, err := c.tx.ListPendingMovements(ctx, c.listMachineIDs())
	if err != nil {
		return err
	}
	for index, stored := range c.machines {
		if _, isLocked := c.historyEnds[stored.ID]; !isLocked {
			continue
		}
		machine := &c.machines[index]
		machine.UpdateOpenBreakdowns(openBreakdowns[machine.ID], c.current.GetCountedRecords().Breakdowns)
		machine.UpdatePendingMovements(pendingMovements[machine.ID])
		if reflect.DeepEqual(*machine, stored) {
			continue
		}
		if err := c.tx.UpdateMachineState(ctx, machine); err != nil {
			return err
		}
	}
	return nil
}

// listMachineIDs returns the machines that lockMasterData locked.
func (c *visitChange) listMachineIDs() []string {
	return listKeys(c.historyEnds)
}

// listVenueIDs returns the venues of both revisions. An id can repeat.
func (c *visitChange) listVenueIDs() []string {
	if c.previous == nil {
		return []string{c.current.VenueID}
	}
	return []string{c.current.VenueID, c.previous.VenueID}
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
