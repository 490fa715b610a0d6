package domain

import (
	"fmt"
	"time"

	"github.com/google/uuid"
)

// MeterCorrection is a pair of meter values that the office appends to a machine's history.
type MeterCorrection struct {
	ID      uuid.UUID `json:"id"`
	LastIn  int64     `json:"lastIn"`
	LastOut int64     `json:"lastOut"`
	Reason  string    `json:"reason"`
	// ExpectedMeterVersion, unless nil, is the Machine.GetMeterVersion that the correction replaces.
	ExpectedMeterVersion *string `json:"-" gorm:"-"`
}

// Validate reports every field that is invalid for a machine with meterDigits digits.
func (correction MeterCorrection) Validate(meterDigits int) error {
	var v Validator
	v.checkMeterValue("lastIn", &correction.LastIn, meterDigits)
	v.checkMeterValue("lastOut", &correction.LastOut, meterDigits)
	v.CheckRequiredText("reason", correction.Reason, MaxNoteLength)
	return v.Err()
}

// GetMeterVersion returns text that changes whenever the machine's last reading does.
func (machine Machine) GetMeterVersion() string {
	return fmt.Sprint(getValueOrDefault(machine.LastIn, -1), getValueOrDefault(machine.LastOut, -1),
		getValueOrDefault(machine.LastReadAt, time.Time{}).UnixMicro())
}

// CheckMeterVersion returns CodeStateConflict when machine has another last reading than the expected one.
func (correction MeterCorrection) CheckMeterVersion(machine Machine) error {
	if expected := correction.ExpectedMeterVersion; expected != nil && *expected != machine.GetMeterVersion() {
		return Errorf(CodeStateConflict, "machine %q has meterVersion=%q, expected %q", machine.ID, machine.GetMeterVersion(), *expected)
	}
	return nil
}
