package spreadsheet

import (
	"slices"
	"strconv"
	"strings"

	"github.com/shopspring/decimal"
	"github.com/xuri/nfp"
)

// Digits beyond these limits are the rounding error of binary floating point.
const (
	maxSignificantDigits = 15
	maxDecimals          = 8
)

// digitPlaceholder stands for one digit in numberFormat.mask. XML text cannot contain it.
const digitPlaceholder = "\x00"

type stylesPart struct {
	CustomFormats []struct {
		ID   int    `xml:"numFmtId,attr"`
		Code string `xml:"formatCode,attr"`
	} `xml:"numFmts>numFmt"`
	CellStyles []struct {
		FormatID int `xml:"numFmtId,attr"`
	} `xml:"cellXfs>xf"`
}

// numberFormat is the part of a cell's format that changes what its number means. The zero value is General.
type numberFormat struct {
	isDate         bool
	isScaled       bool   // It displays 0.5 as 50%.
	hasPercentSign bool   // Also as a literal, which displays 50 as 50%.
	mask           string // Of a format that has zeros and literals only, such as 00000 or "V"000.
}

func (book *workbook) readNumberFormats(path string) error {
	var part stylesPart
	if err := book.decodePart(path, &part); err != nil {
		return err
	}
	customFormats := map[int]numberFormat{}
	for _, custom := range part.CustomFormats {
		customFormats[custom.ID] = parseFormatCode(custom.Code)
	}
	book.numberFormats = map[string]numberFormat{}
	for index, style := range part.CellStyles {
		format, isCustom := customFormats[style.FormatID]
		if !isCustom {
			format = getBuiltInFormat(style.FormatID)
		}
		book.numberFormats[strconv.Itoa(index)] = format
	}
	return nil
}

// getBuiltInFormat follows ECMA-376, part 1, 18.8.30.
func getBuiltInFormat(id int) numberFormat {
	isPercent := id == 9 || id == 10
	isDate := id >= 14 && id <= 22 || id >= 27 && id <= 36 || id >= 45 && id <= 47 || id >= 50 && id <= 58
	return numberFormat{isDate: isDate, isScaled: isPercent, hasPercentSign: isPercent}
}

// parseFormatCode reads the section of code that formats positive numbers.
func parseFormatCode(code string) numberFormat {
	var format numberFormat
	parser := nfp.NumberFormatParser()
	sections := parser.Parse(code)
	if len(sections) == 0 {
		return format
	}
	var mask strings.Builder
	isMask := true
	for _, token := range sections[0].Items {
		switch token.TType {
		case nfp.TokenTypeZeroPlaceHolder:
			mask.WriteString(strings.Repeat(digitPlaceholder, len(token.TValue)))
		case nfp.TokenTypeLiteral:
			mask.WriteString(token.TValue)
		case nfp.TokenTypeDateTimes, nfp.TokenTypeElapsedDateTimes:
			// After digits, these are the letters of an unquoted unit, as in 0.00 EUR.
			format.isDate = format.isDate || !strings.Contains(mask.String(), digitPlaceholder)
			isMask = false
		case nfp.TokenTypePercent:
			format.isScaled = true
		default:
			isMask = isMask && slices.Contains([]string{nfp.TokenTypeAlignment, nfp.TokenTypeColor}, token.TType)
		}
	}
	format.hasPercentSign = format.isScaled || strings.Contains(mask.String(), "%")
	if isMask && strings.Contains(mask.String(), digitPlaceholder) {
		format.mask = strings.TrimSpace(mask.String())
	}
	return format
}

func (format numberFormat) convertNumber(rawValue string) (Cell, error) {
	if format.isDate {
		return Cell{Type: CellDate}, nil
	}
	value, err := strconv.ParseFloat(rawValue, 64)
	if err != nil {
		return Cell{}, err
	}
	number, err := decimal.NewFromString(strconv.FormatFloat(value, 'g', maxSignificantDigits, 64))
	if err != nil {
		return Cell{Type: CellError, Text: rawValue}, nil // NaN or an infinity.
	}
	if number.Exponent() < -maxDecimals {
		number = number.Round(maxDecimals)
	}
	if format.isScaled {
		number = number.Shift(2)
	}

	cell := Cell{Type: CellNumber, Text: number.String()}
	if format.hasPercentSign {
		cell.Type = CellPercent
	} else if format.mask != "" && number.IsInteger() && !number.IsNegative() {
		cell.MaskedText = applyMask(format.mask, cell.Text)
	}
	return cell, nil
}

// applyMask pads digits with zeros to the mask's placeholders. The first placeholder takes any excess digits.
func applyMask(mask, digits string) string {
	placeholderCount := strings.Count(mask, digitPlaceholder)
	digits = strings.Repeat("0", max(placeholderCount-len(digits), 0)) + digits
	for ; placeholderCount > 0; placeholderCount-- {
		length := len(digits) - placeholderCount + 1
		mask, digits = strings.Replace(mask, digitPlaceholder, digits[:length], 1), digits[length:]
	}
	return mask
}
