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
	list := openVenueList(t, "Caffè Forlì", "Bar 100%_", "Bar 1000", `<b>Bar & "Co"</b>`)

	for search, expectedName := range map[string]string{"caffe forli": "Caffè Forlì", "100%_": "Bar 100%_", "<b>": `<b>Bar & "Co"</b>`} {
		require.Equal(t, []string{expectedName}, list.submitForm("Search", fieldValues{"search": search}).listTexts("tbody a"))
	}
}

func TestVenueListContinuesOnSecondPage(t *testing.T) {
	t.Parallel()
	var names []string
	for number := 1; number <= 51; number++ {
		names = append(names, fmt.Sprintf("Bar %02d", number))
	}

	require.Equal(t, []string{"Bar 51"}, openVenueList(t, names...).followLink("Next").listTexts("tbody a"))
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
	rome, err := time.LoadLocation("Europe/Rome")
	require.NoError(t, err)
	year, month, day := server.Now().In(rome).Date()
	server.Collector.NewVisit("V001").SetClosedAt(time.Date(year, month, day-7, 23, 59, 0, 0, rome)).Submit()
	server.Collector.NewVisit("V002").SetClosedAt(time.Date(year, month, day-6, 0, 1, 0, 0, rome)).Submit()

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
