package console

import (
	"net/http"

	"tallyroute/server/internal/domain"
)

// defaultCompany localizes the error page when the database does not answer.
var defaultCompany = domain.Company{CompanyInput: domain.CompanyInput{Currency: "EUR", TimeZone: "UTC"}}

func (h *handler) showError(r *request, cause error) {
	status := getErrorStatus(domain.GetErrorCode(cause))
	if status == http.StatusInternalServerError {
		h.logger.ErrorContext(r, "request failed", "route", r.FullPath(), "error", cause)
	}
	if err := r.renderError(status); err != nil {
		h.logger.ErrorContext(r, "error page failed", "error", err)
		r.AbortWithStatus(http.StatusInternalServerError)
	}
}

func (r *request) renderError(status int) error {
	if status == http.StatusUnauthorized {
		return r.requestLogin()
	}
	if r.locale == nil {
		if err := r.selectLocale(defaultCompany); err != nil {
			return err
		}
	}
	return r.renderPage(status, "error", status)
}

func getErrorStatus(code domain.ErrorCode) int {
	switch code {
	case domain.CodeTokenInvalid, domain.CodeUserDeactivated, domain.CodeDeviceRevoked:
		return http.StatusUnauthorized
	case domain.CodeForbidden:
		return http.StatusForbidden
	case domain.CodeNotFound:
		return http.StatusNotFound
	case domain.CodeRevisionConflict, domain.CodeStateConflict:
		return http.StatusConflict
	case domain.CodeInternal, domain.CodeUnavailable:
		return http.StatusInternalServerError
	default:
		return http.StatusBadRequest
	}
}
