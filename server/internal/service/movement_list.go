package service

import (
	"context"

	"github.com/google/uuid"

	"tallyroute/server/internal/domain"
)

// GetMovement returns CodeNotFound for an unknown id.
func (s *Service) GetMovement(ctx context.Context, id uuid.UUID) (domain.MovementSummary, error) {
	return s.store.GetMovementSummary(ctx, id)
}

// ListMovements returns one page of the movements in state: pending ones oldest first, others newest first.
func (s *Service) ListMovements(ctx context.Context, state domain.MovementState, page domain.PageRequest) (domain.Page[domain.MovementSummary], error) {
	return s.store.ListMovements(ctx, state, page)
}
