package storage

import (
	"gorm.io/gorm"

	"tallyroute/server/internal/domain"
)

// findPage runs an ordered query. It reads one extra row instead of counting the table.
func findPage[T any](query *gorm.DB, request domain.PageRequest) (domain.Page[T], error) {
	query = query.Session(&gorm.Session{})
	var rows []T
	err := query.Offset((request.Number - 1) * request.Size).Limit(request.Size + 1).Find(&rows).Error
	page := domain.Page[T]{Rows: rows[:min(len(rows), request.Size)], HasNext: len(rows) > request.Size}
	if err != nil || request.MaxRowCount == 0 || len(rows) == 0 {
		return page, err
	}
	err = query.Raw("SELECT count(*) FROM (?) counted", query.Select("1").Limit(request.MaxRowCount)).Scan(&page.RowCount).Error
	return page, err
}
