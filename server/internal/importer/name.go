package importer

import (
	"strings"
	"unicode"

	"tallyroute/server/internal/domain"
	"tallyroute/server/internal/locale"
)

// normalizeName reduces a header or a choice to its letters and digits, in lower case and without diacritics.
func normalizeName(text string) string {
	return strings.Map(func(character rune) rune {
		if unicode.IsLetter(character) || unicode.IsDigit(character) {
			return character
		}
		return -1
	}, domain.NormalizeSearchText(text))
}

func normalizeNames(texts []string) []string {
	names := make([]string, len(texts))
	for index, text := range texts {
		names[index] = normalizeName(text)
	}
	return names
}

// listFieldNames returns a field's label in each language, and its name with and without the suffix "Pct".
func listFieldNames(field string) []string {
	return append(locale.ListTranslations("field."+field), field, strings.TrimSuffix(field, "Pct"))
}
