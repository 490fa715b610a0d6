package httpapi

import (
	"context"

	"github.com/gin-gonic/gin"
)

func (h *handler) LogIn(ctx context.Context, request LogInRequestObject) (LogInResponseObject, error) {
	result, err := h.service.LogIn(ctx, *request.Body, ctx.(*gin.Context).ClientIP())
	return LogIn200JSONResponse(result), err
}

func (h *handler) LogOut(ctx context.Context, _ LogOutRequestObject) (LogOutResponseObject, error) {
	return LogOut204Response{}, h.service.LogOut(ctx, getToken(ctx))
}
