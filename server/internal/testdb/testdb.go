// Package testdb gives each test exclusive use of a PostgreSQL database.
package testdb

import (
	"cmp"
	"context"
	"crypto/rand"
	"fmt"
	"net/url"
	"os"
	"strings"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"

	"tallyroute/server/internal/storage"
)

const maxConnections = 5

// adminURL is read once, because tests of the command line set DATABASE_URL themselves.
var adminURL = cmp.Or(os.Getenv("DATABASE_URL"), "postgres://localhost:5432/postgres")

// CreateDatabase returns the URL of a database with no schema, which is dropped when the test ends.
// options are those of CREATE DATABASE.
func CreateDatabase(t testing.TB, options ...string) string {
	t.Helper()
	database := createDatabase(t, options...)
	t.Cleanup(func() { require.NoError(t, database.drop()) })
	return database.URL
}

// OpenStore connects to databaseURL until the test ends.
func OpenStore(t testing.TB, databaseURL string) *storage.Store {
	t.Helper()
	store, err := storage.Open(databaseURL, maxConnections)
	require.NoError(t, err)
	t.Cleanup(store.Close)
	return store
}

// CloseConnection reports no error, for the same reason as storage.Store.Close.
func CloseConnection(connection *pgx.Conn) {
	_ = connection.Close(context.Background())
}

func createDatabase(t testing.TB, options ...string) *Database {
	t.Helper()
	name := "tallyroute_test_" + strings.ToLower(rand.Text())
	require.NoError(t, executeSQL(adminURL, "CREATE DATABASE "+name+" "+strings.Join(options, " ")))
	databaseURL, err := url.Parse(adminURL)
	require.NoError(t, err)
	databaseURL.Path = "/" + name
	return &Database{URL: databaseURL.String(), name: name}
}

func (database *Database) drop() error {
	return executeSQL(adminURL, "DROP DATABASE "+database.name+" WITH (FORCE)")
}

func executeSQL(databaseURL, statements string) error {
	ctx := context.Background() // A test's context ends before its cleanups run.
	connection, err := pgx.Connect(ctx, databaseURL)
	if err != nil {
		return fmt.Errorf("PostgreSQL does not answer; set DATABASE_URL to a server whose role can create databases: %w", err)
	}
	defer CloseConnection(connection)
	_, err = connection.Exec(ctx, statements)
	return err
}
