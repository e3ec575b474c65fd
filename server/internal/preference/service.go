package preference

import (
	"context"

	"github.com/google/uuid"

	"sunslate.app/server/internal/api"
	"sunslate.app/server/internal/clock"
	"sunslate.app/server/internal/database"
	"sunslate.app/server/internal/optional"
)

// ChangeHook reacts to a change of a user's profile.
type ChangeHook = func(ctx context.Context, userID uuid.UUID)

// Service reads and changes profiles.
type Service struct {
	store       store
	transactor  database.Transactor
	clock       clock.Clock
	afterChange []ChangeHook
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

// GetMany returns the profiles of the given users by id, omitting deleted accounts.
func (s *Service) GetMany(ctx context.Context, userIDs []uuid.UUID) (map[uuid.UUID]Profile, error) {
	records, err := s.store.getMany(ctx, userIDs)
	if err != nil {
		return nil, err
	}
	now := s.clock.Now()
	profiles := make(map[uuid.UUID]Profile, len(records))
	for _, current := range records {
		profiles[current.ID] = current.toProfile(now)
	}
	return profiles, nil
}

// AfterChange registers a hook that runs once an update is committed.
func (s *Service) AfterChange(hook ChangeHook) {
	s.afterChange = append(s.afterChange, hook)
}

// Update loads the preset of update.ShootType, if that is set, and then applies update.Values.
func (s *Service) Update(ctx context.Context, userID uuid.UUID, update api.PreferencesUpdate) (Profile, error) {
	var profile Profile
	err := s.transactor.Transaction(ctx, func(ctx context.Context) error {
		current, err := s.store.getForUpdate(ctx, userID)
		if err != nil {
			return err
		}
		profile = current.toProfile(s.clock.Now())
		if update.ShootType != nil {
			profile = profile.loadPreset(*update.ShootType)
		}
		if profile, err = profile.applyChanges(optional.GetOr(update.Values, api.PreferenceChanges{})); err != nil {
			return err
		}
		return s.store.update(ctx, userID, profile)
	})
	if err != nil {
		return Profile{}, err
	}
	for _, hook := range s.afterChange {
		hook(ctx, userID)
	}
	return profile, nil
}
