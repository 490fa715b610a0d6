// Package console serves the office's HTML pages under /console.
package console

import (
	"embed"
	"log/slog"
	"net/http"

	"github.com/gin-gonic/gin"

	"tallyroute/server/internal/service"
)

const (
	rootPath              = "/console"
	contentSecurityPolicy = "default-src 'self'; object-src 'none'; base-uri 'none'; form-action 'self'; frame-ancestors 'none'"
)

//go:embed static
var staticFiles embed.FS

// sections is the main menu. A section's label is the message "nav.<Name>", and its icon has the id Name.
var sections = []section{
	{"overview", "/console/overview"},
	{"visits", "/console/visits"},
	{"dayReports", "/console/day-reports"},
	{"venues", "/console/venues"},
	{"machines", "/console/machines"},
	{"movements", "/console/movements"},
	{"breakdowns", "/console/breakdowns"},
	{"reports", "/console/reports"},
	{"import", "/console/import"},
	{"users", "/console/users"},
	{"audit", "/console/audit"},
	{"company", "/console/company"},
}

type section struct {
	Name string
	Path string
}

type handler struct {
	service   *service.Service
	logger    *slog.Logger
	templates templateCache
}

// Register adds the console's routes to engine.
func Register(engine *gin.Engine, services *service.Service, logger *slog.Logger) {
	h := &handler{service: services, logger: logger}
	group := engine.Group(rootPath, setSecurityHeaders)
	group.GET("/static/:name", serveStaticFile)
	h.addSessionRoutes(router{handler: h, group: group, maxBodyBytes: maxFormBytes, isPublic: true})

	office := router{handler: h, group: group, maxBodyBytes: maxFormBytes}
	office.get("", func(r *request) error { return r.redirect("/console/overview") })
	h.addOverviewRoutes(office)
	h.addVisitRoutes(office)
	h.addDayReportRoutes(office)
	h.addVenueRoutes(office)
	h.addMachineRoutes(office)
	h.addMovementRoutes(office)
	h.addBreakdownRoutes(office)
	h.addReportRoutes(office)
	h.addImportRoutes(office)
	h.addUserRoutes(office)
	h.addDeviceRoutes(office)
	h.addAuditRoutes(office)
	h.addCompanyRoutes(office)
}

// NewNotFoundHandler answers an unknown path under /console with an HTML page, and ignores other paths.
func NewNotFoundHandler(services *service.Service, logger *slog.Logger) gin.HandlerFunc {
	office := router{handler: &handler{service: services, logger: logger}, maxBodyBytes: maxFormBytes}
	showNotFound := office.adaptHandler(func(r *request) error { return r.newNotFoundError() })
	return func(c *gin.Context) {
		if isConsolePath(c.Request.URL.Path) {
			setSecurityHeaders(c)
			showNotFound(c)
			c.Abort()
		}
	}
}

func setSecurityHeaders(c *gin.Context) {
	c.Header("Content-Security-Policy", contentSecurityPolicy)
	c.Header("Referrer-Policy", "same-origin")
}

func serveStaticFile(c *gin.Context) {
	c.Header("Cache-Control", "max-age=300")
	http.ServeFileFS(c.Writer, c.Request, staticFiles, "static/"+c.Param("name"))
}
