package storage

import (
	"context"
	"time"

	"github.com/google/uuid"

	"tallyroute/server/internal/domain"
)

// RecordDeviceLogin registers deviceID if it is new, and returns its row.
// The UPDATE runs first because a conflicting INSERT would still consume a receipt series.
func (s *Store) RecordDeviceLogin(ctx context.Context, deviceID string, userID uuid.UUID, now time.Time) (domain.Device, error) {
	var device domain.Device
	result := s.db.WithContext(ctx).
		Raw("UPDATE devices SET last_user_id = ?, last_login_at = ? WHERE id = ? RETURNING *", userID, now, deviceID).
		Scan(&device)
	if result.Error != nil || result.RowsAffected > 0 {
		return device, result.Error
	}
	err := s.db.WithContext(ctx).Raw(`
		INSERT INTO devices (id, last_user_id, last_login_at) VALUES (?, ?, ?)
		ON CONFLICT (id) DO UPDATE SET last_user_id = excluded.last_user_id
		RETURNING *`, deviceID, userID, now).Scan(&device).Error
	return device, err
}

// RecordDeviceSync sets a device's last_sync_at.
func (s *Store) RecordDeviceSync(ctx context.Context, deviceID string, now time.Time) error {
	return s.db.WithContext(ctx).Model(&domain.Device{ID: deviceID}).Update("last_sync_at", now).Error
}

// UpdateDeviceRevocation revokes a device, or restores it if revokedAt is nil. It reports whether that changed its state.
func (s *Store) UpdateDeviceRevocation(ctx context.Context, deviceID string, revokedAt *time.Time) (bool, error) {
	result := s.db.WithContext(ctx).Table("devices").
		Where("id = ? AND (revoked_at IS NULL) <> ?", deviceID, revokedAt == nil).Update("revoked_at", revokedAt)
	return result.RowsAffected > 0, result.Error
}

// IsLastDeviceUser reports whether username, which must be normalized, made the last login on deviceID.
func (s *Store) IsLastDeviceUser(ctx context.Context, deviceID, username string) (bool, error) {
	return hasRow(s.db.WithContext(ctx).Table("devices").
		Joins("JOIN users ON users.id = devices.last_user_id").
		Where("devices.id = ? AND users.username = ?", deviceID, username))
}
