package console

import (
	"github.com/google/uuid"

	"tallyroute/server/internal/domain"
	"tallyroute/server/internal/textform"
)

type meterFormView struct {
	Machine domain.MachineSummary
	Form    *form
}

func (h *handler) showMeterForm(r *request) error {
	return h.renderMeterForm(r, r.newForm(textform.Values{requestIDField: uuid.NewString()}))
}

func (h *handler) correctMeters(r *request, machine domain.MachineSummary) (err error) {
	submitted := r.parseForm()
	correction, parseErr := readInput(submitted, readMeterCorrection)
	if correction.ID, err = submitted.deriveRecordID(correction); err != nil {
		return err
	}
	correction.ExpectedMeterVersion = new(submitted.Values[recordVersionField])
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

func (h *handler) renderMeterForm(r *request, f *form) error {
	machine, err := h.getMachine(r)
	if err != nil {
		return err
	}
	f.setRecordVersion(machine.GetMeterVersion())
	return r.renderPage(f.getStatus(), "machine_meters", meterFormView{machine, f})
}
