package console_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"tallyroute/server/internal/apitest"
	"tallyroute/server/internal/domain"
)

const (
	breakdownsPath   = "/console/breakdowns"
	faultAndAgeCells = "tbody td:nth-child(3), tbody td:last-child"
)

func TestOpenBreakdownsAreListedOldestFirstWithTheirAge(t *testing.T) {
	t.Parallel()
	server, office := openConsoleWithMachine(t)
	server.Collector.NewVisit("V001").AddBreakdown(apitest.NewOutage("No power")).Submit()
	server.Collector.NewVisit("V001").SetClosedAt(getPastDayStart(t, server, 7)).AddBreakdown(apitest.NewOutage("Hopper jammed")).Submit()

	require.Equal(t, []string{"Hopper jammed Out of service", "7 days", "No power Out of service", "Under a day"},
		office.openPage(breakdownsPath).listTexts(faultAndAgeCells))
}

func TestOpenBreakdownFoundByVenueLinksToItsVisit(t *testing.T) {
	t.Parallel()
	server, office := openConsoleWithMachine(t)
	visit := server.Collector.NewVisit("V001").AddBreakdown(apitest.NewOutage("No power")).Submit()

	list := office.openPage(breakdownsPath).submitForm("Search", fieldValues{"search": "sl-001", "venue": "centrale"})

	require.Equal(t, "/console/visits/"+visit.ID.String(), list.followLink(visit.ReceiptNumber).url.Path)
}

func TestRepairedBreakdownIsListedAsFixedOnly(t *testing.T) {
	t.Parallel()
	server, office := openConsoleWithMachine(t)
	reported := server.Collector.NewVisit("V001").SetClosedAt(getPastDayStart(t, server, 7)).AddBreakdown(apitest.NewOutage("Hopper jammed")).Submit()
	repair := domain.Breakdown{MachineID: "M001", Description: "Cleared", Status: "fixed", FixedBreakdownID: &reported.Breakdowns[0].ID}
	server.Collector.NewVisit("V001").SetClosedAt(getPastDayStart(t, server, 4)).AddBreakdown(repair).Submit()

	open := office.openPage(breakdownsPath)

	require.Equal(t, "No open breakdowns", open.getText("h2"))
	require.Equal(t, []string{"Hopper jammed", "3 days"}, open.followLink("Fixed").listTexts(faultAndAgeCells))
}

func TestBreakdownOfDeactivatedMachineIsNotListed(t *testing.T) {
	t.Parallel()
	server, office := openConsoleWithMachine(t)
	server.Collector.NewVisit("V001").AddBreakdown(apitest.NewOutage("No power")).Submit()

	deactivateMachine(office)

	require.Equal(t, "No open breakdowns", office.openPage(breakdownsPath).getText("h2"))
}
