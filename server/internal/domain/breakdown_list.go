package domain

import (
	"time"

	"github.com/google/uuid"
)

// BreakdownStatuses lists every BreakdownStatus.
var BreakdownStatuses = []BreakdownStatus{BreakdownOpen, BreakdownFixed}

// BreakdownSummary is one row of the breakdown list, at its machine's current location.
// Its visit is the one that reported an open breakdown, or the one that repaired a fixed one.
type BreakdownSummary struct {
	MachineID   string
	MachineCode string
	MachineKind MachineKind
	VenueReference
	Description     string
	OutOfService    bool
	ReportedAt      time.Time
	FixedAt         *time.Time
	VisitID         uuid.UUID
	ReceiptNumber   string
	UserDisplayName string
}
