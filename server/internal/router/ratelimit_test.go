package router_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"sunslate.app/server/internal/api"
	"sunslate.app/server/internal/app"
	"sunslate.app/server/internal/apptest"
)

// peerAddress is the remote address that httptest gives every request.
const peerAddress = "192.0.2.1"

func newLimitedServer(t *testing.T, trustedProxies ...string) *apptest.Server {
	return apptest.New(t, func(dependencies *app.Dependencies) {
		dependencies.Config.AuthRequestsPerMinute = 2
		dependencies.Config.TrustedProxies = trustedProxies
	})
}

// countLimitedSignIns sends five sign-ins, each forwarded for addressFormat with its index.
func countLimitedSignIns(server *apptest.Server, addressFormat string) int {
	statuses := apptest.SendConcurrently(5, func(index int) *apptest.Response {
		client := server.Anonymous().WithHeader("X-Forwarded-For", fmt.Sprintf(addressFormat, index+1))
		return client.Post("/auth/login", api.Credentials{Email: "ana@example.test", Password: "wrong"})
	})
	return statuses[http.StatusTooManyRequests]
}

func TestForwardedAddressIsIgnoredByDefault(t *testing.T) {
	assert.Equal(t, 3, countLimitedSignIns(newLimitedServer(t), "198.51.100.%d"))
}

func TestClientsOfTrustedProxyAreLimitedSeparately(t *testing.T) {
	assert.Zero(t, countLimitedSignIns(newLimitedServer(t, peerAddress), "198.51.100.%d"))
}

func TestIPv6AddressesInOnePrefixShareLimit(t *testing.T) {
	assert.Equal(t, 3, countLimitedSignIns(newLimitedServer(t, peerAddress), "2001:db8::%d"))
}

func TestRefreshIsNotLimited(t *testing.T) {
	user := newLimitedServer(t).NewFreeUser()

	for range 5 {
		user.Post("/auth/refresh", api.RefreshTokenBody{RefreshToken: user.RefreshToken}).RequireStatus(http.StatusOK)
	}
}
