package console

import (
	"net/http"

	"tallyroute/server/internal/domain"
)

type venueListView struct {
	listView[domain.VenueSummary]
	Statuses []option
}

func (h *handler) addVenueRoutes(routes router) {
	routes.get("/venues", h.listVenues)
	// No id starts with "-", so these paths cannot hide a venue.
	routes.get("/venues/-/new", showNewVenueForm)
	routes.post("/venues/-/new", h.createVenue)
	routes.get("/venues/:id/edit", h.showVenueForm)
	routes.post("/venues/:id/edit", h.updateVenue)
}

func (h *handler) listVenues(r *request) error {
	values := r.parseForm().Values
	filter := domain.VenueFilter{Search: values["search"], Status: domain.VenueStatus(values["status"])}
	page, err := h.service.ListVenues(r, filter, r.getPageRequest())
	if err != nil {
		return err
	}
	view := venueListView{newListView(r, page), buildOptions(r.locale, "status", domain.VenueStatuses)}
	return r.renderPage(http.StatusOK, "venue_list", view)
}
