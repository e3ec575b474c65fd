package auth

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"sunslate.app/server/internal/database"
)

type passwordReset struct {
	UserID       uuid.UUID `gorm:"primaryKey"`
	CodeHash     []byte
	AttemptCount int
	ExpiresAt    time.Time
}

type resetStore struct {
	db *database.DB
}

func (s resetStore) upsert(ctx context.Context, reset passwordReset) error {
	if err := s.db.WithContext(ctx).Clauses(clause.OnConflict{UpdateAll: true}).Create(&reset).Error; err != nil {
		return fmt.Errorf("upsert password reset: %w", err)
	}
	return nil
}

// countAttempt atomically counts one attempt and returns the hash of the user's code. It returns
// errInvalidResetCode when the code is absent, expired at now or out of attempts.
func (s resetStore) countAttempt(ctx context.Context, userID uuid.UUID, now time.Time) ([]byte, error) {
	var reset passwordReset
	result := s.db.WithContext(ctx).Model(&reset).Clauses(clause.Returning{}).
		Where("user_id = ? AND expires_at > ? AND attempt_count < ?", userID, now, maxResetAttemptCount).
		Update("attempt_count", gorm.Expr("attempt_count + 1"))
	if result.Error != nil {
		return nil, fmt.Errorf("count password reset attempt: %w", result.Error)
	}
	if result.RowsAffected == 0 {
		return nil, errInvalidResetCode
	}
	return reset.CodeHash, nil
}

func (s resetStore) delete(ctx context.Context, userID uuid.UUID) error {
	if err := s.db.WithContext(ctx).Delete(&passwordReset{UserID: userID}).Error; err != nil {
		return fmt.Errorf("delete password reset: %w", err)
	}
	return nil
}
