// Package locale translates the office's messages and formats values for its users.
package locale

import (
	"fmt"
	"time"

	"github.com/nicksnyder/go-i18n/v2/i18n"
	"golang.org/x/text/language"
	"golang.org/x/text/message"

	"tallyroute/server/internal/domain"
)

// Languages lists the supported languages, the default first.
var Languages = []language.Tag{language.English, language.Italian}

var languageMatcher = language.NewMatcher(Languages)

// Default is the default language in EUR and UTC, for text without amounts or times.
var Default = mustCreateDefault()

// Locale is a language with the company's currency and time zone. It is safe for concurrent use.
type Locale struct {
	Language language.Tag
	Location *time.Location

	currencySymbol string
	localizer      *i18n.Localizer
	printer        *message.Printer
}

// MatchLanguage returns the supported language that best fits preferences,
// each of which is a language tag or an Accept-Language header.
func MatchLanguage(preferences ...string) language.Tag {
	_, index := language.MatchStrings(languageMatcher, preferences...)
	return Languages[index]
}

// New returns the Locale of company in one of Languages.
func New(tag language.Tag, company domain.Company) (*Locale, error) {
	location, err := time.LoadLocation(company.TimeZone)
	if err != nil {
		return nil, fmt.Errorf("load timeZone=%q: %w", company.TimeZone, err)
	}
	printer := message.NewPrinter(tag)
	currencySymbol, err := getCurrencySymbol(printer, company.Currency)
	if err != nil {
		return nil, err
	}
	return &Locale{
		Language: tag, Location: location,
		currencySymbol: currencySymbol, localizer: i18n.NewLocalizer(bundle, tag.String()), printer: printer,
	}, nil
}

func mustCreateDefault() *Locale {
	created, err := New(Languages[0], domain.Company{CompanyInput: domain.CompanyInput{Currency: "EUR", TimeZone: "UTC"}})
	if err != nil {
		panic(err)
	}
	return created
}
