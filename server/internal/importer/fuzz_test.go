package importer_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"tallyroute/server/internal/domain"
	"tallyroute/server/internal/importer"
	"tallyroute/server/internal/locale"
)

func FuzzFile(f *testing.F) {
	f.Add([]byte(cleanFile))
	f.Add([]byte("sep=;\r\nId;Nome;Quota locale %;Aliquota imposta %;Debito iniziale\r\n=\"007\";\"Bar\nLuna\";47,5%;2E+01;(€ 1.234,50)\r\nTotale;;;;1"))
	f.Add([]byte(machineHeader + ",venueId,lastIn,lastOut\nM1,SL-1,Cambiamonete,0.5,0001,1.000,400"))
	f.Add(encodeRowsXML(f, "<row><c><v>1</v></c></row>"))
	f.Fuzz(func(t *testing.T, content []byte) {
		requireErrorsOrStorableRows(t, planVenues(content))
		requireErrorsOrStorableRows(t, planMachines(content))
	})
}

// FuzzWorksheet reaches the XML, which a zip's checksums protect from FuzzFile.
func FuzzWorksheet(f *testing.F) {
	f.Add(`<row r="2" hidden="1"><c r="A2" t="inlineStr"><is><t>V001</t></is></c><c r="B2"><f>1/8</f><v>1.25E+2</v></c></row>`)
	f.Add(`<row><c t="str"><v>V001</v></c><c t="b"><v>1</v></c></row><row><c t="e"><v>#N/A</v></c></row><mergeCell ref="B2:B3"/>`)
	f.Fuzz(func(t *testing.T, rowsXML string) {
		requireErrorsOrStorableRows(t, planStoredVenue(string(encodeRowsXML(t, rowsXML)), newStoredVenue(), nil))
	})
}

func requireErrorsOrStorableRows(t *testing.T, plan *importer.Plan) {
	t.Helper()
	ids := plan.ListIDs()
	for _, id := range ids {
		require.True(t, domain.IsStorableText(id), "id=%q", id)
	}
	if len(describeProblems(t, plan.Errors)) > 0 {
		return
	}
	require.NotEmpty(t, plan.Rows)
	require.Len(t, plan.Rows, len(ids))
	for _, row := range plan.Rows {
		_, err := plan.Schema.FormatChanges(locale.Default, row)
		require.NoError(t, err)
	}
}
