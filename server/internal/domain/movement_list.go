package domain

// MovementStates lists every MovementState.
var MovementStates = []MovementState{MovementPending, MovementApplied, MovementCancelled}

// VenueReference names a venue. A nil VenueID is the warehouse.
type VenueReference struct {
	VenueID   *string
	VenueName string
}

// MovementSummary is one row of the movement list.
type MovementSummary struct {
	StoredMovement
	MachineCode     string
	ReceiptNumber   string
	UserDisplayName string
	Origin          VenueReference `gorm:"embedded;embeddedPrefix:origin_"`
	Target          VenueReference `gorm:"embedded;embeddedPrefix:target_"`
	CurrentLocation VenueReference `gorm:"embedded;embeddedPrefix:current_"`
	// IsSuperseded is set for a pending movement that precedes an applied one, and so would move nothing.
	IsSuperseded bool
}

// IsMachineAtOrigin reports whether the office has the machine where the movement starts.
func (movement MovementSummary) IsMachineAtOrigin() bool {
	return isEqualPointee(movement.CurrentLocation.VenueID, movement.Origin.VenueID)
}
