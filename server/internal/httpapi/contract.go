package httpapi

import (
	"fmt"
	"strings"
	"sync"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/routers"
	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"tallyroute/server/api"
)

// Contract is the parsed OpenAPI document.
type Contract struct {
	Document *openapi3.T
	routes   map[string]*routers.Route // by method and Gin path, such as "GET /photos/:id"
}

// LoadContract parses the embedded document once.
var LoadContract = sync.OnceValues(func() (*Contract, error) {
	openapi3.DefineStringFormatValidator("uuid", openapi3.NewCallbackValidator(uuid.Validate))
	loader := openapi3.NewLoader()
	document, err := loader.LoadFromData(api.Specification)
	if err != nil {
		return nil, fmt.Errorf("parse openapi.yaml: %w", err)
	}
	if err := document.Validate(loader.Context); err != nil {
		return nil, fmt.Errorf("validate openapi.yaml: %w", err)
	}

	contract := &Contract{Document: document, routes: map[string]*routers.Route{}}
	ginPathReplacer := strings.NewReplacer("{", ":", "}", "")
	for path, pathItem := range document.Paths.Map() {
		for method, operation := range pathItem.Operations() {
			contract.routes[method+" "+ginPathReplacer.Replace(path)] = &routers.Route{
				Spec: document, Path: path, PathItem: pathItem, Method: method, Operation: operation,
			}
		}
	}
	return contract, nil
})

// getRoute returns the operation that Gin matched. Every API route is generated from one.
func (contract *Contract) getRoute(c *gin.Context) *routers.Route {
	return contract.routes[c.Request.Method+" "+c.FullPath()]
}

// hasMultipartBody depends on the matched operation, not on the request's Content-Type.
func (contract *Contract) hasMultipartBody(c *gin.Context) bool {
	requestBody := contract.getRoute(c).Operation.RequestBody
	return requestBody != nil && requestBody.Value.Content[gin.MIMEMultipartPOSTForm] != nil
}
