package console_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"tallyroute/server/internal/apitest"
	"tallyroute/server/internal/domain"
)

const newMachinePath = "/console/machines/-/new"

func TestMachineAddedToVenueReachesPhones(t *testing.T) {
	t.Parallel()
	server, office := openConsoleWithMachine(t)

	office.openPage(venuePath).followLink("Add a machine").submitForm("Save", fieldValues{
		"id": "M002", "code": "VL-002", "kind": "vlt", "serial": "00417", "meterMultiplier": "0,01", "meterDigits": "12",
		"lastIn": "1204880", "lastOut": "0", "taxRatePct": "8.6",
	})

	require.Equal(t, domain.MachineInput{
		MachineFields: domain.MachineFields{
			VenueID: new("V001"), Code: "VL-002", Kind: "vlt", Serial: "00417", MeterMultiplier: 0.01, MeterDigits: 12,
			Status: "active", OwnTerms: domain.OwnTerms{TaxRatePct: new(8.6)},
		},
		LastIn: new(int64(1204880)), LastOut: new(int64(0)),
	}, server.GetMachine("M002").MachineInput)
}

func TestNewChangeMachineStartsWithoutTaxOrShare(t *testing.T) {
	t.Parallel()
	server, office := openConsole(t)

	office.openPage("/console/machines").followLink("New change machine").submitForm("Save to the warehouse", fieldValues{"code": "CH-001"})

	require.Equal(t, domain.OwnTerms{TaxRatePct: new(0.0), ManagerSharePct: new(0.0)}, server.GetMachine("CH-001").OwnTerms)
}

func TestNewMachineLeadsToChoosingItsVenue(t *testing.T) {
	t.Parallel()
	_, office := openConsole(t)

	result := office.openPage(newMachinePath).submitForm("Save and choose a venue", fieldValues{"code": "SL-002"})

	require.Equal(t, "Move SL-002", result.getText("h1"))
}

func TestNewMachineRequiresOnlyItsCode(t *testing.T) {
	t.Parallel()
	_, office := openConsole(t)

	result := office.openPage(newMachinePath).submitForm("Save to the warehouse", nil)

	require.Equal(t, []string{"Code"}, result.listTexts(".field:has(.field-error) label"))
}

func TestNewMachineCannotReuseAnID(t *testing.T) {
	t.Parallel()
	_, office := openConsoleWithMachine(t)

	result := office.openPage(newMachinePath).submitForm("Save to the warehouse", fieldValues{"id": "M001", "code": "SL-002"})

	require.Equal(t, "This is already in use.", result.getFieldError("id"))
}

func TestNewMachineFormSubmittedTwiceSucceeds(t *testing.T) {
	t.Parallel()
	_, office := openConsole(t)
	form := office.openPage(newMachinePath)
	form.submitForm("Save to the warehouse", fieldValues{"code": "SL-002"})

	result := form.submitForm("Save to the warehouse", fieldValues{"code": "SL-002"})

	require.Equal(t, "Saved.", result.getText("[role=status]"))
}

func TestStaleMachineFormKeepsNewerLocationAndStatus(t *testing.T) {
	t.Parallel()
	server, office := openConsoleWithMachine(t)
	staleForm := office.openPage(machinePath).followLink("Edit")
	expected := apitest.NewMachineInput("V001")
	expected.VenueID, expected.Status = nil, domain.MachineOutOfService
	server.PutMachine("M001", expected)

	staleForm.submitForm("Save", fieldValues{"serial": "SN-9000"})

	expected.Serial = "SN-9000"
	require.Equal(t, expected.MachineFields, server.GetMachine("M001").MachineFields)
}

func TestMachineFormRefusesFewerDigitsThanTheLastReading(t *testing.T) {
	t.Parallel()
	server, office := openConsoleWithMachine(t)
	server.Collector.NewVisit("V001").SetReading("M001", 1000, 123456).Submit()

	result := office.openPage(machinePath).followLink("Edit").submitForm("Save", fieldValues{"meterDigits": "5"})

	require.Equal(t, "Enter a value from 6 to 12.", result.getFieldError("meterDigits"))
}
