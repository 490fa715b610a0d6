package domain

import "time"

// VisitStates lists every VisitState.
var VisitStates = []VisitState{VisitAccepted, VisitRejected, VisitVoided}

// VisitInspection is everything that the office reads to check one visit.
type VisitInspection struct {
	StoredVisit
	Venue         Venue
	CollectorName string
	Names         DisplayNames
	Flags         []Flag
	Revisions     []RevisionRecord      // oldest first
	OpenFailures  []FailedSubmissionRow // the unresolved failed submissions with the visit's id
}

// RevisionRecord is a revision with the reason for which the office replaced or voided it, if it did.
type RevisionRecord struct {
	VisitRevision
	Reason string
}

// CalculateDebtAfterVoid returns the venue's debt if the visit, which must be unvoided, were voided now.
func (inspection VisitInspection) CalculateDebtAfterVoid(keepCashEntries bool) int64 {
	voided := inspection.StoredVisit
	voided.State, voided.RejectReason, voided.KeepCashEntries = VisitVoided, new(""), keepCashEntries
	debtCents := inspection.Venue.ResidualDebtCents
	for _, entry := range BuildVisitEntries(&inspection.StoredVisit, voided, time.Time{}) {
		debtCents += entry.AmountCents
	}
	return debtCents
}
