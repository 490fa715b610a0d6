package console

import (
	"cmp"
	"net/http"
	"strconv"

	"tallyroute/server/internal/domain"
	"tallyroute/server/internal/locale"
	"tallyroute/server/internal/textform"
)

// visitReviewView is the form that rejects or voids a visit.
// IsOutdated is set when the form names another revision than the current one.
type visitReviewView struct {
	domain.VisitInspection
	Action      domain.AuditAction
	Form        *form
	IsOutdated  bool
	CashOptions []option
}

// showReviewForm takes the "revision" parameter from the visit's page, so that the action applies
// to the revision that the user has read.
func (h *handler) showReviewForm(action domain.AuditAction) pageHandler {
	return func(r *request) error {
		inspection, err := h.inspectVisit(r)
		if err != nil {
			return err
		}
		values := textform.Values{"revision": cmp.Or(r.parseForm().Values["revision"], strconv.Itoa(inspection.Revision))}
		return renderReviewForm(r, http.StatusOK, visitReviewView{VisitInspection: inspection, Action: action, Form: r.newForm(values)})
	}
}

func (h *handler) rejectVisit(r *request) error {
	id, err := r.parseUUIDParam("id")
	if err != nil {
		return err
	}
	submitted := r.parseForm()
	request, err := readInput(submitted, readRejectRequest)
	request.KeepsEarlierReason = true
	if err == nil {
		_, err = h.service.RejectVisit(r, r.actor, id, request)
	}
	return h.finishReviewForm(r, domain.ActionReject, submitted, err)
}

func (h *handler) voidVisit(r *request) error {
	id, err := r.parseUUIDParam("id")
	if err != nil {
		return err
	}
	submitted := r.parseForm()
	request, err := readInput(submitted, readVoidRequest)
	if err == nil {
		_, err = h.service.VoidVisit(r, r.actor, id, request)
	}
	return h.finishReviewForm(r, domain.ActionVoid, submitted, err)
}

func (h *handler) finishReviewForm(r *request, action domain.AuditAction, submitted *form, reviewErr error) error {
	status := http.StatusUnprocessableEntity
	switch {
	case reviewErr == nil:
		return r.redirectWithNotice(buildPath("visits", r.Param("id")), "visits."+string(action)+".notice")
	case getErrorStatus(domain.GetErrorCode(reviewErr)) == http.StatusConflict:
		status = http.StatusConflict
	case !submitted.attachErrors(reviewErr):
		return reviewErr
	}
	inspection, err := h.inspectVisit(r)
	if err != nil {
		return err
	}
	return renderReviewForm(r, status, visitReviewView{VisitInspection: inspection, Action: action, Form: submitted})
}

func renderReviewForm(r *request, status int, view visitReviewView) error {
	view.IsOutdated = view.Form.Values["revision"] != strconv.Itoa(view.Revision)
	if view.Action == domain.ActionVoid && view.State != domain.VisitVoided && !view.IsOutdated {
		view.CashOptions = []option{
			buildCashOption(r.locale, view.VisitInspection, true), buildCashOption(r.locale, view.VisitInspection, false),
		}
	}
	return r.renderPage(status, "visit_review", view)
}

func buildCashOption(l *locale.Locale, inspection domain.VisitInspection, keepCashEntries bool) option {
	value := strconv.FormatBool(keepCashEntries)
	debtCents, newDebtCents := inspection.Venue.ResidualDebtCents, inspection.CalculateDebtAfterVoid(keepCashEntries)
	effectID := "visits.void.debtChanges"
	if newDebtCents == debtCents {
		effectID = "visits.void.debtStays"
	}
	effect := l.Translate(effectID, "From", formatDebt(l, debtCents), "To", formatDebt(l, newDebtCents))
	messagePrefix := "visits.void.keepCash." + value
	return option{Value: value, Label: l.Translate(messagePrefix + ".label"), Hint: l.Translate(messagePrefix+".hint") + " " + effect}
}

// formatDebt writes a negative debt as the venue's credit.
func formatDebt(l *locale.Locale, cents int64) string {
	if cents < 0 {
		return l.Translate("venues.credit", "Amount", l.FormatMoney(-cents))
	}
	return l.FormatMoney(cents)
}

func readRejectRequest(reader *textform.Reader) domain.RejectRequest {
	reason := reader.ReadText("reason")
	reader.CheckRequiredText("reason", reason, domain.MaxNoteLength)
	return domain.RejectRequest{Revision: int(reader.ReadInteger("revision")), Reason: reason}
}

// readVoidRequest has no default for keepCashEntries, because either choice can be the wrong one.
func readVoidRequest(reader *textform.Reader) domain.VoidRequest {
	keepCashEntries, err := strconv.ParseBool(reader.ReadText("keepCashEntries"))
	if err != nil {
		addMissingSelection(&reader.Validator, "keepCashEntries")
	}
	return domain.VoidRequest{RejectRequest: readRejectRequest(reader), KeepCashEntries: keepCashEntries}
}
