package main

import (
	"io"
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"tallyroute/server/internal/apitest"
)

const venueFile = "id;name;managerSharePct;taxRatePct;openingDebt\nV001;Bar Centrale;47,5%;20;€ 1.234,50"

// runVenueImport returns standard output and standard error together.
func runVenueImport(t *testing.T, content string, flags ...string) (string, error) {
	t.Helper()
	path := filepath.Join(t.TempDir(), "venues.csv")
	require.NoError(t, os.WriteFile(path, []byte(content), 0o600))
	var output strings.Builder
	command := newRootCommand()
	command.SetArgs(append([]string{"import", "venues", path}, flags...))
	command.SetOut(&output)
	command.SetErr(&output)
	err := command.ExecuteContext(t.Context())
	return output.String(), err
}

func TestImportStoresVenues(t *testing.T) {
	server := newServerOnCommandDatabase(t)

	_, err := runVenueImport(t, venueFile)

	require.NoError(t, err)
	require.EqualValues(t, 123450, server.GetVenue("V001").ResidualDebtCents)
}

func TestDryRunWritesNothing(t *testing.T) {
	server := newServerOnCommandDatabase(t)

	_, err := runVenueImport(t, venueFile, "--dry-run")

	require.NoError(t, err)
	require.Empty(t, server.GetMasterData().Venues)
}

func TestDryRunPrintsValues(t *testing.T) {
	newServerOnCommandDatabase(t).PutVenue("V001", apitest.NewVenueInput())

	output, err := runVenueImport(t, venueFile, "--dry-run")

	require.NoError(t, err)
	require.Contains(t, output, "changed \"V001\" managerSharePct=50->47.5 openingDebtCents=123450\n")
}

func TestImportFailsWithRowColumnAndCause(t *testing.T) {
	newServerOnCommandDatabase(t)

	output, err := runVenueImport(t, venueFile+"\nV002;Sala;120;20;")

	require.Error(t, err)
	require.Contains(t, output, `error in row 3, column C "managerSharePct", value "120": Enter a value from 0 to 100.`)
}

func TestImportWithoutFileGivesUsage(t *testing.T) {
	err := runCommand(t.Context(), "", io.Discard, "import", "venues")

	require.EqualError(t, err, "usage: tallyroute import venues|machines FILE [flags]")
}
