package httpapi

import (
	"context"
)

func (h *handler) PutCompany(ctx context.Context, request PutCompanyRequestObject) (PutCompanyResponseObject, error) {
	company, err := h.service.PutCompany(ctx, getActor(ctx), *request.Body)
	return PutCompany200JSONResponse(company), err
}
