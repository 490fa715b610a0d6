package domain

import (
	"fmt"
	"regexp"
	"slices"
	"strings"
	"unicode/utf8"

	"github.com/shopspring/decimal"
)

// Input limits. The contract states the same values.
const (
	MaxAmountCents  = 99_999_999_999
	MaxNameLength   = 200
	MaxNoteLength   = 2000
	percentDecimals = 4
)

var masterIDPattern = regexp.MustCompile(`^[A-Za-z0-9][A-Za-z0-9 ._/-]{0,63}$`)

// Rule names the constraint that a field breaks, so that a user interface can translate it.
type Rule string

// The validation rules.
const (
	RuleRequired  Rule = "required"
	RuleMinLength Rule = "minLength"
	RuleMaxLength Rule = "maxLength"
	RuleRange     Rule = "range"
	RuleDecimals  Rule = "decimals"
	RuleChoice    Rule = "choice"
	RuleMasterID  Rule = "masterId"
	RuleDate      Rule = "date"
	RuleDateOrder Rule = "dateOrder"
	RuleUnknown   Rule = "unknown"
	RuleDuplicate Rule = "duplicate"
	RuleInvalid   Rule = "invalid"
	RuleNumber    Rule = "number"
	RuleInteger   Rule = "integer"
	RuleAmbiguous Rule = "ambiguous"
)

// FieldError describes one invalid field. Field is its JSON path; Min and Max are the rule's bounds.
type FieldError struct {
	Field    string
	Rule     Rule
	Min, Max float64
	Message  string
}

// Validator collects every invalid field of one input. The zero value is ready to use.
type Validator struct {
	fields []FieldError
}

// Addf records an invalid field. The message is the field's name followed by format.
func (v *Validator) Addf(fieldError FieldError, format string, args ...any) {
	fieldError.Message = fieldError.Field + fmt.Sprintf(format, args...)
	v.fields = append(v.fields, fieldError)
}

// Err returns nil, or a CodeValidationFailed error that lists the invalid fields.
func (v *Validator) Err() error {
	if len(v.fields) == 0 {
		return nil
	}
	messages := make([]string, len(v.fields))
	for index, field := range v.fields {
		messages[index] = field.Message
	}
	return &Error{Code: CodeValidationFailed, Message: strings.Join(messages, "; "), Fields: v.fields}
}

// CheckText requires text that PostgreSQL can store, of at most maxLength characters.
func (v *Validator) CheckText(field, value string, maxLength int) {
	if !IsStorableText(value) {
		v.Addf(FieldError{Field: field, Rule: RuleInvalid}, " contains a NUL or invalid UTF-8")
	} else if length := utf8.RuneCountInString(value); length > maxLength {
		v.Addf(FieldError{Field: field, Rule: RuleMaxLength, Max: float64(maxLength)},
			" has %d characters, above the maximum of %d", length, maxLength)
	}
}

// CheckRequiredText is CheckText for a value that must not be blank.
func (v *Validator) CheckRequiredText(field, value string, maxLength int) {
	if strings.TrimSpace(value) == "" {
		v.Addf(FieldError{Field: field, Rule: RuleRequired}, " is required")
		return
	}
	v.CheckText(field, value, maxLength)
}

// CheckMasterID requires a valid venue or machine id.
func (v *Validator) CheckMasterID(field, value string) {
	if value == "" {
		v.Addf(FieldError{Field: field, Rule: RuleRequired}, " is required")
	} else if !masterIDPattern.MatchString(value) {
		v.Addf(FieldError{Field: field, Rule: RuleMasterID}, "=%q does not match %s", value, masterIDPattern)
	}
}

// CheckInteger requires minimum <= value <= maximum.
func (v *Validator) CheckInteger(field string, value, minimum, maximum int64) {
	if value < minimum || value > maximum {
		v.Addf(FieldError{Field: field, Rule: RuleRange, Min: float64(minimum), Max: float64(maximum)},
			"=%d is outside %d..%d", value, minimum, maximum)
	}
}

// CheckDecimal requires minimum <= value <= maximum, with at most maxDecimals decimals.
func (v *Validator) CheckDecimal(field string, value, minimum, maximum float64, maxDecimals int32) {
	inRange := value >= minimum && value <= maximum // false for NaN
	if !inRange {
		v.Addf(FieldError{Field: field, Rule: RuleRange, Min: minimum, Max: maximum},
			"=%v is outside %v..%v", value, minimum, maximum)
	} else if decimal.NewFromFloat(value).Exponent() < -maxDecimals {
		v.Addf(FieldError{Field: field, Rule: RuleDecimals, Max: float64(maxDecimals)},
			"=%v has more than %d decimals", value, maxDecimals)
	}
}

// CheckPercent requires a percentage from 0 to 100 with at most 4 decimals.
func (v *Validator) CheckPercent(field string, value float64) {
	v.CheckDecimal(field, value, 0, 100, percentDecimals)
}

// CheckAmount requires minCents <= cents <= MaxAmountCents. The error's bounds are in currency units.
func (v *Validator) CheckAmount(field string, cents, minCents int64) {
	if cents < minCents || cents > MaxAmountCents {
		v.Addf(FieldError{Field: field, Rule: RuleRange, Min: float64(minCents) / 100, Max: MaxAmountCents / 100.0},
			"=%d is outside %d..%d", cents, minCents, MaxAmountCents)
	}
}

// CheckChoice requires value to be one of choices.
func CheckChoice[T ~string](v *Validator, field string, value T, choices []T) {
	if !slices.Contains(choices, value) {
		v.Addf(FieldError{Field: field, Rule: RuleChoice}, "=%q is not one of %v", value, choices)
	}
}

// JoinFieldErrors merges validation errors into one, and keeps only the first error of each field.
// An error that names no field is returned as it is.
func JoinFieldErrors(errs ...error) error {
	var v Validator
	for _, err := range errs {
		fieldErrors := GetFieldErrors(err)
		if err != nil && len(fieldErrors) == 0 {
			return err
		}
		for _, fieldError := range fieldErrors {
			if !slices.ContainsFunc(v.fields, func(other FieldError) bool { return other.Field == fieldError.Field }) {
				v.fields = append(v.fields, fieldError)
			}
		}
	}
	return v.Err()
}
