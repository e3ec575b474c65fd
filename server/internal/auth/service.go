package auth

import (
	"context"
	"errors"
	"maps"
	"time"

	"github.com/google/uuid"

	"sunslate.app/server/internal/api"
	"sunslate.app/server/internal/apperror"
	"sunslate.app/server/internal/clock"
	"sunslate.app/server/internal/database"
	"sunslate.app/server/internal/job"
	"sunslate.app/server/internal/ratelimit"
	"sunslate.app/server/internal/user"
)

// An email allows passwordAttemptBurst wrong passwords in a row, then one per passwordAttemptInterval.
const (
	passwordAttemptBurst    = 10
	passwordAttemptInterval = time.Minute
)

const wrongPasswordMessage = "That password is not correct."

var errInvalidCredentials = apperror.New(apperror.KindUnauthenticated, "invalid_credentials", "The email or password is not correct.")

// Dependencies holds what a Service needs.
type Dependencies struct {
	DB       *database.DB
	Clock    clock.Clock
	Users    *user.Service
	Sessions *SessionService
	Jobs     *job.Runner
	// Mailer is nil when password reset is disabled.
	Mailer Mailer
	// GoogleVerifier is nil when Google sign-in is disabled.
	GoogleVerifier GoogleVerifier
	// Secret keys the hashes of password reset codes.
	Secret     string
	BcryptCost int
}

// Service verifies and changes credentials.
type Service struct {
	Dependencies
	userStore        *user.Store
	sessionStore     sessionStore
	resetStore       resetStore
	hasher           passwordHasher
	passwordAttempts *ratelimit.Limiter
	resetRequests    *ratelimit.Limiter
}

// NewService returns a Service.
func NewService(dependencies Dependencies) (*Service, error) {
	hasher, err := newPasswordHasher(dependencies.BcryptCost)
	if err != nil {
		return nil, err
	}
	return &Service{
		Dependencies:     dependencies,
		userStore:        user.NewStore(dependencies.DB),
		sessionStore:     sessionStore{dependencies.DB},
		resetStore:       resetStore{dependencies.DB},
		hasher:           hasher,
		passwordAttempts: ratelimit.New(dependencies.Clock, passwordAttemptBurst, passwordAttemptInterval),
		resetRequests:    ratelimit.New(dependencies.Clock, resetRequestBurst, resetRequestInterval),
	}, nil
}

// Register creates a password account and signs it in.
func (s *Service) Register(ctx context.Context, registration api.Registration) (api.Session, error) {
	err := reportInvalidFields(map[string]string{
		"email":       user.ValidateEmail(registration.Email),
		"displayName": user.ValidateDisplayName(registration.DisplayName),
		"password":    validatePassword(registration.Password),
	})
	if err != nil {
		return api.Session{}, err
	}
	hash, err := s.hasher.hash(registration.Password)
	if err != nil {
		return api.Session{}, err
	}
	account, err := s.Users.Create(ctx, user.Draft{
		Email:        registration.Email,
		DisplayName:  registration.DisplayName,
		PasswordHash: hash,
		Units:        registration.Units,
	})
	if err != nil {
		return api.Session{}, err
	}
	return s.Sessions.Start(ctx, account)
}

// SignInWithPassword starts a session. An unknown email and a wrong password fail identically.
func (s *Service) SignInWithPassword(ctx context.Context, credentials api.Credentials) (api.Session, error) {
	account, err := s.userStore.GetByEmail(ctx, credentials.Email)
	if errors.Is(err, user.ErrNotFound) {
		account = user.User{Email: user.NormalizeEmail(credentials.Email)}
	} else if err != nil {
		return api.Session{}, err
	}
	if err := s.verifyPassword(account, credentials.Password, errInvalidCredentials); err != nil {
		return api.Session{}, err
	}
	return s.Sessions.Start(ctx, account)
}

// ChangePassword replaces the password and revokes every session except sessionID.
func (s *Service) ChangePassword(ctx context.Context, userID, sessionID uuid.UUID, change api.PasswordChange) error {
	if message := validatePassword(change.NewPassword); message != "" {
		return apperror.InvalidField("newPassword", message)
	}
	account, err := s.userStore.Get(ctx, userID)
	if err != nil {
		return err
	}
	mismatchErr := apperror.InvalidField("currentPassword", wrongPasswordMessage)
	if err := s.verifyPassword(account, change.CurrentPassword, mismatchErr); err != nil {
		return err
	}
	hash, err := s.hasher.hash(change.NewPassword)
	if err != nil {
		return err
	}
	return s.DB.Transaction(ctx, func(ctx context.Context) error {
		if err := lockVerifiedAccount(ctx, s.userStore, account); err != nil {
			return err
		}
		return s.replacePassword(ctx, userID, hash, sessionID)
	})
}

// verifyPassword returns mismatchErr for a wrong password, or a rate limit error after too many.
func (s *Service) verifyPassword(account user.User, password string, mismatchErr error) error {
	if err := s.passwordAttempts.Consume(account.Email); err != nil {
		return err
	}
	if !s.hasher.matches(account.PasswordHash, password) {
		return mismatchErr
	}
	s.passwordAttempts.Reset(account.Email)
	return nil
}

// replacePassword stores hash, and revokes any reset code and every session except keptSessionID.
// Call it in a transaction.
func (s *Service) replacePassword(ctx context.Context, userID uuid.UUID, hash []byte, keptSessionID uuid.UUID) error {
	if err := s.userStore.SetPasswordHash(ctx, userID, hash); err != nil {
		return err
	}
	if err := s.resetStore.delete(ctx, userID); err != nil {
		return err
	}
	return s.sessionStore.deleteOthers(ctx, userID, keptSessionID)
}

// reportInvalidFields returns a validation error for the fields whose message is not empty.
func reportInvalidFields(messages map[string]string) error {
	maps.DeleteFunc(messages, func(_, message string) bool { return message == "" })
	return apperror.InvalidFields(messages)
}
