package storage

import (
	"context"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"tallyroute/server/internal/domain"
)

// GetVenueSummary returns CodeNotFound for an unknown id.
func (s *Store) GetVenueSummary(ctx context.Context, id string, now time.Time) (domain.VenueSummary, error) {
	return takeRow[domain.VenueSummary](s.selectVenueSummaries(ctx, now).Where("id = ?", id), "venue", id)
}

// ListVenues returns one page of venues, by name. Venues in debt come largest debt first.
func (s *Store) ListVenues(
	ctx context.Context, filter domain.VenueFilter, now time.Time, page domain.PageRequest,
) (domain.Page[domain.VenueSummary], error) {
	query := applyVenueFilter(s.selectVenueSummaries(ctx, now), filter, now)
	if filter.Status == domain.VenueInDebt {
		query = query.Order("residual_debt_cents DESC")
	}
	return findPage[domain.VenueSummary](query.Order("search_text, id"), page)
}

func (s *Store) selectVenueSummaries(ctx context.Context, now time.Time) *gorm.DB {
	return s.db.WithContext(ctx).Table("venues").Select("*, ? AS is_due", buildVenueDueCondition(now))
}

func applyVenueFilter(query *gorm.DB, filter domain.VenueFilter, now time.Time) *gorm.DB {
	query = applyIndexedSearch(query, "venues", filter.Search)
	switch filter.Status {
	case "":
		return query
	case domain.VenueActive:
		return query.Where("active")
	case domain.VenueInactive:
		return query.Where("NOT active")
	case domain.VenueDue:
		return query.Where(buildVenueDueCondition(now))
	case domain.VenueInDebt:
		return query.Where("residual_debt_cents > 0")
	default:
		return query.Where("false")
	}
}

// buildVenueDueCondition counts days in the company's time zone from the last collection, because
// last_visit_at can be a service stop.
func buildVenueDueCondition(now time.Time) clause.Expr {
	return gorm.Expr(`(active AND (recent_nets = '[]' OR
		((recent_nets -> -1 ->> 'closedAt')::timestamptz AT TIME ZONE (SELECT time_zone FROM companies))::date + visit_interval_days
			<= (SELECT (?::timestamptz AT TIME ZONE time_zone)::date FROM companies)))`, now)
}
