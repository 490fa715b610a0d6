package storage

import (
	"context"

	"github.com/google/uuid"

	"tallyroute/server/internal/domain"
)

// ListFlags returns the visits' flags in order of creation. Any codes restrict the result to those.
func (s *Store) ListFlags(ctx context.Context, visitIDs []uuid.UUID, codes ...domain.FlagCode) ([]domain.Flag, error) {
	query := s.db.WithContext(ctx).Where("visit_id IN ?", visitIDs)
	if len(codes) > 0 {
		query = query.Where("code IN ?", codes)
	}
	flags := []domain.Flag{}
	err := query.Order("id").Find(&flags).Error
	return flags, err
}

// InsertFlags stores new flags.
func (s *Store) InsertFlags(ctx context.Context, flags []domain.Flag) error {
	return insertRows(s.db.WithContext(ctx), "flags", flags)
}

// DeleteFlags removes the flags in ids.
func (s *Store) DeleteFlags(ctx context.Context, ids []int64) error {
	if len(ids) == 0 {
		return nil
	}
	return s.db.WithContext(ctx).Where("id IN ?", ids).Delete(&domain.Flag{}).Error
}
