package storage

import (
	"context"
	"time"

	"github.com/google/uuid"

	"tallyroute/server/internal/domain"
)

// PostLedgerEntries appends entries, and updates the derived columns of their venues, which the
// transaction must have locked. It returns those venues by id. Every change to a visit posts an entry,
// so this also keeps the last visit and the recent nets current: write the visit first.
func (s *Store) PostLedgerEntries(ctx context.Context, entries ...domain.LedgerEntry) (map[string]domain.Venue, error) {
	if err := insertRows(s.db.WithContext(ctx), "ledger_entries", entries); err != nil {
		return nil, err
	}
	debtChanges := map[string]int64{}
	for _, entry := range entries {
		debtChanges[entry.VenueID] += entry.AmountCents
	}
	venues := map[string]domain.Venue{}
	for venueID, debtChangeCents := range debtChanges {
		venue, err := s.updateDerivedVenueColumns(ctx, venueID, debtChangeCents)
		if err != nil {
			return nil, err
		}
		venues[venueID] = venue
	}
	return venues, nil
}

// HasDebtAdjustment reports whether the adjustment with this id is already posted.
func (s *Store) HasDebtAdjustment(ctx context.Context, id uuid.UUID) (bool, error) {
	return hasRow(s.db.WithContext(ctx).Table("ledger_entries").Where("adjustment_id = ?", id))
}

// ListLedgerEntriesSince returns the venues' entries with effective_at >= since.
func (s *Store) ListLedgerEntriesSince(ctx context.Context, venueIDs []string, since time.Time) ([]domain.LedgerEntry, error) {
	var entries []domain.LedgerEntry
	// The subquery hides the value of since from the planner, which would otherwise plan every call again.
	err := s.db.WithContext(ctx).Where("venue_id IN ? AND effective_at >= (SELECT ?::timestamptz)", venueIDs, since).Find(&entries).Error
	return entries, err
}

func (s *Store) updateDerivedVenueColumns(ctx context.Context, venueID string, debtChangeCents int64) (domain.Venue, error) {
	var venue domain.Venue
	err := s.db.WithContext(ctx).Raw(`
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
		RETURNING *`, debtChangeCents, venueID).Scan(&venue).Error
	return venue, err
}
