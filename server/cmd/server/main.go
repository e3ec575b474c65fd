// Command server runs the Sunslate API, or an operator's subcommand.
package main

import (
	"context"
	"errors"
	"fmt"
	"io"
	"os"
	"os/signal"
	"runtime/debug"
	"syscall"

	"github.com/caarlos0/env/v11"

	"sunslate.app/server/internal/config"
	"sunslate.app/server/internal/database"
)

// defaultMemoryLimitBytes makes the garbage collector keep the process under 256 MB in a burst.
const defaultMemoryLimitBytes = 160 << 20

var errUsage = errors.New("usage: server [grant-pro <email> <YYYY-MM-DD>]")

// command runs on a migrated database and writes its log or result to output.
type command func(ctx context.Context, settings config.Config, db *database.DB, output io.Writer) error

func main() {
	if os.Getenv("GOMEMLIMIT") == "" {
		debug.SetMemoryLimit(defaultMemoryLimitBytes)
	}
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := run(ctx, os.Args[1:], env.ToMap(os.Environ()), os.Stdout)
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func run(ctx context.Context, arguments []string, environment map[string]string, output io.Writer) (err error) {
	runCommand, err := parseCommand(arguments)
	if err != nil {
		return err
	}
	settings, err := config.Load(environment)
	if err != nil {
		return err
	}
	db, err := database.Open(ctx, settings.DatabaseURL, settings.DatabaseMaxConnections)
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, db.Close()) }()
	if err := db.Migrate(ctx); err != nil {
		return err
	}
	return runCommand(ctx, settings, db, output)
}

func parseCommand(arguments []string) (command, error) {
	switch {
	case len(arguments) == 0:
		return serveAPI, nil
	case len(arguments) == 3 && arguments[0] == "grant-pro":
		return newGrantProCommand(arguments[1], arguments[2])
	default:
		return nil, errUsage
	}
}
