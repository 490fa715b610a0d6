package console

import (
	"time"

	"tallyroute/server/internal/domain"
)

type venueDetailView struct {
	domain.VenueSummary
	domain.StatementFilter
	Machines  []domain.Machine
	Statement listView[domain.StatementLine]
	// PreviousBalanceCents is the debt before the oldest line of the page.
	PreviousBalanceCents int64
	ClosingBalanceCents  int64
	Company              domain.Company
	Now                  time.Time
}

func (h *handler) showVenue(r *request) error {
	view := venueDetailView{Company: r.company, Now: h.service.GetCurrentTime()}
	values, pageRequest := r.parseForm().Values, r.getPageRequest()
	var filterErr error
	view.From, view.To, filterErr = domain.ParseDayRange(values["from"], values["to"], r.locale.Location)
	if view.HasDayRange() {
		pageRequest.Size = printPageSize
	}
	detail, err := h.service.GetVenueDetail(r, r.Param("id"), view.StatementFilter, pageRequest)
	if err != nil {
		return err
	}
	view.VenueSummary, view.Machines, view.ClosingBalanceCents = detail.VenueSummary, detail.Machines, detail.ClosingBalanceCents
	view.Statement = newListView(r, detail.Statement)
	if lines := detail.Statement.Rows; len(lines) > 0 {
		view.PreviousBalanceCents = lines[len(lines)-1].GetPreviousBalanceCents()
	}
	view.Statement.Filter.attachErrors(filterErr)
	return r.renderPage(view.Statement.Filter.getStatus(), "venue_detail", view)
}

// HasDayRange reports whether the statement has a first or a last day.
func (view venueDetailView) HasDayRange() bool {
	return view.From != nil || view.To != nil
}

// GetLastDay requires a non-nil To.
func (view venueDetailView) GetLastDay() time.Time {
	return domain.GetDayStart(*view.To, -1)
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
