package domain

import (
	"time"

	"github.com/google/uuid"
)

var openingDebtNamespace = uuid.MustParse("6b1f0c52-93d4-4a7e-b1c8-5e2f7d40a9c3")

// ImportUpload is a file of venues or machines that awaits confirmation. Importing it replaces Content with Counts.
type ImportUpload struct {
	ID         uuid.UUID
	SchemaName string
	FileName   string
	Content    []byte
	Counts     *ImportCounts `gorm:"serializer:json"`
	ExpiresAt  time.Time
}

// ImportCounts is the number of a file's rows with each outcome.
type ImportCounts struct {
	New       int `json:"new"`
	Changed   int `json:"changed"`
	Unchanged int `json:"unchanged"`
}

// GetOpeningDebtID returns the id of the DebtAdjustment that imports a venue's opening debt.
// It depends on the venue alone, so the ledger's unique index admits that adjustment once.
func GetOpeningDebtID(venueID string) uuid.UUID {
	return uuid.NewSHA1(openingDebtNamespace, []byte(venueID))
}
