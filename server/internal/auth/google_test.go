package auth_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"

	"sunslate.app/server/internal/api"
	"sunslate.app/server/internal/app"
	"sunslate.app/server/internal/apptest"
	"sunslate.app/server/internal/provider/google/googletest"
)

func newGoogleServer(t *testing.T) (*apptest.Server, *googletest.Issuer) {
	issuer := googletest.NewIssuer(t)
	return apptest.New(t, func(dependencies *app.Dependencies) { dependencies.GoogleVerifier = issuer.NewVerifier() }), issuer
}

func signInWithGoogle(server *apptest.Server, idToken string) *apptest.Response {
	return server.Anonymous().Post("/auth/google", api.GoogleCredentials{IDToken: idToken})
}

func linkGoogle(server *apptest.Server, idToken, password string) *apptest.Response {
	return server.Anonymous().Post("/auth/google", api.GoogleCredentials{IDToken: idToken, Password: &password})
}

func TestFirstGoogleSignInCreatesUserWithoutPassword(t *testing.T) {
	server, issuer := newGoogleServer(t)

	user := decodeSession(signInWithGoogle(server, issuer.SignToken(nil))).User

	assert.Equal(t, googletest.DefaultIdentity.Email, user.Email)
	assert.Equal(t, googletest.DefaultIdentity.Name, user.DisplayName)
	assert.False(t, user.HasPassword)
	signIn(server, user.Email, "").RequireError(http.StatusUnauthorized, "invalid_credentials")
}

func TestGoogleUserWithoutNameIsNamedAfterEmail(t *testing.T) {
	server, issuer := newGoogleServer(t)

	session := decodeSession(signInWithGoogle(server, issuer.SignToken(jwt.MapClaims{"name": nil})))

	assert.Equal(t, "ana", session.User.DisplayName)
}

func TestGoogleUserIsFoundAfterEmailChange(t *testing.T) {
	server, issuer := newGoogleServer(t)
	first := decodeSession(signInWithGoogle(server, issuer.SignToken(nil)))

	second := decodeSession(signInWithGoogle(server, issuer.SignToken(jwt.MapClaims{"email": "renamed@example.test"})))

	assert.Equal(t, first.User.ID, second.User.ID)
}

func TestConcurrentFirstGoogleSignInsShareOneUser(t *testing.T) {
	server, issuer := newGoogleServer(t)
	token := issuer.SignToken(nil)

	statuses := apptest.SendConcurrently(8, func(int) *apptest.Response { return signInWithGoogle(server, token) })

	assert.Equal(t, map[int]int{http.StatusOK: 8}, statuses)
	assert.Equal(t, 1, server.CountRows("users"))
}

func TestGoogleDoesNotLinkWithoutCorrectPassword(t *testing.T) {
	server, issuer := newGoogleServer(t)
	token := issuer.SignToken(jwt.MapClaims{"email": strings.ToUpper(server.NewFreeUser().Email)})

	linkGoogle(server, token, "wrong").RequireInvalidField("password")

	signInWithGoogle(server, token).RequireError(http.StatusConflict, "password_required")
}

func TestGoogleLinksWithCorrectPassword(t *testing.T) {
	server, issuer := newGoogleServer(t)
	user := server.NewFreeUser()
	token := issuer.SignToken(jwt.MapClaims{"email": user.Email})

	linkGoogle(server, token, apptest.Password).RequireStatus(http.StatusOK)

	assert.Equal(t, user.ID, decodeSession(signInWithGoogle(server, token)).User.ID)
	assert.Equal(t, user.ID, startSession(server, user).User.ID)
}

func TestSecondGoogleAccountWithSameEmailIsRefused(t *testing.T) {
	server, issuer := newGoogleServer(t)
	signInWithGoogle(server, issuer.SignToken(nil)).RequireStatus(http.StatusOK)

	signInWithGoogle(server, issuer.SignToken(jwt.MapClaims{"sub": "other"})).RequireError(http.StatusConflict, "email_taken")
}

func TestGoogleTokenWithWrongSignatureIsRefused(t *testing.T) {
	server, _ := newGoogleServer(t)

	signInWithGoogle(server, googletest.NewIssuer(t).SignToken(nil)).RequireError(http.StatusUnauthorized, "invalid_google_token")
}

func TestFailedKeyDownloadIsNotReportedAsInvalidToken(t *testing.T) {
	server, issuer := newGoogleServer(t)
	issuer.KeyEndpointStatus = http.StatusBadGateway

	signInWithGoogle(server, issuer.SignToken(nil)).RequireError(http.StatusServiceUnavailable, "google_unavailable")
}

func TestGoogleSignInIsRefusedWithoutClientID(t *testing.T) {
	signInWithGoogle(apptest.New(t), googletest.NewIssuer(t).SignToken(nil)).RequireError(http.StatusForbidden, "google_unavailable")
}
