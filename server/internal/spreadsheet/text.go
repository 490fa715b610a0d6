package spreadsheet

import (
	"regexp"
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"
)

// invisibleCharacters are the soft hyphen, the zero-width spaces and the direction marks that pasted text carries.
const invisibleCharacters = "\u00ad\u200b\u200e\u200f\u202a\u202c\u2060\ufeff"

// errorValuePattern matches the error values of Excel and LibreOffice, in English and Italian.
var errorValuePattern = regexp.MustCompile(
	`^(#(N/[AD]|DIV/0!|(NAME|NOME)\?|(REF|RIF|VALUE|VALORE|NUM|NULLO?|SPILL|ESPANSIONE|CALC)!|##+)|Err:5\d\d)$`)

// newTextCell returns text on one line, in NFC, with plain spaces and none around it.
func newTextCell(text string) Cell {
	text = norm.NFC.String(strings.TrimSpace(strings.Map(normalizeCharacter, text)))
	if errorValuePattern.MatchString(text) {
		return Cell{Type: CellError, Text: text}
	}
	return Cell{Type: CellText, Text: text}
}

func normalizeCharacter(character rune) rune {
	switch {
	case character == '\r', character > unicode.MaxASCII && strings.ContainsRune(invisibleCharacters, character):
		return -1
	case unicode.IsSpace(character):
		return ' '
	default:
		return character
	}
}
