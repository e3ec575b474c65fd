package plan

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"

	"sunslate.app/server/internal/api"
	"sunslate.app/server/internal/apperror"
	"sunslate.app/server/internal/clock"
	"sunslate.app/server/internal/database"
)

const (
	selectExpiry = "SELECT pro_expires_at FROM users WHERE id = ?"
	// NO KEY leaves other transactions free to insert rows that reference the user.
	selectExpiryLocked = selectExpiry + " FOR NO KEY UPDATE"
)

// Service checks requests against the user's current plan.
type Service struct {
	db    *database.DB
	clock clock.Clock
}

// NewService returns a Service.
func NewService(db *database.DB, clock clock.Clock) *Service {
	return &Service{db: db, clock: clock}
}

// RequirePro returns NewProRequiredError(feature) unless the user has Pro.
func (s *Service) RequirePro(ctx context.Context, userID uuid.UUID, feature string) error {
	plan, err := s.queryPlan(ctx, selectExpiry, userID)
	if err != nil {
		return err
	}
	if plan != api.PlanPro {
		return NewProRequiredError(feature)
	}
	return nil
}

// CheckLimit returns a plan_limit error unless the user may add one more record. Call it in the
// transaction that adds the record: it locks the user's row before countExisting runs, so that
// concurrent requests are counted one after another.
func (s *Service) CheckLimit(ctx context.Context, userID uuid.UUID, quota Quota, countExisting func(ctx context.Context) (int64, error)) error {
	plan, err := s.queryPlan(ctx, selectExpiryLocked, userID)
	if err != nil {
		return err
	}
	count, err := countExisting(ctx)
	if err != nil {
		return fmt.Errorf("count %s: %w", quota.label, err)
	}
	if count >= int64(quota.getLimit(plan)) {
		return quota.newLimitError(plan)
	}
	return nil
}

func (s *Service) queryPlan(ctx context.Context, query string, userID uuid.UUID) (api.Plan, error) {
	var proExpiresAt *time.Time
	err := s.db.WithContext(ctx).Raw(query, userID).Row().Scan(&proExpiresAt)
	if errors.Is(err, sql.ErrNoRows) {
		return "", apperror.ErrUnauthenticated
	}
	if err != nil {
		return "", fmt.Errorf("select plan: %w", err)
	}
	return Resolve(proExpiresAt, s.clock.Now()), nil
}
