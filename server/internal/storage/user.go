package storage

import (
	"context"
	"errors"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tallyroute/server/internal/domain"
)

// InsertUser returns CodeAlreadyExists when the username is taken.
func (s *Store) InsertUser(ctx context.Context, user domain.User) error {
	err := s.db.WithContext(ctx).Create(&user).Error
	if errors.Is(err, gorm.ErrDuplicatedKey) {
		return domain.FieldErrorf(domain.CodeAlreadyExists, "username", domain.RuleDuplicate,
			"username=%q already exists", user.Username)
	}
	return err
}

// GetUserByUsername expects a normalized username.
func (s *Store) GetUserByUsername(ctx context.Context, username string) (domain.User, error) {
	return takeRow[domain.User](s.db.WithContext(ctx).Where("username = ?", username), "user", username)
}

// UpdatePasswordHash replaces a user's password hash.
func (s *Store) UpdatePasswordHash(ctx context.Context, userID uuid.UUID, passwordHash string) error {
	return s.db.WithContext(ctx).Model(&domain.User{ID: userID}).Update("password_hash", passwordHash).Error
}
