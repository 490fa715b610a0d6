package console

import (
	"cmp"
	"strings"

	"tallyroute/server/internal/domain"
	"tallyroute/server/internal/textform"
)

type machineFormView struct {
	Machine    *domain.MachineSummary // Nil for a new machine.
	Venue      *domain.Venue          // Set for a new machine that is added from a venue's page.
	CancelPath string
	Form       *form
	Kinds      []option
	Statuses   []option
}

func (h *handler) showNewMachineForm(r *request) error {
	query := r.parseForm().Values
	values := textform.FormatMachine(r.locale, domain.GetDefaultMachineFields(domain.MachineKind(query["kind"])))
	values["venueId"] = query["venueId"]
	return h.renderNewMachineForm(r, r.newForm(values))
}

func (h *handler) createMachine(r *request) error {
	submitted := r.parseForm()
	input, parseErr := readInput(submitted, textform.ReadMachine)
	machine, validationErr := domain.NewMachine(cmp.Or(strings.TrimSpace(submitted.Values["id"]), input.Code), input)
	err := domain.JoinFieldErrors(parseErr, validationErr)
	if err == nil {
		err = h.service.CreateMachine(r, r.actor, machine)
	}
	if err != nil {
		return r.showRefusedForm(submitted, err, h.renderNewMachineForm)
	}
	if submitted.Values["chooseVenue"] == textform.TextTrue {
		return r.redirectWithNotice(buildPath("machines", machine.ID, "move"), "machines.createdInWarehouse")
	}
	return r.redirectWithNotice(buildPath("machines", machine.ID), "common.saved")
}

func (h *handler) renderNewMachineForm(r *request, f *form) error {
	if strings.TrimSpace(f.Values["id"]+f.Values["code"]) == "" {
		delete(f.fieldErrors, "id") // The id defaults to the code, so only the code is required.
	}
	view := newMachineFormView(r, f, buildPath("machines"))
	if venueID := f.Values["venueId"]; venueID != "" {
		venue, err := h.service.GetVenue(r, venueID)
		if err != nil {
			return err
		}
		view.Venue, view.CancelPath = &venue, buildPath("venues", venue.ID)
	}
	return r.renderPage(f.getStatus(), "machine_form", view)
}

func (h *handler) showMachineForm(r *request, machine domain.MachineSummary) error {
	return h.renderMachineForm(r, r.newForm(textform.FormatMachine(r.locale, machine.MachineFields)))
}

func (h *handler) updateMachine(r *request) error {
	submitted := r.parseForm()
	err := h.service.EditMachine(r, r.actor, r.Param("id"), func(stored domain.MachineFields) (domain.MachineFields, error) {
		input, err := mergeInput(submitted, textform.FormatMachine(r.locale, stored), textform.ReadMachine)
		return input.MachineFields, err
	})
	if err != nil {
		return r.showRefusedForm(submitted, err, h.renderMachineForm)
	}
	return r.redirectWithNotice(buildPath("machines", r.Param("id")), "common.saved")
}

func (h *handler) renderMachineForm(r *request, f *form) error {
	machine, err := h.getMachine(r)
	if err != nil {
		return err
	}
	view := newMachineFormView(r, f, buildPath("machines", machine.ID))
	view.Machine = &machine
	return r.renderPage(f.getStatus(), "machine_form", view)
}

func newMachineFormView(r *request, f *form, cancelPath string) machineFormView {
	return machineFormView{
		CancelPath: cancelPath,
		Form:       f,
		Kinds:      buildOptions(r.locale, "kind", domain.MachineKinds),
		Statuses:   buildOptions(r.locale, "status", domain.MachineStatuses),
	}
}
