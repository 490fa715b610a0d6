package domain

import (
	"time"

	"github.com/google/uuid"
)

// StoredVisit is a visit's current revision with the state that the server keeps for it.
type StoredVisit struct {
	Visit
	VisitArrival
	State           VisitState
	RejectReason    *string
	KeepCashEntries bool
	MissingPhotoIDs []uuid.UUID `gorm:"serializer:json"`
}

// VisitArrival holds the values that a visit's first stored revision fixes for all later ones.
// ClockSkewSeconds is positive when the phone's clock was ahead.
type VisitArrival struct {
	HistoryPosition
	FirstClosedAt    time.Time `gorm:"column:closed_at"`
	ReceivedAt       time.Time
	ClockSkewSeconds int64
}

// VisitRevision is the permanent copy of one revision.
type VisitRevision struct {
	VisitID    uuid.UUID
	Revision   int
	Content    Visit `gorm:"serializer:json"`
	DeviceID   *string
	ReceivedAt time.Time
}

// GetCountedRecords returns the revision without the records that voiding removed.
func (visit StoredVisit) GetCountedRecords() Visit {
	counted := visit.Visit
	if visit.State == VisitVoided {
		counted.Readings, counted.Breakdowns, counted.Movements = nil, nil, nil
		if !visit.KeepCashEntries {
			counted.CashOps, counted.Payments = nil, nil
		}
	}
	return counted
}

// GetStatus returns the visit's status without its PreviousReadings.
func (visit StoredVisit) GetStatus() VisitStatus {
	return VisitStatus{
		ID:              visit.ID,
		Revision:        visit.Revision,
		State:           visit.State,
		RejectReason:    visit.RejectReason,
		MissingPhotoIDs: visit.MissingPhotoIDs,
		KeepCashEntries: visit.KeepCashEntries,
	}
}
