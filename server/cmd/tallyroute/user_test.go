package main

import (
	"context"
	"io"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"tallyroute/server/internal/apitest"
	"tallyroute/server/internal/domain"
)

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

func TestWaitForPasswordEndsWithItsContext(t *testing.T) {
	input, inputWriter := io.Pipe()
	t.Cleanup(func() { require.NoError(t, inputWriter.Close()) })
	ctx, cancel := context.WithCancel(t.Context())
	command := newRootCommand()
	command.SetContext(ctx)
	command.SetIn(input)
	cancel()

	_, err := readPassword(command)

	require.ErrorIs(t, err, context.Canceled)
}
