// Package apitest runs the whole router over its own database, for tests that act as a client.
package apitest

import (
	"io"
	"log/slog"
	"net/http"
	"sync/atomic"
	"testing"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"

	"tallyroute/server/internal/config"
	"tallyroute/server/internal/domain"
	"tallyroute/server/internal/httpserver"
	"tallyroute/server/internal/service"
	"tallyroute/server/internal/testdb"
)

// Password is the password of every user that a Server creates.
const Password = "test-password"

// Server is a router with one office user and one collector, both logged in.
type Server struct {
	Router      *gin.Engine
	Service     *service.Service
	DatabaseURL string
	Anonymous   *Client
	Office      *Client
	Collector   *Client

	t           testing.TB
	database    *testdb.Database
	clockOffset atomic.Int64
}

// NewServer creates a database and a router that last until the test ends.
func NewServer(t testing.TB) *Server {
	t.Helper()
	database := testdb.AcquireDatabase(t)
	server := &Server{t: t, database: database, DatabaseURL: database.URL}
	store := testdb.OpenStore(t, server.DatabaseURL)
	server.Service = service.New(store, service.Options{Now: server.Now, PasswordHashCost: bcrypt.MinCost})
	server.ConfigureRouter(config.Config{LogLevel: slog.LevelWarn}, t.Output())
	server.Anonymous = &Client{server: server}
	server.Office = server.CreateClient("office", domain.RoleOffice)
	server.Collector = server.CreateClient("collector", domain.RoleCollector)
	return server
}

// ConfigureRouter replaces the router with one that has settings and logs to logOutput.
func (s *Server) ConfigureRouter(settings config.Config, logOutput io.Writer) {
	s.t.Helper()
	logger := slog.New(slog.NewJSONHandler(logOutput, &slog.HandlerOptions{Level: settings.LogLevel}))
	router, err := httpserver.NewRouter(settings, s.Service, logger)
	require.NoError(s.t, err)
	s.Router = router
}

// Now returns the server's clock.
func (s *Server) Now() time.Time {
	return time.Now().Add(time.Duration(s.clockOffset.Load()))
}

// AdvanceClock moves the server's clock forward. PostgreSQL's clock is unaffected.
func (s *Server) AdvanceClock(duration time.Duration) {
	s.clockOffset.Add(int64(duration))
}

// CreateClient creates a user and logs it in on the device "device-<username>".
func (s *Server) CreateClient(username string, role domain.Role) *Client {
	s.t.Helper()
	input := domain.UserInput{Username: username, DisplayName: username, Password: Password, Role: role}
	_, err := s.Service.CreateUser(s.t.Context(), domain.Actor{}, input)
	require.NoError(s.t, err)

	response := s.LogIn(username, Password, "device-"+username)
	return &Client{server: s, Login: DecodeJSON[domain.LoginResult](response, http.StatusOK)}
}

// LogIn calls POST /auth/login.
func (s *Server) LogIn(username, password, deviceID string) Response {
	s.t.Helper()
	return s.Anonymous.Post("/auth/login", domain.Credentials{Username: username, Password: password, DeviceID: deviceID})
}
