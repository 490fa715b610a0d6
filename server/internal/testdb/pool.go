package testdb

import (
	_ "embed"
	"log"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"
)

//go:embed reset.sql
var resetSQL string

// pool holds the migrated databases that no test is using. Emptying one is much faster than creating one.
var pool struct {
	sync.Mutex
	isOpen    bool
	databases []*Database
}

// Database is a migrated database.
type Database struct {
	URL        string
	name       string
	isReusable bool
}

// RunTests is the TestMain of a package that calls AcquireDatabase. It drops the databases afterwards.
func RunTests(m *testing.M) {
	// Without this check, every test would print the same connection error.
	if err := executeSQL(adminURL, "SELECT"); err != nil {
		log.Fatal(err)
	}
	pool.isOpen = true
	m.Run()
	for _, database := range pool.databases {
		if err := database.drop(); err != nil {
			log.Fatal(err)
		}
	}
}

// AcquireDatabase returns a database as the migrations leave it, for this test alone.
func AcquireDatabase(t testing.TB) *Database {
	t.Helper()
	require.True(t, pool.isOpen, "the package's TestMain must call testdb.RunTests")
	database := takeIdleDatabase()
	if database == nil {
		database = createMigratedDatabase(t)
	} else {
		require.NoError(t, executeSQL(database.URL, resetSQL))
	}
	t.Cleanup(func() { require.NoError(t, releaseDatabase(database)) })
	return database
}

// PreventReuse is for a test that can have changed the schema.
func (database *Database) PreventReuse() {
	database.isReusable = false
}

func createMigratedDatabase(t testing.TB) *Database {
	t.Helper()
	database := createDatabase(t)
	database.isReusable = true
	_, err := OpenStore(t, database.URL).Migrate(t.Context())
	require.NoError(t, err)
	require.NoError(t, executeSQL(database.URL, "CREATE SCHEMA initial; CREATE TABLE initial.companies AS TABLE companies"))
	return database
}

func takeIdleDatabase() *Database {
	pool.Lock()
	defer pool.Unlock()
	if len(pool.databases) == 0 {
		return nil
	}
	database := pool.databases[0]
	pool.databases = pool.databases[1:]
	return database
}

func releaseDatabase(database *Database) error {
	if !database.isReusable {
		return database.drop()
	}
	pool.Lock()
	defer pool.Unlock()
	pool.databases = append(pool.databases, database)
	return nil
}
