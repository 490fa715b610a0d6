// Package storage holds all of the server's SQL.
//
// Updates name their columns, because GORM skips the zero values of a struct.
// A transaction locks at most one visit id, then venues, then machines, each kind in id order.
package storage

import (
	"context"
	"database/sql"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/stdlib"
	pgxuuid "github.com/vgarvardt/pgx-google-uuid/v5"
	"gorm.io/driver/postgres"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"
)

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

func (s *Store) runTransaction(ctx context.Context, options *sql.TxOptions, callback func(tx *Store) error) error {
	return s.db.WithContext(ctx).Connection(func(db *gorm.DB) error {
		return db.Transaction(func(tx *gorm.DB) error {
			return callback(&Store{db: tx, pool: s.pool, connection: db.Statement.ConnPool.(*sql.Conn)})
		}, options)
	})
}
