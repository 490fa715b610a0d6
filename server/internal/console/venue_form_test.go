package console_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"tallyroute/server/internal/apitest"
	"tallyroute/server/internal/domain"
)

func TestNewVenueReachesPhones(t *testing.T) {
	t.Parallel()
	server, office := openConsole(t)

	office.openPage("/console/venues").followLink("New venue").submitForm("Save", fieldValues{
		"id": "FC/007", "name": "Bar Luna", "managerSharePct": "50%", "taxRatePct": "24,8", "taxBasis": "grossIn",
	})

	expectedTerms := domain.Terms{ManagerSharePct: 50, TaxRatePct: 24.8, TaxBasis: "grossIn", TaxRemitter: "venue"}
	require.Equal(t, expectedTerms, server.GetMasterData().Venues[0].Terms)
}

func TestInvalidVenueFormNamesEveryError(t *testing.T) {
	t.Parallel()
	_, office := openConsole(t)

	result := office.openPage("/console/venues/-/new").submitForm("Save", fieldValues{"id": "V001", "managerSharePct": "120", "taxRatePct": "abc"})

	require.Equal(t, []string{"Fill in this field.", "Enter a value from 0 to 100.", "Enter a number, like 1234.50."}, result.listTexts(".field-error"))
}

func TestInvalidVenueFormKeepsWhatWasTyped(t *testing.T) {
	t.Parallel()
	_, office := openConsole(t)

	result := office.openPage("/console/venues/-/new").submitForm("Save", fieldValues{"taxRatePct": "abc"})

	require.Equal(t, "abc", result.getFieldValue("taxRatePct"))
}

func TestNewVenueCannotReuseAnID(t *testing.T) {
	t.Parallel()
	server, office := openConsole(t)
	server.PutVenue("V001", apitest.NewVenueInput())

	result := office.openPage("/console/venues/-/new").submitForm("Save", fieldValues{"id": "V001", "name": "Bar Luna", "managerSharePct": "50", "taxRatePct": "20"})

	require.Equal(t, "This is already in use.", result.getFieldError("id"))
}

func TestNewVenueFormSubmittedTwiceSucceeds(t *testing.T) {
	t.Parallel()
	_, office := openConsole(t)
	form := office.openPage("/console/venues/-/new")
	values := fieldValues{"id": "V001", "name": "Bar Luna", "managerSharePct": "50", "taxRatePct": "20"}
	form.submitForm("Save", values)

	require.Equal(t, "Saved.", form.submitForm("Save", values).getText("[role=status]"))
}

func TestStaleVenueFormKeepsAnotherUsersChange(t *testing.T) {
	t.Parallel()
	server, staleForm := openVenueFormThenSetShare(t, 60)

	staleForm.submitForm("Save", fieldValues{"town": "Cesena"})

	expected := apitest.NewVenueInput()
	expected.Town, expected.ManagerSharePct = "Cesena", 60
	require.Equal(t, expected, server.GetMasterData().Venues[0].VenueInput)
}

func TestStaleVenueFormReportsConflictingChange(t *testing.T) {
	t.Parallel()
	_, staleForm := openVenueFormThenSetShare(t, 60)

	result := staleForm.submitForm("Save", fieldValues{"managerSharePct": "55"})

	require.Contains(t, result.getFieldError("managerSharePct"), "changed to “60”")
}

func TestSavingAgainResolvesConflict(t *testing.T) {
	t.Parallel()
	server, staleForm := openVenueFormThenSetShare(t, 60)

	staleForm.submitForm("Save", fieldValues{"managerSharePct": "55"}).submitForm("Save", nil)

	require.InDelta(t, 55, server.GetMasterData().Venues[0].ManagerSharePct, 0)
}

func openVenueFormThenSetShare(t *testing.T, managerSharePct float64) (*apitest.Server, page) {
	t.Helper()
	server, office := openConsole(t)
	input := apitest.NewVenueInput()
	server.PutVenue("V001", input)
	form := office.openPage("/console/venues/V001/edit")
	input.ManagerSharePct = managerSharePct
	server.PutVenue("V001", input)
	return server, form
}

func TestVenueFormSubmittedTwiceIsNoConflict(t *testing.T) {
	t.Parallel()
	_, office := openConsoleWithMachine(t)
	form := office.openPage(venuePath).followLink("Edit")
	form.submitForm("Save", fieldValues{"managerSharePct": "60%"})

	result := form.submitForm("Save", fieldValues{"managerSharePct": "60%"})

	require.Equal(t, "Saved.", result.getText("[role=status]"))
}
