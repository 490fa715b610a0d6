package service

import (
	"context"
	"strconv"

	"tallyroute/server/internal/domain"
	"tallyroute/server/internal/storage"
)

// RefuseSubmission returns cause, after keeping body for the office if cause concerns its content.
// When body cannot be kept it returns that error instead, so that the phone sends body again.
func (s *Service) RefuseSubmission(ctx context.Context, actor domain.Actor, kind domain.SubmissionKind, body []byte, cause error) error {
	if !domain.IsContentError(cause) {
		return cause
	}
	if err := s.store.UpsertFailedSubmission(ctx, domain.NewFailedSubmission(actor, kind, body, cause, s.now())); err != nil {
		return err
	}
	return cause
}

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
		if detail.Kind == domain.SubmissionDayReport {
			return attachDayReports(ctx, tx, detail)
		}
		return attachVisits(ctx, tx, detail)
	})
}

func attachVisits(ctx context.Context, tx *storage.Store, detail domain.FailedSubmissionDetail) (_ domain.FailedSubmissionDetail, err error) {
	if detail.VisitID != nil {
		if detail.Stored, err = tx.FindVisit(ctx, *detail.VisitID); err != nil {
			return detail, err
		}
	}

	var references nameReferences
	if detail.Submitted = detail.DecodeVisit(); detail.Submitted != nil {
		references.addVisit(*detail.Submitted)
	}
	if detail.Stored != nil {
		references.addVisit(detail.Stored.Visit)
	}
	detail.Names, err = references.loadNames(ctx, tx)
	return detail, err
}

func attachDayReports(ctx context.Context, tx *storage.Store, detail domain.FailedSubmissionDetail) (domain.FailedSubmissionDetail, error) {
	detail.SubmittedDayReport = detail.DecodeDayReport()
	if detail.DayReportID == nil {
		return detail, nil
	}
	stored, err := tx.GetDayReport(ctx, *detail.DayReportID)
	if domain.GetErrorCode(err) == domain.CodeNotFound {
		return detail, nil
	}
	detail.StoredDayReport = &stored
	return detail, err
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
