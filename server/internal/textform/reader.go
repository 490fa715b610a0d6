// Package textform converts between domain inputs and the text that people type,
// in a console form or a spreadsheet row. Fields have their JSON names.
package textform

import (
	"strings"

	"github.com/shopspring/decimal"

	"tallyroute/server/internal/domain"
)

// Values is the text of each field.
type Values map[string]string

// TextTrue is the text of a checked checkbox.
const TextTrue = "true"

// Reader parses Values and collects the errors. An invalid field reads as its zero value.
type Reader struct {
	domain.Validator
	values   Values
	fallback Values
}

// NewReader returns a Reader over values.
func NewReader(values Values) *Reader {
	return &Reader{values: values}
}

// NewReaderWithFallback returns a Reader that takes a field that values lacks from fallback, verbatim.
func NewReaderWithFallback(values, fallback Values) *Reader {
	return &Reader{values: values, fallback: fallback}
}

// ReadText returns the field without surrounding white space.
func (r *Reader) ReadText(field string) string {
	if text, isPresent := r.values[field]; isPresent {
		return strings.TrimSpace(text)
	}
	return r.fallback[field]
}

// ReadBool reports whether the field is TextTrue.
func (r *Reader) ReadBool(field string) bool {
	return r.ReadText(field) == TextTrue
}

// ReadPercent accepts a percent sign. "1.125" is a decimal, since 1125 is no percentage.
func (r *Reader) ReadPercent(field string) float64 {
	return r.readNumber(field, strings.TrimSuffix(r.ReadText(field), "%"), preferDecimals).InexactFloat64()
}

// ReadMultiplier accepts a currency symbol. "1.000" is a decimal, since 1000 is no multiplier.
func (r *Reader) ReadMultiplier(field string) float64 {
	return r.readNumber(field, removeCurrencySymbols(r.ReadText(field)), preferDecimals).InexactFloat64()
}

// ReadInteger reads "1.234" and "1,234" as 1234.
func (r *Reader) ReadInteger(field string) int64 {
	value := r.readNumber(field, r.ReadText(field), preferGrouping)
	if !value.IsInteger() {
		r.Addf(domain.FieldError{Field: field, Rule: domain.RuleInteger}, "=%s is not an integer", value)
		return 0
	}
	return value.IntPart()
}

// ReadCents reads a signed amount, with or without a currency symbol. "1.000" is an error.
func (r *Reader) ReadCents(field string) int64 {
	amount := r.readNumber(field, removeCurrencySymbols(r.ReadText(field)), refuseAmbiguity)
	if !amount.Shift(2).IsInteger() {
		r.Addf(domain.FieldError{Field: field, Rule: domain.RuleDecimals, Max: 2}, "=%s has more than 2 decimals", amount)
		return 0
	}
	return amount.Shift(2).IntPart()
}

func (r *Reader) readNumber(field, text string, policy ambiguityPolicy) decimal.Decimal {
	value, brokenRule := parseNumber(text, policy)
	if brokenRule != "" {
		r.Addf(domain.FieldError{Field: field, Rule: brokenRule}, "=%q breaks rule %q", text, brokenRule)
	}
	return value
}

// readOptional returns nil for a blank field.
func readOptional[T any](r *Reader, field string, read func(field string) T) *T {
	if r.ReadText(field) == "" {
		return nil
	}
	return new(read(field))
}
