// Command tallyroute runs the office server and its operator commands.
package main

import (
	"context"
	"fmt"
	"log/slog"
	"os"
	"os/signal"
	"slices"
	"strings"
	"syscall"

	"github.com/spf13/cobra"

	"tallyroute/server/internal/config"
	"tallyroute/server/internal/service"
	"tallyroute/server/internal/storage"
)

// application holds what every command needs.
type application struct {
	settings config.Config
	logger   *slog.Logger
	service  *service.Service
}

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := newRootCommand().ExecuteContext(ctx)
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, "Error:", formatErrorLine(err))
		os.Exit(1)
	}
}

// formatErrorLine joins the distinct lines of err. The database driver adds one for each connection attempt.
func formatErrorLine(err error) string {
	lines := slices.Compact(strings.Split(err.Error(), "\n"))
	return strings.Join(strings.Fields(strings.Join(lines, " ")), " ")
}

func newRootCommand() *cobra.Command {
	root := &cobra.Command{Use: "tallyroute", Short: "The Tallyroute office server", SilenceUsage: true, SilenceErrors: true}
	root.CompletionOptions.DisableDefaultCmd = true
	root.SetOut(os.Stdout)
	root.AddCommand(newServeCommand(), newMigrateCommand(), newCreateUserCommand(), newResetPasswordCommand(), newImportCommand())
	return root
}

func newMigrateCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "migrate",
		Short: "Apply pending database migrations",
		Args:  cobra.NoArgs,
		RunE: func(command *cobra.Command, _ []string) error {
			return runApplication(command, func(application) error {
				command.Println("The database schema is current.")
				return nil
			})
		},
	}
}

// runApplication opens and migrates the database, runs callback and closes the database.
func runApplication(command *cobra.Command, callback func(app application) error) error {
	settings, err := config.Load()
	if err != nil {
		return err
	}
	logger := slog.New(slog.NewJSONHandler(command.ErrOrStderr(), &slog.HandlerOptions{Level: settings.LogLevel}))
	store, err := storage.Open(settings.DatabaseURL, settings.DatabaseMaxConnections)
	if err != nil {
		return err
	}
	defer store.Close()

	migrationCount, err := store.Migrate(command.Context())
	if err != nil {
		return err
	}
	if migrationCount > 0 {
		logger.InfoContext(command.Context(), "applied migrations", "count", migrationCount)
	}
	return callback(application{settings: settings, logger: logger, service: service.New(store, service.DefaultOptions())})
}
