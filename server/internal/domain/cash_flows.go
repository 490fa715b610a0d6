package domain

// CashFlows is the money that passed through a collector's hands: payments from venues by method,
// then what the collector paid out. The app's src/domain/dayReport/cashFlows.ts calculates the same values.
type CashFlows struct {
	CashCents            int64 `json:"cashCents"`
	RepaymentCents       int64 `json:"repaymentCents"`
	ChequeCents          int64 `json:"chequeCents"`
	TransferCents        int64 `json:"transferCents"`
	CashToVenuesCents    int64 `json:"cashToVenuesCents"`
	NonCashToVenuesCents int64 `json:"nonCashToVenuesCents"`
	LoansCents           int64 `json:"loansCents"`
	OperatorRefillsCents int64 `json:"operatorRefillsCents"`
	ExpensesCents        int64 `json:"expensesCents"`
}

// GetNetCashCents returns the change in the collector's cash. Cheques and transfers are not cash.
func (flows CashFlows) GetNetCashCents() int64 {
	return flows.CashCents + flows.RepaymentCents -
		flows.CashToVenuesCents - flows.LoansCents - flows.OperatorRefillsCents - flows.ExpensesCents
}

// Add returns flows + other.
func (flows CashFlows) Add(other CashFlows) CashFlows {
	return flows.addMultiple(other, 1)
}

// Subtract returns flows − other.
func (flows CashFlows) Subtract(other CashFlows) CashFlows {
	return flows.addMultiple(other, -1)
}

func (flows CashFlows) addMultiple(other CashFlows, factor int64) CashFlows {
	flows.CashCents += factor * other.CashCents
	flows.RepaymentCents += factor * other.RepaymentCents
	flows.ChequeCents += factor * other.ChequeCents
	flows.TransferCents += factor * other.TransferCents
	flows.CashToVenuesCents += factor * other.CashToVenuesCents
	flows.NonCashToVenuesCents += factor * other.NonCashToVenuesCents
	flows.LoansCents += factor * other.LoansCents
	flows.OperatorRefillsCents += factor * other.OperatorRefillsCents
	flows.ExpensesCents += factor * other.ExpensesCents
	return flows
}

// GetCashFlows counts a repayment as cash in either direction.
func (payment Payment) GetCashFlows() CashFlows {
	cents, isToVenue := payment.AmountCents, payment.Direction == DirectionToVenue
	switch {
	case isToVenue && (payment.Method == PaymentCash || payment.Method == PaymentRepayment):
		return CashFlows{CashToVenuesCents: cents}
	case isToVenue:
		return CashFlows{NonCashToVenuesCents: cents}
	case payment.Method == PaymentRepayment:
		return CashFlows{RepaymentCents: cents}
	case payment.Method == PaymentCheque:
		return CashFlows{ChequeCents: cents}
	case payment.Method == PaymentTransfer:
		return CashFlows{TransferCents: cents}
	default:
		return CashFlows{CashCents: cents}
	}
}

// GetCashFlows is zero for an advance or a venue-funded refill, which do not involve the collector's cash.
func (cashOp CashOp) GetCashFlows() CashFlows {
	switch {
	case cashOp.Type == CashOpLoan:
		return CashFlows{LoansCents: cashOp.AmountCents}
	case cashOp.Type == CashOpExpense:
		return CashFlows{ExpensesCents: cashOp.AmountCents}
	case cashOp.Type == CashOpRefill && cashOp.FundingSource == FundingOperator:
		return CashFlows{OperatorRefillsCents: cashOp.AmountCents}
	default:
		return CashFlows{}
	}
}
