package apitest

import (
	"fmt"
	"net/http"
	"slices"
	"sync/atomic"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"tallyroute/server/internal/domain"
)

var receiptCount atomic.Int64

// VisitBuilder builds a visit whose totals are correct, as the app does.
type VisitBuilder struct {
	client *Client
	visit  domain.Visit
}

// NewVisit starts revision 1 of a visit that closes now, with the terms of NewVenueInput and no old debt.
// Visits close in the order of these calls, whenever they are submitted.
func (c *Client) NewVisit(venueID string) *VisitBuilder {
	c.server.AdvanceClock(time.Microsecond)
	closedAt := c.server.Now().UTC().Truncate(time.Microsecond)
	return c.EditVisit(domain.Visit{
		ID:            uuid.New(),
		Revision:      1,
		Kind:          domain.VisitKindCollection,
		ReceiptNumber: fmt.Sprintf("%s-%06d", c.Login.ReceiptSeries, receiptCount.Add(1)),
		VenueID:       venueID,
		UserID:        c.Login.User.ID,
		StartedAt:     closedAt.Add(-10 * time.Minute),
		ClosedAt:      closedAt,
		Terms:         NewVenueInput().Terms,
	})
}

// ReviseVisit starts the next revision of visit.
func (c *Client) ReviseVisit(visit domain.Visit) *VisitBuilder {
	visit.Revision++
	return c.EditVisit(visit)
}

// EditVisit starts from a copy of visit, with the same revision.
func (c *Client) EditVisit(visit domain.Visit) *VisitBuilder {
	visit.Readings = append([]domain.Reading{}, visit.Readings...)
	visit.CashOps = append([]domain.CashOp{}, visit.CashOps...)
	visit.Breakdowns = append([]domain.Breakdown{}, visit.Breakdowns...)
	visit.Movements = append([]domain.Movement{}, visit.Movements...)
	visit.Payments = append([]domain.Payment{}, visit.Payments...)
	return &VisitBuilder{client: c, visit: visit}
}

// Modify changes any field that has no method of its own.
func (b *VisitBuilder) Modify(modifyVisit func(*domain.Visit)) *VisitBuilder {
	modifyVisit(&b.visit)
	return b
}

// SetClosedAt sets the phone's time of closing.
func (b *VisitBuilder) SetClosedAt(closedAt time.Time) *VisitBuilder {
	b.visit.StartedAt, b.visit.ClosedAt = closedAt.Add(-10*time.Minute), closedAt
	return b
}

// SetOldDebt sets the debt before the visit.
func (b *VisitBuilder) SetOldDebt(debtCents int64) *VisitBuilder {
	b.visit.OldResidualDebtCents = debtCents
	return b
}

// SetDebtAdjustment makes the new debt differ from the unpaid amount by amountCents.
func (b *VisitBuilder) SetDebtAdjustment(amountCents int64, reason string) *VisitBuilder {
	b.visit.Totals.DebtAdjustmentCents, b.visit.DebtAdjustmentReason = amountCents, reason
	return b
}

// SetReading adds or replaces the reading of a machine like NewMachineInput's, whose out meter stays
// at 400. With the default terms, each unit of the in meter adds 40 cents to the amount due.
func (b *VisitBuilder) SetReading(machineID string, prevIn, in int64, modifiers ...func(*domain.Reading)) *VisitBuilder {
	reading := domain.Reading{
		ID: uuid.New(), MachineID: machineID, MachineKind: domain.MachineKindSlot,
		PrevIn: &prevIn, PrevOut: new(int64(openingOut)), In: in, Out: openingOut,
		MeterMultiplier: 1, MeterDigits: domain.DefaultMeterDigits,
	}
	for _, modifyReading := range modifiers {
		modifyReading(&reading)
	}
	b.RemoveReading(machineID)
	b.visit.Readings = append(b.visit.Readings, reading)
	return b
}

// SetBaseline is SetReading with no previous values.
func (b *VisitBuilder) SetBaseline(machineID string, in int64) *VisitBuilder {
	return b.SetReading(machineID, 0, in, func(reading *domain.Reading) { reading.PrevIn, reading.PrevOut = nil, nil })
}

// RemoveReading removes a machine's reading, if there is one.
func (b *VisitBuilder) RemoveReading(machineID string) *VisitBuilder {
	b.visit.Readings = slices.DeleteFunc(b.visit.Readings, func(reading domain.Reading) bool { return reading.MachineID == machineID })
	return b
}

// AddCashOp adds cashOp under a new id.
func (b *VisitBuilder) AddCashOp(cashOp domain.CashOp) *VisitBuilder {
	cashOp.ID = uuid.New()
	b.visit.CashOps = append(b.visit.CashOps, cashOp)
	return b
}

// AddBreakdown adds breakdown under a new id.
func (b *VisitBuilder) AddBreakdown(breakdown domain.Breakdown) *VisitBuilder {
	breakdown.ID = uuid.New()
	b.visit.Breakdowns = append(b.visit.Breakdowns, breakdown)
	return b
}

// AddMovement adds movement under a new id.
func (b *VisitBuilder) AddMovement(movement domain.Movement) *VisitBuilder {
	movement.ID = uuid.New()
	b.visit.Movements = append(b.visit.Movements, movement)
	return b
}

// SetCashPayments replaces the payments with one cash payment from the venue for each amount.
func (b *VisitBuilder) SetCashPayments(amountsCents ...int64) *VisitBuilder {
	b.visit.Payments = make([]domain.Payment, len(amountsCents))
	for index, amountCents := range amountsCents {
		b.visit.Payments[index] = domain.Payment{
			ID: uuid.New(), Method: domain.PaymentCash, AmountCents: amountCents, Direction: domain.DirectionFromVenue,
		}
	}
	return b
}

// PayInFull replaces the payments with the amount due so far, in cash.
func (b *VisitBuilder) PayInFull() *VisitBuilder {
	b.client.server.t.Helper()
	return b.SetCashPayments(b.calculateTotals().AmountDueCents)
}

// Build sets the new debt and the totals, and returns the visit.
func (b *VisitBuilder) Build() domain.Visit {
	b.client.server.t.Helper()
	totals := b.calculateTotals()
	b.visit.NewResidualDebtCents = totals.AmountDueCents - totals.PaidCents + b.visit.Totals.DebtAdjustmentCents
	b.visit.Totals = b.calculateTotals()
	return b.visit
}

// Submit builds the visit, sends it with photos and requires that it is stored as a new revision.
func (b *VisitBuilder) Submit(photos ...domain.Photo) domain.Visit {
	b.client.server.t.Helper()
	visit := b.Build()
	b.client.SendVisit(visit, photos...).RequireStatus(http.StatusCreated)
	return visit
}

func (b *VisitBuilder) calculateTotals() domain.Totals {
	b.client.server.t.Helper()
	totals, err := domain.CalculateTotals(b.visit)
	require.NoError(b.client.server.t, err)
	return totals
}
