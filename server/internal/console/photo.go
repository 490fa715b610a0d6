package console

import (
	"net/http"
	"slices"

	"github.com/google/uuid"
)

// photoView is the data of the "photo" template. Path is empty when there is no photo to show.
type photoView struct {
	Path      string
	Subject   string
	IsMissing bool
}

// GetPhoto describes the photo of a reading or a cash operation. photoID is nil when none was taken.
func (view visitDetailView) GetPhoto(photoID *uuid.UUID, subject string) photoView {
	if photoID == nil || slices.Contains(view.MissingPhotoIDs, *photoID) {
		return photoView{IsMissing: photoID != nil}
	}
	return photoView{Path: buildPath("photos", photoID.String()), Subject: subject}
}

func (h *handler) servePhoto(r *request) error {
	id, err := r.parseUUIDParam("id")
	if err != nil {
		return err
	}
	photo, err := h.service.GetPhoto(r, r.actor, id)
	if err != nil {
		return err
	}
	r.Data(http.StatusOK, "image/jpeg", photo.Content)
	return nil
}
