package console_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"tallyroute/server/internal/apitest"
	"tallyroute/server/internal/domain"
)

func TestTermsChangeAppliesToCheckedVenuesOnly(t *testing.T) {
	t.Parallel()
	server, office := openConsole(t)
	putNamedVenues(server, "Bar Luna", "Bar Sole", "Sala Aurora")
	form := office.openPage("/console/venues").selectRows("Bar Luna", "Sala Aurora").submitForm("The ticked rows", nil)

	form.submitForm("Review the change", fieldValues{"managerSharePct": "0"}).submitForm("Change 2 venues", nil)

	terms := apitest.QueryColumn[[]float64](server, "SELECT ARRAY[manager_share_pct, tax_rate_pct] FROM venues ORDER BY id")
	require.Equal(t, [][]float64{{0, 20}, {50, 20}, {0, 20}}, terms)
}

func TestTermsChangeOfEveryMatchReachesPhonesBeyondFirstPage(t *testing.T) {
	t.Parallel()
	server, office := openConsole(t)
	putNamedVenues(server, buildNumberedNames(51)...)
	since := server.GetMasterData().NextSince

	reviewTermsChange(office, "/console/venues", fieldValues{"taxRatePct": "24,8"}).submitForm("Change 51 venues", nil)

	venues := server.GetMasterDataSince(since).Venues
	require.Len(t, venues, 51)
	for _, venue := range venues {
		require.InDelta(t, 24.8, venue.TaxRatePct, 0)
	}
}

func TestTermsChangeFollowsMachineFilter(t *testing.T) {
	t.Parallel()
	server, office := openConsoleWithMachine(t)
	putWarehouseMachine(server, "VL-002", withKind(domain.MachineKindVLT))

	reviewTermsChange(office, "/console/machines?kind=vlt", fieldValues{"taxRatePct": "8.6"}).submitForm("Change 1 machine", nil)

	require.Equal(t, domain.OwnTerms{TaxRatePct: new(8.6)}, server.GetMachine("VL-002").OwnTerms)
	require.Zero(t, server.GetMachine("M001").OwnTerms)
}

func TestTermsChangeReturnsMachinesToTheirVenuesValue(t *testing.T) {
	t.Parallel()
	server, office := openConsoleWithMachine(t)
	office.openPage(machinePath).followLink("Edit").submitForm("Save", fieldValues{"taxRatePct": "8.6", "managerSharePct": "40"})

	reviewTermsChange(office, "/console/machines?venue=centrale", fieldValues{"taxRatePctInherited": "true"}).submitForm("Change 1 machine", nil)

	require.Equal(t, domain.OwnTerms{ManagerSharePct: new(40.0)}, server.GetMachine("M001").OwnTerms)
}

func TestTermsChangeSubmittedTwiceAuditsEachRowOnce(t *testing.T) {
	t.Parallel()
	server, office := openConsole(t)
	putNamedVenues(server, "Bar Luna", "Bar Sole")
	confirmation := reviewTermsChange(office, "/console/venues", fieldValues{"managerSharePct": "50", "taxRatePct": "24"})

	for range 2 {
		confirmation.submitForm("Change 2 venues", nil)
	}

	require.Equal(t, []string{
		"Bar Sole Venue Changed in bulk Tax rate: 20% → 24%",
		"Bar Luna Venue Changed in bulk Tax rate: 20% → 24%",
	}, office.openPage("/console/audit?action=changeTerms").listUndatedRows("main"))
}

func TestStaleTermsConfirmationKeepsAnotherUsersChange(t *testing.T) {
	t.Parallel()
	server, office := openConsoleWithMachine(t)
	staleConfirmation := reviewTermsChange(office, "/console/venues", fieldValues{"managerSharePct": "55"})
	office.openPage(venuePath).followLink("Edit").submitForm("Save", fieldValues{"managerSharePct": "60"})

	result := staleConfirmation.submitForm("Change 1 venue", nil)

	require.Equal(t, "Bar Centrale 60% → 55%", result.getText("tbody"))
	require.InDelta(t, 60, server.GetVenue("V001").ManagerSharePct, 0)
}

func TestTermsConfirmationAsksAgainWhenMoreRowsMatch(t *testing.T) {
	t.Parallel()
	server, office := openConsoleWithMachine(t)
	staleConfirmation := reviewTermsChange(office, "/console/machines", fieldValues{"taxRatePct": "24"})
	putWarehouseMachine(server, "SL-002")

	require.Equal(t, "2 machines will change", staleConfirmation.submitForm("Change 1 machine", nil).getText("h2"))
}

func TestTermsConfirmationWarnsOfChangeMachines(t *testing.T) {
	t.Parallel()
	server, office := openConsoleWithMachine(t)
	putWarehouseMachine(server, "CH-002", withKind(domain.MachineKindChange))

	confirmation := reviewTermsChange(office, "/console/machines", fieldValues{"taxRatePct": "24"})

	require.Contains(t, confirmation.getText(".banner"), "This includes 1 change machine")
}

func TestTermsFormExplainsInvalidInput(t *testing.T) {
	t.Parallel()
	_, office := openConsoleWithMachine(t)

	for expectedError, values := range map[string]fieldValues{
		"Enter a share, a tax rate or both.":          nil,
		"Enter a value from 0 to 100.":                {"taxRatePct": "120"},
		"Enter a value or use the venue’s, not both.": {"taxRatePct": "24", "taxRatePctInherited": "true"},
	} {
		require.Equal(t, expectedError, reviewTermsChange(office, "/console/machines", values).getText(".field-error"))
	}
}

func TestTermsChangeWithNoCheckedRowSelectsNothing(t *testing.T) {
	t.Parallel()
	_, office := openConsoleWithMachine(t)

	require.Equal(t, "Nothing is selected", office.openPage("/console/venues").submitForm("The ticked rows", nil).getText("h2"))
}

func reviewTermsChange(office *browser, listPath string, values fieldValues) page {
	return office.openPage(listPath).submitForm("Everything that matches", nil).submitForm("Review the change", values)
}

func (p page) selectRows(labels ...string) page {
	for _, label := range labels {
		p.Find("[type=checkbox][aria-label='"+label+"']").SetAttr("checked", "")
	}
	return p
}
