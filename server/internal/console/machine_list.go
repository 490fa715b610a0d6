package console

import (
	"net/http"
	"strings"

	"tallyroute/server/internal/domain"
	"tallyroute/server/internal/textform"
)

type machineListView struct {
	listView[domain.MachineSummary]
	Kinds     []option
	Statuses  []option
	Locations []option
	LabelsURL string
}

func (h *handler) addMachineRoutes(routes router) {
	routes.get("/machines", h.listMachines)
	routes.get("/machines/-/labels", h.showMachineLabels)
	routes.get("/machines/-/new", h.showNewMachineForm)
	routes.post("/machines/-/new", h.createMachine)
	routes.get("/machines/:id", h.showMachine)
	routes.get("/machines/:id/edit", loadRecord(h.getMachine, h.showMachineForm))
	routes.post("/machines/:id/edit", h.updateMachine)
	routes.get("/machines/:id/move", h.showMoveForm)
	routes.post("/machines/:id/move", h.moveMachine)
	routes.get("/machines/:id/meters", h.showMeterForm)
	routes.post("/machines/:id/meters", loadRecord(h.getMachine, h.correctMeters))
	h.newMachineActivation().addRoutes(routes, "/machines/:id")
	termsHandler{handler: h, entity: domain.EntityMachine, sectionName: "machines"}.addRoutes(routes)
}

func (h *handler) listMachines(r *request) error {
	page, err := h.service.ListMachines(r, readMachineFilter(r.parseForm().Values), r.getPageRequest())
	if err != nil {
		return err
	}
	return r.renderPage(http.StatusOK, "machine_list", machineListView{
		listView:  newListView(r, page),
		Kinds:     buildOptions(r.locale, "kind", domain.MachineKinds),
		Statuses:  buildOptions(r.locale, "status", domain.MachineStatuses),
		Locations: buildOptions(r.locale, "machines.location", domain.MachineLocations),
		LabelsURL: buildLabelsURL(r),
	})
}

func readMachineFilter(values textform.Values) domain.MachineFilter {
	return domain.MachineFilter{
		Search:      values["search"],
		VenueSearch: strings.TrimSpace(values["venue"]),
		Kind:        domain.MachineKind(values["kind"]),
		Status:      domain.MachineStatus(values["status"]),
		Location:    domain.MachineLocation(values["location"]),
	}
}
