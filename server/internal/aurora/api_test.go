package aurora_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"sunslate.app/server/dev/weathertest"
	"sunslate.app/server/internal/api"
	"sunslate.app/server/internal/apptest"
	"sunslate.app/server/internal/provider/providertest"
	"sunslate.app/server/internal/provider/swpc"
)

func getKpForecast(server *weathertest.Server) api.KpForecast {
	return apptest.Decode[api.KpForecast](server.NewProUser().Get("/aurora"), http.StatusOK)
}

func newServerWithFeed(t *testing.T, syntheticFeed string) *weathertest.Server {
	server := weathertest.New(t)
	server.Upstream.SetHandler(swpc.KpForecastPath, providertest.RespondWith(http.StatusOK, syntheticFeed))
	return server
}

func TestAuroraRequiresPro(t *testing.T) {
	weathertest.New(t).NewFreeUser().Get("/aurora").RequireError(http.StatusForbidden, "pro_required")
}

func TestForecastRunsFromYesterdayToTheEndOfTheFeed(t *testing.T) {
	intervals := getKpForecast(weathertest.New(t)).Intervals

	assert.Equal(t, apptest.StartTime.Add(-24*time.Hour), intervals[0].Time)
	assert.Equal(t, apptest.StartTime.Add(60*time.Hour), intervals[len(intervals)-1].Time)
}

func TestUsersShareOneProviderRequest(t *testing.T) {
	server := weathertest.New(t)

	getKpForecast(server)
	getKpForecast(server)

	assert.Len(t, server.Upstream.ListRequests(swpc.KpForecastPath), 1)
}

func TestDataAgeComesFromTheFeed(t *testing.T) {
	server := newServerWithFeed(t, `[
		{"time_tag": "2027-06-14T03:00:00", "kp": 2, "observed": "observed"},
		{"time_tag": "2027-06-14T06:00:00", "kp": 2, "observed": "estimated"},
		{"time_tag": "2027-06-15T12:00:00", "kp": 3, "observed": "predicted"}]`)

	assert.Equal(t, apptest.StartTime.Add(-30*time.Hour), getKpForecast(server).ObservedUntil)
}

func TestUnusableFeedIsUnavailable(t *testing.T) {
	for name, feed := range map[string]string{
		"expired":       `[{"time_tag": "2027-06-15T09:00:00", "kp": 2, "observed": "observed"}]`,
		"unknown shape": `{"kp": 3}`,
	} {
		t.Run(name, func(t *testing.T) {
			response := newServerWithFeed(t, feed).NewProUser().Get("/aurora")

			response.RequireError(http.StatusServiceUnavailable, "provider_unavailable")
		})
	}
}

func TestOutageServesTheCachedForecast(t *testing.T) {
	server := weathertest.New(t)
	expected := getKpForecast(server)
	server.Upstream.SetHandler(swpc.KpForecastPath, providertest.RespondWith(http.StatusBadGateway, ""))

	server.Clock.Advance(time.Hour)

	assert.Equal(t, expected, getKpForecast(server))
	assert.Len(t, server.Upstream.ListRequests(swpc.KpForecastPath), 2)
}
