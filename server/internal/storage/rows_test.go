package storage_test

import (
	"strconv"
	"testing"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"

	"tallyroute/server/internal/testdb"
)

func TestStreamYieldsEachRowOnceAroundChunkBoundaries(t *testing.T) {
	for _, rowCount := range []int{0, 99, 100, 101, 200} {
		t.Run(strconv.Itoa(rowCount), func(t *testing.T) {
			t.Parallel()
			var expectedIDs []string
			for index := range rowCount {
				expectedIDs = append(expectedIDs, strconv.Itoa(index+1))
			}

			ids, err := streamVenueIDs(t, "SELECT generate_series(1, "+strconv.Itoa(rowCount)+")")

			require.NoError(t, err)
			require.Equal(t, expectedIDs, ids)
		})
	}
}

func TestStreamEndsWithErrorOfAnyRow(t *testing.T) {
	for _, failingRowNumber := range []string{"100", "101", "150"} {
		t.Run(failingRowNumber, func(t *testing.T) {
			t.Parallel()

			_, err := streamVenueIDs(t, "SELECT 1 / (number - "+failingRowNumber+") FROM generate_series(1, 300) number")

			require.ErrorContains(t, err, "division by zero")
		})
	}
}

// streamVenueIDs replaces the table of venues with the rows of idQuery, and streams them until the first error.
func streamVenueIDs(t *testing.T, idQuery string) (ids []string, err error) {
	t.Helper()
	databaseURL := testdb.CreateDatabase(t)
	connection, err := pgx.Connect(t.Context(), databaseURL)
	require.NoError(t, err)
	defer testdb.CloseConnection(connection)
	_, err = connection.Exec(t.Context(), "CREATE VIEW venues AS SELECT id::text, now() AS updated_at FROM ("+idQuery+") source (id)")
	require.NoError(t, err)

	for venue, err := range testdb.OpenStore(t, databaseURL).StreamVenuesUpdatedSince(t.Context(), time.Time{}) {
		if err != nil {
			return ids, err
		}
		ids = append(ids, venue.ID)
	}
	return ids, nil
}
