package service_test

import (
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tallyroute/server/internal/apitest"
	"tallyroute/server/internal/domain"
	"tallyroute/server/internal/importer"
	"tallyroute/server/internal/service"
)

const (
	openingDebtReason = "Opening balance"

	venueFile   = "id,name,managerSharePct,taxRatePct,openingDebt\nV002,Bar Luna,47.5,24.8,100.50"
	machineFile = "id,venueId,code,kind,meterMultiplier,taxRatePct,lastIn,lastOut\nM002,V002,SL-2,slot,0.1,8.6,1500,0"
)

func importFile(t testing.TB, server *apitest.Server, schema *importer.Schema, content string) *importer.Plan {
	t.Helper()
	plan, err := server.Service.ImportTable(t.Context(), domain.Actor{}, importer.ParseTable(schema, []byte(content)), openingDebtReason)
	require.NoError(t, err)
	return plan
}

func previewVenueUpload(t *testing.T, server *apitest.Server, content string) service.ImportConfirmation {
	t.Helper()
	id, err := server.Service.CreateImportUpload(t.Context(), importer.Venues, "venues.csv", []byte(content))
	require.NoError(t, err)
	_, plan, err := server.Service.PreviewImportUpload(t.Context(), id)
	require.NoError(t, err)
	fingerprint, err := plan.CalculateFingerprint()
	require.NoError(t, err)
	return service.ImportConfirmation{UploadID: id, Fingerprint: fingerprint, OpeningDebtReason: openingDebtReason}
}

func TestImportingTwiceChangesNothing(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	importAndDumpRows := func() []string {
		require.Len(t, importFile(t, server, importer.Venues, venueFile).Rows, 1)
		require.Len(t, importFile(t, server, importer.Machines, machineFile).Rows, 1)
		return apitest.QueryColumn[string](server, `
			SELECT t::text FROM venues t UNION ALL SELECT t::text FROM machines t
			UNION ALL SELECT t::text FROM ledger_entries t UNION ALL SELECT t::text FROM audit_entries t ORDER BY 1`)
	}
	expectedRows := importAndDumpRows()

	require.Equal(t, expectedRows, importAndDumpRows())
}

func TestOneInvalidRowImportsNothing(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	importFile(t, server, importer.Venues, venueFile+"\nV003,Sala,150,20,")

	require.Empty(t, server.GetMasterData().Venues)
}

func TestUploadWithErrorsCannotBeConfirmed(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	confirmation := previewVenueUpload(t, server, venueFile+"\nV003,Sala,150,20,")

	_, err := server.Service.ConfirmImportUpload(t.Context(), domain.Actor{}, confirmation)

	require.Equal(t, domain.CodeStateConflict, domain.GetErrorCode(err))
}

func TestFailedAuditWriteRollsImportBack(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.ExecuteSQL("ALTER TABLE audit_entries ADD CHECK (entity <> 'venue')")

	_, err := server.Service.ImportTable(t.Context(), domain.Actor{}, importer.ParseTable(importer.Venues, []byte(venueFile)), openingDebtReason)

	require.Error(t, err)
	require.Empty(t, server.GetMasterData().Venues)
}

func TestImportAuditsAsOfficeRoutesDo(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	input := apitest.NewVenueInput()
	server.PutVenue("V001", input)
	server.AdjustDebt("V001", 10050)
	input.ManagerSharePct = 60
	server.PutVenue("V001", input)

	importFile(t, server, importer.Venues, "id,name,town,managerName,managerSharePct,taxRatePct,openingDebt\nV002,Bar Centrale,Forlì,Marta Rossi,50,20,100.50")
	importFile(t, server, importer.Venues, "id,managerSharePct\nV002,60")

	const query = "SELECT action || changes::text FROM audit_entries WHERE entity_id = $1 ORDER BY id"
	require.Equal(t, apitest.QueryColumn[string](server, query, "V001"), apitest.QueryColumn[string](server, query, "V002"))
}

func TestOpeningDebtIsPostedOnce(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithVenue(t)

	importFile(t, server, importer.Venues, "id,openingDebt\nV001,100.50")
	importFile(t, server, importer.Venues, "id,openingDebt\nV001,250")

	require.Equal(t, []int64{10050}, apitest.QueryColumn[int64](server, "SELECT amount_cents FROM ledger_entries"))
}

func TestPostedOpeningDebtGetsNoWarningAfterDebtChanges(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	importFile(t, server, importer.Venues, venueFile)
	server.AdjustDebt("V002", -5000)

	require.Zero(t, importFile(t, server, importer.Venues, venueFile).Warnings.Count)
}

func TestImportKeepsDebtOfVenueWithLedgerEntries(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithVenue(t)
	server.AdjustDebt("V001", 7000)

	importFile(t, server, importer.Venues, "id,town,openingDebt\nV001,Cesena,250")

	require.EqualValues(t, 7000, server.GetVenue("V001").ResidualDebtCents)
}

func TestSearchFindsImportedAndRenamedVenues(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithVenue(t)

	importFile(t, server, importer.Venues, "id,name,managerSharePct,taxRatePct\nV001,Sala Luna,50,20\nV002,Bar Luna,50,20")

	page, err := server.Service.ListVenues(t.Context(), domain.VenueFilter{Search: "luna"}, domain.PageRequest{Number: 1, Size: 10})
	require.NoError(t, err)
	require.Len(t, page.Rows, 2)
}

func TestImportStoresZeroValues(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithVenue(t)

	importFile(t, server, importer.Venues, "id,town,managerSharePct,active\nV001,,0,no")

	expected := apitest.NewVenueInput()
	expected.Town, expected.ManagerSharePct, expected.Active = "", 0, false
	require.Equal(t, expected, server.GetVenue("V001").VenueInput)
}

func TestImportUpdatesStoredMachineWithoutItsMeters(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithVenue(t)

	importFile(t, server, importer.Machines, "id,venueId,lastIn,lastOut\nM001,,5,5")

	expected := apitest.NewMachineInput("V001")
	expected.VenueID = nil
	require.Equal(t, expected, server.GetMachine("M001").MachineInput)
}

func TestConcurrentConfirmationsImportOnce(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	confirmation := previewVenueUpload(t, server, venueFile)

	var confirmations sync.WaitGroup
	for range 4 {
		confirmations.Go(func() {
			_, err := server.Service.ConfirmImportUpload(t.Context(), domain.Actor{}, confirmation)
			assert.NoError(t, err)
		})
	}
	confirmations.Wait()

	require.EqualValues(t, 10050, server.GetVenue("V002").ResidualDebtCents)
}

func TestImportConflictsWithConcurrentCreation(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithVenue(t)
	creation := server.BeginTransaction(`INSERT INTO venues SELECT (jsonb_populate_record(venues, '{"id": "V002"}')).* FROM venues`)
	importErrors := make(chan error)
	go func() {
		_, err := server.Service.ImportTable(t.Context(), domain.Actor{}, importer.ParseTable(importer.Venues, []byte(venueFile)), openingDebtReason)
		importErrors <- err
	}()
	server.WaitUntilBlocking(creation)

	require.NoError(t, creation.Commit(t.Context()))

	require.Equal(t, domain.CodeStateConflict, domain.GetErrorCode(<-importErrors))
}
