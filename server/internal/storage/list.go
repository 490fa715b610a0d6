package storage

import (
	"strings"

	"gorm.io/gorm"

	"tallyroute/server/internal/domain"
)

var likeEscaper = strings.NewReplacer(`\`, `\\`, `%`, `\%`, `_`, `\_`)

// findPage runs an ordered query. It reads one extra row instead of counting the table.
func findPage[T any](query *gorm.DB, request domain.PageRequest) (domain.Page[T], error) {
	var rows []T
	err := query.Offset((request.Number - 1) * request.Size).Limit(request.Size + 1).Find(&rows).Error
	return domain.Page[T]{Rows: rows[:min(len(rows), request.Size)], HasNext: len(rows) > request.Size}, err
}

// applySearch requires a search_text column to contain every word of search.
// Unlike strpos, LIKE lets PostgreSQL estimate the number of matches, and so choose a good plan.
func applySearch(query *gorm.DB, column, search string) *gorm.DB {
	for word := range strings.FieldsSeq(domain.NormalizeSearchText(search)) {
		query = query.Where(column+" LIKE ?", "%"+likeEscaper.Replace(word)+"%")
	}
	return query
}
