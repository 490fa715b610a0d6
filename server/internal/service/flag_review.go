package service

import (
	"context"

	"github.com/google/uuid"

	"tallyroute/server/internal/domain"
	"tallyroute/server/internal/storage"
)

// ReviewFlag records that the office has checked a flag. A flag that was recomputed in the meantime
// no longer has its id, and gives CodeStateConflict.
func (s *Service) ReviewFlag(ctx context.Context, actor domain.Actor, visitID uuid.UUID, flagID int64) error {
	return s.store.RunTransaction(ctx, func(tx *storage.Store) error {
		flag, err := tx.LockFlag(ctx, visitID, flagID)
		switch {
		case err != nil:
			return err
		case flag == nil:
			return domain.Errorf(domain.CodeStateConflict, "visit %s has no flag with id=%d", visitID, flagID)
		case flag.ReviewedAt != nil:
			return nil
		}
		if err := tx.MarkFlagReviewed(ctx, flagID, s.now()); err != nil {
			return err
		}
		return s.recordAudit(ctx, tx, actor, auditEvent{
			action: domain.ActionReviewFlag, entity: domain.EntityVisit, entityID: visitID.String(),
			after: map[string]any{"flag": flag.Code, "machineId": flag.MachineID, "amountCents": flag.AmountCents},
		})
	})
}
