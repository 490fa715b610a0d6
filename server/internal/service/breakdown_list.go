package service

import (
	"context"

	"tallyroute/server/internal/domain"
)

// ListBreakdowns returns one page of the matching machines' breakdowns: open ones oldest first, fixed ones newest first.
func (s *Service) ListBreakdowns(
	ctx context.Context, status domain.BreakdownStatus, filter domain.MachineFilter, page domain.PageRequest,
) (domain.Page[domain.BreakdownSummary], error) {
	if status == domain.BreakdownFixed {
		return s.store.ListFixedBreakdownSummaries(ctx, filter, page)
	}
	return s.store.ListOpenBreakdownSummaries(ctx, filter, page)
}
