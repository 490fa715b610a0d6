package main

import (
	"bufio"
	"context"
	"errors"
	"os"

	"github.com/spf13/cobra"
	"golang.org/x/term"
)

// readPassword returns the first line of standard input. A terminal gets a prompt and no echo.
func readPassword(command *cobra.Command) (string, error) {
	if file, ok := command.InOrStdin().(*os.File); ok && term.IsTerminal(int(file.Fd())) {
		return promptForPassword(command, int(file.Fd()))
	}
	return readWithContext(command.Context(), func() ([]byte, error) {
		scanner := bufio.NewScanner(command.InOrStdin())
		scanner.Scan()
		return scanner.Bytes(), scanner.Err()
	})
}

func promptForPassword(command *cobra.Command, descriptor int) (string, error) {
	state, err := term.GetState(descriptor)
	if err != nil {
		return "", err
	}
	command.PrintErr("Password: ")
	password, err := readWithContext(command.Context(), func() ([]byte, error) { return term.ReadPassword(descriptor) })
	command.PrintErrln()
	return password, errors.Join(err, term.Restore(descriptor, state)) // An interrupted read leaves the echo off.
}

// readWithContext returns early when ctx ends, because main turns Ctrl-C into a cancellation, which ends no read.
func readWithContext(ctx context.Context, readLine func() ([]byte, error)) (string, error) {
	var line []byte
	readErrors := make(chan error, 1)
	go func() {
		var err error
		line, err = readLine()
		readErrors <- err
	}()
	select {
	case err := <-readErrors:
		return string(line), err
	case <-ctx.Done():
		return "", context.Cause(ctx)
	}
}
