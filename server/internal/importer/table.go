package importer

import (
	"errors"
	"maps"
	"slices"

	"tallyroute/server/internal/spreadsheet"
)

// Table is the sheet of a file that holds a Schema's records. It has no rows if its layout has Errors.
type Table struct {
	Schema         *Schema
	SheetName      string // Empty for a CSV file.
	IgnoredSheets  []string
	IgnoredColumns []SourceColumn
	Errors         Problems
	Warnings       Problems

	delimiter rune
	headerRow spreadsheet.Row
	bindings  []binding // In the file's order.
	rows      []spreadsheet.Row
	// missingFields are those that a new record requires and the file lacks.
	missingFields []string
}

// binding locates a Column in the file.
type binding struct {
	*Column
	source       SourceColumn
	columnNumber int
}

// ParseTable finds the header and the data rows of a CSV or XLSX file.
func ParseTable(schema *Schema, content []byte) *Table {
	table := &Table{Schema: schema}
	sheets, err := spreadsheet.ReadSheets(content, spreadsheet.Options{
		MaxRowCount: MaxRowCount + 2*maxHeaderRowIndex,
		IsHeader:    func(text string) bool { return schema.findColumn(text) != nil },
	})
	if readErr, isReadErr := errors.AsType[*spreadsheet.Error](err); isReadErr {
		table.Errors.addProblem(Problem{Cause: Cause(readErr.Cause), RowNumber: readErr.RowNumber, SourceColumn: newSourceColumn(readErr.ColumnNumber, "")})
		return table
	}
	selected, problem := schema.selectHeader(sheets)
	if problem != nil {
		table.Errors.addProblem(*problem)
		return table
	}
	for _, sheet := range sheets {
		if sheet.Name != selected.sheet.Name {
			table.IgnoredSheets = append(table.IgnoredSheets, sheet.Name)
		}
	}
	table.loadSheet(selected.sheet, selected.rowIndex)
	return table
}

// ListIDs returns the text of each readable id cell.
func (table *Table) ListIDs() []string {
	ids := make([]string, 0, len(table.rows))
	idBinding, _ := table.findBinding(idField)
	for _, row := range table.rows {
		if cell, isFilled := row.FindCell(idBinding.columnNumber); isFilled {
			if id, cause := idBinding.convertCell(cell); cause == "" {
				ids = append(ids, id)
			}
		}
	}
	return ids
}

func (table *Table) loadSheet(sheet spreadsheet.Sheet, headerRowIndex int) {
	table.SheetName, table.delimiter, table.headerRow = sheet.Name, sheet.Delimiter, sheet.Rows[headerRowIndex]
	table.checkUnknownHeaders(table.bindColumns())
	if _, hasID := table.findBinding(idField); !hasID {
		table.Errors.addProblem(Problem{Cause: CauseMissingColumn, RowNumber: table.headerRow.Number, column: table.Schema.findColumn(idField)})
	}
	if table.Errors.Count > 0 {
		return
	}

	table.checkTitleRows(sheet.Rows[:headerRowIndex])
	switch rows := table.removeTotalRows(sheet.Rows[headerRowIndex+1:]); {
	case len(rows) == 0:
		table.Errors.addProblem(Problem{Cause: CauseNoRows})
	case len(rows) > MaxRowCount:
		table.Errors.addProblem(Problem{Cause: Cause(spreadsheet.CauseTooManyRows)})
	default:
		table.rows = rows
		table.IgnoredColumns = table.listIgnoredColumns()
	}
}

// bindColumns returns the header cells that name no column.
func (table *Table) bindColumns() (unknownHeaders []spreadsheet.Cell) {
	for _, cell := range table.headerRow.Cells {
		column, source := table.Schema.findColumn(cell.Text), newSourceColumn(cell.ColumnNumber, cell.Text)
		if column == nil {
			unknownHeaders = append(unknownHeaders, cell)
		} else if first, isDuplicate := table.findBinding(column.Field); isDuplicate {
			table.Errors.addProblem(Problem{
				Cause: CauseDuplicateColumn, RowNumber: table.headerRow.Number, SourceColumn: source, column: column, detail: first.source.ColumnName,
			})
		} else {
			table.bindings = append(table.bindings, binding{column, source, cell.ColumnNumber})
		}
	}
	return unknownHeaders
}

func (table *Table) checkUnknownHeaders(unknownHeaders []spreadsheet.Cell) {
	for _, cell := range unknownHeaders {
		for _, column := range table.Schema.Columns {
			if _, isBound := table.findBinding(column.Field); !isBound && column.isSimilarHeader(cell.Text) {
				table.Errors.addProblem(Problem{
					Cause: CauseSimilarHeader, RowNumber: table.headerRow.Number, SourceColumn: newSourceColumn(cell.ColumnNumber, cell.Text), column: column,
				})
				break
			}
		}
	}
}

// checkTitleRows warns of records above the header, which a sort that includes the header leaves there.
func (table *Table) checkTitleRows(rows []spreadsheet.Row) {
	for _, row := range rows {
		if 2*len(row.Cells) > len(table.headerRow.Cells) {
			table.Warnings.addProblem(Problem{Cause: CauseRowAboveHeader, RowNumber: row.Number, Text: row.Cells[0].Text})
		}
	}
}

// listIgnoredColumns includes the columns that have values and no header.
func (table *Table) listIgnoredColumns() []SourceColumn {
	headersByNumber := map[int]string{}
	for _, row := range table.rows {
		for _, cell := range row.Cells {
			headersByNumber[cell.ColumnNumber] = ""
		}
	}
	for _, cell := range table.headerRow.Cells {
		headersByNumber[cell.ColumnNumber] = cell.Text
	}
	for _, bound := range table.bindings {
		delete(headersByNumber, bound.columnNumber)
	}
	var columns []SourceColumn
	for _, columnNumber := range slices.Sorted(maps.Keys(headersByNumber)) {
		columns = append(columns, newSourceColumn(columnNumber, headersByNumber[columnNumber]))
	}
	return columns
}

func (table *Table) findBinding(field string) (binding, bool) {
	for _, bound := range table.bindings {
		if bound.Field == field {
			return bound, true
		}
	}
	return binding{}, false
}
