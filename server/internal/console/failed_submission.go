package console

import (
	"net/http"

	"tallyroute/server/internal/domain"
	"tallyroute/server/internal/textform"
)

const failedSubmissionsPath = rootPath + "/visits/-/failed"

// conflictAdviceIDs holds the advice on a revision conflict, by the stored visit's current state.
var conflictAdviceIDs = map[domain.VisitState]string{
	domain.VisitAccepted: "failure.conflict.advice",
	domain.VisitRejected: "failure.conflict.adviceAfterRejection",
	domain.VisitVoided:   "failure.voided.advice",
}

type failedSubmissionListView struct {
	listView[domain.FailedSubmissionRow]
	IsResolved bool
}

// failedSubmissionView has no Values for an undecodable body. Differences are from the stored record.
type failedSubmissionView struct {
	domain.FailedSubmissionDetail
	AdviceID        string
	CanRejectStored bool
	Values          labeledValues
	Differences     []valueDifference
}

func (h *handler) listFailedSubmissions(r *request) error {
	filter := domain.FailedSubmissionFilter{IsResolved: r.Query("resolved") == textform.TextTrue}
	page, err := h.service.ListFailedSubmissions(r, filter, r.getPageRequest())
	if err != nil {
		return err
	}
	return r.renderPage(http.StatusOK, "failed_submission_list", failedSubmissionListView{newListView(r, page), filter.IsResolved})
}

func (h *handler) showFailedSubmission(r *request) error {
	id, err := r.parseIntegerParam("id")
	if err != nil {
		return err
	}
	failure, err := h.service.GetFailedSubmission(r, id)
	if err != nil {
		return err
	}

	view := failedSubmissionView{FailedSubmissionDetail: failure, AdviceID: "failure." + failure.ClassifyCause() + ".advice"}
	if failure.Code == domain.CodeRevisionConflict && failure.Stored != nil {
		view.AdviceID = conflictAdviceIDs[failure.Stored.State]
		view.CanRejectStored = failure.Stored.State == domain.VisitAccepted
	}
	if failure.Submitted != nil {
		formatter := visitFormatter{r.locale, failure.Names}
		view.Values = formatter.listValues(*failure.Submitted)
		if failure.Stored != nil {
			view.Differences = formatter.diffVisits(failure.Stored.Visit, *failure.Submitted)
		}
	}
	if failure.SubmittedDayReport != nil {
		view.Values = listDayReportValues(r.locale, *failure.SubmittedDayReport)
		if failure.StoredDayReport != nil {
			view.Differences = diffValues(listDayReportValues(r.locale, failure.StoredDayReport.DayReport), view.Values)
		}
	}
	return r.renderPage(http.StatusOK, "failed_submission_detail", view)
}

func (h *handler) dismissFailedSubmission(r *request) error {
	id, err := r.parseIntegerParam("id")
	if err != nil {
		return err
	}
	if err := h.service.DismissFailedSubmission(r, r.actor, id); err != nil {
		return err
	}
	return r.redirectWithNotice(failedSubmissionsPath, "failures.dismissedNotice")
}
