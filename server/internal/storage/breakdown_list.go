package storage

import (
	"context"

	"gorm.io/gorm"

	"tallyroute/server/internal/domain"
)

// breakdownSummaryColumns has subqueries in place of joins, so that they run for one page of rows only.
const breakdownSummaryColumns = `b.machine_id, b.visit_id, machines.code AS machine_code, machines.kind AS machine_kind, machines.venue_id,
	(SELECT name FROM venues WHERE id = machines.venue_id) AS venue_name,
	(SELECT receipt_number FROM visits WHERE id = b.visit_id) AS receipt_number,
	(SELECT display_name FROM users WHERE id = (SELECT user_id FROM visits WHERE id = b.visit_id)) AS user_display_name`

// ListOpenBreakdownSummaries returns one page of open breakdowns, oldest first, without those of removed machines.
func (s *Store) ListOpenBreakdownSummaries(
	ctx context.Context, filter domain.MachineFilter, page domain.PageRequest,
) (domain.Page[domain.BreakdownSummary], error) {
	return findPage[domain.BreakdownSummary](s.filterBreakdowns(ctx, filter).
		Select(breakdownSummaryColumns+", b.description, b.out_of_service, b.effective_at AS reported_at").
		// ANY(ARRAY(...)) makes the planner read only these machines' breakdowns, not the whole table.
		Where("b.machine_id = ANY(ARRAY(SELECT id FROM machines WHERE open_breakdowns <> '[]'))").
		Where("machines.status <> 'removed' AND b.status = 'open'").
		Where("machines.open_breakdowns @> jsonb_build_array(jsonb_build_object('id', b.id))").
		Order("b.effective_at, b.arrival_number, b.id"), page)
}

// ListFixedBreakdownSummaries returns one page of repairs, newest first.
func (s *Store) ListFixedBreakdownSummaries(
	ctx context.Context, filter domain.MachineFilter, page domain.PageRequest,
) (domain.Page[domain.BreakdownSummary], error) {
	return findPage[domain.BreakdownSummary](s.filterBreakdowns(ctx, filter).
		Select(breakdownSummaryColumns+`, coalesce(fault.description, b.description) AS description,
			least(fault.effective_at, b.effective_at) AS reported_at, b.effective_at AS fixed_at`).
		Joins(`LEFT JOIN LATERAL (
			SELECT description, effective_at FROM breakdowns
			WHERE machine_id = b.machine_id AND id = b.fixed_breakdown_id LIMIT 1) fault ON true`).
		Where("b.status = 'fixed'").
		Order("b.effective_at DESC, b.arrival_number DESC, b.id"), page)
}

func (s *Store) filterBreakdowns(ctx context.Context, filter domain.MachineFilter) *gorm.DB {
	return s.applyMachineFilter(s.db.WithContext(ctx).Table("breakdowns b").Joins("JOIN machines ON machines.id = b.machine_id"), filter)
}
