package locale

import (
	"encoding/json"
	"io/fs"
	"math"
	"regexp"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"golang.org/x/text/language"

	"tallyroute/server/internal/domain"
)

func TestItalianHasTheSameMessagesAndArgumentsAsEnglish(t *testing.T) {
	require.Equal(t, loadMessageArguments(t, "en"), loadMessageArguments(t, "it"))
}

func TestFormatMoneyIsExactInEachLanguage(t *testing.T) {
	cases := []struct {
		tag          language.Tag
		cents        int64
		expectedText string
	}{
		{language.English, 149005, "€1,490.05"},
		{language.English, -50, "−€0.50"},
		{language.English, 999_999_999_999_999, "€9,999,999,999,999.99"},
		{language.English, math.MinInt64, "−€92,233,720,368,547,758.08"},
		{language.Italian, 149000, "1.490,00\u00a0€"},
	}
	for _, testCase := range cases {
		t.Run(testCase.expectedText, func(t *testing.T) {
			require.Equal(t, testCase.expectedText, newTestLocale(t, testCase.tag).FormatMoney(testCase.cents))
		})
	}
}

func TestAmountBelowOneKeepsItsSign(t *testing.T) {
	require.Equal(t, "-0.05", FormatCents(-5, "."))
}

func TestFormatDateTimeUsesCompanyTimeZone(t *testing.T) {
	instant := time.Date(2027, time.June, 30, 22, 30, 0, 0, time.UTC)

	require.Equal(t, "1 lug 2027, 00:30", newTestLocale(t, language.Italian).FormatDateTime(instant))
}

func TestCountDaysCountsMidnightsInCompanyTimeZone(t *testing.T) {
	start := time.Date(2027, time.March, 27, 22, 59, 0, 0, time.UTC) // 23:59 before a 23-hour day
	end := time.Date(2027, time.March, 28, 22, 1, 0, 0, time.UTC)    // 00:01 after it

	require.Equal(t, 2, newTestLocale(t, language.English).CountDays(start, end))
}

func newTestLocale(t *testing.T, tag language.Tag) *Locale {
	t.Helper()
	locale, err := New(tag, domain.Company{CompanyInput: domain.CompanyInput{Currency: "EUR", TimeZone: "Europe/Rome"}})
	require.NoError(t, err)
	return locale
}

// loadMessageArguments returns the argument names of each message id, and fails on a repeated id.
func loadMessageArguments(t *testing.T, languageCode string) map[string][]string {
	t.Helper()
	paths, err := fs.Glob(messageFiles, "messages/*."+languageCode+".json")
	require.NoError(t, err)
	argumentsByID := map[string][]string{}
	for _, path := range paths {
		content, err := messageFiles.ReadFile(path)
		require.NoError(t, err)
		var messages map[string]json.RawMessage
		require.NoError(t, json.Unmarshal(content, &messages))
		for id, text := range messages {
			require.NotContains(t, argumentsByID, id, path)
			arguments := regexp.MustCompile(`{{\.\w+}}`).FindAllString(string(text), -1)
			slices.Sort(arguments)
			argumentsByID[id] = slices.Compact(arguments)
		}
	}
	return argumentsByID
}
