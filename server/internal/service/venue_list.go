package service

import (
	"context"

	"tallyroute/server/internal/domain"
)

// GetVenue returns CodeNotFound for an unknown id.
func (s *Service) GetVenue(ctx context.Context, id string) (domain.Venue, error) {
	return s.store.GetVenue(ctx, id)
}

// ListVenues returns one page of venues, by name. Venues in debt come largest debt first.
func (s *Service) ListVenues(ctx context.Context, filter domain.VenueFilter, page domain.PageRequest) (domain.Page[domain.VenueSummary], error) {
	return s.store.ListVenues(ctx, filter, s.now(), page)
}
