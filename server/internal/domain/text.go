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

// SanitizeText replaces what IsStorableText refuses with U+FFFD.
func SanitizeText(value string) string {
	const replacement = string(utf8.RuneError)
	return strings.ReplaceAll(strings.ToValidUTF8(value, replacement), "\x00", replacement)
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
