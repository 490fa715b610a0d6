package console_test

import (
	"net/http"
	"slices"
	"testing"

	"github.com/stretchr/testify/require"

	"tallyroute/server/internal/apitest"
	"tallyroute/server/internal/domain"
)

func TestVisitListAppliesEachFilter(t *testing.T) {
	t.Parallel()
	server, office := openConsoleWithMachine(t)
	putNamedVenues(server, "Bar Centrale", "Caffè del Porto")
	secondCollector := server.CreateClient("second", domain.RoleCollector)
	inJuly := server.Collector.NewVisit("V001").SetClosedAt(parseRomeTime(t, "2024-07-01 23:59")).Submit()
	flagged := server.Collector.NewVisit("V001").SetBaseline("M001", 1200).Submit()
	rejected := server.RejectVisit(server.Collector.NewVisit("V001").Submit())
	ofSecondVenue := server.Collector.NewVisit("V002").Submit()
	ofSecondCollector := secondCollector.NewVisit("V001").Submit()

	for query, expected := range map[string]domain.Visit{
		"from=2024-07-01&to=2024-07-01":               inJuly,
		"flagged=true":                                flagged,
		"state=rejected":                              rejected.Visit,
		"venueId=V002":                                ofSecondVenue,
		"search=caffe+forli":                          ofSecondVenue,
		"search=" + inJuly.ReceiptNumber:              inJuly,
		"userId=" + ofSecondCollector.UserID.String(): ofSecondCollector,
	} {
		require.Equal(t, []string{expected.ReceiptNumber}, office.openPage("/console/visits?"+query).listTexts("tbody a"), query)
	}
}

func TestVisitSearchThatMatchesManyVenuesOmitsTheOthers(t *testing.T) {
	t.Parallel()
	server, office := openConsole(t)
	putNamedVenues(server, append([]string{"Sala Aurora"}, slices.Repeat([]string{"Bar Sport"}, 51)...)...)
	server.Collector.NewVisit("V001").Submit()
	atBar := server.Collector.NewVisit("V002").Submit()

	require.Equal(t, []string{atBar.ReceiptNumber}, office.openPage("/console/visits?search=bar").listTexts("tbody a"))
}

func TestVisitSearchKeepsVenueFilter(t *testing.T) {
	t.Parallel()
	_, office := openConsoleWithMachine(t)

	result := office.openPage("/console/visits?venueId=V001").submitForm("Search", fieldValues{"state": "voided"})

	require.Equal(t, "V001", result.url.Query().Get("venueId"))
}

func TestVisitListContinuesWithOldestVisitOnSecondPage(t *testing.T) {
	t.Parallel()
	server, office := openConsoleWithMachine(t)
	oldest := server.Collector.NewVisit("V001").Submit()
	for range 50 {
		server.Collector.NewVisit("V001").Submit()
	}

	require.Equal(t, []string{oldest.ReceiptNumber}, office.openPage("/console/visits").followLink("Next").listTexts("tbody a"))
}

func TestVisitListShowsMostSeriousFlagAsStatus(t *testing.T) {
	t.Parallel()
	server, office := openConsoleWithMachine(t)
	server.Collector.NewVisit("V001").SetOldDebt(500).SetReading("M001", 1000, 1100, apitest.WithCountedCash(8800)).Submit()

	require.Equal(t, "Cash short €12.00 (+1)", office.openPage("/console/visits").getText("tbody .badge"))
}

func TestVisitListExplainsInvalidDate(t *testing.T) {
	t.Parallel()
	_, office := openConsole(t)

	require.Equal(t, "Choose a valid date.", office.openPage("/console/visits?from=2024-02-30").getFieldError("from"))
}

func TestMalformedVisitFilterMatchesNothing(t *testing.T) {
	t.Parallel()
	server, office := openConsoleWithMachine(t)
	server.Collector.NewVisit("V001").Submit()

	for _, query := range []string{"userId=7", "state=%00", "search=%ff%00"} {
		require.Equal(t, "Nothing matches these filters", office.openPage("/console/visits?"+query).getText("main h2"), query)
	}
}

func TestUnknownVisitPathsAreNotFound(t *testing.T) {
	t.Parallel()
	_, office := openConsole(t)
	const unknownID = "0b9d7c1e-5f0a-4c57-9a43-6d2f1e8b7a10"

	for _, path := range []string{"visits/7", "visits/" + unknownID + "/void", "photos/" + unknownID, "visits/-/failed/x", "visits/-/failed/7"} {
		require.Equal(t, http.StatusNotFound, office.openPage("/console/"+path).status, path)
	}
}
