package storage

import (
	"context"
	"strconv"

	"gorm.io/gorm"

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

// GetDeviceSummary returns CodeNotFound for an unknown receiptSeries.
func (s *Store) GetDeviceSummary(ctx context.Context, receiptSeries int64) (domain.DeviceSummary, error) {
	query := s.selectDeviceSummaries(ctx).Where("receipt_series = ?::bigint", receiptSeries)
	return takeRow[domain.DeviceSummary](query, "device", strconv.FormatInt(receiptSeries, 10))
}

// ListDevices returns one page of devices: those in use first, and among them the longest without a sync.
func (s *Store) ListDevices(ctx context.Context, filter domain.DeviceFilter, page domain.PageRequest) (domain.Page[domain.DeviceSummary], error) {
	query := applySearch(s.selectDeviceSummaries(ctx), "users.search_text", filter.Search)
	if filter.UserID != nil {
		query = query.Where("last_user_id = ?", filter.UserID)
	}
	return findPage[domain.DeviceSummary](query.Order("revoked_at IS NOT NULL OR NOT users.active, last_sync_at NULLS FIRST, receipt_series"), page)
}

func (s *Store) selectDeviceSummaries(ctx context.Context) *gorm.DB {
	return s.db.WithContext(ctx).Table("devices").
		Select("devices.*, users.display_name AS user_display_name, users.active AS user_active").
		Joins("JOIN users ON users.id = devices.last_user_id")
}
