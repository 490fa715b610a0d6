package console

import (
	"github.com/google/uuid"

	"tallyroute/server/internal/domain"
	"tallyroute/server/internal/textform"
)

const (
	debtIncrease = "increase"
	debtDecrease = "decrease"
)

var debtDirections = []string{debtIncrease, debtDecrease}

type debtFormView struct {
	Venue      domain.Venue
	Form       *form
	Directions []option
}

func (h *handler) showDebtForm(r *request) error {
	return h.renderDebtForm(r, r.newForm(textform.Values{requestIDField: uuid.NewString()}))
}

func (h *handler) adjustDebt(r *request) (err error) {
	submitted := r.parseForm()
	adjustment, parseErr := readInput(submitted, readDebtAdjustment)
	if adjustment.ID, err = submitted.deriveRecordID(adjustment); err != nil {
		return err
	}
	adjustment.ExpectedDebtVersion = new(submitted.Values[recordVersionField])
	if err = domain.JoinFieldErrors(parseErr, adjustment.Validate()); err == nil {
		_, err = h.service.AdjustDebt(r, r.actor, r.Param("id"), adjustment)
	}
	if err != nil {
		return r.showRefusedForm(submitted, err, h.renderDebtForm)
	}
	return r.redirectWithNotice(buildPath("venues", r.Param("id")), "debt.done")
}

// readDebtAdjustment requires a positive amount, and takes its sign from the direction.
func readDebtAdjustment(reader *textform.Reader) domain.DebtAdjustment {
	direction := reader.ReadText("direction")
	if direction != debtIncrease && direction != debtDecrease {
		addMissingSelection(&reader.Validator, "direction")
	}
	amountCents := reader.ReadCents("amountCents")
	reader.CheckAmount("amountCents", amountCents, 1)
	if direction == debtDecrease {
		amountCents = -amountCents
	}
	return domain.DebtAdjustment{AmountCents: amountCents, Reason: reader.ReadText("reason")}
}

func (h *handler) renderDebtForm(r *request, f *form) error {
	venue, err := h.getVenue(r)
	if err != nil {
		return err
	}
	f.setRecordVersion(venue.GetDebtVersion())
	directions := buildHintedOptions(r.locale, "debt.direction", debtDirections)
	return r.renderPage(f.getStatus(), "venue_debt", debtFormView{venue, f, directions})
}
