package console

import (
	"strconv"
	"strings"

	"tallyroute/server/internal/domain"
	"tallyroute/server/internal/textform"
)

type venueFormView struct {
	VenueID      string // Empty for a new venue.
	Form         *form
	TaxBases     []option
	TaxRemitters []option
}

func showNewVenueForm(r *request) error {
	return renderVenueForm(r, r.newForm(textform.Values{
		"visitIntervalDays": strconv.Itoa(domain.DefaultVisitIntervalDays), "active": textform.TextTrue,
	}))
}

func (h *handler) createVenue(r *request) error {
	submitted := r.parseForm()
	id := strings.TrimSpace(submitted.Values["id"])
	input, parseErr := readInput(submitted, textform.ReadVenue)
	venue, validationErr := domain.NewVenue(id, input)
	err := domain.JoinFieldErrors(parseErr, validationErr)
	if err == nil {
		err = h.service.CreateVenue(r, r.actor, venue)
	}
	return finishVenueForm(r, submitted, id, err)
}

func (h *handler) showVenueForm(r *request, venue domain.Venue) error {
	return renderVenueForm(r, r.newForm(textform.FormatVenue(r.locale, venue.VenueInput)))
}

func (h *handler) updateVenue(r *request) error {
	submitted := r.parseForm()
	err := h.service.EditVenue(r, r.actor, r.Param("id"), func(stored domain.VenueInput) (domain.VenueInput, error) {
		return mergeInput(submitted, textform.FormatVenue(r.locale, stored), textform.ReadVenue)
	})
	return finishVenueForm(r, submitted, r.Param("id"), err)
}

func finishVenueForm(r *request, submitted *form, venueID string, err error) error {
	if err != nil {
		return r.showRefusedForm(submitted, err, renderVenueForm)
	}
	return r.redirectWithNotice(buildPath("venues", venueID), "common.saved")
}

func renderVenueForm(r *request, f *form) error {
	return r.renderPage(f.getStatus(), "venue_form", venueFormView{
		VenueID:      r.Param("id"),
		Form:         f,
		TaxBases:     buildOptions(r.locale, "taxBasis", domain.TaxBases),
		TaxRemitters: buildOptions(r.locale, "taxRemitter", domain.TaxRemitters),
	})
}
