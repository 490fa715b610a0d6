package domain

import (
	"strings"
	"unicode"
	"unicode/utf8"

	"golang.org/x/text/unicode/norm"
)

// IsStorableText reports whether a PostgreSQL text column accepts value.
func IsStorableText(value string) bool {
	return utf8.ValidString(value) && !strings.ContainsRune(value, 0)
}

// NormalizeSearchText joins values in lower case, without diacritics or control characters.
func NormalizeSearchText(values ...string) string {
	return strings.Map(func(character rune) rune {
		if unicode.In(character, unicode.Mn, unicode.Cc) {
			return -1
		}
		return unicode.ToLower(character)
	}, norm.NFD.String(strings.Join(values, " ")))
}
