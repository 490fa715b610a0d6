package domain

import (
	"cmp"
	"fmt"
	"strconv"
	"strings"
	"time"
)

// HistoryPosition orders visits, meter history entries and ledger entries.
// ArrivalNumber orders equal times; the database assigns it when it is 0.
type HistoryPosition struct {
	EffectiveAt   time.Time
	ArrivalNumber int64 `gorm:"default:(-)"`
}

// Compare returns -1, 0 or +1 when position is before, equal to or after other.
func (position HistoryPosition) Compare(other HistoryPosition) int {
	return cmp.Or(position.EffectiveAt.Compare(other.EffectiveAt), cmp.Compare(position.ArrivalNumber, other.ArrivalNumber))
}

// FormatCursor encodes position as a page cursor.
func (position HistoryPosition) FormatCursor() string {
	return fmt.Sprintf("%s_%d", position.EffectiveAt.UTC().Format(time.RFC3339Nano), position.ArrivalNumber)
}

// ParseCursor decodes the result of FormatCursor. An empty cursor is the first page, and gives nil.
func ParseCursor(cursor string) (*HistoryPosition, error) {
	if cursor == "" {
		return nil, nil
	}
	timeText, numberText, _ := strings.Cut(cursor, "_")
	effectiveAt, timeErr := time.Parse(time.RFC3339Nano, timeText)
	arrivalNumber, numberErr := strconv.ParseInt(numberText, 10, 64)
	if timeErr != nil || numberErr != nil {
		return nil, FieldErrorf(CodeValidationFailed, "cursor", RuleInvalid, "cursor=%q is not a nextCursor value", cursor)
	}
	return &HistoryPosition{EffectiveAt: effectiveAt, ArrivalNumber: arrivalNumber}, nil
}
