package storage

import (
	"context"
	"fmt"

	"github.com/pressly/goose/v3"
	"github.com/pressly/goose/v3/lock"

	"tallyroute/server/migrations"
)

// Migrate applies the pending migrations and returns their count.
// An advisory lock lets several server processes start at once.
func (s *Store) Migrate(ctx context.Context) (int, error) {
	if err := s.checkEncoding(ctx); err != nil {
		return 0, err
	}
	locker, err := lock.NewPostgresSessionLocker()
	if err != nil {
		return 0, fmt.Errorf("create migration lock: %w", err)
	}
	provider, err := goose.NewProvider(goose.DialectPostgres, s.pool, migrations.Files, goose.WithSessionLocker(locker))
	if err != nil {
		return 0, fmt.Errorf("load migrations: %w", err)
	}
	results, err := provider.Up(ctx)
	if err != nil {
		return 0, fmt.Errorf("apply migrations: %w", err)
	}
	return len(results), nil
}

// checkEncoding refuses a database that could not store every character of a visit.
func (s *Store) checkEncoding(ctx context.Context) error {
	var encoding string
	if err := s.db.WithContext(ctx).Raw("SHOW server_encoding").Scan(&encoding).Error; err != nil || encoding == "UTF8" {
		return err
	}
	return fmt.Errorf("the database of DATABASE_URL has encoding=%s, expected UTF8", encoding)
}
