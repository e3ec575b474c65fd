// Package aurora serves the Kp forecast, from which the app rates the chance of an aurora.
package aurora

import (
	"context"
	"fmt"
	"slices"
	"time"

	"sunslate.app/server/internal/cache"
	"sunslate.app/server/internal/clock"
	"sunslate.app/server/internal/provider"
	"sunslate.app/server/internal/weather"
)

const (
	forecastTTL    = 30 * time.Minute
	forecastMaxAge = 24 * time.Hour
	// historyLength covers the part of today that has passed, in every time zone.
	historyLength = 24 * time.Hour
	cacheKey      = "planetary"
)

// Provider supplies the Kp forecast.
type Provider interface {
	Source() provider.Source
	FetchKpForecast(ctx context.Context) (weather.KpForecast, error)
}

// Service returns the Kp forecast through the provider cache.
type Service struct {
	provider Provider
	cache    *cache.Cache[weather.KpForecast]
	clock    clock.Clock
}

// NewService returns a service that caches in store.
func NewService(store *cache.Store, agency Provider, clock clock.Clock) *Service {
	options := cache.Options[weather.KpForecast]{Name: "kp_forecast", BaseURL: agency.Source().BaseURL, TTL: forecastTTL, MaxAge: forecastMaxAge}
	return &Service{provider: agency, cache: cache.New(store, options), clock: clock}
}

// GetKpForecast returns the intervals of the last 24 hours and all later ones.
func (s *Service) GetKpForecast(ctx context.Context) (weather.KpForecast, error) {
	entry, err := s.cache.Get(ctx, cacheKey, s.fetchCurrentForecast)
	if err != nil {
		return weather.KpForecast{}, err
	}
	forecast := entry.Value
	historyStart := s.clock.Now().Add(-historyLength)
	forecast.Intervals = slices.DeleteFunc(slices.Clone(forecast.Intervals), func(interval weather.KpInterval) bool {
		return !interval.End().After(historyStart)
	})
	return forecast, nil
}

// fetchCurrentForecast treats an expired feed as a failure, because a static file that is no
// longer updated still answers 200.
func (s *Service) fetchCurrentForecast(ctx context.Context) (weather.KpForecast, error) {
	forecast, err := s.provider.FetchKpForecast(ctx)
	if err != nil {
		return weather.KpForecast{}, err
	}
	isCurrent := slices.ContainsFunc(forecast.Intervals, func(interval weather.KpInterval) bool {
		return interval.Kp != nil && interval.End().After(s.clock.Now())
	})
	if !isCurrent {
		return weather.KpForecast{}, fmt.Errorf("feed observed until %s has no current or future Kp value", forecast.ObservedUntil)
	}
	return forecast, nil
}
