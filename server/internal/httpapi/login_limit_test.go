package httpapi_test

import (
	"cmp"
	"fmt"
	"io"
	"net"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"tallyroute/server/internal/apitest"
	"tallyroute/server/internal/config"
	"tallyroute/server/internal/domain"
)

// The requests never leave the process: these documentation addresses only fill Request.RemoteAddr.
const (
	attackerIP  = "203.0.113.7"
	collectorIP = "198.51.100.9"
)

type loginAttempt struct {
	username, password, deviceID, clientIP, forwardedFor string
}

// sendLogin defaults to an incorrect password for "collector", from attackerIP and an unknown device.
func sendLogin(server *apitest.Server, attempt loginAttempt) apitest.Response {
	request := server.Anonymous.NewJSONRequest(http.MethodPost, "/auth/login", domain.Credentials{
		Username: cmp.Or(attempt.username, "collector"),
		Password: cmp.Or(attempt.password, "incorrect"),
		DeviceID: cmp.Or(attempt.deviceID, uuid.NewString()),
	})
	request.RemoteAddr = net.JoinHostPort(cmp.Or(attempt.clientIP, attackerIP), "40000")
	request.Header.Set("X-Forwarded-For", attempt.forwardedFor)
	return server.Anonymous.Do(request)
}

func sendFailedLogins(server *apitest.Server, attemptCount int, attempt loginAttempt) {
	for range attemptCount {
		sendLogin(server, attempt).RequireStatus(http.StatusUnauthorized)
	}
}

func exhaustAddressLimit(server *apitest.Server) {
	for index := range 50 {
		sendFailedLogins(server, 1, loginAttempt{username: fmt.Sprint("user-", index)})
	}
}

func TestTenFailuresBlockEvenTheCorrectPassword(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	sendFailedLogins(server, 10, loginAttempt{})

	response := sendLogin(server, loginAttempt{username: " COLLECTOR", password: apitest.Password})

	response.RequireProblem(http.StatusTooManyRequests, domain.CodeRateLimited)
}

func TestLoginLimitAllowsAnotherAttemptAfterOneMinute(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	sendFailedLogins(server, 10, loginAttempt{})

	server.AdvanceClock(time.Minute)

	sendLogin(server, loginAttempt{password: apitest.Password}).RequireStatus(http.StatusOK)
}

func TestNewForwardedForHeaderDoesNotEscapeLoginLimit(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	for index := range 10 {
		sendFailedLogins(server, 1, loginAttempt{forwardedFor: fmt.Sprint("192.0.2.", index)})
	}

	sendLogin(server, loginAttempt{forwardedFor: "192.0.2.200"}).RequireStatus(http.StatusTooManyRequests)
}

func TestNewAddressInSameIPv6NetworkDoesNotEscapeLoginLimit(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	sendFailedLogins(server, 10, loginAttempt{clientIP: "2001:db8::1"})

	sendLogin(server, loginAttempt{clientIP: "2001:db8::2"}).RequireStatus(http.StatusTooManyRequests)
}

func TestFailuresAcrossUsernamesAreLimitedByAddress(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	exhaustAddressLimit(server)

	sendLogin(server, loginAttempt{username: "another-user"}).RequireStatus(http.StatusTooManyRequests)
}

func TestFailuresFromOwnDeviceAreLimitedAtAnyAddress(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	sendFailedLogins(server, 10, loginAttempt{deviceID: "device-collector"})

	sendLogin(server, loginAttempt{deviceID: "device-collector", clientIP: collectorIP}).RequireStatus(http.StatusTooManyRequests)
}

func TestAttackerDoesNotLockOutUserAtAnotherAddress(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	sendFailedLogins(server, 10, loginAttempt{})

	sendLogin(server, loginAttempt{password: apitest.Password, clientIP: collectorIP}).RequireStatus(http.StatusOK)
}

func TestAttackerDoesNotLockOutOwnDeviceAtSameAddress(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	exhaustAddressLimit(server)

	sendLogin(server, loginAttempt{password: apitest.Password, deviceID: "device-collector"}).RequireStatus(http.StatusOK)
}

func TestSuccessfulLoginsAreNotLimited(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	counts := countConcurrentStatuses(60, func(int) apitest.Response { return sendLogin(server, loginAttempt{password: apitest.Password}) })

	require.Equal(t, map[int]int{http.StatusOK: 60}, counts)
}

func TestConcurrentFailuresDoNotExceedLoginLimit(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	counts := countConcurrentStatuses(30, func(int) apitest.Response { return sendLogin(server, loginAttempt{}) })

	require.Equal(t, map[int]int{http.StatusUnauthorized: 10, http.StatusTooManyRequests: 20}, counts)
}

func TestLoginLimitUsesAddressThatTrustedProxyAppended(t *testing.T) {
	t.Parallel()
	const proxyIP = "192.0.2.254"
	server := apitest.NewServer(t)
	server.ConfigureRouter(config.Config{TrustedProxies: []string{proxyIP}}, io.Discard)
	sendFailedLogins(server, 10, loginAttempt{clientIP: proxyIP, forwardedFor: attackerIP})

	sendLogin(server, loginAttempt{clientIP: proxyIP, forwardedFor: collectorIP + ", " + attackerIP}).RequireStatus(http.StatusTooManyRequests)
	sendLogin(server, loginAttempt{clientIP: proxyIP, forwardedFor: collectorIP, password: apitest.Password}).RequireStatus(http.StatusOK)
}
