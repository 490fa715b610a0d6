// Package httpapi serves the JSON API of api/openapi.yaml.
package httpapi

//go:generate go tool oapi-codegen -config oapi-codegen.yaml -o server.gen.go ../../api/openapi.yaml

import (
	"context"
	"log/slog"

	"github.com/gin-gonic/gin"
	"golang.org/x/sync/semaphore"

	"tallyroute/server/internal/service"
)

// handler implements the generated StrictServerInterface. Its methods return domain errors,
// which abortWithError converts to problem responses.
type handler struct {
	service      *service.Service
	contract     *Contract
	logger       *slog.Logger
	uploadMemory *semaphore.Weighted // in bytes
}

// Register adds the API's routes to engine.
// An unknown route gets a problem response, unless handleNoRoute aborts the request first.
func Register(engine *gin.Engine, services *service.Service, logger *slog.Logger, handleNoRoute gin.HandlerFunc) error {
	contract, err := LoadContract()
	if err != nil {
		return err
	}
	h := &handler{service: services, contract: contract, logger: logger, uploadMemory: semaphore.NewWeighted(maxUploadMemoryBytes)}
	strictHandler := NewStrictHandlerWithOptions(h, []StrictMiddlewareFunc{copyContext, h.limitUploadMemory}, StrictGinServerOptions{
		RequestErrorHandlerFunc:  h.abortWithRequestError,
		HandlerErrorFunc:         h.abortWithError,
		ResponseErrorHandlerFunc: h.abortWithError,
	})
	// Validation reads the whole body, so authorization runs before it.
	routes := engine.Group("", h.recordArrivalTime, h.authorizeRequest, h.validateRequest, h.spoolUpload)
	RegisterHandlersWithOptions(routes, strictHandler, GinServerOptions{
		ErrorHandler: func(c *gin.Context, err error, _ int) { h.abortWithRequestError(c, err) },
	})
	engine.NoRoute(handleNoRoute, h.abortWithRouteNotFound)
	engine.NoMethod(h.abortWithMethodNotAllowed)
	return nil
}

// copyContext gives a handler a context that stays valid after the request. Gin reuses its own for
// the next request, while goroutines of database/sql can still be reading it.
func copyContext(next StrictHandlerFunc, _ string) StrictHandlerFunc {
	return func(c *gin.Context, request any) (any, error) { return next(c.Copy(), request) }
}

func (h *handler) GetHealth(ctx context.Context, _ GetHealthRequestObject) (GetHealthResponseObject, error) {
	return GetHealth200JSONResponse{Status: "ok"}, h.service.CheckHealth(ctx)
}

func getValueOrZero[T any](pointer *T) T {
	if pointer == nil {
		var zero T
		return zero
	}
	return *pointer
}
