package storage_test

import (
	"context"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tallyroute/server/internal/domain"
	"tallyroute/server/internal/storage"
	"tallyroute/server/internal/testdb"
)

func TestMain(m *testing.M) {
	testdb.RunTests(m)
}

func TestBatchQuerySeesEarlierWriteOfSameBatch(t *testing.T) {
	store := openStoreWithVenue(t, "V001")
	var entries []domain.LedgerEntry

	err := store.RunTransaction(t.Context(), func(tx *storage.Store) error {
		return tx.RunBatch(t.Context(), func(batch *storage.Batch) {
			queueAdjustment(batch, "V001", 500)
			batch.ListLedgerEntriesSince([]string{"V001"}, time.Time{}, &entries)
		})
	})

	require.NoError(t, err)
	require.Len(t, entries, 1)
	assert.EqualValues(t, 500, entries[0].AmountCents)
}

func TestFailedBatchStatementRollsBackEarlierOnes(t *testing.T) {
	store := openStoreWithVenue(t, "V001")

	err := store.RunTransaction(t.Context(), func(tx *storage.Store) error {
		return tx.RunBatch(t.Context(), func(batch *storage.Batch) {
			queueAdjustment(batch, "V001", 500)
			queueAdjustment(batch, "UNKNOWN", 500)
		})
	})

	require.ErrorContains(t, err, "ledger_entries_venue_id_fkey")
	assert.Zero(t, getDebtCents(t, store, "V001"))
}

func TestFailedBatchQueryReturnsItsDatabaseError(t *testing.T) {
	store := openStoreWithVenue(t, "V001")

	err := store.RunTransaction(t.Context(), func(tx *storage.Store) error {
		return tx.RunBatch(t.Context(), func(batch *storage.Batch) { batch.LockVenues([]string{"\x00"}, new([]string)) })
	})

	require.ErrorContains(t, err, "invalid byte sequence")
}

func TestBatchThatWaitsForRowLockEndsWithItsContext(t *testing.T) {
	store := openStoreWithVenue(t, "V001")
	lockVenue := func(batch *storage.Batch) { batch.LockVenues([]string{"V001"}, new([]string)) }

	err := store.RunTransaction(t.Context(), func(lockingTx *storage.Store) error {
		require.NoError(t, lockingTx.RunBatch(t.Context(), lockVenue))
		return store.RunTransaction(t.Context(), func(blockedTx *storage.Store) error {
			ctx, cancel := context.WithTimeout(t.Context(), 200*time.Millisecond)
			defer cancel()
			return blockedTx.RunBatch(ctx, lockVenue)
		})
	})

	require.ErrorIs(t, err, context.DeadlineExceeded)
}

func TestBatchWritesNothingAfterCancellationRolledBackItsTransaction(t *testing.T) {
	store := openStoreWithVenue(t, "V001")
	transactionContext, cancel := context.WithCancel(t.Context())
	defer cancel()

	err := store.RunTransaction(transactionContext, func(tx *storage.Store) error {
		cancel()
		isRolledBack := func() bool { return tx.RunBatch(t.Context(), func(*storage.Batch) {}) != nil }
		require.Eventually(t, isRolledBack, 30*time.Second, time.Millisecond)
		return tx.RunBatch(t.Context(), func(batch *storage.Batch) { queueAdjustment(batch, "V001", 500) })
	})

	require.Error(t, err)
	assert.Zero(t, getDebtCents(t, store, "V001"))
}

func openStoreWithVenue(t *testing.T, venueID string) *storage.Store {
	t.Helper()
	store := testdb.OpenStore(t, testdb.AcquireDatabase(t).URL)
	venue, err := domain.NewVenue(venueID, domain.VenueInput{
		Name: "Bar Centrale", VisitIntervalDays: 7,
		Terms: domain.Terms{TaxBasis: domain.TaxBasisNet, TaxRemitter: domain.TaxRemitterVenue},
	})
	require.NoError(t, err)
	_, err = store.InsertVenueIfAbsent(t.Context(), venue)
	require.NoError(t, err)
	return store
}

func queueAdjustment(batch *storage.Batch, venueID string, amountCents int64) {
	adjustment := domain.DebtAdjustment{ID: uuid.New(), AmountCents: amountCents, Reason: "Opening balance"}
	batch.PostLedgerEntries([]domain.LedgerEntry{domain.BuildAdjustmentEntry(venueID, adjustment, time.Now())}, map[string]*domain.Venue{})
}

func getDebtCents(t *testing.T, store *storage.Store, venueID string) int64 {
	t.Helper()
	venue, err := store.GetVenue(t.Context(), venueID)
	require.NoError(t, err)
	return venue.ResidualDebtCents
}
