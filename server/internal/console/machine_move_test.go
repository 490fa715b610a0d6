package console_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"tallyroute/server/internal/apitest"
)

func TestMoveFormFindsVenueByName(t *testing.T) {
	t.Parallel()
	_, form := openMoveFormWithVenues(t)

	result := form.submitForm("Search", fieldValues{"search": "luna"})

	require.Equal(t, []string{"Bar Luna Forlì · V002", "Warehouse Collectors can install it from there"}, result.listTexts(".choice"))
}

func TestMovedMachineReachesPhones(t *testing.T) {
	t.Parallel()
	server, form := openMoveFormWithVenues(t)

	form.submitForm("Move machine", fieldValues{"venueId": "V002"})

	require.Equal(t, new("V002"), server.GetMachine("M001").VenueID)
}

func TestMoveFormRequiresADestination(t *testing.T) {
	t.Parallel()
	_, form := openMoveFormWithVenues(t)

	require.Equal(t, "Choose one of these.", form.submitForm("Move machine", nil).getFieldError("venueId"))
}

func TestMoveFormSubmittedTwiceSucceeds(t *testing.T) {
	t.Parallel()
	_, form := openMoveFormWithVenues(t)
	form.submitForm("Move machine", fieldValues{"venueId": "V002"})

	result := form.submitForm("Move machine", fieldValues{"venueId": "V002"})

	require.Equal(t, "The machine has been moved.", result.getText("[role=status]"))
}

func TestStaleMoveFormKeepsAnotherUsersMove(t *testing.T) {
	t.Parallel()
	server, staleForm := openMoveFormWithVenues(t)
	server.PutMachine("M001", apitest.NewMachineInput("V003"))

	result := staleForm.submitForm("Move machine", fieldValues{"venueId": "V002"})

	require.Contains(t, result.getText("[role=alert]"), "was moved to “Sala Aurora”")
	require.Equal(t, new("V003"), server.GetMachine("M001").VenueID)
}

func openMoveForm(office *browser) page {
	return office.openPage(machinePath).followLink("Move")
}

func openMoveFormWithVenues(t *testing.T) (*apitest.Server, page) {
	t.Helper()
	server, office := openConsoleWithMachine(t)
	putNamedVenues(server, "Bar Centrale", "Bar Luna", "Sala Aurora")
	return server, openMoveForm(office)
}
