package domain

import (
	"time"

	"github.com/google/uuid"
)

// VisitState is a stored visit's state.
type VisitState string

// The visit states.
const (
	VisitAccepted VisitState = "accepted"
	VisitRejected VisitState = "rejected"
	VisitVoided   VisitState = "voided"
)

// VisitStatus is what a phone needs to know about a visit that it sent.
type VisitStatus struct {
	ID               uuid.UUID         `json:"id"`
	Revision         int               `json:"revision"`
	State            VisitState        `json:"state"`
	RejectReason     *string           `json:"rejectReason"`
	PreviousReadings []PreviousReading `json:"previousReadings" gorm:"-"`
	MissingPhotoIDs  []uuid.UUID       `json:"missingPhotoIds" gorm:"serializer:json"`
	KeepCashEntries  bool              `json:"keepCashEntries"`
}

// PreviousReading is the history entry of a machine just before a rejected visit.
type PreviousReading struct {
	MachineID string `json:"machineId"`
	PrevIn    *int64 `json:"prevIn"`
	PrevOut   *int64 `json:"prevOut"`
}

// VisitAcknowledgement is the response to a submitted visit.
type VisitAcknowledgement struct {
	VisitStatus
	Venue           Venue       `json:"venue"`
	Machines        []Machine   `json:"machines"`
	RefusedPhotoIDs []uuid.UUID `json:"refusedPhotoIds"`
}

// MovementStatus is a movement's current state.
type MovementStatus struct {
	ID    uuid.UUID     `json:"id"`
	State MovementState `json:"state"`
}

// VisitChanges lists a collector's visits, movements and day reports that changed since a cursor.
type VisitChanges struct {
	Visits     []VisitStatus     `json:"visits"`
	Movements  []MovementStatus  `json:"movements"`
	DayReports []DayReportStatus `json:"dayReports"`
	NextSince  time.Time         `json:"nextSince"`
}
