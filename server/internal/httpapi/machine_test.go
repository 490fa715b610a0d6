package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"tallyroute/server/internal/apitest"
	"tallyroute/server/internal/domain"
)

const meterCorrectionsPath = "/office/machines/M001/meter-corrections"

func newMeterCorrection(lastIn int64) domain.MeterCorrection {
	return domain.MeterCorrection{ID: uuid.New(), LastIn: lastIn, LastOut: 400, Reason: "Typing error"}
}

func TestPutMachineDeliversEveryFieldToPhones(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithVenue(t)
	input := apitest.NewMachineInput("V001")
	input.MachineFields = domain.MachineFields{
		VenueID: nil, Code: "CH-002", Kind: domain.MachineKindChange, Serial: "", MeterMultiplier: 0.05, MeterDigits: 6,
		Status: domain.MachineRemoved, OwnTerms: domain.OwnTerms{TaxRatePct: new(0.0), ManagerSharePct: new(12.3456)},
	}

	server.PutMachine("M001", input)

	require.Equal(t, input, server.GetMachine("M001").MachineInput)
}

func TestPutMachineIgnoresMeterValuesAfterCreation(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithVenue(t)
	input := apitest.NewMachineInput("V001")
	input.Code, input.LastIn, input.LastOut = "SL-002", new(int64(7000)), nil

	machine := server.PutMachine("M001", input)

	require.Equal(t, new(int64(1000)), machine.LastIn)
	require.Equal(t, new(int64(400)), machine.LastOut)
}

func TestPutMachineWithEqualInputKeepsUpdatedAt(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithVenue(t)
	created := server.GetMachine("M001")

	repeated := server.PutMachine("M001", apitest.NewMachineInput("V001"))

	require.Equal(t, created.UpdatedAt, repeated.UpdatedAt)
}

func TestPutMachineRefusesMeterDigitsBelowLastReading(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithVenue(t)
	server.Collector.NewVisit("V001").SetReading("M001", 1000, 10_000).Submit()
	input := apitest.NewMachineInput("V001")
	input.MeterDigits = 4

	server.Office.Put("/office/machines/M001", input).RequireInvalidField("meterDigits")
}

func TestPutMachineNamesInvalidField(t *testing.T) {
	t.Parallel()
	server := apitest.NewServerWithVenue(t)
	modifiersByExpectedField := map[string]func(*domain.MachineInput){
		"venueId":         func(input *domain.MachineInput) { input.VenueID = new("V999") },
		"meterMultiplier": func(input *domain.MachineInput) { input.MeterMultiplier = 0.015 },
		"lastIn":          func(input *domain.MachineInput) { input.LastIn = new(int64(100_000_000)) },
		"lastOut":         func(input *domain.MachineInput) { input.LastOut = nil },
	}
	for expectedField, modifyInput := range modifiersByExpectedField {
		input := apitest.NewMachineInput("V001")
		modifyInput(&input)

		server.Office.Put("/office/machines/M002", input).RequireInvalidField(expectedField)
	}
}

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
