package importer

import (
	"slices"
	"strings"

	"tallyroute/server/internal/spreadsheet"
)

// maxHeaderRowIndex limits the title rows above the header.
const maxHeaderRowIndex = 50

// headerRank orders the sheets of a workbook by how well they fit a Schema.
type headerRank int

const (
	rankNone     headerRank = iota
	rankPartial             // The id alone, or other columns without it.
	rankUpdate              // The id and another column.
	rankComplete            // Every required column.
)

// header is the row of a sheet that names the most columns of a Schema.
type header struct {
	sheet    spreadsheet.Sheet
	rowIndex int
	fields   map[string]bool
}

// selectHeader returns the header of the one sheet that holds the schema's records.
func (schema *Schema) selectHeader(sheets []spreadsheet.Sheet) (header, *Problem) {
	var best header
	var bestSheetNames []string
	bestRank, missingCause := rankNone, CauseNoRows
	for _, sheet := range sheets {
		candidate := schema.findHeader(sheet)
		rank := schema.rankHeader(candidate)
		switch {
		case hasBetterSchema(candidate, rank):
			missingCause = CauseOtherEntity
		case rank == rankNone && len(sheet.Rows) > 0 && missingCause == CauseNoRows:
			missingCause = CauseNoHeader
		case rank > bestRank:
			best, bestRank, bestSheetNames = candidate, rank, []string{sheet.Name}
		case rank == bestRank:
			bestSheetNames = append(bestSheetNames, sheet.Name)
		}
	}
	if bestRank == rankNone {
		return header{}, &Problem{Cause: missingCause}
	}
	if len(bestSheetNames) > 1 {
		return header{}, &Problem{Cause: CauseSeveralSheets, detail: strings.Join(bestSheetNames, ", ")}
	}
	return best, nil
}

func (schema *Schema) findHeader(sheet spreadsheet.Sheet) header {
	best := header{sheet: sheet}
	for rowIndex, row := range sheet.Rows[:min(len(sheet.Rows), maxHeaderRowIndex+1)] {
		fields := map[string]bool{}
		for _, cell := range row.Cells {
			if column := schema.findColumn(cell.Text); column != nil {
				fields[column.Field] = true
			}
		}
		if len(fields) > len(best.fields) {
			best.rowIndex, best.fields = rowIndex, fields
		}
	}
	return best
}

func (schema *Schema) rankHeader(candidate header) headerRank {
	hasID, hasSeveralFields := candidate.fields[idField], len(candidate.fields) > 1
	switch {
	case !slices.ContainsFunc(schema.Columns, func(column *Column) bool { return column.IsRequired && !candidate.fields[column.Field] }):
		return rankComplete
	case hasID && hasSeveralFields:
		return rankUpdate
	case hasID || hasSeveralFields:
		return rankPartial
	default:
		return rankNone
	}
}

// hasBetterSchema reports whether the sheet fits another entity better. Both have an id and percentages.
func hasBetterSchema(candidate header, rank headerRank) bool {
	return slices.ContainsFunc(Schemas, func(other *Schema) bool {
		otherHeader := other.findHeader(candidate.sheet)
		return len(otherHeader.fields) > max(len(candidate.fields), 1) && other.rankHeader(otherHeader) >= rank
	})
}
