package domain

import (
	"time"

	"github.com/google/uuid"
)

// FlagCode identifies what a Flag reports.
type FlagCode string

// Flag tells the office that a stored visit disagrees with the server's records, or needs a check.
type Flag struct {
	ID             int64          `json:"id" gorm:"->"`
	VisitID        uuid.UUID      `json:"-"`
	Code           FlagCode       `json:"code"`
	MachineID      *string        `json:"machineId"`
	AmountCents    *int64         `json:"amountCents"`
	RelatedVisitID *uuid.UUID     `json:"relatedVisitId"`
	Detail         map[string]any `json:"detail" gorm:"serializer:json"`
	ReviewedAt     *time.Time     `json:"reviewedAt"`
}
