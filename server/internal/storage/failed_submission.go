package storage

import (
	"context"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"tallyroute/server/internal/domain"
)

// UpsertFailedSubmission stores failure, or counts one more attempt when its user already sent that body.
func (s *Store) UpsertFailedSubmission(ctx context.Context, failure domain.FailedSubmission) error {
	return s.db.WithContext(ctx).Clauses(clause.OnConflict{
		Columns: []clause.Column{{Name: "body_hash"}, {Name: "user_id"}},
		DoUpdates: append(
			clause.AssignmentColumns([]string{"code", "field", "detail", "last_received_at"}),
			clause.Assignment{Column: clause.Column{Name: "attempt_count"}, Value: gorm.Expr("failed_submissions.attempt_count + 1")},
		),
	}).Create(&failure).Error
}

// ResolveFailedSubmissions marks the failed attempts at visit, up to its revision, as resolved.
func (b *Batch) ResolveFailedSubmissions(visit domain.Visit, now time.Time) {
	b.queueWrite(b.builder.Exec(`
		UPDATE failed_submissions SET resolved_at = ?
		WHERE visit_id = ? AND user_id = ? AND coalesce(revision, 0) <= ? AND resolved_at IS NULL`,
		now, visit.ID, visit.UserID, visit.Revision))
}

// ResolveFailedDayReports marks the failed attempts at report as resolved.
func (s *Store) ResolveFailedDayReports(ctx context.Context, report domain.DayReport, now time.Time) error {
	return s.db.WithContext(ctx).Table("failed_submissions").
		Where("day_report_id = ? AND user_id = ? AND resolved_at IS NULL", report.ID, report.UserID).Update("resolved_at", now).Error
}
