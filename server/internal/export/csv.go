package export

import (
	"bufio"
	"encoding/csv"
	"fmt"
	"io"
	"regexp"
	"strings"
	"time"

	"tallyroute/server/internal/locale"
)

const (
	byteOrderMark = "\uFEFF" // Without it, Excel reads the file in the system's code page.

	separators           = ",;\r\n"
	maxFormulaTextLength = 255 // Excel's limit for a string literal
	monthNamePattern     = `(?:jan|gen|feb|mar|apr|ma[yg]|ju[nl]|giu|lug|aug|ago|se[pt]|o[ct]t|nov|d[ei]c)[a-z]*`
)

var (
	formulaPattern = regexp.MustCompile(`^(?:[\t\r\n]|\s*[=+\-@])`)
	// innerFormulaPattern matches where a formula would start if Excel split the file on the other separator.
	innerFormulaPattern = regexp.MustCompile(`([` + separators + `])("*[=+\-@])`)
	// convertiblePattern matches what Excel could read as a number, a date, a time or a boolean, such as 007, 1E5 or MAR-01.
	convertiblePattern = regexp.MustCompile(
		`(?i)^(?:(?:` + monthNamePattern + `)?[^\pL"]*\d(?:[^\pL"]|e|[ap]m?|` + monthNamePattern + `)*|true|false|vero|falso)$`)
)

// CSVWriter writes UTF-8 CSV for an Excel that has the given decimal separator.
type CSVWriter struct {
	writer           *csv.Writer
	decimalSeparator string
}

// NewCSVWriter starts a file with headers. A decimal comma makes the field separator a semicolon.
func NewCSVWriter(output io.Writer, decimalSeparator string, headers []string) (*CSVWriter, error) {
	buffer := bufio.NewWriter(output) // csv.NewWriter adopts a bufio.Writer instead of wrapping it.
	if _, err := buffer.WriteString(byteOrderMark); err != nil {
		return nil, err
	}
	writer := csv.NewWriter(buffer)
	writer.UseCRLF = true
	if decimalSeparator == "," {
		writer.Comma = ';'
	}
	return &CSVWriter{writer, decimalSeparator}, writer.Write(headers)
}

// WriteRow appends one row.
func (w *CSVWriter) WriteRow(cells []any) error {
	record := make([]string, len(cells))
	for index, cell := range cells {
		switch value := cell.(type) {
		case string:
			record[index] = protectText(value)
		case Cents:
			record[index] = locale.FormatCents(int64(value), w.decimalSeparator)
		case time.Time:
			record[index] = value.Format(time.DateTime)
		default:
			record[index] = fmt.Sprint(value)
		}
	}
	return w.writer.Write(record)
}

// Flush writes the buffered rows.
func (w *CSVWriter) Flush() error {
	w.writer.Flush()
	return w.writer.Error()
}

// protectText works around the lack of types in CSV, where quotes do not stop Excel from converting a field.
// The ="…" form displays exactly, and is used only for text that has no quote.
func protectText(text string) string {
	if strings.ContainsAny(text, separators) {
		text = innerFormulaPattern.ReplaceAllString(text, "$1'$2")
	}
	switch {
	case text == "":
		return text
	case formulaPattern.MatchString(text):
		return "'" + text
	case !convertiblePattern.MatchString(text):
		return text
	case len(text) > maxFormulaTextLength:
		return "'" + text
	default:
		return `="` + text + `"`
	}
}
