// Package config reads the server's settings from the environment.
package config

import (
	"errors"
	"fmt"
	"log/slog"
	"reflect"

	"github.com/caarlos0/env/v11"
)

// Config holds every setting. docs/deployment.md describes them.
type Config struct {
	DatabaseURL            string     `env:"DATABASE_URL,notEmpty"`
	DatabaseMaxConnections int        `env:"DATABASE_MAX_CONNECTIONS" envDefault:"16"`
	ListenAddress          string     `env:"LISTEN_ADDRESS" envDefault:"127.0.0.1:8080"`
	TLSCertFile            string     `env:"TLS_CERT_FILE"`
	TLSKeyFile             string     `env:"TLS_KEY_FILE"`
	CORSAllowedOrigins     []string   `env:"CORS_ALLOWED_ORIGINS"`
	TrustedProxies         []string   `env:"TRUSTED_PROXIES"`
	LogLevel               slog.Level `env:"LOG_LEVEL" envDefault:"info"`
}

// Load parses the process's environment.
func Load() (Config, error) {
	settings, err := env.ParseAs[Config]()
	if parseError, ok := errors.AsType[env.ParseError](err); ok { // It names the struct field, not the variable.
		field, _ := reflect.TypeFor[Config]().FieldByName(parseError.Name)
		return settings, fmt.Errorf("parse %s: %w", field.Tag.Get("env"), parseError.Err)
	}
	if err == nil && settings.DatabaseMaxConnections < 1 {
		return settings, fmt.Errorf("DATABASE_MAX_CONNECTIONS=%d is below 1", settings.DatabaseMaxConnections)
	}
	return settings, err
}
