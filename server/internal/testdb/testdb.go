// Package testdb gives each test its own PostgreSQL database.
package testdb

import (
	"cmp"
	"context"
	"crypto/rand"
	"net/url"
	"os"
	"strings"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"

	"tallyroute/server/internal/storage"
)

const (
	defaultDatabaseURL = "postgres://localhost:5432/postgres"
	maxConnections     = 5
)

// CreateDatabase returns the URL of an empty database, which is dropped when the test ends.
func CreateDatabase(t testing.TB) string {
	t.Helper()
	adminURL := cmp.Or(os.Getenv("DATABASE_URL"), defaultDatabaseURL)
	name := "tallyroute_test_" + strings.ToLower(rand.Text())
	executeStatement(t, adminURL, "CREATE DATABASE "+name)
	t.Cleanup(func() { executeStatement(t, adminURL, "DROP DATABASE "+name+" WITH (FORCE)") })

	databaseURL, err := url.Parse(adminURL)
	require.NoError(t, err)
	databaseURL.Path = "/" + name
	return databaseURL.String()
}

// OpenStore connects to databaseURL and applies the migrations.
func OpenStore(t testing.TB, databaseURL string) *storage.Store {
	t.Helper()
	store, err := storage.Open(databaseURL, maxConnections)
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, store.Close()) })
	_, err = store.Migrate(t.Context())
	require.NoError(t, err)
	return store
}

func executeStatement(t testing.TB, databaseURL, statement string) {
	t.Helper()
	ctx := context.WithoutCancel(t.Context()) // t.Context ends before cleanups run.
	connection, err := pgx.Connect(ctx, databaseURL)
	if err != nil {
		t.Fatalf("PostgreSQL does not answer; set DATABASE_URL to a server whose role can create databases: %v", err)
	}
	_, err = connection.Exec(ctx, statement)
	require.NoError(t, connection.Close(ctx))
	require.NoError(t, err)
}
