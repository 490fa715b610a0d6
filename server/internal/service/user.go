package service

import (
	"context"

	"github.com/google/uuid"

	"tallyroute/server/internal/domain"
	"tallyroute/server/internal/storage"
)

// CreateUser adds an active user.
func (s *Service) CreateUser(ctx context.Context, actor domain.Actor, input domain.UserInput) (domain.User, error) {
	if err := input.Validate(); err != nil {
		return domain.User{}, err
	}
	passwordHash, err := s.passwords.hashPassword(input.Password)
	if err != nil {
		return domain.User{}, err
	}
	user := domain.User{ID: uuid.New(), Role: input.Role, Active: true, PasswordHash: passwordHash}
	user.SetNames(domain.UserNames{Username: input.Username, DisplayName: input.DisplayName})
	return user, s.store.RunTransaction(ctx, func(tx *storage.Store) error {
		if err := tx.InsertUser(ctx, user); err != nil {
			return err
		}
		return s.recordAudit(ctx, tx, actor, auditEvent{
			action: domain.ActionCreate, entity: domain.EntityUser, entityID: user.ID.String(), after: user,
		})
	})
}

// ResetPassword replaces a user's password and revokes all of that user's tokens.
func (s *Service) ResetPassword(ctx context.Context, actor domain.Actor, username, password string) error {
	var validator domain.Validator
	validator.CheckPassword("password", password)
	if err := validator.Err(); err != nil {
		return err
	}
	passwordHash, err := s.passwords.hashPassword(password)
	if err != nil {
		return err
	}
	return s.store.RunTransaction(ctx, func(tx *storage.Store) error {
		user, err := tx.GetUserByUsername(ctx, domain.NormalizeUsername(username))
		if err != nil {
			return err
		}
		if err := tx.UpdatePasswordHash(ctx, user.ID, passwordHash); err != nil {
			return err
		}
		if err := tx.DeleteUserSessions(ctx, user.ID); err != nil {
			return err
		}
		return s.recordAudit(ctx, tx, actor, auditEvent{
			action: domain.ActionResetPassword, entity: domain.EntityUser, entityID: user.ID.String(),
		})
	})
}
