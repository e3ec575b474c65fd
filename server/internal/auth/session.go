// Package auth signs users in, by password or with Google, and manages their sessions and passwords.
package auth

import (
	"bytes"
	"context"
	"crypto/rand"
	"errors"
	"time"

	"github.com/google/uuid"

	"sunslate.app/server/internal/api"
	"sunslate.app/server/internal/apperror"
	"sunslate.app/server/internal/clock"
	"sunslate.app/server/internal/database"
	"sunslate.app/server/internal/principal"
	"sunslate.app/server/internal/user"
)

// sessionIdleLifetime is how long a session lasts after its latest refresh.
const sessionIdleLifetime = 180 * 24 * time.Hour

// SessionService issues, checks and revokes tokens. A session is one sign-in on one device.
type SessionService struct {
	store      sessionStore
	users      *user.Store
	transactor database.Transactor
	clock      clock.Clock
	secret     []byte
}

// NewSessionService returns a SessionService that signs access tokens with secret.
func NewSessionService(db *database.DB, clock clock.Clock, secret string) *SessionService {
	return &SessionService{store: sessionStore{db}, users: user.NewStore(db), transactor: db, clock: clock, secret: []byte(secret)}
}

// Start creates a session for an account whose credentials the caller has verified. It fails
// if the account was deleted or its password replaced after account was read, so that a sign-in
// in progress cannot outlast a password change.
func (s *SessionService) Start(ctx context.Context, account user.User) (api.Session, error) {
	refreshToken := rand.Text()
	created := session{
		ID:               uuid.New(),
		UserID:           account.ID,
		RefreshTokenHash: hashRefreshToken(refreshToken),
		ExpiresAt:        s.clock.Now().Add(sessionIdleLifetime),
	}
	err := s.transactor.Transaction(ctx, func(ctx context.Context) error {
		if err := lockVerifiedAccount(ctx, s.users, account); err != nil {
			return err
		}
		return s.store.insert(ctx, created)
	})
	if err != nil {
		return api.Session{}, err
	}
	return s.issueTokens(account, created.ID, refreshToken)
}

// Refresh issues a new access token and extends the session. The refresh token is not rotated,
// so a lost response or two concurrent refreshes leave the app with a token that still works.
func (s *SessionService) Refresh(ctx context.Context, refreshToken string) (api.Session, error) {
	now := s.clock.Now()
	extended, err := s.store.extend(ctx, hashRefreshToken(refreshToken), now, now.Add(sessionIdleLifetime))
	if err != nil {
		return api.Session{}, err
	}
	account, err := s.users.Get(ctx, extended.UserID)
	if errors.Is(err, user.ErrNotFound) {
		return api.Session{}, apperror.ErrUnauthenticated
	}
	if err != nil {
		return api.Session{}, err
	}
	return s.issueTokens(account, extended.ID, refreshToken)
}

// Authenticate resolves an access token. It reads the session, so revocation takes effect
// immediately on every replica.
func (s *SessionService) Authenticate(ctx context.Context, accessToken string) (principal.Principal, error) {
	caller, err := parseAccessToken(s.secret, accessToken, s.clock.Now())
	if err != nil {
		return principal.Principal{}, err
	}
	return caller, s.store.requireExists(ctx, caller.SessionID)
}

// Revoke ends the session of refreshToken, if there is one.
func (s *SessionService) Revoke(ctx context.Context, refreshToken string) error {
	return s.store.deleteByTokenHash(ctx, hashRefreshToken(refreshToken))
}

// DeleteExpired removes the sessions that can no longer be refreshed.
func (s *SessionService) DeleteExpired(ctx context.Context) error {
	return s.store.deleteExpired(ctx, s.clock.Now())
}

func (s *SessionService) issueTokens(account user.User, sessionID uuid.UUID, refreshToken string) (api.Session, error) {
	now := s.clock.Now()
	accessToken, err := signAccessToken(s.secret, principal.Principal{UserID: account.ID, SessionID: sessionID}, now)
	if err != nil {
		return api.Session{}, err
	}
	return api.Session{AccessToken: accessToken, RefreshToken: refreshToken, User: account.ToResponse(now)}, nil
}

// lockVerifiedAccount locks the user's row and confirms that it still has the password of verified.
func lockVerifiedAccount(ctx context.Context, users *user.Store, verified user.User) error {
	current, err := users.GetForUpdate(ctx, verified.ID)
	if errors.Is(err, user.ErrNotFound) || (err == nil && !bytes.Equal(current.PasswordHash, verified.PasswordHash)) {
		return errInvalidCredentials
	}
	return err
}
