package domain

import "github.com/shopspring/decimal"

// ReadingAmounts is the money that one reading counts.
type ReadingAmounts struct {
	GrossInCents  int64
	GrossOutCents int64
	NetCents      int64
}

// meter is the in or the out half of a Reading. field is its JSON path, for error messages.
type meter struct {
	field          string
	previous       *int64
	current        int64
	final, initial int64
}

// CalculateReadingAmounts converts a reading's meter deltas to cents.
// fieldPrefix is the reading's JSON path with a trailing dot, and prefixes the field in errors.
func CalculateReadingAmounts(reading Reading, fieldPrefix string) (ReadingAmounts, error) {
	inMeter, outMeter := splitMeters(reading, fieldPrefix)
	grossInCents, err := calculateGrossCents(reading, inMeter)
	if err != nil {
		return ReadingAmounts{}, err
	}
	grossOutCents, err := calculateGrossCents(reading, outMeter)
	if err != nil {
		return ReadingAmounts{}, err
	}
	return ReadingAmounts{grossInCents, grossOutCents, grossInCents - grossOutCents}, nil
}

// ConvertUnitsToCents is exact, because meterMultiplier has at most 2 decimals.
func ConvertUnitsToCents(units int64, meterMultiplier float64) int64 {
	return decimal.NewFromFloat(meterMultiplier).Shift(2).Mul(decimal.NewFromInt(units)).IntPart()
}

func splitMeters(reading Reading, fieldPrefix string) (inMeter, outMeter meter) {
	inMeter = meter{field: fieldPrefix + "in", previous: reading.PrevIn, current: reading.In}
	outMeter = meter{field: fieldPrefix + "out", previous: reading.PrevOut, current: reading.Out}
	if reset := reading.MeterReset; reset != nil {
		inMeter.final, inMeter.initial = reset.FinalIn, reset.InitialIn
		outMeter.final, outMeter.initial = reset.FinalOut, reset.InitialOut
	}
	return inMeter, outMeter
}

func calculateGrossCents(reading Reading, m meter) (int64, error) {
	delta, err := calculateMeterDelta(reading, m)
	if err != nil {
		return 0, err
	}
	grossCents := ConvertUnitsToCents(delta, reading.MeterMultiplier)
	if grossCents > MaxAmountCents {
		return 0, FieldErrorf(CodeAmountOutOfRange, m.field, RuleInvalid,
			"%s=%d counts %d cents, above the maximum of %d", m.field, m.current, grossCents, MaxAmountCents)
	}
	return grossCents, nil
}

func calculateMeterDelta(reading Reading, m meter) (int64, error) {
	modulus := getMeterModulus(reading.MeterDigits)
	for _, value := range []int64{m.current, m.final, m.initial} {
		if value < 0 || value >= modulus {
			return 0, FieldErrorf(CodeReadingOutOfRange, m.field, RuleInvalid,
				"%s: value %d does not fit in meterDigits=%d", m.field, value, reading.MeterDigits)
		}
	}

	switch {
	case m.previous == nil:
		return 0, nil
	case reading.MeterReset != nil:
		if m.final < *m.previous || m.current < m.initial {
			return 0, FieldErrorf(CodeReadingBelowPrevious, m.field, RuleInvalid,
				"%s: meterReset requires final=%d >= previous=%d and reading=%d >= initial=%d",
				m.field, m.final, *m.previous, m.current, m.initial)
		}
		return (m.final - *m.previous) + (m.current - m.initial), nil
	case m.current >= *m.previous:
		return m.current - *m.previous, nil
	case !reading.Rollover:
		return 0, FieldErrorf(CodeReadingBelowPrevious, m.field, RuleInvalid,
			"%s=%d is below previous=%d and rollover=false", m.field, m.current, *m.previous)
	case *m.previous >= modulus:
		return 0, FieldErrorf(CodeReadingOutOfRange, m.field, RuleInvalid,
			"%s: previous=%d cannot roll over at meterDigits=%d", m.field, *m.previous, reading.MeterDigits)
	default:
		return modulus - *m.previous + m.current, nil
	}
}
