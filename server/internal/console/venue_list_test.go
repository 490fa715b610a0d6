package console_test

import (
	"fmt"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"tallyroute/server/internal/apitest"
)

func TestVenueSearchTreatsInputAsText(t *testing.T) {
	t.Parallel()
	list := openVenueList(t, "Caffè Forlì", "Bar 100%_", "Bar 1000", `Bar A\B`, `<b>Bar & "Co"</b>`)

	for search, expectedName := range map[string]string{
		"caffe forli": "Caffè Forlì", "100%_": "Bar 100%_", "%": "Bar 100%_", "_": "Bar 100%_", `\`: `Bar A\B`, "<b>": `<b>Bar & "Co"</b>`,
	} {
		require.Equal(t, []string{expectedName}, list.submitForm("Search", fieldValues{"search": search}).listTexts("tbody a"))
	}
}

func TestSearchFindsAVenueByItsCurrentNameOnly(t *testing.T) {
	t.Parallel()
	server, office := openConsole(t)
	putNamedVenues(server, "Bar Luna", "Bar Sole")

	putNamedVenues(server, "Sala Aurora", "Caffè Luna")

	require.Equal(t, []string{"Caffè Luna"}, office.openPage("/console/venues?search=luna").listTexts("tbody a"))
}

func TestVenueListContinuesOnSecondPage(t *testing.T) {
	t.Parallel()

	require.Equal(t, []string{"Bar 51"}, openVenueList(t, buildNumberedNames(51)...).followLink("Next").listTexts("tbody a"))
}

func TestDebtFilterListsLargestDebtFirst(t *testing.T) {
	t.Parallel()
	server, office := openConsole(t)
	putNamedVenues(server, "Bar Luna", "Bar Sole", "Bar Sport", "Sala Aurora")
	server.AdjustDebt("V001", 100)
	server.AdjustDebt("V002", 900)
	server.AdjustDebt("V003", -500)

	require.Equal(t, []string{"Bar Sole", "Bar Luna"}, office.openPage("/console/venues?status=debt").listTexts("tbody a"))
}

func TestDueFilterCountsDaysInCompanyTimeZone(t *testing.T) {
	t.Parallel()
	server, office := openConsole(t)
	putNamedVenues(server, "Bar Luna", "Bar Sole")
	midnight := getPastDayStart(t, server, 6)
	server.Collector.NewVisit("V001").SetClosedAt(midnight.Add(-time.Minute)).Submit()
	server.Collector.NewVisit("V002").SetClosedAt(midnight).Submit()

	require.Equal(t, []string{"Bar Luna"}, office.openPage("/console/venues?status=due").listTexts("tbody a"))
}

func TestUnvisitedVenueIsDueUnlessInactive(t *testing.T) {
	t.Parallel()
	server, office := openConsole(t)
	putNamedVenues(server, "Bar Luna")
	inactive := apitest.NewVenueInput()
	inactive.Active = false
	server.PutVenue("V002", inactive)

	require.Equal(t, []string{"Bar Luna"}, office.openPage("/console/venues?status=due").listTexts("tbody a"))
}

func openVenueList(t *testing.T, venueNames ...string) page {
	t.Helper()
	server, office := openConsole(t)
	putNamedVenues(server, venueNames...)
	return office.openPage("/console/venues")
}

// putNamedVenues stores venues with the ids V001, V002 and so on.
func putNamedVenues(server *apitest.Server, venueNames ...string) {
	for index, name := range venueNames {
		input := apitest.NewVenueInput()
		input.Name = name
		server.PutVenue(fmt.Sprintf("V%03d", index+1), input)
	}
}

func buildNumberedNames(nameCount int) []string {
	names := make([]string, nameCount)
	for index := range names {
		names[index] = fmt.Sprintf("Bar %02d", index+1)
	}
	return names
}
