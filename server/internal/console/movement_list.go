package console

import (
	"net/http"

	"tallyroute/server/internal/domain"
)

type movementListView struct {
	listView[domain.MovementSummary]
	State  domain.MovementState
	States []domain.MovementState
}

func (h *handler) addMovementRoutes(routes router) {
	routes.get("/movements", h.listMovements)
	routes.post("/movements/:id/apply", loadRecord(h.getMovement, h.applyMovement))
	routes.get("/movements/:id/cancel", loadRecord(h.getMovement, confirmMovementCancellation))
	routes.post("/movements/:id/cancel", loadRecord(h.getMovement, h.cancelMovement))
}

func (h *handler) listMovements(r *request) error {
	state := getQueryChoice(r, "state", domain.MovementStates)
	page, err := h.service.ListMovements(r, state, r.getPageRequest())
	if err != nil {
		return err
	}
	return r.renderPage(http.StatusOK, "movement_list", movementListView{newListView(r, page), state, domain.MovementStates})
}

func (h *handler) getMovement(r *request) (domain.MovementSummary, error) {
	id, err := r.parseUUIDParam("id")
	if err != nil {
		return domain.MovementSummary{}, err
	}
	return h.service.GetMovement(r, id)
}

func (h *handler) applyMovement(r *request, movement domain.MovementSummary) error {
	err := h.service.ApplyListedMovement(r, r.actor, movement.ID, readMachineMove(r.parseForm()))
	if domain.GetErrorCode(err) == domain.CodeStateConflict {
		return r.redirectToRefreshedList(buildPath("movements"))
	}
	if err != nil {
		return err
	}
	return r.redirectWithNotice(buildPath("movements"), "movements.apply.done", "Name", movement.MachineCode)
}

func confirmMovementCancellation(r *request, movement domain.MovementSummary) error {
	return r.renderConfirmation(confirmationView{
		MessagePrefix: "movements.cancel", Name: movement.MachineCode, CancelPath: buildPath("movements"), IsDestructive: true,
	})
}

func (h *handler) cancelMovement(r *request, movement domain.MovementSummary) error {
	if _, err := h.service.CancelMovement(r, r.actor, movement.ID); err != nil {
		return err
	}
	return r.redirectWithNotice(buildPath("movements"), "movements.cancel.done", "Name", movement.MachineCode)
}
