package spreadsheet

import (
	"encoding/xml"
	"regexp"
	"strconv"
	"strings"
)

// escapePattern matches a UTF-16 code unit that XML cannot hold, such as _x000D_.
var escapePattern = regexp.MustCompile(`_x[0-9A-Fa-f]{4}_`)

// elementContent is the content of a cell or of a shared string.
type elementContent struct {
	text       string
	hasValue   bool
	hasFormula bool
}

// readElementContent consumes the current element. It joins the runs of rich text, without phonetic guides.
func readElementContent(decoder *xml.Decoder) (elementContent, error) {
	var content elementContent
	var text strings.Builder
	isInValue := false
	for depth := 1; depth > 0; {
		token, err := decoder.Token()
		switch token := token.(type) {
		case xml.StartElement:
			name := token.Name.Local
			isInValue = name == "v" || name == "t"
			content.hasValue = content.hasValue || isInValue
			content.hasFormula = content.hasFormula || name == "f"
			if name == "rPh" {
				err = decoder.Skip()
			} else {
				depth++
			}
		case xml.EndElement:
			isInValue = false
			depth--
		case xml.CharData:
			if isInValue {
				text.Write(token)
			}
		}
		if err != nil {
			return content, err
		}
	}
	content.text = unescapeText(text.String())
	return content, nil
}

func unescapeText(text string) string {
	if !strings.Contains(text, "_x") {
		return text
	}
	return escapePattern.ReplaceAllStringFunc(text, func(escape string) string {
		codeUnit, _ := strconv.ParseUint(escape[2:6], 16, 16) // escapePattern matched four hexadecimal digits.
		return string(rune(codeUnit))
	})
}

// getAttribute returns "" for a missing attribute.
func getAttribute(element xml.StartElement, name string) string {
	for _, attribute := range element.Attr {
		if attribute.Name.Local == name {
			return attribute.Value
		}
	}
	return ""
}
