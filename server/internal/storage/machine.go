package storage

import (
	"context"
	"time"

	"tallyroute/server/internal/domain"
)

// ListMachinesUpdatedSince returns the machines with updated_at >= since.
func (s *Store) ListMachinesUpdatedSince(ctx context.Context, since time.Time) ([]domain.Machine, error) {
	machines := []domain.Machine{}
	err := s.db.WithContext(ctx).Where("updated_at >= ?", since).Find(&machines).Error
	return machines, err
}
