package storage

import (
	"context"
	"time"

	"github.com/google/uuid"

	"tallyroute/server/internal/domain"
)

// SessionOwner is an unexpired session's user, with what could invalidate the session.
type SessionOwner struct {
	domain.Actor
	UserActive    bool
	DeviceRevoked bool
}

// InsertSession stores a new session.
func (s *Store) InsertSession(ctx context.Context, session domain.Session) error {
	return s.db.WithContext(ctx).Create(&session).Error
}

// FindSessionOwner returns false when tokenHash is unknown or expired at now.
func (s *Store) FindSessionOwner(ctx context.Context, tokenHash []byte, now time.Time) (SessionOwner, bool, error) {
	var owner SessionOwner
	result := s.db.WithContext(ctx).Raw(`
		SELECT s.user_id, s.device_id, u.display_name, u.role, u.active AS user_active,
		       d.revoked_at IS NOT NULL AS device_revoked
		FROM sessions s
		JOIN users u ON u.id = s.user_id
		LEFT JOIN devices d ON d.id = s.device_id
		WHERE s.token_hash = ? AND s.expires_at > ?`, tokenHash, now).Scan(&owner)
	return owner, result.RowsAffected > 0, result.Error
}

// ExtendBrowserSession postpones the expiry of a session that has no device.
func (s *Store) ExtendBrowserSession(ctx context.Context, tokenHash []byte, expiresAt time.Time) error {
	return s.db.WithContext(ctx).Model(&domain.Session{}).
		Where("token_hash = ? AND device_id IS NULL AND expires_at < ?", tokenHash, expiresAt).
		Update("expires_at", expiresAt).Error
}

// DeleteSession revokes one token.
func (s *Store) DeleteSession(ctx context.Context, tokenHash []byte) error {
	return s.db.WithContext(ctx).Where("token_hash = ?", tokenHash).Delete(&domain.Session{}).Error
}

// DeleteUserSessions revokes all of a user's tokens.
func (s *Store) DeleteUserSessions(ctx context.Context, userID uuid.UUID) error {
	return s.db.WithContext(ctx).Where("user_id = ?", userID).Delete(&domain.Session{}).Error
}

// DeleteDeviceSessions revokes all of a device's tokens.
func (s *Store) DeleteDeviceSessions(ctx context.Context, deviceID string) error {
	return s.db.WithContext(ctx).Where("device_id = ?", deviceID).Delete(&domain.Session{}).Error
}

// DeleteExpiredSessions removes the user's sessions that expired before now.
func (s *Store) DeleteExpiredSessions(ctx context.Context, userID uuid.UUID, now time.Time) error {
	return s.db.WithContext(ctx).Where("user_id = ? AND expires_at <= ?", userID, now).Delete(&domain.Session{}).Error
}
