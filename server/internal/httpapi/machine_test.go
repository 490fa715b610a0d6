package httpapi_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"tallyroute/server/internal/apitest"
	"tallyroute/server/internal/domain"
)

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
