package domain

import (
	"math"
	"strconv"
	"time"

	"github.com/google/uuid"
)

// MachineKind is a machine's type.
type MachineKind string

// MachineStatus says whether a machine is in service.
type MachineStatus string

// The machine kinds and statuses.
const (
	MachineKindSlot   MachineKind = "slot"
	MachineKindChange MachineKind = "changeMachine"
	MachineKindVLT    MachineKind = "vlt"

	MachineActive       MachineStatus = "active"
	MachineOutOfService MachineStatus = "outOfService"
	MachineRemoved      MachineStatus = "removed"
)

// Every MachineKind and MachineStatus.
var (
	MachineKinds    = []MachineKind{MachineKindSlot, MachineKindVLT, MachineKindChange}
	MachineStatuses = []MachineStatus{MachineActive, MachineOutOfService, MachineRemoved}
)

// DefaultMeterDigits is the width of a meter, unless the machine sets its own.
const DefaultMeterDigits = 8

const (
	minMeterDigits = 4
	maxMeterDigits = 12
)

// MachineFields holds the machine fields that the office edits. VenueID is nil for the warehouse.
type MachineFields struct {
	VenueID         *string       `json:"venueId"`
	Code            string        `json:"code"`
	Kind            MachineKind   `json:"kind"`
	Serial          string        `json:"serial"`
	MeterMultiplier float64       `json:"meterMultiplier"`
	MeterDigits     int           `json:"meterDigits,omitempty"`
	Status          MachineStatus `json:"status"`
	OwnTerms
}

// MachineInput adds the meter values, which count on creation only.
type MachineInput struct {
	MachineFields
	LastIn  *int64 `json:"lastIn"`
	LastOut *int64 `json:"lastOut"`
}

// Machine is a slot, a VLT or a change machine.
type Machine struct {
	ID string `json:"id"`
	MachineInput
	MachineMedians
	OpeningIn        *int64            `json:"-"`
	OpeningOut       *int64            `json:"-"`
	LastReadAt       *time.Time        `json:"lastReadAt"`
	OpenBreakdowns   []OpenBreakdown   `json:"openBreakdowns" gorm:"serializer:json"`
	PendingMovements []PendingMovement `json:"pendingMovements" gorm:"serializer:json"`
	SearchText       string            `json:"-"`
	UpdatedAt        time.Time         `json:"updatedAt" gorm:"->"`
}

// OpenBreakdown is a fault that no visit has marked fixed.
type OpenBreakdown struct {
	ID           uuid.UUID `json:"id"`
	Description  string    `json:"description"`
	OutOfService bool      `json:"outOfService"`
	ReportedAt   time.Time `json:"reportedAt"`
}

// PendingMovement is a movement that the office has neither applied nor cancelled.
type PendingMovement struct {
	ID                 uuid.UUID      `json:"id"`
	Action             MovementAction `json:"action"`
	DestinationVenueID *string        `json:"destinationVenueId"`
}

// GetDefaultMachineFields returns the starting values for a new machine.
// A change machine's difference goes to the operator, so it has no tax and no venue share.
func GetDefaultMachineFields(kind MachineKind) MachineFields {
	fields := MachineFields{Kind: kind, MeterMultiplier: 1, MeterDigits: DefaultMeterDigits, Status: MachineActive}
	if kind == MachineKindChange {
		fields.OwnTerms = OwnTerms{TaxRatePct: new(0.0), ManagerSharePct: new(0.0)}
	}
	return fields
}

// NewMachine validates id and input, and returns a machine whose history is its opening values.
func NewMachine(id string, input MachineInput) (Machine, error) {
	var v Validator
	v.CheckMasterID("id", id)
	if input.VenueID != nil {
		v.CheckMasterID("venueId", *input.VenueID)
	}
	v.CheckRequiredText("code", input.Code, MaxNameLength)
	CheckChoice(&v, "kind", input.Kind, MachineKinds)
	v.CheckText("serial", input.Serial, MaxNameLength)
	v.checkMeterMultiplier("meterMultiplier", input.MeterMultiplier)
	v.CheckInteger("meterDigits", int64(input.MeterDigits), minMeterDigits, maxMeterDigits)
	CheckChoice(&v, "status", input.Status, MachineStatuses)
	v.checkOwnTerms("", input.OwnTerms)
	if input.LastIn != nil || input.LastOut != nil {
		v.checkMeterValue("lastIn", input.LastIn, input.MeterDigits)
		v.checkMeterValue("lastOut", input.LastOut, input.MeterDigits)
	}
	return Machine{
		ID:               id,
		MachineInput:     input,
		OpeningIn:        input.LastIn,
		OpeningOut:       input.LastOut,
		OpenBreakdowns:   []OpenBreakdown{},
		PendingMovements: []PendingMovement{},
		SearchText:       NormalizeSearchText(input.Code, input.Serial, id),
	}, v.Err()
}

// ValidateMeterDigits requires the machine's last readings to fit in meterDigits digits.
func (machine Machine) ValidateMeterDigits(meterDigits int) error {
	highestValue := max(getValueOrDefault(machine.LastIn, 0), getValueOrDefault(machine.LastOut, 0))
	var v Validator
	if requiredDigits := len(strconv.FormatInt(highestValue, 10)); meterDigits < requiredDigits {
		v.Addf(FieldError{Field: "meterDigits", Rule: RuleRange, Min: float64(requiredDigits), Max: maxMeterDigits},
			"=%d cannot hold the last reading %d", meterDigits, highestValue)
	}
	return v.Err()
}

// getMeterModulus returns the value at which a meter of meterDigits digits returns to 0.
func getMeterModulus(meterDigits int) int64 {
	return int64(math.Pow10(min(max(meterDigits, minMeterDigits), maxMeterDigits)))
}

func (v *Validator) checkMeterMultiplier(field string, value float64) {
	v.CheckDecimal(field, value, 0.01, 100, 2)
}

func (v *Validator) checkMeterValue(field string, value *int64, meterDigits int) {
	if value == nil {
		v.Addf(FieldError{Field: field, Rule: RuleRequired}, " is required when the other meter has a value")
		return
	}
	v.CheckInteger(field, *value, 0, getMeterModulus(meterDigits)-1)
}
