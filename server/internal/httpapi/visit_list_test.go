package httpapi_test

import (
	"net/url"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"tallyroute/server/internal/apitest"
	"tallyroute/server/internal/domain"
)

func listVisitIDs(page domain.VisitPage) []uuid.UUID {
	var ids []uuid.UUID
	for _, summary := range page.Visits {
		ids = append(ids, summary.ID)
	}
	return ids
}

func submitVisitToNamedVenue(server *apitest.Server, venueID, venueName string) domain.Visit {
	input := apitest.NewVenueInput()
	input.Name, input.Town = venueName, "Cesena"
	server.PutVenue(venueID, input)
	return server.Collector.NewVisit(venueID).Submit()
}

func searchVisitIDs(server *apitest.Server, search string) []uuid.UUID {
	return listVisitIDs(server.ListVisits("search=" + url.QueryEscape(search)))
}

func TestListedVisitCarriesTotalsAndFlags(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithVenue(t)
	visit := server.Collector.NewVisit("V001").SetReading("M001", 1200, 2200).SetCashPayments(30_000).Submit()

	summary := server.ListVisits("").Visits[0]

	require.Equal(t, visit.Totals, summary.Totals)
	require.Equal(t, int64(10_000), summary.NewResidualDebtCents)
	require.Len(t, summary.Flags, 1)
	require.Equal(t, server.GetVisit(visit.ID).VisitOfficeFields, summary.VisitOfficeFields)
}

func TestPagesNeitherSkipNorRepeatVisitsWithEqualTimes(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithVenue(t)
	closedAt := server.Now()
	var expectedIDs []uuid.UUID
	for range 4 {
		expectedIDs = slices.Insert(expectedIDs, 0, server.Collector.NewVisit("V001").SetClosedAt(closedAt).Submit().ID)
	}

	firstPage := server.ListVisits("limit=2")
	server.Collector.NewVisit("V001").Submit()
	secondPage := server.ListVisits("limit=2&cursor=" + url.QueryEscape(*firstPage.NextCursor))

	require.Equal(t, expectedIDs, slices.Concat(listVisitIDs(firstPage), listVisitIDs(secondPage)))
	require.Nil(t, secondPage.NextCursor)
}

func TestListAppliesEachFilter(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithVenue(t)
	secondCollector := server.CreateClient("second", domain.RoleCollector)
	flagged := server.Collector.NewVisit("V001").SetBaseline("M001", 1200).Submit()
	rejected := server.RejectVisit(server.Collector.NewVisit("V001").Submit())
	ofSecondVenue := submitVisitToNamedVenue(server, "V002", "Sala Aurora")
	ofSecondCollector := secondCollector.NewVisit("V001").Submit()

	for query, expectedIDs := range map[string][]uuid.UUID{
		"flagged=true":   {flagged.ID},
		"state=rejected": {rejected.ID},
		"venueId=V002":   {ofSecondVenue.ID},
		"userId=" + secondCollector.Login.User.ID.String(): {ofSecondCollector.ID},
		"search=" + rejected.ReceiptNumber:                 {rejected.ID},
		"search=centrale&state=rejected":                   {rejected.ID},
		"search=aurora&state=rejected":                     nil,
	} {
		require.Equal(t, expectedIDs, listVisitIDs(server.ListVisits(query)), query)
	}
}

func TestFlaggedFilterOmitsReviewedFlags(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithVenue(t)
	server.Collector.NewVisit("V001").SetBaseline("M001", 1200).Submit()

	markFlagsReviewed(server)

	require.Empty(t, server.ListVisits("flagged=true").Visits)
}

func TestPeriodCoversTwentyFiveHourDayInRome(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithVenue(t)
	rome, err := time.LoadLocation("Europe/Rome")
	require.NoError(t, err)
	dayStart := time.Date(2024, time.October, 27, 0, 0, 0, 0, rome)
	submitAfter := func(duration time.Duration) uuid.UUID {
		return server.Collector.NewVisit("V001").SetClosedAt(dayStart.Add(duration).UTC()).Submit().ID
	}
	submitAfter(-time.Second)
	firstID, lastID := submitAfter(0), submitAfter(25*time.Hour-time.Second)
	submitAfter(25 * time.Hour)

	page := server.ListVisits("from=" + apitest.FormatQueryTime(dayStart) + "&to=" + apitest.FormatQueryTime(dayStart.AddDate(0, 0, 1)))

	require.Equal(t, []uuid.UUID{lastID, firstID}, listVisitIDs(page))
}

func TestSearchIgnoresAccentsAndCase(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	expectedVisit := submitVisitToNamedVenue(server, "V001", "Caffè Forlì")
	submitVisitToNamedVenue(server, "V002", "Sala Aurora")

	require.Equal(t, []uuid.UUID{expectedVisit.ID}, searchVisitIDs(server, "caffe forli"))
}

func TestSearchTreatsSpecialCharactersAsText(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	wildcardVisit := submitVisitToNamedVenue(server, "V001", "Bar 100%_Sport")
	markupVisit := submitVisitToNamedVenue(server, "V002", `<b>Bar & "Co"</b>`)
	submitVisitToNamedVenue(server, "V003", "Bar 1000 Miglia")

	require.Equal(t, []uuid.UUID{wildcardVisit.ID}, searchVisitIDs(server, "100%_"))
	require.Equal(t, []uuid.UUID{markupVisit.ID}, searchVisitIDs(server, `& "Co"<`))
	require.Empty(t, searchVisitIDs(server, "'\\\x00\xff"))
}

func TestListNamesInvalidParameter(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	for query, expectedField := range map[string]string{
		"cursor=abc": "cursor", "limit=0": "limit", "limit=201": "limit", "limit=": "limit",
		"state=open": "state", "from=yesterday": "from", "userId=7": "userId", "venueId=%00": "venueId",
	} {
		server.Office.Get("/office/visits?" + query).RequireInvalidField(expectedField)
	}
}
