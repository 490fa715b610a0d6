package storage

import (
	"context"

	"tallyroute/server/internal/domain"
)

// InsertAuditEntry appends to the audit log.
func (s *Store) InsertAuditEntry(ctx context.Context, entry domain.AuditEntry) error {
	return s.db.WithContext(ctx).Create(&entry).Error
}

// InsertAuditEntries appends to the audit log in batches.
func (s *Store) InsertAuditEntries(ctx context.Context, entries []domain.AuditEntry) error {
	return insertRows(s.db.WithContext(ctx), "audit_entries", entries)
}
