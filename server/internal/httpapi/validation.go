package httpapi

import (
	"cmp"
	"errors"
	"net/http"
	"strconv"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/gin-gonic/gin"

	"tallyroute/server/internal/domain"
)

const (
	maxJSONBodyBytes      = 1 << 20
	maxMultipartBodyBytes = 32 << 20
)

// validateRequest limits the body's size, checks the request against the contract and applies the
// contract's defaults. A multipart body is left for its handler to stream and validate.
func (h *handler) validateRequest(c *gin.Context) {
	route := h.contract.getRoute(c)
	requestBody := route.Operation.RequestBody
	isMultipart := h.contract.hasMultipartBody(c)
	maxBytes := int64(maxJSONBodyBytes)
	if isMultipart {
		maxBytes = maxMultipartBodyBytes
	}
	if c.Request.ContentLength > maxBytes {
		h.abortWithRequestError(c, &http.MaxBytesError{Limit: maxBytes})
		return
	}
	c.Request.Body = http.MaxBytesReader(c.Writer, c.Request.Body, maxBytes)

	input := &openapi3filter.RequestValidationInput{
		Request:    c.Request,
		Route:      route,
		PathParams: map[string]string{},
		Options:    &openapi3filter.Options{KeepValidatedValue: true},
	}
	for _, parameter := range c.Params {
		input.PathParams[parameter.Key] = parameter.Value
	}
	// openapi3filter.ValidateRequest would also buffer every body for its own security check.
	for _, parameter := range route.Operation.Parameters {
		if err := openapi3filter.ValidateParameter(c.Request.Context(), input, parameter.Value); err != nil {
			h.abortWithRequestError(c, err)
			return
		}
	}
	if route.Operation.OperationID == submitDayReportOperation {
		h.validateDayReportBody(c, input)
	} else if requestBody != nil && !isMultipart {
		if err := openapi3filter.ValidateRequestBody(c.Request.Context(), input, requestBody.Value); err != nil {
			h.abortWithRequestError(c, err)
		}
	}
}

// convertRequestError turns a failure to read, parse or validate a request into a domain error.
// It never copies the library's full message, which can contain the request's values.
func convertRequestError(err error) error {
	if sizeError, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return domain.Errorf(domain.CodeRequestTooLarge, "the request body exceeds %d bytes", sizeError.Limit)
	}
	field, reason := "", "value has an invalid format"
	if schemaError, ok := errors.AsType[*openapi3.SchemaError](err); ok {
		field, reason = cmp.Or(formatFieldPath(schemaError.JSONPointer()), "body"), schemaError.Reason
		if schemaError.SchemaField == "format" { // The library's reason quotes a regular expression.
			reason = "value is not a valid " + schemaError.Schema.Format
		}
	}
	if requestError, ok := errors.AsType[*openapi3filter.RequestError](err); ok && requestError.Parameter != nil {
		field = requestError.Parameter.Name
	}
	if field == "" {
		return domain.Errorf(domain.CodeMalformedRequest, "the request body is missing, incomplete or not of its Content-Type")
	}
	return domain.FieldErrorf(domain.CodeValidationFailed, field, domain.RuleInvalid, "%s: %s", field, reason)
}

// formatFieldPath converts ["readings", "0", "in"] to "readings[0].in".
func formatFieldPath(pointer []string) string {
	var path strings.Builder
	for _, segment := range pointer {
		if _, err := strconv.Atoi(segment); err == nil {
			path.WriteString("[" + segment + "]")
		} else {
			path.WriteString("." + segment)
		}
	}
	return strings.TrimPrefix(path.String(), ".")
}
