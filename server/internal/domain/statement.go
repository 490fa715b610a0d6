package domain

import "time"

// StatementFilter selects ledger entries. From is inclusive, To is exclusive, and nil sets no limit.
type StatementFilter struct {
	From, To *time.Time
}

// StatementLine is a LedgerEntry with the debt after it. The visit fields are zero for an adjustment.
type StatementLine struct {
	LedgerEntry
	BalanceCents  int64
	ReceiptNumber string
	IsVoided      bool  // whether the entry's revision is the one that the office voided
	PaidCents     int64 // the revision's payments, negated for a reversal
}

// IsCorrection reports whether the entry belongs to a later revision of its visit.
func (line StatementLine) IsCorrection() bool {
	return getValueOrDefault(line.Revision, 0) > 1
}

// GetChargedCents returns the entry's amount before its payments.
func (line StatementLine) GetChargedCents() int64 {
	return line.AmountCents + line.PaidCents
}

// GetPreviousBalanceCents returns the debt before the entry.
func (line StatementLine) GetPreviousBalanceCents() int64 {
	return line.BalanceCents - line.AmountCents
}

// VenueDetail is a venue with its machines, by code, and one page of its statement, newest first.
type VenueDetail struct {
	VenueSummary
	Machines  []Machine
	Statement Page[StatementLine]
	// ClosingBalanceCents is the debt at StatementFilter.To.
	ClosingBalanceCents int64
}
