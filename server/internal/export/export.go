// Package export writes tables as CSV and XLSX, one row at a time.
//
// A cell is a string, an int64, a Cents or a time.Time, which is written in its own time zone.
// A string never becomes a formula, a number or a date in a spreadsheet.
package export

import "strconv"

// Cents is a cell that holds an amount with two decimals.
type Cents int64

func (cents Cents) formatDecimal(decimalSeparator string) string {
	sign, units, fraction := "", cents/100, cents%100
	if cents < 0 {
		sign, units, fraction = "-", -units, -fraction
	}
	return sign + strconv.FormatInt(int64(units), 10) + decimalSeparator + strconv.Itoa(int(fraction/10)) + strconv.Itoa(int(fraction%10))
}
