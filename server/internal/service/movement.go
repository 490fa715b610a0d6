package service

import (
	"context"

	"tallyroute/server/internal/domain"
)

// replaceMovements stores the visit's counted movements and cancels its other pending ones.
// It returns the movements of all its revisions, as they were before that cancellation.
func (c *visitChange) replaceMovements(ctx context.Context) ([]domain.StoredMovement, error) {
	if c.previous == nil && len(c.current.Movements) == 0 {
		return nil, nil
	}
	if err := c.tx.UpsertPendingMovements(ctx, c.current.BuildPendingMovements()); err != nil {
		return nil, err
	}
	stored, err := c.tx.ListVisitMovements(ctx, c.current.ID)
	if err != nil {
		return nil, err
	}
	counted := c.current.GetCountedRecords()
	if err := counted.ValidateMovementIDs(stored); err != nil {
		return nil, err
	}
	return stored, c.tx.UpdateMovementStates(ctx, domain.MovementCancelled, counted.ListOmittedMovementIDs(stored)...)
}
