package domain

import "slices"

// HasProfitSharing is false for a service stop whose readings, if any, are all baselines.
func (visit Visit) HasProfitSharing() bool {
	return visit.Kind != VisitKindService ||
		slices.ContainsFunc(visit.Readings, func(reading Reading) bool { return reading.PrevIn != nil })
}
