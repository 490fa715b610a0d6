package domain

import (
	"time"

	"github.com/google/uuid"
)

type (
	// VisitKind tells a collection from a service stop.
	VisitKind string
	// CashOpType is the type of a CashOp.
	CashOpType string
	// FundingSource is whose money a refill was.
	FundingSource string
	// BreakdownStatus says whether a fault remains.
	BreakdownStatus string
	// MovementAction is the type of a Movement.
	MovementAction string
	// MovementState is the office's decision on a Movement.
	MovementState string
	// PaymentMethod is how a Payment was made.
	PaymentMethod string
	// PaymentDirection is who received a Payment.
	PaymentDirection string
)

// The values of those types.
const (
	VisitKindCollection VisitKind = "collection"
	VisitKindService    VisitKind = "service"

	CashOpRefill  CashOpType = "refill"
	CashOpAdvance CashOpType = "advance"
	CashOpLoan    CashOpType = "loan"
	CashOpExpense CashOpType = "expense"

	FundingVenue    FundingSource = "venue"
	FundingOperator FundingSource = "operator"

	BreakdownOpen  BreakdownStatus = "open"
	BreakdownFixed BreakdownStatus = "fixed"

	MovementInstall  MovementAction = "install"
	MovementRemove   MovementAction = "remove"
	MovementTransfer MovementAction = "transfer"

	MovementPending   MovementState = "pending"
	MovementApplied   MovementState = "applied"
	MovementCancelled MovementState = "cancelled"

	PaymentCash      PaymentMethod = "cash"
	PaymentCheque    PaymentMethod = "cheque"
	PaymentTransfer  PaymentMethod = "transfer"
	PaymentRepayment PaymentMethod = "repayment"

	DirectionFromVenue PaymentDirection = "fromVenue"
	DirectionToVenue   PaymentDirection = "toVenue"
)

// Visit is one revision of a closed visit, as the phone sent it.
type Visit struct {
	ID            uuid.UUID `json:"id"`
	Revision      int       `json:"revision"`
	Kind          VisitKind `json:"kind,omitempty"`
	ReceiptNumber string    `json:"receiptNumber"`
	VenueID       string    `json:"venueId"`
	UserID        uuid.UUID `json:"userId"`
	StartedAt     time.Time `json:"startedAt"`
	ClosedAt      time.Time `json:"closedAt" gorm:"-"`
	Lat           *float64  `json:"lat"`
	Lng           *float64  `json:"lng"`
	Terms
	OldResidualDebtCents int64       `json:"oldResidualDebtCents"`
	DiscountCents        int64       `json:"discountCents"`
	NewResidualDebtCents int64       `json:"newResidualDebtCents"`
	DebtAdjustmentReason string      `json:"debtAdjustmentReason"`
	SignatureSVGPath     *string     `json:"signatureSvgPath" gorm:"-"`
	Readings             []Reading   `json:"readings" gorm:"-"`
	CashOps              []CashOp    `json:"cashOps" gorm:"-"`
	Breakdowns           []Breakdown `json:"breakdowns" gorm:"-"`
	Movements            []Movement  `json:"movements" gorm:"-"`
	Payments             []Payment   `json:"payments" gorm:"-"`
	Totals               Totals      `json:"totals" gorm:"embedded"`
}

// Reading holds one machine's meters, with the values that applied when the visit closed.
// PrevIn and PrevOut are nil for a baseline.
type Reading struct {
	ID              uuid.UUID   `json:"id"`
	MachineID       string      `json:"machineId"`
	MachineKind     MachineKind `json:"machineKind"`
	PrevIn          *int64      `json:"prevIn"`
	PrevOut         *int64      `json:"prevOut"`
	In              int64       `json:"in" gorm:"column:meter_in"`
	Out             int64       `json:"out" gorm:"column:meter_out"`
	Rollover        bool        `json:"rollover"`
	MeterMultiplier float64     `json:"meterMultiplier"`
	MeterDigits     int         `json:"meterDigits"`
	OwnTerms
	MeterReset       *MeterReset `json:"meterReset" gorm:"serializer:json"`
	CountedCashCents *int64      `json:"countedCashCents"`
	PhotoID          *uuid.UUID  `json:"photoId"`
	Note             string      `json:"note"`
}

// MeterReset holds the last values of the old meters and the first values of the new ones.
type MeterReset struct {
	FinalIn    int64 `json:"finalIn"`
	FinalOut   int64 `json:"finalOut"`
	InitialIn  int64 `json:"initialIn"`
	InitialOut int64 `json:"initialOut"`
}

// CashOp is a refill, an advance, a loan or an expense.
type CashOp struct {
	ID            uuid.UUID     `json:"id"`
	Type          CashOpType    `json:"type"`
	AmountCents   int64         `json:"amountCents"`
	MachineID     *string       `json:"machineId"`
	Category      *string       `json:"category"`
	FundingSource FundingSource `json:"fundingSource,omitempty"`
	PhotoID       *uuid.UUID    `json:"photoId"`
	Note          string        `json:"note"`
}

// Breakdown reports a fault, or closes the earlier one named by FixedBreakdownID.
type Breakdown struct {
	ID               uuid.UUID       `json:"id"`
	MachineID        string          `json:"machineId"`
	Description      string          `json:"description"`
	Status           BreakdownStatus `json:"status"`
	OutOfService     bool            `json:"outOfService"`
	FixedBreakdownID *uuid.UUID      `json:"fixedBreakdownId"`
}

// Movement reports that a collector installed, removed or transferred a machine.
type Movement struct {
	ID            uuid.UUID      `json:"id"`
	MachineID     string         `json:"machineId"`
	Action        MovementAction `json:"action"`
	TargetVenueID *string        `json:"targetVenueId"`
	State         MovementState  `json:"state,omitempty"`
}

// Payment is money that changed hands when the visit closed.
type Payment struct {
	ID          uuid.UUID        `json:"id"`
	Method      PaymentMethod    `json:"method"`
	AmountCents int64            `json:"amountCents"`
	Direction   PaymentDirection `json:"direction,omitempty"`
	Reference   string           `json:"reference"`
}
