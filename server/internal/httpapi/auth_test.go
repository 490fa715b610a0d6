package httpapi_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"tallyroute/server/internal/apitest"
	"tallyroute/server/internal/domain"
)

func TestLogInIgnoresUsernameCaseAndSurroundingSpaces(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	server.LogIn("Collector ", apitest.Password, "phone-1").RequireStatus(http.StatusOK)
}

func TestLogInRefusesIncorrectPassword(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	server.LogIn("collector", "incorrect", "phone-1").RequireProblem(http.StatusUnauthorized, domain.CodeInvalidCredentials)
}

func TestLogInDoesNotRevealWhetherUsernameExists(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	knownUser := server.LogIn("collector", "incorrect", "phone-1")
	unknownUser := server.LogIn("unknown", "incorrect", "phone-1")

	require.Equal(t, knownUser.Body.String(), unknownUser.Body.String())
}

func TestDeviceKeepsItsReceiptSeriesAcrossLogins(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	response := server.LogIn("collector", apitest.Password, "device-collector")

	login := apitest.DecodeJSON[domain.LoginResult](response, http.StatusOK)
	require.Equal(t, server.Collector.Login.ReceiptSeries, login.ReceiptSeries)
}

func TestNewDeviceGetsItsOwnReceiptSeries(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	response := server.LogIn("collector", apitest.Password, "second-phone")

	login := apitest.DecodeJSON[domain.LoginResult](response, http.StatusOK)
	require.NotEqual(t, server.Collector.Login.ReceiptSeries, login.ReceiptSeries)
}

func TestLogOutRevokesToken(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	server.Collector.Post("/auth/logout", nil).RequireStatus(http.StatusNoContent)

	server.Collector.Get("/master").RequireProblem(http.StatusUnauthorized, domain.CodeTokenInvalid)
}

func TestLogInFailsWhenPasswordIsResetAfterItsCheck(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	// A login writes its device after it has verified the password.
	transaction := server.BeginTransaction("SELECT FROM devices FOR UPDATE")
	responses := make(chan apitest.Response, 1)
	go func() { responses <- server.LogIn("collector", apitest.Password, "device-collector") }()
	server.WaitUntilBlocking(transaction)

	require.NoError(t, server.Service.ResetPassword(t.Context(), domain.Actor{}, "collector", "new-password"))
	require.NoError(t, transaction.Rollback(t.Context()))

	(<-responses).RequireProblem(http.StatusUnauthorized, domain.CodeInvalidCredentials)
}

func TestTokenExpiresAfterThirtyDays(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	server.AdvanceClock(30*24*time.Hour + time.Second)

	server.Collector.Get("/master").RequireProblem(http.StatusUnauthorized, domain.CodeTokenInvalid)
}

func TestCreateUserRefusesDuplicateUsername(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	input := domain.UserInput{Username: "Collector", DisplayName: "Luca", Password: apitest.Password, Role: domain.RoleCollector}

	server.Office.Post("/office/users", input).RequireProblem(http.StatusConflict, domain.CodeAlreadyExists)
}
