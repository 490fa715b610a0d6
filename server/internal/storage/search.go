package storage

import (
	"regexp"
	"strings"

	"gorm.io/gorm"

	"tallyroute/server/internal/domain"
)

// maxIndexedMatchCount is the number of matches above which reading a table in list order fills a page sooner.
const maxIndexedMatchCount = 200

// searchTables names each table's copy of search_text that has a trigram index.
var searchTables = map[string]string{"venues": "venue_search_texts", "machines": "machine_search_texts"}

// trigramPattern matches a search that a trigram index can narrow.
var trigramPattern = regexp.MustCompile(`[\pL\d]{3}`)

var likeEscaper = strings.NewReplacer(`\`, `\\`, `%`, `\%`, `_`, `\_`)

// applyIndexedSearch is applySearch for one of searchTables. For few matches, it adds their ids, so that table is not scanned.
func applyIndexedSearch(query *gorm.DB, table, search string) *gorm.DB {
	query = applySearch(query, table+".search_text", search)
	if !trigramPattern.MatchString(search) {
		return query
	}
	if ids, isComplete := findMatchingIDs(query, table, search, maxIndexedMatchCount); isComplete {
		return query.Where(table+".id = ANY(?)", newArrayParameter(ids))
	}
	return query
}

// findMatchingIDs runs at once, because the planner cannot estimate the matches. isComplete is false for
// more than maxCount of them. An error is added to query.
func findMatchingIDs(query *gorm.DB, table, search string, maxCount int) (ids []string, isComplete bool) {
	matches := applySearch(query.Session(&gorm.Session{NewDB: true}).Table(searchTables[table]), "search_text", search)
	err := query.AddError(matches.Limit(maxCount+1).Pluck("id", &ids).Error)
	return ids, err == nil && len(ids) <= maxCount
}

// applySearch requires a search_text column to contain every word of search.
// Unlike strpos, LIKE lets PostgreSQL estimate the number of matches, and so choose a good plan.
func applySearch(query *gorm.DB, column, search string) *gorm.DB {
	for word := range strings.FieldsSeq(domain.NormalizeSearchText(search)) {
		query = query.Where(column+" LIKE ?", "%"+likeEscaper.Replace(word)+"%")
	}
	return query
}
