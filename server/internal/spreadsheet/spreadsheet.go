// Package spreadsheet reads the cells of a CSV or XLSX file.
package spreadsheet

import (
	"bytes"
	"io"
	"slices"
)

// The size of the largest file that ReadSheets accepts.
const (
	MaxFileMegabytes = 20
	MaxFileBytes     = MaxFileMegabytes << 20
)

// maxCellCount bounds the memory that one file can take.
const maxCellCount = 5_000_000

var (
	zipSignature = []byte("PK\x03\x04")
	// compoundFileSignature starts an .xls file, and also a password-protected .xlsx file.
	compoundFileSignature = []byte("\xd0\xcf\x11\xe0")
)

// CellType says how to interpret Cell.Text.
type CellType uint8

// The cell types. A CSV file has CellText and CellError only.
const (
	CellText         CellType = iota
	CellNumber                // Text has a decimal point and no grouping.
	CellPercent               // As CellNumber: Text is "50" for a cell that displays 50%.
	CellDate                  // A date or a time, without Text.
	CellError                 // Text is a value such as #N/A.
	CellUncalculated          // A formula without a cached value.
)

// Cell is a cell that is not blank.
type Cell struct {
	ColumnNumber int // 1 is column A.
	Type         CellType
	Text         string
	MaskedText   string // What a CellNumber displays under a format such as 00000, if it has one.
}

// Row is a row that is not blank.
type Row struct {
	Number     int    // As a spreadsheet program displays it.
	Cells      []Cell // In column order.
	FieldCount int    // Of a CSV record, with its blank fields; 0 in a worksheet.
	IsHidden   bool
}

// Sheet is a worksheet or a CSV file.
type Sheet struct {
	Name      string // Empty for a CSV file.
	Delimiter rune   // 0 for a worksheet.
	Rows      []Row  // None for a hidden worksheet.
}

// Options describes the file that the caller expects.
type Options struct {
	// MaxRowCount limits the rows of all sheets together.
	MaxRowCount int
	// IsHeader recognizes a column's header. The header row determines a CSV file's delimiter.
	IsHeader func(text string) bool
}

// ReadContent stops one byte after MaxFileBytes, which is enough for ReadSheets to refuse the file.
func ReadContent(file io.Reader) ([]byte, error) {
	return io.ReadAll(io.LimitReader(file, MaxFileBytes+1))
}

// ReadSheets returns the sheets of content, whose first bytes determine its format. Every error is an *Error.
func ReadSheets(content []byte, options Options) ([]Sheet, error) {
	limits := &quota{rowCount: options.MaxRowCount, cellCount: maxCellCount}
	switch {
	case len(content) > MaxFileBytes:
		return nil, &Error{Cause: CauseFileTooLarge}
	case bytes.HasPrefix(content, compoundFileSignature):
		return nil, &Error{Cause: CauseUnsupportedFormat}
	case bytes.HasPrefix(content, zipSignature):
		return readXLSX(content, limits)
	default:
		return readCSV(content, options.IsHeader, limits)
	}
}

// FindCell reports false for a blank cell.
func (row Row) FindCell(columnNumber int) (Cell, bool) {
	if index, isFound := row.searchCells(columnNumber); isFound {
		return row.Cells[index], true
	}
	return Cell{}, false
}

func (row Row) searchCells(columnNumber int) (index int, isFound bool) {
	return slices.BinarySearchFunc(row.Cells, columnNumber, func(cell Cell, target int) int { return cell.ColumnNumber - target })
}

func (row *Row) appendCell(columnNumber int, cell Cell) {
	if cell.Type != CellText || cell.Text != "" {
		cell.ColumnNumber = columnNumber
		row.Cells = append(row.Cells, cell)
	}
}

// quota is the number of rows and cells that a file can still add.
type quota struct {
	rowCount, cellCount int
}

func (q *quota) consumeCounts(rowCount, cellCount int) error {
	q.rowCount -= rowCount
	q.cellCount -= cellCount
	switch {
	case q.rowCount < 0:
		return &Error{Cause: CauseTooManyRows}
	case q.cellCount < 0:
		return &Error{Cause: CauseContentTooLarge}
	default:
		return nil
	}
}

func (sheet *Sheet) appendRow(row Row, limits *quota) error {
	if len(row.Cells) == 0 {
		return nil
	}
	sheet.Rows = append(sheet.Rows, row)
	return limits.consumeCounts(1, len(row.Cells))
}
