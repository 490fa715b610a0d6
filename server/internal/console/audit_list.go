package console

import "tallyroute/server/internal/domain"

type auditListView struct {
	listView[auditRowView]
	Entities []option
	Actions  []option
	Users    []option
}

func (h *handler) addAuditRoutes(routes router) {
	routes.get("/audit", h.listAuditEntries)
}

func (h *handler) listAuditEntries(r *request) error {
	userOptions, err := h.listOfficeUserOptions(r)
	if err != nil {
		return err
	}
	var log domain.AuditLog
	filter, filterErr := parseAuditFilter(r)
	if filterErr == nil {
		if log, err = h.service.GetAuditLog(r, filter, r.getPageRequest()); err != nil {
			return err
		}
	}

	page := domain.Page[auditRowView]{HasNext: log.HasNext}
	for _, entry := range log.Rows {
		page.Rows = append(page.Rows, auditFormatter{r.locale, log.Names, entry}.describeEntry())
	}
	view := auditListView{
		listView: newListView(r, page),
		Entities: buildOptions(r.locale, "audit.entity", domain.AuditEntities),
		Actions:  buildOptions(r.locale, "audit.action", domain.AuditActions),
		Users:    userOptions,
	}
	view.Filter.attachErrors(filterErr)
	return r.renderPage(view.Filter.getStatus(), "audit_list", view)
}

func parseAuditFilter(r *request) (filter domain.AuditFilter, err error) {
	values := r.parseForm().Values
	filter = domain.AuditFilter{
		Entity: domain.AuditEntity(values["entity"]), EntityID: values["entityId"], Action: domain.AuditAction(values["action"]),
		UserID: r.parseUserFilter(),
	}
	filter.From, filter.To, err = domain.ParseDayRange(values["from"], values["to"], r.locale.Location)
	return filter, err
}
