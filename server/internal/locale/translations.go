package locale

import (
	"github.com/nicksnyder/go-i18n/v2/i18n"

	"tallyroute/server/internal/domain"
)

// Default is the default language in EUR and UTC, for text without amounts or times.
var Default = mustCreateDefault()

// ListTranslations returns a message without arguments in each of Languages.
func ListTranslations(messageID string) []string {
	translations := make([]string, len(Languages))
	for index, tag := range Languages {
		translations[index] = i18n.NewLocalizer(bundle, tag.String()).MustLocalize(&i18n.LocalizeConfig{MessageID: messageID})
	}
	return translations
}

func mustCreateDefault() *Locale {
	created, err := New(Languages[0], domain.Company{CompanyInput: domain.CompanyInput{Currency: "EUR", TimeZone: "UTC"}})
	if err != nil {
		panic(err)
	}
	return created
}
