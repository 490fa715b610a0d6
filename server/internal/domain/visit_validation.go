package domain

import (
	"fmt"
	"reflect"
	"time"

	"github.com/google/uuid"
)

// The years that a visit's times can have. They admit any phone clock, and keep a time within
// RFC 3339's range after the clock correction and in every time zone.
const (
	minVisitYear = 1000
	maxVisitYear = 9000
)

// Validate checks the rules that the contract's Visit schema cannot state, and recalculates the totals.
// It does not compare closedAt with startedAt, because a phone's clock can change during a visit.
func (visit Visit) Validate() error {
	var v Validator
	v.checkVisitTime("startedAt", visit.StartedAt)
	v.checkVisitTime("closedAt", visit.ClosedAt)
	v.checkTerms(visit.Terms)
	for index, reading := range visit.Readings {
		v.checkReading(fmt.Sprintf("readings[%d].", index), reading)
	}
	for index, movement := range visit.Movements {
		v.checkTransferTarget(fmt.Sprintf("movements[%d].targetVenueId", index), movement, visit.VenueID)
	}
	checkUnique(&v, "readings[%d].machineId", visit.Readings, func(record Reading) string { return record.MachineID })
	checkUnique(&v, "readings[%d].id", visit.Readings, func(record Reading) uuid.UUID { return record.ID })
	checkUnique(&v, "cashOps[%d].id", visit.CashOps, func(record CashOp) uuid.UUID { return record.ID })
	checkUnique(&v, "breakdowns[%d].id", visit.Breakdowns, func(record Breakdown) uuid.UUID { return record.ID })
	checkUnique(&v, "movements[%d].id", visit.Movements, func(record Movement) uuid.UUID { return record.ID })
	checkUnique(&v, "payments[%d].id", visit.Payments, func(record Payment) uuid.UUID { return record.ID })
	if err := v.Err(); err != nil {
		return err
	}

	if err := visit.validateTotals(); err != nil {
		return err
	}
	if visit.Totals.DebtAdjustmentCents != 0 {
		v.CheckRequiredText("debtAdjustmentReason", visit.DebtAdjustmentReason, MaxNoteLength)
	}
	return v.Err()
}

// validateTotals names the first total that differs, in order of calculation.
func (visit Visit) validateTotals() error {
	expectedTotals, err := CalculateTotals(visit)
	if err != nil {
		return err
	}
	for structField, expected := range reflect.ValueOf(expectedTotals).Fields() {
		if submitted := reflect.ValueOf(visit.Totals).FieldByIndex(structField.Index); !submitted.Equal(expected) {
			field := "totals." + structField.Tag.Get("json")
			return FieldErrorf(CodeTotalsMismatch, field, RuleInvalid,
				"%s=%d differs from the calculated value %d", field, submitted.Int(), expected.Int())
		}
	}
	return nil
}

func (v *Validator) checkVisitTime(field string, value time.Time) {
	if year := value.Year(); year < minVisitYear || year > maxVisitYear {
		v.Addf(FieldError{Field: field, Rule: RuleInvalid}, " has year %d, outside %d..%d", year, minVisitYear, maxVisitYear)
	}
}

func (v *Validator) checkReading(fieldPrefix string, reading Reading) {
	v.checkMeterMultiplier(fieldPrefix+"meterMultiplier", reading.MeterMultiplier)
	v.checkOwnTerms(fieldPrefix, reading.OwnTerms)
	if reading.PrevIn == nil && reading.PrevOut != nil {
		v.Addf(FieldError{Field: fieldPrefix + "prevIn", Rule: RuleRequired}, " is null but prevOut=%d", *reading.PrevOut)
	}
	if reading.PrevOut == nil && reading.PrevIn != nil {
		v.Addf(FieldError{Field: fieldPrefix + "prevOut", Rule: RuleRequired}, " is null but prevIn=%d", *reading.PrevIn)
	}
}

func (v *Validator) checkTransferTarget(field string, movement Movement, visitVenueID string) {
	if movement.Action != MovementTransfer {
		return
	}
	targetVenueID := getValueOrDefault(movement.TargetVenueID, "")
	v.CheckMasterID(field, targetVenueID)
	if targetVenueID == visitVenueID {
		v.Addf(FieldError{Field: field, Rule: RuleInvalid}, "=%q equals the visit's venueId", targetVenueID)
	}
}

// checkUnique reports each record whose key repeats. fieldFormat takes the record's index.
func checkUnique[T any, K comparable](v *Validator, fieldFormat string, records []T, getKey func(T) K) {
	indexByKey := make(map[K]int, len(records))
	for index, record := range records {
		key := getKey(record)
		if earlierIndex, repeated := indexByKey[key]; repeated {
			v.Addf(FieldError{Field: fmt.Sprintf(fieldFormat, index), Rule: RuleDuplicate},
				"=%v duplicates %s", key, fmt.Sprintf(fieldFormat, earlierIndex))
		}
		indexByKey[key] = index
	}
}
