package console_test

import (
	"bytes"
	"encoding/csv"
	"io"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"

	"tallyroute/server/internal/apitest"
	"tallyroute/server/internal/domain"
)

const julyVisitsQuery = "by=visit&from=2024-07-01&to=2024-07-31"

func TestCSVExportKeepsTextAsTextAndNumbersAsNumbers(t *testing.T) {
	t.Parallel()
	office := submitJulyLoss(t, "007", "=1+1", 1250)

	row := office.downloadReportRows(julyVisitsQuery)[0]

	require.Subset(t, row, map[string]string{"Date": "2024-07-01 00:30:00", "Venue id": `="007"`, "Note": "'=1+1", "Net": "-12.50"})
}

func TestItalianCSVExportHasSemicolonsAndDecimalCommas(t *testing.T) {
	t.Parallel()
	office := submitJulyLoss(t, "V001", "", 1250)
	office.openPage("/console/reports").submitForm("Italiano", nil)

	require.Contains(t, string(office.downloadExport("export.csv?"+julyVisitsQuery)), ";-12,50;")
}

func TestXLSXExportKeepsTextAsTextAndNumbersAsNumbers(t *testing.T) {
	t.Parallel()
	workbook := submitJulyLoss(t, "007", "=1+1", 1250).downloadReportWorkbook(julyVisitsQuery)

	for cell, expected := range map[string]struct {
		value    string
		cellType excelize.CellType
	}{
		"C2": {"007", excelize.CellTypeInlineString},
		"G2": {"=1+1", excelize.CellTypeInlineString},
		"J2": {"-12.5", excelize.CellTypeUnset}, // A cell without a type is a number.
	} {
		value, err := workbook.GetCellValue("By visit", cell, excelize.Options{RawCellValue: true})
		require.NoError(t, err)
		cellType, err := workbook.GetCellType("By visit", cell)
		require.NoError(t, err)
		require.Equal(t, []any{expected.value, expected.cellType}, []any{value, cellType}, cell)
	}
}

func TestXLSXExportHasReconciliationSheet(t *testing.T) {
	t.Parallel()
	workbook := submitJulyLoss(t, "V001", "", 1250).downloadReportWorkbook(julyVisitsQuery)

	rows, err := workbook.GetRows("Summary")

	require.NoError(t, err)
	require.Contains(t, rows, []string{"Venue debt", "Closing debt", "-5.00"})
}

func TestExportIsNamedAfterGroupingAndPeriod(t *testing.T) {
	t.Parallel()
	_, office := openConsole(t)

	require.Equal(t, `attachment; filename="tallyroute_visit_2024-07-01_2024-07-31.csv"`,
		office.openPage("/console/reports/export.csv?"+julyVisitsQuery).header.Get("Content-Disposition"))
}

func TestExportThatFailsBeforeItsFirstRowShowsErrorPage(t *testing.T) {
	t.Parallel()
	server, office := openConsole(t)
	server.ExecuteSQL("ALTER TABLE readings RENAME note TO renamed_note")

	result := office.openPage("/console/reports/export.csv?" + julyVisitsQuery)

	require.Equal(t, http.StatusInternalServerError, result.status)
	require.Empty(t, result.header.Get("Content-Disposition"))
}

func TestExportThatFailsMidwayBreaksDownload(t *testing.T) {
	t.Parallel()
	server, office := openConsole(t)
	for range 100 {
		server.AdjustDebt(server.PutVenue(uuid.NewString(), apitest.NewVenueInput()).ID, 100)
	}
	// These venues sort last. Their debts cancel in the totals, but each overflows an int64 in its own row.
	putNamedVenues(server, "Zara", "Zeta")
	server.ExecuteSQL(`
		INSERT INTO ledger_entries (venue_id, kind, amount_cents, reason, effective_at, posted_at)
		SELECT id, 'adjustment', cents, '', now(), now() FROM (VALUES ('V001', 9e18), ('V002', -9e18)) entry (id, cents), generate_series(1, 2)`)

	_, err := office.readResponseBody("/console/reports/export.csv?period=sevenDays")

	require.ErrorIs(t, err, io.ErrUnexpectedEOF)
}

// submitJulyLoss stores a visit of 1 July 2024, 00:30, whose one reading has note and a net of −lossCents.
func submitJulyLoss(t *testing.T, venueID, note string, lossCents int64) *browser {
	t.Helper()
	server, office := openConsole(t)
	server.PutVenue(venueID, apitest.NewVenueInput())
	server.PutMachine("M001", apitest.NewMachineInput(venueID))
	server.Collector.NewVisit(venueID).SetClosedAt(parseRomeTime(t, "2024-07-01 00:30")).
		SetReading("M001", 1000, 1000, apitest.WithOut(400, 400+lossCents), func(reading *domain.Reading) {
			reading.MeterMultiplier, reading.Note = 0.01, note
		}).Submit()
	return office
}

// downloadReportRows returns the rows of an English CSV export, each by header.
func (b *browser) downloadReportRows(query string) []map[string]string {
	b.t.Helper()
	content := bytes.TrimPrefix(b.downloadExport("export.csv?"+query), []byte("\uFEFF"))
	records, err := csv.NewReader(bytes.NewReader(content)).ReadAll()
	require.NoError(b.t, err)
	var rows []map[string]string
	for _, record := range records[1:] {
		row := map[string]string{}
		for index, header := range records[0] {
			row[header] = record[index]
		}
		rows = append(rows, row)
	}
	return rows
}

func (b *browser) downloadReportWorkbook(query string) *excelize.File {
	b.t.Helper()
	workbook, err := excelize.OpenReader(bytes.NewReader(b.downloadExport("export.xlsx?" + query)))
	require.NoError(b.t, err)
	return workbook
}

func (b *browser) downloadExport(fileNameAndQuery string) []byte {
	b.t.Helper()
	content, err := b.readResponseBody("/console/reports/" + fileNameAndQuery)
	require.NoError(b.t, err)
	return content
}

func (b *browser) readResponseBody(path string) ([]byte, error) {
	b.t.Helper()
	response, err := b.client.Do(b.newRequest(http.MethodGet, path, nil))
	require.NoError(b.t, err)
	defer func() { require.NoError(b.t, response.Body.Close()) }()
	require.Equal(b.t, http.StatusOK, response.StatusCode)
	return io.ReadAll(response.Body)
}
