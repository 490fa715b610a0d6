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

func (s *Store) selectMovementSummaries(ctx context.Context) *gorm.DB {
	return s.db.WithContext(ctx).Table("movements m").
		Select(`m.*, machines.code AS machine_code, v.receipt_number, users.display_name AS user_display_name,
			origin.id AS origin_venue_id, origin.name AS origin_venue_name,
			target.id AS target_venue_id, target.name AS target_venue_name,
			location.id AS current_venue_id, location.name AS current_venue_name,
			m.state = 'pending' AND NOT machines.pending_movements @> jsonb_build_array(jsonb_build_object('id', m.id)) AS is_superseded`).
		Joins("JOIN machines ON machines.id = m.machine_id").
		Joins("JOIN visits v ON v.id = m.visit_id").
		Joins("JOIN users ON users.id = m.user_id").
		Joins("LEFT JOIN venues origin ON origin.id = v.venue_id AND m.action <> 'install'").
		Joins("LEFT JOIN venues target ON target.id = m.destination_venue_id").
		Joins("LEFT JOIN venues location ON location.id = machines.venue_id")
}
