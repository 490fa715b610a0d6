package httpapi

import (
	"context"

	"tallyroute/server/internal/domain"
)

func (h *handler) SubmitVisit(ctx context.Context, request SubmitVisitRequestObject) (_ SubmitVisitResponseObject, err error) {
	submission := domain.Submission{ReceivedAt: getArrivalTime(ctx), DeviceTime: request.Params.XDeviceTime}
	if submission.Body, submission.Photos, err = readVisitParts(request.Body); err != nil {
		return nil, err
	}
	if submission.Visit, err = h.contract.DecodeVisit(submission.Body); err != nil {
		return nil, h.service.RefuseSubmission(ctx, getActor(ctx), domain.SubmissionVisit, submission.Body, err)
	}
	result, err := h.service.SubmitVisit(ctx, getActor(ctx), submission)
	if result.IsNewRevision {
		return SubmitVisit201JSONResponse(result.Acknowledgement), err
	}
	return SubmitVisit200JSONResponse(result.Acknowledgement), err
}

func (h *handler) GetVisitChanges(ctx context.Context, request GetVisitChangesRequestObject) (GetVisitChangesResponseObject, error) {
	changes, err := h.service.GetVisitChanges(ctx, getActor(ctx), getValueOrZero(request.Params.Since))
	return GetVisitChanges200JSONResponse(changes), err
}

func (h *handler) ListVisits(ctx context.Context, request ListVisitsRequestObject) (ListVisitsResponseObject, error) {
	params := request.Params
	filter := domain.VisitFilter{
		VenueID: getValueOrZero(params.VenueID),
		UserID:  params.UserID,
		State:   getValueOrZero(params.State),
		From:    params.From,
		To:      params.To,
		Flagged: getValueOrZero(params.Flagged),
		Search:  getValueOrZero(params.Search),
	}
	// validateRequest has applied the contract's default limit.
	page, err := h.service.ListVisits(ctx, filter, getValueOrZero(params.Cursor), *params.Limit)
	return ListVisits200JSONResponse(page), err
}

func (h *handler) GetVisit(ctx context.Context, request GetVisitRequestObject) (GetVisitResponseObject, error) {
	detail, err := h.service.GetVisit(ctx, request.ID)
	return GetVisit200JSONResponse(detail), err
}

func (h *handler) RejectVisit(ctx context.Context, request RejectVisitRequestObject) (RejectVisitResponseObject, error) {
	detail, err := h.service.RejectVisit(ctx, getActor(ctx), request.ID, *request.Body)
	return RejectVisit200JSONResponse(detail), err
}

func (h *handler) VoidVisit(ctx context.Context, request VoidVisitRequestObject) (VoidVisitResponseObject, error) {
	detail, err := h.service.VoidVisit(ctx, getActor(ctx), request.ID, *request.Body)
	return VoidVisit200JSONResponse(detail), err
}
