package main

import (
	"fmt"
	"strconv"
	"strings"

	"github.com/spf13/cobra"

	"tallyroute/server/internal/importer"
	"tallyroute/server/internal/locale"
)

// printPlannedRows prints a line such as `changed "V001" taxRatePct=20->24.8` for each row.
func printPlannedRows(command *cobra.Command, rows []importer.PlannedRow) error {
	for _, row := range rows {
		changes, err := row.DiffFields()
		if err != nil {
			return err
		}
		words := []string{string(row.Outcome), strconv.Quote(row.ID)}
		for _, change := range changes {
			value := formatJSONValue(change.To)
			if row.Outcome == importer.OutcomeChanged {
				value = formatJSONValue(change.From) + "->" + value
			}
			words = append(words, change.Field+"="+value)
		}
		if row.OpeningDebtCents != 0 {
			words = append(words, fmt.Sprintf("openingDebtCents=%d", row.OpeningDebtCents))
		}
		command.Println(strings.Join(words, " "))
	}
	return nil
}

func formatJSONValue(value any) string {
	switch value := value.(type) {
	case nil:
		return "null"
	case float64:
		return strconv.FormatFloat(value, 'f', -1, 64)
	default:
		return fmt.Sprintf("%#v", value)
	}
}

// printImportProblems writes to standard error.
func printImportProblems(command *cobra.Command, table *importer.Table) {
	for _, name := range table.IgnoredSheets {
		command.PrintErrf("ignored sheet %q\n", name)
	}
	for _, column := range table.IgnoredColumns {
		command.PrintErrln("ignored", formatSourceColumn(column))
	}
	printProblems(command, "warning", table.Warnings)
	printProblems(command, "error", table.Errors)
}

func printProblems(command *cobra.Command, severity string, problems importer.Problems) {
	for _, problem := range problems.Listed {
		location := severity
		if problem.RowNumber > 0 {
			location += fmt.Sprintf(" in row %d", problem.RowNumber)
		}
		if problem.ColumnName != "" {
			location += ", " + formatSourceColumn(problem.SourceColumn)
		}
		if problem.Text != "" {
			location += fmt.Sprintf(", value %q", problem.Text)
		}
		command.PrintErrf("%s: %s\n", location, problem.TranslateCause(locale.Default))
	}
	if unlistedCount := problems.CountUnlisted(); unlistedCount > 0 {
		command.PrintErrf("%ss not listed: %d\n", severity, unlistedCount)
	}
}

func formatSourceColumn(column importer.SourceColumn) string {
	if column.Header == "" {
		return "column " + column.ColumnName
	}
	return fmt.Sprintf("column %s %q", column.ColumnName, column.Header)
}
