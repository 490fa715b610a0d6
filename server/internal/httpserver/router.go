// Package httpserver assembles the routes and runs the HTTP server.
package httpserver

import (
	"fmt"
	"io"
	"log/slog"
	"net/http"
	"runtime/debug"
	"time"

	"github.com/gin-contrib/cors"
	"github.com/gin-gonic/gin"

	"tallyroute/server/internal/config"
	"tallyroute/server/internal/console"
	"tallyroute/server/internal/httpapi"
	"tallyroute/server/internal/service"
)

func init() {
	gin.SetMode(gin.ReleaseMode)
}

// NewRouter returns the handler for every route.
func NewRouter(settings config.Config, services *service.Service, logger *slog.Logger) (*gin.Engine, error) {
	engine := gin.New()
	engine.ContextWithFallback = true
	engine.HandleMethodNotAllowed = true
	engine.UseRawPath = true // A venue or machine id can contain an escaped slash.
	if err := engine.SetTrustedProxies(settings.TrustedProxies); err != nil {
		return nil, fmt.Errorf("parse TRUSTED_PROXIES: %w", err)
	}

	engine.Use(logRequests(logger), recoverPanics(logger), setCommonHeaders)
	if len(settings.CORSAllowedOrigins) > 0 {
		corsConfig := cors.DefaultConfig()
		corsConfig.AllowOrigins = settings.CORSAllowedOrigins
		corsConfig.AddAllowHeaders("Authorization", "X-Device-Time")
		if err := corsConfig.Validate(); err != nil {
			return nil, fmt.Errorf("parse CORS_ALLOWED_ORIGINS: %w", err)
		}
		engine.Use(cors.New(corsConfig))
	}
	engine.GET("/", func(c *gin.Context) { c.Redirect(http.StatusSeeOther, "/console") })
	console.Register(engine, services, logger)
	return engine, httpapi.Register(engine, services, logger, console.NewNotFoundHandler(services, logger))
}

// logRequests logs the route pattern only: URLs, headers and bodies can hold personal data.
func logRequests(logger *slog.Logger) gin.HandlerFunc {
	return func(c *gin.Context) {
		startTime := time.Now()
		c.Next()
		logger.InfoContext(c.Request.Context(), "request",
			"method", c.Request.Method,
			"route", c.FullPath(),
			"status", c.Writer.Status(),
			"durationMs", time.Since(startTime).Milliseconds())
	}
}

// recoverPanics discards Gin's own report, which dumps the request headers.
func recoverPanics(logger *slog.Logger) gin.HandlerFunc {
	return gin.CustomRecoveryWithWriter(io.Discard, func(c *gin.Context, recovered any) {
		logger.ErrorContext(c.Request.Context(), "handler panicked",
			"route", c.FullPath(), "panic", recovered, "stack", string(debug.Stack()))
		c.AbortWithStatus(http.StatusInternalServerError)
	})
}

func setCommonHeaders(c *gin.Context) {
	c.Header("Cache-Control", "no-store")
	c.Header("X-Content-Type-Options", "nosniff")
}
