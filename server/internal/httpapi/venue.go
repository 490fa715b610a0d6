package httpapi

import "context"

func (h *handler) PutVenue(ctx context.Context, request PutVenueRequestObject) (PutVenueResponseObject, error) {
	venue, err := h.service.PutVenue(ctx, getActor(ctx), request.ID, *request.Body)
	return PutVenue200JSONResponse(venue), err
}
