package importer_test

import (
	"fmt"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
	"golang.org/x/text/encoding/unicode"

	"tallyroute/server/internal/domain"
	"tallyroute/server/internal/importer"
	"tallyroute/server/internal/spreadsheet"
)

const (
	cleanHeader = venueHeader + ",openingDebt"
	cleanRow    = "007,Caffè Forlì,47.5,20,1234.50"
	cleanFile   = cleanHeader + "\n" + cleanRow + "\n"
)

// requireCleanVenue requires the one venue of cleanFile.
func requireCleanVenue(t *testing.T, plan *importer.Plan) {
	t.Helper()
	require.Len(t, requireValid(t, plan).NewVenues, 1)
	require.Equal(t, domain.VenueInput{
		Name:              "Caffè Forlì",
		Terms:             domain.Terms{ManagerSharePct: 47.5, TaxRatePct: 20, TaxBasis: "net", TaxRemitter: "venue"},
		VisitIntervalDays: 7, Active: true,
	}, plan.NewVenues[0].VenueInput)
	require.Equal(t, map[string]int64{"007": 123450}, plan.ListOpeningDebts())
}

func encodeUTF16(t *testing.T, text string, policy unicode.BOMPolicy) string {
	t.Helper()
	encoded, err := unicode.UTF16(unicode.LittleEndian, policy).NewEncoder().String(text)
	require.NoError(t, err)
	return encoded
}

func TestCSVVariantGivesSameVenueAsCleanFile(t *testing.T) {
	for name, content := range map[string]string{
		"clean":                    cleanFile,
		"semicolons":               strings.ReplaceAll(cleanFile, ",", ";"),
		"tabs with an empty field": "id\ttown\tname\tmanagerSharePct\ttaxRatePct\topeningDebt\n007\t\tCaffè Forlì\t47,5\t20\t1234,5",
		"Italian numbers":          "id;name;managerSharePct;taxRatePct;openingDebt\n007;Caffè Forlì;47,5%;20 %;€ 1.234,50",
		"quoted decimal comma":     cleanHeader + "\n" + `007,Caffè Forlì,"47,5",20,"1,234.50"`,
		"UTF-8 BOM":                "\ufeff" + cleanFile,
		"UTF-16 BOM":               encodeUTF16(t, cleanFile, unicode.UseBOM),
		"CRLF":                     strings.ReplaceAll(cleanFile, "\n", "\r\n"),
		"CR":                       strings.ReplaceAll(cleanFile, "\n", "\r"),
		"delimiter line":           "sep=;\r\n" + strings.ReplaceAll(cleanFile, ",", ";"),
		"title with commas":        "Locali, bar, sale, circoli, tabacchi, edicole, 2027\n\n" + strings.ReplaceAll(cleanFile, ",", ";"),
		"blank rows":               "\n" + cleanHeader + "\n,,,,\n  \n" + cleanRow + "\n\n",
		"total row":                cleanFile + "Totale,,,,1234.50\n",
		"extra column":             "Note," + cleanHeader + "\n\"two\nlines\"," + cleanRow,
		"omitted extra column":     cleanHeader + ",Note\n" + cleanRow,
		"trailing semicolons":      strings.ReplaceAll(cleanHeader+"\n"+cleanRow+",,", ",", ";"),
		"spaces after delimiters":  strings.ReplaceAll(cleanFile, ",", ", "),
		"Italian labels reordered": "DEBITO INIZIALE (€),aliquota imposta %,Quota locale,Nome ,ID\n1234.50,20,47.5,Caffè Forlì,007",
		"English labels":           "Venue id,Name,Venue share %,Tax rate %,Residual debt\n" + cleanRow,
		"snake case":               "id,name,manager_share_pct,tax_rate_pct,opening_debt\n" + cleanRow,
		"debt in cents":            venueHeader + ",openingDebtCents\n007,Caffè Forlì,47.5,20,123450",
		"no-break spaces":          cleanHeader + "\n007\u200b,Caffè\u00a0Forlì\u00a0,47.5\u202f%,20,1\u00a0234.50",
		"decomposed accents":       strings.Replace(cleanFile, "è", "e\u0300", 1),
		"quoted newline":           strings.Replace(cleanFile, "Caffè Forlì", "\"Caffè\r\nForlì\"", 1),
		"text formula":             strings.Replace(cleanFile, "007", `="007"`, 1),
		"exact exponents":          cleanHeader + "\n007,Caffè Forlì,4.75E+01,2E+01,1.23450E+03",
	} {
		t.Run(name, func(t *testing.T) { requireCleanVenue(t, planVenues(content)) })
	}
}

func TestMalformedCSVNamesRowColumnAndCause(t *testing.T) {
	for name, testCase := range map[string]struct{ content, expectedProblem string }{
		"Windows-1252":                      {strings.Replace(cleanFile, "è", "\xe8", 1), "2 notUnicode"},
		"Windows-1252 after a BOM":          {"\ufeff" + strings.Replace(cleanFile, "è", "\xe8", 1), "2 notUnicode"},
		"UTF-16 without a BOM":              {encodeUTF16(t, cleanFile, unicode.IgnoreBOM), "1 notUnicode"},
		"replacement character":             {strings.Replace(cleanFile, "è", "\ufffd", 1), "B2 corruptText"},
		"NUL in an id":                      {strings.Replace(cleanFile, "007", "007\x00", 1), "A2 corruptText"},
		"unquoted decimal comma":            {cleanHeader + "\n007,Bar,47,5,20,100", "F2 extraFields"},
		"decimal comma before a blank cell": {cleanHeader + "\n007,Bar,47,5,20,", "F2 extraFields"},
		"short row":                         {cleanHeader + "\n007,Bar,50,20", "E2 missingFields"},
		"unclosed quote in an extra column": {venueHeader + ",Note\n007,Bar,50,20,\"call\n008,Sala,50,20,", "E2 unbalancedQuote"},
		"row after quoted and blank lines":  {venueHeader + "\n007,\"Bar\nLuna\",50,20\n\n008,,50,20", "B4 brokenRule"},
		"empty file":                        {"", "noRows"},
		"header only":                       {cleanHeader, "noRows"},
		"no header":                         {cleanRow, "noHeader"},
		"oversized file":                    {strings.Repeat("x", spreadsheet.MaxFileBytes+1), "fileTooLarge"},
	} {
		t.Run(name, func(t *testing.T) {
			require.Equal(t, []string{testCase.expectedProblem}, describeProblems(t, planVenues(testCase.content).Errors))
		})
	}
}

func TestQuotesInsideUnquotedFieldAreText(t *testing.T) {
	plan := planVenues(venueHeader + "\n" + `007,Bar "Sport",50,20`)

	require.Equal(t, `Bar "Sport"`, requireValid(t, plan).NewVenues[0].Name)
}

func TestRowLimitCountsDataRows(t *testing.T) {
	for rowCount, expectedProblems := range map[int][]string{100_000: nil, 100_001: {"tooManyRows"}, 200_000: {"tooManyRows"}} {
		t.Run(fmt.Sprint(rowCount), func(t *testing.T) {
			table := importer.ParseTable(importer.Venues, []byte("Title\nid,name\n"+strings.Repeat("1,Bar\n", rowCount)))

			require.Equal(t, expectedProblems, describeProblems(t, table.Errors))
		})
	}
}
