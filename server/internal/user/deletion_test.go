package user_test

import (
	"context"
	"errors"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"sunslate.app/server/internal/api"
	"sunslate.app/server/internal/apptest"
)

func TestDeleteRemovesOwnRowsOnly(t *testing.T) {
	server := apptest.New(t)
	deleted, kept := server.NewProUser(), server.NewProUser()
	deleted.CreateLocation("A")
	kept.CreateLocation("B")

	deleted.Delete("/me").RequireStatus(http.StatusNoContent)

	for _, table := range []string{"users", "sessions", "locations", "entitlements"} {
		assert.Equal(t, 1, server.CountRows(table), table)
	}
	assert.Equal(t, kept.ID, kept.GetMe().ID)
}

func TestDeletedUserIsUnauthenticated(t *testing.T) {
	account := apptest.New(t).NewFreeUser()

	account.Delete("/me").RequireStatus(http.StatusNoContent)

	account.Get("/me").RequireError(http.StatusUnauthorized, "unauthenticated")
	account.Post("/auth/refresh", api.RefreshTokenBody{RefreshToken: account.RefreshToken}).RequireError(http.StatusUnauthorized, "unauthenticated")
}

func TestRequestsConcurrentWithDeletionGetNoServerError(t *testing.T) {
	account := apptest.New(t).NewProUser()
	requests := []func() *apptest.Response{
		func() *apptest.Response { return account.Delete("/me") },
		func() *apptest.Response { return account.Get("/me") },
		func() *apptest.Response { return account.Get("/preferences") },
		func() *apptest.Response { return account.Post("/locations", apptest.NewPlace("A")) },
	}

	statuses := apptest.SendConcurrently(40, func(index int) *apptest.Response { return requests[index%len(requests)]() })

	assert.Equal(t, 1, statuses[http.StatusNoContent])
	assert.NotContains(t, statuses, http.StatusInternalServerError)
}

func TestFailingBeforeDeleteHookRollsBackDeletion(t *testing.T) {
	server := apptest.New(t)
	account := server.NewFreeUser()
	location := account.CreateLocation("A")
	server.App.Users.BeforeDelete(func(ctx context.Context, userID uuid.UUID) error {
		assert.NoError(t, server.App.Locations.Delete(ctx, userID, location.ID))
		return errors.New("hook failed")
	})

	account.Delete("/me").RequireStatus(http.StatusInternalServerError)

	assert.Equal(t, []api.Location{location}, apptest.Decode[[]api.Location](account.Get("/locations"), http.StatusOK))
}
