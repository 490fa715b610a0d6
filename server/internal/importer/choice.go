package importer

import (
	"slices"

	"tallyroute/server/internal/locale"
	"tallyroute/server/internal/textform"
)

// choice is one value of a typeChoice column.
type choice struct {
	code      string
	messageID string
	names     []string // by normalizeName
}

var booleanChoices = []choice{
	newChoice(textform.TextTrue, "import.yes", append(locale.ListTranslations("status.active"), "vero", "1", "y", "s")...),
	newChoice("false", "import.no", append(locale.ListTranslations("status.inactive"), "falso", "0", "n")...),
}

func newChoice(code, messageID string, aliases ...string) choice {
	return choice{code, messageID, normalizeNames(slices.Concat([]string{code}, locale.ListTranslations(messageID), aliases))}
}

func buildChoices[Code ~string](messagePrefix string, codes []Code) []choice {
	choices := make([]choice, len(codes))
	for index, code := range codes {
		choices[index] = newChoice(string(code), messagePrefix+"."+string(code))
	}
	return choices
}

// ListChoiceLabels returns nothing for a column without choices.
func (column *Column) ListChoiceLabels(l *locale.Locale) []string {
	var labels []string
	for _, choice := range column.choices {
		labels = append(labels, l.Translate(choice.messageID))
	}
	return labels
}

func (column *Column) findChoiceCode(text string) (code string, isFound bool) {
	name := normalizeName(text)
	for _, choice := range column.choices {
		if slices.Contains(choice.names, name) {
			return choice.code, true
		}
	}
	return "", false
}
