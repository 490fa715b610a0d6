package export

import (
	"bytes"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"
)

func TestCSVSeparatorsFollowDecimalSeparator(t *testing.T) {
	for decimalSeparator, expectedFile := range map[string]string{
		".": "\uFEFFName,Net,Visits\r\n\"Caffè, Forlì\",-1012.50,3\r\n",
		",": "\uFEFFName;Net;Visits\r\nCaffè, Forlì;-1012,50;3\r\n",
	} {
		var output strings.Builder
		writer, err := NewCSVWriter(&output, decimalSeparator, []string{"Name", "Net", "Visits"})
		require.NoError(t, err)

		require.NoError(t, writer.WriteRow([]any{"Caffè, Forlì", Cents(-101_250), int64(3)}))
		require.NoError(t, writer.Flush())

		require.Equal(t, expectedFile, output.String())
	}
}

func TestCSVTextCannotStartFormula(t *testing.T) {
	for _, text := range []string{"=1+1", "+39 0543", "-5", "@SUM(A1)", "  =1+1", "\t=1+1", `="007"`} {
		require.Equal(t, "'"+text, protectText(text))
	}
}

func TestCSVTextCannotStartFormulaWhenSplitOnOtherSeparator(t *testing.T) {
	for text, expectedText := range map[string]string{"x;=1+1": "x;'=1+1", "x,@A1": "x,'@A1", "x\n=1+1": "x\n'=1+1"} {
		require.Equal(t, expectedText, protectText(text))
	}
}

func TestCSVTextCannotBecomeNumberOrDate(t *testing.T) {
	for _, text := range []string{"007", "07-000318", "1E5", "1/2", "(5)", "50%", "MAR-01", "1 maggio", "1234567890123456789", "VERO"} {
		require.Equal(t, `="`+text+`"`, protectText(text))
	}
}

func TestCSVKeepsOtherTextUnchanged(t *testing.T) {
	for _, text := range []string{"", "V001", "SL-019", "Bar 2000", "Marco", `1"&"2`} {
		require.Equal(t, text, protectText(text))
	}
}

func TestXLSXTimeIsWrittenInItsOwnZone(t *testing.T) {
	workbook := newTestWorkbook(t)

	require.NoError(t, workbook.WriteRow([]any{time.Date(2024, time.July, 1, 0, 30, 0, 0, time.FixedZone("CEST", 2*60*60))}))

	text, err := reopenWorkbook(t, workbook).GetCellValue("Rows", "A2")
	require.NoError(t, err)
	require.Equal(t, "7/1/24 00:30", text)
}

func TestXLSXContinuesOnNewSheetAtRowLimit(t *testing.T) {
	workbook := newTestWorkbook(t)
	workbook.rowCount = excelize.TotalRows

	require.NoError(t, workbook.WriteRow([]any{"next"}))

	rows, err := reopenWorkbook(t, workbook).GetRows("Rows 2")
	require.NoError(t, err)
	require.Equal(t, [][]string{{"Value"}, {"next"}}, rows)
}

func newTestWorkbook(t *testing.T) *Workbook {
	t.Helper()
	workbook, err := NewWorkbook()
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, workbook.Close()) })
	require.NoError(t, workbook.AddSheet("Rows", []string{"Value"}))
	return workbook
}

func reopenWorkbook(t *testing.T, workbook *Workbook) *excelize.File {
	t.Helper()
	var content bytes.Buffer
	require.NoError(t, workbook.WriteFile(&content))
	file, err := excelize.OpenReader(&content)
	require.NoError(t, err)
	return file
}
