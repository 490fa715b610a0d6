package console

import (
	"tallyroute/server/internal/domain"
	"tallyroute/server/internal/textform"
)

func (h *handler) addCompanyRoutes(routes router) {
	routes.get("/company", showCompany)
	routes.post("/company", h.updateCompany)
}

func showCompany(r *request) error {
	return renderCompanyForm(r, r.newForm(textform.FormatCompany(r.company.CompanyInput)))
}

func (h *handler) updateCompany(r *request) error {
	submitted := r.parseForm()
	_, err := h.service.EditCompany(r, r.actor, func(stored domain.CompanyInput) (domain.CompanyInput, error) {
		return mergeInput(submitted, textform.FormatCompany(stored), textform.ReadCompany)
	})
	if err != nil {
		return r.showRefusedForm(submitted, err, renderCompanyForm)
	}
	return r.redirectWithNotice(buildPath("company"), "common.saved")
}

func renderCompanyForm(r *request, f *form) error {
	return r.renderPage(f.getStatus(), "company", f)
}
