package console

import (
	"net/http"

	"tallyroute/server/internal/domain"
)

type machineDetailView struct {
	domain.MachineSummary
	UnitValueCents int64
	History        listView[domain.MachineEvent]
}

func (h *handler) showMachine(r *request) error {
	detail, err := h.service.GetMachineDetail(r, r.Param("id"), r.getPageRequest())
	if err != nil {
		return err
	}
	return r.renderPage(http.StatusOK, "machine_detail", machineDetailView{
		MachineSummary: detail.MachineSummary,
		UnitValueCents: domain.ConvertUnitsToCents(1, detail.MeterMultiplier),
		History:        newListView(r, detail.History),
	})
}

func (h *handler) getMachine(r *request) (domain.MachineSummary, error) {
	return h.service.GetMachine(r, r.Param("id"))
}

func (h *handler) newMachineActivation() activation[domain.MachineSummary] {
	return activation[domain.MachineSummary]{
		messagePrefix: "machines",
		getRecord:     h.getMachine,
		getLink: func(machine domain.MachineSummary) (string, string) {
			return machine.Code, buildPath("machines", machine.ID)
		},
		setActive: func(r *request, machine domain.MachineSummary, isActive bool) error {
			return h.service.SetMachineActive(r, r.actor, machine.ID, isActive)
		},
	}
}
