package domain

import "time"

// The sample of a machine's medians: of its last MedianWindowSize history entries, the readings that
// cover at least MinMedianInterval. MinMedianSampleCount is the fewest for which one outlier has no effect.
const (
	MedianWindowSize     = 12
	MinMedianInterval    = 12 * time.Hour
	MinMedianSampleCount = 3
)

// MachineMedians is a machine's usual activity. Both fields are nil below MinMedianSampleCount.
type MachineMedians struct {
	MedianDailyInCents *int64   `json:"medianDailyInCents"`
	MedianPayoutPct    *float64 `json:"medianPayoutPct"`
}
