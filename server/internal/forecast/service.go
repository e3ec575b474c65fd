// Package forecast serves the hourly weather of a grid cell: the 16-day forecast, continued to
// past day 30 by the ensemble.
package forecast

import (
	"context"
	"crypto/sha256"
	"fmt"
	"slices"
	"time"

	"golang.org/x/sync/semaphore"

	"sunslate.app/server/internal/cache"
	"sunslate.app/server/internal/geo"
	"sunslate.app/server/internal/provider"
	"sunslate.app/server/internal/weather"
)

const (
	seriesTTL   = time.Hour
	ensembleTTL = 12 * time.Hour
	// maxAge is how long the last good data is served while a provider fails.
	maxAge = 3 * 24 * time.Hour
	// ensembleMaxWait is how long a slow ensemble may delay a forecast that is otherwise ready.
	ensembleMaxWait = 3 * time.Second
	// maxConcurrentBuilds bounds the memory of a burst of misses, each of which needs megabytes.
	maxConcurrentBuilds = 16
)

// SeriesProvider supplies the 16-day forecast.
type SeriesProvider interface {
	Source() provider.Source
	FetchForecast(ctx context.Context, point geo.Point) (weather.Series, error)
}

// EnsembleProvider supplies the extended range.
type EnsembleProvider interface {
	Source() provider.Source
	FetchEnsemble(ctx context.Context, point geo.Point) (weather.Ensemble, error)
}

// Service returns forecasts through the provider cache.
type Service struct {
	seriesProvider   SeriesProvider
	ensembleProvider EnsembleProvider
	seriesCache      *cache.Cache[weather.Series]
	ensembleCache    *cache.Cache[weather.Ensemble]
	encodedCache     *cache.Cache[encodedForecast]
	buildSlots       *semaphore.Weighted
}

// NewService returns a service that caches in store.
func NewService(store *cache.Store, series SeriesProvider, ensemble EnsembleProvider) *Service {
	return &Service{
		seriesProvider:   series,
		ensembleProvider: ensemble,
		buildSlots:       semaphore.NewWeighted(maxConcurrentBuilds),
		seriesCache: cache.New(store, cache.Options[weather.Series]{
			Name:           "forecast",
			BaseURL:        series.Source().BaseURL,
			TTL:            seriesTTL,
			MaxAge:         maxAge,
			ValidateUpdate: func(previous, next weather.Series) error { return validateUpdate(previous.Hours, next.Hours) },
		}),
		ensembleCache: cache.New(store, cache.Options[weather.Ensemble]{
			Name:           "ensemble",
			BaseURL:        ensemble.Source().BaseURL,
			TTL:            ensembleTTL,
			MaxAge:         maxAge,
			MaxWait:        ensembleMaxWait,
			ValidateUpdate: func(previous, next weather.Ensemble) error { return validateUpdate(previous.Steps, next.Steps) },
		}),
		encodedCache: cache.New(store, cache.Options[encodedForecast]{
			// A body has data from both providers, so its key depends on both addresses.
			Name:           fmt.Sprintf("encoded_forecast_%.4x", sha256.Sum256([]byte(ensemble.Source().BaseURL))),
			BaseURL:        series.Source().BaseURL,
			GetRefreshTime: func(encoded encodedForecast) time.Time { return encoded.RefreshAt },
			GetExpiryTime:  func(encoded encodedForecast) time.Time { return encoded.FetchedAt.Add(maxAge) },
		}),
	}
}

// inputs are the cache entries that make up a forecast. The ensemble has no steps when it is
// unavailable or was not asked for.
type inputs struct {
	series   cache.Entry[weather.Series]
	ensemble cache.Entry[weather.Ensemble]
}

// GetForecast returns the forecast of cell. While the provider fails it returns the last good
// one, or an error that wraps cache.ErrUnavailable. While only the ensemble fails, the hours end
// near day 16.
func (s *Service) GetForecast(ctx context.Context, cell geo.Cell) (*weather.Forecast, error) {
	entries, err := s.getInputs(ctx, cell)
	if err != nil {
		return nil, err
	}
	return s.buildForecast(entries), nil
}

// GetShortRangeForecast is GetForecast without the ensemble, which it does not fetch.
func (s *Service) GetShortRangeForecast(ctx context.Context, cell geo.Cell) (*weather.Forecast, error) {
	series, err := s.getSeries(ctx, cell)
	if err != nil {
		return nil, err
	}
	return s.buildForecast(inputs{series: series}), nil
}

// getEncodedForecast returns the response body of GET /forecast. Building one costs far more than
// the rest of a request, so bodies are cached too, and a cached one never waits for a build slot.
func (s *Service) getEncodedForecast(ctx context.Context, cell geo.Cell) (encodedForecast, error) {
	entry, err := s.encodedCache.Get(ctx, cell.Key(), func(ctx context.Context) (encodedForecast, error) {
		if err := s.buildSlots.Acquire(ctx, 1); err != nil {
			return encodedForecast{}, fmt.Errorf("wait for a build slot: %w", err)
		}
		defer s.buildSlots.Release(1)
		entries, err := s.getInputs(ctx, cell)
		if err != nil {
			return encodedForecast{}, err
		}
		refreshAt := slices.MinFunc([]time.Time{entries.series.RefreshAt, entries.ensemble.RefreshAt}, time.Time.Compare)
		return encodeForecast(s.buildForecast(entries), refreshAt)
	})
	return entry.Value, err
}

func (s *Service) getInputs(ctx context.Context, cell geo.Cell) (inputs, error) {
	fetchEnsemble := func(ctx context.Context) (weather.Ensemble, error) {
		return s.ensembleProvider.FetchEnsemble(ctx, cell.Center())
	}
	s.ensembleCache.Prefetch(ctx, cell.Key(), fetchEnsemble)
	series, err := s.getSeries(ctx, cell)
	if err != nil {
		return inputs{}, err
	}
	// The cache logs a failure of the ensemble, and the forecast is useful without it.
	ensemble, _ := s.ensembleCache.Get(ctx, cell.Key(), fetchEnsemble)
	return inputs{series: series, ensemble: ensemble}, nil
}

func (s *Service) getSeries(ctx context.Context, cell geo.Cell) (cache.Entry[weather.Series], error) {
	return s.seriesCache.Get(ctx, cell.Key(), func(ctx context.Context) (weather.Series, error) {
		return s.seriesProvider.FetchForecast(ctx, cell.Center())
	})
}

func (s *Service) buildForecast(entries inputs) *weather.Forecast {
	hours, sources := entries.series.Value.Hours, []provider.Source{s.seriesProvider.Source()}
	if len(entries.ensemble.Value.Steps) > 0 {
		hours = mergeEnsemble(hours, entries.ensemble.Value)
		sources = append(sources, s.ensembleProvider.Source())
	}
	return &weather.Forecast{
		Timezone:     entries.series.Value.Timezone,
		FetchedAt:    entries.series.FetchedAt,
		Attributions: provider.ListAttributions(sources...),
		Hours:        hours,
	}
}
