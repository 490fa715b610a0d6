package console

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"tallyroute/server/internal/domain"
)

const maxFormBytes = 1 << 20

var crossOriginProtection = http.NewCrossOriginProtection()

// pageHandler writes a response, or returns the error to show as an error page.
type pageHandler func(r *request) error

// loadRecord returns a pageHandler that passes the result of getRecord to handle.
func loadRecord[Record any](getRecord func(*request) (Record, error), handle func(*request, Record) error) pageHandler {
	return func(r *request) error {
		record, err := getRecord(r)
		if err != nil {
			return err
		}
		return handle(r, record)
	}
}

// router registers pageHandlers. Unless isPublic is set, they require an office user's session.
type router struct {
	handler      *handler
	group        *gin.RouterGroup
	maxBodyBytes int64
	isPublic     bool
}

func (routes router) get(path string, handle pageHandler) {
	routes.group.GET(path, routes.adaptHandler(handle))
}

func (routes router) post(path string, handle pageHandler) {
	routes.group.POST(path, routes.adaptHandler(handle))
}

func (routes router) adaptHandler(handle pageHandler) gin.HandlerFunc {
	return func(c *gin.Context) {
		r := &request{Context: c, ctx: c.Request.Context(), templates: &routes.handler.templates}
		err := routes.prepareRequest(r)
		if err == nil {
			err = handle(r)
		}
		if err != nil {
			routes.handler.showError(r, err)
		}
	}
}

func (routes router) prepareRequest(r *request) (err error) {
	if r.company, err = routes.handler.service.GetCompany(r); err != nil {
		return err
	}
	if err := r.selectLocale(r.company); err != nil {
		return err
	}
	if err := crossOriginProtection.Check(r.Request); err != nil {
		return domain.Errorf(domain.CodeForbidden, "%v", err)
	}
	if !routes.isPublic {
		if r.actor, err = routes.handler.service.AuthenticateBrowser(r, r.readCookie(sessionCookie)); err != nil {
			return err
		}
	}
	if !domain.IsStorableText(r.Request.URL.Path) {
		return r.newNotFoundError()
	}
	return r.parseBody(routes.maxBodyBytes)
}

// parseBody fills Request.Form. It leaves a multipart body unread.
func (r *request) parseBody(maxBytes int64) error {
	r.Request.Body = http.MaxBytesReader(r.Writer, r.Request.Body, maxBytes)
	if err := r.Request.ParseForm(); err != nil {
		return domain.Errorf(domain.CodeMalformedRequest, "parse form: %v", err)
	}
	return nil
}
