package domain

import (
	"crypto/sha256"
	"encoding/json"
	"time"

	"github.com/google/uuid"
)

// FailedSubmission keeps the body of a visit that the server did not store, for the office to see.
// VisitID, Revision, VenueID and ReceiptNumber are zero where the body has no usable value.
type FailedSubmission struct {
	ID              int64 `gorm:"->"`
	UserID          uuid.UUID
	DeviceID        *string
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
func NewFailedSubmission(actor Actor, body []byte, cause error, receivedAt time.Time) FailedSubmission {
	members := decodeJSONOrZero[map[string]json.RawMessage](body)
	bodyHash := sha256.Sum256(body)
	failure := FailedSubmission{
		UserID:          actor.UserID,
		DeviceID:        actor.DeviceID,
		VisitID:         decodeJSONOrZero[*uuid.UUID](members["id"]),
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
	if fields := GetFieldErrors(cause); len(fields) > 0 {
		failure.Field = fields[0].Field
	}
	return failure
}

// IsContentError reports whether err refuses a visit for an invalid field or a revision conflict.
func IsContentError(err error) bool {
	return len(GetFieldErrors(err)) > 0 || GetErrorCode(err) == CodeRevisionConflict
}

func decodeJSONOrZero[T any](encoded []byte) T {
	var value, zero T
	if err := json.Unmarshal(encoded, &value); err != nil {
		return zero
	}
	return value
}
