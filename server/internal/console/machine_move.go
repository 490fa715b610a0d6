package console

import (
	"slices"

	"tallyroute/server/internal/domain"
)

const (
	maxDestinationCount = 9
	// warehouseLocation stands for a nil venue id in a form. No id starts with "-".
	warehouseLocation = "-"
)

type moveFormView struct {
	Machine       domain.MachineSummary
	Form          *form
	Destinations  []option
	HasNoMatch    bool
	HasMoreVenues bool
}

func (h *handler) showMoveForm(r *request) error {
	return h.renderMoveForm(r, r.parseForm())
}

func (h *handler) moveMachine(r *request) error {
	submitted := r.parseForm()
	if submitted.Values["venueId"] == "" {
		var validator domain.Validator
		addMissingSelection(&validator, "venueId")
		return r.showRefusedForm(submitted, validator.Err(), h.renderMoveForm)
	}
	if err := h.service.MoveMachine(r, r.actor, r.Param("id"), readMachineMove(submitted)); err != nil {
		return r.showRefusedForm(submitted, err, h.renderMoveForm)
	}
	return r.redirectWithNotice(buildPath("machines", r.Param("id")), "machines.move.done")
}

func (h *handler) renderMoveForm(r *request, f *form) error {
	machine, err := h.getMachine(r)
	if err != nil {
		return err
	}
	filter := domain.VenueFilter{Search: f.Values["search"], Status: domain.VenueActive}
	venues, err := h.service.ListVenues(r, filter, domain.PageRequest{Number: 1, Size: maxDestinationCount})
	if err != nil {
		return err
	}
	return r.renderPage(f.getStatus(), "machine_move", moveFormView{
		Machine: machine, Form: f,
		Destinations: listDestinations(r, machine.VenueID, venues.Rows),
		HasNoMatch:   len(venues.Rows) == 0, HasMoreVenues: venues.HasNext,
	})
}

// listDestinations returns venues and the warehouse, without the machine's own location.
func listDestinations(r *request, originVenueID *string, venues []domain.VenueSummary) []option {
	var destinations []option
	for _, venue := range venues {
		destinations = append(destinations, option{Value: venue.ID, Label: venue.Name, Hint: joinTexts(venue.Town, venue.ID)})
	}
	destinations = append(destinations, option{
		Value: warehouseLocation, Label: r.locale.Translate("machines.warehouse"), Hint: r.locale.Translate("machines.move.warehouseHint"),
	})
	return slices.DeleteFunc(destinations, func(destination option) bool { return destination.Value == formatLocation(originVenueID) })
}

func readMachineMove(submitted *form) domain.MachineMove {
	return domain.MachineMove{
		OriginVenueID: parseLocation(submitted.Values["origin"]), DestinationVenueID: parseLocation(submitted.Values["venueId"]),
	}
}

func formatLocation(venueID *string) string {
	if venueID == nil {
		return warehouseLocation
	}
	return *venueID
}

func parseLocation(location string) (venueID *string) {
	if location == warehouseLocation {
		return nil
	}
	return &location
}
