package httpapi

import (
	"bytes"
	"context"
)

func (h *handler) GetPhoto(ctx context.Context, request GetPhotoRequestObject) (GetPhotoResponseObject, error) {
	photo, err := h.service.GetPhoto(ctx, getActor(ctx), request.ID)
	return GetPhoto200ImageJpegResponse{Body: bytes.NewReader(photo.Content), ContentLength: int64(len(photo.Content))}, err
}
