package user

import (
	"context"

	"github.com/google/uuid"

	"sunslate.app/server/internal/api"
	"sunslate.app/server/internal/apperror"
	"sunslate.app/server/internal/clock"
	"sunslate.app/server/internal/database"
	"sunslate.app/server/internal/optional"
	"sunslate.app/server/internal/plan"
	"sunslate.app/server/internal/text"
)

// Draft holds the validated values of an account to create.
type Draft struct {
	Email         string
	DisplayName   string
	PasswordHash  []byte
	GoogleSubject *string
	// Units defaults to metric.
	Units *api.Units
}

// DeletionHook removes or transfers what a feature holds for a user, where a cascading foreign
// key is not enough.
type DeletionHook = func(ctx context.Context, userID uuid.UUID) error

// Service applies the rules of accounts.
type Service struct {
	store        *Store
	transactor   database.Transactor
	clock        clock.Clock
	beforeDelete []DeletionHook
}

// NewService returns a Service.
func NewService(db *database.DB, clock clock.Clock) *Service {
	return &Service{store: NewStore(db), transactor: db, clock: clock}
}

// Create adds a Free account, or returns ErrEmailTaken.
func (s *Service) Create(ctx context.Context, draft Draft) (User, error) {
	user := User{
		ID:            uuid.New(),
		Email:         NormalizeEmail(draft.Email),
		DisplayName:   text.NormalizeLine(draft.DisplayName),
		PasswordHash:  draft.PasswordHash,
		GoogleSubject: draft.GoogleSubject,
		ShootType:     api.ShootTypeLandscape,
		Units:         optional.GetOr(draft.Units, api.UnitsMetric),
		Theme:         api.ThemeNameSystem,
		CreatedAt:     s.clock.Now(),
	}
	return user, s.store.insert(ctx, user)
}

// Get returns the user with the given id, or ErrNotFound.
func (s *Service) Get(ctx context.Context, id uuid.UUID) (User, error) {
	return s.store.Get(ctx, id)
}

// Update changes the fields that are set in changes. A specialty theme needs Pro.
func (s *Service) Update(ctx context.Context, id uuid.UUID, changes api.UserUpdate) (user User, err error) {
	err = s.transactor.Transaction(ctx, func(ctx context.Context) error {
		if user, err = s.store.GetForUpdate(ctx, id); err != nil {
			return err
		}
		user.DisplayName = text.NormalizeLine(optional.GetOr(changes.DisplayName, user.DisplayName))
		user.Units = optional.GetOr(changes.Units, user.Units)
		user.Theme = optional.GetOr(changes.Theme, user.Theme)
		user.Onboarded = optional.GetOr(changes.Onboarded, user.Onboarded)

		if message := ValidateDisplayName(user.DisplayName); message != "" {
			return apperror.InvalidField("displayName", message)
		}
		isPro := plan.Resolve(user.ProExpiresAt, s.clock.Now()) == api.PlanPro
		if changes.Theme != nil && isSpecialtyTheme(*changes.Theme) && !isPro {
			return plan.NewProRequiredError("specialty themes")
		}
		return s.store.updateSettings(ctx, user)
	})
	return user, err
}

// BeforeDelete registers a hook that runs in the transaction that deletes an account. Its error
// cancels the deletion.
func (s *Service) BeforeDelete(hook DeletionHook) {
	s.beforeDelete = append(s.beforeDelete, hook)
}

// Delete removes the account and everything that it owns.
func (s *Service) Delete(ctx context.Context, id uuid.UUID) error {
	return s.transactor.Transaction(ctx, func(ctx context.Context) error {
		// The lock stops the user's other requests from adding rows after a hook has run.
		if _, err := s.store.GetForUpdate(ctx, id); err != nil {
			return err
		}
		for _, hook := range s.beforeDelete {
			if err := hook(ctx, id); err != nil {
				return err
			}
		}
		return s.store.delete(ctx, id)
	})
}
