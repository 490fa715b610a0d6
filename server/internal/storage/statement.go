package storage

import (
	"context"

	"tallyroute/server/internal/domain"
)

// ListStatementLines returns one page of a venue's ledger, newest first. Balances count back from
// venue.ResidualDebtCents, which must come from the same snapshot, so older entries are not read.
func (s *Store) ListStatementLines(ctx context.Context, venue domain.Venue, page domain.PageRequest) (domain.Page[domain.StatementLine], error) {
	query := s.db.WithContext(ctx).Table("ledger_entries entry").
		Select(`entry.*, v.receipt_number, v.state = 'voided' AND v.revision = entry.revision AS is_voided,
			?::bigint + entry.amount_cents
				- (sum(entry.amount_cents) OVER (ORDER BY entry.effective_at DESC, entry.id DESC))::bigint AS balance_cents,
			CASE entry.kind WHEN 'reversal' THEN -1 ELSE 1 END * CASE WHEN v.revision = entry.revision THEN v.paid_cents ELSE (
				SELECT (content -> 'totals' ->> 'paidCents')::bigint FROM visit_revisions
				WHERE visit_id = entry.visit_id AND revision = entry.revision) END AS paid_cents`, venue.ResidualDebtCents).
		Joins("LEFT JOIN visits v ON v.id = entry.visit_id").
		Where("entry.venue_id = ?", venue.ID).
		Order("entry.effective_at DESC, entry.id DESC")
	return findPage[domain.StatementLine](query, page)
}
