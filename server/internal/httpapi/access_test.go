package httpapi_test

import (
	"net/http"
	"net/http/httptest"
	"slices"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"tallyroute/server/internal/apitest"
	"tallyroute/server/internal/domain"
)

var (
	publicRoutes = []string{"GET /", "GET /healthz", "POST /auth/login"}
	// A protected route that is not listed here is for the office alone.
	expectedRolesByRoute = map[string][]domain.Role{
		"POST /auth/logout":   domain.Roles,
		"GET /master":         domain.Roles,
		"GET /photos/:id":     domain.Roles,
		"POST /visits":        {domain.RoleCollector},
		"POST /day-reports":   {domain.RoleCollector},
		"GET /visits/changes": {domain.RoleCollector},
	}
)

// listProtectedRoutes reads the routes from the router, so that a new one is tested without being listed.
func listProtectedRoutes(t *testing.T, server *apitest.Server) []string {
	t.Helper()
	var routes []string
	for _, info := range server.Router.Routes() {
		// The console package tests its own routes.
		if route := info.Method + " " + info.Path; !slices.Contains(publicRoutes, route) && !strings.HasPrefix(info.Path, "/console") {
			routes = append(routes, route)
		}
	}
	require.Greater(t, len(routes), len(expectedRolesByRoute))
	return routes
}

func callRoute(t *testing.T, client *apitest.Client, route string) apitest.Response {
	t.Helper()
	method, path, _ := strings.Cut(route, " ")
	return client.Do(httptest.NewRequestWithContext(t.Context(), method, strings.ReplaceAll(path, ":id", uuid.NewString()), nil))
}

func requireEveryRouteUnauthorized(t *testing.T, server *apitest.Server, client *apitest.Client, expectedCode domain.ErrorCode) {
	t.Helper()
	for _, route := range listProtectedRoutes(t, server) {
		response := callRoute(t, client, route)

		require.Equal(t, http.StatusUnauthorized, response.Code, route)
		response.RequireProblem(http.StatusUnauthorized, expectedCode)
	}
}

func TestEveryRouteAdmitsOnlyItsRoles(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	for _, route := range listProtectedRoutes(t, server) {
		expectedRoles, isListed := expectedRolesByRoute[route]
		if !isListed {
			expectedRoles = []domain.Role{domain.RoleOffice}
		}
		var admittedRoles []domain.Role
		for _, role := range domain.Roles {
			status := callRoute(t, server.CreateClient(uuid.NewString(), role), route).Code
			require.NotContains(t, []int{http.StatusUnauthorized, http.StatusInternalServerError}, status, route)
			if status != http.StatusForbidden {
				admittedRoles = append(admittedRoles, role)
			}
		}
		require.Equal(t, expectedRoles, admittedRoles, route)
	}
}

func TestEveryRouteRefusesMissingToken(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	requireEveryRouteUnauthorized(t, server, server.Anonymous, domain.CodeTokenInvalid)
}

func TestEveryRouteRefusesUnknownToken(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.Office.Login.Token += "A"

	requireEveryRouteUnauthorized(t, server, server.Office, domain.CodeTokenInvalid)
}

func TestEveryRouteRefusesRevokedDevice(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.ExecuteSQL("UPDATE devices SET revoked_at = now()")

	requireEveryRouteUnauthorized(t, server, server.Collector, domain.CodeDeviceRevoked)
	requireEveryRouteUnauthorized(t, server, server.Office, domain.CodeDeviceRevoked)
}

func TestEveryRouteRefusesDeactivatedUser(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.ExecuteSQL("UPDATE users SET active = false")

	requireEveryRouteUnauthorized(t, server, server.Collector, domain.CodeUserDeactivated)
	requireEveryRouteUnauthorized(t, server, server.Office, domain.CodeUserDeactivated)
}

func TestHealthNeedsNoToken(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	server.Anonymous.Get("/healthz").RequireStatus(http.StatusOK)
}
