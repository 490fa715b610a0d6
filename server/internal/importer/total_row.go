package importer

import (
	"regexp"
	"slices"

	"tallyroute/server/internal/spreadsheet"
)

var totalLabelPattern = regexp.MustCompile(`(?i)^((grand |sub-?)?total[eis]?|sum|somma)($|[ :])`)

// removeTotalRows leaves a warning for each row that it removes.
func (table *Table) removeTotalRows(rows []spreadsheet.Row) []spreadsheet.Row {
	return slices.DeleteFunc(rows, func(row spreadsheet.Row) bool {
		label, isTotal := table.findTotalLabel(row)
		if isTotal {
			table.Warnings.addProblem(Problem{Cause: CauseTotalRow, RowNumber: row.Number, Text: label})
		}
		return isTotal
	})
}

// findTotalLabel recognizes a row with a label such as "Total", and with no other id, text or choice.
func (table *Table) findTotalLabel(row spreadsheet.Row) (label string, isTotal bool) {
	var candidates []spreadsheet.Cell
	for _, bound := range table.bindings {
		cell, isFilled := row.FindCell(bound.columnNumber)
		if isFilled && slices.Contains([]valueType{typeText, typeCode, typeChoice}, bound.valueType) {
			if len(candidates) > 0 {
				return "", false
			}
			candidates = append(candidates, cell)
		}
	}
	if len(candidates) == 0 {
		candidates = row.Cells
	}
	for _, cell := range candidates {
		if totalLabelPattern.MatchString(cell.Text) {
			return cell.Text, true
		}
	}
	return "", false
}
