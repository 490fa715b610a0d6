package main

import (
	"errors"
	"fmt"
	"os"

	"github.com/spf13/cobra"

	"tallyroute/server/internal/domain"
	"tallyroute/server/internal/importer"
	"tallyroute/server/internal/locale"
	"tallyroute/server/internal/spreadsheet"
)

func newImportCommand() *cobra.Command {
	var isDryRun bool
	command := &cobra.Command{
		Use:   "import venues|machines FILE",
		Short: "Create and update venues or machines from a CSV or XLSX file, all or nothing",
		Args: func(command *cobra.Command, args []string) error {
			if len(args) != 2 {
				return fmt.Errorf("usage: %s", command.UseLine())
			}
			return nil
		},
		RunE: func(command *cobra.Command, args []string) error {
			table, err := readImportTable(args[0], args[1])
			if err != nil {
				return err
			}
			return runApplication(command, func(app application) error { return runImport(command, app, table, isDryRun) })
		},
	}
	command.Flags().BoolVar(&isDryRun, "dry-run", false, "print the values that each row would set, and write nothing")
	return command
}

func readImportTable(schemaName, path string) (*importer.Table, error) {
	schema, err := importer.FindSchema(schemaName)
	if err != nil {
		return nil, err
	}
	file, err := os.Open(path)
	if err != nil {
		return nil, err
	}
	content, err := spreadsheet.ReadContent(file)
	if err := errors.Join(err, file.Close()); err != nil {
		return nil, err
	}
	return importer.ParseTable(schema, content), nil
}

func runImport(command *cobra.Command, app application, table *importer.Table, isDryRun bool) (err error) {
	var plan *importer.Plan
	if isDryRun {
		plan, err = app.service.PreviewImport(command.Context(), table)
	} else {
		plan, err = app.service.ImportTable(command.Context(), domain.Actor{}, table, locale.Default.Translate("field.openingDebt"))
	}
	if err != nil {
		return err
	}
	printImportProblems(command, plan.Table)
	if plan.Errors.Count > 0 {
		return fmt.Errorf("nothing was imported (errors: %d)", plan.Errors.Count)
	}

	summary := fmt.Sprintf("%s: %d new, %d changed, %d unchanged.", table.Schema.Name, plan.Counts.New, plan.Counts.Changed, plan.Counts.Unchanged)
	if !isDryRun {
		command.Println("Imported", summary)
		return nil
	}
	if err := printPlannedRows(command, plan.Rows); err != nil {
		return err
	}
	command.Println("Dry run of", summary, "Nothing was written.")
	return nil
}
