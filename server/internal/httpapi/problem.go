package httpapi

import (
	"errors"
	"net/http"

	"github.com/gin-gonic/gin"

	"tallyroute/server/internal/domain"
)

var statusByErrorCode = map[domain.ErrorCode]int{
	domain.CodeMalformedRequest:     http.StatusBadRequest,
	domain.CodeInvalidCredentials:   http.StatusUnauthorized,
	domain.CodeTokenInvalid:         http.StatusUnauthorized,
	domain.CodeDeviceRevoked:        http.StatusUnauthorized,
	domain.CodeUserDeactivated:      http.StatusUnauthorized,
	domain.CodeForbidden:            http.StatusForbidden,
	domain.CodeNotFound:             http.StatusNotFound,
	domain.CodeMethodNotAllowed:     http.StatusMethodNotAllowed,
	domain.CodeAlreadyExists:        http.StatusConflict,
	domain.CodeRevisionConflict:     http.StatusConflict,
	domain.CodeStateConflict:        http.StatusConflict,
	domain.CodeRequestTooLarge:      http.StatusRequestEntityTooLarge,
	domain.CodeValidationFailed:     http.StatusUnprocessableEntity,
	domain.CodeReadingBelowPrevious: http.StatusUnprocessableEntity,
	domain.CodeReadingOutOfRange:    http.StatusUnprocessableEntity,
	domain.CodeAmountOutOfRange:     http.StatusUnprocessableEntity,
	domain.CodeTotalsMismatch:       http.StatusUnprocessableEntity,
	domain.CodeRateLimited:          http.StatusTooManyRequests,
	domain.CodeInternal:             http.StatusInternalServerError,
	domain.CodeUnavailable:          http.StatusServiceUnavailable,
}

// abortWithError sends err as problem JSON. An error that is not a domain error is only logged.
func (h *handler) abortWithError(c *gin.Context, err error) {
	domainError, ok := errors.AsType[*domain.Error](err)
	if !ok {
		h.logger.ErrorContext(c.Request.Context(), "request failed", "route", c.FullPath(), "error", err)
		domainError = &domain.Error{Code: domain.CodeInternal, Message: "the server could not complete the request"}
	}
	status := statusByErrorCode[domainError.Code]
	problem := ProblemDetails{Title: http.StatusText(status), Status: status, Code: domainError.Code, Detail: domainError.Message}
	if len(domainError.Fields) > 0 {
		problem.Field = &domainError.Fields[0].Field
	}
	c.Header("Content-Type", "application/problem+json")
	c.AbortWithStatusJSON(status, problem)
}

func (h *handler) abortWithRequestError(c *gin.Context, err error) {
	h.abortWithError(c, convertRequestError(err))
}

func (h *handler) abortWithRouteNotFound(c *gin.Context) {
	h.abortWithError(c, domain.Errorf(domain.CodeNotFound, "no route matches path=%q", c.Request.URL.Path))
}

func (h *handler) abortWithMethodNotAllowed(c *gin.Context) {
	h.abortWithError(c, domain.Errorf(domain.CodeMethodNotAllowed,
		"method=%q is not allowed for path=%q", c.Request.Method, c.Request.URL.Path))
}
