package main

import (
	"cmp"

	"github.com/spf13/cobra"

	"tallyroute/server/internal/domain"
)

func newCreateUserCommand() *cobra.Command {
	var input domain.UserInput
	command := &cobra.Command{
		Use:   "create-user --username NAME [--role office]",
		Short: "Create a user, with the password read from standard input",
		Args:  cobra.NoArgs,
		RunE: func(command *cobra.Command, _ []string) error {
			input.DisplayName = cmp.Or(input.DisplayName, input.Username)
			return runApplication(command, func(app application) (err error) {
				if input.Password, err = readPassword(command); err != nil {
					return err
				}
				user, err := app.service.CreateUser(command.Context(), domain.Actor{}, input)
				if err == nil {
					command.Printf("Created %s user %q.\n", user.Role, user.Username)
				}
				return err
			})
		},
	}
	addUsernameFlag(command, &input.Username)
	command.Flags().StringVar(&input.DisplayName, "display-name", "", "the name on receipts and in the audit log (default: the username)")
	command.Flags().StringVar((*string)(&input.Role), "role", string(domain.RoleCollector), "office or collector")
	return command
}

func newResetPasswordCommand() *cobra.Command {
	var username string
	command := &cobra.Command{
		Use:   "reset-password --username NAME",
		Short: "Set a password from standard input, and revoke the user's tokens",
		Args:  cobra.NoArgs,
		RunE: func(command *cobra.Command, _ []string) error {
			return runApplication(command, func(app application) error {
				password, err := readPassword(command)
				if err != nil {
					return err
				}
				err = app.service.ResetPassword(command.Context(), domain.Actor{}, username, password)
				if err == nil {
					command.Printf("Reset the password of %q.\n", username)
				}
				return err
			})
		},
	}
	addUsernameFlag(command, &username)
	return command
}

func addUsernameFlag(command *cobra.Command, username *string) {
	command.Flags().StringVar(username, "username", "", "the name to sign in with")
	cobra.CheckErr(command.MarkFlagRequired("username"))
}
