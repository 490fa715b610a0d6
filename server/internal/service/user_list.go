package service

import (
	"context"

	"github.com/google/uuid"

	"tallyroute/server/internal/domain"
)

// GetUser returns CodeNotFound for an unknown id.
func (s *Service) GetUser(ctx context.Context, id uuid.UUID) (domain.User, error) {
	return s.store.GetUser(ctx, id)
}

// ListUserSummaries returns one page of users, by name and the active ones first.
func (s *Service) ListUserSummaries(ctx context.Context, filter domain.UserFilter, page domain.PageRequest) (domain.Page[domain.UserSummary], error) {
	return s.store.ListUserSummaries(ctx, filter, page)
}

// ListCollectors returns the id and display name of every collector, by name.
func (s *Service) ListCollectors(ctx context.Context) ([]domain.User, error) {
	return s.store.ListCollectors(ctx)
}
