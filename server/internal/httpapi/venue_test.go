package httpapi_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"tallyroute/server/internal/apitest"
	"tallyroute/server/internal/domain"
)

func TestPutVenueAppliesContractDefaults(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	input := apitest.NewVenueInput()
	input.TaxBasis, input.TaxRemitter, input.VisitIntervalDays = "", "", 0

	venue := server.PutVenue("V001", input)

	require.Equal(t, domain.TaxBasisNet, venue.TaxBasis)
	require.Equal(t, domain.TaxRemitterVenue, venue.TaxRemitter)
	require.Equal(t, 7, venue.VisitIntervalDays)
}

func TestPutVenueDeliversZeroValuesToPhones(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	input := apitest.NewVenueInput()
	server.PutVenue("V001", input)
	cursor := server.GetMasterData().NextSince

	input.Active, input.ManagerSharePct = false, 0
	server.PutVenue("V001", input)

	venues := server.GetMasterDataSince(cursor).Venues
	require.Len(t, venues, 1)
	require.Equal(t, input, venues[0].VenueInput)
}

func TestPutVenueWithEqualInputKeepsUpdatedAt(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	created := server.PutVenue("V001", apitest.NewVenueInput())

	repeated := server.PutVenue("V001", apitest.NewVenueInput())

	require.Equal(t, created.UpdatedAt, repeated.UpdatedAt)
}

func TestPutVenueAcceptsSlashInID(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	require.Equal(t, "FC/001", server.PutVenue("FC/001", apitest.NewVenueInput()).ID)
}

func TestPutVenueNamesInvalidField(t *testing.T) {
	t.Parallel()
	cases := []struct {
		name          string
		modifyInput   func(*domain.VenueInput)
		expectedField string
	}{
		{"share above 100", func(input *domain.VenueInput) { input.ManagerSharePct = 100.5 }, "managerSharePct"},
		{"five decimals", func(input *domain.VenueInput) { input.TaxRatePct = 20.00001 }, "taxRatePct"},
		{"blank name", func(input *domain.VenueInput) { input.Name = "  " }, "name"},
		{"NUL in town", func(input *domain.VenueInput) { input.Town = "a\x00" }, "town"},
		{"unknown tax basis", func(input *domain.VenueInput) { input.TaxBasis = "profit" }, "taxBasis"},
	}
	for _, testCase := range cases {
		t.Run(testCase.name, func(t *testing.T) {
			t.Parallel()
			server := apitest.NewServer(t)
			input := apitest.NewVenueInput()
			testCase.modifyInput(&input)

			server.Office.Put("/office/venues/V001", input).RequireInvalidField(testCase.expectedField)
		})
	}
}
