package importer_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"tallyroute/server/internal/apitest"
	"tallyroute/server/internal/domain"
	"tallyroute/server/internal/importer"
	"tallyroute/server/internal/locale"
)

// planStoredMachine plans against M001 at V001, which opened at 1000 and 400, and now reads 25000 and 9000.
func planStoredMachine(t *testing.T, content string) *importer.Plan {
	t.Helper()
	machine, err := domain.NewMachine("M001", apitest.NewMachineInput("V001"))
	require.NoError(t, err)
	machine.LastIn, machine.LastOut = new(int64(25000)), new(int64(9000))
	return importer.PlanMachines(importer.ParseTable(importer.Machines, []byte(content)), importer.StoredMachines{
		AllVenueIDs: []string{"V001"}, Machines: map[string]domain.Machine{"M001": machine},
	})
}

func TestItalianMachineRowIsRead(t *testing.T) {
	plan := planMachines("Id;Id locale;Codice;Tipo;Matricola;Valore di uno scatto;Cifre del contatore;Stato;" +
		"Aliquota imposta %;Quota locale %;Contatore in;Contatore out\n" +
		"M1;0001;00017;Cambiamonete;004471;0,50 €;10;Fuori servizio;0%;0;1.204.880;484.150")

	require.Equal(t, domain.MachineInput{
		MachineFields: domain.MachineFields{
			VenueID: new("0001"), Code: "00017", Kind: "changeMachine", Serial: "004471", MeterMultiplier: 0.5, MeterDigits: 10,
			Status: "outOfService", OwnTerms: domain.OwnTerms{TaxRatePct: new(0.0), ManagerSharePct: new(0.0)},
		},
		LastIn: new(int64(1204880)), LastOut: new(int64(484150)),
	}, requireValid(t, plan).NewMachines[0].MachineInput)
}

func TestNewMachineTakesDefaults(t *testing.T) {
	plan := planMachines(machineHeader + "\nM1,SL-1,slot,1")

	expected := domain.MachineFields{Code: "SL-1", Kind: "slot", MeterMultiplier: 1, MeterDigits: 8, Status: "active"}
	require.Equal(t, domain.MachineInput{MachineFields: expected}, requireValid(t, plan).NewMachines[0].MachineInput)
}

func TestNewChangeMachineOnVenueTermsGetsWarning(t *testing.T) {
	plan := planMachines(machineHeader + ",taxRatePct,managerSharePct\nM1,CH-1,changeMachine,1,0,0\nM2,CH-2,changeMachine,1,0,\nM3,SL-1,slot,1,,")

	require.Equal(t, []string{"C3 changeMachineTerms"}, describeProblems(t, plan.Warnings))
}

func TestInvalidMachineNamesRowColumnAndCause(t *testing.T) {
	for row, expectedProblem := range map[string]string{
		"M1,1.23457E+11,slot,1,0001,0,0":    "B2 numericCode",
		"M1,SL-1,flipper,1,0001,0,0":        "C2 choice",
		"M1,SL-1,slot,1,1,0,0":              "E2 unknownVenue",
		"M1,SL-1,slot,1,0001,1.20488E+06,0": "F2 exponent",
		"M1,SL-1,slot,1,0001,123456789,0":   "F2 brokenRule",
		"M1,SL-1,slot,1,0001,1000,":         "G2 brokenRule",
	} {
		t.Run(row, func(t *testing.T) {
			plan := planMachines(machineHeader + ",venueId,lastIn,lastOut\n" + row)

			require.Equal(t, []string{expectedProblem}, describeProblems(t, plan.Errors))
		})
	}
}

func TestErrorsAreListedInFileOrder(t *testing.T) {
	plan := planMachines(machineHeader + "\nM1,,flipper,1")

	require.Equal(t, []string{"B2 brokenRule", "C2 choice"}, describeProblems(t, plan.Errors))
}

func TestMetersOfStoredMachineGetWarningIfTheyDiffer(t *testing.T) {
	for meters, expectedWarnings := range map[string][]string{"1000,400": nil, "25000,9000": nil, "1500,400": {"B2 ignoredOpeningMeters"}} {
		plan := planStoredMachine(t, "id,lastIn,lastOut\nM001,"+meters)

		require.Equal(t, expectedWarnings, describeProblems(t, plan.Warnings), meters)
	}
}

func TestMeterDigitsMustHoldLastReading(t *testing.T) {
	plan := planStoredMachine(t, "id,meterDigits\nM001,4")

	require.Equal(t, []string{"B2 brokenRule"}, describeProblems(t, plan.Errors))
}

func TestChangesShowBothValuesInPlainWords(t *testing.T) {
	plan := planStoredMachine(t, "id,taxRatePct,kind,venueId\nM001,8.6,vlt,")

	changes, err := importer.Machines.FormatChanges(locale.Default, requireValid(t, plan).Rows[0])

	require.NoError(t, err)
	require.Equal(t, []importer.Change{
		{Label: "Venue id", From: "V001", To: "Warehouse"},
		{Label: "Type", From: "Slot", To: "VLT"},
		{Label: "Tax rate %", From: "As the venue", To: "8.6%"},
	}, changes)
}
