package auth

import (
	"context"
	"crypto/hmac"
	"crypto/rand"
	"crypto/sha256"
	"errors"
	"fmt"
	"math/big"
	"regexp"
	"time"

	"github.com/google/uuid"
	"golang.org/x/text/unicode/norm"

	"sunslate.app/server/internal/api"
	"sunslate.app/server/internal/apperror"
	"sunslate.app/server/internal/mail"
	"sunslate.app/server/internal/user"
)

const (
	resetCodeLifetime    = 15 * time.Minute
	maxResetAttemptCount = 5
	// Each new code allows new guesses, so an email gets resetRequestBurst codes in a row and
	// then one per resetRequestInterval.
	resetRequestBurst    = 5
	resetRequestInterval = 2 * time.Hour
)

const resetMailBody = `Enter this code in Sunslate to choose a new password:

%s

It expires in %.0f minutes. If you didn't ask for it, ignore this email and your password stays the same.
`

var (
	errInvalidResetCode = apperror.InvalidField("code", "That code is wrong or has expired. Check it or ask for a new one.")
	errMailUnavailable  = apperror.New(apperror.KindForbidden, "mail_unavailable", "Password reset by email is not available.")
	nonDigitPattern     = regexp.MustCompile(`\D`)
)

// Mailer delivers mail.
type Mailer interface {
	Send(ctx context.Context, message mail.Message) error
}

// RequestPasswordReset mails a code to email if it has an account. The lookup runs in the
// background, so neither the response nor its timing reveals whether the account exists.
func (s *Service) RequestPasswordReset(email string) error {
	if message := user.ValidateEmail(email); message != "" {
		return apperror.InvalidField("email", message)
	}
	if s.Mailer == nil {
		return errMailUnavailable
	}
	if err := s.resetRequests.Consume(user.NormalizeEmail(email)); err != nil {
		return err
	}
	s.Jobs.StartTask("send-reset-code", func(ctx context.Context) error { return s.sendResetCode(ctx, email) })
	return nil
}

// ResetPassword sets a new password with a mailed code, revokes every session and starts a new one.
func (s *Service) ResetPassword(ctx context.Context, reset api.PasswordReset) (api.Session, error) {
	if message := validatePassword(reset.NewPassword); message != "" {
		return api.Session{}, apperror.InvalidField("newPassword", message)
	}
	account, err := s.verifyResetCode(ctx, reset.Email, reset.Code)
	if err != nil {
		return api.Session{}, err
	}
	hash, err := s.hasher.hash(reset.NewPassword)
	if err != nil {
		return api.Session{}, err
	}
	err = s.DB.Transaction(ctx, func(ctx context.Context) error {
		// Of concurrent requests with one code, only the first still finds the old password.
		if err := lockVerifiedAccount(ctx, s.userStore, account); err != nil {
			return err
		}
		return s.replacePassword(ctx, account.ID, hash, uuid.Nil)
	})
	if errors.Is(err, errInvalidCredentials) {
		return api.Session{}, errInvalidResetCode
	}
	if err != nil {
		return api.Session{}, err
	}
	s.passwordAttempts.Reset(account.Email)
	account.PasswordHash = hash
	return s.Sessions.Start(ctx, account)
}

// verifyResetCode uses up one attempt. An unknown email runs the same queries as a known one.
func (s *Service) verifyResetCode(ctx context.Context, email, code string) (user.User, error) {
	account, err := s.userStore.GetByEmail(ctx, email)
	if err != nil && !errors.Is(err, user.ErrNotFound) {
		return user.User{}, err
	}
	expectedHash, err := s.resetStore.countAttempt(ctx, account.ID, s.Clock.Now())
	if err != nil {
		return user.User{}, err
	}
	digits := nonDigitPattern.ReplaceAllString(norm.NFKC.String(code), "")
	if !hmac.Equal(expectedHash, s.hashResetCode(account.ID, digits)) {
		return user.User{}, errInvalidResetCode
	}
	return account, nil
}

func (s *Service) sendResetCode(ctx context.Context, email string) error {
	account, err := s.userStore.GetByEmail(ctx, email)
	if errors.Is(err, user.ErrNotFound) {
		return nil
	}
	if err != nil {
		return err
	}
	number, err := rand.Int(rand.Reader, big.NewInt(1_000_000))
	if err != nil {
		return fmt.Errorf("generate reset code: %w", err)
	}
	code := fmt.Sprintf("%06d", number)
	err = s.resetStore.upsert(ctx, passwordReset{
		UserID:    account.ID,
		CodeHash:  s.hashResetCode(account.ID, code),
		ExpiresAt: s.Clock.Now().Add(resetCodeLifetime),
	})
	if err != nil {
		return err
	}
	return s.Mailer.Send(ctx, mail.Message{
		To:      account.Email,
		Subject: "Your Sunslate password reset code",
		Body:    fmt.Sprintf(resetMailBody, code, resetCodeLifetime.Minutes()),
	})
}

// hashResetCode is keyed, because an unkeyed hash of six digits is reversed by enumeration.
func (s *Service) hashResetCode(userID uuid.UUID, code string) []byte {
	mac := hmac.New(sha256.New, []byte(s.Secret))
	mac.Write([]byte("password-reset:" + userID.String() + ":" + code))
	return mac.Sum(nil)
}
