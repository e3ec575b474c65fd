package main

import (
	"bytes"
	"encoding/json"
	"io"
	"maps"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"
	"time"

	"github.com/caarlos0/env/v11"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sunslate.app/server/internal/api"
	"sunslate.app/server/internal/apptest"
	"sunslate.app/server/internal/config"
)

// newEnvironment points every provider address at a loopback server.
func newEnvironment(t *testing.T) map[string]string {
	provider := httptest.NewServer(http.NotFoundHandler())
	t.Cleanup(provider.Close)
	environment := apptest.NewEnvironment(t)
	environment["HOST"], environment["PORT"] = "127.0.0.1", "0"
	variables, err := env.GetFieldParams(&config.Config{})
	require.NoError(t, err)
	for _, variable := range variables {
		if strings.HasSuffix(variable.Key, "_URL") && environment[variable.Key] == "" {
			environment[variable.Key] = provider.URL
		}
	}
	return environment
}

// productionServer is a running production server with one signed-in user.
type productionServer struct {
	environment map[string]string
	url         string
	session     api.Session
}

func startProductionServer(t *testing.T) productionServer {
	server := productionServer{environment: newEnvironment(t)}
	log := &apptest.LogBuffer{}
	runResult := make(chan error, 1)
	go func() { runResult <- run(t.Context(), nil, server.environment, log) }()
	t.Cleanup(func() { assert.NoError(t, <-runResult) })
	server.url = log.WaitForServerURL(t)

	registration := api.Registration{Email: "ana@example.test", Password: apptest.Password, DisplayName: "Ana"}
	server.session = sendRequest[api.Session](t, server, http.MethodPost, "/auth/register", registration)
	return server
}

func sendRequest[Result any](t *testing.T, server productionServer, method, path string, body any) Result {
	encoded, err := json.Marshal(body)
	require.NoError(t, err)
	request, err := http.NewRequestWithContext(t.Context(), method, server.url+path, bytes.NewReader(encoded))
	require.NoError(t, err)
	request.Header = http.Header{"Content-Type": {"application/json"}, "Authorization": {"Bearer " + server.session.AccessToken}}
	response, err := http.DefaultClient.Do(request)
	require.NoError(t, err)
	defer response.Body.Close()
	var result Result
	require.NoError(t, json.NewDecoder(response.Body).Decode(&result))
	return result
}

func TestRequestsCannotGrantPro(t *testing.T) {
	server := startProductionServer(t)
	receipt := api.ReceiptBody{Receipt: "dev-receipt:sunslate.pro.yearly:1:4102444800"}
	planChange := apptest.Object{"email": server.session.User.Email, "plan": "pro"}

	assert.Equal(t, "billing_unavailable", sendRequest[api.ErrorBody](t, server, http.MethodPost, "/billing/receipts", receipt).Code)
	assert.Equal(t, "not_found", sendRequest[api.ErrorBody](t, server, http.MethodPut, "/dev/plan", planChange).Code)
	assert.Equal(t, api.PlanFree, sendRequest[api.User](t, server, http.MethodPatch, "/me", planChange).Plan)
}

func TestGrantProLastsThroughGivenDate(t *testing.T) {
	server := startProductionServer(t)

	require.NoError(t, run(t.Context(), []string{"grant-pro", "Ana@Example.Test", "2099-12-31"}, server.environment, io.Discard))

	user := sendRequest[api.User](t, server, http.MethodGet, "/me", nil)
	assert.Equal(t, api.PlanPro, user.Plan)
	assert.Equal(t, "2100-01-01T00:00:00Z", user.ProExpiresAt.Format(time.RFC3339))
}

func TestGrantProNamesInvalidArgument(t *testing.T) {
	environment := newEnvironment(t)
	for expected, arguments := range map[string][]string{
		"usage:":         {"grant-pro", "ana@example.test"},
		"is not a date":  {"grant-pro", "ana@example.test", "31/12/2099"},
		"user not found": {"grant-pro", "ana@example.test", "2099-12-31"},
	} {
		assert.ErrorContains(t, run(t.Context(), arguments, environment, io.Discard), expected)
	}
}

func TestServerRefusesInvalidSetting(t *testing.T) {
	validEnvironment := newEnvironment(t)
	for _, setting := range []struct{ name, value string }{
		{"DATABASE_URL", ""},
		{"JWT_SECRET", ""},
		{"JWT_SECRET", "change-me"},
		{"JWT_SECRET", strings.Repeat("secret", 8)},
		{"DATABASE_MAX_CONNECTIONS", "1"},
		{"AUTH_REQUESTS_PER_MINUTE", "0"},
		{"SMTP_PORT", "submission"},
		{"TRUSTED_PROXIES", "the-proxy"},
	} {
		environment := maps.Clone(validEnvironment)
		environment[setting.name] = setting.value

		assert.ErrorContains(t, run(t.Context(), nil, environment, io.Discard), setting.name)
	}
}
