package storage

import (
	"context"

	"gorm.io/gorm"

	"tallyroute/server/internal/domain"
)

const breakdownMachineColumns = "machines.id AS machine_id, machines.code AS machine_code, machines.kind AS machine_kind, machines.venue_id"

// ListOpenBreakdownSummaries returns one page of open breakdowns, oldest first, without those of removed machines.
func (s *Store) ListOpenBreakdownSummaries(
	ctx context.Context, filter domain.MachineFilter, page domain.PageRequest,
) (domain.Page[domain.BreakdownSummary], error) {
	faults := applyMachineFilter(s.db.WithContext(ctx).Table("machines"), filter).
		Select(breakdownMachineColumns + `, b.id, b.description, b."outOfService" AS out_of_service, b."reportedAt" AS reported_at`).
		Joins(`CROSS JOIN jsonb_to_recordset(open_breakdowns) b (id uuid, description text, "outOfService" boolean, "reportedAt" timestamptz)`).
		Where("open_breakdowns <> '[]' AND machines.status <> 'removed'")
	const order = "reported_at, id"
	// faults is sorted first, so that the lateral subquery runs for one page of rows only.
	reports := s.db.Raw(`SELECT * FROM (?) fault,
		LATERAL (SELECT visit_id FROM breakdowns WHERE machine_id = fault.machine_id AND id = fault.id LIMIT 1) report`, faults.Order(order))
	return findPage[domain.BreakdownSummary](s.selectBreakdownSummaries(ctx, reports).Order(order), page)
}

// ListFixedBreakdownSummaries returns one page of repairs, newest first.
func (s *Store) ListFixedBreakdownSummaries(
	ctx context.Context, filter domain.MachineFilter, page domain.PageRequest,
) (domain.Page[domain.BreakdownSummary], error) {
	repairs := applyMachineFilter(s.db.WithContext(ctx).Table("breakdowns b"), filter).
		Select(breakdownMachineColumns + `, b.id, b.visit_id, b.arrival_number, coalesce(fault.description, b.description) AS description,
			least(fault.effective_at, b.effective_at) AS reported_at, b.effective_at AS fixed_at`).
		Joins("JOIN machines ON machines.id = b.machine_id").
		Joins(`LEFT JOIN LATERAL (
			SELECT description, effective_at FROM breakdowns
			WHERE machine_id = b.machine_id AND id = b.fixed_breakdown_id LIMIT 1) fault ON true`).
		Where("b.status = 'fixed'")
	return findPage[domain.BreakdownSummary](s.selectBreakdownSummaries(ctx, repairs).Order("fixed_at DESC, arrival_number DESC, id"), page)
}

// selectBreakdownSummaries has subqueries in place of joins, so that they run for one page of rows only.
func (s *Store) selectBreakdownSummaries(ctx context.Context, breakdowns *gorm.DB) *gorm.DB {
	return s.db.WithContext(ctx).Table("(?) b", breakdowns).Select(`b.*,
		(SELECT name FROM venues WHERE id = b.venue_id) AS venue_name,
		(SELECT receipt_number FROM visits WHERE id = b.visit_id) AS receipt_number,
		(SELECT display_name FROM users WHERE id = (SELECT user_id FROM visits WHERE id = b.visit_id)) AS user_display_name`)
}
