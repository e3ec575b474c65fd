package user

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"sunslate.app/server/internal/apperror"
	"sunslate.app/server/internal/database"
)

const emailTakenMessage = "An account with this email already exists."

var (
	// ErrNotFound reports that no account matches.
	ErrNotFound = errors.New("user not found")
	// ErrEmailTaken reports that an account with the same email or Google subject exists.
	ErrEmailTaken error = &apperror.Error{
		Kind:    apperror.KindConflict,
		Code:    "email_taken",
		Message: emailTakenMessage,
		Fields:  map[string]string{"email": emailTakenMessage},
	}
)

// Store reads and writes the users table.
type Store struct {
	db *database.DB
}

// NewStore returns a Store.
func NewStore(db *database.DB) *Store {
	return &Store{db: db}
}

// Get returns the user with the given id, or ErrNotFound.
func (s *Store) Get(ctx context.Context, id uuid.UUID) (User, error) {
	return database.TakeRow[User](s.db.WithContext(ctx).Where("id = ?", id), ErrNotFound)
}

// GetForUpdate is Get with a row lock that lasts until the transaction of ctx ends. The lock
// also blocks inserts that reference the user.
func (s *Store) GetForUpdate(ctx context.Context, id uuid.UUID) (User, error) {
	lock := clause.Locking{Strength: clause.LockingStrengthUpdate}
	return database.TakeRow[User](s.db.WithContext(ctx).Clauses(lock).Where("id = ?", id), ErrNotFound)
}

// GetByEmail returns the user with the given email, ignoring case and surrounding spaces, or ErrNotFound.
func (s *Store) GetByEmail(ctx context.Context, email string) (User, error) {
	return database.TakeRow[User](s.db.WithContext(ctx).Where("email = ?", NormalizeEmail(email)), ErrNotFound)
}

// GetByGoogleSubject returns the user linked to a Google account, or ErrNotFound.
func (s *Store) GetByGoogleSubject(ctx context.Context, subject string) (User, error) {
	return database.TakeRow[User](s.db.WithContext(ctx).Where("google_subject = ?", subject), ErrNotFound)
}

// SetPasswordHash replaces the user's password.
func (s *Store) SetPasswordHash(ctx context.Context, id uuid.UUID, hash []byte) error {
	return s.updateColumns(ctx, User{ID: id, PasswordHash: hash}, "password_hash")
}

// SetGoogleSubject links the user to a Google account.
func (s *Store) SetGoogleSubject(ctx context.Context, id uuid.UUID, subject string) error {
	return s.updateColumns(ctx, User{ID: id, GoogleSubject: &subject}, "google_subject")
}

func (s *Store) updateSettings(ctx context.Context, user User) error {
	return s.updateColumns(ctx, user, "display_name", "units", "theme", "onboarded")
}

func (s *Store) updateColumns(ctx context.Context, user User, columns ...string) error {
	if err := s.db.WithContext(ctx).Select(columns).Updates(&user).Error; err != nil {
		return fmt.Errorf("update user columns %v: %w", columns, err)
	}
	return nil
}

func (s *Store) insert(ctx context.Context, user User) error {
	err := s.db.WithContext(ctx).Create(&user).Error
	if errors.Is(err, gorm.ErrDuplicatedKey) {
		return ErrEmailTaken
	}
	if err != nil {
		return fmt.Errorf("insert user: %w", err)
	}
	return nil
}

func (s *Store) delete(ctx context.Context, id uuid.UUID) error {
	if err := s.db.WithContext(ctx).Delete(&User{ID: id}).Error; err != nil {
		return fmt.Errorf("delete user: %w", err)
	}
	return nil
}
