package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"tallyroute/server/internal/apitest"
	"tallyroute/server/internal/domain"
)

func TestMeterCorrectionReplacesLastReadings(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithVenue(t)
	server.Collector.NewVisit("V001").SetReading("M001", 1000, 5100).Submit()

	response := server.Office.Post(meterCorrectionsPath, newMeterCorrection(1500))

	require.Equal(t, new(int64(1500)), apitest.DecodeJSON[domain.Machine](response, http.StatusOK).LastIn)
}

func TestMeterCorrectionRetriedAfterLaterVisitKeepsLaterReading(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithVenue(t)
	correction := newMeterCorrection(1200)
	server.Office.Post(meterCorrectionsPath, correction).RequireStatus(http.StatusOK)
	server.Collector.NewVisit("V001").SetReading("M001", 1200, 1900).Submit()

	server.Office.Post(meterCorrectionsPath, correction).RequireStatus(http.StatusOK)

	require.Equal(t, new(int64(1900)), server.GetMachine("M001").LastIn)
}

func TestMeterCorrectionMustFitInMeterDigits(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithVenue(t)

	server.Office.Post(meterCorrectionsPath, newMeterCorrection(100_000_000)).RequireInvalidField("lastIn")
}

func TestMeterCorrectionOfUnknownMachineIsNotFound(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	server.Office.Post(meterCorrectionsPath, newMeterCorrection(1200)).RequireProblem(http.StatusNotFound, domain.CodeNotFound)
}
