package domain

import (
	"cmp"
	"time"

	"github.com/google/uuid"
)

// MeterEntry is one entry of a machine's history. VisitID is nil for a correction and for the opening
// values, which set only MachineID, In and Out of Reading. EffectiveAt is nil for the opening values.
type MeterEntry struct {
	Reading
	VisitID     *uuid.UUID
	EffectiveAt *time.Time
}

// MeterWindow is the part of one machine's history around a visit. Each entry can be nil:
// Current when the visit's reading was removed, and Previous also when Current is known to continue it.
type MeterWindow struct {
	Previous, Current, Next *MeterEntry
}

// MeterHistoryEnd holds a machine's last readings.
type MeterHistoryEnd struct {
	MachineID       string
	LastIn, LastOut *int64
	LastReadAt      *time.Time
}

// GetOpeningEntry returns nil for a machine that was created without meter values.
func (machine Machine) GetOpeningEntry() *MeterEntry {
	if machine.OpeningIn == nil {
		return nil
	}
	return &MeterEntry{Reading: Reading{MachineID: machine.ID, In: *machine.OpeningIn, Out: *machine.OpeningOut}}
}

// IsContinuedBy reports whether entry is later than end, and starts from its values.
func (end MeterHistoryEnd) IsContinuedBy(entry MeterEntry) bool {
	return isEqualPointee(entry.PrevIn, end.LastIn) && isEqualPointee(entry.PrevOut, end.LastOut) &&
		(end.LastReadAt == nil || entry.EffectiveAt.After(*end.LastReadAt))
}

// GetNextVisitID returns nil unless the next entry is a visit's reading.
func (window MeterWindow) GetNextVisitID() *uuid.UUID {
	if window.Next == nil {
		return nil
	}
	return window.Next.VisitID
}

// DetectNextEntryFlags returns the gap or overlap at the start of the next entry, if there is one.
func (window MeterWindow) DetectNextEntryFlags() []Flag {
	return DetectContinuityFlags(cmp.Or(window.Current, window.Previous), window.Next)
}

// DetectContinuityFlags flags later's visit unless its reading starts where earlier ended.
// The amount is the net that no visit counted (a gap) or that two visits counted (an overlap).
// The in meter decides between the two, or the out meter when only that differs.
func DetectContinuityFlags(earlier, later *MeterEntry) []Flag {
	if earlier == nil || later == nil || later.VisitID == nil {
		return nil
	}
	earlierIn, earlierOut := splitMeters(earlier.Reading, "")
	startIn, startOut := getValueOrDefault(later.PrevIn, later.In), getValueOrDefault(later.PrevOut, later.Out)
	inUnits := calculateSkippedUnits(earlier.Reading, earlierIn, startIn, later.MeterDigits)
	outUnits := calculateSkippedUnits(earlier.Reading, earlierOut, startOut, later.MeterDigits)
	if inUnits == 0 && outUnits == 0 {
		return nil
	}
	code := FlagMeterGap
	if cmp.Or(inUnits, outUnits) < 0 {
		code, inUnits, outUnits = FlagMeterOverlap, -inUnits, -outUnits
	}
	return []Flag{{
		VisitID:        *later.VisitID,
		Code:           code,
		MachineID:      &later.MachineID,
		AmountCents:    new(ConvertUnitsToCents(inUnits-outUnits, later.MeterMultiplier)),
		RelatedVisitID: earlier.VisitID,
		Detail: map[string]any{
			"expectedIn": earlier.In, "expectedOut": earlier.Out,
			"startIn": startIn, "startOut": startOut,
			"inUnits": inUnits, "outUnits": outUnits,
		},
	}}
}

// calculateSkippedUnits returns the units from the end of earlierMeter to start, negative for an overlap.
// A meter wraps around, so the shorter direction counts, unless both readings start from one value.
func calculateSkippedUnits(earlier Reading, earlierMeter meter, start int64, meterDigits int) int64 {
	units := start - earlierMeter.current
	if units != 0 && earlierMeter.previous != nil && *earlierMeter.previous == start {
		if delta, err := calculateMeterDelta(earlier, earlierMeter); err == nil {
			return -delta
		}
	}
	modulus := getMeterModulus(meterDigits)
	switch {
	case max(start, earlierMeter.current) >= modulus: // The values come from meters of different widths.
		return units
	case units > modulus/2:
		return units - modulus
	case units < -modulus/2:
		return units + modulus
	default:
		return units
	}
}
