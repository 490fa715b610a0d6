package importer

import (
	"iter"
	"slices"
	"strconv"

	"tallyroute/server/internal/domain"
	"tallyroute/server/internal/spreadsheet"
	"tallyroute/server/internal/textform"
)

// record is one data row as the text of its fields. Its problems go to its table.
type record struct {
	table *Table
	row   spreadsheet.Row
	id    string
	// values lacks the fields that keep their stored value or take their default.
	values        textform.Values
	invalidFields []string
}

// readRecords reports the cells that cannot be read, and skips the rows whose cells may be shifted.
func (table *Table) readRecords() iter.Seq[*record] {
	return func(yield func(*record) bool) {
		rowNumbersByID := make(map[string]int, len(table.rows))
		for _, row := range table.rows {
			if !table.checkFieldCount(row) {
				continue
			}
			if row.IsHidden {
				table.Warnings.addProblem(Problem{Cause: CauseHiddenRow, RowNumber: row.Number})
			}
			current := table.convertRow(row)
			if firstRowNumber, isDuplicate := rowNumbersByID[current.id]; isDuplicate {
				current.addError(idField, Problem{Cause: CauseDuplicateID, detail: strconv.Itoa(firstRowNumber)})
			} else if current.id != "" {
				rowNumbersByID[current.id] = row.Number
			}
			if !yield(current) {
				return
			}
		}
	}
}

// checkFieldCount reports whether the fields of a CSV row line up with the header.
func (table *Table) checkFieldCount(row spreadsheet.Row) bool {
	if table.delimiter == 0 {
		return true
	}
	// In a comma-separated file, even a blank extra field can come from an unquoted decimal comma.
	headerFieldCount := table.headerRow.FieldCount
	if row.Cells[len(row.Cells)-1].ColumnNumber > headerFieldCount || table.delimiter == ',' && row.FieldCount > headerFieldCount {
		table.Errors.addProblem(Problem{Cause: CauseExtraFields, RowNumber: row.Number, SourceColumn: newSourceColumn(headerFieldCount+1, "")})
		return false
	}
	for _, bound := range table.bindings {
		if bound.columnNumber > row.FieldCount {
			table.Errors.addProblem(Problem{Cause: CauseMissingFields, RowNumber: row.Number, SourceColumn: bound.source})
			return false
		}
	}
	return true
}

func (table *Table) convertRow(row spreadsheet.Row) *record {
	r := &record{table: table, row: row, values: make(textform.Values, len(table.bindings))}
	for _, bound := range table.bindings {
		if cell, isFilled := row.FindCell(bound.columnNumber); isFilled {
			var cause Cause
			if r.values[bound.Field], cause = bound.convertCell(cell); cause != "" {
				r.addError(bound.Field, Problem{Cause: cause})
			}
		} else if bound.defaultText == "" {
			r.values[bound.Field] = ""
		}
	}
	r.id = r.values[idField]
	return r
}

// addFieldErrors reports the fields that validation errors name.
func (r *record) addFieldErrors(errs ...error) {
	for _, err := range errs {
		for _, fieldError := range domain.GetFieldErrors(err) {
			r.addError(fieldError.Field, Problem{Cause: CauseBrokenRule, fieldError: fieldError})
		}
	}
}

// addError reports the first error of each field, and a missing column once for the whole file.
func (r *record) addError(field string, problem Problem) {
	if slices.Contains(r.invalidFields, field) {
		return
	}
	r.invalidFields = append(r.invalidFields, field)
	if _, isBound := r.table.findBinding(field); isBound {
		r.table.Errors.addProblem(r.locateProblem(field, problem))
	} else if !slices.Contains(r.table.missingFields, field) {
		r.table.missingFields = append(r.table.missingFields, field)
		r.table.Errors.addProblem(Problem{Cause: CauseIncompleteRecord, RowNumber: r.row.Number, Text: r.id, column: r.table.Schema.findColumn(field)})
	}
}

func (r *record) addWarning(field string, problem Problem) {
	r.table.Warnings.addProblem(r.locateProblem(field, problem))
}

func (r *record) locateProblem(field string, problem Problem) Problem {
	bound, _ := r.table.findBinding(field)
	cell, _ := r.row.FindCell(bound.columnNumber)
	problem.RowNumber, problem.SourceColumn, problem.Text, problem.column = r.row.Number, bound.source, getDisplayedText(cell), bound.Column
	return problem
}

func (r *record) isValid() bool {
	return len(r.invalidFields) == 0
}
