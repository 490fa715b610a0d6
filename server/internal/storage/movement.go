package storage

import (
	"bytes"
	"context"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"tallyroute/server/internal/domain"
)

// GetMovement returns CodeNotFound for an unknown id.
func (s *Store) GetMovement(ctx context.Context, id uuid.UUID) (domain.StoredMovement, error) {
	return takeRow[domain.StoredMovement](s.db.WithContext(ctx).Table("movements").Where("id = ?", id), "movement", id)
}

// UpsertPendingMovements inserts movements, or updates those that their visit already has as pending.
// It skips a movement that is decided, or whose id belongs to another visit.
func (s *Store) UpsertPendingMovements(ctx context.Context, movements []domain.StoredMovement) error {
	upsert := clause.OnConflict{
		Columns:   []clause.Column{{Name: "id"}},
		DoUpdates: clause.AssignmentColumns([]string{"machine_id", "action", "destination_venue_id", "record_index"}),
		Where: clause.Where{Exprs: []clause.Expression{
			gorm.Expr("movements.visit_id = excluded.visit_id AND movements.state = 'pending'"),
		}},
	}
	// Id order prevents a deadlock between visits that share ids.
	sorted := slices.SortedFunc(slices.Values(movements), func(a, b domain.StoredMovement) int { return bytes.Compare(a.ID[:], b.ID[:]) })
	return insertRows(s.db.WithContext(ctx).Clauses(upsert), "movements", sorted)
}

// UpdateMovementStates sets the state of the movements in ids.
func (s *Store) UpdateMovementStates(ctx context.Context, state domain.MovementState, ids ...uuid.UUID) error {
	if len(ids) == 0 {
		return nil
	}
	return s.db.WithContext(ctx).Table("movements").Where("id IN ?", ids).Update("state", state).Error
}

// ListVisitMovements returns the movements of every revision of a visit.
func (s *Store) ListVisitMovements(ctx context.Context, visitID uuid.UUID) ([]domain.StoredMovement, error) {
	var movements []domain.StoredMovement
	err := s.db.WithContext(ctx).Table("movements").Where("visit_id = ?", visitID).Find(&movements).Error
	return movements, err
}

// ListPendingMovements returns, by machine id and oldest first, the pending movements that no applied one follows.
func (s *Store) ListPendingMovements(ctx context.Context, machineIDs []string) (map[string][]domain.PendingMovement, error) {
	var movements []domain.StoredMovement
	err := s.db.WithContext(ctx).Raw(`
		SELECT * FROM movements m
		WHERE machine_id IN ? AND state = 'pending' AND NOT EXISTS (
			SELECT FROM movements
			WHERE machine_id = m.machine_id AND state = 'applied'
			  AND (effective_at, arrival_number, record_index) > (m.effective_at, m.arrival_number, m.record_index))
		ORDER BY effective_at, arrival_number, record_index`, machineIDs).Scan(&movements).Error
	return groupRows(movements, func(movement domain.StoredMovement) (string, domain.PendingMovement) {
		return movement.MachineID, movement.PendingMovement
	}), err
}

// ListMovementStatusesUpdatedSince returns a collector's movements with updated_at >= since.
func (s *Store) ListMovementStatusesUpdatedSince(ctx context.Context, userID uuid.UUID, since time.Time) ([]domain.MovementStatus, error) {
	statuses := []domain.MovementStatus{}
	err := s.db.WithContext(ctx).Table("movements").Select("id, state").
		Where("user_id = ? AND updated_at >= ?", userID, since).Order("updated_at").Find(&statuses).Error
	return statuses, err
}
