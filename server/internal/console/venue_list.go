package console

import (
	"net/http"

	"tallyroute/server/internal/domain"
	"tallyroute/server/internal/textform"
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
	routes.get("/venues/:id", h.showVenue)
	routes.get("/venues/:id/edit", loadRecord(h.getVenue, h.showVenueForm))
	routes.post("/venues/:id/edit", h.updateVenue)
	routes.get("/venues/:id/debt", h.showDebtForm)
	routes.post("/venues/:id/debt", h.adjustDebt)
	h.newVenueActivation().addRoutes(routes, "/venues/:id")
	termsHandler{handler: h, entity: domain.EntityVenue, sectionName: "venues"}.addRoutes(routes)
}

func (h *handler) listVenues(r *request) error {
	page, err := h.service.ListVenues(r, readVenueFilter(r.parseForm().Values), r.getPageRequest())
	if err != nil {
		return err
	}
	view := venueListView{newListView(r, page), buildOptions(r.locale, "status", domain.VenueStatuses)}
	return r.renderPage(http.StatusOK, "venue_list", view)
}

func readVenueFilter(values textform.Values) domain.VenueFilter {
	return domain.VenueFilter{Search: values["search"], Status: domain.VenueStatus(values["status"])}
}
