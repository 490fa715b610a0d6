package spreadsheet

import (
	"archive/zip"
	"encoding/xml"
	"errors"
	"io"
	"regexp"
	"strconv"
	"strings"
)

// maxUncompressedBytes limits the parts that are read from one archive.
const maxUncompressedBytes = 200 << 20

// escapePattern matches a UTF-16 code unit that XML cannot hold, such as _x000D_.
var escapePattern = regexp.MustCompile(`_x[0-9A-Fa-f]{4}_`)

// archive is the zip container of an XLSX file.
type archive struct {
	files          map[string]*zip.File // by path in lower case, since part names are case-insensitive
	remainingBytes uint64
}

func newArchive(reader *zip.Reader) archive {
	files := make(map[string]*zip.File, len(reader.File))
	for _, file := range reader.File {
		files[strings.ToLower(strings.ReplaceAll(file.Name, `\`, "/"))] = file
	}
	return archive{files: files, remainingBytes: maxUncompressedBytes}
}

// readPart passes one part to read. archive/zip fails on a part that exceeds its declared size.
func (a *archive) readPart(path string, read func(part io.Reader) error) error {
	file, exists := a.files[strings.ToLower(path)]
	if !exists {
		return errCorrupt
	}
	if file.UncompressedSize64 > a.remainingBytes {
		return &Error{Cause: CauseContentTooLarge}
	}
	a.remainingBytes -= file.UncompressedSize64
	part, err := file.Open()
	if err != nil {
		return err
	}
	return errors.Join(read(part), part.Close())
}

func (a *archive) decodePart(path string, target any) error {
	return a.readPart(path, func(part io.Reader) error { return xml.NewDecoder(part).Decode(target) })
}

// visitElements streams a part. visit can consume the element's content from decoder.
func (a *archive) visitElements(path string, visit func(decoder *xml.Decoder, element xml.StartElement) error) error {
	return a.readPart(path, func(part io.Reader) error {
		for decoder := xml.NewDecoder(part); ; {
			token, err := decoder.Token()
			if errors.Is(err, io.EOF) {
				return nil
			}
			if element, isStart := token.(xml.StartElement); isStart {
				err = visit(decoder, element)
			}
			if err != nil {
				return err
			}
		}
	})
}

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
