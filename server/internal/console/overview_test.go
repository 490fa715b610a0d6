package console_test

import (
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"tallyroute/server/internal/apitest"
)

func TestStartPageShowsTotalsOfLastSevenDays(t *testing.T) {
	t.Parallel()
	server, office := openConsoleWithMachine(t)
	server.Collector.NewVisit("V001").SetClosedAt(server.Now().AddDate(0, 0, -8)).SetReading("M001", 1000, 1100).Submit()
	server.Collector.NewVisit("V001").SetOldDebt(4000).SetReading("M001", 1100, 2100).SetCashPayments(30_000).Submit()

	require.Equal(t, []string{
		"Total net €1,000.00", "Tax €200.00", "Venue share €400.00", "Operator share €400.00", "Collected €300.00", "Venue debt €140.00",
	}, office.openPage("/console").listTexts(".stats .card"))
}

func TestPeriodChipsSelectDaysInCompanyTimeZone(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithVenue(t)
	server.Collector.NewVisit("V001").Submit()
	server.AdvanceClock(time.Until(parseRomeTime(t, "2096-03-01 00:30")))
	office := newBrowser(t, server)
	overview := office.signIn("office", apitest.Password)

	require.Equal(t, "1 Mar 2096", overview.followLink("Today").getText(".subtitle"))
	require.Equal(t, "24 Feb 2096 – 1 Mar 2096", overview.followLink("7 days").getText(".subtitle"))
	require.Equal(t, "1 Mar 2096", overview.followLink("This month").getText(".subtitle"))
	require.Equal(t, "1 Feb 2096 – 29 Feb 2096", overview.followLink("Reports").followLink("Last month").getText(".subtitle :first-child"))
}

func TestCustomPeriodShowsDebtAtItsEnd(t *testing.T) {
	t.Parallel()
	server, office := openConsoleWithMachine(t)
	server.Collector.NewVisit("V001").SetClosedAt(parseRomeTime(t, "2024-07-10 10:00")).SetReading("M001", 1000, 1100).Submit()
	server.AdjustDebt("V001", 99_900)

	overview := office.openPage("/console").followLink("Custom").submitForm("Show", fieldValues{"from": "2024-07-01", "to": "2024-07-31"})

	require.Contains(t, overview.listTexts(".stats .card"), "Venue debt €40.00")
}

func TestInvalidPeriodIsExplainedAndShowsNoFigures(t *testing.T) {
	t.Parallel()
	_, office := openConsole(t)

	for query, expectedError := range map[string]string{
		"from=2024-07-02&to=2024-07-01": "The last day cannot be before the first.",
		"from=2024-07-02&to=":           "Fill in this field.",
		"from=2024-07-02&to=9999-12-31": "Choose a valid date.",
	} {
		for _, path := range []string{"/console/overview", "/console/reports", "/console/reports/export.csv"} {
			result := office.openPage(path + "?" + query)

			require.Equal(t, expectedError, result.getFieldError("to"), path)
			require.NotContains(t, result.getText("main"), "€", path)
		}
	}
}

func TestChartDrawsNegativeWeekBelowZeroLine(t *testing.T) {
	t.Parallel()
	server, office := openConsoleWithMachine(t)
	server.Collector.NewVisit("V001").SetClosedAt(parseRomeTime(t, "2024-06-30 23:30")).SetReading("M001", 1000, 1300).Submit()
	server.Collector.NewVisit("V001").SetClosedAt(parseRomeTime(t, "2024-07-01 00:30")).
		SetReading("M001", 1300, 1300, apitest.WithOut(400, 500)).Submit()

	overview := office.openPage("/console/overview?from=2024-07-01&to=2024-07-01")

	require.Equal(t, []string{"24 Jun 2024 – 30 Jun 2024: €300.00", "1 Jul 2024 – 7 Jul 2024: −€100.00"}, overview.listTexts(".week-chart a")[10:])
	lastBar := overview.Find(".week-chart rect").Last()
	require.Equal(t, []string{"75.00%", "25.00%"}, []string{lastBar.AttrOr("y", ""), lastBar.AttrOr("height", "")})
}

func TestChartOmitsVoidedVisits(t *testing.T) {
	t.Parallel()
	server, office := openConsoleWithMachine(t)
	server.VoidVisit(server.Collector.NewVisit("V001").SetReading("M001", 1000, 1300).Submit(), true)

	require.Equal(t, "highest €0.00", office.openPage("/console").getText(".week-chart header p"))
}

func TestEachAttentionItemLeadsToItsPage(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithVenue(t)
	visit := server.Collector.NewVisit("V001").SetReading("M001", 1000, 1100, apitest.WithCountedCash(8800)).
		AddBreakdown(apitest.NewOutage("Hopper jammed")).
		AddMovement(apitest.NewRemoval()).Submit()
	server.Collector.SendVisit(server.Collector.NewVisit("V999").Build())
	server.AdvanceClock(time.Until(server.Now().In(loadRomeLocation(t)).AddDate(0, 0, 8)))

	overview := newBrowser(t, server).signIn("office", apitest.Password)

	pathsByTitle := map[string]string{}
	for _, item := range overview.Find("#attention li").EachIter() {
		pathsByTitle[item.Find("h3").Text()] = item.Find("a").AttrOr("href", "")
	}
	require.Equal(t, map[string]string{
		"A visit from collector was not stored":       "/console/visits/-/failed/1",
		"Bar Centrale: Cash short in SL-001":          "/console/visits/" + visit.ID.String(),
		"Removal of SL-001 is pending":                "/console/movements",
		"SL-001 out of service for 8 days":            "/console/breakdowns",
		"Bar Centrale is due for a visit":             "/console/venues/V001",
		"collector’s phone has not synced for 8 days": "/console/users/-/devices",
	}, pathsByTitle)
}

func TestAttentionItemLinksToTheOthersOfItsKind(t *testing.T) {
	t.Parallel()
	server, office := openConsole(t)
	putNamedVenues(server, "Bar Centrale", "Bar Luna", "Bar Sole")
	server.Collector.NewVisit("V001").Submit()

	require.Equal(t, []string{"Bar Luna", "Bar Sole"}, office.openPage("/console").followLink("See all 2").listTexts("tbody a"))
}

func TestAttentionItemCountsUpToAHundred(t *testing.T) {
	t.Parallel()
	server, office := openConsole(t)
	putNamedVenues(server, slices.Repeat([]string{"Bar Luna"}, 102)...)
	server.Collector.NewVisit("V001").Submit()

	require.Equal(t, "See all 100+", office.openPage("/console").getText("#attention a.quiet"))
}

func TestAttentionItemShowsAnOlderFlagWithHigherPriority(t *testing.T) {
	t.Parallel()
	server, office := openConsoleWithMachine(t)
	server.Collector.NewVisit("V001").SetReading("M001", 1000, 1100, apitest.WithCountedCash(8800)).Submit()
	server.Collector.NewVisit("V001").SetOldDebt(1).Submit()

	overview := office.openPage("/console")

	require.Equal(t, "Bar Centrale: Cash short in SL-001", overview.getText("#attention h3"))
	require.Equal(t, "See all 2", overview.getText("#attention a.quiet"))
}

func TestOverviewSaysWhenNothingNeedsAttention(t *testing.T) {
	t.Parallel()
	server, office := openConsoleWithMachine(t)
	server.Collector.NewVisit("V001").Submit()

	require.Equal(t, "Nothing needs your attention.", office.openPage("/console").getText("#attention p"))
}

func TestChecklistMarksFinishedSteps(t *testing.T) {
	t.Parallel()
	server, office := openConsole(t)
	putNamedVenues(server, "Bar Centrale")

	require.Equal(t, []string{"Add your venues", "Create a collector", "Sign in on the phone"},
		office.openPage("/console").listTexts(".setup li:has(.badge) h3"))
}

func TestChecklistShowsAddressThatBrowserUsed(t *testing.T) {
	t.Parallel()
	_, office := openConsole(t)
	request := office.newRequest(http.MethodGet, "/console/overview", nil)
	request.Header.Set("X-Forwarded-Proto", "https")

	require.Equal(t, "https://"+request.Host, office.sendRequest(request).getText(".setup code"))
}

func TestChecklistWarnsOfLoopbackAddress(t *testing.T) {
	t.Parallel()
	_, office := openConsole(t)

	require.Contains(t, office.openPage("/console").getText(".setup"), "This address works on this computer only.")
}
