package main

import (
	"context"
	"fmt"
	"io"
	"time"

	"sunslate.app/server/internal/billing"
	"sunslate.app/server/internal/clock"
	"sunslate.app/server/internal/config"
	"sunslate.app/server/internal/database"
)

// newGrantProCommand returns a command that grants Pro through the end of lastDate in UTC.
func newGrantProCommand(email, lastDate string) (command, error) {
	lastDay, err := time.Parse(time.DateOnly, lastDate)
	if err != nil {
		return nil, fmt.Errorf("%q is not a date in the format YYYY-MM-DD", lastDate)
	}
	return func(ctx context.Context, _ config.Config, db *database.DB, output io.Writer) error {
		if err := billing.NewService(db, clock.System{}, nil).GrantPro(ctx, email, lastDay.AddDate(0, 0, 1)); err != nil {
			return err
		}
		_, err := fmt.Fprintf(output, "Granted Pro to %s through %s (UTC).\n", email, lastDate)
		return err
	}, nil
}
