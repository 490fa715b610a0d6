package console

import (
	"net/url"

	"tallyroute/server/internal/domain"
	"tallyroute/server/internal/textform"
)

const (
	maxPreviewRowCount = 10
	// inheritSuffix names the checkbox that makes machines use their venue's value of a field.
	inheritSuffix = "Inherited"

	ruleNoTerm          domain.Rule = "noTerm"
	ruleOwnAndVenueTerm domain.Rule = "ownAndVenueTerm"
)

// selectionParameters are the query parameters that readTermsSelection reads.
var selectionParameters = []string{"scope", "id", "search", "venue", "kind", "status", "location"}

// termsHandler changes the percentages of many venues or machines: a form, then a confirmation.
type termsHandler struct {
	*handler
	entity      domain.AuditEntity
	sectionName string // also the prefix of the messages that name the entity
}

type termsFormView struct {
	SectionName   string
	Selection     url.Values
	SelectedCount int64
	Fields        []string
	Form          *form
}

type termsConfirmationView struct {
	domain.TermsPreview
	SectionName    string
	Change         domain.TermsChange
	SampleRows     []domain.TermsRow
	RemainingCount int
	FormURL        string
	IsStale        bool
}

func (h termsHandler) addRoutes(routes router) {
	path := "/" + h.sectionName + "/-/terms"
	routes.get(path, func(r *request) error { return h.renderForm(r, r.parseForm()) })
	routes.get(path+"/confirm", func(r *request) error { return h.renderConfirmation(r, r.parseForm()) })
	routes.post(path+"/confirm", h.changeTerms)
}

func (h termsHandler) renderForm(r *request, f *form) error {
	selectedCount, err := h.service.CountTermsSelection(r, h.readTermsSelection(r))
	if err != nil {
		return err
	}
	selection := url.Values{}
	for _, name := range selectionParameters {
		selection[name] = r.Request.Form[name]
	}
	return r.renderPage(f.getStatus(), "terms_form", termsFormView{h.sectionName, selection, selectedCount, domain.TermsChangeFields, f})
}

func (h termsHandler) renderConfirmation(r *request, submitted *form) error {
	change, err := h.parseChange(submitted)
	if err != nil {
		return r.showRefusedForm(submitted, err, h.renderForm)
	}
	preview, err := h.service.PreviewTermsChange(r, h.readTermsSelection(r), change)
	if err != nil {
		return err
	}
	sampleCount := min(len(preview.ChangedRows), maxPreviewRowCount)
	return r.renderPage(submitted.getStatus(), "terms_confirmation", termsConfirmationView{
		TermsPreview: preview, SectionName: h.sectionName, Change: change,
		SampleRows: preview.ChangedRows[:sampleCount], RemainingCount: len(preview.ChangedRows) - sampleCount,
		FormURL: buildPath(h.sectionName, "-", "terms") + "?" + r.Request.URL.RawQuery, IsStale: submitted.IsStale,
	})
}

func (h termsHandler) changeTerms(r *request) error {
	submitted := r.parseForm()
	change, err := h.parseChange(submitted)
	if err != nil {
		return r.showRefusedForm(submitted, err, h.renderForm)
	}
	changedCount, err := h.service.ChangeTerms(r, r.actor, h.readTermsSelection(r), change, submitted.Values["fingerprint"])
	if err != nil {
		return r.showRefusedForm(submitted, err, h.renderConfirmation)
	}
	if changedCount == 0 {
		return r.redirectWithNotice(buildPath(h.sectionName), "terms.alreadySet")
	}
	return r.redirectWithNotice(buildPath(h.sectionName), h.sectionName+".terms.done",
		"Count", changedCount, "Number", r.locale.FormatNumber(changedCount))
}

// readTermsSelection selects the checked rows, unless the scope is "filter".
func (h termsHandler) readTermsSelection(r *request) domain.TermsSelection {
	if values := r.parseForm().Values; values["scope"] == "filter" {
		return domain.TermsSelection{Entity: h.entity, VenueFilter: readVenueFilter(values), MachineFilter: readMachineFilter(values)}
	}
	checkedIDs := r.Request.Form["id"]
	selection := domain.TermsSelection{Entity: h.entity, IDs: []string{}}
	for _, id := range checkedIDs[:min(len(checkedIDs), pageSize)] {
		selection.IDs = append(selection.IDs, domain.SanitizeText(id))
	}
	return selection
}

func (h termsHandler) parseChange(submitted *form) (domain.TermsChange, error) {
	change, parseErr := readInput(submitted, readTermsChange)
	return change, domain.JoinFieldErrors(parseErr, change.Validate(h.entity))
}

func readTermsChange(reader *textform.Reader) domain.TermsChange {
	change := domain.TermsChange{}
	for _, field := range domain.TermsChangeFields {
		hasValue, isInherited := reader.ReadText(field) != "", reader.ReadBool(field+inheritSuffix)
		if hasValue && isInherited {
			reader.Addf(domain.FieldError{Field: field, Rule: ruleOwnAndVenueTerm}, " has a value although it is inherited")
		}
		if hasValue {
			change[field] = new(reader.ReadPercent(field))
		} else if isInherited {
			change[field] = nil
		}
	}
	if len(change) == 0 {
		reader.Addf(domain.FieldError{Field: domain.TermsChangeFields[0], Rule: ruleNoTerm}, " or another percentage is required")
	}
	return change
}
