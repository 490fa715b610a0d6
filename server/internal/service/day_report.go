package service

import (
	"context"

	"github.com/google/uuid"

	"tallyroute/server/internal/domain"
	"tallyroute/server/internal/storage"
)

// DayReportResult is the answer to a submitted report. IsNew is false for a repeated one.
type DayReportResult struct {
	Status domain.DayReportStatus
	IsNew  bool
}

// SubmitDayReport stores report exactly once, whether or not its visits have arrived.
// report must match the contract's DayReport schema. body is the JSON that it was decoded from.
func (s *Service) SubmitDayReport(ctx context.Context, actor domain.Actor, report domain.DayReport, body []byte) (DayReportResult, error) {
	if report.UserID != actor.UserID {
		return DayReportResult{}, domain.Errorf(domain.CodeForbidden, "userId=%s is not the token's user", report.UserID)
	}
	result, err := s.storeDayReport(ctx, domain.NormalizeDayReport(report))
	if err != nil {
		return DayReportResult{}, s.RefuseSubmission(ctx, actor, domain.SubmissionDayReport, body, err)
	}
	return result, nil
}

func (s *Service) storeDayReport(ctx context.Context, report domain.DayReport) (DayReportResult, error) {
	if err := report.Validate(); err != nil {
		return DayReportResult{}, err
	}
	return runTransaction(ctx, s.store, func(tx *storage.Store) (result DayReportResult, err error) {
		result.Status.ID = report.ID
		if result.IsNew, err = tx.InsertDayReport(ctx, report, s.now()); err != nil {
			return result, err
		}
		if result.IsNew {
			return result, tx.ResolveFailedDayReports(ctx, report, s.now())
		}
		stored, err := tx.GetDayReport(ctx, report.ID)
		if err != nil {
			return result, err
		}
		result.Status.Confirmation = stored.Confirmation
		return result, stored.ValidateResubmission(report)
	})
}

// ConfirmDayReport records or corrects what the office received. An equal input changes nothing.
func (s *Service) ConfirmDayReport(ctx context.Context, actor domain.Actor, id uuid.UUID, input domain.ConfirmationInput) error {
	return s.EditConfirmation(ctx, actor, id, func(domain.StoredDayReport) (domain.ConfirmationInput, error) { return input, nil })
}

// EditConfirmation is ConfirmDayReport with the input that buildInput derives from the locked report.
func (s *Service) EditConfirmation(
	ctx context.Context, actor domain.Actor, id uuid.UUID, buildInput func(domain.StoredDayReport) (domain.ConfirmationInput, error),
) error {
	return s.store.RunTransaction(ctx, func(tx *storage.Store) error {
		stored, err := tx.LockDayReport(ctx, id)
		if err != nil {
			return err
		}
		input, err := buildInput(stored)
		if err := domain.JoinFieldErrors(err, input.Validate()); err != nil || stored.IsConfirmedAs(input) {
			return err
		}
		confirmation := domain.Confirmation{ConfirmationInput: input, ConfirmedAt: s.now(), ConfirmedByName: actor.DisplayName}
		if err := tx.UpdateConfirmation(ctx, id, confirmation); err != nil {
			return err
		}
		return s.recordAudit(ctx, tx, actor, auditEvent{
			action: domain.ActionConfirm, entity: domain.EntityDayReport, entityID: id.String(), before: stored.Confirmation, after: input,
		})
	})
}

// GetDayReport compares a report with the current record of its visits.
func (s *Service) GetDayReport(ctx context.Context, id uuid.UUID) (domain.DayReportDetail, error) {
	return readSnapshot(ctx, s.store, func(tx *storage.Store) (domain.DayReportDetail, error) {
		report, err := tx.GetDayReport(ctx, id)
		if err != nil {
			return domain.DayReportDetail{}, err
		}
		visits, err := tx.GetVisitCashFlows(ctx, report)
		return domain.CheckDayReport(report, visits), err
	})
}

// ListDayReports returns one page of reports, newest first, each as GetDayReport does.
func (s *Service) ListDayReports(ctx context.Context, filter domain.DayReportFilter, request domain.PageRequest) (domain.Page[domain.DayReportDetail], error) {
	return readSnapshot(ctx, s.store, func(tx *storage.Store) (page domain.Page[domain.DayReportDetail], err error) {
		reports, err := tx.ListDayReports(ctx, filter, request)
		if err != nil {
			return page, err
		}
		visits, err := tx.GetVisitCashFlows(ctx, reports.Rows...)
		page.Rows, page.HasNext = make([]domain.DayReportDetail, len(reports.Rows)), reports.HasNext
		for index, report := range reports.Rows {
			page.Rows[index] = domain.CheckDayReport(report, visits)
		}
		return page, err
	})
}

// ListUnreportedCash returns what each collector has yet to hand over, from the last UnreportedCashDayCount days.
func (s *Service) ListUnreportedCash(ctx context.Context) ([]domain.UnreportedCash, error) {
	return readSnapshot(ctx, s.store, func(tx *storage.Store) ([]domain.UnreportedCash, error) {
		return tx.ListUnreportedCash(ctx, s.now().AddDate(0, 0, -domain.UnreportedCashDayCount))
	})
}
