// Package calendarfeed exports a user's shoots as iCalendar at a private, revocable address.
package calendarfeed

import (
	"context"
	"crypto/rand"
	"slices"
	"time"

	"github.com/google/uuid"

	"sunslate.app/server/internal/api"
	"sunslate.app/server/internal/apperror"
	"sunslate.app/server/internal/clock"
	"sunslate.app/server/internal/database"
	"sunslate.app/server/internal/plan"
)

const (
	featureName = "calendar sync"
	// historyLength is how long a finished shoot stays in the feed.
	historyLength = 366 * 24 * time.Hour
)

// Service manages feeds. Reading the settings and revoking the address need no Pro plan.
type Service struct {
	store store
	plans *plan.Service
	clock clock.Clock
}

// NewService returns a Service.
func NewService(db *database.DB, plans *plan.Service, clock clock.Clock) *Service {
	return &Service{store: store{db}, plans: plans, clock: clock}
}

// Get returns the user's feed address and filter.
func (s *Service) Get(ctx context.Context, userID uuid.UUID) (api.CalendarFeed, error) {
	feed, err := s.store.getByUser(ctx, userID)
	response := api.CalendarFeed{Filter: feed.Filter}
	if feed.Token != nil {
		response.Path = new("/feeds/" + *feed.Token + "/shoots.ics")
	}
	return response, err
}

// UpdateFilter replaces the choice of categories to export.
func (s *Service) UpdateFilter(ctx context.Context, userID uuid.UUID, filter api.CalendarFeedFilter) (api.CalendarFeed, error) {
	return s.saveAsPro(ctx, calendarFeed{UserID: userID, Filter: filter}, filterColumn)
}

// RotateAddress gives the feed a new address, which revokes any previous one.
func (s *Service) RotateAddress(ctx context.Context, userID uuid.UUID) (api.CalendarFeed, error) {
	feed := newFeed(userID)
	feed.Token = new(rand.Text())
	return s.saveAsPro(ctx, feed, tokenColumn)
}

// RevokeAddress leaves the feed without an address.
func (s *Service) RevokeAddress(ctx context.Context, userID uuid.UUID) error {
	return s.store.upsertColumn(ctx, newFeed(userID), tokenColumn)
}

// Export returns the calendar of the feed with token. While the user's plan is Free it is empty
// rather than an error, because a calendar app keeps showing outdated events after an error.
func (s *Service) Export(ctx context.Context, token string) (string, error) {
	feed, err := s.store.getByToken(ctx, token)
	if err != nil {
		return "", err
	}
	err = s.plans.RequirePro(ctx, feed.UserID, featureName)
	if apperror.KindOf(err) == apperror.KindForbidden {
		return encodeCalendar(nil), nil
	}
	if err != nil {
		return "", err
	}
	events, err := s.store.listEvents(ctx, feed.UserID, s.clock.Now().Add(-historyLength))
	if err != nil {
		return "", err
	}
	return encodeCalendar(slices.DeleteFunc(events, feed.excludesEvent)), nil
}

func (s *Service) saveAsPro(ctx context.Context, feed calendarFeed, column string) (api.CalendarFeed, error) {
	if err := s.plans.RequirePro(ctx, feed.UserID, featureName); err != nil {
		return api.CalendarFeed{}, err
	}
	if err := s.store.upsertColumn(ctx, feed, column); err != nil {
		return api.CalendarFeed{}, err
	}
	return s.Get(ctx, feed.UserID)
}
