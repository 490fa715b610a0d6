package apitest

import (
	"github.com/google/uuid"

	"tallyroute/server/internal/domain"
)

// NewOpenBreakdown returns an open breakdown of M001 that leaves it in service.
func NewOpenBreakdown(description string) domain.Breakdown {
	return domain.Breakdown{MachineID: "M001", Description: description, Status: domain.BreakdownOpen}
}

// NewOutage returns an open breakdown that takes M001 out of service.
func NewOutage(description string) domain.Breakdown {
	outage := NewOpenBreakdown(description)
	outage.OutOfService = true
	return outage
}

// NewRemoval returns a movement of M001 to the warehouse.
func NewRemoval() domain.Movement {
	return domain.Movement{MachineID: "M001", Action: domain.MovementRemove}
}

// NewTransfer returns a movement of a machine to another venue.
func NewTransfer(machineID, targetVenueID string) domain.Movement {
	return domain.Movement{MachineID: machineID, Action: domain.MovementTransfer, TargetVenueID: &targetVenueID}
}

// WithCountedCash is a SetReading modifier that sets the counted cash.
func WithCountedCash(countedCashCents int64) func(*domain.Reading) {
	return func(reading *domain.Reading) { reading.CountedCashCents = &countedCashCents }
}

// WithOut is a SetReading modifier that sets the out meter.
func WithOut(prevOut, out int64) func(*domain.Reading) {
	return func(reading *domain.Reading) { reading.PrevOut, reading.Out = &prevOut, out }
}

// WithPhoto is a SetReading modifier that refers to a photo.
func WithPhoto(photoID uuid.UUID) func(*domain.Reading) {
	return func(reading *domain.Reading) { reading.PhotoID = &photoID }
}

// WithRollover is a SetReading modifier that confirms a rollover.
func WithRollover(reading *domain.Reading) {
	reading.Rollover = true
}
