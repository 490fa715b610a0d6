package storage

import (
	"context"

	"gorm.io/gorm"

	"tallyroute/server/internal/domain"
)

const breakdownSummaryColumns = `b.machine_id, b.visit_id, machines.code AS machine_code, machines.kind AS machine_kind,
	machines.venue_id, venues.name AS venue_name, v.receipt_number, users.display_name AS user_display_name`

// ListOpenBreakdownSummaries returns one page of open breakdowns, oldest first, without those of removed machines.
func (s *Store) ListOpenBreakdownSummaries(
	ctx context.Context, filter domain.MachineFilter, page domain.PageRequest,
) (domain.Page[domain.BreakdownSummary], error) {
	return findPage[domain.BreakdownSummary](s.joinBreakdownTables(ctx, filter).
		Select(breakdownSummaryColumns+", b.description, b.out_of_service, v.effective_at AS reported_at").
		Where("machines.open_breakdowns <> '[]' AND machines.status <> 'removed' AND b.status = 'open'").
		Where("machines.open_breakdowns @> jsonb_build_array(jsonb_build_object('id', b.id))").
		Order("v.effective_at, v.arrival_number, b.id"), page)
}

// ListFixedBreakdownSummaries returns one page of repairs, newest first.
func (s *Store) ListFixedBreakdownSummaries(
	ctx context.Context, filter domain.MachineFilter, page domain.PageRequest,
) (domain.Page[domain.BreakdownSummary], error) {
	return findPage[domain.BreakdownSummary](s.joinBreakdownTables(ctx, filter).
		Select(breakdownSummaryColumns+`, coalesce(fault.description, b.description) AS description,
			least(fault.effective_at, v.effective_at) AS reported_at, v.effective_at AS fixed_at`).
		Joins(`LEFT JOIN LATERAL (
			SELECT description, effective_at FROM breakdowns JOIN visits ON visits.id = visit_id
			WHERE machine_id = b.machine_id AND breakdowns.id = b.fixed_breakdown_id LIMIT 1) fault ON true`).
		Where("b.status = 'fixed'").
		Order("v.effective_at DESC, v.arrival_number DESC, b.id"), page)
}

func (s *Store) joinBreakdownTables(ctx context.Context, filter domain.MachineFilter) *gorm.DB {
	return s.applyMachineFilter(s.db.WithContext(ctx).Table("breakdowns b"), filter).
		Joins("JOIN machines ON machines.id = b.machine_id").
		Joins("JOIN visits v ON v.id = b.visit_id").
		Joins("JOIN users ON users.id = v.user_id").
		Joins("LEFT JOIN venues ON venues.id = machines.venue_id")
}
