package httpapi

import "context"

func (h *handler) ApplyMovement(ctx context.Context, request ApplyMovementRequestObject) (ApplyMovementResponseObject, error) {
	status, err := h.service.ApplyMovement(ctx, getActor(ctx), request.ID)
	return ApplyMovement200JSONResponse(status), err
}

func (h *handler) CancelMovement(ctx context.Context, request CancelMovementRequestObject) (CancelMovementResponseObject, error) {
	status, err := h.service.CancelMovement(ctx, getActor(ctx), request.ID)
	return CancelMovement200JSONResponse(status), err
}
