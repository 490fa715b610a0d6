package apitest

import (
	"encoding/json"
	"net/http"
	"net/http/httptest"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/gorillamux"
	"github.com/stretchr/testify/require"

	"tallyroute/server/internal/domain"
	"tallyroute/server/internal/httpapi"
)

func init() {
	openapi3filter.RegisterBodyDecoder("image/jpeg", openapi3filter.FileBodyDecoder)
}

var loadContractRouter = sync.OnceValues(func() (routers.Router, error) {
	contract, err := httpapi.LoadContract()
	if err != nil {
		return nil, err
	}
	return gorillamux.NewRouter(contract.Document)
})

// Response is a recorded response.
type Response struct {
	*httptest.ResponseRecorder
	t testing.TB
}

// DecodeJSON requires expectedStatus and returns the body.
func DecodeJSON[T any](response Response, expectedStatus int) T {
	response.t.Helper()
	response.RequireStatus(expectedStatus)
	var body T
	require.NoError(response.t, json.Unmarshal(response.Body.Bytes(), &body))
	return body
}

// RequireStatus fails the test, printing the body, unless the status is expectedStatus.
func (r Response) RequireStatus(expectedStatus int) {
	r.t.Helper()
	require.Equal(r.t, expectedStatus, r.Code, r.Body.String())
}

// RequireProblem requires a problem response, and returns it.
func (r Response) RequireProblem(expectedStatus int, expectedCode domain.ErrorCode) httpapi.ProblemDetails {
	r.t.Helper()
	problem := DecodeJSON[httpapi.ProblemDetails](r, expectedStatus)
	require.Equal(r.t, expectedCode, problem.Code, problem.Detail)
	return problem
}

// RequireInvalidField requires a 422 response that names expectedField.
func (r Response) RequireInvalidField(expectedField string) {
	r.t.Helper()
	problem := DecodeJSON[httpapi.ProblemDetails](r, http.StatusUnprocessableEntity)
	require.Equal(r.t, &expectedField, problem.Field, problem.Detail)
}

func (r Response) requireContractMatch(request *http.Request) {
	r.t.Helper()
	router, err := loadContractRouter()
	require.NoError(r.t, err)
	route, _, err := router.FindRoute(request)
	require.NoError(r.t, err)

	input := &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, Route: route},
		Status:                 r.Code,
		Header:                 r.Header(),
		Options:                &openapi3filter.Options{IncludeResponseStatus: true},
	}
	require.NoError(r.t, openapi3filter.ValidateResponse(r.t.Context(), input.SetBodyBytes(r.Body.Bytes())))
}
