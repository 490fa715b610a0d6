package console

import (
	"github.com/google/uuid"

	"tallyroute/server/internal/domain"
	"tallyroute/server/internal/textform"
)

// meterVersionField is the hidden field that identifies the last reading that the form's user has seen.
const meterVersionField = "meterVersion"

type meterFormView struct {
	Machine domain.MachineSummary
	Form    *form
}

func (h *handler) showMeterForm(r *request) error {
	return h.renderMeterForm(r, r.newForm(textform.Values{requestIDField: uuid.NewString()}))
}

func (h *handler) correctMeters(r *request) error {
	submitted := r.parseForm()
	requestID, err := submitted.parseRequestID()
	if err != nil {
		return err
	}
	machine, err := h.getMachine(r)
	if err != nil {
		return err
	}
	correction, parseErr := readInput(submitted, readMeterCorrection)
	correction.ID, correction.ExpectedMeterVersion = requestID, new(submitted.Values[meterVersionField])
	if err = domain.JoinFieldErrors(parseErr, correction.Validate(machine.MeterDigits)); err == nil {
		_, err = h.service.CorrectMeters(r, r.actor, machine.ID, correction)
	}
	if err != nil {
		return r.showRefusedForm(submitted, err, h.renderMeterForm)
	}
	return r.redirectWithNotice(buildPath("machines", machine.ID), "machines.meters.done")
}

func readMeterCorrection(reader *textform.Reader) domain.MeterCorrection {
	return domain.MeterCorrection{
		LastIn: reader.ReadInteger("lastIn"), LastOut: reader.ReadInteger("lastOut"), Reason: reader.ReadText("reason"),
	}
}

// renderMeterForm reports a newer reading also beside field errors, since the form then counts it as seen.
func (h *handler) renderMeterForm(r *request, f *form) error {
	machine, err := h.getMachine(r)
	if err != nil {
		return err
	}
	if seenVersion, isSubmitted := f.Values[meterVersionField]; isSubmitted && seenVersion != machine.GetMeterVersion() {
		f.IsStale = true
	}
	f.Values[meterVersionField] = machine.GetMeterVersion()
	return r.renderPage(f.getStatus(), "machine_meters", meterFormView{machine, f})
}
