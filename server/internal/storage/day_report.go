package storage

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"tallyroute/server/internal/domain"
)

type dayReportRow struct {
	ID              uuid.UUID
	UserID          uuid.UUID
	Content         domain.DayReport     `gorm:"serializer:json"`
	Confirmation    *domain.Confirmation `gorm:"serializer:json"`
	EffectiveAt     time.Time
	ReceivedAt      time.Time
	UserDisplayName string `gorm:"->"`
}

type dayReportEntryRow struct {
	DayReportID uuid.UUID
	domain.UserVisitKey
	Flows domain.CashFlows `gorm:"serializer:json"`
}

// InsertDayReport returns false, and changes nothing, when the id exists.
// A concurrent insert of the same id waits for the first transaction to end.
func (s *Store) InsertDayReport(ctx context.Context, report domain.DayReport, receivedAt time.Time) (bool, error) {
	row := dayReportRow{ID: report.ID, UserID: report.UserID, Content: report, EffectiveAt: report.HandedOverAt, ReceivedAt: receivedAt}
	if row.EffectiveAt.After(receivedAt) {
		row.EffectiveAt = receivedAt
	}
	result := s.db.WithContext(ctx).Table("day_reports").Clauses(clause.OnConflict{DoNothing: true}).Create(&row)
	if result.Error != nil || result.RowsAffected == 0 {
		return false, result.Error
	}
	entryRows := make([]dayReportEntryRow, len(report.Entries))
	for index, entry := range report.Entries {
		entryRows[index] = dayReportEntryRow{report.ID, domain.UserVisitKey{UserID: report.UserID, VisitID: entry.VisitID}, entry.Flows}
	}
	return true, insertRows(s.db.WithContext(ctx), "day_report_entries", entryRows)
}

// UpdateConfirmation replaces a report's confirmation.
func (s *Store) UpdateConfirmation(ctx context.Context, id uuid.UUID, confirmation domain.Confirmation) error {
	return s.db.WithContext(ctx).Table("day_reports").Select("confirmation").Updates(&dayReportRow{ID: id, Confirmation: &confirmation}).Error
}

// GetDayReport returns CodeNotFound for an unknown id.
func (s *Store) GetDayReport(ctx context.Context, id uuid.UUID) (domain.StoredDayReport, error) {
	return takeDayReport(s.selectDayReports(ctx), id)
}

// LockDayReport is GetDayReport with a row lock.
func (s *Store) LockDayReport(ctx context.Context, id uuid.UUID) (domain.StoredDayReport, error) {
	return takeDayReport(s.selectDayReports(ctx).Clauses(rowLock), id)
}

// ListDayReports returns one page of reports, newest first.
func (s *Store) ListDayReports(ctx context.Context, filter domain.DayReportFilter, request domain.PageRequest) (domain.Page[domain.StoredDayReport], error) {
	query := s.selectDayReports(ctx).Order("effective_at DESC, id DESC")
	if filter.UserID != nil {
		query = query.Where("user_id = ?", filter.UserID)
	}
	switch filter.State {
	case domain.DayReportUnconfirmed:
		query = query.Where("confirmation IS NULL")
	case domain.DayReportConfirmed:
		query = query.Where("confirmation IS NOT NULL")
	}
	rows, err := findPage[dayReportRow](query, request)
	page := domain.Page[domain.StoredDayReport]{HasNext: rows.HasNext, RowCount: rows.RowCount}
	for _, row := range rows.Rows {
		page.Rows = append(page.Rows, row.getReport())
	}
	return page, err
}

// ListDayReportStatusesUpdatedSince returns one user's reports whose updated_at is at or after since.
func (s *Store) ListDayReportStatusesUpdatedSince(ctx context.Context, userID uuid.UUID, since time.Time) ([]domain.DayReportStatus, error) {
	statuses := []domain.DayReportStatus{}
	err := s.db.WithContext(ctx).Table("day_reports").Select("id, confirmation").
		Where("user_id = ? AND updated_at >= ?", userID, since).Order("updated_at").Find(&statuses).Error
	return statuses, err
}

func (s *Store) selectDayReports(ctx context.Context) *gorm.DB {
	return s.db.WithContext(ctx).Table("day_reports").
		Select("day_reports.*, (SELECT display_name FROM users WHERE users.id = day_reports.user_id) AS user_display_name")
}

func takeDayReport(query *gorm.DB, id uuid.UUID) (domain.StoredDayReport, error) {
	row, err := takeRow[dayReportRow](query.Where("id = ?", id), "day report", id)
	return row.getReport(), err
}

func (row dayReportRow) getReport() domain.StoredDayReport {
	return domain.StoredDayReport{
		DayReport: row.Content, UserDisplayName: row.UserDisplayName, ReceivedAt: row.ReceivedAt, Confirmation: row.Confirmation,
	}
}
