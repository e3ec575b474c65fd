package location

import (
	"context"

	"github.com/google/uuid"

	"sunslate.app/server/internal/api"
	"sunslate.app/server/internal/clock"
	"sunslate.app/server/internal/database"
	"sunslate.app/server/internal/optional"
	"sunslate.app/server/internal/plan"
)

// Service applies the rules of saved locations. Another user's location is reported as not found.
type Service struct {
	store      store
	transactor database.Transactor
	plans      *plan.Service
	clock      clock.Clock
}

// NewService returns a Service.
func NewService(db *database.DB, plans *plan.Service, clock clock.Clock) *Service {
	return &Service{store: store{db}, transactor: db, plans: plans, clock: clock}
}

// List returns the user's locations in their order.
func (s *Service) List(ctx context.Context, userID uuid.UUID) ([]Location, error) {
	return s.store.list(ctx, userID)
}

// Create saves place at the end of the user's list, within the plan's limit.
func (s *Service) Create(ctx context.Context, userID uuid.UUID, place api.Place) (Location, error) {
	place, err := NormalizePlace(place)
	if err != nil {
		return Location{}, err
	}
	location := Location{ID: uuid.New(), UserID: userID, Place: place, CreatedAt: s.clock.Now()}
	err = s.transactor.Transaction(ctx, func(ctx context.Context) error {
		countLocations := func(ctx context.Context) (int64, error) { return s.store.count(ctx, userID) }
		if err := s.plans.CheckLimit(ctx, userID, plan.Locations, countLocations); err != nil {
			return err
		}
		return s.store.insertLast(ctx, &location)
	})
	return location, err
}

// Update changes the fields that are set in changes.
func (s *Service) Update(ctx context.Context, userID, id uuid.UUID, changes api.LocationUpdate) (location Location, err error) {
	err = s.transactor.Transaction(ctx, func(ctx context.Context) error {
		if location, err = s.store.getForUpdate(ctx, userID, id); err != nil {
			return err
		}
		location.Place, err = NormalizePlace(api.Place{
			Name:     optional.GetOr(changes.Name, location.Name),
			Lat:      optional.GetOr(changes.Lat, location.Lat),
			Lon:      optional.GetOr(changes.Lon, location.Lon),
			Timezone: optional.GetOr(changes.Timezone, location.Timezone),
		})
		if err != nil {
			return err
		}
		return s.store.updatePlace(ctx, location)
	})
	return location, err
}

// Reorder puts the locations in ids first, in that order, and returns the whole list. It ignores
// ids that are not the user's.
func (s *Service) Reorder(ctx context.Context, userID uuid.UUID, ids []uuid.UUID) ([]Location, error) {
	if err := s.store.reorder(ctx, userID, ids); err != nil {
		return nil, err
	}
	return s.store.list(ctx, userID)
}

// Delete removes one of the user's locations.
func (s *Service) Delete(ctx context.Context, userID, id uuid.UUID) error {
	return s.store.delete(ctx, userID, id)
}
