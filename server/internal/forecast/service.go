// Package forecast serves the hourly weather of a grid cell: the 16-day forecast, continued to
// past day 30 by the ensemble.
package forecast

import (
	"context"
	"time"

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
}

// NewService returns a service that caches in store.
func NewService(store *cache.Store, series SeriesProvider, ensemble EnsembleProvider) *Service {
	return &Service{
		seriesProvider:   series,
		ensembleProvider: ensemble,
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
		encodedCache: cache.NewInMemory(store, cache.Options[encodedForecast]{
			Name:           "encoded_forecast",
			BaseURL:        series.Source().BaseURL,
			TTL:            seriesTTL,
			GetRefreshTime: func(encoded encodedForecast) time.Time { return encoded.refreshAt },
		}, func(encoded encodedForecast) int { return cap(encoded.gzipBody) }),
	}
}

// GetForecast returns the forecast of cell. While the provider fails it returns the last good
// one, or an error that wraps cache.ErrUnavailable. While only the ensemble fails, the hours end
// near day 16.
func (s *Service) GetForecast(ctx context.Context, cell geo.Cell) (*weather.Forecast, error) {
	forecast, _, err := s.assembleForecast(ctx, cell)
	return forecast, err
}

// GetShortRangeForecast is GetForecast without the ensemble, which it does not fetch.
func (s *Service) GetShortRangeForecast(ctx context.Context, cell geo.Cell) (*weather.Forecast, error) {
	forecast, _, err := s.assembleShortRange(ctx, cell)
	return forecast, err
}

// getEncodedForecast returns the response body of GET /forecast. Encoding costs far
// more than the rest of a request, so the body is kept for as long as its inputs are.
func (s *Service) getEncodedForecast(ctx context.Context, cell geo.Cell) (encodedForecast, error) {
	entry, err := s.encodedCache.Get(ctx, cell.Key(), func(ctx context.Context) (encodedForecast, error) {
		forecast, refreshAt, err := s.assembleForecast(ctx, cell)
		if err != nil {
			return encodedForecast{}, err
		}
		return encodeForecast(forecast, refreshAt)
	})
	return entry.Value, err
}

// assembleForecast also returns the earliest time at which the forecast can change.
func (s *Service) assembleForecast(ctx context.Context, cell geo.Cell) (*weather.Forecast, time.Time, error) {
	fetchEnsemble := func(ctx context.Context) (weather.Ensemble, error) {
		return s.ensembleProvider.FetchEnsemble(ctx, cell.Center())
	}
	s.ensembleCache.Prefetch(cell.Key(), fetchEnsemble)
	forecast, refreshAt, err := s.assembleShortRange(ctx, cell)
	if err != nil {
		return nil, time.Time{}, err
	}

	// The cache logs a failure of the ensemble, and the forecast is useful without it.
	ensemble, err := s.ensembleCache.Get(ctx, cell.Key(), fetchEnsemble)
	if err == nil {
		forecast.Hours = mergeEnsemble(forecast.Hours, ensemble.Value)
		forecast.Attributions = provider.ListAttributions(s.seriesProvider.Source(), s.ensembleProvider.Source())
	}
	if ensemble.RefreshAt.Before(refreshAt) {
		refreshAt = ensemble.RefreshAt
	}
	return forecast, refreshAt, nil
}

func (s *Service) assembleShortRange(ctx context.Context, cell geo.Cell) (*weather.Forecast, time.Time, error) {
	series, err := s.seriesCache.Get(ctx, cell.Key(), func(ctx context.Context) (weather.Series, error) {
		return s.seriesProvider.FetchForecast(ctx, cell.Center())
	})
	if err != nil {
		return nil, time.Time{}, err
	}
	return &weather.Forecast{
		Timezone:     series.Value.Timezone,
		FetchedAt:    series.FetchedAt,
		Attributions: provider.ListAttributions(s.seriesProvider.Source()),
		Hours:        series.Value.Hours,
	}, series.RefreshAt, nil
}
