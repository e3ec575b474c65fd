package auth_test

import (
	"crypto/sha256"
	"net/http"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sunslate.app/server/internal/api"
	"sunslate.app/server/internal/apperror"
	"sunslate.app/server/internal/apptest"
)

const day = 24 * time.Hour

func signOut(server *apptest.Server, refreshToken string) *apptest.Response {
	return server.Anonymous().Post("/auth/logout", api.RefreshTokenBody{RefreshToken: refreshToken})
}

func TestAccessTokenExpiresAfter15Minutes(t *testing.T) {
	server := apptest.New(t)
	client := server.WithToken(server.NewFreeUser().AccessToken())

	server.Clock.Advance(15*time.Minute - time.Second)
	client.Get("/me").RequireStatus(http.StatusOK)
	server.Clock.Advance(time.Second)
	client.Get("/me").RequireError(http.StatusUnauthorized, "unauthenticated")
}

func TestAccessTokenNeedsServerSignature(t *testing.T) {
	server := apptest.New(t)
	claims := jwt.MapClaims{}
	_, _, err := jwt.NewParser().ParseUnverified(server.NewFreeUser().AccessToken(), claims)
	require.NoError(t, err)

	for method, key := range map[jwt.SigningMethod]any{
		jwt.SigningMethodHS256: []byte("another secret"),
		jwt.SigningMethodNone:  jwt.UnsafeAllowNoneSignatureType,
	} {
		token, err := jwt.NewWithClaims(method, claims).SignedString(key)
		require.NoError(t, err)
		server.WithToken(token).Get("/me").RequireError(http.StatusUnauthorized, "unauthenticated")
	}
}

func TestRefreshIssuesValidAccessToken(t *testing.T) {
	server := apptest.New(t)
	user := server.NewFreeUser()
	server.Clock.Advance(day)

	session := decodeSession(refreshSession(server, user.RefreshToken))

	server.WithToken(session.AccessToken).Get("/me").RequireStatus(http.StatusOK)
}

func TestRefreshTokenWorksAfterLostResponse(t *testing.T) {
	server := apptest.New(t)
	user := server.NewFreeUser()
	refreshSession(server, user.RefreshToken).RequireStatus(http.StatusOK)
	server.Clock.Advance(30 * day)

	refreshSession(server, user.RefreshToken).RequireStatus(http.StatusOK)
}

func TestSessionExpires180DaysAfterLatestRefresh(t *testing.T) {
	server := apptest.New(t)
	user := server.NewFreeUser()
	for range 2 {
		server.Clock.Advance(179 * day)
		refreshSession(server, user.RefreshToken).RequireStatus(http.StatusOK)
	}

	server.Clock.Advance(180 * day)

	refreshSession(server, user.RefreshToken).RequireError(http.StatusUnauthorized, "unauthenticated")
}

func TestRefreshTokenIsStoredHashed(t *testing.T) {
	server := apptest.New(t)
	expected := sha256.Sum256([]byte(server.NewFreeUser().RefreshToken))

	var stored []byte
	require.NoError(t, server.App.DB.WithContext(t.Context()).Raw("SELECT refresh_token_hash FROM sessions").Row().Scan(&stored))

	assert.Equal(t, expected[:], stored)
}

func TestSignOutRevokesOneSessionOnEveryReplica(t *testing.T) {
	server := apptest.New(t)
	user := server.NewFreeUser()
	session := startSession(server, user)
	server.WithToken(session.AccessToken).Get("/me").RequireStatus(http.StatusOK)

	signOut(server.NewReplica(), session.RefreshToken).RequireStatus(http.StatusNoContent)

	requireRevoked(server, session)
	user.Get("/me").RequireStatus(http.StatusOK)
}

func TestSignOutAcceptsUnknownToken(t *testing.T) {
	signOut(apptest.New(t), "unknown").RequireStatus(http.StatusNoContent)
}

func TestDatabaseFailureIsNotReportedAsUnauthenticated(t *testing.T) {
	server := apptest.New(t)
	user := server.NewFreeUser()

	require.NoError(t, server.App.DB.Close())

	user.Get("/me").RequireError(http.StatusInternalServerError, "internal")
	refreshSession(server, user.RefreshToken).RequireError(http.StatusInternalServerError, "internal")
}

func TestSessionCannotStartWithReplacedPassword(t *testing.T) {
	server := apptest.New(t)
	user := server.NewFreeUser()
	staleAccount, err := server.App.Users.Get(t.Context(), user.ID)
	require.NoError(t, err)
	changePassword(user, apptest.Password, newPassword).RequireStatus(http.StatusNoContent)

	_, err = server.App.Sessions.Start(t.Context(), staleAccount)

	assert.Equal(t, apperror.KindUnauthenticated, apperror.KindOf(err))
}

func TestCleanupJobDeletesOnlyExpiredSessions(t *testing.T) {
	server := apptest.New(t)
	server.NewFreeUser()
	server.Clock.Advance(180 * day)
	activeUser := server.NewFreeUser()

	server.RunJob("delete-expired-sessions")

	assert.Equal(t, 1, server.CountRows("sessions"))
	activeUser.Get("/me").RequireStatus(http.StatusOK)
}
