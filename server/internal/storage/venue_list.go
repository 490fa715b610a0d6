package storage

import (
	"context"

	"tallyroute/server/internal/domain"
)

// ListVenues returns one page of venues, by name.
func (s *Store) ListVenues(ctx context.Context, filter domain.VenueFilter, page domain.PageRequest) (domain.Page[domain.Venue], error) {
	query := applySearch(s.db.WithContext(ctx), "search_text", filter.Search)
	if filter.Status != "" {
		query = query.Where("active = ?", filter.Status == domain.VenueActive)
	}
	return findPage[domain.Venue](query.Order("search_text, id"), page)
}
