package service

import (
	"context"
	"strconv"

	"tallyroute/server/internal/domain"
	"tallyroute/server/internal/storage"
)

// ListFailedSubmissions returns one page, newest first and without Body and Detail.
func (s *Service) ListFailedSubmissions(
	ctx context.Context, filter domain.FailedSubmissionFilter, page domain.PageRequest,
) (domain.Page[domain.FailedSubmissionRow], error) {
	return s.store.ListFailedSubmissions(ctx, filter, page)
}

// GetFailedSubmission returns CodeNotFound for an unknown id.
func (s *Service) GetFailedSubmission(ctx context.Context, id int64) (domain.FailedSubmissionDetail, error) {
	return readSnapshot(ctx, s.store, func(tx *storage.Store) (detail domain.FailedSubmissionDetail, err error) {
		if detail.FailedSubmissionRow, err = tx.GetFailedSubmission(ctx, id); err != nil {
			return detail, err
		}
		if detail.VisitID != nil {
			if detail.Stored, err = tx.FindVisit(ctx, *detail.VisitID); err != nil {
				return detail, err
			}
		}

		var references nameReferences
		if detail.Submitted = detail.DecodeBody(); detail.Submitted != nil {
			references.addVisit(*detail.Submitted)
		}
		if detail.Stored != nil {
			references.addVisit(detail.Stored.Visit)
		}
		detail.Names, err = references.loadNames(ctx, tx)
		return detail, err
	})
}

// DismissFailedSubmission marks a failed submission as resolved, and keeps its body.
func (s *Service) DismissFailedSubmission(ctx context.Context, actor domain.Actor, id int64) error {
	return s.store.RunTransaction(ctx, func(tx *storage.Store) error {
		failure, err := tx.GetFailedSubmission(ctx, id)
		if err != nil {
			return err
		}
		if wasOpen, err := tx.ResolveFailedSubmission(ctx, id, s.now()); err != nil || !wasOpen {
			return err
		}
		return s.recordAudit(ctx, tx, actor, auditEvent{
			action: domain.ActionDismiss, entity: domain.EntityFailure, entityID: strconv.FormatInt(id, 10),
			after: map[string]any{"receiptNumber": failure.ReceiptNumber},
		})
	})
}
