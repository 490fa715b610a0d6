package storage

import (
	"context"
	"time"

	"tallyroute/server/internal/domain"
)

// SumLedgerCentsSince sums a venue's entries with effective_at >= since. A nil since gives 0.
func (s *Store) SumLedgerCentsSince(ctx context.Context, venueID string, since *time.Time) (cents int64, err error) {
	err = s.db.WithContext(ctx).Table("ledger_entries").Select("coalesce(sum(amount_cents), 0)::bigint").
		Where("venue_id = ? AND effective_at >= ?", venueID, since).Scan(&cents).Error
	return cents, err
}

// ListStatementLines returns one page of a venue's ledger, newest first. Balances count back from
// closingBalanceCents, the debt at filter.To in the same snapshot, so older entries are not read.
func (s *Store) ListStatementLines(
	ctx context.Context, venueID string, closingBalanceCents int64, filter domain.StatementFilter, page domain.PageRequest,
) (domain.Page[domain.StatementLine], error) {
	query := s.db.WithContext(ctx).Table("ledger_entries entry").
		Select(`entry.*, v.receipt_number, v.state = 'voided' AND v.revision = entry.revision AS is_voided,
			?::bigint + entry.amount_cents
				- (sum(entry.amount_cents) OVER (ORDER BY entry.effective_at DESC, entry.id DESC))::bigint AS balance_cents,
			CASE entry.kind WHEN 'reversal' THEN -1 ELSE 1 END * CASE WHEN v.revision = entry.revision THEN v.paid_cents ELSE (
				SELECT (content -> 'totals' ->> 'paidCents')::bigint FROM visit_revisions
				WHERE visit_id = entry.visit_id AND revision = entry.revision) END AS paid_cents`, closingBalanceCents).
		Joins("LEFT JOIN visits v ON v.id = entry.visit_id").
		Where("entry.venue_id = ?", venueID).
		Order("entry.effective_at DESC, entry.id DESC")
	if filter.From != nil {
		query = query.Where("entry.effective_at >= ?", filter.From)
	}
	if filter.To != nil {
		query = query.Where("entry.effective_at < ?", filter.To)
	}
	return findPage[domain.StatementLine](query, page)
}
