package category

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"sunslate.app/server/internal/api"
	"sunslate.app/server/internal/apperror"
	"sunslate.app/server/internal/database"
)

type category struct {
	api.Category
	UserID uuid.UUID
}

type store struct {
	db *database.DB
}

func translateError(operation string, err error) error {
	switch {
	case err == nil:
		return nil
	case errors.Is(err, gorm.ErrRecordNotFound):
		return apperror.NotFound("This category no longer exists.")
	case errors.Is(err, gorm.ErrDuplicatedKey):
		return apperror.InvalidField("name", "You already have a category with this name.")
	default:
		return fmt.Errorf("%s: %w", operation, err)
	}
}

func (s store) queryOwnedBy(ctx context.Context, userID uuid.UUID) *gorm.DB {
	return s.db.WithContext(ctx).Model(&category{}).Where("user_id = ?", userID)
}

func (s store) list(ctx context.Context, userID uuid.UUID) ([]api.Category, error) {
	categories := []api.Category{}
	err := s.queryOwnedBy(ctx, userID).Order("sort_order").Find(&categories).Error
	return categories, translateError("select categories", err)
}

func (s store) count(ctx context.Context, userID uuid.UUID) (count int64, err error) {
	err = s.queryOwnedBy(ctx, userID).Count(&count).Error
	return count, err
}

func (s store) getForUpdate(ctx context.Context, userID, id uuid.UUID) (found api.Category, err error) {
	err = s.queryOwnedBy(ctx, userID).Clauses(clause.Locking{Strength: "NO KEY UPDATE"}).Take(&found, "id = ?", id).Error
	return found, translateError("select category", err)
}

func (s store) insert(ctx context.Context, userID uuid.UUID, created api.Category) error {
	return translateError("insert category", s.db.WithContext(ctx).Create(&category{created, userID}).Error)
}

func (s store) update(ctx context.Context, updated api.Category) error {
	return translateError("update category", s.db.WithContext(ctx).Updates(&updated).Error)
}

func (s store) delete(ctx context.Context, id uuid.UUID) error {
	return translateError("delete category", s.db.WithContext(ctx).Delete(&category{}, "id = ?", id).Error)
}

func (s store) listShootIDs(ctx context.Context, id uuid.UUID) (shootIDs []uuid.UUID, err error) {
	err = s.db.WithContext(ctx).Table("shoots").Where("category_id = ?", id).Pluck("id", &shootIDs).Error
	return shootIDs, translateError("select shoots of category", err)
}
