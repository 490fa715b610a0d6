package httpapi

import "context"

func (h *handler) GetMasterData(ctx context.Context, request GetMasterDataRequestObject) (GetMasterDataResponseObject, error) {
	data, err := h.service.GetMasterData(ctx, getActor(ctx), getValueOrZero(request.Params.Since))
	return GetMasterData200JSONResponse(data), err
}

func (h *handler) PutCompany(ctx context.Context, request PutCompanyRequestObject) (PutCompanyResponseObject, error) {
	company, err := h.service.PutCompany(ctx, getActor(ctx), *request.Body)
	return PutCompany200JSONResponse(company), err
}
