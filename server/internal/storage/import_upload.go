package storage

import (
	"context"
	"time"

	"github.com/google/uuid"

	"tallyroute/server/internal/domain"
)

// InsertImportUpload stores upload.
func (s *Store) InsertImportUpload(ctx context.Context, upload domain.ImportUpload) error {
	return s.db.WithContext(ctx).Create(&upload).Error
}

// GetImportUpload returns CodeNotFound for an unknown or expired upload.
func (s *Store) GetImportUpload(ctx context.Context, id uuid.UUID, now time.Time) (domain.ImportUpload, error) {
	return takeRow[domain.ImportUpload](s.db.WithContext(ctx).Where("id = ? AND expires_at > ?", id, now), "import upload", id)
}

// CompleteImportUpload replaces an upload's content with counts.
func (s *Store) CompleteImportUpload(ctx context.Context, id uuid.UUID, counts domain.ImportCounts) error {
	return s.db.WithContext(ctx).Select("content", "counts").Updates(&domain.ImportUpload{ID: id, Counts: &counts}).Error
}

// DeleteExpiredImportUploads deletes the uploads with expires_at <= now.
func (s *Store) DeleteExpiredImportUploads(ctx context.Context, now time.Time) error {
	return s.db.WithContext(ctx).Where("expires_at <= ?", now).Delete(&domain.ImportUpload{}).Error
}
