// Package tide serves the predictions of the nearest official station, or else a model estimate.
package tide

import (
	"context"
	"time"

	"sunslate.app/server/internal/cache"
	"sunslate.app/server/internal/clock"
	"sunslate.app/server/internal/coastline"
	"sunslate.app/server/internal/geo"
	"sunslate.app/server/internal/provider"
	"sunslate.app/server/internal/sealevel"
)

const (
	maxCoastDistanceKm = 100
	// reportTimeout bounds all the provider calls of one report; the app times out after 10 s.
	reportTimeout = 9 * time.Second
	// predictionsMaxAge is the age up to which cached predictions still cover a report.
	predictionsMaxAge = 36 * time.Hour
)

// predictions is the cached tide of one station or model cell.
type predictions struct {
	Extremes       []sealevel.Extreme
	Curve          []sealevel.Sample
	IsInterpolated bool
}

// report is the tide for a position.
type report struct {
	predictions cache.Entry[predictions]
	// station is nil for a model estimate.
	station    *sealevel.Station
	datum      sealevel.Datum
	distanceKm float64
	source     provider.Source
}

// Service returns tides through the provider cache.
type Service struct {
	networks []*stationNetwork
	model    *modelEstimator
	clock    clock.Clock
}

// NewService returns a service that caches in store.
func NewService(store *cache.Store, clock clock.Clock, model Model, agencies ...Agency) *Service {
	service := &Service{model: newModelEstimator(store, model), clock: clock}
	for _, agency := range agencies {
		service.networks = append(service.networks, newStationNetwork(store, clock, agency))
	}
	return service
}

// getReport returns nil when point is too far from a coast.
func (s *Service) getReport(ctx context.Context, point geo.Point) (*report, error) {
	coast, isCoastal := coastline.FindNearest(point, maxCoastDistanceKm)
	if !isCoastal {
		return nil, nil
	}
	ctx, cancel := context.WithTimeout(ctx, reportTimeout)
	defer cancel()
	if official, err := s.findStationReport(ctx, point); official != nil || err != nil {
		return official, err
	}
	return s.model.getReport(ctx, coast)
}

// getReportPeriod covers today and the next two days in any zone, also when a day has 25 hours.
func (s *Service) getReportPeriod() sealevel.Period {
	now := s.clock.Now()
	return sealevel.Period{Start: now.Add(-26 * time.Hour), End: now.Add(74 * time.Hour)}
}
