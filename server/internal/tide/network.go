package tide

import (
	"context"
	"errors"
	"sync"
	"time"

	"sunslate.app/server/internal/cache"
	"sunslate.app/server/internal/clock"
	"sunslate.app/server/internal/geo"
	"sunslate.app/server/internal/provider"
	"sunslate.app/server/internal/sealevel"
	"sunslate.app/server/internal/spatial"
)

const (
	day               = 24 * time.Hour
	stationListTTL    = 7 * day
	stationListMaxAge = 365 * day
	predictionsTTL    = 12 * time.Hour
)

// Agency supplies official predictions.
type Agency interface {
	// Name distinguishes the cache entries of agencies that share an address.
	Name() string
	Source() provider.Source
	// MayCover limits the positions that depend on the agency, and so the reach of its outage.
	MayCover(point geo.Point) bool
	FetchStations(ctx context.Context) ([]sealevel.Station, error)
	// FetchExtremes returns an empty list only when the station certainly has no predictions.
	FetchExtremes(ctx context.Context, stationID string, period sealevel.Period) ([]sealevel.Extreme, error)
	FetchCurve(ctx context.Context, stationID string, period sealevel.Period) ([]sealevel.Sample, error)
}

// stationList is an agency's cached stations. Its index is built at first use and is not stored.
type stationList struct {
	Stations  []sealevel.Station
	indexOnce sync.Once
	index     *spatial.Index[sealevel.Station]
}

// stationNetwork reads one agency through the cache.
type stationNetwork struct {
	agency           Agency
	clock            clock.Clock
	listCache        *cache.Cache[*stationList]
	predictionsCache *cache.Cache[predictions]
}

func newStationNetwork(store *cache.Store, clock clock.Clock, agency Agency) *stationNetwork {
	return &stationNetwork{
		agency: agency,
		clock:  clock,
		listCache: cache.New(store, cache.Options[*stationList]{
			Name:    "tide_stations",
			BaseURL: agency.Source().BaseURL,
			TTL:     stationListTTL,
			MaxAge:  stationListMaxAge,
		}),
		predictionsCache: cache.New(store, cache.Options[predictions]{
			Name:    "tide_predictions",
			BaseURL: agency.Source().BaseURL,
			TTL:     predictionsTTL,
			MaxAge:  predictionsMaxAge,
		}),
	}
}

func (n *stationNetwork) getStationIndex(ctx context.Context) (*spatial.Index[sealevel.Station], error) {
	entry, err := n.listCache.Get(ctx, n.agency.Name(), n.fetchStationList)
	if err != nil {
		return nil, err
	}
	list := entry.Value
	list.indexOnce.Do(func() {
		list.index = spatial.NewIndex(list.Stations, func(station sealevel.Station) geo.Point { return station.Point })
	})
	return list.index, nil
}

func (n *stationNetwork) fetchStationList(ctx context.Context) (*stationList, error) {
	stations, err := n.agency.FetchStations(ctx)
	if err != nil {
		return nil, err
	}
	if len(stations) == 0 {
		return nil, errors.New("station list is empty")
	}
	return &stationList{Stations: stations}, nil
}

func (n *stationNetwork) getPredictions(ctx context.Context, station sealevel.Station) (cache.Entry[predictions], error) {
	return n.predictionsCache.Get(ctx, n.agency.Name()+"/"+station.ID, func(ctx context.Context) (predictions, error) {
		return n.fetchPredictions(ctx, station)
	})
}

// fetchPredictions interpolates the curve when the agency does not supply a complete one.
func (n *stationNetwork) fetchPredictions(ctx context.Context, station sealevel.Station) (predictions, error) {
	// Interpolation needs an extreme beyond each end of every report served from this fetch.
	now := n.clock.Now().Truncate(time.Hour)
	period := sealevel.Period{Start: now.Add(-2 * day), End: now.Add(5 * day)}

	extremes, err := n.agency.FetchExtremes(ctx, station.ID, period)
	if err != nil || len(extremes) == 0 {
		return predictions{}, err
	}
	if station.HasCurve {
		if curve, err := n.agency.FetchCurve(ctx, station.ID, period); err == nil && isCurveComplete(curve, extremes) {
			return predictions{Extremes: extremes, Curve: curve}, nil
		}
	}
	return predictions{Extremes: extremes, Curve: sealevel.InterpolateExtremes(extremes), IsInterpolated: true}, nil
}

// isCurveComplete reports whether curve runs without a gap from the first extreme to the last.
func isCurveComplete(curve []sealevel.Sample, extremes []sealevel.Extreme) bool {
	previousTime := extremes[0].Time
	for _, sample := range curve {
		if sample.Time.Sub(previousTime) > sealevel.CurveStep {
			return false
		}
		previousTime = sample.Time
	}
	return extremes[len(extremes)-1].Time.Sub(previousTime) <= sealevel.CurveStep
}
