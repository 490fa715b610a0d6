package console_test

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/require"

	"tallyroute/server/internal/apitest"
	"tallyroute/server/internal/domain"
)

func TestMachineFiltersNarrowTheList(t *testing.T) {
	t.Parallel()
	server, office := openConsoleWithMachine(t)
	putWarehouseMachine(server, "SL-002", func(fields *domain.MachineFields) { fields.Status = domain.MachineRemoved })
	putWarehouseMachine(server, "VL-003", withKind(domain.MachineKindVLT))
	list := office.openPage("/console/machines")
	cases := []struct {
		filter        fieldValues
		expectedCodes []string
	}{
		{fieldValues{"search": "sl-"}, []string{"SL-001", "SL-002"}},
		{fieldValues{"search": "sn-4471"}, []string{"SL-001"}},
		{fieldValues{"venue": "centrale forli"}, []string{"SL-001"}},
		{fieldValues{"kind": "vlt"}, []string{"VL-003"}},
		{fieldValues{"status": "removed"}, []string{"SL-002"}},
		{fieldValues{"location": "venue"}, []string{"SL-001"}},
		{fieldValues{"location": "warehouse"}, []string{"SL-002", "VL-003"}},
		{fieldValues{"location": "warehouse", "kind": "slot"}, []string{"SL-002"}},
	}

	for _, testCase := range cases {
		codes := list.submitForm("Search", testCase.filter).listTexts("tbody a[href^='/console/machines']")

		require.Equal(t, testCase.expectedCodes, codes, testCase.filter)
	}
}

func TestSearchFindsAMachineByItsCurrentCodeOnly(t *testing.T) {
	t.Parallel()
	_, office := openConsoleWithMachine(t)

	office.openPage(machinePath).followLink("Edit").submitForm("Save", fieldValues{"code": "AWP-77"})

	require.Contains(t, office.openPage("/console/machines?search=awp-77").getText("tbody"), "AWP-77")
	require.Empty(t, office.openPage("/console/machines?search=sl-001").getText("tbody"))
}

func TestSearchWithManyMatchesSelectsThemAll(t *testing.T) {
	t.Parallel()
	server, office := openConsoleWithMachine(t)
	for number := range 202 {
		putWarehouseMachine(server, fmt.Sprintf("VL-%03d", number))
	}

	form := office.openPage("/console/machines?search=vl-").submitForm("Everything that matches", nil)

	require.Equal(t, "202 machines selected", form.getText("h2"))
}

// putWarehouseMachine stores a slot with no serial number, whose id is its code.
func putWarehouseMachine(server *apitest.Server, code string, modifiers ...func(*domain.MachineFields)) {
	input := apitest.NewMachineInput("")
	input.VenueID, input.Code, input.Serial = nil, code, ""
	for _, modifyFields := range modifiers {
		modifyFields(&input.MachineFields)
	}
	server.PutMachine(code, input)
}

func withKind(kind domain.MachineKind) func(*domain.MachineFields) {
	return func(fields *domain.MachineFields) { fields.Kind = kind }
}
