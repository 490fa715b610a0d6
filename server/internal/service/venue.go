package service

import (
	"context"

	"tallyroute/server/internal/domain"
	"tallyroute/server/internal/storage"
)

// PutVenue creates a venue or replaces its editable fields. Equal input changes nothing.
func (s *Service) PutVenue(ctx context.Context, actor domain.Actor, id string, input domain.VenueInput) (domain.Venue, error) {
	venue, err := domain.NewVenue(id, input)
	if err != nil {
		return domain.Venue{}, err
	}
	return runTransaction(ctx, s.store, func(tx *storage.Store) (domain.Venue, error) {
		inserted, err := s.insertVenueIfAbsent(ctx, tx, actor, venue)
		if err == nil && !inserted {
			err = s.updateVenue(ctx, tx, actor, venue)
		}
		if err != nil {
			return domain.Venue{}, err
		}
		return tx.GetVenue(ctx, id)
	})
}

func (s *Service) insertVenueIfAbsent(ctx context.Context, tx *storage.Store, actor domain.Actor, venue domain.Venue) (bool, error) {
	inserted, err := tx.InsertVenueIfAbsent(ctx, venue)
	if err != nil || !inserted {
		return false, err
	}
	return true, s.recordAudit(ctx, tx, actor, auditEvent{
		action: domain.ActionCreate, entity: domain.EntityVenue, entityID: venue.ID, after: venue.VenueInput,
	})
}

func (s *Service) updateVenue(ctx context.Context, tx *storage.Store, actor domain.Actor, venue domain.Venue) error {
	stored, err := tx.LockVenue(ctx, venue.ID)
	if err != nil || stored.VenueInput == venue.VenueInput {
		return err
	}
	if err := tx.UpdateVenueInput(ctx, venue); err != nil {
		return err
	}
	return s.recordAudit(ctx, tx, actor, auditEvent{
		action: domain.ActionUpdate, entity: domain.EntityVenue, entityID: venue.ID,
		before: stored.VenueInput, after: venue.VenueInput,
	})
}
