package importer_test

import (
	"os"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"tallyroute/server/internal/importer"
)

func TestXLSXVariantGivesSameVenueAsCleanFile(t *testing.T) {
	for name, row := range map[string][]any{
		"numbers":               {"007", "Caffè Forlì", 47.5, 20, 1234.5},
		"numbers as text":       {"007", "Caffè Forlì", "47,5%", "20", "€ 1.234,50"},
		"percent formats":       {"007", "Caffè Forlì", formattedNumber{0.475, 9}, formattedNumber{0.2, "0.0 %"}, 1234.5},
		"literal percent signs": {"007", "Caffè Forlì", formattedNumber{47.5, `0.0"%"`}, formattedNumber{20, `0\%`}, 1234.5},
		"zero-padded id":        {formattedNumber{7, "000"}, "Caffè Forlì", 47.5, 20, 1234.5},
		"rounding formats":      {"007", "Caffè Forlì", formattedNumber{47.5, 1}, 20, formattedNumber{1234.5, `#,##0\ [$€-410]`}},
		"unquoted unit":         {"007", "Caffè Forlì", 47.5, 20, formattedNumber{1234.5, "0.00 EUR"}},
		"floating-point error":  {"007", "Caffè Forlì", formattedNumber{0.47500000000000003, 10}, 19.999999999999996, 1234.5000000001164},
	} {
		t.Run(name, func(t *testing.T) { requireCleanVenue(t, planVenues(encodeWorkbook(t, newVenueWorkbook(t, row)))) })
	}
}

// The file has a merged title, Italian headers, formats, formulas and a total row.
func TestWorkbookSavedByLibreOfficeGivesSameVenueAsCleanFile(t *testing.T) {
	content, err := os.ReadFile("testdata/libreoffice.xlsx")
	require.NoError(t, err)

	requireCleanVenue(t, planVenues(content))
}

func TestNumericCodeReadsAsDisplayed(t *testing.T) {
	for expectedID, cell := range map[string]any{
		"42": 42, "123456789012345": 123456789012345, "123456": formattedNumber{123456, "0000"},
		"V007": formattedNumber{7, `"V"000`}, "01-020": formattedNumber{1020, `00\-000`}, "1234": formattedNumber{1234, "#,##0.00"},
	} {
		t.Run(expectedID, func(t *testing.T) {
			plan := planVenues(encodeWorkbook(t, newVenueWorkbook(t, []any{cell, "Bar", 50, 20})))

			require.Equal(t, expectedID, requireValid(t, plan).NewVenues[0].ID)
		})
	}
}

func TestInvalidXLSXCellNamesRowColumnAndCause(t *testing.T) {
	for name, testCase := range map[string]struct {
		row             []any
		expectedProblem string
	}{
		"date as id":             {[]any{time.Date(2027, time.March, 1, 0, 0, 0, 0, time.UTC), "Bar", 50, 20}, "A2 date"},
		"time as tax rate":       {[]any{"007", "Bar", 50, formattedNumber{1.005, "[h].mm"}}, "D2 date"},
		"decimal id":             {[]any{1.1, "Bar", 50, 20}, "A2 numericCode"},
		"id beyond 15 digits":    {[]any{1234567890123456789, "Bar", 50, 20}, "A2 numericCode"},
		"bare fraction":          {[]any{"007", "Bar", 0.5, 20}, "C2 fraction"},
		"50 in a percent format": {[]any{"007", "Bar", formattedNumber{50, 9}, 20}, "C2 brokenRule"},
		"formula without value":  {[]any{"007", "Bar", 50, 20, uncachedFormula("1+1")}, "E2 uncalculated"},
	} {
		t.Run(name, func(t *testing.T) {
			plan := planVenues(encodeWorkbook(t, newVenueWorkbook(t, testCase.row)))

			require.Equal(t, []string{testCase.expectedProblem}, describeProblems(t, plan.Errors))
		})
	}
}

func TestCellWithoutUsableValueIsAnError(t *testing.T) {
	for cellXML, expectedProblem := range map[string]string{
		`<c t="e"><f>1/0</f><v>#DIV/0!</v></c>`: "B2 errorValue",
		`<c><f>1+1</f><v/></c>`:                 "B2 uncalculated",
		`<c><f>1+1</f><v>0</v></c>`:             "B2 uncalculated",
		`<c t="d"><v>2027-03-01</v></c>`:        "B2 date",
		`<c t="s"><v>99</v></c>`:                "corrupt",
		`<c><v>1</c>`:                           "corrupt",
	} {
		t.Run(cellXML, func(t *testing.T) {
			content := encodeRowsXML(t, `<row><c t="str"><v>V001</v></c>`+cellXML+`</row>`)

			require.Equal(t, []string{expectedProblem}, describeProblems(t, planStoredVenue(string(content), newStoredVenue(), nil).Errors))
		})
	}
}

func TestRichTextRunsAreJoined(t *testing.T) {
	content := encodeRowsXML(t, `<row><c t="inlineStr"><is><r><t>V</t></r><r><t>001_x000D_</t></r><rPh><t>guide</t></rPh></is></c></row>`)

	require.Equal(t, []string{"V001"}, importer.ParseTable(importer.Venues, content).ListIDs())
}

func TestNumericCellIsNeverThousands(t *testing.T) {
	workbook := newWorkbook(t, []any{"id", "code", "kind", "meterMultiplier", "lastIn", "lastOut"}, []any{"M1", "SL-1", "slot", 1, 1.234, 0})

	require.Equal(t, []string{"E2 brokenRule"}, describeProblems(t, planMachines(encodeWorkbook(t, workbook)).Errors))
}

func TestBooleanCellIsAChoice(t *testing.T) {
	workbook := newWorkbook(t, []any{"id", "name", "managerSharePct", "taxRatePct", "active"}, []any{"007", "Bar", 50, 20, false})

	require.False(t, requireValid(t, planVenues(encodeWorkbook(t, workbook))).NewVenues[0].Active)
}

func TestMergedCellCountsInEachOfItsRows(t *testing.T) {
	workbook := newWorkbook(t,
		[]any{"id", "venueId", "code", "kind", "meterMultiplier"}, []any{"M1", "0001", "SL-1", "slot", 1}, []any{"M2", nil, "SL-2", "slot", 1})
	require.NoError(t, workbook.MergeCell(sheetName, "B2", "B3"))

	plan := planMachines(encodeWorkbook(t, workbook))

	require.Equal(t, new("0001"), requireValid(t, plan).NewMachines[1].VenueID)
}

func TestHiddenRowIsImportedWithWarning(t *testing.T) {
	workbook := newVenueWorkbook(t, []any{"007", "Bar", 50, 20})
	require.NoError(t, workbook.SetRowVisible(sheetName, 2, false))

	plan := planVenues(encodeWorkbook(t, workbook))

	require.Len(t, plan.NewVenues, 1)
	require.Equal(t, []string{"2 hiddenRow"}, describeProblems(t, plan.Warnings))
}

func TestEachEntityFindsItsOwnSheet(t *testing.T) {
	workbook := newWorkbook(t, []any{"Notes"})
	fillSheet(t, workbook, "Esattori", []any{"Id", "Nome"}, []any{"E1", "Luca"})
	fillSheet(t, workbook, "Apparecchi", []any{"Id", "Codice", "Tipo", "Valore di uno scatto"}, []any{"M1", "SL-1", "Slot", 1})
	fillSheet(t, workbook, "Locali", []any{"Id", "Nome", "Quota locale %", "Aliquota imposta %"}, []any{"007", "Bar", 50, 20})
	content := encodeWorkbook(t, workbook)

	require.Equal(t, "Locali", requireValid(t, planVenues(content)).SheetName)
	require.Equal(t, "Apparecchi", requireValid(t, planMachines(content)).SheetName)
}

func TestSecondSheetOfVenuesIsAnErrorUnlessHidden(t *testing.T) {
	for isVisible, expectedProblems := range map[bool][]string{true: {"severalSheets"}, false: nil} {
		workbook := newVenueWorkbook(t, []any{"007", "Bar", 50, 20})
		fillSheet(t, workbook, "2026", []any{"id", "name", "managerSharePct", "taxRatePct"}, []any{"007", "Bar", 40, 20})
		require.NoError(t, workbook.SetSheetVisible("2026", isVisible))

		require.Equal(t, expectedProblems, describeProblems(t, planVenues(encodeWorkbook(t, workbook)).Errors))
	}
}

func TestUnreadableWorkbookNamesCause(t *testing.T) {
	for name, testCase := range map[string]struct {
		content         []byte
		expectedProblem string
	}{
		"xls":             {[]byte("\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1"), "unsupportedFormat"},
		"ods":             {encodeZip(t, map[string]string{"mimetype": "application/vnd.oasis.opendocument.spreadsheet"}), "unsupportedFormat"},
		"truncated":       {encodeWorkbook(t, newVenueWorkbook(t))[:1000], "corrupt"},
		"201 MB unzipped": {encodeRowsXML(t, strings.Repeat(" ", 201<<20)), "contentTooLarge"},
		"200,000 rows":    {encodeRowsXML(t, strings.Repeat("<row><c><v>1</v></c></row>", 200_000)), "tooManyRows"},
	} {
		t.Run(name, func(t *testing.T) {
			require.Equal(t, []string{testCase.expectedProblem}, describeProblems(t, planVenues(testCase.content).Errors))
		})
	}
}

func TestBlankFormattedRowsDoNotCountTowardsRowLimit(t *testing.T) {
	content := encodeRowsXML(t, "<row><c><v>1</v></c></row>"+strings.Repeat(`<row><c s="1"><v></v></c></row>`, 110_000))

	require.Equal(t, []string{"1"}, importer.ParseTable(importer.Venues, content).ListIDs())
}
