package httpapi

import (
	"bytes"
	"context"
	"io"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/gin-gonic/gin"

	"tallyroute/server/internal/domain"
)

const (
	dayReportPageSize        = 50
	submitDayReportOperation = "submitDayReport"
)

type dayReportBodyKey struct{}

// validateDayReportBody also copies the body as it arrived, so that a refused report can be kept for the office.
func (h *handler) validateDayReportBody(c *gin.Context, input *openapi3filter.RequestValidationInput) {
	var body bytes.Buffer
	ctx := c.Request.Context()
	c.Request.Body = io.NopCloser(io.TeeReader(c.Request.Body, &body))
	if err := openapi3filter.ValidateRequestBody(ctx, input, input.Route.Operation.RequestBody.Value); err != nil {
		h.abortWithError(c, h.service.RefuseSubmission(ctx, getActor(ctx), domain.SubmissionDayReport, body.Bytes(), convertRequestError(err)))
		return
	}
	c.Request = c.Request.WithContext(context.WithValue(ctx, dayReportBodyKey{}, body.Bytes()))
}

func (h *handler) SubmitDayReport(ctx context.Context, request SubmitDayReportRequestObject) (SubmitDayReportResponseObject, error) {
	result, err := h.service.SubmitDayReport(ctx, getActor(ctx), *request.Body, ctx.Value(dayReportBodyKey{}).([]byte))
	if result.IsNew {
		return SubmitDayReport201JSONResponse(result.Status), err
	}
	return SubmitDayReport200JSONResponse(result.Status), err
}

func (h *handler) ListDayReports(ctx context.Context, request ListDayReportsRequestObject) (ListDayReportsResponseObject, error) {
	filter := domain.DayReportFilter{UserID: request.Params.UserID, State: getValueOrZero(request.Params.State)}
	// validateRequest has applied the contract's default page.
	page, err := h.service.ListDayReports(ctx, filter, domain.PageRequest{Number: *request.Params.Page, Size: dayReportPageSize})
	return ListDayReports200JSONResponse{DayReports: page.Rows, HasNext: page.HasNext}, err
}

func (h *handler) GetDayReport(ctx context.Context, request GetDayReportRequestObject) (GetDayReportResponseObject, error) {
	detail, err := h.service.GetDayReport(ctx, request.ID)
	return GetDayReport200JSONResponse(detail), err
}

func (h *handler) ConfirmDayReport(ctx context.Context, request ConfirmDayReportRequestObject) (ConfirmDayReportResponseObject, error) {
	if err := h.service.ConfirmDayReport(ctx, getActor(ctx), request.ID, *request.Body); err != nil {
		return nil, err
	}
	detail, err := h.service.GetDayReport(ctx, request.ID)
	return ConfirmDayReport200JSONResponse(detail), err
}
