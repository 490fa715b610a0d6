// Command simulation is the server's entry point for `npm run simulate`. It serves the production
// router, with the simulation's clock and a cheap password hash. The database must be migrated.
package main

import (
	"context"
	"log"
	"log/slog"
	"os"
	"time"

	"golang.org/x/crypto/bcrypt"

	"tallyroute/server/internal/config"
	"tallyroute/server/internal/httpserver"
	"tallyroute/server/internal/service"
	"tallyroute/server/internal/storage"
)

func main() {
	log.Fatal(runServer(context.Background()))
}

func runServer(ctx context.Context) error {
	settings, err := config.Load()
	if err != nil {
		return err
	}
	store, err := storage.Open(settings.DatabaseURL, settings.DatabaseMaxConnections)
	if err != nil {
		return err
	}
	logger := slog.New(slog.NewJSONHandler(os.Stderr, nil))
	options := service.Options{Now: readClockFile, PasswordHashCost: bcrypt.MinCost}
	router, err := httpserver.NewRouter(settings, service.New(store, options), logger)
	if err != nil {
		return err
	}
	listener, err := httpserver.Listen(ctx, settings)
	if err != nil {
		return err
	}
	return httpserver.Serve(ctx, listener, router, logger)
}

// readClockFile returns the RFC 3339 time that the simulation writes to CLOCK_FILE before each request.
func readClockFile() time.Time {
	content, err := os.ReadFile(os.Getenv("CLOCK_FILE"))
	if err != nil {
		log.Fatal(err)
	}
	now, err := time.Parse(time.RFC3339, string(content))
	if err != nil {
		log.Fatal(err)
	}
	return now
}
