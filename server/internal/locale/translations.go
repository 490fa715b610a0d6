package locale

import (
	"embed"
	"fmt"
	"io/fs"

	"github.com/nicksnyder/go-i18n/v2/i18n"
	"golang.org/x/text/language"

	"tallyroute/server/internal/domain"
)

type messageKey struct {
	language  language.Tag
	messageID string
}

var (
	//go:embed messages/*.json
	messageFiles embed.FS
	// messageTexts answers the calls without arguments, which lists and exports make for every row.
	bundle, messageTexts = mustLoadMessages()
)

// Translate returns a message. arguments alternates names and values; "Count" selects the plural form.
// It panics for an unknown messageID, which is a programming error.
func (l *Locale) Translate(messageID string, arguments ...any) string {
	if text, exists := messageTexts[messageKey{l.Language, messageID}]; exists && len(arguments) == 0 {
		return text
	}
	data := make(map[any]any, len(arguments)/2)
	for index := 0; index < len(arguments); index += 2 {
		data[arguments[index]] = arguments[index+1]
	}
	return l.localizer.MustLocalize(&i18n.LocalizeConfig{MessageID: messageID, TemplateData: data, PluralCount: data["Count"]})
}

// HasMessage reports whether Translate knows messageID.
func (l *Locale) HasMessage(messageID string) bool {
	_, exists := messageTexts[messageKey{l.Language, messageID}]
	return exists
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

// ListTranslations returns a message without arguments in each of Languages.
func ListTranslations(messageID string) []string {
	translations := make([]string, len(Languages))
	for index, tag := range Languages {
		translations[index] = i18n.NewLocalizer(bundle, tag.String()).MustLocalize(&i18n.LocalizeConfig{MessageID: messageID})
	}
	return translations
}

func mustLoadMessages() (*i18n.Bundle, map[messageKey]string) {
	loaded, texts := i18n.NewBundle(Languages[0]), map[messageKey]string{}
	paths, err := fs.Glob(messageFiles, "messages/*.json")
	if err != nil {
		panic(err)
	}
	for _, path := range paths {
		file, err := loaded.LoadMessageFileFS(messageFiles, path)
		if err != nil {
			panic(fmt.Errorf("load %s: %w", path, err))
		}
		for _, message := range file.Messages {
			texts[messageKey{file.Tag, message.ID}] = message.Other
		}
	}
	return loaded, texts
}
