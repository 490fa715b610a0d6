package importer

import (
	"slices"
	"strings"
	"unicode"

	"github.com/agnivade/levenshtein"

	"tallyroute/server/internal/locale"
)

// maxTypoDistance is the edit distance of two wrong letters, or of one transposition.
const maxTypoDistance = 2

type valueType int

const (
	typeText valueType = iota
	typeCode           // Text whose every character counts, such as a leading zero.
	typeChoice
	typePercent
	typeMultiplier
	typeInteger
	typeAmount
)

// Column is one field of a Schema.
type Column struct {
	Field      string
	IsRequired bool // For a new record.

	valueType valueType
	isRowName bool
	choices   []choice
	// defaultText is a new record's value. If it is set, a blank cell counts as a missing column.
	defaultText string
	// aliases are accepted as headers, besides the field's name and labels.
	aliases []string
	// headers is every accepted header, normalized.
	headers []string
	// similarHeaders is set for a column that affects money. When the file lacks the column,
	// one of these headers or a misspelling is an error, so that its values are not dropped.
	similarHeaders []string
}

// GetLabel returns the header that a template has.
func (column *Column) GetLabel(l *locale.Locale) string {
	return l.Translate("field." + column.Field)
}

// isSimilarHeader reports whether the column affects money, and header probably means it.
func (column *Column) isSimilarHeader(header string) bool {
	if len(column.similarHeaders) == 0 {
		return false
	}
	name := normalizeName(header)
	return slices.Contains(column.similarHeaders, name) || slices.ContainsFunc(column.headers, func(accepted string) bool {
		isTypo := len(name) <= len(accepted)+maxTypoDistance && levenshtein.ComputeDistance(name, accepted) <= maxTypoDistance
		return isTypo || hasLeadingWords(header, accepted)
	})
}

// hasLeadingWords reports whether the first words of text normalize to name, as in "Opening debt 2026".
func hasLeadingWords(text, name string) bool {
	for word := range strings.FieldsFuncSeq(text, func(character rune) bool { return !unicode.IsLetter(character) }) {
		var isPrefix bool
		if name, isPrefix = strings.CutPrefix(name, normalizeName(word)); !isPrefix || name == "" {
			return isPrefix
		}
	}
	return false
}
