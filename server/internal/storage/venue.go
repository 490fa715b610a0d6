package storage

import (
	"context"
	"iter"
	"time"

	"gorm.io/gorm/clause"

	"tallyroute/server/internal/domain"
)

// venueInputColumns are the columns that domain.VenueInput determines.
var venueInputColumns = []string{
	"name", "town", "manager_name", "manager_share_pct", "tax_rate_pct", "tax_basis", "tax_remitter",
	"visit_interval_days", "active", "search_text",
}

// GetVenue returns CodeNotFound for an unknown id.
func (s *Store) GetVenue(ctx context.Context, id string) (domain.Venue, error) {
	return takeRow[domain.Venue](s.db.WithContext(ctx).Where("id = ?", id), "venue", id)
}

// LockVenue is GetVenue with a row lock until the transaction ends.
func (s *Store) LockVenue(ctx context.Context, id string) (domain.Venue, error) {
	return takeRow[domain.Venue](s.db.WithContext(ctx).Clauses(rowLock).Where("id = ?", id), "venue", id)
}

// LockVenues locks the venues among ids that exist.
func (b *Batch) LockVenues(ids []string, existingIDs *[]string) {
	b.queueQuery(b.builder.Raw("SELECT id FROM venues WHERE id IN ? ORDER BY id FOR NO KEY UPDATE", ids).Find(existingIDs))
}

// ListExistingVenueIDs returns those of ids that exist.
func (s *Store) ListExistingVenueIDs(ctx context.Context, ids []string) ([]string, error) {
	if len(ids) == 0 {
		return nil, nil
	}
	var existingIDs []string
	err := s.db.WithContext(ctx).Table("venues").Where("id IN ?", ids).Pluck("id", &existingIDs).Error
	return existingIDs, err
}

// InsertVenueIfAbsent reports whether it inserted venue.
func (s *Store) InsertVenueIfAbsent(ctx context.Context, venue domain.Venue) (bool, error) {
	result := s.db.WithContext(ctx).Clauses(clause.OnConflict{DoNothing: true}).Create(&venue)
	return result.RowsAffected > 0, result.Error
}

// UpdateVenueInput writes the fields that the office edits, and no derived column.
func (s *Store) UpdateVenueInput(ctx context.Context, venue domain.Venue) error {
	return s.db.WithContext(ctx).Select(venueInputColumns).Updates(&venue).Error
}

// StreamVenuesUpdatedSince yields the venues with updated_at >= since.
func (s *Store) StreamVenuesUpdatedSince(ctx context.Context, since time.Time) iter.Seq2[domain.Venue, error] {
	return streamRows[domain.Venue](s.db.WithContext(ctx).Table("venues").Where("updated_at >= ?", since))
}
