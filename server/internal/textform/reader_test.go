package textform_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"tallyroute/server/internal/domain"
	"tallyroute/server/internal/textform"
)

func TestReadCentsAcceptsEnglishAndItalianNotation(t *testing.T) {
	requireValues(t, (*textform.Reader).ReadCents, map[string]int64{
		"0": 0, "12,5": 1250, ".50": 50, "€ 1.234,50": 123450, "1,234.50": 123450, "1\u00a0234,50\u00a0€": 123450,
		"-€12.50": -1250, "€ -12,50": -1250, "−300": -30000, "1.234.567": 123456700,
		"EUR 1.234,50": 123450, "12,50 euro": 1250, "(80.25)": -8025, "(€ 80,25)": -8025, "(80,25 €)": -8025, "€ 80,25-": -8025,
	})
}

func TestReadPercentTakesOneSeparatorAsDecimal(t *testing.T) {
	requireValues(t, (*textform.Reader).ReadPercent, map[string]float64{"50%": 50, "24,8 %": 24.8, "1.125": 1.125})
}

func TestReadIntegerTakesSeparatorsAsGrouping(t *testing.T) {
	requireValues(t, (*textform.Reader).ReadInteger, map[string]int64{"00484150": 484150, "1.234": 1234, "1,204,880": 1204880})
}

func TestReadCentsNamesBrokenRule(t *testing.T) {
	for text, expectedRule := range map[string]domain.Rule{
		"": domain.RuleRequired, "1.000": domain.RuleAmbiguous, "0.505": domain.RuleDecimals, "1e3": domain.RuleNumber,
		"(-5)": domain.RuleNumber, "-5-": domain.RuleNumber,
		"-": domain.RuleNumber, "1.2.3": domain.RuleNumber, "1€2": domain.RuleNumber, "99999999999999999999": domain.RuleNumber,
	} {
		t.Run(text, func(t *testing.T) {
			reader := textform.NewReader(textform.Values{"field": text})

			reader.ReadCents("field")

			require.Equal(t, expectedRule, domain.GetFieldErrors(reader.Err())[0].Rule)
		})
	}
}

func requireValues[T any](t *testing.T, read func(*textform.Reader, string) T, expectedByText map[string]T) {
	t.Helper()
	for text, expected := range expectedByText {
		t.Run(text, func(t *testing.T) {
			reader := textform.NewReader(textform.Values{"field": text})

			require.Equal(t, expected, read(reader, "field"))
			require.NoError(t, reader.Err())
		})
	}
}
