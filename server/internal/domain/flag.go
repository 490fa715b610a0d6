package domain

import (
	"encoding/json"
	"fmt"
	"maps"
	"slices"
	"time"

	"github.com/google/uuid"
)

// FlagCode identifies what a Flag reports.
type FlagCode string

// The flag codes. docs/api.md lists the amount and the detail of each.
const (
	FlagMeterGap               FlagCode = "meter_gap"
	FlagMeterOverlap           FlagCode = "meter_overlap"
	FlagOutdatedTerms          FlagCode = "outdated_terms"
	FlagOutdatedDebt           FlagCode = "outdated_debt"
	FlagInactiveVenue          FlagCode = "inactive_venue"
	FlagWrongVenue             FlagCode = "wrong_venue"
	FlagRollover               FlagCode = "rollover"
	FlagMeterReset             FlagCode = "meter_reset"
	FlagDebtAdjustment         FlagCode = "debt_adjustment"
	FlagCashVariance           FlagCode = "cash_variance"
	FlagMissingPhoto           FlagCode = "missing_photo"
	FlagDuplicateReceiptNumber FlagCode = "duplicate_receipt_number"
	FlagClockSkew              FlagCode = "clock_skew"
)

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

// DiffFlags returns the changes that turn stored into detected.
// A flag that is in both is left alone, so it keeps its id and its review.
func DiffFlags(stored, detected []Flag) (obsoleteIDs []int64, added []Flag, err error) {
	unmatchedIDs := make(map[string]int64, len(stored))
	for _, flag := range stored {
		key, err := flag.formatContentKey()
		if err != nil {
			return nil, nil, err
		}
		unmatchedIDs[key] = flag.ID
	}
	for _, flag := range detected {
		key, err := flag.formatContentKey()
		if err != nil {
			return nil, nil, err
		}
		if _, isStored := unmatchedIDs[key]; !isStored {
			added = append(added, flag)
		}
		delete(unmatchedIDs, key)
	}
	return slices.Sorted(maps.Values(unmatchedIDs)), added, nil
}

// formatContentKey uses JSON, in which a stored Detail equals a detected one despite its Go types.
func (flag Flag) formatContentKey() (string, error) {
	flag.ID, flag.ReviewedAt = 0, nil
	encoded, err := json.Marshal(flag)
	if err != nil {
		return "", fmt.Errorf("encode flag code=%q: %w", flag.Code, err)
	}
	return flag.VisitID.String() + string(encoded), nil
}
