package importer_test

import (
	"bytes"
	"testing"

	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"
	"golang.org/x/text/language"

	"tallyroute/server/internal/importer"
	"tallyroute/server/internal/locale"
)

func TestFilledCSVTemplateImports(t *testing.T) {
	for tag, row := range map[language.Tag]string{
		language.English: "007,Caffè Forlì,,,47.5,20,Net,Venue,7,Yes,1234.50",
		language.Italian: "007;Caffè Forlì;;;47,5;20;Netto;Locale;7;Sì;1234,50",
	} {
		template, err := importer.Venues.BuildCSVTemplate(newLocale(t, tag))
		require.NoError(t, err)

		requireCleanVenue(t, planVenues(string(template)+row))
	}
}

func TestFilledXLSXTemplateHasNoIgnoredColumn(t *testing.T) {
	for _, tag := range locale.Languages {
		template, err := importer.Machines.BuildXLSXTemplate(newLocale(t, tag))
		require.NoError(t, err)
		workbook, err := excelize.OpenReader(bytes.NewReader(template))
		require.NoError(t, err)
		fillSheet(t, workbook, workbook.GetSheetName(0), nil, []any{"M1", "0001", "SL-1", "Slot", "", 1})

		require.Empty(t, requireValid(t, planMachines(encodeWorkbook(t, workbook))).IgnoredColumns)
	}
}
