package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"tallyroute/server/internal/apitest"
	"tallyroute/server/internal/domain"
)

func TestAcknowledgedMachineEqualsMasterDataAfterBreakdownAndMovement(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithVenue(t)
	visit := server.Collector.NewVisit("V001").SetReading("M001", 1000, 1500).
		AddBreakdown(apitest.NewOutage("Hopper jam")).AddMovement(apitest.NewRemoval()).Build()

	acknowledgement := server.Collector.SendVisit(visit).RequireAcknowledgement(http.StatusCreated)

	require.Equal(t, []domain.Machine{server.GetMachine("M001")}, acknowledgement.Machines)
}

func TestRepeatedVisitGetsEqualAcknowledgement(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithVenue(t)
	visit := server.Collector.NewVisit("V001").SetReading("M001", 1000, 1500).Build()
	expected := server.Collector.SendVisit(visit).RequireAcknowledgement(http.StatusCreated)

	acknowledgement := server.Collector.SendVisit(visit).RequireAcknowledgement(http.StatusOK)

	require.Equal(t, expected, acknowledgement)
}

func TestAcknowledgementKeepsEveryDecimalOfTerms(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithVenue(t)
	input := apitest.NewVenueInput()
	input.ManagerSharePct, input.TaxRatePct = 33.3333, 24.8
	server.PutVenue("V001", input)

	acknowledgement := server.Collector.SendVisit(server.Collector.NewVisit("V001").Build()).RequireAcknowledgement(http.StatusCreated)

	require.Equal(t, input.Terms, acknowledgement.Venue.Terms)
}
