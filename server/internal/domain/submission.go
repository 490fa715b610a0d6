package domain

import (
	"reflect"
	"slices"
	"time"

	"github.com/google/uuid"
)

// maxClockSkew is the largest difference between a phone's clock and the server's that is not flagged.
const maxClockSkew = 5 * time.Minute

// Submission is one request to store a visit. Body is the JSON that Visit was decoded from.
// DeviceTime is the phone's clock at ReceivedAt, if the phone sent it.
type Submission struct {
	Visit      Visit
	Body       []byte
	Photos     map[uuid.UUID][]byte
	ReceivedAt time.Time
	DeviceTime *time.Time
}

// SubmissionDecision is what the server does with a valid submission that causes no conflict.
type SubmissionDecision int

const (
	// DecisionStore makes the submission the visit's current revision.
	DecisionStore SubmissionDecision = iota + 1
	// DecisionAcknowledge answers with the current state.
	DecisionAcknowledge
	// DecisionRecordVoidedCorrection also keeps the body as a FailedSubmission.
	DecisionRecordVoidedCorrection
)

// NormalizeVisit removes the differences that do not count as content: the time zone in which a time
// is written, and the movements' states, which the office decides.
func NormalizeVisit(visit Visit) Visit {
	visit.StartedAt, visit.ClosedAt = visit.StartedAt.UTC(), visit.ClosedAt.UTC()
	visit.Movements = slices.Clone(visit.Movements)
	for index := range visit.Movements {
		visit.Movements[index].State = ""
	}
	return visit
}

// DecideSubmission applies the idempotency rules to a normalized visit. stored is nil for an unknown id.
func DecideSubmission(stored *StoredVisit, visit Visit) (SubmissionDecision, error) {
	switch {
	case stored == nil:
		return DecisionStore, nil
	case stored.UserID != visit.UserID:
		return 0, Errorf(CodeForbidden, "visit %s belongs to another collector", visit.ID)
	case visit.Revision < stored.Revision, reflect.DeepEqual(visit, stored.Visit):
		return DecisionAcknowledge, nil
	case stored.State == VisitVoided:
		return DecisionRecordVoidedCorrection, nil
	case visit.Revision == stored.Revision:
		return 0, Errorf(CodeRevisionConflict,
			"revision=%d of visit %s is already stored with different content", visit.Revision, visit.ID)
	case stored.State == VisitRejected:
		return DecisionStore, nil
	default:
		return 0, Errorf(CodeRevisionConflict,
			"revision=%d cannot replace the accepted revision %d of visit %s", visit.Revision, stored.Revision, visit.ID)
	}
}

// AcceptSubmission returns the visit that replaces previous, which is nil on first arrival.
// storedPhotoIDs are the photos that the server already holds for the visit.
func AcceptSubmission(submission Submission, previous *StoredVisit, storedPhotoIDs []uuid.UUID) StoredVisit {
	accepted := StoredVisit{
		Visit:           submission.Visit,
		VisitArrival:    calculateArrival(submission),
		State:           VisitAccepted,
		MissingPhotoIDs: submission.Visit.ListMissingPhotoIDs(storedPhotoIDs),
	}
	if previous != nil {
		accepted.VisitArrival = previous.VisitArrival
	}
	return accepted
}

func calculateArrival(submission Submission) VisitArrival {
	var clockSkew time.Duration
	if submission.DeviceTime != nil {
		clockSkew = submission.DeviceTime.Sub(submission.ReceivedAt)
	}
	effectiveAt := submission.Visit.ClosedAt.Add(-clockSkew)
	if effectiveAt.After(submission.ReceivedAt) {
		effectiveAt = submission.ReceivedAt
	}
	// A closedAt in the future shows that the clock was ahead then, even if it is correct now.
	if closingSkew := submission.Visit.ClosedAt.Sub(submission.ReceivedAt); closingSkew > clockSkew.Abs() {
		clockSkew = closingSkew
	}
	return VisitArrival{
		HistoryPosition:  HistoryPosition{EffectiveAt: effectiveAt.Truncate(time.Microsecond)}, // PostgreSQL's precision
		FirstClosedAt:    submission.Visit.ClosedAt,
		ReceivedAt:       submission.ReceivedAt,
		ClockSkewSeconds: int64(clockSkew.Round(time.Second) / time.Second),
	}
}
