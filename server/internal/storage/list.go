package storage

import (
	"strings"

	"gorm.io/gorm"

	"tallyroute/server/internal/domain"
)

const (
	venueSearchTable   = "venue_search_texts"
	machineSearchTable = "machine_search_texts"
)

var likeEscaper = strings.NewReplacer(`\`, `\\`, `%`, `\%`, `_`, `\_`)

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

// selectMatchingIDs selects from searchTable the ids of the venues or machines that match search.
func selectMatchingIDs(db *gorm.DB, searchTable, search string) *gorm.DB {
	return applySearch(db.Session(&gorm.Session{NewDB: true}).Table(searchTable).Select("id"), "search_text", search)
}

// applyIndexedSearch requires idColumn to be among selectMatchingIDs, unless search is blank.
func applyIndexedSearch(query *gorm.DB, idColumn, searchTable, search string) *gorm.DB {
	if strings.TrimSpace(search) == "" {
		return query
	}
	return query.Where(idColumn+" IN (?)", selectMatchingIDs(query, searchTable, search))
}

// applySearch requires a search_text column to contain every word of search.
// Unlike strpos, LIKE lets PostgreSQL estimate the number of matches, and so choose a good plan.
func applySearch(query *gorm.DB, column, search string) *gorm.DB {
	for word := range strings.FieldsSeq(domain.NormalizeSearchText(search)) {
		query = query.Where(column+" LIKE ?", "%"+likeEscaper.Replace(word)+"%")
	}
	return query
}
