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

// RejectRequest asks the collector to correct Revision.
type RejectRequest struct {
	Revision int    `json:"revision"`
	Reason   string `json:"reason"`
	// KeepsEarlierReason makes it a conflict to replace the reason of an earlier rejection.
	KeepsEarlierReason bool `json:"-"`
}

// VoidRequest removes the effects of Revision, except its cash entries when KeepCashEntries is set.
type VoidRequest struct {
	RejectRequest
	KeepCashEntries bool `json:"keepCashEntries"`
}

// Reject returns the visit as rejected by request, and whether that changes it.
func (visit StoredVisit) Reject(request RejectRequest) (rejected StoredVisit, changed bool, err error) {
	if err := visit.validateReview(request); err != nil {
		return visit, false, err
	}
	if visit.State == VisitVoided {
		return visit, false, Errorf(CodeStateConflict, "visit %s is voided and cannot be rejected", visit.ID)
	}
	changed = visit.State != VisitRejected || *visit.RejectReason != request.Reason
	if changed && visit.State == VisitRejected && request.KeepsEarlierReason {
		return visit, false, Errorf(CodeStateConflict, "visit %s is already rejected with another reason", visit.ID)
	}
	visit.State, visit.RejectReason = VisitRejected, &request.Reason
	return visit, changed, nil
}

// Void returns the visit as voided by request, and whether that changes it.
func (visit StoredVisit) Void(request VoidRequest) (voided StoredVisit, changed bool, err error) {
	if err := visit.validateReview(request.RejectRequest); err != nil {
		return visit, false, err
	}
	if visit.State != VisitVoided {
		visit.State, visit.RejectReason, visit.KeepCashEntries = VisitVoided, &request.Reason, request.KeepCashEntries
		return visit, true, nil
	}
	if visit.KeepCashEntries != request.KeepCashEntries {
		return visit, false, Errorf(CodeStateConflict,
			"visit %s is already voided with keepCashEntries=%t", visit.ID, visit.KeepCashEntries)
	}
	return visit, false, nil
}

func (visit StoredVisit) validateReview(request RejectRequest) error {
	if request.Revision != visit.Revision {
		return Errorf(CodeRevisionConflict,
			"revision=%d is not the current revision %d of visit %s", request.Revision, visit.Revision, visit.ID)
	}
	var v Validator
	v.CheckRequiredText("reason", request.Reason, MaxNoteLength)
	return v.Err()
}
