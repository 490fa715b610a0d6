package service

import (
	"context"

	"tallyroute/server/internal/domain"
	"tallyroute/server/internal/storage"
)

// CreateVenue stores the result of domain.NewVenue. Its id must be unused, unless the call is a repeat.
func (s *Service) CreateVenue(ctx context.Context, actor domain.Actor, venue domain.Venue) error {
	return s.store.RunTransaction(ctx, func(tx *storage.Store) error {
		if inserted, err := s.insertVenueIfAbsent(ctx, tx, actor, venue); err != nil || inserted {
			return err
		}
		if stored, err := tx.GetVenue(ctx, venue.ID); err != nil || stored.VenueInput == venue.VenueInput {
			return err
		}
		return domain.FieldErrorf(domain.CodeAlreadyExists, "id", domain.RuleDuplicate, "venue %q already exists", venue.ID)
	})
}

// EditVenue stores the result of edit.
func (s *Service) EditVenue(ctx context.Context, actor domain.Actor, id string, edit EditFunc[domain.VenueInput]) error {
	return s.store.RunTransaction(ctx, func(tx *storage.Store) error {
		stored, err := tx.LockVenue(ctx, id)
		if err != nil {
			return err
		}
		input, editErr := edit(stored.VenueInput)
		venue, validationErr := domain.NewVenue(id, input)
		if err := domain.JoinFieldErrors(editErr, validationErr); err != nil {
			return err
		}
		return s.updateVenue(ctx, tx, actor, venue)
	})
}
