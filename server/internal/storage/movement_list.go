package storage

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tallyroute/server/internal/domain"
)

// GetMovementSummary returns CodeNotFound for an unknown id.
func (s *Store) GetMovementSummary(ctx context.Context, id uuid.UUID) (domain.MovementSummary, error) {
	return takeRow[domain.MovementSummary](s.selectMovementSummaries(ctx).Where("m.id = ?", id), "movement", id)
}

// ListMovements returns one page of the movements in state: pending ones oldest first, others newest first.
func (s *Store) ListMovements(ctx context.Context, state domain.MovementState, page domain.PageRequest) (domain.Page[domain.MovementSummary], error) {
	order := "m.effective_at DESC, m.arrival_number DESC, m.record_index DESC"
	if state == domain.MovementPending {
		order = "m.effective_at, m.arrival_number, m.record_index"
	}
	return findPage[domain.MovementSummary](s.selectMovementSummaries(ctx).Where("m.state = ?", state).Order(order), page)
}

// selectMovementSummaries reads names with subqueries, because planning more joins takes longer than the query.
func (s *Store) selectMovementSummaries(ctx context.Context) *gorm.DB {
	return s.db.WithContext(ctx).Table("movements m").
		Select(`m.*, machines.code AS machine_code, v.receipt_number,
			(SELECT display_name FROM users WHERE id = m.user_id) AS user_display_name,
			origin_venue_id, (SELECT name FROM venues WHERE id = origin_venue_id) AS origin_venue_name,
			destination_venue_id AS target_venue_id, (SELECT name FROM venues WHERE id = destination_venue_id) AS target_venue_name,
			machines.venue_id AS current_venue_id, (SELECT name FROM venues WHERE id = machines.venue_id) AS current_venue_name,
			m.state = 'pending' AND NOT machines.pending_movements @> jsonb_build_array(jsonb_build_object('id', m.id)) AS is_superseded`).
		Joins("JOIN machines ON machines.id = m.machine_id").
		Joins("JOIN visits v ON v.id = m.visit_id").
		Joins("CROSS JOIN LATERAL (SELECT CASE WHEN m.action <> 'install' THEN v.venue_id END AS origin_venue_id) origin")
}
