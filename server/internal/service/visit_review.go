package service

import (
	"context"

	"github.com/google/uuid"

	"tallyroute/server/internal/domain"
	"tallyroute/server/internal/storage"
)

// RejectVisit asks the collector to correct the current revision. Debt and meters stay as they are.
func (s *Service) RejectVisit(ctx context.Context, actor domain.Actor, id uuid.UUID, request domain.RejectRequest) (domain.VisitDetail, error) {
	return s.reviewVisit(ctx, id, func(tx *storage.Store, stored domain.StoredVisit) error {
		rejected, changed, err := stored.Reject(request)
		if err != nil || !changed {
			return err
		}
		if err := tx.UpdateVisit(ctx, rejected); err != nil {
			return err
		}
		return s.recordAudit(ctx, tx, actor, buildReviewEvent(domain.ActionReject, stored, rejected))
	})
}

// VoidVisit permanently removes a visit's readings, breakdowns and pending movements, and what it charged.
func (s *Service) VoidVisit(ctx context.Context, actor domain.Actor, id uuid.UUID, request domain.VoidRequest) (domain.VisitDetail, error) {
	return s.reviewVisit(ctx, id, func(tx *storage.Store, stored domain.StoredVisit) error {
		voided, changed, err := stored.Void(request)
		if err != nil || !changed {
			return err
		}
		change := visitChange{tx: tx, previous: &stored, current: voided}
		if err := change.applyChange(ctx, s.now()); err != nil {
			return err
		}
		return s.recordAudit(ctx, tx, actor, buildReviewEvent(domain.ActionVoid, stored, voided))
	})
}

// reviewVisit runs callback on the locked visit, and returns the visit as it is afterwards.
func (s *Service) reviewVisit(
	ctx context.Context, id uuid.UUID, callback func(tx *storage.Store, stored domain.StoredVisit) error,
) (domain.VisitDetail, error) {
	return runTransaction(ctx, s.store, func(tx *storage.Store) (domain.VisitDetail, error) {
		stored, err := tx.LockVisit(ctx, id)
		if err != nil {
			return domain.VisitDetail{}, err
		}
		if stored == nil {
			return domain.VisitDetail{}, domain.NewNotFoundError("visit", id)
		}
		if err := callback(tx, *stored); err != nil {
			return domain.VisitDetail{}, err
		}
		return loadVisitDetail(ctx, tx, id)
	})
}

func buildReviewEvent(action domain.AuditAction, before, after domain.StoredVisit) auditEvent {
	return auditEvent{
		action: action, entity: domain.EntityVisit, entityID: after.ID.String(),
		before: map[string]any{"state": before.State, "reason": before.RejectReason, "keepCashEntries": before.KeepCashEntries},
		after: map[string]any{
			"state": after.State, "reason": after.RejectReason, "keepCashEntries": after.KeepCashEntries, "revision": after.Revision,
		},
	}
}
