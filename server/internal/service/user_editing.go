package service

import (
	"context"

	"github.com/google/uuid"

	"tallyroute/server/internal/domain"
	"tallyroute/server/internal/storage"
)

// RenameUser stores the result of edit. The user's sessions stay valid.
func (s *Service) RenameUser(ctx context.Context, actor domain.Actor, id uuid.UUID, edit EditFunc[domain.UserNames]) error {
	return s.store.RunTransaction(ctx, func(tx *storage.Store) error {
		stored, err := tx.LockUser(ctx, id)
		if err != nil {
			return err
		}
		names, editErr := edit(stored.GetNames())
		if err := domain.JoinFieldErrors(editErr, names.Validate()); err != nil {
			return err
		}
		renamed := stored
		renamed.SetNames(names)
		return s.updateUser(ctx, tx, actor, stored, renamed)
	})
}

// DeactivateUser stops a user's logins and tokens. It returns CodeStateConflict for the actor's own
// account and for the last active office user. The sessions stay, so that a phone learns the cause.
func (s *Service) DeactivateUser(ctx context.Context, actor domain.Actor, id uuid.UUID) error {
	return s.store.RunTransaction(ctx, func(tx *storage.Store) error {
		// The locks stop two office users from deactivating each other at the same time.
		officeUserIDs, err := tx.LockActiveOfficeUsers(ctx)
		if err != nil {
			return err
		}
		if id == actor.UserID || (len(officeUserIDs) == 1 && officeUserIDs[0] == id) {
			return domain.Errorf(domain.CodeStateConflict, "user %s is the caller or the last active office user", id)
		}
		stored, err := tx.LockUser(ctx, id)
		if err != nil {
			return err
		}
		deactivated := stored
		deactivated.Active = false
		return s.updateUser(ctx, tx, actor, stored, deactivated)
	})
}

// ReactivateUser allows new logins. The tokens from before the deactivation stay invalid.
func (s *Service) ReactivateUser(ctx context.Context, actor domain.Actor, id uuid.UUID) error {
	return s.store.RunTransaction(ctx, func(tx *storage.Store) error {
		stored, err := tx.LockUser(ctx, id)
		if err != nil || stored.Active {
			return err
		}
		if err := tx.DeleteUserSessions(ctx, id); err != nil {
			return err
		}
		reactivated := stored
		reactivated.Active = true
		return s.updateUser(ctx, tx, actor, stored, reactivated)
	})
}

func (s *Service) updateUser(ctx context.Context, tx *storage.Store, actor domain.Actor, stored, updated domain.User) error {
	if stored == updated {
		return nil
	}
	if err := tx.UpdateUser(ctx, updated); err != nil {
		return err
	}
	return s.recordAudit(ctx, tx, actor, auditEvent{
		action: domain.ActionUpdate, entity: domain.EntityUser, entityID: stored.ID.String(), before: stored, after: updated,
	})
}
