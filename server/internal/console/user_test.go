package console_test

import (
	"net/http"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"

	"tallyroute/server/internal/apitest"
	"tallyroute/server/internal/domain"
)

func TestNewCollectorCanSignInOnAPhone(t *testing.T) {
	t.Parallel()
	server, office := openConsole(t)

	office.openPage("/console/users").followLink("New user").submitForm("Save", fieldValues{
		"displayName": "Marco Bianchi", "username": "Marco", "password": " long secret ", "repeatedPassword": " long secret ",
	})

	login := apitest.DecodeJSON[domain.LoginResult](server.LogIn("marco", " long secret ", "phone-1"), http.StatusOK)
	require.Equal(t, domain.RoleCollector, login.User.Role)
}

func TestNewUserFormRefusesDifferentPasswords(t *testing.T) {
	t.Parallel()
	_, office := openConsole(t)

	result := office.openPage("/console/users/-/new").submitForm("Save", fieldValues{"password": "long secret", "repeatedPassword": "long secert"})

	require.Equal(t, "The two passwords are not the same.", result.getFieldError("repeatedPassword"))
}

func TestRefusedUserFormDoesNotSendThePasswordBack(t *testing.T) {
	t.Parallel()
	_, office := openConsole(t)

	html, err := office.openPage("/console/users/-/new").submitForm("Save", fieldValues{"password": "unusual-secret"}).Html()

	require.NoError(t, err)
	require.NotContains(t, html, "unusual-secret")
}

func TestRenamedUserIsFoundWithoutAccents(t *testing.T) {
	t.Parallel()
	_, office := openConsole(t)

	openUser(office, "collector").followLink("Rename").submitForm("Save", fieldValues{"displayName": "Niccolò Neri"})

	require.Equal(t, []string{"Niccolò Neri"}, office.openPage("/console/users?search=niccolo").listTexts("tbody a"))
}

func TestRenameRefusesAnotherUsersUsername(t *testing.T) {
	t.Parallel()
	_, office := openConsole(t)

	result := openUser(office, "collector").followLink("Rename").submitForm("Save", fieldValues{"username": "Office"})

	require.Equal(t, "This is already in use.", result.getFieldError("username"))
}

func TestPasswordResetEndsThePhonesSession(t *testing.T) {
	t.Parallel()
	server, office := openConsole(t)

	resetPassword(office, "collector", "another secret")

	server.Collector.Get("/master").RequireProblem(http.StatusUnauthorized, domain.CodeTokenInvalid)
}

func TestUserSignsInWithTheResetPassword(t *testing.T) {
	t.Parallel()
	server, office := openConsole(t)

	resetPassword(office, "collector", "another secret")

	server.LogIn("collector", "another secret", "device-collector").RequireStatus(http.StatusOK)
}

func TestResettingOwnPasswordLeadsToSignIn(t *testing.T) {
	t.Parallel()
	_, office := openConsole(t)

	result := resetPassword(office, "office", "another secret")

	require.Equal(t, "Your password has been changed. Sign in with the new one.", result.getText("[role=status]"))
}

func TestDeactivatedUsersPhoneLearnsTheCause(t *testing.T) {
	t.Parallel()
	server, office := openConsole(t)

	deactivateUser(office, "collector")

	server.Collector.Get("/master").RequireProblem(http.StatusUnauthorized, domain.CodeUserDeactivated)
}

func TestReactivatedUserMustSignInAgain(t *testing.T) {
	t.Parallel()
	server, office := openConsole(t)

	deactivateUser(office, "collector").followLink("Reactivate").submitForm("Reactivate user", nil)

	server.Collector.Get("/master").RequireProblem(http.StatusUnauthorized, domain.CodeTokenInvalid)
	server.LogIn("collector", apitest.Password, "device-collector").RequireStatus(http.StatusOK)
}

func TestOfficeUserCannotDeactivateOwnAccount(t *testing.T) {
	t.Parallel()
	server, office := openConsole(t)
	server.CreateClient("colleague", domain.RoleOffice)

	result := office.openPage("/console/users/"+server.Office.Login.User.ID.String()+"/deactivate").submitForm("Deactivate user", nil)

	require.Equal(t, http.StatusConflict, result.status)
}

func TestOfficeUsersDeactivatingEachOtherLeaveOneActive(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	users := []domain.User{server.Office.Login.User, server.CreateClient("colleague", domain.RoleOffice).Login.User}
	errorCodes := make([]domain.ErrorCode, len(users))

	var group sync.WaitGroup
	for index, user := range users {
		group.Go(func() {
			errorCodes[index] = domain.GetErrorCode(server.Service.DeactivateUser(t.Context(), domain.Actor{UserID: user.ID}, users[1-index].ID))
		})
	}
	group.Wait()

	require.ElementsMatch(t, []domain.ErrorCode{"", domain.CodeStateConflict}, errorCodes)
}

func openUser(office *browser, displayName string) page {
	return office.openPage("/console/users").followLink(displayName)
}

func deactivateUser(office *browser, displayName string) page {
	return openUser(office, displayName).followLink("Deactivate").submitForm("Deactivate user", nil)
}

func resetPassword(office *browser, displayName, password string) page {
	form := openUser(office, displayName).followLink("Reset password")
	return form.submitForm("Reset password", fieldValues{"password": password, "repeatedPassword": password})
}
