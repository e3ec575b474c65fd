// Package user manages accounts: their profile, settings and deletion.
package user

import (
	"net/mail"
	"strings"
	"time"

	"github.com/google/uuid"

	"sunslate.app/server/internal/api"
	"sunslate.app/server/internal/plan"
	"sunslate.app/server/internal/text"
)

// MaxDisplayNameLength is the contract's limit on a display name, in characters.
const MaxDisplayNameLength = 60

// User is an account.
type User struct {
	ID          uuid.UUID
	Email       string
	DisplayName string
	// PasswordHash is empty when the user signs in only with Google.
	PasswordHash  []byte
	GoogleSubject *string
	ProExpiresAt  *time.Time
	ShootType     api.ShootType
	Units         api.Units
	Theme         api.ThemeName
	Onboarded     bool
	CreatedAt     time.Time
}

// HasPassword reports whether the user can sign in with a password.
func (u User) HasPassword() bool {
	return len(u.PasswordHash) > 0
}

// ToResponse returns the user as the API shows them at the instant now. On Free, a stored
// specialty theme reads as the system theme.
func (u User) ToResponse(now time.Time) api.User {
	currentPlan := plan.Resolve(u.ProExpiresAt, now)
	theme := u.Theme
	if currentPlan != api.PlanPro && isSpecialtyTheme(theme) {
		theme = api.ThemeNameSystem
	}
	return api.User{
		ID:           u.ID,
		Email:        u.Email,
		DisplayName:  u.DisplayName,
		Plan:         currentPlan,
		ProExpiresAt: u.ProExpiresAt,
		Limits:       plan.GetLimits(currentPlan),
		ShootType:    u.ShootType,
		Units:        u.Units,
		Theme:        theme,
		Onboarded:    u.Onboarded,
		HasPassword:  u.HasPassword(),
		CreatedAt:    u.CreatedAt,
	}
}

func isSpecialtyTheme(theme api.ThemeName) bool {
	return theme != api.ThemeNameSystem && theme != api.ThemeNameLight && theme != api.ThemeNameDark
}

// NormalizeEmail returns the form in which addresses are stored and compared.
func NormalizeEmail(email string) string {
	return strings.ToLower(text.NormalizeLine(email))
}

// ValidateEmail returns a message for the user, or "" when email is a plain address.
func ValidateEmail(email string) string {
	email = NormalizeEmail(email)
	parsed, err := mail.ParseAddress(email)
	_, domain, _ := strings.Cut(email, "@")
	if err != nil || parsed.Address != email || !strings.Contains(domain, ".") {
		return "Enter a valid email address."
	}
	return ""
}

// ValidateDisplayName returns a message for the user, or "" when displayName is not blank.
func ValidateDisplayName(displayName string) string {
	if text.NormalizeLine(displayName) == "" {
		return "Enter your name."
	}
	return ""
}
