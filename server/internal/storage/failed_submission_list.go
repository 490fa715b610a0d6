package storage

import (
	"context"
	"strconv"
	"time"

	"gorm.io/gorm"

	"tallyroute/server/internal/domain"
)

const failedSubmissionColumns = `
	f.id, f.user_id, f.device_id, f.kind, f.day_report_id, f.visit_id, f.revision, f.venue_id, f.receipt_number, f.code, f.field,
	f.attempt_count, f.first_received_at, f.last_received_at, f.resolved_at,
	users.display_name AS collector_name, coalesce(venues.name, f.venue_id) AS venue_name`

// ListFailedSubmissions returns one page, newest first and without Body and Detail.
func (s *Store) ListFailedSubmissions(
	ctx context.Context, filter domain.FailedSubmissionFilter, page domain.PageRequest,
) (domain.Page[domain.FailedSubmissionRow], error) {
	query := s.selectFailedSubmissions(ctx, failedSubmissionColumns)
	if filter.IsResolved {
		query = query.Where("f.resolved_at IS NOT NULL")
	} else {
		query = query.Where("f.resolved_at IS NULL")
	}
	if filter.VisitID != nil {
		query = query.Where("f.visit_id = ?", filter.VisitID)
	}
	return findPage[domain.FailedSubmissionRow](query.Order("f.id DESC"), page)
}

// GetFailedSubmission returns CodeNotFound for an unknown id.
func (s *Store) GetFailedSubmission(ctx context.Context, id int64) (domain.FailedSubmissionRow, error) {
	query := s.selectFailedSubmissions(ctx, failedSubmissionColumns+", f.body, f.detail").Where("f.id = ?", id)
	return takeRow[domain.FailedSubmissionRow](query, "failed submission", strconv.FormatInt(id, 10))
}

// ResolveFailedSubmission reports whether the failed submission was open.
func (s *Store) ResolveFailedSubmission(ctx context.Context, id int64, now time.Time) (bool, error) {
	result := s.db.WithContext(ctx).Table("failed_submissions").Where("id = ? AND resolved_at IS NULL", id).Update("resolved_at", now)
	return result.RowsAffected > 0, result.Error
}

func (s *Store) selectFailedSubmissions(ctx context.Context, columns string) *gorm.DB {
	return s.db.WithContext(ctx).Table("failed_submissions f").Select(columns).
		Joins("JOIN users ON users.id = f.user_id").
		Joins("LEFT JOIN venues ON venues.id = f.venue_id")
}
