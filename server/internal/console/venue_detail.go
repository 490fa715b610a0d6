package console

import (
	"net/http"
	"time"

	"tallyroute/server/internal/domain"
)

type venueDetailView struct {
	domain.VenueSummary
	Machines  []domain.Machine
	Statement listView[domain.StatementLine]
	// PreviousBalanceCents is the debt before the oldest line of the page.
	PreviousBalanceCents int64
	Company              domain.Company
	Now                  time.Time
}

func (h *handler) showVenue(r *request) error {
	detail, err := h.service.GetVenueDetail(r, r.Param("id"), r.getPageRequest())
	if err != nil {
		return err
	}
	view := venueDetailView{
		VenueSummary: detail.VenueSummary, Machines: detail.Machines, Statement: newListView(r, detail.Statement),
		Company: r.company, Now: h.service.GetCurrentTime(),
	}
	if lines := detail.Statement.Rows; len(lines) > 0 {
		view.PreviousBalanceCents = lines[len(lines)-1].GetPreviousBalanceCents()
	}
	return r.renderPage(http.StatusOK, "venue_detail", view)
}

func (h *handler) getVenue(r *request) (domain.Venue, error) {
	return h.service.GetVenue(r, r.Param("id"))
}

func (h *handler) newVenueActivation() activation[domain.Venue] {
	return activation[domain.Venue]{
		messagePrefix: "venues",
		getRecord:     h.getVenue,
		getLink:       func(venue domain.Venue) (string, string) { return venue.Name, buildPath("venues", venue.ID) },
		setActive: func(r *request, venue domain.Venue, isActive bool) error {
			return h.service.EditVenue(r, r.actor, venue.ID, func(input domain.VenueInput) (domain.VenueInput, error) {
				input.Active = isActive
				return input, nil
			})
		},
	}
}
