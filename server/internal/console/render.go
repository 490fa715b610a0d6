package console

import (
	"bytes"
	"embed"
	"fmt"
	"html/template"
	"strings"
	"sync"

	"tallyroute/server/internal/domain"
	"tallyroute/server/internal/locale"
)

//go:embed templates
var templateFiles embed.FS

// layoutView is the data of templates/layout.html. A page's own templates receive Page.
type layoutView struct {
	Language       string
	Actor          domain.Actor
	Sections       []section
	CurrentSection string
	PageURL        string
	Notice         string
	Page           any
}

// templateCache holds each page parsed once for each locale, since its functions are bound to the locale.
type templateCache struct {
	templatesByKey sync.Map
}

// renderPage sends templates/pages/<pageName>.html, which defines "title" and "content",
// and optionally "subtitle", "actions", "head" and "publicFooter".
func (r *request) renderPage(status int, pageName string, view any) error {
	page, err := r.templates.getTemplate(pageName, r.locale, r.company.Currency)
	if err != nil {
		return err
	}
	layout := layoutView{
		Language: r.locale.Language.String(), Actor: r.actor, Sections: sections,
		PageURL: r.getPageURL(), Notice: r.readCookie(noticeCookie), Page: view,
	}
	for _, section := range sections {
		if strings.HasPrefix(r.Request.URL.Path, section.Path) {
			layout.CurrentSection = section.Name
		}
	}

	var body bytes.Buffer
	if err := page.ExecuteTemplate(&body, "layout.html", layout); err != nil {
		return fmt.Errorf("render page %q: %w", pageName, err)
	}
	if layout.Notice != "" {
		r.writeCookie(noticeCookie, "", -1)
	}
	r.Data(status, "text/html; charset=utf-8", body.Bytes())
	return nil
}

func (cache *templateCache) getTemplate(pageName string, l *locale.Locale, currency string) (*template.Template, error) {
	key := [...]string{pageName, l.Language.String(), l.Location.String(), currency}
	if cached, ok := cache.templatesByKey.Load(key); ok {
		return cached.(*template.Template), nil
	}
	page, err := template.New(pageName).Funcs(buildTemplateFuncs(l)).
		ParseFS(templateFiles, "templates/layout.html", "templates/partials/*.html", "templates/pages/"+pageName+".html")
	if err != nil {
		return nil, fmt.Errorf("parse page %q: %w", pageName, err)
	}
	cache.templatesByKey.Store(key, page)
	return page, nil
}

func buildTemplateFuncs(l *locale.Locale) template.FuncMap {
	return template.FuncMap{
		"t":              l.Translate,
		"formatMoney":    l.FormatMoney,
		"formatNumber":   l.FormatNumber,
		"formatPercent":  l.FormatPercent,
		"formatDay":      l.FormatDay,
		"formatDate":     l.FormatDate,
		"formatDateTime": l.FormatDateTime,
		"formatMeter":    func(value int64) string { return l.FormatNumber(value) }, // also takes a *int64
		"countDays":      l.CountDays,
		"getLocale":      func() *locale.Locale { return l },
		"describeCash":   func(cents int64) cashDifference { return describeDifference(l, cents) },
		"formatLocation": formatLocation,
		"buildPath":      buildPath,
		"negate":         func(cents int64) int64 { return -cents },
	}
}
