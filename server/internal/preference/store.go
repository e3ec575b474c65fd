package preference

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"sunslate.app/server/internal/api"
	"sunslate.app/server/internal/database"
	"sunslate.app/server/internal/optional"
	"sunslate.app/server/internal/plan"
)

// record holds the columns of the users table that decide a profile.
type record struct {
	ID           uuid.UUID
	ShootType    api.ShootType
	Preferences  *api.Preferences `gorm:"serializer:json"`
	ProExpiresAt *time.Time
}

func (record) TableName() string {
	return "users"
}

func (r record) toProfile(now time.Time) Profile {
	stored := optional.GetOr(r.Preferences, GetPreset(r.ShootType))
	return newProfile(r.ShootType, stored, plan.Resolve(r.ProExpiresAt, now) == api.PlanPro)
}

type store struct {
	db *database.DB
}

func (s store) get(ctx context.Context, userID uuid.UUID, clauses ...clause.Expression) (record, error) {
	var result record
	if err := s.db.WithContext(ctx).Clauses(clauses...).Where("id = ?", userID).Take(&result).Error; err != nil {
		return record{}, fmt.Errorf("select preferences: %w", err)
	}
	return result, nil
}

func (s store) getForUpdate(ctx context.Context, userID uuid.UUID) (record, error) {
	return s.get(ctx, userID, clause.Locking{Strength: "NO KEY UPDATE"})
}

func (s store) getMany(ctx context.Context, userIDs []uuid.UUID) ([]record, error) {
	var records []record
	if err := s.db.WithContext(ctx).Where("id IN ?", userIDs).Find(&records).Error; err != nil {
		return nil, fmt.Errorf("select preferences of %d users: %w", len(userIDs), err)
	}
	return records, nil
}

func (s store) update(ctx context.Context, userID uuid.UUID, profile Profile) error {
	changed := record{ID: userID, ShootType: profile.ShootType, Preferences: &profile.Stored}
	if err := s.db.WithContext(ctx).Select("shoot_type", "preferences").Updates(&changed).Error; err != nil {
		return fmt.Errorf("update preferences: %w", err)
	}
	return nil
}
