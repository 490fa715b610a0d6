package service

import (
	"context"

	"tallyroute/server/internal/domain"
	"tallyroute/server/internal/storage"
)

// AdjustDebt posts adjustment to a venue's ledger. A known adjustment id changes nothing.
func (s *Service) AdjustDebt(ctx context.Context, actor domain.Actor, venueID string, adjustment domain.DebtAdjustment) (domain.Venue, error) {
	if err := adjustment.Validate(); err != nil {
		return domain.Venue{}, err
	}
	return runTransaction(ctx, s.store, func(tx *storage.Store) (domain.Venue, error) {
		stored, err := tx.LockVenue(ctx, venueID)
		if err != nil {
			return domain.Venue{}, err
		}
		if isKnown, err := tx.HasDebtAdjustment(ctx, adjustment.ID); err != nil || isKnown {
			return stored, err
		}
		if err := adjustment.CheckDebtVersion(stored); err != nil {
			return domain.Venue{}, err
		}
		entries := []domain.LedgerEntry{domain.BuildAdjustmentEntry(venueID, adjustment, s.now())}
		venues := map[string]*domain.Venue{}
		if err := tx.RunBatch(ctx, func(batch *storage.Batch) { batch.PostLedgerEntries(entries, venues) }); err != nil {
			return domain.Venue{}, err
		}
		return *venues[venueID], s.recordAudit(ctx, tx, actor, auditEvent{
			action: domain.ActionAdjustDebt, entity: domain.EntityVenue, entityID: venueID,
			before: stored,
			after:  map[string]any{"residualDebtCents": venues[venueID].ResidualDebtCents, "reason": adjustment.Reason},
		})
	})
}
