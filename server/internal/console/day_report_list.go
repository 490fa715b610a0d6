package console

import (
	"net/http"

	"tallyroute/server/internal/domain"
	"tallyroute/server/internal/locale"
)

type dayReportListView struct {
	listView[domain.DayReportDetail]
	Collectors []option
	States     []option
}

type unreportedCashView struct {
	Rows     []domain.UnreportedCash
	DayCount int
}

// cashDifference is a counted amount less the expected one, in words. Tone is a CSS class.
type cashDifference struct {
	Text, Tone string
}

func (h *handler) addDayReportRoutes(routes router) {
	routes.get("/day-reports", h.listDayReports)
	routes.get("/day-reports/-/unreported", h.listUnreportedCash)
	routes.get("/day-reports/:id", loadRecord(h.getDayReport, showDayReport))
	routes.post("/day-reports/:id", loadRecord(h.getDayReport, h.confirmDayReport))
}

func (h *handler) listDayReports(r *request) error {
	filter := domain.DayReportFilter{UserID: r.parseUserFilter(), State: domain.DayReportState(r.Query("state"))}
	page, err := h.service.ListDayReports(r, filter, r.getPageRequest())
	if err != nil {
		return err
	}
	collectors, err := h.listCollectorOptions(r)
	if err != nil {
		return err
	}
	states := buildOptions(r.locale, "dayReportState", domain.DayReportStates)
	return r.renderPage(http.StatusOK, "day_report_list", dayReportListView{newListView(r, page), collectors, states})
}

func (h *handler) listUnreportedCash(r *request) error {
	rows, err := h.service.ListUnreportedCash(r)
	if err != nil {
		return err
	}
	return r.renderPage(http.StatusOK, "unreported_cash", unreportedCashView{rows, domain.UnreportedCashDayCount})
}

func describeDifference(l *locale.Locale, cents int64) cashDifference {
	switch {
	case cents < 0:
		return cashDifference{l.Translate("difference.shortage", "Amount", l.FormatMoney(-cents)), "danger"}
	case cents > 0:
		return cashDifference{l.Translate("difference.surplus", "Amount", l.FormatMoney(cents)), "warning"}
	default:
		return cashDifference{l.Translate("difference.none"), "success"}
	}
}
