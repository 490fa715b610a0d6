package domain

import (
	"time"

	"github.com/google/uuid"
)

// MachineLocation selects machines in a list by where they are.
type MachineLocation string

// MachineEventKind is the type of a MachineEvent: "opening", "reading", "baseline", "correction",
// "movement", "officeMove", "breakdown" or "repair".
type MachineEventKind string

// The machine locations.
const (
	LocationVenue     MachineLocation = "venue"
	LocationWarehouse MachineLocation = "warehouse"
)

// MachineLocations lists every MachineLocation.
var MachineLocations = []MachineLocation{LocationVenue, LocationWarehouse}

// MachineFilter narrows the machine list. A zero field matches every machine.
type MachineFilter struct {
	ID          string
	VenueID     string
	Search      string
	VenueSearch string
	Kind        MachineKind
	Status      MachineStatus
	Location    MachineLocation
}

// MachineSummary is one row of the machine list. The venue fields are zero for the warehouse.
type MachineSummary struct {
	Machine
	VenueName            string
	VenueTown            string
	VenueTaxRatePct      *float64
	VenueManagerSharePct *float64
}

// MachineEvent is one entry of a machine's history. Kind decides which fields are set.
type MachineEvent struct {
	Kind          MachineEventKind
	EffectiveAt   *time.Time // nil for the opening values
	VisitID       *uuid.UUID
	ReceiptNumber string
	// The visit's venue, or the destination of a move, where nil is the warehouse.
	VenueID   *string
	VenueName string

	MeterIn, MeterOut *int64
	NetCents          *int64
	IsRollover        bool
	IsMeterReset      bool
	IsOutOfService    bool
	MovementAction    MovementAction
	MovementState     MovementState
	Note              string
}

// MachineDetail is a machine with one page of its history, newest first.
type MachineDetail struct {
	MachineSummary
	History Page[MachineEvent]
}
