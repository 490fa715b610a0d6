package storage

import (
	"context"
	"time"
)

// GetSyncCursor returns a time that no uncommitted row's updated_at precedes.
// Call it outside any transaction, before reading the rows.
func (s *Store) GetSyncCursor(ctx context.Context) (time.Time, error) {
	var cursor time.Time
	err := s.db.WithContext(ctx).
		Raw("SELECT min(xact_start) FROM pg_stat_activity WHERE datname = current_database()").
		Scan(&cursor).Error
	return cursor.UTC(), err
}
