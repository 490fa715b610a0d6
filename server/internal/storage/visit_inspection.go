package storage

import (
	"context"
	"time"

	"github.com/google/uuid"

	"tallyroute/server/internal/domain"
)

// ListVisitRevisions returns every revision of a visit, oldest first.
func (s *Store) ListVisitRevisions(ctx context.Context, visitID uuid.UUID) ([]domain.RevisionRecord, error) {
	var revisions []domain.RevisionRecord
	err := s.db.WithContext(ctx).Raw(`
		SELECT r.*, reversal.reason FROM visit_revisions r
		LEFT JOIN ledger_entries reversal
			ON reversal.visit_id = r.visit_id AND reversal.revision = r.revision AND reversal.kind = 'reversal'
		WHERE r.visit_id = ?
		ORDER BY r.revision`, visitID).Scan(&revisions).Error
	return revisions, err
}

// LockFlag returns nil unless the visit has a flag with this id.
func (s *Store) LockFlag(ctx context.Context, visitID uuid.UUID, flagID int64) (*domain.Flag, error) {
	var flag domain.Flag
	result := s.db.WithContext(ctx).Clauses(rowLock).Where("id = ? AND visit_id = ?", flagID, visitID).Find(&flag)
	if result.RowsAffected == 0 {
		return nil, result.Error
	}
	return &flag, result.Error
}

// MarkFlagReviewed sets a flag's reviewed_at.
func (s *Store) MarkFlagReviewed(ctx context.Context, flagID int64, now time.Time) error {
	return s.db.WithContext(ctx).Table("flags").Where("id = ?", flagID).Update("reviewed_at", now).Error
}
