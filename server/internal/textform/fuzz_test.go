package textform_test

import (
	"regexp"
	"strconv"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"tallyroute/server/internal/textform"
)

var nonDigitPattern = regexp.MustCompile(`\D`)

// FuzzReadCents requires every text to give an error, or an amount with the text's own digits.
// Rounding or an overflow would change them.
func FuzzReadCents(f *testing.F) {
	for _, text := range []string{"12,5", "€ 1.234,50", "(1,234.50)", "1\u00a0234,50-", "0.505", "999999999999999.99", "−", "\xff1"} {
		f.Add(text)
	}

	f.Fuzz(func(t *testing.T, text string) {
		reader := textform.NewReader(textform.Values{"field": text})

		cents := reader.ReadCents("field")

		if reader.Err() != nil {
			require.Zero(t, cents)
			return
		}
		require.Equal(t, getSignificantDigits(text), getSignificantDigits(strconv.FormatInt(cents, 10)))
	})
}

func getSignificantDigits(text string) string {
	return strings.Trim(nonDigitPattern.ReplaceAllString(text, ""), "0")
}
