package domain

import (
	"strings"

	"github.com/google/uuid"
)

// FailedSubmissionFilter selects either the resolved or the open failed submissions.
// A non-nil VisitID restricts them to one visit.
type FailedSubmissionFilter struct {
	IsResolved bool
	VisitID    *uuid.UUID
}

// FailedSubmissionRow is a FailedSubmission with names. VenueName is the body's venueId if no venue has it.
type FailedSubmissionRow struct {
	FailedSubmission
	CollectorName string
	VenueName     string
}

// FailedSubmissionDetail is a failed submission with the visits to compare.
// Submitted is nil when the body does not decode, and Stored when no visit has its id.
type FailedSubmissionDetail struct {
	FailedSubmissionRow
	Submitted *Visit
	Stored    *StoredVisit
	Names     DisplayNames
}

// DecodeBody returns nil unless Body has the types of a Visit. The values are not validated.
func (failure FailedSubmission) DecodeBody() *Visit {
	return decodeJSONOrZero[*Visit]([]byte(failure.Body))
}

// ClassifyCause groups error codes and fields by what the office can do about them.
func (failure FailedSubmission) ClassifyCause() string {
	switch {
	case failure.Code == CodeRevisionConflict:
		return "conflict"
	case failure.Code == CodeStateConflict:
		return "voided"
	case failure.Code == CodeTotalsMismatch:
		return "totals"
	case strings.HasSuffix(failure.Field, "machineId"):
		return "machine"
	case strings.HasSuffix(strings.ToLower(failure.Field), "venueid"):
		return "venue"
	case strings.HasPrefix(failure.Field, "readings["):
		return "reading"
	default:
		return "invalid"
	}
}
