package storage

import (
	"bytes"
	"context"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"tallyroute/server/internal/domain"
)

// InsertPhotosIfAbsent skips each photo whose id is already stored.
func (s *Store) InsertPhotosIfAbsent(ctx context.Context, photos []domain.Photo) error {
	// Id order prevents a deadlock between visits that share ids.
	sorted := slices.SortedFunc(slices.Values(photos), func(a, b domain.Photo) int { return bytes.Compare(a.ID[:], b.ID[:]) })
	return insertRows(s.db.WithContext(ctx).Clauses(clause.OnConflict{DoNothing: true}), "photos", sorted)
}

// ListPhotoIDs returns the stored photos of every revision of a visit.
func (s *Store) ListPhotoIDs(ctx context.Context, visitID uuid.UUID) ([]uuid.UUID, error) {
	var ids []uuid.UUID
	err := s.db.WithContext(ctx).Table("photos").Where("visit_id = ?", visitID).Pluck("id", &ids).Error
	return ids, err
}

// GetPhoto returns CodeNotFound for an unknown id, or when ownerID is set and is not the photo's collector.
func (s *Store) GetPhoto(ctx context.Context, id uuid.UUID, ownerID *uuid.UUID) (domain.Photo, error) {
	query := s.db.WithContext(ctx).Where("id = ?", id)
	if ownerID != nil {
		query = query.Where("EXISTS (SELECT FROM visits WHERE id = photos.visit_id AND user_id = ?)", ownerID)
	}
	return takeRow[domain.Photo](query, "photo", id)
}
