package router_test

import (
	"context"
	"log/slog"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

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
