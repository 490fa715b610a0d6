package main

import (
	"context"
	"encoding/json"
	"errors"
	"io"
	"net/http"
	"os"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"tallyroute/server/internal/apitest"
	"tallyroute/server/internal/domain"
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

func TestCreateUserReadsPasswordFromStandardInput(t *testing.T) {
	server := newServerOnCommandDatabase(t)

	require.NoError(t, runCommand(t.Context(), "a long password\r\n", io.Discard, "create-user", "--username", "anna", "--role", "office"))

	login := apitest.DecodeJSON[domain.LoginResult](server.LogIn("anna", "a long password", "pc-1"), http.StatusOK)
	require.Equal(t, domain.RoleOffice, login.User.Role)
}

func TestCreateUserRefusesEmptyPassword(t *testing.T) {
	newServerOnCommandDatabase(t)

	err := runCommand(t.Context(), "", io.Discard, "create-user", "--username", "anna")

	require.EqualError(t, err, "password has fewer than 8 characters")
}

func TestResetPasswordReplacesPassword(t *testing.T) {
	server := newServerOnCommandDatabase(t)

	require.NoError(t, runCommand(t.Context(), "a new password\n", io.Discard, "reset-password", "--username", "collector"))

	server.LogIn("collector", apitest.Password, "phone-1").RequireStatus(http.StatusUnauthorized)
	server.LogIn("collector", "a new password", "phone-1").RequireStatus(http.StatusOK)
}

func TestResetPasswordRevokesTokens(t *testing.T) {
	server := newServerOnCommandDatabase(t)

	require.NoError(t, runCommand(t.Context(), "a new password\n", io.Discard, "reset-password", "--username", "collector"))

	server.Collector.Get("/master").RequireProblem(http.StatusUnauthorized, domain.CodeTokenInvalid)
}

func TestServeAnswersUntilItsContextEnds(t *testing.T) {
	t.Setenv("DATABASE_URL", testdb.CreateDatabase(t))
	t.Setenv("LISTEN_ADDRESS", "127.0.0.1:0")
	t.Setenv("LOG_LEVEL", "info")
	logReader, logWriter, err := os.Pipe()
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, logReader.Close()) })
	ctx, stopServer := context.WithCancel(t.Context())
	serveErrors := make(chan error, 1)
	go func() { serveErrors <- errors.Join(runCommand(ctx, "", logWriter, "serve"), logWriter.Close()) }()
	var logRecord struct{ Address string }
	for decoder := json.NewDecoder(logReader); logRecord.Address == ""; {
		require.NoError(t, decoder.Decode(&logRecord))
	}

	response, err := http.Get("http://" + logRecord.Address + "/healthz")
	stopServer()

	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	require.Equal(t, http.StatusOK, response.StatusCode)
	require.NoError(t, <-serveErrors)
}
