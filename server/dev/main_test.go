package main

import (
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sunslate.app/server/internal/api"
	"sunslate.app/server/internal/app"
	"sunslate.app/server/internal/apptest"
)

const validReceipt = "dev-receipt:sunslate.pro.monthly:42:4102444800"

func newDevServer(t *testing.T) (*apptest.Server, []feature) {
	features := newFeatures(options{})
	return apptest.New(t, func(dependencies *app.Dependencies) {
		require.NoError(t, configureFeatures(t.Context(), dependencies, features))
	}), features
}

func serveRequest(server *apptest.Server, features []feature, request *http.Request) *httptest.ResponseRecorder {
	recorder := httptest.NewRecorder()
	newHandler(server.App, features).ServeHTTP(recorder, request)
	return recorder
}

func TestSeedIsIdempotent(t *testing.T) {
	server, features := newDevServer(t)

	for range 2 {
		require.NoError(t, seedDatabase(t.Context(), server.App, features))
	}

	session := apptest.Decode[api.Session](server.Anonymous().Post("/auth/login", api.Credentials{Email: proEmail, Password: seedPassword}), http.StatusOK)
	assert.Equal(t, api.PlanPro, session.User.Plan)
	assert.Len(t, apptest.Decode[[]api.Location](server.WithToken(session.AccessToken).Get("/locations"), http.StatusOK), len(seedPlaces))
}

func TestFakeReceiptNeedsKnownProduct(t *testing.T) {
	server, _ := newDevServer(t)
	receipt := api.ReceiptBody{Receipt: strings.Replace(validReceipt, "monthly", "weekly", 1)}

	server.NewFreeUser().Post("/billing/receipts", receipt).RequireError(http.StatusBadRequest, "invalid_receipt")
}

func TestPlanControlExpiresPurchasedPro(t *testing.T) {
	server, features := newDevServer(t)
	user := server.NewFreeUser()
	user.Post("/billing/receipts", api.ReceiptBody{Receipt: validReceipt}).RequireStatus(http.StatusOK)
	body := strings.NewReader(`{"email": "` + user.Email + `", "plan": "free"}`)

	serveRequest(server, features, httptest.NewRequest(http.MethodPut, "/dev/plan", body))

	assert.Equal(t, api.PlanFree, user.GetMe().Plan)
}

func TestCORSAllowsOnlyLoopbackOrigins(t *testing.T) {
	server, features := newDevServer(t)
	for origin, expectedStatus := range map[string]int{"http://localhost:8090": http.StatusOK, "https://example.test": http.StatusForbidden} {
		request := httptest.NewRequest(http.MethodGet, "/healthz", nil)
		request.Header.Set("Origin", origin)

		assert.Equal(t, expectedStatus, serveRequest(server, features, request).Code, origin)
	}
}
