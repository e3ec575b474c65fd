package shootscore

import (
	"context"
	"log/slog"
	"maps"
	"slices"
	"sync"
	"time"

	"github.com/google/uuid"
	"golang.org/x/sync/errgroup"

	"sunslate.app/server/internal/clock"
	"sunslate.app/server/internal/database"
	"sunslate.app/server/internal/geo"
	"sunslate.app/server/internal/live"
	"sunslate.app/server/internal/preference"
	"sunslate.app/server/internal/weather"
)

const (
	// batchSize and maxConcurrentCells bound the shoots and the forecasts that a refresh holds.
	batchSize          = 500
	maxConcurrentCells = 4
	// requestForecastTimeout is how long a request waits for forecasts. The job scores the rest.
	requestForecastTimeout = 1500 * time.Millisecond
)

// ForecastSource supplies the forecast of a cell, or nil and an error that it has logged.
type ForecastSource interface {
	GetShortRangeForecast(ctx context.Context, cell geo.Cell) (*weather.Forecast, error)
}

// NoticeWriter stores a notice of each change, keyed by shoot id, in the context's transaction.
type NoticeWriter interface {
	CreateNotices(ctx context.Context, changes map[uuid.UUID]Change) error
}

// Dependencies holds what a Refresher needs.
type Dependencies struct {
	DB          *database.DB
	Forecasts   ForecastSource
	Preferences *preference.Service
	Notices     NoticeWriter
	Clock       clock.Clock
	Logger      *slog.Logger
}

// Refresher brings stored scores up to date with the forecast.
type Refresher struct {
	Dependencies
	store     store
	publisher live.Publisher
	// runMutex makes a run that is requested during another one wait for it instead of being skipped.
	runMutex sync.Mutex
}

// NewRefresher returns a Refresher.
func NewRefresher(dependencies Dependencies) *Refresher {
	return &Refresher{Dependencies: dependencies, store: store{dependencies.DB}, publisher: live.NewPublisher(dependencies.DB)}
}

// RefreshAll rescores every shoot within the forecast's range, unless another replica is doing so.
func (r *Refresher) RefreshAll(ctx context.Context) error {
	r.runMutex.Lock()
	defer r.runMutex.Unlock()
	return r.store.runUnlessLocked(ctx, func() error { return r.refreshMatching(ctx, ctx) })
}

// ScoreIfUnscored gives a shoot without a score its baseline.
func (r *Refresher) ScoreIfUnscored(ctx context.Context, shootID uuid.UUID) {
	r.refreshWithinRequest(ctx, filterUnscoredByID(shootID))
}

// RefreshOwnedBy rescores the shoots of a user whose preferences changed.
func (r *Refresher) RefreshOwnedBy(ctx context.Context, ownerID uuid.UUID) {
	r.refreshWithinRequest(ctx, filterByOwner(ownerID))
}

// refreshWithinRequest only logs a failure, because the request's own write has already committed.
func (r *Refresher) refreshWithinRequest(ctx context.Context, shootFilter filter) {
	forecastCtx, cancel := context.WithTimeout(ctx, requestForecastTimeout)
	defer cancel()
	if err := r.refreshMatching(ctx, forecastCtx, shootFilter); err != nil && ctx.Err() == nil {
		r.Logger.Error("scoring shoots failed", "error", err)
	}
}

// refreshMatching uses ctx for the database and forecastCtx for forecasts.
func (r *Refresher) refreshMatching(ctx, forecastCtx context.Context, filters ...filter) error {
	var last candidate
	for {
		now := r.Clock.Now()
		batch, err := r.store.listCandidates(ctx, last, now, filters)
		if err != nil || len(batch) == 0 {
			return err
		}
		profiles, err := r.Preferences.GetMany(ctx, listOwnerIDs(batch))
		if err != nil {
			return err
		}
		updates, err := r.computeUpdates(forecastCtx, batch, profiles, now)
		if err != nil {
			return err
		}
		if err := r.commitUpdates(ctx, updates, now); err != nil || len(batch) < batchSize {
			return err
		}
		last = batch[len(batch)-1]
	}
}

func listOwnerIDs(batch []candidate) []uuid.UUID {
	ownerIDs := map[uuid.UUID]struct{}{}
	for _, shoot := range batch {
		ownerIDs[shoot.OwnerID] = struct{}{}
	}
	return slices.Collect(maps.Keys(ownerIDs))
}

func (r *Refresher) computeUpdates(ctx context.Context, batch []candidate, profiles map[uuid.UUID]preference.Profile, now time.Time) ([]*update, error) {
	indexesByCell := map[geo.Cell][]int{}
	for index, shoot := range batch {
		cell := shoot.getPoint().Cell()
		indexesByCell[cell] = append(indexesByCell[cell], index)
	}

	updates := make([]*update, len(batch))
	var cells errgroup.Group
	cells.SetLimit(maxConcurrentCells)
	for cell, indexes := range indexesByCell {
		cells.Go(func() (err error) {
			// The cache logs a failure, and the cell's shoots then keep their last scores.
			forecast, _ := r.Forecasts.GetShortRangeForecast(ctx, cell)
			if forecast == nil {
				return nil
			}
			for _, index := range indexes {
				shoot := batch[index]
				if updates[index], err = shoot.computeUpdate(forecast, profiles[shoot.OwnerID], now); err != nil {
					return err
				}
			}
			return nil
		})
	}
	err := cells.Wait()
	return slices.DeleteFunc(updates, func(entry *update) bool { return entry == nil }), err
}

// commitUpdates writes scores and their notices in one transaction, so neither exists without the other.
func (r *Refresher) commitUpdates(ctx context.Context, updates []*update, now time.Time) error {
	if len(updates) == 0 {
		return nil
	}
	return r.DB.Transaction(ctx, func(ctx context.Context) error {
		applied, err := r.store.applyUpdates(ctx, updates, now)
		if err != nil {
			return err
		}
		var changedIDs []uuid.UUID
		changes := map[uuid.UUID]Change{}
		for _, entry := range applied {
			if entry.isVisible {
				changedIDs = append(changedIDs, entry.ID)
			}
			if entry.change != nil {
				changes[entry.ID] = *entry.change
			}
		}
		if err := r.publisher.PublishShootsChanged(ctx, changedIDs...); err != nil || len(changes) == 0 {
			return err
		}
		return r.Notices.CreateNotices(ctx, changes)
	})
}
