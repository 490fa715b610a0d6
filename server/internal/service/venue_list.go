package service

import (
	"context"
	"slices"
	"strings"

	"tallyroute/server/internal/domain"
	"tallyroute/server/internal/storage"
)

// GetVenue returns CodeNotFound for an unknown id.
func (s *Service) GetVenue(ctx context.Context, id string) (domain.Venue, error) {
	return s.store.GetVenue(ctx, id)
}

// GetVenueDetail is GetVenue with the venue's machines and one page of its statement.
func (s *Service) GetVenueDetail(
	ctx context.Context, id string, filter domain.StatementFilter, page domain.PageRequest,
) (domain.VenueDetail, error) {
	return readSnapshot(ctx, s.store, func(tx *storage.Store) (detail domain.VenueDetail, err error) {
		if detail.VenueSummary, err = tx.GetVenueSummary(ctx, id, s.now()); err != nil {
			return detail, err
		}
		if detail.Machines, err = tx.ListVenueMachines(ctx, id, nil); err != nil {
			return detail, err
		}
		slices.SortFunc(detail.Machines, func(a, b domain.Machine) int { return strings.Compare(a.SearchText, b.SearchText) })
		laterCents, err := tx.SumLedgerCentsSince(ctx, id, filter.To)
		if err != nil {
			return detail, err
		}
		detail.ClosingBalanceCents = detail.ResidualDebtCents - laterCents
		detail.Statement, err = tx.ListStatementLines(ctx, id, detail.ClosingBalanceCents, filter, page)
		return detail, err
	})
}

// ListVenues returns one page of venues, by name. Venues in debt come largest debt first.
func (s *Service) ListVenues(ctx context.Context, filter domain.VenueFilter, page domain.PageRequest) (domain.Page[domain.VenueSummary], error) {
	return s.store.ListVenues(ctx, filter, s.now(), page)
}
