package storage

import (
	"context"
	"database/sql"
	"time"

	"github.com/google/uuid"

	"tallyroute/server/internal/domain"
)

// LockVisitID serializes the transactions that write one visit, its photos or its movements.
// The lock is advisory, because the visit's row may not exist yet.
func (s *Store) LockVisitID(ctx context.Context, id uuid.UUID) error {
	return s.db.WithContext(ctx).Exec("SELECT pg_advisory_xact_lock(uuid_hash_extended(?, 0))", id.String()).Error
}

// FindVisit returns nil for an unknown id.
func (s *Store) FindVisit(ctx context.Context, id uuid.UUID) (*domain.StoredVisit, error) {
	visit, err := s.GetVisit(ctx, id)
	if domain.GetErrorCode(err) == domain.CodeNotFound {
		return nil, nil
	}
	return &visit, err
}

// GetVisit returns CodeNotFound for an unknown id.
func (s *Store) GetVisit(ctx context.Context, id uuid.UUID) (domain.StoredVisit, error) {
	type visitRow struct {
		domain.StoredVisit
		Content domain.Visit `gorm:"serializer:json"`
	}
	row, err := takeRow[visitRow](s.db.WithContext(ctx).
		Table("visits v").Select("v.*, r.content").
		Joins("JOIN visit_revisions r ON r.visit_id = v.id AND r.revision = v.revision").
		Where("v.id = ?", id), "visit", id)
	row.Visit = row.Content
	return row.StoredVisit, err
}

// InsertVisit stores a new visit without its records, and sets its ArrivalNumber.
func (s *Store) InsertVisit(ctx context.Context, visit *domain.StoredVisit) error {
	return s.db.WithContext(ctx).Table("visits").Create(visit).Error
}

// UpdateVisit writes every column of visit, and none of its records.
func (s *Store) UpdateVisit(ctx context.Context, visit domain.StoredVisit) error {
	return s.db.WithContext(ctx).Table("visits").Where("id = ?", visit.ID).Select("*").Updates(&visit).Error
}

// InsertVisitRevision keeps a revision permanently.
func (s *Store) InsertVisitRevision(ctx context.Context, revision domain.VisitRevision) error {
	return s.db.WithContext(ctx).Create(&revision).Error
}

// FindSameReceiptVisitID returns the first visit that arrived before visit with its receipt number, or nil.
func (s *Store) FindSameReceiptVisitID(ctx context.Context, visit domain.StoredVisit) (*uuid.UUID, error) {
	var row struct{ ID *uuid.UUID }
	err := s.db.WithContext(ctx).
		Raw("SELECT id FROM visits WHERE receipt_number = ? AND arrival_number < ? ORDER BY arrival_number LIMIT 1",
			visit.ReceiptNumber, visit.ArrivalNumber).
		Scan(&row).Error
	return row.ID, err
}

// ListDebtDependentVisits returns, without their records, the visits whose old debt must be compared
// again after the ledger changed at position: the next one, and later ones flagged for their old debt.
func (s *Store) ListDebtDependentVisits(ctx context.Context, venueID string, position domain.HistoryPosition) ([]domain.StoredVisit, error) {
	var visits []domain.StoredVisit
	err := s.db.WithContext(ctx).Raw(`
		SELECT * FROM (
			SELECT *, row_number() OVER (ORDER BY effective_at, arrival_number) FROM visits
			WHERE venue_id = @VenueID AND state <> 'voided' AND (effective_at, arrival_number) > (@EffectiveAt, @ArrivalNumber)
		) later
		WHERE row_number = 1 OR EXISTS (SELECT FROM flags WHERE visit_id = later.id AND code = 'outdated_debt')`,
		position, sql.Named("VenueID", venueID)).Scan(&visits).Error
	return visits, err
}

// StampRejectedVisits makes the rejected visits among ids reappear in their collectors' changes.
func (s *Store) StampRejectedVisits(ctx context.Context, ids []uuid.UUID) error {
	return s.db.WithContext(ctx).Exec(`
		UPDATE visits SET updated_at = clock_timestamp()
		WHERE id IN (SELECT id FROM visits WHERE id IN ? AND state = 'rejected' ORDER BY id FOR NO KEY UPDATE)`, ids).Error
}

// ListVisitStatusesUpdatedSince returns a collector's visits with updated_at >= since, without PreviousReadings.
func (s *Store) ListVisitStatusesUpdatedSince(ctx context.Context, userID uuid.UUID, since time.Time) ([]domain.VisitStatus, error) {
	statuses := []domain.VisitStatus{}
	err := s.db.WithContext(ctx).Table("visits").
		Select("id, revision, state, reject_reason, missing_photo_ids, keep_cash_entries").
		Where("user_id = ? AND updated_at >= ?", userID, since).Order("updated_at").Find(&statuses).Error
	return statuses, err
}
