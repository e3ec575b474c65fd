package preference

import (
	"context"

	"github.com/google/uuid"

	"sunslate.app/server/internal/api"
	"sunslate.app/server/internal/clock"
	"sunslate.app/server/internal/database"
	"sunslate.app/server/internal/optional"
)

// Service reads and changes profiles.
type Service struct {
	store      store
	transactor database.Transactor
	clock      clock.Clock
}

// NewService returns a Service.
func NewService(db *database.DB, clock clock.Clock) *Service {
	return &Service{store: store{db}, transactor: db, clock: clock}
}

// Get returns the user's profile.
func (s *Service) Get(ctx context.Context, userID uuid.UUID) (Profile, error) {
	current, err := s.store.get(ctx, userID)
	if err != nil {
		return Profile{}, err
	}
	return current.toProfile(s.clock.Now()), nil
}

// Update loads the preset of update.ShootType, if that is set, and then applies update.Values.
func (s *Service) Update(ctx context.Context, userID uuid.UUID, update api.PreferencesUpdate) (Profile, error) {
	return s.modifyProfile(ctx, userID, func(profile Profile) (Profile, error) {
		if update.ShootType != nil {
			profile = profile.loadPreset(*update.ShootType)
		}
		return profile.applyChanges(optional.GetOr(update.Values, api.PreferenceChanges{}))
	})
}

// Reset loads the preset of the user's shoot type.
func (s *Service) Reset(ctx context.Context, userID uuid.UUID) (Profile, error) {
	return s.modifyProfile(ctx, userID, func(profile Profile) (Profile, error) {
		return profile.loadPreset(profile.ShootType), nil
	})
}

func (s *Service) modifyProfile(ctx context.Context, userID uuid.UUID, modify func(Profile) (Profile, error)) (Profile, error) {
	var profile Profile
	err := s.transactor.Transaction(ctx, func(ctx context.Context) error {
		current, err := s.store.getForUpdate(ctx, userID)
		if err != nil {
			return err
		}
		if profile, err = modify(current.toProfile(s.clock.Now())); err != nil {
			return err
		}
		return s.store.update(ctx, userID, profile)
	})
	return profile, err
}
