package console

import (
	"tallyroute/server/internal/domain"
	"tallyroute/server/internal/textform"
)

type visitListView struct {
	listView[visitRowView]
	States          []option
	Collectors      []option
	VenueName       string // of the "venueId" filter
	HasOpenFailures bool
}

// visitRowView is one row of the "visitTable" template. Its flag fields cover the unreviewed flags only.
type visitRowView struct {
	domain.VisitSummary
	ClosedText     string
	MainFlag       *flagView
	OtherFlagCount int
}

func (h *handler) addVisitRoutes(routes router) {
	routes.get("/visits", h.listVisits)
	routes.get("/visits/-/failed", h.listFailedSubmissions)
	routes.get("/visits/-/failed/:id", h.showFailedSubmission)
	routes.post("/visits/-/failed/:id/dismiss", h.dismissFailedSubmission)
	routes.get("/visits/:id", h.showVisit)
	routes.post("/visits/:id/flags/:flagId/review", h.reviewFlag)
	routes.get("/visits/:id/reject", h.showReviewForm(domain.ActionReject))
	routes.post("/visits/:id/reject", h.rejectVisit)
	routes.get("/visits/:id/void", h.showReviewForm(domain.ActionVoid))
	routes.post("/visits/:id/void", h.voidVisit)
	routes.get("/photos/:id", h.servePhoto)
}

func (h *handler) listVisits(r *request) error {
	filter, filterErr := parseVisitFilter(r)
	var page domain.Page[visitRowView]
	var err error
	if filterErr == nil {
		if page, err = h.loadVisitRows(r, filter, r.getPageRequest()); err != nil {
			return err
		}
	}
	view := visitListView{listView: newListView(r, page), States: buildOptions(r.locale, "visitState", domain.VisitStates)}
	if err := h.loadVisitFilterNames(r, &view); err != nil {
		return err
	}
	failures, err := h.service.ListFailedSubmissions(r, domain.FailedSubmissionFilter{}, domain.PageRequest{Number: 1, Size: 1})
	if err != nil {
		return err
	}
	view.HasOpenFailures = len(failures.Rows) > 0
	view.Filter.attachErrors(filterErr)
	return r.renderPage(view.Filter.getStatus(), "visit_list", view)
}

func parseVisitFilter(r *request) (filter domain.VisitFilter, err error) {
	values := r.parseForm().Values
	filter = domain.VisitFilter{
		VenueID: values["venueId"], UserID: r.parseUserFilter(), State: domain.VisitState(values["state"]),
		Flagged: values["flagged"] == textform.TextTrue, Search: values["search"],
	}
	filter.From, filter.To, err = domain.ParseDayRange(values["from"], values["to"], r.locale.Location)
	return filter, err
}

func (h *handler) loadVisitFilterNames(r *request, view *visitListView) (err error) {
	if view.Collectors, err = h.listCollectorOptions(r); err != nil {
		return err
	}
	if venueID := view.Filter.Values["venueId"]; venueID != "" {
		venue, err := h.service.GetVenue(r, venueID)
		view.VenueName = venue.Name
		return err
	}
	return nil
}

func (h *handler) loadVisitRows(r *request, filter domain.VisitFilter, pageRequest domain.PageRequest) (domain.Page[visitRowView], error) {
	visits, err := h.service.ListVisitPage(r, filter, pageRequest)
	page := domain.Page[visitRowView]{HasNext: visits.HasNext}
	for _, visit := range visits.Rows {
		row := visitRowView{VisitSummary: visit, ClosedText: r.locale.FormatRecentTime(visit.EffectiveAt, h.service.GetCurrentTime())}
		if flags := listOpenFlags(visit.Flags); len(flags) > 0 {
			row.MainFlag, row.OtherFlagCount = new(describeFlag(r.locale, domain.DisplayNames{}, flags[0])), len(flags)-1
		}
		page.Rows = append(page.Rows, row)
	}
	return page, err
}
