package storage

import (
	"cmp"
	"context"
	"database/sql"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tallyroute/server/internal/domain"
)

// visitRow is a visit's row with the content of its current revision.
type visitRow struct {
	domain.StoredVisit
	Content domain.Visit `gorm:"serializer:json"`
}

// LockVisit is FindVisit with a lock that serializes the transactions that write one visit, its photos or
// its movements. The lock is advisory, because the visit's row may not exist yet.
func (s *Store) LockVisit(ctx context.Context, id uuid.UUID) (*domain.StoredVisit, error) {
	var row visitRow
	err := s.RunBatch(ctx, func(b *Batch) {
		b.queueWrite(b.builder.Exec("SELECT pg_advisory_xact_lock(uuid_hash_extended(?, 0))", id))
		b.queueQuery(findVisitRow(b.builder, id, &row))
	})
	return row.buildVisit(), err
}

// FindVisit returns nil for an unknown id.
func (s *Store) FindVisit(ctx context.Context, id uuid.UUID) (*domain.StoredVisit, error) {
	var row visitRow
	err := findVisitRow(s.db.WithContext(ctx), id, &row).Error
	return row.buildVisit(), err
}

// GetVisit returns CodeNotFound for an unknown id.
func (s *Store) GetVisit(ctx context.Context, id uuid.UUID) (domain.StoredVisit, error) {
	visit, err := s.FindVisit(ctx, id)
	if visit == nil {
		return domain.StoredVisit{}, cmp.Or(err, domain.NewNotFoundError("visit", id))
	}
	return *visit, err
}

func findVisitRow(db *gorm.DB, id uuid.UUID, row *visitRow) *gorm.DB {
	return db.Raw(`
		SELECT v.*, r.content FROM visits v JOIN visit_revisions r ON r.visit_id = v.id AND r.revision = v.revision
		WHERE v.id = ?`, id).Find(row)
}

// buildVisit returns nil when no row was found.
func (row *visitRow) buildVisit() *domain.StoredVisit {
	if row.State == "" {
		return nil
	}
	row.Visit = row.Content
	return &row.StoredVisit
}

// GetNextArrivalNumber draws from the sequence that orders equal times in a history.
func (b *Batch) GetNextArrivalNumber(arrivalNumber *int64) {
	b.queueQuery(b.builder.Raw("SELECT nextval('arrival_numbers')").Find(arrivalNumber))
}

// InsertVisit stores a new visit with its counted records.
func (b *Batch) InsertVisit(visit domain.StoredVisit) {
	b.queueWrite(b.builder.Table("visits").Create(&visit))
	b.insertVisitRecords(visit)
}

// ReplaceVisit overwrites a stored visit and its counted records.
func (b *Batch) ReplaceVisit(visit domain.StoredVisit) {
	b.queueWrite(updateVisitRow(b.builder, visit))
	b.deleteVisitRecords(visit.ID)
	b.insertVisitRecords(visit)
}

// UpdateVisit writes every column of visit, and none of its records.
func (s *Store) UpdateVisit(ctx context.Context, visit domain.StoredVisit) error {
	return updateVisitRow(s.db.WithContext(ctx), visit).Error
}

func updateVisitRow(db *gorm.DB, visit domain.StoredVisit) *gorm.DB {
	return db.Table("visits").Where("id = ?", visit.ID).Select("*").Updates(&visit)
}

// InsertVisitRevision keeps a revision permanently.
func (b *Batch) InsertVisitRevision(revision domain.VisitRevision) {
	b.queueWrite(b.builder.Create(&revision))
}

// FindSameReceiptVisitID finds the first visit that arrived before visit with its receipt number.
// ids is left empty when there is none.
func (b *Batch) FindSameReceiptVisitID(visit domain.StoredVisit, ids *[]uuid.UUID) {
	b.queueQuery(b.builder.Raw(
		"SELECT id FROM visits WHERE receipt_number = ? AND arrival_number < ? ORDER BY arrival_number LIMIT 1",
		visit.ReceiptNumber, visit.ArrivalNumber).Find(ids))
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
