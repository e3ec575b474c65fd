package auth

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"sunslate.app/server/internal/apperror"
	"sunslate.app/server/internal/database"
)

type session struct {
	ID               uuid.UUID
	UserID           uuid.UUID
	RefreshTokenHash []byte
	ExpiresAt        time.Time
}

type sessionStore struct {
	db *database.DB
}

func (s sessionStore) insert(ctx context.Context, created session) error {
	if err := s.db.WithContext(ctx).Create(&created).Error; err != nil {
		return fmt.Errorf("insert session: %w", err)
	}
	return nil
}

func (s sessionStore) requireExists(ctx context.Context, id uuid.UUID) error {
	var exists bool
	err := s.db.WithContext(ctx).Raw("SELECT EXISTS (SELECT FROM sessions WHERE id = ?)", id).Row().Scan(&exists)
	if err != nil {
		return fmt.Errorf("select session: %w", err)
	}
	if !exists {
		return apperror.ErrUnauthenticated
	}
	return nil
}

// extend moves the expiry of the session that is unexpired at now to expiresAt.
func (s sessionStore) extend(ctx context.Context, tokenHash []byte, now, expiresAt time.Time) (session, error) {
	var extended session
	result := s.db.WithContext(ctx).Model(&extended).Clauses(clause.Returning{}).
		Where("refresh_token_hash = ? AND expires_at > ?", tokenHash, now).
		Update("expires_at", expiresAt)
	if result.Error != nil {
		return session{}, fmt.Errorf("extend session: %w", result.Error)
	}
	if result.RowsAffected == 0 {
		return session{}, apperror.ErrUnauthenticated
	}
	return extended, nil
}

func (s sessionStore) deleteByTokenHash(ctx context.Context, tokenHash []byte) error {
	return s.deleteWhere(ctx, "refresh_token_hash = ?", tokenHash)
}

// deleteOthers deletes the user's sessions except keptID. uuid.Nil keeps none.
func (s sessionStore) deleteOthers(ctx context.Context, userID, keptID uuid.UUID) error {
	return s.deleteWhere(ctx, "user_id = ? AND id <> ?", userID, keptID)
}

func (s sessionStore) deleteExpired(ctx context.Context, now time.Time) error {
	return s.deleteWhere(ctx, "expires_at <= ?", now)
}

func (s sessionStore) deleteWhere(ctx context.Context, condition string, arguments ...any) error {
	if err := s.db.WithContext(ctx).Where(condition, arguments...).Delete(&session{}).Error; err != nil {
		return fmt.Errorf("delete sessions: %w", err)
	}
	return nil
}
