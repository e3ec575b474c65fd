package shoot

import (
	"context"
	"errors"

	"github.com/google/uuid"

	"sunslate.app/server/internal/api"
	"sunslate.app/server/internal/clock"
	"sunslate.app/server/internal/database"
	"sunslate.app/server/internal/live"
	"sunslate.app/server/internal/plan"
)

// Scorer gives a saved shoot its first score. A shoot is saved even when that fails.
type Scorer interface {
	ScoreIfUnscored(ctx context.Context, shootID uuid.UUID)
}

// Service applies the rules of shoots. A shoot that the user cannot read is reported as not found.
type Service struct {
	store      store
	transactor database.Transactor
	publisher  live.Publisher
	plans      *plan.Service
	scorer     Scorer
	clock      clock.Clock
}

// NewService returns a Service.
func NewService(db *database.DB, plans *plan.Service, scorer Scorer, clock clock.Clock) *Service {
	return &Service{store: store{db}, transactor: db, publisher: live.NewPublisher(db), plans: plans, scorer: scorer, clock: clock}
}

// List returns the user's personal shoots and those on their boards, by start.
func (s *Service) List(ctx context.Context, userID uuid.UUID) ([]api.Shoot, error) {
	return s.listMatching(ctx, userID)
}

// ListActive is List without the done and cancelled shoots.
func (s *Service) ListActive(ctx context.Context, userID uuid.UUID) ([]api.Shoot, error) {
	return s.listMatching(ctx, userID, matchActive(s.clock.Now()))
}

func (s *Service) listMatching(ctx context.Context, userID uuid.UUID, conditions ...any) ([]api.Shoot, error) {
	views, err := s.store.listViews(ctx, userID, conditions...)
	if err != nil {
		return nil, err
	}
	now := s.clock.Now()
	shoots := make([]api.Shoot, len(views))
	for index, view := range views {
		if shoots[index], err = view.toResponse(now); err != nil {
			return nil, err
		}
	}
	return shoots, nil
}

// Get returns one shoot.
func (s *Service) Get(ctx context.Context, userID, id uuid.UUID) (api.Shoot, error) {
	views, err := s.store.listViews(ctx, userID, "shoot_id = ?", id)
	if err != nil {
		return api.Shoot{}, err
	}
	if len(views) == 0 {
		return api.Shoot{}, errNotFound
	}
	return views[0].toResponse(s.clock.Now())
}

// ListScores returns the shoot's score history, oldest first.
func (s *Service) ListScores(ctx context.Context, userID, id uuid.UUID) ([]api.ScoreSample, error) {
	if err := s.RequireAccess(ctx, userID, id, PermissionRead); err != nil {
		return nil, err
	}
	return s.store.listScoreSamples(ctx, id)
}

// Create adds a shoot. For an id that is already in use, it changes nothing and returns that shoot.
func (s *Service) Create(ctx context.Context, userID uuid.UUID, request api.NewShoot) (api.Shoot, error) {
	now := s.clock.Now()
	return s.writeAndScore(ctx, userID, request.ID, func(ctx context.Context) error {
		isUnused, err := s.store.reserveID(ctx, request.ID)
		if err != nil {
			return err
		}
		if !isUnused {
			_, _, err := s.store.getForUpdate(ctx, userID, request.ID)
			return err
		}
		edit, err := s.resolveEdit(ctx, toEditRequest(request, now), userID, now)
		if err != nil {
			return err
		}
		if edit.Location == nil {
			return errLocationRequired
		}
		return s.saveEdit(ctx, record{ID: request.ID, OwnerID: userID}, newDocument(edit), edit, now)
	})
}

// Update merges an edit into a shoot and returns the result.
func (s *Service) Update(ctx context.Context, userID, id uuid.UUID, request api.ShootEdit) (api.Shoot, error) {
	now := s.clock.Now()
	return s.writeAndScore(ctx, userID, id, func(ctx context.Context) error {
		edit, err := s.resolveEdit(ctx, request, userID, now)
		if err != nil {
			return err
		}
		current, userAccess, err := s.store.getForUpdate(ctx, userID, id)
		if err != nil {
			return err
		}
		if edit.hasSharedFields() && !userAccess.CanEdit {
			return errReadOnly
		}
		merged := mergeEdit(document{fields: current.Fields, toggles: userAccess.Toggles, sync: current.SyncState}, edit, now)
		return s.saveEdit(ctx, current, merged, edit, now)
	})
}

// Delete removes a shoot permanently and returns its last state.
func (s *Service) Delete(ctx context.Context, userID, id uuid.UUID) (deleted api.Shoot, err error) {
	err = s.transactor.Transaction(ctx, func(ctx context.Context) error {
		current, userAccess, err := s.store.getForUpdate(ctx, userID, id)
		if err != nil {
			return err
		}
		if !userAccess.CanEdit {
			return errReadOnly
		}
		if deleted, err = s.Get(ctx, userID, id); err != nil {
			return err
		}
		if err := s.publisher.PublishShootsChanged(ctx, id); err != nil {
			return err
		}
		return s.store.delete(ctx, current)
	})
	return deleted, err
}

// writeAndScore scores the shoot after write has committed, so no lock waits for a provider.
func (s *Service) writeAndScore(ctx context.Context, userID, id uuid.UUID, write func(context.Context) error) (api.Shoot, error) {
	if err := s.transactor.Transaction(ctx, write); err != nil {
		return api.Shoot{}, err
	}
	s.scorer.ScoreIfUnscored(ctx, id)
	saved, err := s.Get(ctx, userID, id)
	if errors.Is(err, errNotFound) {
		return api.Shoot{}, s.store.getMissingShootError(ctx, userID, id)
	}
	return saved, err
}
