package domain

import (
	"bytes"
	"slices"

	"github.com/google/uuid"
)

// MaxPhotoBytes is the size limit of one photo.
const MaxPhotoBytes = 5 << 20

var jpegSignature = []byte{0xFF, 0xD8, 0xFF}

// Photo is a JPEG file that a reading or a cash operation refers to.
type Photo struct {
	ID      uuid.UUID
	VisitID uuid.UUID
	Content []byte
}

// IsAcceptablePhoto reports whether content is a JPEG file of at most MaxPhotoBytes.
func IsAcceptablePhoto(content []byte) bool {
	return len(content) <= MaxPhotoBytes && bytes.HasPrefix(content, jpegSignature)
}

// ListMissingPhotoIDs returns the distinct photos that the visit refers to, except storedPhotoIDs.
func (visit Visit) ListMissingPhotoIDs(storedPhotoIDs []uuid.UUID) []uuid.UUID {
	missingIDs := []uuid.UUID{}
	for _, reference := range visit.listPhotoReferences() {
		if !slices.Contains(storedPhotoIDs, reference.photoID) && !slices.Contains(missingIDs, reference.photoID) {
			missingIDs = append(missingIDs, reference.photoID)
		}
	}
	return missingIDs
}

// ListRefusedPhotoIDs returns the photos that the submission both refers to and carries, and that are
// unacceptable or remain in missingPhotoIDs, which happens when another visit has their id.
func (submission Submission) ListRefusedPhotoIDs(missingPhotoIDs []uuid.UUID) []uuid.UUID {
	refusedIDs := []uuid.UUID{}
	for _, photoID := range submission.Visit.ListMissingPhotoIDs(nil) {
		content, isUploaded := submission.Photos[photoID]
		if isUploaded && (!IsAcceptablePhoto(content) || slices.Contains(missingPhotoIDs, photoID)) {
			refusedIDs = append(refusedIDs, photoID)
		}
	}
	return refusedIDs
}

type photoReference struct {
	photoID   uuid.UUID
	machineID *string
}

func (visit Visit) listPhotoReferences() []photoReference {
	var references []photoReference
	for _, reading := range visit.Readings {
		if reading.PhotoID != nil {
			references = append(references, photoReference{*reading.PhotoID, new(reading.MachineID)})
		}
	}
	for _, cashOp := range visit.CashOps {
		if cashOp.PhotoID != nil {
			references = append(references, photoReference{*cashOp.PhotoID, cashOp.MachineID})
		}
	}
	return references
}
