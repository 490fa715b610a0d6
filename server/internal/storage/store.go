// Package storage holds all of the server's SQL.
//
// Updates name their columns, because GORM skips the zero values of a struct.
// A transaction locks at most one visit id, then venues, then machines, each kind in id order.
package storage

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"iter"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/stdlib"
	pgxuuid "github.com/vgarvardt/pgx-google-uuid/v5"
	"gorm.io/driver/postgres"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
	"gorm.io/gorm/logger"

	"tallyroute/server/internal/domain"
)

// insertBatchSize keeps a multi-row INSERT below PostgreSQL's limit of 65,535 parameters.
const insertBatchSize = 1000

// rowLock excludes other writers of a row, but not the foreign key checks that refer to it.
var rowLock = clause.Locking{Strength: "NO KEY UPDATE"}

// Store runs queries on a connection pool, or within one transaction.
type Store struct {
	db         *gorm.DB
	pool       *sql.DB
	connection *sql.Conn // nil outside a transaction
}

// Open connects to the PostgreSQL database at databaseURL.
func Open(databaseURL string, maxConnections int) (*Store, error) {
	options := []stdlib.OptionOpenDB{stdlib.OptionAfterConnect(configureSession)}
	db, err := gorm.Open(postgres.New(postgres.Config{DSN: databaseURL, OptionOpenDB: options}), &gorm.Config{
		Logger:                 logger.Discard, // GORM's log would contain query parameters.
		SkipDefaultTransaction: true,
		TranslateError:         true,
	})
	if err != nil {
		return nil, fmt.Errorf("connect to DATABASE_URL: %w", err)
	}
	pool, err := db.DB()
	if err != nil {
		return nil, fmt.Errorf("get connection pool: %w", err)
	}
	pool.SetMaxOpenConns(maxConnections)
	pool.SetMaxIdleConns(maxConnections)
	pool.SetConnMaxIdleTime(5 * time.Minute)
	return &Store{db: db, pool: pool}, nil
}

func configureSession(ctx context.Context, connection *pgx.Conn) error {
	pgxuuid.Register(connection.TypeMap()) // Without it, the driver converts each uuid to text and back.
	// For the reports: JIT compilation takes longer than it saves, and with the default work_mem their groups spill to disk.
	_, err := connection.Exec(ctx, "SET jit = off; SET work_mem = '16MB'")
	return err
}

// Close closes the connection pool. It reports no error, because a normal close can return one:
// PostgreSQL can close the socket before the driver has sent its TLS close_notify.
func (s *Store) Close() {
	_ = s.pool.Close()
}

// Ping reports whether the database answers.
func (s *Store) Ping(ctx context.Context) error {
	return s.pool.PingContext(ctx)
}

// RunTransaction commits if callback returns nil, and rolls back otherwise.
func (s *Store) RunTransaction(ctx context.Context, callback func(tx *Store) error) error {
	return s.runTransaction(ctx, &sql.TxOptions{}, callback)
}

// ReadSnapshot runs callback in a read-only transaction whose queries all see the same commits.
func (s *Store) ReadSnapshot(ctx context.Context, callback func(tx *Store) error) error {
	return s.runTransaction(ctx, &sql.TxOptions{Isolation: sql.LevelRepeatableRead, ReadOnly: true}, callback)
}

// GetSyncCursor returns a time that no uncommitted row's updated_at precedes.
// Call it outside any transaction, before reading the rows.
func (s *Store) GetSyncCursor(ctx context.Context) (time.Time, error) {
	var cursor time.Time
	err := s.db.WithContext(ctx).
		Raw("SELECT min(xact_start) FROM pg_stat_activity WHERE datname = current_database()").
		Scan(&cursor).Error
	return cursor.UTC(), err
}

func (s *Store) runTransaction(ctx context.Context, options *sql.TxOptions, callback func(tx *Store) error) error {
	return s.db.WithContext(ctx).Connection(func(db *gorm.DB) error {
		return db.Transaction(func(tx *gorm.DB) error {
			return callback(&Store{db: tx, pool: s.pool, connection: db.Statement.ConnPool.(*sql.Conn)})
		}, options)
	})
}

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
		scanner := query.Session(&gorm.Session{NewDB: true})
		for rows.Next() {
			var row T
			if err := scanner.ScanRows(rows, &row); !yield(row, err) || err != nil {
				return
			}
		}
		if err := rows.Err(); err != nil {
			yield(zero, err)
		}
	}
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
