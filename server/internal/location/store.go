package location

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"sunslate.app/server/internal/apperror"
	"sunslate.app/server/internal/database"
)

// reorderQuery locks the rows in id order, so that concurrent reorders cannot deadlock.
const reorderQuery = `
	WITH locked AS (
		SELECT id, sort_order FROM locations WHERE user_id = ? ORDER BY id FOR NO KEY UPDATE
	), ranked AS (
		SELECT id, row_number() OVER (
			ORDER BY array_position(string_to_array(?, ',')::uuid[], id) NULLS LAST, sort_order
		) - 1 AS sort_order
		FROM locked
	)
	UPDATE locations SET sort_order = ranked.sort_order FROM ranked WHERE locations.id = ranked.id`

var errNotFound = apperror.NotFound("This location is no longer saved.")

type store struct {
	db *database.DB
}

func (s store) queryOwnedBy(ctx context.Context, userID uuid.UUID) *gorm.DB {
	return s.db.WithContext(ctx).Model(&Location{}).Where("user_id = ?", userID)
}

func (s store) list(ctx context.Context, userID uuid.UUID) ([]Location, error) {
	var locations []Location
	if err := s.queryOwnedBy(ctx, userID).Order("sort_order, created_at").Find(&locations).Error; err != nil {
		return nil, fmt.Errorf("select locations: %w", err)
	}
	return locations, nil
}

func (s store) count(ctx context.Context, userID uuid.UUID) (int64, error) {
	var count int64
	err := s.queryOwnedBy(ctx, userID).Count(&count).Error
	return count, err
}

func (s store) getForUpdate(ctx context.Context, userID, id uuid.UUID) (Location, error) {
	query := s.queryOwnedBy(ctx, userID).Clauses(clause.Locking{Strength: "NO KEY UPDATE"}).Where("id = ?", id)
	return database.TakeRow[Location](query, errNotFound)
}

// insertLast sets location.SortOrder past that of the user's other locations and inserts it.
func (s store) insertLast(ctx context.Context, location *Location) error {
	err := s.queryOwnedBy(ctx, location.UserID).Select("coalesce(max(sort_order) + 1, 0)").Scan(&location.SortOrder).Error
	if err != nil {
		return fmt.Errorf("select next sort order: %w", err)
	}
	if err := s.db.WithContext(ctx).Create(location).Error; err != nil {
		return fmt.Errorf("insert location: %w", err)
	}
	return nil
}

func (s store) updatePlace(ctx context.Context, location Location) error {
	if err := s.db.WithContext(ctx).Select("name", "lat", "lon", "timezone").Updates(&location).Error; err != nil {
		return fmt.Errorf("update location: %w", err)
	}
	return nil
}

func (s store) reorder(ctx context.Context, userID uuid.UUID, ids uuid.UUIDs) error {
	if err := s.db.WithContext(ctx).Exec(reorderQuery, userID, strings.Join(ids.Strings(), ",")).Error; err != nil {
		return fmt.Errorf("reorder locations: %w", err)
	}
	return nil
}

func (s store) delete(ctx context.Context, userID, id uuid.UUID) error {
	result := s.queryOwnedBy(ctx, userID).Where("id = ?", id).Delete(&Location{})
	if result.Error != nil {
		return fmt.Errorf("delete location: %w", result.Error)
	}
	if result.RowsAffected == 0 {
		return errNotFound
	}
	return nil
}
