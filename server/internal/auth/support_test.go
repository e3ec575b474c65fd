package auth_test

import (
	"net/http"

	"sunslate.app/server/internal/api"
	"sunslate.app/server/internal/apptest"
)

const newPassword = "a different password"

func registerUser(server *apptest.Server, email, password string) *apptest.Response {
	return server.Anonymous().Post("/auth/register", api.Registration{Email: email, Password: password, DisplayName: "Ana"})
}

func signIn(server *apptest.Server, email, password string) *apptest.Response {
	return server.Anonymous().Post("/auth/login", api.Credentials{Email: email, Password: password})
}

func refreshSession(server *apptest.Server, refreshToken string) *apptest.Response {
	return server.Anonymous().Post("/auth/refresh", api.RefreshTokenBody{RefreshToken: refreshToken})
}

func decodeSession(response *apptest.Response) api.Session {
	return apptest.Decode[api.Session](response, http.StatusOK)
}

func startSession(server *apptest.Server, user *apptest.User) api.Session {
	return decodeSession(signIn(server, user.Email, apptest.Password))
}

func requireRevoked(server *apptest.Server, session api.Session) {
	server.WithToken(session.AccessToken).Get("/me").RequireError(http.StatusUnauthorized, "unauthenticated")
	refreshSession(server, session.RefreshToken).RequireError(http.StatusUnauthorized, "unauthenticated")
}
