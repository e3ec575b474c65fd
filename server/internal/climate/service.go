// Package climate serves the monthly averages behind the Seasonal Planner.
package climate

import (
	"context"
	"fmt"
	"slices"
	"time"

	"sunslate.app/server/internal/cache"
	"sunslate.app/server/internal/clock"
	"sunslate.app/server/internal/geo"
	"sunslate.app/server/internal/provider"
	"sunslate.app/server/internal/ratelimit"
	"sunslate.app/server/internal/weather"
)

const (
	yearCount = 10
	// publicationDelay allows for the archive, which runs about five days behind.
	publicationDelay = 7 * 24 * time.Hour
	summaryMaxAge    = 2 * 365 * 24 * time.Hour
)

// The public archive's quota admits 10 fetches at once and 30 more a day for all users together.
// One user may cause quotaFetchBurst of them at once, then one per quotaFetchRefillInterval.
const (
	quotaFetchBurst          = 5
	quotaFetchRefillInterval = 4 * time.Hour
)

// Archive supplies recorded weather.
type Archive interface {
	Source() provider.Source
	HasQuota() bool
	FetchDays(ctx context.Context, point geo.Point, firstYear, lastYear int) ([]weather.Day, error)
}

// Summary holds the averages of January to December over the years FirstYear to LastYear.
type Summary struct {
	FirstYear int               `json:"firstYear"`
	LastYear  int               `json:"lastYear"`
	Months    [12]MonthAverages `json:"months"`
}

// getRefreshTime returns when the archive has the whole year after LastYear.
func (s Summary) getRefreshTime() time.Time {
	return time.Date(s.LastYear+2, time.January, 1, 0, 0, 0, 0, time.UTC).Add(publicationDelay)
}

// Service returns summaries through the provider cache.
type Service struct {
	archive Archive
	cache   *cache.Cache[Summary]
	clock   clock.Clock
}

// NewService returns a service that caches in store.
func NewService(store *cache.Store, archive Archive, clock clock.Clock) *Service {
	options := cache.Options[Summary]{
		Name:           "climate",
		BaseURL:        archive.Source().BaseURL,
		MaxAge:         summaryMaxAge,
		GetRefreshTime: Summary.getRefreshTime,
	}
	if archive.HasQuota() {
		options.FetchLimiter = ratelimit.New(clock, quotaFetchBurst, quotaFetchRefillInterval)
	}
	return &Service{archive: archive, cache: cache.New(store, options), clock: clock}
}

// GetSummary returns the averages of the last ten complete years in cell.
func (s *Service) GetSummary(ctx context.Context, cell geo.Cell) (Summary, error) {
	entry, err := s.cache.Get(ctx, cell.Key(), func(ctx context.Context) (Summary, error) {
		return s.fetchSummary(ctx, cell.Center())
	})
	return entry.Value, err
}

func (s *Service) fetchSummary(ctx context.Context, point geo.Point) (Summary, error) {
	lastYear := s.clock.Now().UTC().Add(-publicationDelay).Year() - 1
	firstYear := lastYear - yearCount + 1
	days, err := s.archive.FetchDays(ctx, point, firstYear, lastYear)
	if err != nil {
		return Summary{}, err
	}
	months := averageByMonth(days)
	// An incomplete response must not be cached for a year.
	if index := slices.Index(months[:], MonthAverages{}); index >= 0 {
		return Summary{}, fmt.Errorf("archive response of %d days has too few values for %s", len(days), time.Month(index+1))
	}
	return Summary{FirstYear: firstYear, LastYear: lastYear, Months: months}, nil
}
