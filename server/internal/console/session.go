package console

import (
	"net/http"
	"net/url"

	"tallyroute/server/internal/domain"
	"tallyroute/server/internal/locale"
	"tallyroute/server/internal/textform"
)

const (
	loginPath                   = rootPath + "/login"
	languageCookieMaxAgeSeconds = 365 * 24 * 60 * 60

	// unsavedFormField is the login form's hidden field for the values of a form that was submitted without a session.
	unsavedFormField = "unsavedForm"
)

var loginFailureStatuses = map[domain.ErrorCode]int{
	domain.CodeInvalidCredentials: http.StatusUnauthorized,
	domain.CodeUserDeactivated:    http.StatusUnauthorized,
	domain.CodeForbidden:          http.StatusForbidden,
	domain.CodeRateLimited:        http.StatusTooManyRequests,
}

type loginView struct {
	Form        *form
	FailureCode domain.ErrorCode
}

// unsavedFormView offers to submit Values to Path again.
type unsavedFormView struct {
	Path   string
	Values url.Values
}

func (h *handler) addSessionRoutes(routes router) {
	routes.get("/login", showLogin)
	routes.post("/login", h.logIn)
	routes.post("/logout", h.logOut)
	routes.post("/language", setLanguage)
}

// requestLogin answers a request without a valid session. The login form carries any submitted values but passwords.
func (r *request) requestLogin() error {
	err := r.parseBody(maxFormBytes)
	unsaved := r.Request.PostForm
	unsaved.Del(passwordField)
	unsaved.Del(repeatedPasswordField)
	if err != nil || len(unsaved) == 0 {
		return r.redirect(loginPath + "?" + url.Values{"next": {r.getPageURL()}}.Encode())
	}
	values := textform.Values{"next": r.Request.URL.RequestURI(), unsavedFormField: unsaved.Encode()}
	return r.renderPage(http.StatusUnauthorized, "login", loginView{Form: r.newForm(values)})
}

func showLogin(r *request) error {
	return r.renderPage(http.StatusOK, "login", loginView{Form: r.newForm(textform.Values{"next": r.Query("next")})})
}

func (h *handler) logIn(r *request) error {
	token, err := h.service.LogInBrowser(r, r.PostForm("username"), r.PostForm("password"), r.ClientIP())
	if status, isLoginFailure := loginFailureStatuses[domain.GetErrorCode(err)]; isLoginFailure {
		return r.renderPage(status, "login", loginView{Form: r.parseForm(), FailureCode: domain.GetErrorCode(err)})
	}
	if err != nil {
		return err
	}
	r.writeCookie(sessionCookie, token, 0)
	if unsaved, _ := url.ParseQuery(r.PostForm(unsavedFormField)); len(unsaved) > 0 {
		return r.renderPage(http.StatusOK, "unsaved_form", unsavedFormView{r.getReturnPath(), unsaved})
	}
	return r.redirect(r.getReturnPath())
}

func (h *handler) logOut(r *request) error {
	if err := h.service.LogOut(r, r.readCookie(sessionCookie)); err != nil {
		return err
	}
	r.writeCookie(sessionCookie, "", -1)
	return r.redirect(loginPath)
}

func setLanguage(r *request) error {
	r.writeCookie(languageCookie, locale.MatchLanguage(r.PostForm("language")).String(), languageCookieMaxAgeSeconds)
	return r.redirect(r.getReturnPath())
}
