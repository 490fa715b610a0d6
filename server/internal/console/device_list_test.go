package console_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"tallyroute/server/internal/apitest"
	"tallyroute/server/internal/domain"
)

func TestPhonesAreListedLongestWithoutSyncFirst(t *testing.T) {
	t.Parallel()
	server, office := openConsole(t)
	server.Office.Get("/master").RequireStatus(http.StatusOK)
	server.ExecuteSQL("UPDATE devices SET last_sync_at = $1 WHERE id = 'device-collector'", getPastDayStart(t, server, 3))

	rows := office.openPage("/console/users").followLink("Phones").getText("tbody")

	require.Regexp(t, "device-collector .* 3 days ago .* device-office .* Today", rows)
}

func TestRevokedPhoneLearnsTheCause(t *testing.T) {
	t.Parallel()
	server, office := openConsole(t)

	revokeCollectorPhone(office)

	server.Collector.Get("/master").RequireProblem(http.StatusUnauthorized, domain.CodeDeviceRevoked)
}

func TestRestoredPhoneKeepsItsReceiptSeries(t *testing.T) {
	t.Parallel()
	server, office := openConsole(t)

	revokeCollectorPhone(office).followLink("Restore").submitForm("Restore phone", nil)

	login := apitest.DecodeJSON[domain.LoginResult](server.LogIn("collector", apitest.Password, "device-collector"), http.StatusOK)
	require.Equal(t, server.Collector.Login.ReceiptSeries, login.ReceiptSeries)
}

func TestRestoringAPhoneDoesNotRestoreItsToken(t *testing.T) {
	t.Parallel()
	server, office := openConsole(t)

	revokeCollectorPhone(office).followLink("Restore").submitForm("Restore phone", nil)

	server.Collector.Get("/master").RequireProblem(http.StatusUnauthorized, domain.CodeTokenInvalid)
}

func TestRestoreSubmittedTwiceIsAuditedOnce(t *testing.T) {
	t.Parallel()
	_, office := openConsole(t)
	confirmation := revokeCollectorPhone(office).followLink("Restore")

	for range 2 {
		confirmation.submitForm("Restore phone", nil)
	}

	require.Equal(t, []string{"Phone restored", "Phone revoked"}, office.openPage("/console/audit?entity=device").listTexts("tbody strong"))
}

func revokeCollectorPhone(office *browser) page {
	return openUser(office, "collector").followLink("Revoke").submitForm("Revoke phone", nil)
}
