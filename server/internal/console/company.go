package console

import (
	"net/http"

	"tallyroute/server/internal/domain"
	"tallyroute/server/internal/textform"
)

func (h *handler) addCompanyRoutes(routes router) {
	routes.get("/company", showCompany)
	routes.post("/company", h.updateCompany)
}

func showCompany(r *request) error {
	return r.renderPage(http.StatusOK, "company", r.newForm(textform.FormatCompany(r.company.CompanyInput)))
}

func (h *handler) updateCompany(r *request) error {
	submitted := r.parseForm()
	_, err := h.service.EditCompany(r, r.actor, func(stored domain.CompanyInput) (domain.CompanyInput, error) {
		return mergeInput(submitted, textform.FormatCompany(stored), textform.ReadCompany)
	})
	if submitted.attachErrors(err) {
		return r.renderPage(http.StatusUnprocessableEntity, "company", submitted)
	}
	if err != nil {
		return err
	}
	return r.redirectWithNotice(buildPath("company"), "common.saved")
}
