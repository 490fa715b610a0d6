package console_test

import (
	"net/http"
	"net/url"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"tallyroute/server/internal/apitest"
	"tallyroute/server/internal/domain"
)

var officeCredentials = fieldValues{"username": "office", "password": apitest.Password}

func TestEveryPageRequiresAnOfficeSession(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	visitor := newBrowser(t, server)
	deactivatedUserToken := server.CreateClient("deactivated", domain.RoleOffice).Login.Token
	server.ExecuteSQL("UPDATE users SET active = false WHERE username = 'deactivated'")
	revokedDeviceToken := server.Office.Login.Token
	server.ExecuteSQL("UPDATE devices SET revoked_at = now() WHERE id = 'device-office'")
	publicPaths := []string{"/console/login", "/console/logout", "/console/language", "/console/static/:name"}

	for _, route := range server.Router.Routes() {
		if !strings.HasPrefix(route.Path, "/console") || slices.Contains(publicPaths, route.Path) {
			continue
		}
		for _, token := range []string{"", server.Collector.Login.Token, deactivatedUserToken, revokedDeviceToken} {
			request := visitor.newRequest(route.Method, route.Path, nil)
			request.AddCookie(&http.Cookie{Name: "tallyroute_session", Value: token})

			require.Equal(t, "/console/login", visitor.sendRequest(request).url.Path, "%s %s", route.Method, route.Path)
		}
	}
}

func TestCollectorCannotSignIn(t *testing.T) {
	t.Parallel()

	result := newBrowser(t, apitest.NewServer(t)).signIn("collector", apitest.Password)

	require.Equal(t, "This is a collector’s account. Sign in with the phone app.", result.getText("[role=alert]"))
}

func TestSignInReturnsToRequestedPage(t *testing.T) {
	t.Parallel()
	login := newBrowser(t, apitest.NewServer(t)).openPage("/console/company")

	result := login.submitForm("Sign in", officeCredentials)

	require.Equal(t, "/console/company", result.url.Path)
}

func TestRedirectNeverLeavesTheConsole(t *testing.T) {
	t.Parallel()
	visitor := newBrowser(t, apitest.NewServer(t))
	visitor.disableRedirects()

	for _, next := range []string{"https://example.com/", "//example.com", "/console/../healthz", `/\example.com`, "//console"} {
		result := visitor.sendRequest(visitor.newRequest(http.MethodPost, "/console/language", url.Values{"next": {next}}))

		require.Equal(t, "/console", result.header.Get("Location"), next)
	}
}

func TestSessionCookieIsHTTPOnlyAndSameSite(t *testing.T) {
	t.Parallel()
	visitor := newBrowser(t, apitest.NewServer(t))
	visitor.disableRedirects()

	result := visitor.signIn("office", apitest.Password)

	require.Contains(t, result.header.Get("Set-Cookie"), "Path=/console; HttpOnly; SameSite=Lax")
}

func TestSignOutEndsTheSession(t *testing.T) {
	t.Parallel()
	_, office := openConsole(t)

	office.openPage("/console/company").submitForm("Sign out", nil)

	require.Equal(t, "/console/login", office.openPage("/console/company").url.Path)
}

func TestSessionEndsAfterADayWithoutUse(t *testing.T) {
	t.Parallel()
	server, office := openConsole(t)

	server.AdvanceClock(25 * time.Hour)

	require.Equal(t, "/console/login", office.openPage("/console/company").url.Path)
}

func TestOpeningAFormExtendsTheSession(t *testing.T) {
	t.Parallel()
	server, office := openConsole(t)
	server.AdvanceClock(23 * time.Hour)
	form := office.openPage("/console/company")
	server.AdvanceClock(16 * time.Hour)

	result := form.submitForm("Save", fieldValues{"name": "Romagna Giochi"})

	require.Equal(t, "Saved.", result.getText("[role=status]"))
}

func TestFormSubmittedAfterTheSessionEndsIsSavedAfterSignIn(t *testing.T) {
	t.Parallel()
	login := submitFormWithExpiredSession(t, "/console/company", "Save", fieldValues{"name": "Rossi & Figli"})

	result := login.submitForm("Sign in", officeCredentials).submitForm("Save it now", nil)

	require.Equal(t, "Saved.", result.getText("[role=status]"))
	require.Equal(t, "Rossi & Figli", result.getFieldValue("name"))
}

func TestUnsavedFormIsKeptAfterAWrongPassword(t *testing.T) {
	t.Parallel()
	login := submitFormWithExpiredSession(t, "/console/company", "Save", fieldValues{"name": "Rossi & Figli"})

	retry := login.submitForm("Sign in", fieldValues{"username": "office", "password": "incorrect"})

	require.Equal(t, "Rossi & Figli", retry.submitForm("Sign in", officeCredentials).getFieldValue("name"))
}

func TestUnsavedFormOmitsPasswords(t *testing.T) {
	t.Parallel()

	login := submitFormWithExpiredSession(t, "/console/users/-/new", "Save",
		fieldValues{"username": "m.neri", "password": "new-password", "repeatedPassword": "new-password"})

	require.Contains(t, login.getFieldValue("unsavedForm"), "m.neri")
	require.NotContains(t, login.getFieldValue("unsavedForm"), "new-password")
}

func TestCrossOriginPostIsRefused(t *testing.T) {
	t.Parallel()
	_, office := openConsole(t)
	request := office.newRequest(http.MethodPost, "/console/company", nil)
	request.Header.Set("Sec-Fetch-Site", "cross-site")

	require.Equal(t, http.StatusForbidden, office.sendRequest(request).status)
}

func TestCrossOriginPostIsNotKeptForAfterSignIn(t *testing.T) {
	t.Parallel()
	anonymous := newBrowser(t, apitest.NewServer(t))
	request := anonymous.newRequest(http.MethodPost, "/console/company", url.Values{"name": {"Forged"}})
	request.Header.Set("Sec-Fetch-Site", "cross-site")

	result := anonymous.sendRequest(request)

	require.Equal(t, http.StatusForbidden, result.status)
	require.Zero(t, result.Find("[name=unsavedForm]").Length())
}

func TestLinkCannotSupplyAnUnsavedForm(t *testing.T) {
	t.Parallel()
	login := newBrowser(t, apitest.NewServer(t)).openPage("/console/login?next=/console/company&unsavedForm=name%3DForged")

	result := login.submitForm("Sign in", officeCredentials)

	require.Equal(t, "/console/company", result.url.Path)
	require.Empty(t, result.getFieldValue("name"))
}

func TestPagesHaveContentSecurityPolicy(t *testing.T) {
	t.Parallel()
	_, office := openConsole(t)

	require.Contains(t, office.openPage("/console/company").header.Get("Content-Security-Policy"), "default-src 'self'")
}

func TestLanguageSwitchTranslatesCurrentPage(t *testing.T) {
	t.Parallel()
	_, office := openConsole(t)

	result := office.openPage("/console/company").submitForm("Italiano", nil)

	require.Equal(t, "Azienda", result.getText("h1"))
}

func TestServerAddressOpensTheConsole(t *testing.T) {
	t.Parallel()
	_, office := openConsole(t)

	require.Equal(t, "/console/overview", office.openPage("/").url.Path)
}

func TestUnknownPathShowsNotFoundPage(t *testing.T) {
	t.Parallel()
	_, office := openConsole(t)

	require.Equal(t, "Page not found", office.openPage("/console/unknown").getText("h1"))
}

func TestPagesOfUnknownRecordsAreNotFound(t *testing.T) {
	t.Parallel()
	server, office := openConsole(t)

	for _, route := range server.Router.Routes() {
		isRecordPage := strings.HasPrefix(route.Path, "/console") && route.Method == http.MethodGet && strings.Contains(route.Path, ":")
		if isRecordPage {
			require.Equal(t, http.StatusNotFound, office.openPage(route.Path).status, route.Path)
		}
	}
}

func submitFormWithExpiredSession(t *testing.T, path, buttonLabel string, values fieldValues) page {
	t.Helper()
	server, office := openConsole(t)
	form := office.openPage(path)
	server.AdvanceClock(25 * time.Hour)
	return form.submitForm(buttonLabel, values)
}

func (b *browser) disableRedirects() {
	b.client.CheckRedirect = func(*http.Request, []*http.Request) error { return http.ErrUseLastResponse }
}
