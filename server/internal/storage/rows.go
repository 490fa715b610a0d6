package storage

import (
	"cmp"
	"database/sql"
	"errors"
	"iter"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"tallyroute/server/internal/domain"
)

// insertBatchSize keeps a multi-row INSERT below PostgreSQL's limit of 65,535 parameters.
const insertBatchSize = 1000

// streamChunkSize is the number of rows that streamRows scans at once. GORM maps columns to fields for each scan.
const streamChunkSize = 100

// rowLock excludes other writers of a row, but not the foreign key checks that refer to it.
var rowLock = clause.Locking{Strength: "NO KEY UPDATE"}

// takeRow returns the one row that query matches, or a CodeNotFound error that names entity and key.
func takeRow[T any](query *gorm.DB, entity string, key any) (T, error) {
	var row T
	err := query.Take(&row).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return row, domain.NewNotFoundError(entity, key)
	}
	return row, err
}

// streamRows runs query when the iteration starts, and yields each row as it arrives. An error ends the
// sequence. Until it ends, the query's connection cannot run another statement.
func streamRows[T any](query *gorm.DB) iter.Seq2[T, error] {
	return func(yield func(T, error) bool) {
		var zero T
		rows, err := query.Rows()
		if err != nil {
			yield(zero, err)
			return
		}
		defer func() { _ = rows.Close() }() // Err reports a failure of a complete iteration.
		var chunk []T
		scanner := query.Session(&gorm.Session{NewDB: true, DryRun: true}).Find(&chunk)
		for hasMore := true; hasMore; hasMore = len(chunk) == streamChunkSize {
			gorm.Scan(&limitedRows{rows, streamChunkSize}, scanner, 0)
			if err := cmp.Or(scanner.Error, rows.Err()); err != nil {
				yield(zero, err)
				return
			}
			for _, row := range chunk {
				if !yield(row, nil) {
					return
				}
			}
		}
	}
}

// limitedRows ends after remainingCount rows, and leaves the rest unread.
type limitedRows struct {
	*sql.Rows
	remainingCount int
}

func (rows *limitedRows) Next() bool {
	rows.remainingCount--
	return rows.remainingCount >= 0 && rows.Rows.Next()
}

// insertRows inserts rows into table in batches of insertBatchSize. No rows means no statement.
func insertRows[T any](db *gorm.DB, table string, rows []T) error {
	if len(rows) == 0 {
		return nil
	}
	return db.Table(table).CreateInBatches(&rows, insertBatchSize).Error
}

// hasRow reports whether query matches a row.
func hasRow(query *gorm.DB) (bool, error) {
	var rowCount int64
	err := query.Count(&rowCount).Error
	return rowCount > 0, err
}

// groupRows splits each row into a key and a value, and keeps the order of each key's values.
func groupRows[R any, K comparable, V any](rows []R, splitRow func(R) (K, V)) map[K][]V {
	groups := map[K][]V{}
	for _, row := range rows {
		key, value := splitRow(row)
		groups[key] = append(groups[key], value)
	}
	return groups
}
