package domain

import (
	"cmp"
	"time"

	"github.com/google/uuid"
)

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

// DisplayNames holds the names of the records that visits and flags refer to by id.
type DisplayNames struct {
	MachineCodes   map[string]string
	VenueNames     map[string]string
	ReceiptNumbers map[uuid.UUID]string
}

// GetMachineCode returns id itself for an unknown machine.
func (names DisplayNames) GetMachineCode(id string) string {
	return cmp.Or(names.MachineCodes[id], id)
}

// GetVenueName returns id itself for an unknown venue.
func (names DisplayNames) GetVenueName(id string) string {
	return cmp.Or(names.VenueNames[id], id)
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
