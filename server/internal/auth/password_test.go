package auth_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"sunslate.app/server/internal/api"
	"sunslate.app/server/internal/apptest"
)

func changePassword(user *apptest.User, current, replacement string) *apptest.Response {
	return user.Put("/auth/password", api.PasswordChange{CurrentPassword: current, NewPassword: replacement})
}

func TestRegisterCreatesFreeUser(t *testing.T) {
	server := apptest.New(t)
	registration := api.Registration{Email: " Ana@Example.Test ", Password: apptest.Password, DisplayName: " Ana  Costa ", Units: new(api.UnitsImperial)}

	session := apptest.Decode[api.Session](server.Anonymous().Post("/auth/register", registration), http.StatusCreated)

	expected := api.User{
		ID:          session.User.ID,
		Email:       "ana@example.test",
		DisplayName: "Ana Costa",
		Plan:        api.PlanFree,
		Limits:      api.PlanLimits{Locations: 3, ActiveShoots: 10, Categories: 5, AssistantMessagesPerDay: 5},
		ShootType:   api.ShootTypeLandscape,
		Units:       api.UnitsImperial,
		Theme:       api.ThemeNameSystem,
		HasPassword: true,
		CreatedAt:   apptest.StartTime,
	}
	assert.Equal(t, expected, session.User)
	assert.Equal(t, expected, apptest.Decode[api.User](server.WithToken(session.AccessToken).Get("/me"), http.StatusOK))
}

func TestRegisterReportsEveryInvalidField(t *testing.T) {
	response := apptest.New(t).Anonymous().Post("/auth/register", api.Registration{Email: "ana", Password: "1234567", DisplayName: " "})

	assert.Equal(t, map[string]string{
		"email":       "Enter a valid email address.",
		"password":    "Use at least 8 characters.",
		"displayName": "Enter your name.",
	}, *response.RequireError(http.StatusBadRequest, "validation_failed").Fields)
}

func TestRegisterRejectsTakenEmailInAnyCase(t *testing.T) {
	server := apptest.New(t)

	response := registerUser(server, strings.ToUpper(server.NewFreeUser().Email), apptest.Password)

	assert.Contains(t, *response.RequireError(http.StatusConflict, "email_taken").Fields, "email")
}

func TestConcurrentRegistrationsCreateOneUser(t *testing.T) {
	server := apptest.New(t)

	statuses := apptest.SendConcurrently(8, func(int) *apptest.Response { return registerUser(server, "ana@example.test", apptest.Password) })

	assert.Equal(t, map[int]int{http.StatusCreated: 1, http.StatusConflict: 7}, statuses)
}

func TestRegisterRejectsPasswordOver72Bytes(t *testing.T) {
	server := apptest.New(t)
	for _, password := range []string{strings.Repeat("x", 73), strings.Repeat("🌅", 19)} {
		registerUser(server, "ana@example.test", password).RequireInvalidField("password")
	}
}

func TestSignInDoesNotTruncatePassword(t *testing.T) {
	server := apptest.New(t)
	password := strings.Repeat("x", 72)
	registerUser(server, "ana@example.test", password).RequireStatus(http.StatusCreated)

	signIn(server, "ana@example.test", password).RequireStatus(http.StatusOK)
	signIn(server, "ana@example.test", password+"y").RequireError(http.StatusUnauthorized, "invalid_credentials")
}

func TestSignInAcceptsDecomposedAccents(t *testing.T) {
	server := apptest.New(t)
	registerUser(server, "ana@example.test", "caf\u00e9 au lait").RequireStatus(http.StatusCreated)

	signIn(server, "ana@example.test", "cafe\u0301 au lait").RequireStatus(http.StatusOK)
}

func TestSignInIgnoresEmailCaseAndSpaces(t *testing.T) {
	server := apptest.New(t)
	user := server.NewFreeUser()

	session := decodeSession(signIn(server, " "+strings.ToUpper(user.Email)+"\u00a0", apptest.Password))

	assert.Equal(t, user.ID, session.User.ID)
}

func TestUnknownEmailAndWrongPasswordFailIdentically(t *testing.T) {
	server := apptest.New(t)

	wrongPassword := signIn(server, server.NewFreeUser().Email, "wrong").RequireError(http.StatusUnauthorized, "invalid_credentials")
	unknownEmail := signIn(server, "unknown@example.test", "wrong").RequireError(http.StatusUnauthorized, "invalid_credentials")

	assert.Equal(t, wrongPassword, unknownEmail)
}

func TestTenWrongPasswordsBlockSignInForOneMinute(t *testing.T) {
	server := apptest.New(t)
	user := server.NewFreeUser()
	for range 10 {
		signIn(server, user.Email, "wrong").RequireStatus(http.StatusUnauthorized)
	}

	signIn(server, user.Email, apptest.Password).RequireError(http.StatusTooManyRequests, "rate_limited")
	server.Clock.Advance(time.Minute)
	signIn(server, user.Email, apptest.Password).RequireStatus(http.StatusOK)
}

func TestCorrectPasswordsAreNotRateLimited(t *testing.T) {
	server := apptest.New(t)
	user := server.NewFreeUser()

	for range 12 {
		signIn(server, user.Email, apptest.Password).RequireStatus(http.StatusOK)
	}
}

func TestChangePasswordReplacesPassword(t *testing.T) {
	server := apptest.New(t)
	user := server.NewFreeUser()

	changePassword(user, apptest.Password, newPassword).RequireStatus(http.StatusNoContent)

	signIn(server, user.Email, apptest.Password).RequireStatus(http.StatusUnauthorized)
	signIn(server, user.Email, newPassword).RequireStatus(http.StatusOK)
}

func TestChangePasswordRevokesOnlyOtherSessions(t *testing.T) {
	server := apptest.New(t)
	user, otherUser := server.NewFreeUser(), server.NewFreeUser()
	otherSession := startSession(server, user)

	changePassword(user, apptest.Password, newPassword).RequireStatus(http.StatusNoContent)

	requireRevoked(server, otherSession)
	user.Get("/me").RequireStatus(http.StatusOK)
	otherUser.Get("/me").RequireStatus(http.StatusOK)
}

func TestChangePasswordNamesInvalidField(t *testing.T) {
	server := apptest.New(t)
	user := server.NewFreeUser()

	changePassword(user, "wrong", newPassword).RequireInvalidField("currentPassword")
	changePassword(user, apptest.Password, "short").RequireInvalidField("newPassword")

	signIn(server, user.Email, apptest.Password).RequireStatus(http.StatusOK)
}
