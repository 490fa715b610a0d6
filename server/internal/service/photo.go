package service

import (
	"context"

	"github.com/google/uuid"

	"tallyroute/server/internal/domain"
	"tallyroute/server/internal/storage"
)

// GetPhoto returns a JPEG to the office or to its collector. Anyone else gets CodeNotFound.
func (s *Service) GetPhoto(ctx context.Context, actor domain.Actor, id uuid.UUID) (domain.Photo, error) {
	if actor.Role == domain.RoleOffice {
		return s.store.GetPhoto(ctx, id, nil)
	}
	return s.store.GetPhoto(ctx, id, &actor.UserID)
}

// addMissingPhotos stores the acceptable uploads that visit lacks, and returns the updated visit.
func addMissingPhotos(ctx context.Context, tx *storage.Store, visit domain.StoredVisit, uploads map[uuid.UUID][]byte) (domain.StoredVisit, error) {
	var photos []domain.Photo
	for _, photoID := range visit.MissingPhotoIDs {
		if content := uploads[photoID]; domain.IsAcceptablePhoto(content) {
			photos = append(photos, domain.Photo{ID: photoID, VisitID: visit.ID, Content: content})
		}
	}
	if len(photos) == 0 {
		return visit, nil
	}
	if err := tx.InsertPhotosIfAbsent(ctx, photos); err != nil {
		return visit, err
	}
	storedPhotoIDs, err := tx.ListPhotoIDs(ctx, visit.ID)
	if err != nil {
		return visit, err
	}
	visit.MissingPhotoIDs = visit.ListMissingPhotoIDs(storedPhotoIDs)
	if err := tx.UpdateVisit(ctx, visit); err != nil {
		return visit, err
	}
	storedFlags, err := tx.ListFlags(ctx, []uuid.UUID{visit.ID}, domain.FlagMissingPhoto)
	if err != nil {
		return visit, err
	}
	return visit, replaceFlags(ctx, tx, storedFlags, domain.DetectMissingPhotoFlags(visit))
}
