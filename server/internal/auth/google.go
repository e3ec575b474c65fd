package auth

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"strings"

	"sunslate.app/server/internal/api"
	"sunslate.app/server/internal/apperror"
	"sunslate.app/server/internal/provider/google"
	"sunslate.app/server/internal/text"
	"sunslate.app/server/internal/user"
)

var (
	errGoogleDisabled     = apperror.New(apperror.KindForbidden, "google_unavailable", "Google sign-in is not available. Use your email instead.")
	errGoogleUnreachable  = apperror.New(apperror.KindUnavailable, "google_unavailable", "Google could not be reached. Try again.")
	errInvalidGoogleToken = apperror.New(apperror.KindUnauthenticated, "invalid_google_token", "Google could not confirm this sign-in. Try again.")
	errPasswordRequired   = apperror.New(apperror.KindConflict, "password_required", "This email already has an account. Enter its password to link Google.")
)

// GoogleVerifier checks a Google ID token. It returns google.ErrInvalidToken to refuse one.
type GoogleVerifier interface {
	Verify(ctx context.Context, idToken string) (google.Identity, error)
}

// SignInWithGoogle starts a session for the account of a Google ID token, creating or linking
// the account on first use.
func (s *Service) SignInWithGoogle(ctx context.Context, credentials api.GoogleCredentials) (api.Session, error) {
	identity, err := s.verifyGoogleToken(ctx, credentials.IDToken)
	if err != nil {
		return api.Session{}, err
	}
	account, err := s.userStore.GetByGoogleSubject(ctx, identity.Subject)
	if errors.Is(err, user.ErrNotFound) {
		account, err = s.Users.Create(ctx, user.Draft{
			Email:         identity.Email,
			DisplayName:   getDisplayName(identity),
			GoogleSubject: &identity.Subject,
			Units:         credentials.Units,
		})
	}
	if errors.Is(err, user.ErrEmailTaken) {
		account, err = s.linkGoogleAccount(ctx, identity, credentials.Password)
	}
	if err != nil {
		return api.Session{}, err
	}
	return s.Sessions.Start(ctx, account)
}

func (s *Service) verifyGoogleToken(ctx context.Context, idToken string) (google.Identity, error) {
	if s.GoogleVerifier == nil {
		return google.Identity{}, errGoogleDisabled
	}
	identity, err := s.GoogleVerifier.Verify(ctx, idToken)
	if errors.Is(err, google.ErrInvalidToken) {
		return google.Identity{}, errInvalidGoogleToken
	}
	if err != nil {
		return google.Identity{}, fmt.Errorf("%w: %w", errGoogleUnreachable, err)
	}
	return identity, nil
}

// linkGoogleAccount links identity to the account that has its email. It needs that account's
// password, because registration does not prove who owns an address.
func (s *Service) linkGoogleAccount(ctx context.Context, identity google.Identity, password *string) (user.User, error) {
	account, err := s.userStore.GetByEmail(ctx, identity.Email)
	switch {
	case err != nil:
		return user.User{}, err
	case account.GoogleSubject != nil && *account.GoogleSubject == identity.Subject:
		// A concurrent request created or linked the account.
		return account, nil
	case !account.HasPassword():
		return user.User{}, user.ErrEmailTaken
	case password == nil:
		return user.User{}, errPasswordRequired
	}
	if err := s.verifyPassword(account, *password, apperror.InvalidField("password", wrongPasswordMessage)); err != nil {
		return user.User{}, err
	}
	return account, s.DB.Transaction(ctx, func(ctx context.Context) error {
		if err := lockVerifiedAccount(ctx, s.userStore, account); err != nil {
			return err
		}
		return s.userStore.SetGoogleSubject(ctx, account.ID, identity.Subject)
	})
}

func getDisplayName(identity google.Identity) string {
	localPart, _, _ := strings.Cut(identity.Email, "@")
	name := []rune(cmp.Or(text.NormalizeLine(identity.Name), localPart))
	return string(name[:min(len(name), user.MaxDisplayNameLength)])
}
