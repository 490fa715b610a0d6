package main

import (
	"os"
	"runtime/debug"

	"github.com/spf13/cobra"

	"tallyroute/server/internal/httpserver"
)

// defaultGCPercent applies unless GOGC is set. With Go's own 100, half of the peak heap is garbage.
const defaultGCPercent = 50

func newServeCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "serve",
		Short: "Apply pending migrations, then serve HTTP on LISTEN_ADDRESS",
		Args:  cobra.NoArgs,
		RunE: func(command *cobra.Command, _ []string) error {
			if os.Getenv("GOGC") == "" {
				debug.SetGCPercent(defaultGCPercent)
			}
			return runApplication(command, func(app application) error {
				router, err := httpserver.NewRouter(app.settings, app.service, app.logger)
				if err != nil {
					return err
				}
				listener, err := httpserver.Listen(command.Context(), app.settings)
				if err != nil {
					return err
				}
				return httpserver.Serve(command.Context(), listener, router, app.logger)
			})
		},
	}
}
