package billing

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"sunslate.app/server/internal/database"
)

const (
	sourceStore    = "store"
	sourceOperator = "operator"
)

// entitlement is one reason why a user has Pro.
type entitlement struct {
	Source string
	// Reference is the store's transaction id, or the user id for an operator's grant.
	Reference string
	UserID    uuid.UUID
	ExpiresAt time.Time
}

type store struct {
	db *database.DB
}

func (s store) exists(ctx context.Context, key entitlement) (bool, error) {
	var count int64
	err := s.db.WithContext(ctx).Model(&entitlement{}).
		Where("source = ? AND reference = ?", key.Source, key.Reference).Count(&count).Error
	if err != nil {
		return false, fmt.Errorf("select entitlement: %w", err)
	}
	return count > 0, nil
}

// upsert returns errReceiptInUse when the entitlement belongs to another user.
func (s store) upsert(ctx context.Context, granted entitlement) error {
	result := s.db.WithContext(ctx).Exec(`
		INSERT INTO entitlements (source, reference, user_id, expires_at) VALUES (?, ?, ?, ?)
		ON CONFLICT (source, reference) DO UPDATE SET expires_at = excluded.expires_at
		WHERE entitlements.user_id = excluded.user_id`,
		granted.Source, granted.Reference, granted.UserID, granted.ExpiresAt)
	if result.Error != nil {
		return fmt.Errorf("upsert entitlement: %w", result.Error)
	}
	if result.RowsAffected == 0 {
		return errReceiptInUse
	}
	return nil
}

func (s store) updateProExpiry(ctx context.Context, userID uuid.UUID) error {
	err := s.db.WithContext(ctx).Exec(`
		UPDATE users SET pro_expires_at = (SELECT max(expires_at) FROM entitlements WHERE user_id = users.id)
		WHERE id = ?`, userID).Error
	if err != nil {
		return fmt.Errorf("update Pro expiry: %w", err)
	}
	return nil
}
