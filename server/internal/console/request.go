package console

import (
	"context"
	"net/http"
	"net/url"
	"path"
	"strings"

	"github.com/gin-gonic/gin"

	"tallyroute/server/internal/domain"
	"tallyroute/server/internal/locale"
)

const (
	sessionCookie  = "tallyroute_session"
	languageCookie = "tallyroute_language"
	noticeCookie   = "tallyroute_notice"
)

// request is one console request. It is also the context.Context of the services that it calls.
type request struct {
	*gin.Context
	ctx       context.Context
	actor     domain.Actor // The zero value on a public page.
	company   domain.Company
	locale    *locale.Locale
	templates *templateCache
}

func (r *request) selectLocale(company domain.Company) (err error) {
	r.locale, err = locale.New(locale.MatchLanguage(r.readCookie(languageCookie), r.GetHeader("Accept-Language")), company)
	return err
}

func (r *request) redirect(location string) error {
	r.Redirect(http.StatusSeeOther, location)
	return nil
}

// redirectWithNotice shows a message once, at the top of the next page.
func (r *request) redirectWithNotice(location, messageID string, arguments ...any) error {
	r.writeCookie(noticeCookie, r.locale.Translate(messageID, arguments...), 0)
	return r.redirect(location)
}

// readCookie returns "" for a missing cookie.
func (r *request) readCookie(name string) string {
	value, _ := r.Cookie(name)
	return value
}

// writeCookie sets a cookie for the browser session if maxAgeSeconds is 0, and deletes it if negative.
func (r *request) writeCookie(name, value string, maxAgeSeconds int) {
	// Origin reveals HTTPS also when a proxy terminates TLS.
	isHTTPS := r.Request.TLS != nil || strings.HasPrefix(r.GetHeader("Origin"), "https://")
	r.SetCookieData(&http.Cookie{
		Name: name, Value: url.QueryEscape(value), Path: rootPath, MaxAge: maxAgeSeconds,
		HttpOnly: true, Secure: isHTTPS, SameSite: http.SameSiteLaxMode,
	})
}

// getReturnPath returns the "next" parameter if it is a console page, and the start page otherwise.
func (r *request) getReturnPath() string {
	next, err := url.Parse(r.Request.FormValue("next"))
	if err != nil || !isConsolePath(next.Path) || !isConsolePath(path.Clean(next.Path)) {
		return rootPath
	}
	return next.RequestURI()
}

// getPageURL returns a URL that shows the current page again. After a POST, that is the form's page.
func (r *request) getPageURL() string {
	if r.Request.Method == http.MethodGet {
		return r.Request.URL.RequestURI()
	}
	return r.Request.Referer()
}

func (r *request) newNotFoundError() error {
	return domain.Errorf(domain.CodeNotFound, "no page has path=%q", r.Request.URL.Path)
}

func isConsolePath(urlPath string) bool {
	return strings.HasPrefix(urlPath+"/", rootPath+"/")
}

// buildPath joins segments under /console. It escapes them, because an id can contain a slash.
func buildPath(segments ...string) string {
	escaped := []string{rootPath}
	for _, segment := range segments {
		escaped = append(escaped, url.PathEscape(segment))
	}
	return strings.Join(escaped, "/")
}
