package storage

import (
	"context"

	"gorm.io/gorm"

	"tallyroute/server/internal/domain"
)

// GetMachineSummary returns CodeNotFound for an unknown id.
func (s *Store) GetMachineSummary(ctx context.Context, id string) (domain.MachineSummary, error) {
	return takeRow[domain.MachineSummary](s.selectMachineSummaries(ctx).Where("machines.id = ?", id), "machine", id)
}

// ListMachines returns one page of machines, by code.
func (s *Store) ListMachines(ctx context.Context, filter domain.MachineFilter, page domain.PageRequest) (domain.Page[domain.MachineSummary], error) {
	query := applyMachineFilter(s.selectMachineSummaries(ctx), filter)
	return findPage[domain.MachineSummary](query.Order("machines.search_text, machines.id"), page)
}

func (s *Store) selectMachineSummaries(ctx context.Context) *gorm.DB {
	return s.db.WithContext(ctx).Table("machines").
		Select(`machines.*, v.name AS venue_name, v.town AS venue_town,
			v.tax_rate_pct AS venue_tax_rate_pct, v.manager_share_pct AS venue_manager_share_pct`).
		Joins("LEFT JOIN venues v ON v.id = machines.venue_id")
}

func applyMachineFilter(query *gorm.DB, filter domain.MachineFilter) *gorm.DB {
	query = applyIndexedSearch(query, "machines", filter.Search)
	if filter.ID != "" {
		query = query.Where("machines.id = ?", filter.ID)
	}
	if filter.VenueID != "" {
		query = query.Where("machines.venue_id = ?", filter.VenueID)
	}
	if filter.VenueSearch != "" {
		venues := query.Session(&gorm.Session{NewDB: true}).Table("venues").Select("venues.id")
		query = query.Where("machines.venue_id IN (?)", applyIndexedSearch(venues, "venues", filter.VenueSearch))
	}
	if filter.Kind != "" {
		query = query.Where("machines.kind = ?", filter.Kind)
	}
	if filter.Status != "" {
		query = query.Where("machines.status = ?", filter.Status)
	}
	switch filter.Location {
	case domain.LocationVenue:
		query = query.Where("machines.venue_id IS NOT NULL")
	case domain.LocationWarehouse:
		query = query.Where("machines.venue_id IS NULL")
	}
	return query
}
