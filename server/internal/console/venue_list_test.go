package console_test

import (
	"fmt"
	"testing"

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

func openVenueList(t *testing.T, venueNames ...string) page {
	t.Helper()
	server, office := openConsole(t)
	for index, name := range venueNames {
		input := apitest.NewVenueInput()
		input.Name = name
		server.PutVenue(fmt.Sprintf("V%03d", index), input)
	}
	return office.openPage("/console/venues")
}
