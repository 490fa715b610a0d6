package httpapi

import "context"

func (h *handler) PutVenue(ctx context.Context, request PutVenueRequestObject) (PutVenueResponseObject, error) {
	venue, err := h.service.PutVenue(ctx, getActor(ctx), request.ID, *request.Body)
	return PutVenue200JSONResponse(venue), err
}

func (h *handler) AdjustDebt(ctx context.Context, request AdjustDebtRequestObject) (AdjustDebtResponseObject, error) {
	venue, err := h.service.AdjustDebt(ctx, getActor(ctx), request.ID, *request.Body)
	return AdjustDebt200JSONResponse(venue), err
}
