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
