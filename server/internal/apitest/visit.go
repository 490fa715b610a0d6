package apitest

import (
	"bytes"
	"encoding/json"
	"fmt"
	"image"
	"image/jpeg"
	"mime/multipart"
	"net/http"
	"net/http/httptest"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"tallyroute/server/internal/domain"
)

// NewPhoto returns a small JPEG under a new id.
func (s *Server) NewPhoto() domain.Photo {
	s.t.Helper()
	var content bytes.Buffer
	require.NoError(s.t, jpeg.Encode(&content, image.NewGray(image.Rect(0, 0, 16, 12)), nil))
	return domain.Photo{ID: uuid.New(), Content: content.Bytes()}
}

// NewVisitRequest builds POST /visits. visit is encoded as JSON, unless it is a string, which is sent unchanged.
func (c *Client) NewVisitRequest(visit any, photos ...domain.Photo) *http.Request {
	t := c.server.t
	t.Helper()
	visitJSON, isEncoded := visit.(string)
	if !isEncoded {
		encoded, err := json.Marshal(visit)
		require.NoError(t, err)
		visitJSON = string(encoded)
	}

	var body bytes.Buffer
	writer := multipart.NewWriter(&body)
	require.NoError(t, writer.WriteField("visit", visitJSON))
	for _, photo := range photos {
		part, err := writer.CreateFormFile("photos", photo.ID.String()+".jpg")
		require.NoError(t, err)
		_, err = part.Write(photo.Content)
		require.NoError(t, err)
	}
	require.NoError(t, writer.Close())
	request := httptest.NewRequestWithContext(t.Context(), http.MethodPost, "/visits", &body)
	request.Header.Set("Content-Type", writer.FormDataContentType())
	return request
}

// SendVisit sends NewVisitRequest's request.
func (c *Client) SendVisit(visit any, photos ...domain.Photo) Response {
	c.server.t.Helper()
	return c.Do(c.NewVisitRequest(visit, photos...))
}

// RequireAcknowledgement requires expectedStatus from POST /visits, and returns the body.
func (r Response) RequireAcknowledgement(expectedStatus int) domain.VisitAcknowledgement {
	r.t.Helper()
	return DecodeJSON[domain.VisitAcknowledgement](r, expectedStatus)
}

// GetVisitChanges fetches the client's visits and movements without a cursor.
func (c *Client) GetVisitChanges() domain.VisitChanges {
	c.server.t.Helper()
	return DecodeJSON[domain.VisitChanges](c.Get("/visits/changes"), http.StatusOK)
}

// GetVisitChangesSince fetches the client's visits and movements changed since a cursor.
func (c *Client) GetVisitChangesSince(since time.Time) domain.VisitChanges {
	c.server.t.Helper()
	return DecodeJSON[domain.VisitChanges](c.Get("/visits/changes?since="+FormatQueryTime(since)), http.StatusOK)
}

// GetVisit fetches a visit as the office.
func (s *Server) GetVisit(id uuid.UUID) domain.VisitDetail {
	s.t.Helper()
	return DecodeJSON[domain.VisitDetail](s.Office.Get("/office/visits/"+id.String()), http.StatusOK)
}

// ListVisits fetches one page as the office. query has no leading question mark.
func (s *Server) ListVisits(query string) domain.VisitPage {
	s.t.Helper()
	return DecodeJSON[domain.VisitPage](s.Office.Get("/office/visits?"+query), http.StatusOK)
}

// RejectVisit rejects visit's revision with the reason "Check the meters".
func (s *Server) RejectVisit(visit domain.Visit) domain.VisitDetail {
	s.t.Helper()
	request := domain.RejectRequest{Revision: visit.Revision, Reason: "Check the meters"}
	return DecodeJSON[domain.VisitDetail](s.Office.Post(fmt.Sprintf("/office/visits/%s/reject", visit.ID), request), http.StatusOK)
}

// VoidVisit voids visit's revision with the reason "Entered twice".
func (s *Server) VoidVisit(visit domain.Visit, keepCashEntries bool) domain.VisitDetail {
	s.t.Helper()
	request := domain.VoidRequest{
		RejectRequest: domain.RejectRequest{Revision: visit.Revision, Reason: "Entered twice"}, KeepCashEntries: keepCashEntries,
	}
	return DecodeJSON[domain.VisitDetail](s.Office.Post(fmt.Sprintf("/office/visits/%s/void", visit.ID), request), http.StatusOK)
}

// ApplyMovement applies a movement as the office.
func (s *Server) ApplyMovement(id uuid.UUID) {
	s.t.Helper()
	s.Office.Post(fmt.Sprintf("/office/movements/%s/apply", id), nil).RequireStatus(http.StatusOK)
}

// CancelMovement cancels a movement as the office.
func (s *Server) CancelMovement(id uuid.UUID) {
	s.t.Helper()
	s.Office.Post(fmt.Sprintf("/office/movements/%s/cancel", id), nil).RequireStatus(http.StatusOK)
}
