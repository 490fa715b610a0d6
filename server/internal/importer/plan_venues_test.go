package importer_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"tallyroute/server/internal/apitest"
	"tallyroute/server/internal/domain"
	"tallyroute/server/internal/importer"
	"tallyroute/server/internal/locale"
)

func newStoredVenue() domain.Venue {
	return domain.Venue{ID: "V001", VenueInput: apitest.NewVenueInput()}
}

func planStoredVenue(content string, venue domain.Venue, openingDebtCents map[string]int64) *importer.Plan {
	return importer.PlanVenues(importer.ParseTable(importer.Venues, []byte(content)), importer.StoredVenues{
		AllIDs: []string{venue.ID}, Venues: map[string]domain.Venue{venue.ID: venue}, OpeningDebtCents: openingDebtCents,
	})
}

func TestVenueChoicesAcceptCodesAndLabels(t *testing.T) {
	for _, choices := range []string{"grossIn,operator", "Amount played,OPERATOR", "giocato,Gestore"} {
		plan := planVenues(venueHeader + ",taxBasis,taxRemitter\n007,Bar,50,20," + choices)

		expected := domain.Terms{ManagerSharePct: 50, TaxRatePct: 20, TaxBasis: "grossIn", TaxRemitter: "operator"}
		require.Equal(t, expected, requireValid(t, plan).NewVenues[0].Terms, choices)
	}
}

func TestActiveAcceptsEitherLanguage(t *testing.T) {
	for text, expected := range map[string]bool{
		"TRUE": true, "VERO": true, "sì": true, "SI": true, "yes": true, "1": true, "Attivo": true, "": true,
		"false": false, "FALSO": false, "No": false, "0": false, "Non attivo": false,
	} {
		plan := planVenues(venueHeader + ",active\n007,Bar,50,20," + text)

		require.Equal(t, expected, requireValid(t, plan).NewVenues[0].Active, text)
	}
}

func TestInvalidVenueValueIsExplained(t *testing.T) {
	for row, expectedMessage := range map[string]string{
		"007,Bar,120,20,0,net":         "Enter a value from 0 to 100.",
		"007,Bar,0.5,20,0,net":         "This could be a fraction or a percentage below 1. Write it with a percent sign, like 50% or 0.5%.",
		"007,Bar,50,20,1.000,net":      "This could be thousands or decimals. Write it like 1000 or 1.00.",
		"007,Bar,50,20,1000000000,net": "Enter a value from -999,999,999.99 to 999,999,999.99.",
		"007,Bar,50,20,1.23E+03,net":   "Scientific notation has rounded this number. Write all its digits.",
		"007,Bar,50,20,0,lordo":        "Write one of: Net, Amount played.",
		"007,#N/D,50,20,0,net":         "The cell shows a spreadsheet error. Correct its formula or type the value.",
		",Bar,50,20,0,net":             "Fill in this field.",
	} {
		t.Run(row, func(t *testing.T) {
			plan := planVenues(venueHeader + ",openingDebt,taxBasis\n" + row)

			require.Len(t, plan.Errors.Listed, 1)
			require.Equal(t, expectedMessage, plan.Errors.Listed[0].TranslateCause(locale.Default))
		})
	}
}

func TestPercentageBelowOneNeedsItsSign(t *testing.T) {
	plan := planVenues(venueHeader + "\n007,Bar,50,0.8%")

	require.InDelta(t, 0.8, requireValid(t, plan).NewVenues[0].TaxRatePct, 0)
}

func TestAccountingZeroIsNoDebt(t *testing.T) {
	plan := planVenues(venueHeader + ",openingDebt\n007,Bar,50,20, -   € ")

	require.Empty(t, requireValid(t, plan).ListOpeningDebts())
}

func TestDuplicateIDNamesBothRows(t *testing.T) {
	plan := planVenues(venueHeader + "\n007,Bar,50,20\n008,Sala,50,20\n007,Circolo,50,20")

	require.Equal(t, []string{"A4 duplicateId"}, describeProblems(t, plan.Errors))
	require.Contains(t, plan.Errors.Listed[0].TranslateCause(locale.Default), "Row 2")
}

func TestErrorsAfterTheFirstHundredAreCounted(t *testing.T) {
	plan := planVenues(venueHeader + strings.Repeat("\n,Bar,50,20", 130))

	require.Equal(t, 30, plan.Errors.CountUnlisted())
}

func TestMissingColumnsKeepStoredValues(t *testing.T) {
	stored := newStoredVenue()
	stored.Name, stored.TaxRatePct, stored.TaxBasis, stored.VisitIntervalDays, stored.Active = " Bar ", 1.125, "grossIn", 30, false

	plan := planStoredVenue("id,managerSharePct\nV001,60", stored, nil)

	expected := stored.VenueInput
	expected.ManagerSharePct = 60
	require.Equal(t, expected, requireValid(t, plan).ChangedVenues[0].VenueInput)
}

func TestBlankCellOfColumnWithDefaultKeepsStoredValue(t *testing.T) {
	stored := newStoredVenue()
	stored.TaxBasis, stored.Active = "grossIn", false

	plan := planStoredVenue("id,taxBasis,active\nV001,,", stored, nil)

	require.Equal(t, domain.ImportCounts{Unchanged: 1}, plan.Counts)
}

func TestBlankCellClearsOptionalText(t *testing.T) {
	plan := planStoredVenue("id,town\nV001,", newStoredVenue(), nil)

	require.Empty(t, requireValid(t, plan).ChangedVenues[0].Town)
}

func TestIDThatLostItsLeadingZerosGetsWarning(t *testing.T) {
	stored := newStoredVenue()
	stored.ID = "007"

	plan := planStoredVenue(venueHeader+"\n7,Bar,50,20", stored, nil)

	require.Equal(t, []string{"A2 similarId"}, describeProblems(t, plan.Warnings))
}

func TestOpeningDebtThatIsNotAppliedGetsWarningIfItDiffers(t *testing.T) {
	for debt, expectedWarnings := range map[string][]string{"100": nil, "": nil, "250": {"B2 ignoredOpeningDebt"}} {
		plan := planStoredVenue("id,openingDebt\nV001,"+debt, newStoredVenue(), map[string]int64{"V001": 10000})

		require.Equal(t, expectedWarnings, describeProblems(t, plan.Warnings), debt)
	}
}
