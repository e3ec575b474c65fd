package forecast_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"sunslate.app/server/dev/weathertest"
	"sunslate.app/server/internal/provider/providertest"
)

const unitsPrefix = `{"hourly_units": {"temperature_2m": "°C"}, "hourly": `

// failureResponses are synthetic.
var failureResponses = map[string]http.Handler{
	"server error":   providertest.RespondWith(http.StatusInternalServerError, `{"error": true, "reason": "internal"}`),
	"rate limit":     providertest.RespondWith(http.StatusTooManyRequests, `{"error": true, "reason": "limit exceeded"}`),
	"truncated body": providertest.RespondWith(http.StatusOK, unitsPrefix+`{"time": [0, 3600], "temperature_2m": [1`),
	"only nulls":     providertest.RespondWith(http.StatusOK, unitsPrefix+`{"time": [0, 3600], "temperature_2m": [null, null]}}`),
	"two hours only": providertest.RespondWith(http.StatusOK, unitsPrefix+`{"time": [0, 3600], "temperature_2m": [1, 2]}}`),
}

func TestProviderFailureKeepsTheLastGoodForecast(t *testing.T) {
	for name, response := range failureResponses {
		t.Run(name, func(t *testing.T) {
			server := weathertest.New(t)
			user := server.NewFreeUser()
			expected := getParisForecast(user)
			server.Clock.Advance(13 * time.Hour)
			server.Upstream.SetHandler(seriesPath, response)
			server.Upstream.SetHandler(ensemblePath, response)

			assert.Equal(t, expected, getParisForecast(user))
			assert.Len(t, server.Upstream.ListRequests(seriesPath), 2)
		})
	}
}

func TestStaleForecastExpiresThreeDaysAfterItsFetch(t *testing.T) {
	server := weathertest.New(t)
	user := server.NewFreeUser()
	getParisForecast(user)
	server.Upstream.SetHandler(seriesPath, failureResponses["server error"])

	server.Clock.Advance(71 * time.Hour)
	user.Get(parisPath).RequireStatus(http.StatusOK)
	server.Clock.Advance(time.Hour)
	user.Get(parisPath).RequireError(http.StatusServiceUnavailable, "provider_unavailable")
}

func TestProviderFailureWithoutOlderDataIs503AndIsNotRetriedAtOnce(t *testing.T) {
	server := weathertest.New(t)
	user := server.NewFreeUser()
	server.Upstream.SetHandler(seriesPath, failureResponses["server error"])

	for range 20 {
		user.Get(parisPath).RequireError(http.StatusServiceUnavailable, "provider_unavailable")
	}

	assert.Len(t, server.Upstream.ListRequests(seriesPath), 1)
}

func TestEnsembleFailureLeavesThe16DayForecast(t *testing.T) {
	responses := map[string]http.Handler{
		"server error": failureResponses["server error"],
		"no response":  providertest.BlockUntilDisconnect(),
	}
	for name, response := range responses {
		t.Run(name, func(t *testing.T) {
			server := weathertest.New(t)
			server.Upstream.SetHandler(ensemblePath, response)

			assert.Len(t, getParisForecast(server.NewFreeUser()).Hours, seriesHourCount)
		})
	}
}

func TestRecoveredEnsembleExtendsTheCachedForecast(t *testing.T) {
	server := weathertest.New(t)
	user := server.NewFreeUser()
	server.Upstream.SetHandler(ensemblePath, failureResponses["server error"])
	getParisForecast(user)

	server.Upstream.SetHandler(ensemblePath, nil)
	server.Clock.Advance(time.Minute)

	assert.Greater(t, len(getParisForecast(user).Hours), 31*24)
	assert.Len(t, server.Upstream.ListRequests(seriesPath), 1)
}
