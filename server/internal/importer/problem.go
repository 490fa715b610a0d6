package importer

import (
	"cmp"
	"slices"
	"strings"

	"github.com/xuri/excelize/v2"

	"tallyroute/server/internal/domain"
	"tallyroute/server/internal/locale"
	"tallyroute/server/internal/spreadsheet"
)

const (
	maxListedProblemCount = 100
	maxExcerptLength      = 60
)

// Cause selects the message "import.problem.<Cause>". Every spreadsheet.Cause is also one.
type Cause string

// The causes of errors.
const (
	CauseNoHeader         Cause = "noHeader"
	CauseNoRows           Cause = "noRows"
	CauseOtherEntity      Cause = "otherEntity"
	CauseSeveralSheets    Cause = "severalSheets"
	CauseMissingColumn    Cause = "missingColumn"
	CauseIncompleteRecord Cause = "incompleteRecord"
	CauseDuplicateColumn  Cause = "duplicateColumn"
	CauseSimilarHeader    Cause = "similarHeader"
	CauseExtraFields      Cause = "extraFields"
	CauseMissingFields    Cause = "missingFields"
	CauseDuplicateID      Cause = "duplicateId"
	CauseUnknownVenue     Cause = "unknownVenue"
	CauseErrorValue       Cause = "errorValue"
	CauseUncalculated     Cause = "uncalculated"
	CauseDate             Cause = "date"
	CauseCorruptText      Cause = "corruptText"
	CauseNumericCode      Cause = "numericCode"
	CauseExponent         Cause = "exponent"
	CauseFraction         Cause = "fraction"
	CauseChoice           Cause = "choice"
	CauseBrokenRule       Cause = "brokenRule" // Its message is that of the domain.Rule.
)

// The causes of warnings.
const (
	CauseHiddenRow            Cause = "hiddenRow"
	CauseTotalRow             Cause = "totalRow"
	CauseRowAboveHeader       Cause = "rowAboveHeader"
	CauseSimilarID            Cause = "similarId"
	CauseChangeMachineTerms   Cause = "changeMachineTerms"
	CauseIgnoredOpeningDebt   Cause = "ignoredOpeningDebt"
	CauseIgnoredOpeningMeters Cause = "ignoredOpeningMeters"
)

// Problem is an error or a warning. The fields that locate it are empty when it concerns a whole row or file.
type Problem struct {
	Cause     Cause
	RowNumber int
	SourceColumn
	Text string // The start of the cell's text.

	column     *Column // The column that the message names.
	detail     string  // The message's own argument, such as the first row of a duplicate.
	fieldError domain.FieldError
}

// SourceColumn is a column of the file.
type SourceColumn struct {
	ColumnName string // Such as "C".
	Header     string
}

// Problems holds the first problems of a file, and counts them all.
type Problems struct {
	Listed []Problem
	Count  int
}

// TranslateCause says what is wrong and how to correct it.
func (p Problem) TranslateCause(l *locale.Locale) string {
	if p.Cause == CauseBrokenRule {
		return l.TranslateFieldError(p.fieldError)
	}
	arguments := []any{"Detail", p.detail, "MaxRows", l.FormatNumber(MaxRowCount), "MaxMegabytes", spreadsheet.MaxFileMegabytes}
	if p.column != nil {
		arguments = append(arguments, "Label", p.column.GetLabel(l), "Choices", strings.Join(p.column.ListChoiceLabels(l), ", "))
	}
	return l.Translate("import.problem."+string(p.Cause), arguments...)
}

// CountUnlisted returns the number of problems after those that are listed.
func (problems *Problems) CountUnlisted() int {
	return problems.Count - len(problems.Listed)
}

func (problems *Problems) addProblem(problem Problem) {
	if problems.Count++; problems.Count <= maxListedProblemCount {
		problem.Text = truncateText(problem.Text)
		problems.Listed = append(problems.Listed, problem)
		slices.SortStableFunc(problems.Listed, compareLocations)
	}
}

func compareLocations(first, second Problem) int {
	return cmp.Or(first.RowNumber-second.RowNumber, len(first.ColumnName)-len(second.ColumnName), cmp.Compare(first.ColumnName, second.ColumnName))
}

func newSourceColumn(columnNumber int, header string) SourceColumn {
	name, _ := excelize.ColumnNumberToName(columnNumber) // Empty for 0, and beyond a worksheet's last column.
	return SourceColumn{ColumnName: name, Header: truncateText(header)}
}

func truncateText(text string) string {
	if characters := []rune(text); len(characters) > maxExcerptLength {
		return string(characters[:maxExcerptLength]) + "…"
	}
	return text
}
