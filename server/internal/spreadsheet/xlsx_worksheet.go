package spreadsheet

import (
	"cmp"
	"encoding/xml"
	"errors"
	"slices"
	"strconv"
	"strings"

	"github.com/xuri/excelize/v2"
)

// worksheetReader fills sheet from the elements of one worksheet.
type worksheetReader struct {
	book         *workbook
	limits       *quota
	sheet        Sheet
	row          Row // The row being read.
	columnNumber int // Of the last cell read in row.
	mergedRanges []string
}

func (r *worksheetReader) readWorksheet(path string) error {
	if err := r.book.streamElements(path, r.readElement); err != nil {
		return err
	}
	if err := r.sheet.appendRow(r.row, r.limits); err != nil {
		return err
	}
	for _, mergedRange := range r.mergedRanges {
		if err := r.fillMergedRange(mergedRange); err != nil {
			return err
		}
	}
	return nil
}

func (r *worksheetReader) readElement(decoder *xml.Decoder, element xml.StartElement) error {
	switch element.Name.Local {
	case "row":
		return r.startRow(element)
	case "c":
		return r.readCell(decoder, element)
	case "mergeCell":
		r.mergedRanges = append(r.mergedRanges, getAttribute(element, "ref"))
	}
	return nil
}

func (r *worksheetReader) startRow(element xml.StartElement) (err error) {
	rowNumber := r.row.Number + 1
	if reference := getAttribute(element, "r"); reference != "" {
		rowNumber, err = strconv.Atoi(reference)
	}
	if err != nil || rowNumber <= r.row.Number {
		return errCorrupt
	}
	previousRow, hidden := r.row, getAttribute(element, "hidden")
	r.row = Row{Number: rowNumber, IsHidden: hidden == "1" || hidden == "true", Cells: make([]Cell, 0, len(previousRow.Cells))}
	r.columnNumber = 0
	return r.sheet.appendRow(previousRow, r.limits)
}

func (r *worksheetReader) readCell(decoder *xml.Decoder, element xml.StartElement) (err error) {
	columnNumber := r.columnNumber + 1
	if reference := getAttribute(element, "r"); reference != "" {
		columnNumber, _, err = excelize.CellNameToCoordinates(reference)
	}
	if err != nil || columnNumber <= r.columnNumber || columnNumber > excelize.MaxColumns {
		return errCorrupt
	}
	r.columnNumber = columnNumber

	content, err := readElementContent(decoder)
	if err != nil {
		return err
	}
	cell, err := r.book.convertCell(element, content)
	r.row.appendCell(columnNumber, cell)
	return err
}

// fillMergedRange repeats a merged cell, such as "B2:B5", in each of its rows that is not blank.
func (r *worksheetReader) fillMergedRange(mergedRange string) error {
	firstCell, lastCell, _ := strings.Cut(mergedRange, ":")
	columnNumber, firstRowNumber, firstErr := excelize.CellNameToCoordinates(firstCell)
	_, lastRowNumber, lastErr := excelize.CellNameToCoordinates(cmp.Or(lastCell, firstCell))
	rows := r.sheet.Rows
	firstIndex, isFound := slices.BinarySearchFunc(rows, firstRowNumber, func(row Row, target int) int { return row.Number - target })
	if err := errors.Join(firstErr, lastErr); err != nil || !isFound {
		return err
	}
	cell, hasValue := rows[firstIndex].FindCell(columnNumber)
	for index := firstIndex + 1; hasValue && index < len(rows) && rows[index].Number <= lastRowNumber; index++ {
		if cellIndex, isFilled := rows[index].searchCells(columnNumber); isFilled {
			rows[index].Cells[cellIndex] = cell // LibreOffice keeps the values that a merge hides.
		} else {
			rows[index].Cells = slices.Insert(rows[index].Cells, cellIndex, cell)
		}
		if err := r.limits.consumeCounts(0, 1); err != nil {
			return err
		}
	}
	return nil
}

func (book *workbook) convertCell(element xml.StartElement, content elementContent) (Cell, error) {
	valueType := cmp.Or(getAttribute(element, "t"), "n")
	if content.hasFormula && !book.hasCachedValue(valueType, content) {
		return Cell{Type: CellUncalculated}, nil
	}
	if content.text == "" {
		return Cell{}, nil
	}
	switch valueType {
	case "n":
		return book.numberFormats[cmp.Or(getAttribute(element, "s"), "0")].convertNumber(content.text)
	case "s":
		index, err := strconv.Atoi(content.text)
		if err != nil || index < 0 || index >= len(book.sharedStrings) {
			return Cell{}, errCorrupt
		}
		return newTextCell(book.sharedStrings[index]), nil
	case "b":
		value, err := strconv.ParseBool(content.text)
		return Cell{Text: strings.ToUpper(strconv.FormatBool(value))}, err
	case "d":
		return Cell{Type: CellDate}, nil
	case "e":
		return Cell{Type: CellError, Text: content.text}, nil
	default:
		return newTextCell(content.text), nil
	}
}

// hasCachedValue reports whether a formula's result was saved. A library that calculates nothing
// writes no value, an empty one, or 0 with a request to calculate when the file is opened.
func (book *workbook) hasCachedValue(valueType string, content elementContent) bool {
	if valueType == "str" {
		return content.hasValue
	}
	return content.text != "" && (content.text != "0" || !book.Calculation.IsPending)
}
