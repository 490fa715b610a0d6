package spreadsheet

import (
	"encoding/csv"
	"errors"
	"io"
	"regexp"
	"strings"
	"unicode/utf8"

	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"
)

const (
	delimiters = ",;\t|"
	// delimiterSampleBytes is the length of the prefix in which the header row is expected.
	delimiterSampleBytes = 32 << 10
)

var (
	lineEndReplacer = strings.NewReplacer("\r\n", "\n", "\r", "\n")
	// delimiterLinePattern matches the first line that tells Excel the delimiter. Excel does not count it as a row.
	delimiterLinePattern = regexp.MustCompile(`^"?(?i:sep)=([` + delimiters + `])"?\n`)
)

func readCSV(content []byte, isHeader func(string) bool, limits *quota) ([]Sheet, error) {
	text, err := decodeText(content)
	if err != nil {
		return nil, err
	}
	var sheet Sheet
	if match := delimiterLinePattern.FindStringSubmatch(text); match != nil {
		sheet.Delimiter, text = rune(match[1][0]), text[len(match[0]):]
	} else {
		sheet.Delimiter = selectDelimiter(text[:min(len(text), delimiterSampleBytes)], isHeader)
	}
	if err := sheet.appendRecords(text, limits); err != nil {
		return nil, err
	}
	return []Sheet{sheet}, nil
}

// decodeText accepts UTF-8, and UTF-16 with a byte order mark. It returns text with LF line ends.
func decodeText(content []byte) (string, error) {
	decoded, _, err := transform.Bytes(unicode.BOMOverride(transform.Nop), content)
	if err != nil {
		return "", &Error{Cause: CauseNotUnicode}
	}
	text := lineEndReplacer.Replace(string(decoded))
	lineNumber := 0
	for line := range strings.Lines(text) {
		lineNumber++
		// A NUL in the first line marks a binary file, or UTF-16 without a byte order mark.
		if !utf8.ValidString(line) || lineNumber == 1 && strings.ContainsRune(line, 0) {
			return "", &Error{Cause: CauseNotUnicode, RowNumber: lineNumber}
		}
	}
	return text, nil
}

// selectDelimiter returns the delimiter that splits one line of sample into the most headers.
func selectDelimiter(sample string, isHeader func(string) bool) rune {
	bestDelimiter, bestHeaderCount := rune(delimiters[0]), 0
	for line := range strings.Lines(sample) {
		for _, delimiter := range delimiters {
			headerCount := 0
			for field := range strings.SplitSeq(line, string(delimiter)) {
				if isHeader(field) {
					headerCount++
				}
			}
			if headerCount > bestHeaderCount {
				bestDelimiter, bestHeaderCount = delimiter, headerCount
			}
		}
	}
	return bestDelimiter
}

func (sheet *Sheet) appendRecords(text string, limits *quota) error {
	reader := newCSVReader(text, sheet.Delimiter)
	for rowNumber := 1; ; rowNumber++ {
		startOffset := reader.InputOffset()
		record, err := reader.Read()
		if errors.Is(err, io.EOF) {
			return nil
		}
		source := text[startOffset:reader.InputOffset()]
		rowNumber += len(source) - len(strings.TrimLeft(source, "\n")) // The reader skips empty lines.

		// LazyQuotes accepts `Bar "Sport"`. On the whole file, it would merge the rows after an unclosed quote.
		if errors.Is(err, csv.ErrBareQuote) {
			recordReader := newCSVReader(source, sheet.Delimiter)
			recordReader.LazyQuotes = true
			record, err = recordReader.Read()
		}
		if err != nil {
			return &Error{Cause: CauseUnbalancedQuote, RowNumber: rowNumber, ColumnNumber: len(record) + 1}
		}
		if err := sheet.appendRow(convertRecord(rowNumber, record), limits); err != nil {
			return err
		}
	}
}

func newCSVReader(text string, delimiter rune) *csv.Reader {
	reader := csv.NewReader(strings.NewReader(text))
	reader.Comma, reader.FieldsPerRecord, reader.ReuseRecord = delimiter, -1, true
	reader.TrimLeadingSpace = delimiter != '\t' // It would also trim the tab after an empty field.
	return reader
}

func convertRecord(rowNumber int, record []string) Row {
	row := Row{Number: rowNumber, FieldCount: len(record)}
	for index, field := range record {
		// Exports write ="007" to make Excel keep the leading zeros.
		if quoted, isTextFormula := strings.CutPrefix(field, `="`); isTextFormula && strings.HasSuffix(quoted, `"`) {
			field = strings.TrimSuffix(quoted, `"`)
		}
		row.appendCell(index+1, newTextCell(field))
	}
	return row
}
