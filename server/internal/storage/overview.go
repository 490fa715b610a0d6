package storage

import (
	"context"

	"tallyroute/server/internal/domain"
)

// GetSetupProgress reads at most one row of each large table.
func (s *Store) GetSetupProgress(ctx context.Context) (domain.SetupProgress, error) {
	var progress domain.SetupProgress
	err := s.db.WithContext(ctx).Raw(`
		SELECT name <> '' AS has_company_name,
			EXISTS (SELECT FROM venues) AS has_venue,
			EXISTS (SELECT FROM machines) AS has_machine,
			EXISTS (SELECT FROM users WHERE role = 'collector' AND active) AS has_collector,
			EXISTS (SELECT FROM devices JOIN users ON users.id = last_user_id WHERE role = 'collector') AS has_phone,
			EXISTS (SELECT FROM visits) AS has_visit
		FROM companies`).Scan(&progress).Error
	return progress, err
}

// SumNetCents returns the total net of a period's unvoided visits.
func (s *Store) SumNetCents(ctx context.Context, period domain.Period) (int64, error) {
	var netCents int64
	err := s.db.WithContext(ctx).Raw(`
		SELECT coalesce(sum(total_net_cents), 0)::bigint FROM visits
		WHERE effective_at >= @Start AND effective_at < @End AND state <> 'voided'`, period).Scan(&netCents).Error
	return netCents, err
}

// ListFlaggedVisits returns the visit with the newest unreviewed flag of the highest priority, and counts
// at most maxRowCount visits with unreviewed flags.
func (s *Store) ListFlaggedVisits(ctx context.Context, maxRowCount int) (page domain.Page[domain.FlaggedVisit], err error) {
	db := s.db.WithContext(ctx)
	err = db.Raw(`
		SELECT flag.*, visits.receipt_number, (SELECT name FROM venues WHERE id = visits.venue_id) AS venue_name
		FROM (SELECT * FROM flags WHERE reviewed_at IS NULL ORDER BY array_position(?::text[], code), id DESC LIMIT 1) flag
		JOIN visits ON visits.id = flag.visit_id`, newArrayParameter(domain.FlagPriorities)).Scan(&page.Rows).Error
	if err != nil {
		return page, err
	}
	err = db.Raw("SELECT count(*) FROM (SELECT DISTINCT visit_id FROM flags WHERE reviewed_at IS NULL LIMIT ?) counted", maxRowCount).
		Scan(&page.RowCount).Error
	return page, err
}
