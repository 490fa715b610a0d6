package console

import (
	"mime"
	"net/http"
	"path"

	"tallyroute/server/internal/domain"
	"tallyroute/server/internal/importer"
	"tallyroute/server/internal/locale"
	"tallyroute/server/internal/spreadsheet"
)

type importUploadView struct {
	Schema          *importer.Schema
	Schemas         []*importer.Schema
	MaxFileBytes    int
	MaxMegabytes    int
	MaxRowCount     int
	TooLargeMessage string
	ErrorMessage    string
}

func (h *handler) addImportRoutes(routes router) {
	routes.get("/import", func(r *request) error { return renderImportUpload(r, http.StatusOK, importer.Venues, "") })
	routes.get("/import/:schema", resolveImportSchema(showImportUpload))
	routes.get("/import/:schema/template.csv", sendImportTemplate((*importer.Schema).BuildCSVTemplate))
	routes.get("/import/:schema/template.xlsx", sendImportTemplate((*importer.Schema).BuildXLSXTemplate))
	routes.get("/import/:schema/previews/:id", resolveImportSchema(h.showImportPreview))
	routes.post("/import/:schema/previews/:id", resolveImportSchema(h.confirmImport))

	routes.maxBodyBytes += spreadsheet.MaxFileBytes
	routes.post("/import/:schema", resolveImportSchema(h.uploadImportFile))
}

func resolveImportSchema(handle func(r *request, schema *importer.Schema) error) pageHandler {
	return func(r *request) error {
		schema, err := importer.FindSchema(r.Param("schema"))
		if err != nil {
			return err
		}
		return handle(r, schema)
	}
}

func showImportUpload(r *request, schema *importer.Schema) error {
	return renderImportUpload(r, http.StatusOK, schema, "")
}

func (h *handler) uploadImportFile(r *request, schema *importer.Schema) error {
	fileName, content, err := readUploadedFile(r.Request)
	switch {
	case err != nil:
		return domain.Errorf(domain.CodeMalformedRequest, "read uploaded file: %v", err)
	case fileName == "":
		return renderImportUpload(r, http.StatusUnprocessableEntity, schema, r.locale.Translate("import.noFile"))
	case len(content) > spreadsheet.MaxFileBytes:
		return renderImportUpload(r, http.StatusRequestEntityTooLarge, schema, translateFileTooLarge(r.locale))
	}
	id, err := h.service.CreateImportUpload(r, schema, fileName, content)
	if err != nil {
		return err
	}
	return r.redirect(buildPath("import", schema.Name, "previews", id.String()))
}

// readUploadedFile reads the form's only field. fileName is empty if the user chose no file.
func readUploadedFile(request *http.Request) (fileName string, content []byte, err error) {
	parts, err := request.MultipartReader()
	if err != nil {
		return "", nil, err
	}
	part, err := parts.NextPart()
	if err != nil {
		return "", nil, err
	}
	content, err = spreadsheet.ReadContent(part)
	return part.FileName(), content, err
}

func renderImportUpload(r *request, status int, schema *importer.Schema, errorMessage string) error {
	return r.renderPage(status, "import_upload", importUploadView{
		Schema: schema, Schemas: importer.Schemas,
		MaxFileBytes: spreadsheet.MaxFileBytes, MaxMegabytes: spreadsheet.MaxFileMegabytes, MaxRowCount: importer.MaxRowCount,
		TooLargeMessage: translateFileTooLarge(r.locale), ErrorMessage: errorMessage,
	})
}

func translateFileTooLarge(l *locale.Locale) string {
	return importer.Problem{Cause: importer.Cause(spreadsheet.CauseFileTooLarge)}.TranslateCause(l)
}

func sendImportTemplate(build func(*importer.Schema, *locale.Locale) ([]byte, error)) pageHandler {
	return resolveImportSchema(func(r *request, schema *importer.Schema) error {
		content, err := build(schema, r.locale)
		if err != nil {
			return err
		}
		extension := path.Ext(r.FullPath())
		fileName := r.locale.Translate("nav."+schema.Name) + extension
		r.Header("Content-Disposition", mime.FormatMediaType("attachment", map[string]string{"filename": fileName}))
		r.Data(http.StatusOK, exportContentTypes[extension], content)
		return nil
	})
}
