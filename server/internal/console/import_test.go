package console_test

import (
	"bytes"
	"fmt"
	"io"
	"mime/multipart"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"tallyroute/server/internal/apitest"
	"tallyroute/server/internal/config"
	"tallyroute/server/internal/service"
	"tallyroute/server/internal/testdb"
)

const newVenueFile = "id;name;managerSharePct;taxRatePct;openingDebt\nV002;Bar Luna;50%;20;€ 1.234,50"

// uploadImportFile submits the form of the Import page.
func (b *browser) uploadImportFile(schemaName, content string) page {
	b.t.Helper()
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	file, err := form.CreateFormFile("file", "list.csv")
	require.NoError(b.t, err)
	_, err = io.WriteString(file, content)
	require.NoError(b.t, err)
	require.NoError(b.t, form.Close())

	request, err := http.NewRequestWithContext(b.t.Context(), http.MethodPost, b.baseURL+"/console/import/"+schemaName, &body)
	require.NoError(b.t, err)
	request.Header.Set("Content-Type", form.FormDataContentType())
	return b.sendRequest(request)
}

// previewVenueImport uploads content to a server that has the venue V001.
func previewVenueImport(t *testing.T, content string) (*apitest.Server, page) {
	t.Helper()
	server, office := openConsole(t)
	server.PutVenue("V001", apitest.NewVenueInput())
	return server, office.uploadImportFile("venues", content)
}

func TestImportPreviewWritesNothing(t *testing.T) {
	t.Parallel()
	server, _ := previewVenueImport(t, newVenueFile)

	require.Len(t, server.GetMasterData().Venues, 1)
}

func TestImportPreviewCountsEachOutcome(t *testing.T) {
	t.Parallel()
	_, preview := previewVenueImport(t, newVenueFile+"\nV001;Bar Centrale;50;20;")

	require.Equal(t, []string{"All rows 2", "New 1", "Changed 0", "Unchanged 1"}, preview.listTexts(".import-outcomes a"))
}

func TestImportPreviewShowsOldAndNewValueOfChangedRows(t *testing.T) {
	t.Parallel()
	_, preview := previewVenueImport(t, newVenueFile+"\nV001;Bar Centrale;60;20;")

	changedRows := preview.followLink("Changed 1").listTexts("#rows tbody tr")

	require.Equal(t, []string{"3 Bar Centrale V001 Changed Venue share % 50% → 60%"}, changedRows)
}

func TestImportPreviewListsIgnoredColumnsAsText(t *testing.T) {
	t.Parallel()
	_, preview := previewVenueImport(t, "id,town,<b>Phone</b>\nV001,Cesena,0543")

	require.Equal(t, "C · <b>Phone</b>", preview.getText("#ignored-columns"))
}

func TestImportPreviewIsPaged(t *testing.T) {
	t.Parallel()
	rows := []string{"id,name,managerSharePct,taxRatePct"}
	for number := 1; number <= 51; number++ {
		rows = append(rows, fmt.Sprintf("N%d,Bar,50,20", number))
	}
	_, preview := previewVenueImport(t, strings.Join(rows, "\n"))

	require.Equal(t, []string{"N51"}, preview.followLink("Next").listTexts("#rows small"))
}

func TestImportErrorIsExplainedInUsersLanguage(t *testing.T) {
	t.Parallel()
	_, preview := previewVenueImport(t, "Id;Quota locale %\nV001;120")

	problems := preview.submitForm("Italiano", nil).listTexts("#errors tbody tr")

	require.Equal(t, []string{"2 B · Quota locale % 120 Inserisci un valore da 0 a 100."}, problems)
}

func TestImportConfirmationWorksOnAnotherServerProcess(t *testing.T) {
	t.Parallel()
	server, preview := previewVenueImport(t, newVenueFile)
	server.Service = service.New(testdb.OpenStore(t, server.DatabaseURL), service.DefaultOptions())
	server.ConfigureRouter(config.Config{}, io.Discard)
	preview.browser.baseURL = newBrowser(t, server).baseURL

	preview.submitForm("Confirm import", nil)

	require.EqualValues(t, 123450, server.GetVenue("V002").ResidualDebtCents)
}

func TestRepeatedImportConfirmationReportsFirstResult(t *testing.T) {
	t.Parallel()
	_, preview := previewVenueImport(t, newVenueFile)
	preview.submitForm("Confirm import", nil)

	result := preview.submitForm("Confirm import", nil)

	require.Equal(t, "Import complete. New: 1, changed: 0, unchanged: 0.", result.getText("[role=status]"))
}

func TestStaleImportPreviewIsShownAgainWithCurrentValue(t *testing.T) {
	t.Parallel()
	server, preview := previewVenueImport(t, "id,managerSharePct\nV001,60")
	input := apitest.NewVenueInput()
	input.ManagerSharePct = 55
	server.PutVenue("V001", input)

	result := preview.submitForm("Confirm import", nil)

	require.Contains(t, result.getText("[role=alert]"), "Nothing was imported")
	require.Equal(t, "55% → 60%", result.getText("#rows dd"))
}

func TestImportKeepsChangeToRowThatPreviewShowedUnchanged(t *testing.T) {
	t.Parallel()
	server, preview := previewVenueImport(t, newVenueFile+"\nV001;Bar Centrale;50;20;")
	input := apitest.NewVenueInput()
	input.ManagerSharePct = 55
	server.PutVenue("V001", input)

	preview.submitForm("Confirm import", nil)

	require.Equal(t, input, server.GetVenue("V001").VenueInput)
}

func TestImportMergesWithChangeToColumnThatFileLacks(t *testing.T) {
	t.Parallel()
	server, preview := previewVenueImport(t, "id,managerSharePct\nV001,60")
	input := apitest.NewVenueInput()
	input.Town = "Cesena"
	server.PutVenue("V001", input)

	preview.submitForm("Confirm import", nil)

	input.ManagerSharePct = 60
	require.Equal(t, input, server.GetVenue("V001").VenueInput)
}

func TestExpiredImportPreviewAsksForFileAgain(t *testing.T) {
	t.Parallel()
	server, preview := previewVenueImport(t, newVenueFile)
	server.AdvanceClock(25 * time.Hour)
	preview.browser.signIn("office", apitest.Password)

	result := preview.submitForm("Confirm import", nil)

	require.Equal(t, "That preview has expired. Upload the file again.", result.getText("[role=alert]"))
}

func TestOversizedImportFileIsRefused(t *testing.T) {
	t.Parallel()
	_, result := previewVenueImport(t, strings.Repeat("x", 20<<20+1))

	require.Equal(t, "The file is larger than 20 MB. Split it into smaller files.", result.getText("[role=alert]"))
}

func TestImportTemplateIsInUsersLanguage(t *testing.T) {
	t.Parallel()
	_, office := openConsole(t)

	template := office.openPage("/console/import").submitForm("Italiano", nil).followLink("Modello CSV")

	require.Contains(t, template.Text(), "Id;Nome;Comune;Esercente;Quota locale %")
}

func TestImportPageMarksRequiredMachineColumns(t *testing.T) {
	t.Parallel()
	_, office := openConsole(t)

	requiredLabels := office.openPage("/console/import/machines").listTexts("td:has(.badge) strong")

	require.Equal(t, []string{"Id", "Code", "Type", "Value of one meter unit"}, requiredLabels)
}
