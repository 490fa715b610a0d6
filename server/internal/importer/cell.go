package importer

import (
	"cmp"
	"regexp"
	"strings"
	"unicode"

	"github.com/shopspring/decimal"

	"tallyroute/server/internal/spreadsheet"
	"tallyroute/server/internal/textform"
)

var (
	// exactIntegerPattern matches the numbers of which a spreadsheet keeps every digit.
	exactIntegerPattern = regexp.MustCompile(`^\d{1,15}$`)
	// numericCodePattern matches a long numeric code as a spreadsheet saves it in a CSV file.
	numericCodePattern = regexp.MustCompile(`^\d([.,]\d+)?[Ee]\+\d+$`)
	exponentPattern    = regexp.MustCompile(`^[-+]?\d{1,15}([.,]\d{1,20})?[Ee][-+]?0?\d{1,2}$`)
	// accountingZeroPattern matches 0 in the accounting format.
	accountingZeroPattern = regexp.MustCompile(`^(\p{Sc} *-|- *\p{Sc})$`)
)

// convertCell returns a cell as text that textform reads in one way only, or the Cause of its refusal.
func (column *Column) convertCell(cell spreadsheet.Cell) (string, Cause) {
	switch {
	case cell.Type == spreadsheet.CellError:
		return "", CauseErrorValue
	case cell.Type == spreadsheet.CellUncalculated:
		return "", CauseUncalculated
	case cell.Type == spreadsheet.CellDate:
		return "", CauseDate
	case strings.ContainsFunc(cell.Text, isCorruptCharacter):
		return "", CauseCorruptText
	}

	switch column.valueType {
	case typeText:
		return getDisplayedText(cell), ""
	case typeCode:
		return convertCode(cell)
	case typeChoice:
		if code, isFound := column.findChoiceCode(cell.Text); isFound {
			return code, ""
		}
		return "", CauseChoice
	default:
		return column.convertNumber(cell)
	}
}

func isCorruptCharacter(character rune) bool {
	return unicode.IsControl(character) || character == unicode.ReplacementChar
}

func getDisplayedText(cell spreadsheet.Cell) string {
	if cell.Type == spreadsheet.CellPercent {
		return cell.Text + "%"
	}
	return cmp.Or(cell.MaskedText, cell.Text)
}

// convertCode refuses a code that lost characters when a spreadsheet took it for a number.
func convertCode(cell spreadsheet.Cell) (string, Cause) {
	isLossless := cell.Type == spreadsheet.CellText && !numericCodePattern.MatchString(cell.Text) ||
		cell.Type == spreadsheet.CellNumber && exactIntegerPattern.MatchString(cell.Text)
	if !isLossless {
		return "", CauseNumericCode
	}
	return getDisplayedText(cell), ""
}

func (column *Column) convertNumber(cell spreadsheet.Cell) (string, Cause) {
	text := cell.Text
	switch {
	case cell.Type == spreadsheet.CellPercent:
		text += "%"
	case cell.Type == spreadsheet.CellNumber:
		text = textform.DisambiguateDecimal(text)
	case exponentPattern.MatchString(text):
		number := decimal.RequireFromString(strings.Replace(text, ",", ".", 1))
		if column.isRounded(number) {
			return "", CauseExponent
		}
		text = textform.DisambiguateDecimal(number.String())
	case accountingZeroPattern.MatchString(text):
		text = "0"
	}
	if column.valueType == typePercent && textform.IsBareFraction(text) {
		return "", CauseFraction
	}
	return text, ""
}

// isRounded reports whether scientific notation omits the units of a meter or the cents of an amount, as 1.23457E+11 does.
func (column *Column) isRounded(number decimal.Decimal) bool {
	return !number.IsZero() && (column.valueType == typeInteger && number.Exponent() > 0 || column.valueType == typeAmount && number.Exponent() > -2)
}
