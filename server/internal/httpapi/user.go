package httpapi

import (
	"context"
)

func (h *handler) CreateUser(ctx context.Context, request CreateUserRequestObject) (CreateUserResponseObject, error) {
	user, err := h.service.CreateUser(ctx, getActor(ctx), *request.Body)
	return CreateUser201JSONResponse(user), err
}
