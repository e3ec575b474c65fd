package main

import (
	"context"
	"fmt"
	"os"
	"time"

	"sunslate.app/server/internal/app"
	"sunslate.app/server/internal/clock"
)

// shiftedClock runs at normal speed from another starting time.
type shiftedClock struct {
	offset time.Duration
}

func (c shiftedClock) Now() time.Time {
	return clock.System{}.Now().Add(c.offset)
}

// configureClock starts the clock at DEV_CLOCK_START, when set, so that a recorded provider
// response can be replayed on its own date. It must precede the features that keep the clock.
func configureClock(_ context.Context, dependencies *app.Dependencies) error {
	value := os.Getenv("DEV_CLOCK_START")
	if value == "" {
		return nil
	}
	start, err := time.Parse(time.RFC3339, value)
	if err != nil {
		return fmt.Errorf("DEV_CLOCK_START must be an RFC 3339 time such as 2026-10-13T06:00:00Z, got %q", value)
	}
	dependencies.Clock = shiftedClock{offset: start.Sub(clock.System{}.Now())}
	return nil
}
