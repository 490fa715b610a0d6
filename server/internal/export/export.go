// Package export writes tables as CSV and XLSX, one row at a time.
//
// A cell is a string, an int64, a Cents or a time.Time, which is written in its own time zone.
// A string never becomes a formula, a number or a date in a spreadsheet.
package export

// Cents is a cell that holds an amount with two decimals.
type Cents int64
