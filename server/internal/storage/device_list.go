package storage

import (
	"context"
	"strconv"
	"time"

	"gorm.io/gorm"

	"tallyroute/server/internal/domain"
)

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

// ListUnsyncedDevices returns one page of the active collectors' unrevoked devices that have not synced
// since a time, the longest without a sync first. A device that never synced counts from its login.
func (s *Store) ListUnsyncedDevices(ctx context.Context, since time.Time, page domain.PageRequest) (domain.Page[domain.DeviceSummary], error) {
	return findPage[domain.DeviceSummary](s.selectDeviceSummaries(ctx).
		Where("users.role = 'collector' AND users.active AND revoked_at IS NULL AND coalesce(last_sync_at, last_login_at) < ?", since).
		Order("coalesce(last_sync_at, last_login_at)"), page)
}

func (s *Store) selectDeviceSummaries(ctx context.Context) *gorm.DB {
	return s.db.WithContext(ctx).Table("devices").
		Select("devices.*, users.display_name AS user_display_name, users.active AS user_active").
		Joins("JOIN users ON users.id = devices.last_user_id")
}
