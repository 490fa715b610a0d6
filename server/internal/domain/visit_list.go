package domain

import (
	"time"

	"github.com/google/uuid"
)

// VisitOfficeFields is what the server adds to a visit for the office.
type VisitOfficeFields struct {
	State           VisitState `json:"state"`
	RejectReason    *string    `json:"rejectReason"`
	VenueName       string     `json:"venueName"`
	UserDisplayName string     `json:"userDisplayName"`
	EffectiveAt     time.Time  `json:"effectiveAt"`
	ReceivedAt      time.Time  `json:"receivedAt"`
	Flags           []Flag     `json:"flags" gorm:"-"`
}

// VisitDetail is a visit's current revision.
type VisitDetail struct {
	Visit
	VisitOfficeFields
}

// VisitSummary is one row of the visit list.
type VisitSummary struct {
	ID                   uuid.UUID `json:"id"`
	Revision             int       `json:"revision"`
	Kind                 VisitKind `json:"kind"`
	ReceiptNumber        string    `json:"receiptNumber"`
	VenueID              string    `json:"venueId"`
	UserID               uuid.UUID `json:"userId"`
	ClosedAt             time.Time `json:"closedAt"`
	NewResidualDebtCents int64     `json:"newResidualDebtCents"`
	Totals               Totals    `json:"totals" gorm:"embedded"`
	ArrivalNumber        int64     `json:"-"`
	KeepCashEntries      bool      `json:"-"`
	VisitOfficeFields
}

// VisitFilter selects visits. A zero field selects all. From is inclusive and To is exclusive.
type VisitFilter struct {
	VenueID  string
	UserID   *uuid.UUID
	State    VisitState
	From, To *time.Time
	Flagged  bool
	Search   string
}

// VisitPage is one page of the visit list. NextCursor is nil on the last page.
type VisitPage struct {
	Visits     []VisitSummary `json:"visits"`
	NextCursor *string        `json:"nextCursor"`
}
