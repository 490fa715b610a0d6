package importer_test

import (
	"archive/zip"
	"bytes"
	"fmt"
	"io"
	"testing"

	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"
	"golang.org/x/text/language"

	"tallyroute/server/internal/domain"
	"tallyroute/server/internal/importer"
	"tallyroute/server/internal/locale"
)

const (
	venueHeader   = "id,name,managerSharePct,taxRatePct"
	machineHeader = "id,code,kind,meterMultiplier"
	sheetName     = "Sheet1"
)

// formattedNumber is a numeric cell with a built-in format id or a custom format code.
type formattedNumber struct {
	value  float64
	format any
}

// uncachedFormula is a cell with a formula and no cached value.
type uncachedFormula string

func planVenues[Content string | []byte](content Content) *importer.Plan {
	return importer.PlanVenues(importer.ParseTable(importer.Venues, []byte(content)), importer.StoredVenues{})
}

// planMachines plans against a database that has the venues 0001 and 0002 only.
func planMachines[Content string | []byte](content Content) *importer.Plan {
	stored := importer.StoredMachines{AllVenueIDs: []string{"0002", "0001"}}
	return importer.PlanMachines(importer.ParseTable(importer.Machines, []byte(content)), stored)
}

func requireValid(t *testing.T, plan *importer.Plan) *importer.Plan {
	t.Helper()
	require.Empty(t, describeProblems(t, plan.Errors))
	return plan
}

// describeProblems returns text such as "C2 fraction" for each problem, and requires its message in each language.
func describeProblems(t *testing.T, problems importer.Problems) []string {
	t.Helper()
	var descriptions []string
	for _, problem := range problems.Listed {
		for _, tag := range locale.Languages {
			require.NotContains(t, problem.TranslateCause(newLocale(t, tag)), "<no value>")
		}
		description := string(problem.Cause)
		if problem.RowNumber > 0 {
			description = fmt.Sprintf("%s%d %s", problem.ColumnName, problem.RowNumber, problem.Cause)
		}
		descriptions = append(descriptions, description)
	}
	return descriptions
}

func newLocale(t *testing.T, tag language.Tag) *locale.Locale {
	t.Helper()
	created, err := locale.New(tag, domain.Company{CompanyInput: domain.CompanyInput{Currency: "EUR", TimeZone: "UTC"}})
	require.NoError(t, err)
	return created
}

func newWorkbook(t testing.TB, rows ...[]any) *excelize.File {
	t.Helper()
	workbook := excelize.NewFile()
	t.Cleanup(func() { require.NoError(t, workbook.Close()) })
	fillSheet(t, workbook, sheetName, rows...)
	return workbook
}

// newVenueWorkbook puts rows under the header of the required columns and openingDebt.
func newVenueWorkbook(t testing.TB, rows ...[]any) *excelize.File {
	t.Helper()
	return newWorkbook(t, append([][]any{{"id", "name", "managerSharePct", "taxRatePct", "openingDebt"}}, rows...)...)
}

func fillSheet(t testing.TB, workbook *excelize.File, sheet string, rows ...[]any) {
	t.Helper()
	_, err := workbook.NewSheet(sheet)
	require.NoError(t, err)
	for rowIndex, row := range rows {
		for columnIndex, value := range row {
			cellName, err := excelize.CoordinatesToCellName(columnIndex+1, rowIndex+1)
			require.NoError(t, err)
			setCell(t, workbook, sheet, cellName, value)
		}
	}
}

func setCell(t testing.TB, workbook *excelize.File, sheet, cellName string, value any) {
	t.Helper()
	switch value := value.(type) {
	case uncachedFormula:
		require.NoError(t, workbook.SetCellFormula(sheet, cellName, string(value)))
	case formattedNumber:
		var style excelize.Style
		if code, isCustom := value.format.(string); isCustom {
			style.CustomNumFmt = &code
		} else {
			style.NumFmt = value.format.(int)
		}
		styleID, err := workbook.NewStyle(&style)
		require.NoError(t, err)
		require.NoError(t, workbook.SetCellValue(sheet, cellName, value.value))
		require.NoError(t, workbook.SetCellStyle(sheet, cellName, cellName, styleID))
	default:
		require.NoError(t, workbook.SetCellValue(sheet, cellName, value))
	}
}

func encodeWorkbook(t testing.TB, workbook *excelize.File) []byte {
	t.Helper()
	content, err := workbook.WriteToBuffer()
	require.NoError(t, err)
	return content.Bytes()
}

// encodeRowsXML returns a workbook whose calculation is pending, with the header "id, openingDebt" above rowsXML.
// The name of its worksheet part differs in case from the reference to it, as some programs write it.
func encodeRowsXML(t testing.TB, rowsXML string) []byte {
	t.Helper()
	const headerXML = `<row><c t="str"><v>id</v></c><c t="str"><v>openingDebt</v></c></row>`
	return encodeZip(t, map[string]string{
		"xl/workbook.xml":            `<workbook><sheets><sheet name="Data" id="r1"/></sheets><calcPr fullCalcOnLoad="1"/></workbook>`,
		"xl/_rels/workbook.xml.rels": `<Relationships><Relationship Id="r1" Type="types/worksheet" Target="/xl/data.xml"/></Relationships>`,
		"xl/Data.xml":                `<worksheet><sheetData>` + headerXML + rowsXML + `</sheetData></worksheet>`,
	})
}

func encodeZip(t testing.TB, contentsByPath map[string]string) []byte {
	t.Helper()
	var archive bytes.Buffer
	writer := zip.NewWriter(&archive)
	for path, content := range contentsByPath {
		part, err := writer.Create(path)
		require.NoError(t, err)
		_, err = io.WriteString(part, content)
		require.NoError(t, err)
	}
	require.NoError(t, writer.Close())
	return archive.Bytes()
}
