// Package category manages the labels with which a user organizes shoots.
package category

import (
	"context"

	"github.com/google/uuid"

	"sunslate.app/server/internal/api"
	"sunslate.app/server/internal/apperror"
	"sunslate.app/server/internal/database"
	"sunslate.app/server/internal/live"
	"sunslate.app/server/internal/optional"
	"sunslate.app/server/internal/plan"
	"sunslate.app/server/internal/text"
)

var errBlankName = apperror.InvalidField("name", "Enter a name.")

// Service applies the rules of categories. Another user's category is reported as not found.
type Service struct {
	store      store
	transactor database.Transactor
	publisher  live.Publisher
	plans      *plan.Service
}

// NewService returns a Service.
func NewService(db *database.DB, plans *plan.Service) *Service {
	return &Service{store: store{db}, transactor: db, publisher: live.NewPublisher(db), plans: plans}
}

// List returns the user's categories, oldest first.
func (s *Service) List(ctx context.Context, userID uuid.UUID) ([]api.Category, error) {
	return s.store.list(ctx, userID)
}

// Create adds a category within the plan's limit.
func (s *Service) Create(ctx context.Context, userID uuid.UUID, input api.NewCategory) (api.Category, error) {
	created := api.Category{ID: uuid.New(), Name: text.NormalizeLine(input.Name), Color: input.Color}
	if created.Name == "" {
		return api.Category{}, errBlankName
	}
	return created, s.transactor.Transaction(ctx, func(ctx context.Context) error {
		countCategories := func(ctx context.Context) (int64, error) { return s.store.count(ctx, userID) }
		if err := s.plans.CheckLimit(ctx, userID, plan.Categories, countCategories); err != nil {
			return err
		}
		if err := s.store.insert(ctx, userID, created); err != nil {
			return err
		}
		return s.publisher.PublishToUsers(ctx, api.LiveEvent{Type: api.LiveEventTypeCategoriesChanged}, userID)
	})
}

// Update changes the fields that are set in changes.
func (s *Service) Update(ctx context.Context, userID, id uuid.UUID, changes api.CategoryUpdate) (updated api.Category, err error) {
	err = s.modifyCategory(ctx, userID, id, func(ctx context.Context, current api.Category) error {
		updated = api.Category{
			ID:    id,
			Name:  text.NormalizeLine(optional.GetOr(changes.Name, current.Name)),
			Color: optional.GetOr(changes.Color, current.Color),
		}
		if updated.Name == "" {
			return errBlankName
		}
		return s.store.update(ctx, updated)
	})
	return updated, err
}

// Delete removes a category. The foreign key makes its shoots uncategorised.
func (s *Service) Delete(ctx context.Context, userID, id uuid.UUID) error {
	return s.modifyCategory(ctx, userID, id, func(ctx context.Context, _ api.Category) error {
		return s.store.delete(ctx, id)
	})
}

// modifyCategory runs modify with the category locked, and notifies everyone who can see it.
func (s *Service) modifyCategory(ctx context.Context, userID, id uuid.UUID, modify func(context.Context, api.Category) error) error {
	return s.transactor.Transaction(ctx, func(ctx context.Context) error {
		current, err := s.store.getForUpdate(ctx, userID, id)
		if err != nil {
			return err
		}
		shootIDs, err := s.store.listShootIDs(ctx, id)
		if err != nil {
			return err
		}
		if err := modify(ctx, current); err != nil {
			return err
		}
		if err := s.publisher.PublishShootsChanged(ctx, shootIDs...); err != nil {
			return err
		}
		return s.publisher.PublishToUsers(ctx, api.LiveEvent{Type: api.LiveEventTypeCategoriesChanged}, userID)
	})
}
