package domain

import (
	"time"

	"github.com/google/uuid"
)

// LedgerKind is the cause of a LedgerEntry.
type LedgerKind string

const (
	// LedgerVisit is a revision's new debt minus its old debt.
	LedgerVisit LedgerKind = "visit"
	// LedgerReversal cancels the LedgerVisit entry of a replaced or voided revision.
	LedgerReversal LedgerKind = "reversal"
	// LedgerKeptCash is the cash that changed hands during a voided visit.
	LedgerKeptCash LedgerKind = "keptCash"
	// LedgerAdjustment is a DebtAdjustment by the office.
	LedgerAdjustment LedgerKind = "adjustment"
)

// LedgerEntry is one immutable change to a venue's debt. A visit's entries have its HistoryPosition.
type LedgerEntry struct {
	ID           int64 `gorm:"->"`
	VenueID      string
	Kind         LedgerKind
	AmountCents  int64
	VisitID      *uuid.UUID
	Revision     *int
	AdjustmentID *uuid.UUID
	Reason       string
	HistoryPosition
	PostedAt time.Time
}

// BuildAdjustmentEntry returns the entry that posts adjustment to a venue.
func BuildAdjustmentEntry(venueID string, adjustment DebtAdjustment, postedAt time.Time) LedgerEntry {
	return LedgerEntry{
		VenueID: venueID, Kind: LedgerAdjustment, AmountCents: adjustment.AmountCents, AdjustmentID: &adjustment.ID,
		Reason: adjustment.Reason, HistoryPosition: HistoryPosition{EffectiveAt: postedAt}, PostedAt: postedAt,
	}
}

// BuildVisitEntries returns the entries that replace the effect of previous, which is nil on first
// arrival, with that of current: a new revision, or the same one voided.
func BuildVisitEntries(previous *StoredVisit, current StoredVisit, postedAt time.Time) []LedgerEntry {
	var entries []LedgerEntry
	addEntry := func(visit StoredVisit, kind LedgerKind, amountCents int64, reason string) {
		entries = append(entries, LedgerEntry{
			VenueID: visit.VenueID, Kind: kind, AmountCents: amountCents, VisitID: &visit.ID, Revision: &visit.Revision,
			Reason: reason, HistoryPosition: visit.HistoryPosition, PostedAt: postedAt,
		})
	}

	if current.State == VisitVoided {
		addEntry(current, LedgerReversal, -current.calculateDebtChangeCents(), *current.RejectReason)
		if current.KeepCashEntries {
			addEntry(current, LedgerKeptCash, current.Totals.sumCashEntryCents(), *current.RejectReason)
		}
		return entries
	}
	if previous != nil {
		addEntry(*previous, LedgerReversal, -previous.calculateDebtChangeCents(), *previous.RejectReason)
	}
	addEntry(current, LedgerVisit, current.calculateDebtChangeCents(), current.DebtAdjustmentReason)
	return entries
}

// CalculateDebtBefore returns the old debt that the visit at position should state: the entries of
// earlier visits, and the office's adjustments until the visit arrived. recentEntries must hold
// every entry of venue from position.EffectiveAt on.
func CalculateDebtBefore(position HistoryPosition, venue Venue, recentEntries []LedgerEntry) int64 {
	debtCents := venue.ResidualDebtCents
	for _, entry := range recentEntries {
		isEarlier := entry.Compare(position) < 0
		if entry.Kind == LedgerAdjustment {
			isEarlier = entry.ArrivalNumber < position.ArrivalNumber
		}
		if entry.VenueID == venue.ID && !isEarlier {
			debtCents -= entry.AmountCents
		}
	}
	return debtCents
}

func (visit Visit) calculateDebtChangeCents() int64 {
	return visit.NewResidualDebtCents - visit.OldResidualDebtCents
}

// sumCashEntryCents returns the change in debt from the money that changed hands.
func (totals *Totals) sumCashEntryCents() int64 {
	return totals.LoansCents - totals.RefillsCents - totals.AdvancesCents - totals.PaidCents
}
