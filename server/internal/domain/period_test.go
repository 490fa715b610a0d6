package domain_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"tallyroute/server/internal/domain"
)

func TestDayRangeFollowsDaylightSavingTime(t *testing.T) {
	cases := []struct {
		timeZone, day, expectedStart string
		expectedDuration             time.Duration
	}{
		{"Europe/Rome", "2024-10-27", "2024-10-27 00:00:00", 25 * time.Hour},
		{"Europe/Rome", "2024-03-31", "2024-03-31 00:00:00", 23 * time.Hour},
		{"America/Santiago", "2024-09-08", "2024-09-08 01:00:00", 23 * time.Hour},
		{"Africa/Cairo", "2024-04-26", "2024-04-26 01:00:00", 23 * time.Hour},
	}
	for _, testCase := range cases {
		t.Run(testCase.day, func(t *testing.T) {
			location, err := time.LoadLocation(testCase.timeZone)
			require.NoError(t, err)

			start, end, err := domain.ParseDayRange(testCase.day, testCase.day, location)

			require.NoError(t, err)
			require.Equal(t, testCase.expectedStart, start.Format(time.DateTime))
			require.Equal(t, testCase.expectedDuration, end.Sub(*start))
		})
	}
}

func TestWeeksRunFromMondayToSunday(t *testing.T) {
	newDate := func(day int) time.Time { return time.Date(2027, time.January, day, 0, 0, 0, 0, time.UTC) }
	sunday := newDate(17)

	require.Equal(t, []domain.Period{{Start: newDate(4), End: newDate(11)}, {Start: newDate(11), End: newDate(18)}}, domain.ListWeeks(sunday, 2))
}
