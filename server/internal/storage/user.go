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
	return translateDuplicateUsername(s.db.WithContext(ctx).Create(&user).Error, user.Username)
}

// UpdateUser writes a user's names and whether it is active. It returns CodeAlreadyExists when the username is taken.
func (s *Store) UpdateUser(ctx context.Context, user domain.User) error {
	err := s.db.WithContext(ctx).Select("username", "display_name", "search_text", "active").Updates(&user).Error
	return translateDuplicateUsername(err, user.Username)
}

// GetUser returns CodeNotFound for an unknown id.
func (s *Store) GetUser(ctx context.Context, id uuid.UUID) (domain.User, error) {
	return takeRow[domain.User](s.db.WithContext(ctx).Where("id = ?", id), "user", id)
}

// LockUser is GetUser with a row lock until the transaction ends.
func (s *Store) LockUser(ctx context.Context, id uuid.UUID) (domain.User, error) {
	return takeRow[domain.User](s.db.WithContext(ctx).Clauses(rowLock).Where("id = ?", id), "user", id)
}

// LockActiveOfficeUsers locks those users, and returns their ids.
func (s *Store) LockActiveOfficeUsers(ctx context.Context) ([]uuid.UUID, error) {
	var ids []uuid.UUID
	err := s.db.WithContext(ctx).Table("users").Clauses(rowLock).Where("active AND role = 'office'").Order("id").Pluck("id", &ids).Error
	return ids, err
}

// GetUserByUsername expects a normalized username.
func (s *Store) GetUserByUsername(ctx context.Context, username string) (domain.User, error) {
	return takeRow[domain.User](s.db.WithContext(ctx).Where("username = ?", username), "user", username)
}

// UpdatePasswordHash replaces a user's password hash.
func (s *Store) UpdatePasswordHash(ctx context.Context, userID uuid.UUID, passwordHash string) error {
	return s.db.WithContext(ctx).Model(&domain.User{ID: userID}).Update("password_hash", passwordHash).Error
}

func translateDuplicateUsername(err error, username string) error {
	if errors.Is(err, gorm.ErrDuplicatedKey) {
		return domain.FieldErrorf(domain.CodeAlreadyExists, "username", domain.RuleDuplicate, "username=%q already exists", username)
	}
	return err
}
