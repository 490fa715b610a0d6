package domain_test

import (
	"encoding/json"
	"os"
	"slices"
	"testing"

	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"tallyroute/server/internal/domain"
)

func TestCalculateTotalsMatchesSharedCases(t *testing.T) {
	content, err := os.ReadFile("../../../testdata/settlement-cases.json")
	require.NoError(t, err)
	var cases []struct {
		Name              string
		Input             domain.Visit
		ExpectedTotals    domain.Totals
		ExpectedErrorCode domain.ErrorCode
	}
	require.NoError(t, json.Unmarshal(content, &cases))
	require.NotEmpty(t, cases)

	for _, testCase := range cases {
		t.Run(testCase.Name, func(t *testing.T) {
			totals, err := domain.CalculateTotals(testCase.Input)

			require.Equal(t, testCase.ExpectedErrorCode, domain.GetErrorCode(err))
			require.Equal(t, testCase.ExpectedTotals, totals)
		})
	}
}

func TestTaxAndSharesSumToNet(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		visit, expectedNetCents := drawVisit(t)

		totals, err := domain.CalculateTotals(visit)

		require.NoError(t, err)
		require.Equal(t, expectedNetCents, totals.TaxCents+totals.VenueShareCents+totals.OperatorShareCents)
	})
}

func TestTotalsDoNotDependOnReadingOrder(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		visit, _ := drawVisit(t)
		expectedTotals, err := domain.CalculateTotals(visit)
		require.NoError(t, err)

		slices.Reverse(visit.Readings)
		totals, err := domain.CalculateTotals(visit)

		require.NoError(t, err)
		require.Equal(t, expectedTotals, totals)
	})
}

func TestReadingsPartsSumToTaxAndVenueShare(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		visit, _ := drawVisit(t)
		totals, err := domain.CalculateTotals(visit)
		require.NoError(t, err)

		groups, err := domain.CalculateTermsGroups(visit.Terms, visit.Readings)

		require.NoError(t, err)
		var taxCents, venueShareCents int64
		for _, group := range groups {
			for _, reading := range group.Readings {
				taxCents += reading.TaxCents
				venueShareCents += reading.VenueShareCents
			}
		}
		require.Equal(t, []int64{totals.TaxCents, totals.VenueShareCents}, []int64{taxCents, venueShareCents})
	})
}

// drawVisit returns a valid visit, and its net as calculated in integer arithmetic.
func drawVisit(t *rapid.T) (visit domain.Visit, netCents int64) {
	percent := rapid.Map(rapid.IntRange(0, 1_000_000), func(value int) float64 { return float64(value) / 10_000 })
	visit.Terms = domain.Terms{
		ManagerSharePct: percent.Draw(t, "managerSharePct"),
		TaxRatePct:      percent.Draw(t, "taxRatePct"),
		TaxBasis:        rapid.SampledFrom(domain.TaxBases).Draw(t, "taxBasis"),
	}
	for range rapid.IntRange(0, 8).Draw(t, "readingCount") {
		unitCents := rapid.Int64Range(1, 10_000).Draw(t, "unitCents")
		reading := domain.Reading{
			MachineKind:     rapid.SampledFrom(domain.MachineKinds).Draw(t, "machineKind"),
			PrevIn:          new(int64(0)),
			PrevOut:         new(int64(0)),
			In:              rapid.Int64Range(0, 9_999_999).Draw(t, "in"),
			Out:             rapid.Int64Range(0, 9_999_999).Draw(t, "out"),
			MeterMultiplier: float64(unitCents) / 100,
			MeterDigits:     8,
			OwnTerms: domain.OwnTerms{
				TaxRatePct:      rapid.Ptr(percent, true).Draw(t, "ownTaxRatePct"),
				ManagerSharePct: rapid.Ptr(percent, true).Draw(t, "ownManagerSharePct"),
			},
		}
		visit.Readings = append(visit.Readings, reading)
		netCents += (reading.In - reading.Out) * unitCents
	}
	return visit, netCents
}
