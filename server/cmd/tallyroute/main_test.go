package main

import (
	"context"
	"errors"
	"io"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"tallyroute/server/internal/apitest"
	"tallyroute/server/internal/storage"
	"tallyroute/server/internal/testdb"
)

func runCommand(ctx context.Context, standardInput string, standardError io.Writer, args ...string) error {
	command := newRootCommand()
	command.SetArgs(args)
	command.SetIn(strings.NewReader(standardInput))
	command.SetOut(io.Discard)
	command.SetErr(standardError)
	return command.ExecuteContext(ctx)
}

// newServerOnCommandDatabase returns a server whose database the commands also use.
func newServerOnCommandDatabase(t *testing.T) *apitest.Server {
	t.Helper()
	server := apitest.NewServer(t)
	t.Setenv("DATABASE_URL", server.DatabaseURL)
	return server
}

func TestMigrateLeavesNoPendingMigration(t *testing.T) {
	databaseURL := testdb.CreateDatabase(t)
	t.Setenv("DATABASE_URL", databaseURL)

	require.NoError(t, runCommand(t.Context(), "", io.Discard, "migrate"))

	store, err := storage.Open(databaseURL, 2)
	require.NoError(t, err)
	t.Cleanup(store.Close)
	pendingCount, err := store.Migrate(t.Context())
	require.NoError(t, err)
	require.Zero(t, pendingCount)
}

func TestCommandNamesMissingDatabaseURL(t *testing.T) {
	t.Setenv("DATABASE_URL", "")

	require.ErrorContains(t, runCommand(t.Context(), "", io.Discard, "migrate"), "DATABASE_URL")
}

func TestServeNamesInvalidSetting(t *testing.T) {
	settings := []string{"LOG_LEVEL=verbose", "DATABASE_MAX_CONNECTIONS=ten", "DATABASE_MAX_CONNECTIONS=0", "TMPDIR=/nonexistent"}
	t.Setenv("DATABASE_URL", testdb.AcquireDatabase(t).URL)
	t.Setenv("LISTEN_ADDRESS", "127.0.0.1:0")
	for _, setting := range settings {
		t.Run(setting, func(t *testing.T) {
			name, value, _ := strings.Cut(setting, "=")
			t.Setenv(name, value)

			require.ErrorContains(t, runCommand(t.Context(), "", io.Discard, "serve"), name)
		})
	}
}

func TestMigrateRefusesDatabaseThatIsNotUTF8(t *testing.T) {
	t.Setenv("DATABASE_URL", testdb.CreateDatabase(t, "ENCODING LATIN1", "LOCALE 'C'", "TEMPLATE template0"))

	require.ErrorContains(t, runCommand(t.Context(), "", io.Discard, "migrate"), "encoding=LATIN1, expected UTF8")
}

func TestRepeatedConnectionErrorIsOneLine(t *testing.T) {
	err := errors.New("failed to connect:\n\tconnection refused\n\tconnection refused")

	require.Equal(t, "failed to connect: connection refused", formatErrorLine(err))
}
