package storage

import (
	"context"

	"tallyroute/server/internal/domain"
)

// InsertAuditEntry appends to the audit log.
func (s *Store) InsertAuditEntry(ctx context.Context, entry domain.AuditEntry) error {
	return s.db.WithContext(ctx).Create(&entry).Error
}
