package console

import (
	"net/http"
	"time"

	"tallyroute/server/internal/domain"
)

type breakdownListView struct {
	listView[domain.BreakdownSummary]
	State  domain.BreakdownStatus
	States []domain.BreakdownStatus
	Now    time.Time
}

func (h *handler) addBreakdownRoutes(routes router) {
	routes.get("/breakdowns", h.listBreakdowns)
}

func (h *handler) listBreakdowns(r *request) error {
	state, filter := getQueryChoice(r, "state", domain.BreakdownStatuses), readMachineFilter(r.parseForm().Values)
	page, err := h.service.ListBreakdowns(r, state, filter, r.getPageRequest())
	if err != nil {
		return err
	}
	view := breakdownListView{newListView(r, page), state, domain.BreakdownStatuses, h.service.GetCurrentTime()}
	view.IsFiltered = filter != domain.MachineFilter{} || view.PreviousURL != "" // The state is a tab, not a filter.
	return r.renderPage(http.StatusOK, "breakdown_list", view)
}
