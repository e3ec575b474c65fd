// Command dev runs the server for development, with fakes for the outside services, seed data,
// and control routes under /dev/.
package main

import (
	"context"
	"errors"
	"flag"
	"fmt"
	"log/slog"
	"os"
	"os/signal"
	"syscall"

	"golang.org/x/crypto/bcrypt"

	"sunslate.app/server/internal/app"
	"sunslate.app/server/internal/clock"
)

type options struct {
	resetsDatabase    bool
	usesLiveProviders bool
}

func main() {
	var flags options
	flag.BoolVar(&flags.resetsDatabase, "reset", false, "drop the database before starting")
	flag.BoolVar(&flags.usesLiveProviders, "live", false, "use the real data providers instead of sample data")
	flag.Parse()

	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := run(ctx, flags)
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func run(ctx context.Context, flags options) (err error) {
	settings, err := loadSettings()
	if err != nil {
		return err
	}
	db, err := prepareDatabase(ctx, settings, flags.resetsDatabase)
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, db.Close()) }()
	if err := db.Migrate(ctx); err != nil {
		return err
	}

	dependencies := app.Dependencies{
		Config:     settings,
		DB:         db,
		Clock:      clock.System{},
		Logger:     slog.New(slog.NewTextHandler(os.Stdout, &slog.HandlerOptions{Level: settings.LogLevel})),
		BcryptCost: bcrypt.MinCost,
	}
	features := newFeatures(flags)
	if err := configureFeatures(ctx, &dependencies, features); err != nil {
		return err
	}
	application, err := app.New(dependencies)
	if err != nil {
		return err
	}
	if err := seedDatabase(ctx, application, features); err != nil {
		return fmt.Errorf("seed database: %w", err)
	}
	return application.Serve(ctx, newHandler(application, features))
}

func configureFeatures(ctx context.Context, dependencies *app.Dependencies, features []feature) error {
	for _, feature := range features {
		if feature.configure == nil {
			continue
		}
		if err := feature.configure(ctx, dependencies); err != nil {
			return err
		}
	}
	return nil
}
