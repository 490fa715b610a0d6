package domain

import (
	"time"

	"github.com/google/uuid"
)

// ReportGrouping is what one row of a report stands for.
type ReportGrouping string

// The report groupings. An entry is one payment, cash operation, discount or debt adjustment.
const (
	ReportByVenue     ReportGrouping = "venue"
	ReportByMachine   ReportGrouping = "machine"
	ReportByCollector ReportGrouping = "collector"
	ReportByVisit     ReportGrouping = "visit"
	ReportByEntry     ReportGrouping = "entry"
)

// ReportGroupings lists every ReportGrouping, the default first.
var ReportGroupings = []ReportGrouping{ReportByVenue, ReportByMachine, ReportByCollector, ReportByVisit, ReportByEntry}

// ReportRequest selects the visits and adjustments whose EffectiveAt is in Period.
type ReportRequest struct {
	Grouping ReportGrouping
	Period   Period
}

// ReportAmounts sums what counts: the current revision of accepted and rejected visits,
// and the kept cash entries of voided ones.
type ReportAmounts struct {
	VisitCount           int64
	GrossInCents         int64
	GrossOutCents        int64
	NetCents             int64
	TaxCents             int64
	VenueShareCents      int64
	OperatorShareCents   int64
	ExpensesCents        int64
	CollectedTaxCents    int64
	RefillsCents         int64
	AdvancesCents        int64
	LoansCents           int64
	DiscountCents        int64
	PaidCents            int64
	VisitAdjustmentCents int64

	// These come from the ledger, for a venue and for the totals only.
	OpeningDebtCents      int64
	OfficeAdjustmentCents int64
	ClosingDebtCents      int64
}

// ReportRow sets the fields that apply to its ReportGrouping.
type ReportRow struct {
	ReportAmounts
	VenueID       string
	VenueName     string
	Town          string
	MachineID     string // empty for the cash operations that name no machine
	MachineCode   string
	UserID        uuid.UUID
	CollectorName string
	VisitID       *uuid.UUID
	ReceiptNumber string
	EffectiveAt   time.Time
	State         VisitState
	Note          string

	// EntryType is a CashOpType, a PaymentDirection, "operatorRefill", "discount", "visitAdjustment" or "officeAdjustment".
	EntryType   string
	Method      PaymentMethod
	Category    string
	AmountCents int64
}

// Report is one page of rows, with the totals of every page.
type Report struct {
	Totals ReportAmounts
	Page[ReportRow]
}

// CalculateChargesCents returns what the visits added to the debt before payments and adjustments.
func (amounts ReportAmounts) CalculateChargesCents() int64 {
	return amounts.OperatorShareCents + amounts.CollectedTaxCents - amounts.RefillsCents - amounts.AdvancesCents +
		amounts.LoansCents - amounts.DiscountCents
}

// CalculateLedgerDifferenceCents returns the part of the ledger's closing debt that the visits and
// adjustments do not explain. It is 0 unless the database was changed by other means.
func (amounts ReportAmounts) CalculateLedgerDifferenceCents() int64 {
	return amounts.ClosingDebtCents - (amounts.OpeningDebtCents + amounts.CalculateChargesCents() - amounts.PaidCents +
		amounts.VisitAdjustmentCents + amounts.OfficeAdjustmentCents)
}
