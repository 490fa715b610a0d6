package importer_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"tallyroute/server/internal/importer"
)

func TestInvalidHeaderNamesColumnAndCause(t *testing.T) {
	for header, expectedProblem := range map[string]string{
		venueHeader + ",Nome":                     "E1 duplicateColumn",
		venueHeader + ",Openign debt":             "E1 similarHeader",
		venueHeader + ",Debito":                   "E1 similarHeader",
		venueHeader + ",Debito iniziale al 31/12": "E1 similarHeader",
		"id,Tax ratte":                            "B1 similarHeader",
		"Codice,name,managerSharePct,taxRatePct":  "1 missingColumn",
		machineHeader + ",taxRatePct":             "otherEntity",
	} {
		t.Run(header, func(t *testing.T) {
			require.Equal(t, []string{expectedProblem}, describeProblems(t, planVenues(header+"\n007,Bar,50,20,100").Errors))
		})
	}
}

func TestIgnoredColumnsAreListed(t *testing.T) {
	plan := planVenues(venueHeader + ",Tax rate 2026,,\n007,Bar,50,20,19,call first,")

	expected := []importer.SourceColumn{{ColumnName: "E", Header: "Tax rate 2026"}, {ColumnName: "F"}}
	require.Equal(t, expected, requireValid(t, plan).IgnoredColumns)
}

func TestVenueFileCanHaveExtraColumnsThatMachinesHave(t *testing.T) {
	requireCleanVenue(t, planVenues(cleanHeader+",Code,Type,Status\n"+cleanRow+",A1,Bar,Open"))
}

func TestExtraColumnThatStartsLikeMissingColumnIsIgnored(t *testing.T) {
	plan := planMachines(machineHeader + ",Last inspection\nM1,SL-1,slot,1,2026")

	require.Len(t, requireValid(t, plan).IgnoredColumns, 1)
}

func TestColumnThatNewRecordsNeedIsReportedOnce(t *testing.T) {
	plan := planVenues("id,name,taxRatePct\n007,Bar,20\n008,Sala,20")

	require.Equal(t, []string{"2 incompleteRecord"}, describeProblems(t, plan.Errors))
}

func TestRecordAboveHeaderGetsWarning(t *testing.T) {
	plan := planVenues("Venues 2027\n007,Bar,50,20\n" + venueHeader + "\nV008,Sala,50,20")

	require.Equal(t, []string{"2 rowAboveHeader"}, describeProblems(t, plan.Warnings))
}

func TestTotalRowGetsWarning(t *testing.T) {
	plan := planVenues(venueHeader + "\n007,Bar,50,20\n,Totale generale,50,20")

	require.Equal(t, []string{"3 totalRow"}, describeProblems(t, plan.Warnings))
}

func TestVenueNamedTotalIsImported(t *testing.T) {
	plan := planVenues("name,id,managerSharePct,taxRatePct\nTotal,007,50,20")

	require.Equal(t, "Total", requireValid(t, plan).NewVenues[0].Name)
}
