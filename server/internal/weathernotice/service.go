// Package weathernotice serves the watches, warnings and advisories of weather agencies.
package weathernotice

import (
	"cmp"
	"context"
	"slices"
	"time"

	"sunslate.app/server/internal/cache"
	"sunslate.app/server/internal/clock"
	"sunslate.app/server/internal/geo"
	"sunslate.app/server/internal/provider"
	"sunslate.app/server/internal/weather"
)

const (
	reportTTL = 5 * time.Minute
	// reportMaxAge is short because an old empty report would hide a newer notice.
	reportMaxAge = time.Hour
)

// Provider supplies an agency's notices.
type Provider interface {
	Source() provider.Source
	MayCover(point geo.Point) bool
	FetchNotices(ctx context.Context, point geo.Point) (weather.NoticeReport, error)
}

// Service returns notices through the provider cache.
type Service struct {
	provider Provider
	cache    *cache.Cache[weather.NoticeReport]
	clock    clock.Clock
}

// NewService returns a service that caches in store.
func NewService(store *cache.Store, agency Provider, clock clock.Clock) *Service {
	return &Service{
		provider: agency,
		clock:    clock,
		cache: cache.New(store, cache.Options[weather.NoticeReport]{
			Name:    "weather_notices",
			BaseURL: agency.Source().BaseURL,
			TTL:     reportTTL,
			MaxAge:  reportMaxAge,
		}),
	}
}

// GetReport returns the notices of cell that have not ended, most severe first.
func (s *Service) GetReport(ctx context.Context, cell geo.Cell) (weather.NoticeReport, error) {
	if !s.provider.MayCover(cell.Center()) {
		return weather.NoticeReport{Covered: false}, nil
	}
	entry, err := s.cache.Get(ctx, cell.Key(), func(ctx context.Context) (weather.NoticeReport, error) {
		return s.provider.FetchNotices(ctx, cell.Center())
	})
	if err != nil {
		return weather.NoticeReport{}, err
	}
	notices := slices.DeleteFunc(slices.Clone(entry.Value.Notices), func(notice weather.Notice) bool {
		return notice.HasEnded(s.clock.Now())
	})
	slices.SortStableFunc(notices, func(a, b weather.Notice) int {
		return cmp.Or(cmp.Compare(b.Severity, a.Severity), a.Start.Compare(b.Start))
	})
	return weather.NoticeReport{Covered: entry.Value.Covered, Notices: notices}, nil
}
