package main

import (
	"fmt"
	"net"

	"github.com/spf13/cobra"

	"tallyroute/server/internal/httpserver"
)

func newServeCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "serve",
		Short: "Apply pending migrations, then serve HTTP on LISTEN_ADDRESS",
		Args:  cobra.NoArgs,
		RunE: func(command *cobra.Command, _ []string) error {
			return runApplication(command, func(app application) error {
				router, err := httpserver.NewRouter(app.settings, app.service, app.logger)
				if err != nil {
					return err
				}
				listener, err := new(net.ListenConfig).Listen(command.Context(), "tcp", app.settings.ListenAddress)
				if err != nil {
					return fmt.Errorf("listen on LISTEN_ADDRESS=%q: %w", app.settings.ListenAddress, err)
				}
				return httpserver.Serve(command.Context(), listener, router, app.logger)
			})
		},
	}
}
