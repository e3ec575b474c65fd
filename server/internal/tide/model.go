package tide

import (
	"context"
	"time"

	"sunslate.app/server/internal/apperror"
	"sunslate.app/server/internal/cache"
	"sunslate.app/server/internal/geo"
	"sunslate.app/server/internal/provider"
	"sunslate.app/server/internal/sealevel"
	"sunslate.app/server/internal/spatial"
)

const estimateTTL = 6 * time.Hour

// errNoEstimate is an error, not a lack of support, because a model that has lost its data answers
// exactly as one that has no sea at the position.
var errNoEstimate = apperror.New(apperror.KindUnavailable, "no_tide_estimate",
	"The tide model has no data for this stretch of coast. Try a spot nearer the open sea.")

// Model supplies modelled heights above mean sea level.
type Model interface {
	Source() provider.Source
	FetchSeaLevels(ctx context.Context, point geo.Point) ([]sealevel.Sample, error)
}

// modelEstimator reads the model through the cache.
type modelEstimator struct {
	model Model
	cache *cache.Cache[predictions]
}

func newModelEstimator(store *cache.Store, model Model) *modelEstimator {
	return &modelEstimator{model: model, cache: cache.New(store, cache.Options[predictions]{
		Name:           "tide_estimate",
		BaseURL:        model.Source().BaseURL,
		TTL:            estimateTTL,
		MaxAge:         predictionsMaxAge,
		ValidateUpdate: validateEstimateUpdate,
	})}
}

func validateEstimateUpdate(previous, next predictions) error {
	if len(next.Curve) == 0 && len(previous.Curve) > 0 {
		return errNoEstimate
	}
	return nil
}

func (e *modelEstimator) getReport(ctx context.Context, coast spatial.Match[geo.Point]) (*report, error) {
	cell := coast.Item.Cell()
	entry, err := e.cache.Get(ctx, cell.Key(), func(ctx context.Context) (predictions, error) {
		samples, err := e.model.FetchSeaLevels(ctx, cell.Center())
		return predictions{Extremes: sealevel.FindExtremes(samples), Curve: sealevel.SmoothSamples(samples)}, err
	})
	if err != nil {
		return nil, err
	}
	if len(entry.Value.Curve) == 0 {
		return nil, errNoEstimate
	}
	return &report{predictions: entry, datum: sealevel.MeanSeaLevel, distanceKm: coast.DistanceKm, source: e.model.Source()}, nil
}
