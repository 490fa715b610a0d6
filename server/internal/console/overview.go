package console

import (
	"net/http"
	"net/netip"
	"net/url"

	"tallyroute/server/internal/domain"
)

const latestVisitCount = 5

type overviewView struct {
	domain.Overview
	PeriodView     periodView
	Chart          weekChart
	AttentionItems []attentionItem
	LatestVisits   []visitRowView
	ServerURL      *url.URL // the address that collectors type into the app
}

// setupStep has the messages "setup.<Name>.title", ".text" and ".action".
type setupStep struct {
	Name         string
	IsDone       bool
	Path         string
	IsImportable bool
}

func (h *handler) addOverviewRoutes(routes router) {
	routes.get("/overview", h.showOverview)
}

func (h *handler) showOverview(r *request) (err error) {
	view := overviewView{
		PeriodView: h.parsePeriod(r, presetSevenDays, presetToday, presetSevenDays, presetThisMonth), ServerURL: r.getServerURL(),
	}
	if view.PeriodView.Form.HasErrors() {
		return r.renderPage(http.StatusUnprocessableEntity, "overview", view)
	}
	if view.Overview, err = h.service.GetOverview(r, view.PeriodView.Period); err != nil {
		return err
	}
	if !view.Setup.HasVisit && len(view.Attention.FailedSubmissions.Rows) == 0 {
		return r.renderPage(http.StatusOK, "setup", view)
	}

	latest, err := h.loadVisitRows(r, domain.VisitFilter{}, domain.PageRequest{Number: 1, Size: latestVisitCount})
	if err != nil {
		return err
	}
	view.AttentionItems = attentionFormatter{r.locale, h.service.GetCurrentTime()}.listItems(view.Attention)
	view.LatestVisits, view.Chart = latest.Rows, buildWeekChart(r.locale, view.WeeklyNets)
	return r.renderPage(http.StatusOK, "overview", view)
}

// BuildReportURL returns the report of the overview's period.
func (view overviewView) BuildReportURL(grouping domain.ReportGrouping) string {
	return buildPeriodURL(reportsPath, view.PeriodView.Period, "by", string(grouping))
}

// ListSetupSteps returns the steps that are taken in the console. A step's icon has the id Name.
func (view overviewView) ListSetupSteps() []setupStep {
	return []setupStep{
		{Name: "company", IsDone: view.Setup.HasCompanyName, Path: buildPath("company")},
		{Name: "venues", IsDone: view.Setup.HasVenue, Path: buildPath("venues", "-", "new"), IsImportable: true},
		{Name: "machines", IsDone: view.Setup.HasMachine, Path: buildPath("machines", "-", "new"), IsImportable: true},
		{Name: "users", IsDone: view.Setup.HasCollector, Path: buildPath("users", "-", "new")},
	}
}

// IsServerURLLoopback reports whether ServerURL works on this computer only.
func (view overviewView) IsServerURLLoopback() bool {
	address, err := netip.ParseAddr(view.ServerURL.Hostname())
	return view.ServerURL.Hostname() == "localhost" || (err == nil && address.IsLoopback())
}

// getServerURL is for display only, since the client chooses both headers.
func (r *request) getServerURL() *url.URL {
	if r.Request.TLS != nil || r.GetHeader("X-Forwarded-Proto") == "https" {
		return &url.URL{Scheme: "https", Host: r.Request.Host}
	}
	return &url.URL{Scheme: "http", Host: r.Request.Host}
}
