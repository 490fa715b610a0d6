package main

import (
	"github.com/spf13/cobra"

	"tallyroute/server/internal/httpapi"
	"tallyroute/server/internal/httpserver"
)

func newServeCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "serve",
		Short: "Apply pending migrations, then serve HTTP on LISTEN_ADDRESS",
		Args:  cobra.NoArgs,
		RunE: func(command *cobra.Command, _ []string) error {
			if err := httpapi.CheckTemporaryDirectory(); err != nil {
				return err
			}
			configureGarbageCollector()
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
