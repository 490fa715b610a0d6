package domain

import (
	"crypto/sha256"
	"encoding/json"
	"time"

	"github.com/google/uuid"
)

// SubmissionKind is the type of record that a request's body should hold.
type SubmissionKind string

// The submission kinds.
const (
	SubmissionVisit     SubmissionKind = "visit"
	SubmissionDayReport SubmissionKind = "dayReport"
)

// FailedSubmission keeps the body of a visit or day report that the server did not store, for the office to see.
// DayReportID, VisitID, Revision, VenueID and ReceiptNumber are zero where the body has no usable value.
type FailedSubmission struct {
	ID              int64 `gorm:"->"`
	UserID          uuid.UUID
	DeviceID        *string
	Kind            SubmissionKind
	DayReportID     *uuid.UUID
	VisitID         *uuid.UUID
	Revision        *int32
	VenueID         string
	ReceiptNumber   string
	Code            ErrorCode
	Field           string
	Detail          string
	Body            string
	BodyHash        []byte
	AttemptCount    int
	FirstReceivedAt time.Time
	LastReceivedAt  time.Time
	ResolvedAt      *time.Time
}

// NewFailedSubmission describes the first attempt at a body that cause refused.
func NewFailedSubmission(actor Actor, kind SubmissionKind, body []byte, cause error, receivedAt time.Time) FailedSubmission {
	members := decodeJSONOrZero[map[string]json.RawMessage](body)
	bodyHash := sha256.Sum256(body)
	failure := FailedSubmission{
		UserID:          actor.UserID,
		DeviceID:        actor.DeviceID,
		Kind:            kind,
		Revision:        decodeJSONOrZero[*int32](members["revision"]),
		VenueID:         SanitizeText(decodeJSONOrZero[string](members["venueId"])),
		ReceiptNumber:   SanitizeText(decodeJSONOrZero[string](members["receiptNumber"])),
		Code:            GetErrorCode(cause),
		Detail:          SanitizeText(cause.Error()),
		Body:            SanitizeText(string(body)),
		BodyHash:        bodyHash[:],
		AttemptCount:    1,
		FirstReceivedAt: receivedAt,
		LastReceivedAt:  receivedAt,
	}
	if id := decodeJSONOrZero[*uuid.UUID](members["id"]); kind == SubmissionDayReport {
		failure.DayReportID = id
	} else {
		failure.VisitID = id
	}
	if fields := GetFieldErrors(cause); len(fields) > 0 {
		failure.Field = fields[0].Field
	}
	return failure
}

// IsContentError reports whether err refuses a submission for an invalid field or a conflict with a stored record.
func IsContentError(err error) bool {
	code := GetErrorCode(err)
	return len(GetFieldErrors(err)) > 0 || code == CodeRevisionConflict || code == CodeAlreadyExists
}

func decodeJSONOrZero[T any](encoded []byte) T {
	var value, zero T
	if err := json.Unmarshal(encoded, &value); err != nil {
		return zero
	}
	return value
}
