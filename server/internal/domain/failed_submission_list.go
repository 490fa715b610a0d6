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

// FailedSubmissionDetail is a failed submission with the two visits or the two day reports to compare.
// The submitted one is nil when the body does not decode, and the stored one when no record has its id.
type FailedSubmissionDetail struct {
	FailedSubmissionRow
	Submitted *Visit
	Stored    *StoredVisit
	Names     DisplayNames

	SubmittedDayReport *DayReport
	StoredDayReport    *StoredDayReport
}

// DecodeVisit returns nil unless Body has the types of a Visit. The values are not validated.
func (failure FailedSubmission) DecodeVisit() *Visit {
	return decodeJSONOrZero[*Visit]([]byte(failure.Body))
}

// DecodeDayReport is DecodeVisit for a DayReport.
func (failure FailedSubmission) DecodeDayReport() *DayReport {
	return decodeJSONOrZero[*DayReport]([]byte(failure.Body))
}

// ClassifyCause groups error codes and fields by what the office can do about them.
func (failure FailedSubmission) ClassifyCause() string {
	switch {
	case failure.Kind == SubmissionDayReport && failure.Code == CodeAlreadyExists:
		return "dayReportConflict"
	case failure.Kind == SubmissionDayReport:
		return "dayReportInvalid"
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
