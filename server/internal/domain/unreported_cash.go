package domain

import (
	"time"

	"github.com/google/uuid"
)

// UnreportedCashDayCount limits the age of the visits in UnreportedCash, because no report ever covers those of a lost phone.
const UnreportedCashDayCount = 30

// UnreportedCash sums one collector's stored visits that are in no day report.
type UnreportedCash struct {
	UserID          uuid.UUID
	UserDisplayName string
	VisitCount      int
	FirstVisitAt    time.Time
	Flows           CashFlows `gorm:"-"`
}
