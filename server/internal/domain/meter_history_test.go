package domain_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"tallyroute/server/internal/domain"
)

// newMeterEntry returns a reading of a 4-digit machine whose unit is 10 cents and whose out meter stays at 0.
func newMeterEntry(prevIn, in int64) *domain.MeterEntry {
	return &domain.MeterEntry{
		VisitID: new(uuid.New()),
		Reading: domain.Reading{PrevIn: &prevIn, PrevOut: new(int64(0)), In: in, Rollover: in < prevIn, MeterMultiplier: 0.1, MeterDigits: 4},
	}
}

func TestDiscontinuityIsFlaggedWithItsAmount(t *testing.T) {
	withReset := newMeterEntry(1000, 50)
	withReset.MeterReset = &domain.MeterReset{FinalIn: 1200}
	withHigherOut := newMeterEntry(1000, 1500)
	withHigherOut.Out = 30
	cases := []struct {
		name                string
		earlier, later      *domain.MeterEntry
		expectedCode        domain.FlagCode
		expectedAmountCents int64
	}{
		{"gap across a rollover", newMeterEntry(9000, 9900), newMeterEntry(100, 300), domain.FlagMeterGap, 2000},
		{"overlap across a rollover", newMeterEntry(9000, 100), newMeterEntry(9900, 300), domain.FlagMeterOverlap, 2000},
		{"overlap of more than half the meter range", newMeterEntry(1000, 7000), newMeterEntry(1000, 7500), domain.FlagMeterOverlap, 60_000},
		{"overlap with a meter reset", withReset, newMeterEntry(1000, 1300), domain.FlagMeterOverlap, 2500},
		{"overlap of the out meter alone", withHigherOut, newMeterEntry(1500, 1900), domain.FlagMeterOverlap, -300},
	}
	for _, testCase := range cases {
		t.Run(testCase.name, func(t *testing.T) {
			flags := domain.DetectContinuityFlags(testCase.earlier, testCase.later)

			require.Len(t, flags, 1)
			require.Equal(t, testCase.expectedCode, flags[0].Code)
			require.Equal(t, testCase.expectedAmountCents, *flags[0].AmountCents)
		})
	}
}

func TestGapEqualsNetOfMissingReading(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		meterValue := rapid.Int64Range(0, 9999).Draw(t, "openingIn")
		var entries []*domain.MeterEntry
		for range 3 {
			entry := newMeterEntry(meterValue, (meterValue+rapid.Int64Range(1, 4999).Draw(t, "delta"))%10_000)
			entries, meterValue = append(entries, entry), entry.In
		}
		missingAmounts, err := domain.CalculateReadingAmounts(entries[1].Reading, "")
		require.NoError(t, err)

		flags := domain.DetectContinuityFlags(entries[0], entries[2])

		require.Equal(t, domain.FlagMeterGap, flags[0].Code)
		require.Equal(t, missingAmounts.NetCents, *flags[0].AmountCents)
	})
}
