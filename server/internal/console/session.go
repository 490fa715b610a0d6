package console

import (
	"net/http"

	"tallyroute/server/internal/domain"
	"tallyroute/server/internal/locale"
)

const (
	loginPath                   = rootPath + "/login"
	languageCookieMaxAgeSeconds = 365 * 24 * 60 * 60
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

func (h *handler) addSessionRoutes(routes router) {
	routes.get("/login", showLogin)
	routes.post("/login", h.logIn)
	routes.post("/logout", h.logOut)
	routes.post("/language", setLanguage)
}

func showLogin(r *request) error {
	return r.renderPage(http.StatusOK, "login", loginView{Form: r.newForm(nil)})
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
