package console_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"tallyroute/server/internal/apitest"
	"tallyroute/server/internal/domain"
)

const machinePath = "/console/machines/M001"

func TestMachineHistoryListsEveryEventNewestFirst(t *testing.T) {
	t.Parallel()
	server, office := openConsoleWithMachine(t)
	visit := server.Collector.NewVisit("V001").SetReading("M001", 1000, 1500).
		AddBreakdown(apitest.NewOutage("Coin acceptor jammed")).AddMovement(apitest.NewRemoval()).Submit()
	openMeterForm(office).submitForm("Correct meters", fieldValues{"lastIn": "10", "lastOut": "0", "reason": "New board"})
	openMoveForm(office).submitForm("Move machine", fieldValues{"venueId": "-"})

	require.Equal(t, []string{
		"Moved by the office → Warehouse",
		"Corrected by the office New board 10 0",
		"Remove → Warehouse Pending " + visit.ReceiptNumber,
		"Breakdown Out of service Coin acceptor jammed " + visit.ReceiptNumber + " · Bar Centrale",
		"Reading " + visit.ReceiptNumber + " · Bar Centrale 1,500 400 €500.00",
		"Opening values 1,000 400",
	}, office.openPage(machinePath).listUndatedRows("#history"))
}

func TestMachinePageTellsOwnZeroFromVenuesTerm(t *testing.T) {
	t.Parallel()
	_, office := openConsoleWithMachine(t)

	result := office.openPage(machinePath).followLink("Edit").submitForm("Save", fieldValues{"taxRatePct": "0"})

	require.Subset(t, result.listTexts(".details dd"), []string{"As the venue (50%)", "0%"})
}

func TestDeactivatedMachineIsRemovedOnPhones(t *testing.T) {
	t.Parallel()
	server, office := openConsoleWithMachine(t)

	deactivateMachine(office)

	require.Equal(t, domain.MachineRemoved, server.GetMachine("M001").Status)
}

func TestReactivatedMachineWithOpenOutageIsOutOfService(t *testing.T) {
	t.Parallel()
	server, office := openConsoleWithMachine(t)
	server.Collector.NewVisit("V001").AddBreakdown(apitest.NewOutage("No power")).Submit()

	deactivateMachine(office).followLink("Reactivate").submitForm("Reactivate machine", nil)

	require.Equal(t, domain.MachineOutOfService, server.GetMachine("M001").Status)
}

func deactivateMachine(office *browser) page {
	return office.openPage(machinePath).followLink("Deactivate").submitForm("Deactivate machine", nil)
}
