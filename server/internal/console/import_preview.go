package console

import (
	"net/http"

	"tallyroute/server/internal/domain"
	"tallyroute/server/internal/importer"
	"tallyroute/server/internal/service"
)

type importPreviewView struct {
	listView[importPreviewRow]
	Plan        *importer.Plan
	FileName    string
	Fingerprint string
	Outcomes    []importOutcomeFilter
}

type importPreviewRow struct {
	importer.PlannedRow
	Changes []importer.Change
}

// importOutcomeFilter selects the rows with Outcome, or all rows if it is empty.
type importOutcomeFilter struct {
	Outcome  importer.Outcome
	RowCount int
}

func (h *handler) showImportPreview(r *request, schema *importer.Schema) error {
	id, err := r.parseUUIDParam("id")
	if err != nil {
		return err
	}
	upload, plan, err := h.service.PreviewImportUpload(r, id)
	if err != nil || upload.Counts != nil {
		return finishImport(r, schema, upload, err)
	}
	page, err := buildImportPreviewPage(r, plan)
	if err != nil {
		return err
	}
	fingerprint, err := plan.CalculateFingerprint()
	if err != nil {
		return err
	}
	return r.renderPage(http.StatusOK, "import_preview", importPreviewView{
		listView: newListView(r, page), Plan: plan, FileName: upload.FileName, Fingerprint: fingerprint,
		Outcomes: []importOutcomeFilter{
			{"", len(plan.Rows)},
			{importer.OutcomeNew, plan.Counts.New},
			{importer.OutcomeChanged, plan.Counts.Changed},
			{importer.OutcomeUnchanged, plan.Counts.Unchanged},
		},
	})
}

func (h *handler) confirmImport(r *request, schema *importer.Schema) error {
	id, err := r.parseUUIDParam("id")
	if err != nil {
		return err
	}
	upload, err := h.service.ConfirmImportUpload(r, r.actor, service.ImportConfirmation{
		UploadID: id, Fingerprint: r.PostForm("fingerprint"), OpeningDebtReason: r.locale.Translate("field.openingDebt"),
	})
	if domain.GetErrorCode(err) == domain.CodeStateConflict {
		return r.redirectToRefreshedList(r.Request.URL.EscapedPath())
	}
	return finishImport(r, schema, upload, err)
}

// finishImport reports the counts of an imported upload, or else err.
func finishImport(r *request, schema *importer.Schema, upload domain.ImportUpload, err error) error {
	if domain.GetErrorCode(err) == domain.CodeNotFound {
		return renderImportUpload(r, http.StatusNotFound, schema, r.locale.Translate("import.expired"))
	}
	if err != nil {
		return err
	}
	return r.redirectWithNotice(buildPath(upload.SchemaName), "import.done",
		"New", r.locale.FormatNumber(upload.Counts.New),
		"Changed", r.locale.FormatNumber(upload.Counts.Changed),
		"Unchanged", r.locale.FormatNumber(upload.Counts.Unchanged))
}

// buildImportPreviewPage formats the rows that the "outcome" and "page" parameters select.
func buildImportPreviewPage(r *request, plan *importer.Plan) (domain.Page[importPreviewRow], error) {
	var page domain.Page[importPreviewRow]
	outcome, pageRequest := importer.Outcome(r.Query("outcome")), r.getPageRequest()
	skipCount := (pageRequest.Number - 1) * pageRequest.Size
	for _, row := range plan.Rows {
		if outcome != "" && row.Outcome != outcome {
			continue
		}
		if skipCount--; skipCount >= 0 {
			continue
		}
		if page.HasNext = len(page.Rows) == pageRequest.Size; page.HasNext {
			break
		}
		changes, err := plan.Schema.FormatChanges(r.locale, row)
		if err != nil {
			return page, err
		}
		page.Rows = append(page.Rows, importPreviewRow{row, changes})
	}
	return page, nil
}
