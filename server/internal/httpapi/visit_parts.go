package httpapi

import (
	"io"
	"mime/multipart"
	"strings"

	"github.com/google/uuid"

	"tallyroute/server/internal/domain"
)

// readVisitParts streams the body of POST /visits, whose parts can come in any order.
// It skips unknown parts, and keeps only enough of an oversized photo to show that it is too large.
func readVisitParts(reader *multipart.Reader) (visitJSON []byte, photos map[uuid.UUID][]byte, err error) {
	photos = map[uuid.UUID][]byte{}
	visitPartCount := 0
	for {
		part, err := reader.NextPart()
		if err == io.EOF { //nolint:errorlint // A wrapped io.EOF means that the body is truncated.
			break
		}
		if err != nil {
			return nil, nil, convertRequestError(err)
		}
		if part.FormName() == "visit" {
			visitPartCount++
			visitJSON, err = io.ReadAll(part)
		} else if photoID, isPhoto := parsePhotoID(part); isPhoto {
			photos[photoID], err = io.ReadAll(io.LimitReader(part, domain.MaxPhotoBytes+1))
		}
		if err != nil {
			return nil, nil, convertRequestError(err)
		}
	}
	if visitPartCount != 1 {
		return nil, nil, domain.Errorf(domain.CodeMalformedRequest, `the body has %d parts named "visit", expected 1`, visitPartCount)
	}
	return visitJSON, photos, nil
}

func parsePhotoID(part *multipart.Part) (photoID uuid.UUID, isPhoto bool) {
	photoID, err := uuid.Parse(strings.TrimSuffix(part.FileName(), ".jpg"))
	return photoID, err == nil && part.FormName() == "photos"
}
