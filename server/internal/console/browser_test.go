package console_test

import (
	"net/http"
	"net/http/cookiejar"
	"net/http/httptest"
	"net/url"
	"strings"
	"testing"

	"github.com/PuerkitoBio/goquery"
	"github.com/stretchr/testify/require"

	"tallyroute/server/internal/apitest"
)

// browser follows redirects and keeps cookies.
type browser struct {
	t       *testing.T
	client  *http.Client
	baseURL string
}

// page is a loaded HTML page.
type page struct {
	*goquery.Document
	browser *browser
	status  int
	header  http.Header
	url     *url.URL
}

// fieldValues is the text to enter in each field, by name. "" clears a checkbox.
type fieldValues map[string]string

func newBrowser(t *testing.T, server *apitest.Server) *browser {
	t.Helper()
	httpServer := httptest.NewServer(server.Router)
	t.Cleanup(httpServer.Close)
	jar, err := cookiejar.New(nil)
	require.NoError(t, err)
	return &browser{t: t, client: &http.Client{Jar: jar}, baseURL: httpServer.URL}
}

// openConsole starts a server, and signs its office user in.
func openConsole(t *testing.T) (*apitest.Server, *browser) {
	t.Helper()
	server := apitest.NewServer(t)
	office := newBrowser(t, server)
	require.Equal(t, http.StatusOK, office.signIn("office", apitest.Password).status)
	return server, office
}

func (b *browser) signIn(username, password string) page {
	b.t.Helper()
	return b.openPage("/console/login").submitForm("Sign in", fieldValues{"username": username, "password": password})
}

func (b *browser) openPage(path string) page {
	b.t.Helper()
	return b.sendRequest(b.newRequest(http.MethodGet, path, nil))
}

func (b *browser) newRequest(method, path string, body url.Values) *http.Request {
	b.t.Helper()
	request, err := http.NewRequestWithContext(b.t.Context(), method, b.baseURL+path, strings.NewReader(body.Encode()))
	require.NoError(b.t, err)
	request.Header.Set("Content-Type", "application/x-www-form-urlencoded")
	return request
}

func (b *browser) sendRequest(request *http.Request) page {
	b.t.Helper()
	response, err := b.client.Do(request)
	require.NoError(b.t, err)
	document, err := goquery.NewDocumentFromReader(response.Body)
	require.NoError(b.t, err)
	require.NoError(b.t, response.Body.Close())
	return page{Document: document, browser: b, status: response.StatusCode, header: response.Header, url: response.Request.URL}
}

func (p page) followLink(label string) page {
	p.browser.t.Helper()
	return p.browser.openPage(p.resolveURL(p.findByText("a", label).AttrOr("href", "")).RequestURI())
}

// submitForm presses a button, with changes applied to the values that its form shows.
func (p page) submitForm(buttonLabel string, changes fieldValues) page {
	p.browser.t.Helper()
	button := p.findByText("button", buttonLabel)
	form := button.Closest("form")
	values := readFormValues(form)
	if name, hasName := button.Attr("name"); hasName {
		values.Set(name, button.AttrOr("value", ""))
	}
	for name, text := range changes {
		require.NotZero(p.browser.t, form.Find("[name='"+name+"']").Length(), "the form has no field %q", name)
		values.Set(name, text)
	}

	action := p.resolveURL(form.AttrOr("action", ""))
	if form.AttrOr("method", "get") == "get" {
		return p.browser.openPage(action.EscapedPath() + "?" + values.Encode())
	}
	return p.browser.sendRequest(p.browser.newRequest(http.MethodPost, action.RequestURI(), values))
}

func (p page) getText(selector string) string {
	return collapseSpaces(p.Find(selector).Text())
}

func (p page) listTexts(selector string) []string {
	return p.Find(selector).Map(func(_ int, element *goquery.Selection) string { return collapseSpaces(element.Text()) })
}

// listUndatedRows returns the text of each table row under selector, without its first cell, the date.
func (p page) listUndatedRows(selector string) []string {
	return p.Find(selector + " tbody tr").Map(func(_ int, row *goquery.Selection) string {
		cells := row.Children().Map(func(_ int, cell *goquery.Selection) string { return cell.Text() })
		return collapseSpaces(strings.Join(cells[1:], " "))
	})
}

func (p page) getFieldValue(name string) string {
	return readFormValues(p.Find("main")).Get(name)
}

func (p page) getFieldError(name string) string {
	return p.getText("#field-" + name + "-help .field-error")
}

func (p page) findByText(selector, text string) *goquery.Selection {
	p.browser.t.Helper()
	matches := p.Find(selector).FilterFunction(func(_ int, element *goquery.Selection) bool {
		return collapseSpaces(element.Text()) == text
	})
	require.NotZero(p.browser.t, matches.Length(), "no %s has the text %q in: %s", selector, text, p.getText("body"))
	return matches.First()
}

func (p page) resolveURL(reference string) *url.URL {
	p.browser.t.Helper()
	resolved, err := p.url.Parse(reference)
	require.NoError(p.browser.t, err)
	return resolved
}

func readFormValues(form *goquery.Selection) url.Values {
	values := url.Values{}
	for _, control := range form.Find("input[name], select[name], textarea[name]").EachIter() {
		name := control.AttrOr("name", "")
		switch {
		case control.Is("select"):
			values.Add(name, control.Find("option[selected]").AttrOr("value", control.Find("option").AttrOr("value", "")))
		case control.Is("textarea"):
			values.Add(name, control.Text())
		case !control.Is("[type=checkbox], [type=radio]") || control.Is("[checked]"):
			values.Add(name, control.AttrOr("value", ""))
		}
	}
	return values
}

func collapseSpaces(text string) string {
	return strings.Join(strings.Fields(text), " ")
}
