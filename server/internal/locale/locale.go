// Package locale translates the office's messages and formats values for its users.
package locale

import (
	"embed"
	"fmt"
	"io/fs"
	"time"

	"github.com/nicksnyder/go-i18n/v2/i18n"
	"golang.org/x/text/language"
	"golang.org/x/text/message"

	"tallyroute/server/internal/domain"
)

// Languages lists the supported languages, the default first.
var Languages = []language.Tag{language.English, language.Italian}

var (
	//go:embed messages/*.json
	messageFiles    embed.FS
	bundle          = mustLoadBundle()
	languageMatcher = language.NewMatcher(Languages)
)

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

// Translate returns a message. arguments alternates names and values; "Count" selects the plural form.
// It panics for an unknown messageID, which is a programming error.
func (l *Locale) Translate(messageID string, arguments ...any) string {
	data := make(map[any]any, len(arguments)/2)
	for index := 0; index < len(arguments); index += 2 {
		data[arguments[index]] = arguments[index+1]
	}
	return l.localizer.MustLocalize(&i18n.LocalizeConfig{MessageID: messageID, TemplateData: data, PluralCount: data["Count"]})
}

// HasMessage reports whether Translate knows messageID.
func (l *Locale) HasMessage(messageID string) bool {
	_, err := l.localizer.Localize(&i18n.LocalizeConfig{MessageID: messageID})
	return err == nil
}

// TranslateValue returns the message "<messagePrefix>.<value>", or value itself if there is none.
func (l *Locale) TranslateValue(messagePrefix, value string) string {
	if messageID := messagePrefix + "." + value; l.HasMessage(messageID) {
		return l.Translate(messageID)
	}
	return value
}

// TranslateFieldError explains to a user what is wrong with a field.
func (l *Locale) TranslateFieldError(fieldError domain.FieldError) string {
	return l.Translate("rule."+string(fieldError.Rule), "Min", l.FormatNumber(fieldError.Min), "Max", l.FormatNumber(fieldError.Max))
}

func mustLoadBundle() *i18n.Bundle {
	loaded := i18n.NewBundle(Languages[0])
	paths, err := fs.Glob(messageFiles, "messages/*.json")
	if err != nil {
		panic(err)
	}
	for _, path := range paths {
		if _, err := loaded.LoadMessageFileFS(messageFiles, path); err != nil {
			panic(fmt.Errorf("load %s: %w", path, err))
		}
	}
	return loaded
}
