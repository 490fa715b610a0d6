package storage

import (
	"context"

	"tallyroute/server/internal/domain"
)

// ListUserSummaries returns one page of users, by name and the active ones first.
func (s *Store) ListUserSummaries(ctx context.Context, filter domain.UserFilter, page domain.PageRequest) (domain.Page[domain.UserSummary], error) {
	query := applySearch(s.db.WithContext(ctx).Table("users"), "search_text", filter.Search).
		Select("*, (SELECT max(last_sync_at) FROM devices WHERE last_user_id = users.id) AS last_sync_at")
	if filter.Role != "" {
		query = query.Where("role = ?", filter.Role)
	}
	if filter.Status != "" {
		query = query.Where("active = ?", filter.Status == domain.UserActive)
	}
	return findPage[domain.UserSummary](query.Order("active DESC, search_text, id"), page)
}

// ListCollectors returns the id and display name of every collector, by name.
func (s *Store) ListCollectors(ctx context.Context) ([]domain.User, error) {
	var users []domain.User
	err := s.db.WithContext(ctx).Select("id, display_name").
		Where("role = ?", domain.RoleCollector).Order("lower(display_name), id").Find(&users).Error
	return users, err
}
