package httpapi_test

import (
	"bytes"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"net/url"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"

	"tallyroute/server/internal/apitest"
	"tallyroute/server/internal/config"
	"tallyroute/server/internal/domain"
)

func TestTokenIsStoredOnlyAsHash(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	token := server.Collector.Login.Token

	rows := apitest.QueryColumn[string](server, "SELECT sessions::text FROM sessions WHERE token_hash = sha256($1)", []byte(token))

	require.Len(t, rows, 1)
	require.NotContains(t, rows[0], token)
}

func TestPasswordIsStoredAsBcryptHash(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	hashes := apitest.QueryColumn[string](server, "SELECT password_hash FROM users WHERE username = 'collector'")

	require.NoError(t, bcrypt.CompareHashAndPassword([]byte(hashes[0]), []byte(apitest.Password)))
}

func TestLogHoldsNoTokenPasswordOrCoordinate(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithVenue(t)
	var log bytes.Buffer
	server.ConfigureRouter(config.Config{LogLevel: slog.LevelDebug}, &log)
	sendVisit := func(venueID string) apitest.Response {
		visit := server.Collector.NewVisit(venueID).Build()
		visit.Lat, visit.Lng = new(64.222731), new(112.040739)
		return server.Collector.SendVisit(visit)
	}

	login := apitest.DecodeJSON[domain.LoginResult](server.LogIn("collector", apitest.Password, "phone-1"), http.StatusOK)
	server.LogIn("collector", "incorrect-password", "phone-1").RequireStatus(http.StatusUnauthorized)
	sendVisit("V001").RequireStatus(http.StatusCreated)
	sendVisit("V999").RequireStatus(http.StatusUnprocessableEntity)
	server.ExecuteSQL("ALTER TABLE visits ADD CHECK (lat IS NULL) NOT VALID") // PostgreSQL's error detail quotes the row.
	sendVisit("V001").RequireStatus(http.StatusInternalServerError)

	require.Contains(t, log.String(), "request failed")
	for _, secret := range []string{login.Token, server.Collector.Login.Token, apitest.Password, "incorrect-password", "64.2227", "112.0407"} {
		require.NotContains(t, log.String(), secret)
	}
}

func TestLogHoldsNoConsolePasswordOrSessionToken(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	var log bytes.Buffer
	server.ConfigureRouter(config.Config{LogLevel: slog.LevelDebug}, &log)
	form := url.Values{"username": {"office"}, "password": {apitest.Password}}
	request := httptest.NewRequestWithContext(t.Context(), http.MethodPost, "/console/login", strings.NewReader(form.Encode()))
	request.Header.Set("Content-Type", "application/x-www-form-urlencoded")
	recorder := httptest.NewRecorder()

	server.Router.ServeHTTP(recorder, request)

	cookie, err := http.ParseSetCookie(recorder.Header().Get("Set-Cookie"))
	require.NoError(t, err)
	require.Contains(t, log.String(), "/console/login")
	require.NotContains(t, log.String(), apitest.Password)
	require.NotContains(t, log.String(), cookie.Value)
}
