package router_test

import (
	"context"
	"log/slog"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sunslate.app/server/internal/api"
	"sunslate.app/server/internal/app"
	"sunslate.app/server/internal/apptest"
)

func newLoggingServer(t *testing.T) (*apptest.Server, *apptest.LogBuffer) {
	log := &apptest.LogBuffer{}
	return apptest.New(t, func(dependencies *app.Dependencies) { dependencies.Logger = slog.New(slog.NewTextHandler(log, nil)) }), log
}

func TestLogHasRoutePatternAndNoRequestData(t *testing.T) {
	server, log := newLoggingServer(t)
	user := server.NewFreeUser()
	id := uuid.NewString()

	user.Delete("/locations/" + id + "?token=query-value")

	assert.Contains(t, log.String(), "method=DELETE route=/locations/:id status=404")
	for _, value := range []string{id, "query-value", user.Email, apptest.Password, user.AccessToken(), user.RefreshToken} {
		assert.NotContains(t, log.String(), value)
	}
}

func TestInternalCauseIsLoggedAndNotReturned(t *testing.T) {
	for name, hook := range map[string]func(context.Context, uuid.UUID) error{
		"error": func(context.Context, uuid.UUID) error { return assert.AnError },
		"panic": func(context.Context, uuid.UUID) error { panic(assert.AnError) },
	} {
		t.Run(name, func(t *testing.T) {
			server, log := newLoggingServer(t)
			server.App.Users.BeforeDelete(hook)

			failure := server.NewFreeUser().Delete("/me").RequireError(http.StatusInternalServerError, "internal")

			assert.Equal(t, "Something went wrong on our side. Try again.", failure.Message)
			assert.Contains(t, log.String(), assert.AnError.Error())
		})
	}
}

func TestNoCredentialIsLoggedWhenItsRequestFails(t *testing.T) {
	const secret = "SECRETSECRETSECRETSECRET22"
	server, log := newLoggingServer(t)
	user := server.NewProUser()
	require.NoError(t, server.App.DB.WithContext(t.Context()).Exec("DROP TABLE users, boards, calendar_feeds CASCADE").Error)

	for _, response := range []*apptest.Response{
		user.Post("/auth/register", api.Registration{Email: user.Email, Password: secret, DisplayName: "Ana"}),
		user.Post("/auth/login", api.Credentials{Email: user.Email, Password: secret}),
		user.Post("/auth/refresh", api.RefreshTokenBody{RefreshToken: user.RefreshToken}),
		user.Post("/auth/password-reset/confirm", api.PasswordReset{Email: user.Email, Code: "SECRET", NewPassword: secret}),
		user.Put("/auth/password", api.PasswordChange{CurrentPassword: secret, NewPassword: secret}),
		user.Post("/boards/join", api.BoardInvite{InviteCode: "SECRET22"}),
		user.Get("/feeds/" + secret + "/shoots.ics"),
	} {
		response.RequireStatus(http.StatusInternalServerError)
	}

	for _, value := range []string{"SECRET", user.AccessToken(), user.RefreshToken} {
		assert.NotContains(t, log.String(), value)
	}
}
