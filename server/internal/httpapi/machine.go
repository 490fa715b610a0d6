package httpapi

import "context"

func (h *handler) PutMachine(ctx context.Context, request PutMachineRequestObject) (PutMachineResponseObject, error) {
	machine, err := h.service.PutMachine(ctx, getActor(ctx), request.ID, *request.Body)
	return PutMachine200JSONResponse(machine), err
}

func (h *handler) CorrectMeters(ctx context.Context, request CorrectMetersRequestObject) (CorrectMetersResponseObject, error) {
	machine, err := h.service.CorrectMeters(ctx, getActor(ctx), request.ID, *request.Body)
	return CorrectMeters200JSONResponse(machine), err
}
