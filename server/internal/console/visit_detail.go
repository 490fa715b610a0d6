package console

import (
	"fmt"
	"net/http"
	"slices"

	"tallyroute/server/internal/domain"
)

type visitDetailView struct {
	domain.VisitInspection
	Text            visitFormatter
	FlagViews       []flagView
	SettledReadings []domain.SettledReading
	Settlement      []amountSection
	History         []revisionView // newest first
}

// revisionView is a revision with its differences from the one before it.
type revisionView struct {
	domain.RevisionRecord
	IsFirst     bool
	Differences []valueDifference
}

func (h *handler) showVisit(r *request) error {
	inspection, err := h.inspectVisit(r)
	if err != nil {
		return err
	}
	groups, err := domain.CalculateTermsGroups(inspection.Terms, inspection.Readings)
	if err != nil {
		return err
	}

	formatter := visitFormatter{r.locale, inspection.Names}
	view := visitDetailView{
		VisitInspection: inspection,
		Text:            formatter,
		Settlement:      formatter.buildSettlement(inspection.Visit, groups),
		History:         buildRevisionHistory(formatter, inspection.Revisions),
	}
	for _, flag := range sortFlagsByPriority(inspection.Flags) {
		view.FlagViews = append(view.FlagViews, describeFlag(r.locale, inspection.Names, flag))
	}
	for _, group := range groups {
		view.SettledReadings = append(view.SettledReadings, group.Readings...)
	}
	return r.renderPage(http.StatusOK, "visit_detail", view)
}

// FormatCoordinates uses the notation that map sites accept in any language. It returns "" without a position.
func (view visitDetailView) FormatCoordinates() string {
	if view.Lat == nil || view.Lng == nil {
		return ""
	}
	return fmt.Sprintf("%.5f, %.5f", *view.Lat, *view.Lng)
}

func buildRevisionHistory(formatter visitFormatter, revisions []domain.RevisionRecord) []revisionView {
	var history []revisionView
	for index, revision := range slices.Backward(revisions) {
		view := revisionView{RevisionRecord: revision, IsFirst: index == 0}
		if index > 0 {
			view.Differences = formatter.diffVisits(revisions[index-1].Content, revision.Content)
		}
		history = append(history, view)
	}
	return history
}

func (h *handler) reviewFlag(r *request) error {
	visitID, err := r.parseUUIDParam("id")
	if err != nil {
		return err
	}
	flagID, err := r.parseIntegerParam("flagId")
	if err != nil {
		return err
	}
	if err := h.service.ReviewFlag(r, r.actor, visitID, flagID); err != nil {
		return err
	}
	return r.redirectWithNotice(buildPath("visits", visitID.String()), "flags.reviewedNotice")
}

func (h *handler) inspectVisit(r *request) (domain.VisitInspection, error) {
	id, err := r.parseUUIDParam("id")
	if err != nil {
		return domain.VisitInspection{}, err
	}
	return h.service.InspectVisit(r, id)
}
