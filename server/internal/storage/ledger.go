package storage

import (
	"context"
	"time"

	"github.com/google/uuid"

	"tallyroute/server/internal/domain"
)

// PostLedgerEntries appends entries, and updates the derived columns of their venues, which the
// transaction must have locked. Every change to a visit posts an entry, so this also keeps the last
// visit and the recent nets current: write the visit first.
func (b *Batch) PostLedgerEntries(entries []domain.LedgerEntry, updatedVenuesByID map[string]*domain.Venue) {
	b.queueWrite(b.builder.Create(&entries))
	debtChanges := map[string]int64{}
	for _, entry := range entries {
		debtChanges[entry.VenueID] += entry.AmountCents
	}
	for venueID, debtChangeCents := range debtChanges {
		updatedVenuesByID[venueID] = &domain.Venue{}
		b.updateDerivedVenueColumns(venueID, debtChangeCents, updatedVenuesByID[venueID])
	}
}

// HasDebtAdjustment reports whether the adjustment with this id is already posted.
func (s *Store) HasDebtAdjustment(ctx context.Context, id uuid.UUID) (bool, error) {
	return hasRow(s.db.WithContext(ctx).Table("ledger_entries").Where("adjustment_id = ?", id))
}

// ListLedgerEntriesSince finds the venues' entries with effective_at >= since.
func (b *Batch) ListLedgerEntriesSince(venueIDs []string, since time.Time, entries *[]domain.LedgerEntry) {
	// The subquery hides the value of since from the planner, which would otherwise plan every call again.
	b.queueQuery(b.builder.Where("venue_id IN ? AND effective_at >= (SELECT ?::timestamptz)", venueIDs, since).Find(entries))
}

func (b *Batch) updateDerivedVenueColumns(venueID string, debtChangeCents int64, updated *domain.Venue) {
	b.queueQuery(b.builder.Raw(`
		UPDATE venues SET
			residual_debt_cents = residual_debt_cents + ?,
			(last_visit_id, last_visit_at) = (
				SELECT id, effective_at FROM visits
				WHERE venue_id = venues.id AND state <> 'voided'
				ORDER BY effective_at DESC, arrival_number DESC LIMIT 1),
			recent_nets = (
				SELECT coalesce(jsonb_agg(jsonb_build_object(
					'visitId', id,
					'closedAt', to_char(effective_at AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.US"Z"'),
					'netCents', total_net_cents) ORDER BY effective_at, arrival_number), '[]')
				FROM (
					SELECT id, effective_at, arrival_number, total_net_cents FROM visits
					WHERE venue_id = venues.id AND state <> 'voided' AND kind = 'collection'
					ORDER BY effective_at DESC, arrival_number DESC LIMIT 10) recent)
		WHERE id = ?
		RETURNING *`, debtChangeCents, venueID).Find(updated))
}
