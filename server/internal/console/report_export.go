package console

import (
	"errors"
	"fmt"
	"net/http"
	"path"
	"time"

	"tallyroute/server/internal/domain"
	"tallyroute/server/internal/export"
)

var exportContentTypes = map[string]string{
	".csv":  "text/csv; charset=utf-8",
	".xlsx": "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
}

// reportExport is one download. As an io.Writer, it is the response body.
type reportExport struct {
	handler *handler
	request *request
	report  domain.ReportRequest
	columns []reportColumn
}

func (h *handler) exportReport(writeFile func(reportExport) error) pageHandler {
	return func(r *request) error {
		report, period := h.parseReportRequest(r)
		if period.Form.HasErrors() {
			return r.redirect(reportsPath + "?" + r.Request.URL.Query().Encode())
		}
		err := writeFile(reportExport{h, r, report, reportLayouts[report.Grouping].listExportColumns()})
		if err == nil || !r.Writer.Written() {
			return err
		}
		// An expired deadline breaks the connection, so that a partial file cannot pass for a whole one.
		abortErr := http.NewResponseController(r.Writer).SetWriteDeadline(time.Unix(0, 0))
		h.logger.ErrorContext(r, "export failed", "route", r.FullPath(), "error", errors.Join(err, abortErr))
		return nil
	}
}

// Write sends the headers with the first bytes, so that an earlier error can still be shown as a page.
func (e reportExport) Write(content []byte) (int, error) {
	if r := e.request; !r.Writer.Written() {
		extension, days := path.Ext(r.FullPath()), encodePeriod(e.report.Period)
		r.Header("Content-Type", exportContentTypes[extension])
		r.Header("Content-Disposition",
			fmt.Sprintf(`attachment; filename="tallyroute_%s_%s_%s%s"`, e.report.Grouping, days.Get("from"), days.Get("to"), extension))
	}
	return e.request.Writer.Write(content)
}

func (e reportExport) writeCSV() error {
	writer, err := export.NewCSVWriter(e, e.request.locale.GetDecimalSeparator(), e.listHeaders())
	if err != nil {
		return err
	}
	if _, err := e.streamRows(writer.WriteRow); err != nil {
		return err
	}
	return writer.Flush()
}

func (e reportExport) writeXLSX() (err error) {
	workbook, err := export.NewWorkbook()
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, workbook.Close()) }()

	if err := workbook.AddSheet(e.request.locale.Translate("reports.by."+string(e.report.Grouping)), e.listHeaders()); err != nil {
		return err
	}
	totals, err := e.streamRows(workbook.WriteRow)
	if err != nil {
		return err
	}
	if err := e.addSummarySheet(workbook, totals); err != nil {
		return err
	}
	return workbook.WriteFile(e)
}

func (e reportExport) addSummarySheet(workbook *export.Workbook, totals domain.ReportAmounts) error {
	l, company := e.request.locale, e.request.company
	if err := workbook.AddSheet(l.Translate("reports.summary"), []string{company.Name, formatPeriod(l, e.report.Period), company.Currency}); err != nil {
		return err
	}
	for _, section := range buildReportSummary(l, totals) {
		for _, line := range section.Lines {
			if err := workbook.WriteRow([]any{section.Title, line.Label, export.Cents(line.Cents)}); err != nil {
				return err
			}
		}
	}
	return nil
}

func (e reportExport) streamRows(writeRow func(cells []any) error) (domain.ReportAmounts, error) {
	cells := make([]any, len(e.columns))
	return e.handler.service.StreamReport(e.request, e.report, func(row domain.ReportRow) error {
		for index, column := range e.columns {
			cells[index] = column.getCell(e.request.locale, &row)
		}
		return writeRow(cells)
	})
}

func (e reportExport) listHeaders() []string {
	headers := make([]string, len(e.columns))
	for index, column := range e.columns {
		headers[index] = e.request.locale.Translate(column.labelID)
	}
	return headers
}
