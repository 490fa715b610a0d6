package console

import (
	"net/http"
	"time"

	"tallyroute/server/internal/domain"
	"tallyroute/server/internal/export"
	"tallyroute/server/internal/locale"
	"tallyroute/server/internal/textform"
)

const (
	reportsPath = rootPath + "/reports"

	reportPageSize = 25
	// printPageSize is the page size with "print=true". A browser cannot lay out many more rows.
	printPageSize = 5000
)

type reportView struct {
	listView[domain.ReportRow]
	domain.ReportRequest
	PeriodView periodView
	Company    domain.Company
	Now        time.Time
	Groupings  []chip
	Totals     domain.ReportAmounts
	Summary    []amountSection
	Tables     []reportTableView
	PrintURL   string // empty when the page itself is the one to print
}

// reportTableView has no Totals for a table whose rows do not add up to anything.
type reportTableView struct {
	Name    string
	Headers []reportCellView
	Rows    []reportRowView
	Totals  []reportCellView
}

type reportRowView struct {
	rowHeading
	Cells []reportCellView
}

type reportCellView struct {
	Text     string
	IsNumber bool
}

func (h *handler) addReportRoutes(routes router) {
	routes.get("/reports", h.showReport)
	routes.get("/reports/export.csv", h.exportReport(reportExport.writeCSV))
	routes.get("/reports/export.xlsx", h.exportReport(reportExport.writeXLSX))
}

func (h *handler) parseReportRequest(r *request) (domain.ReportRequest, periodView) {
	period := h.parsePeriod(r, presetThisMonth, presetToday, presetSevenDays, presetThisMonth, presetLastMonth)
	return domain.ReportRequest{Grouping: getQueryChoice(r, "by", domain.ReportGroupings), Period: period.Period}, period
}

func (h *handler) showReport(r *request) error {
	view := reportView{Company: r.company, Now: h.service.GetCurrentTime()}
	if view.ReportRequest, view.PeriodView = h.parseReportRequest(r); view.PeriodView.Form.HasErrors() {
		return r.renderPage(http.StatusUnprocessableEntity, "report", view)
	}
	pageRequest := domain.PageRequest{Number: r.getPageRequest().Number, Size: reportPageSize}
	isForPrint := r.Query("print") == textform.TextTrue
	if isForPrint {
		pageRequest.Size = printPageSize
	}
	report, err := h.service.GetReport(r, view.ReportRequest, pageRequest)
	if err != nil {
		return err
	}

	view.listView, view.Totals = newListView(r, report.Page), report.Totals
	view.Groupings, view.Summary = r.buildGroupingChips(view.Grouping), buildReportSummary(r.locale, report.Totals)
	for _, table := range reportLayouts[view.Grouping].tables {
		view.Tables = append(view.Tables, buildReportTable(r.locale, view.ReportRequest, table, report))
	}
	if !isForPrint && (report.HasNext || pageRequest.Number > 1) {
		view.PrintURL = view.BuildURL(reportsPath) + "&print=true"
	}
	return r.renderPage(http.StatusOK, "report", view)
}

// HasFigures reports whether any total differs from 0.
func (view reportView) HasFigures() bool {
	return view.Totals != domain.ReportAmounts{}
}

// BuildURL returns path with the parameters that select the same report.
func (view reportView) BuildURL(path string) string {
	return buildPeriodURL(path, view.Period, "by", string(view.Grouping))
}

func (r *request) buildGroupingChips(current domain.ReportGrouping) []chip {
	var chips []chip
	query := r.Request.URL.Query()
	query.Del("page")
	query.Del("print")
	for _, grouping := range domain.ReportGroupings {
		query.Set("by", string(grouping))
		chips = append(chips, chip{LabelID: "reports.by." + string(grouping), URL: "?" + query.Encode(), IsCurrent: grouping == current})
	}
	return chips
}

func buildReportTable(l *locale.Locale, request domain.ReportRequest, table reportTable, report domain.Report) reportTableView {
	view := reportTableView{Name: table.name}
	for _, row := range report.Rows {
		heading := reportLayouts[request.Grouping].buildHeading(l, request.Period, row)
		view.Rows = append(view.Rows, reportRowView{heading, formatReportCells(l, table.columns, row)})
	}
	totals := formatReportCells(l, table.columns, domain.ReportRow{ReportAmounts: report.Totals})
	for index, column := range table.columns {
		view.Headers = append(view.Headers, reportCellView{l.Translate(column.labelID), totals[index].IsNumber})
	}
	if request.Grouping != domain.ReportByEntry {
		view.Totals = totals
	}
	return view
}

func formatReportCells(l *locale.Locale, columns []reportColumn, row domain.ReportRow) []reportCellView {
	cells := make([]reportCellView, len(columns))
	for index, column := range columns {
		switch value := column.getCell(l, &row).(type) {
		case string:
			cells[index] = reportCellView{Text: value}
		case export.Cents:
			cells[index] = reportCellView{Text: l.FormatMoney(int64(value)), IsNumber: true}
		default:
			cells[index] = reportCellView{Text: l.FormatNumber(value), IsNumber: true}
		}
	}
	return cells
}
