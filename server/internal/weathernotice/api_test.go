package weathernotice_test

import (
	"encoding/json"
	"maps"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sunslate.app/server/dev/fakeweather"
	"sunslate.app/server/dev/weathertest"
	"sunslate.app/server/internal/api"
	"sunslate.app/server/internal/apptest"
	"sunslate.app/server/internal/provider/providertest"
)

const (
	alertsPath   = "/alerts/active"
	portlandPath = "/weather-notices?lat=45.52&lon=-122.68"
)

func getNoticeList(server *weathertest.Server, path string) api.WeatherNoticeList {
	return apptest.Decode[api.WeatherNoticeList](server.NewFreeUser().Get(path), http.StatusOK)
}

// listNoticeIDs serves synthetic alerts, by default valid for an hour, and returns the ids that
// the API lists.
func listNoticeIDs(t *testing.T, alerts ...apptest.Object) []string {
	var features []apptest.Object
	for _, alert := range alerts {
		properties := apptest.Object{"effective": apptest.StartTime, "expires": apptest.StartTime.Add(time.Hour)}
		maps.Copy(properties, alert)
		features = append(features, apptest.Object{"properties": properties})
	}
	body, err := json.Marshal(apptest.Object{"features": features})
	require.NoError(t, err)
	server := weathertest.New(t)
	server.Upstream.SetHandler(alertsPath, providertest.RespondWith(http.StatusOK, string(body)))

	var ids []string
	for _, notice := range getNoticeList(server, portlandPath).Notices {
		ids = append(ids, notice.ID)
	}
	return ids
}

func TestStormHasAnOfficialWarning(t *testing.T) {
	server := weathertest.New(t)
	server.SetWeather(fakeweather.Override{Scenario: fakeweather.Storm})

	list := getNoticeList(server, portlandPath)

	assert.True(t, list.Covered)
	require.Len(t, list.Notices, 1)
	assert.Equal(t, "Severe Thunderstorm Warning", list.Notices[0].Event)
	assert.Equal(t, api.WeatherNoticeSeveritySevere, list.Notices[0].Severity)
}

func TestMostSevereNoticeComesFirst(t *testing.T) {
	ids := listNoticeIDs(t,
		apptest.Object{"id": "unknown", "severity": "Unknown"},
		apptest.Object{"id": "minor", "severity": "Minor"},
		apptest.Object{"id": "extreme", "severity": "Extreme"},
	)

	assert.Equal(t, []string{"extreme", "minor", "unknown"}, ids)
}

func TestRepeatedAlertIsListedOnce(t *testing.T) {
	assert.Equal(t, []string{"flood"}, listNoticeIDs(t, apptest.Object{"id": "flood"}, apptest.Object{"id": "flood"}))
}

func TestNoticesThatAreOverAreNotListed(t *testing.T) {
	ids := listNoticeIDs(t,
		apptest.Object{"id": "ended", "ends": apptest.StartTime},
		apptest.Object{"id": "expired", "expires": apptest.StartTime},
		apptest.Object{"id": "cancelled", "messageType": "Cancel"},
		apptest.Object{"id": "active"},
	)

	assert.Equal(t, []string{"active"}, ids)
}

func TestPositionFarFromTheUnitedStatesMakesNoRequest(t *testing.T) {
	server := weathertest.New(t)

	assert.False(t, getNoticeList(server, "/weather-notices?lat=48.85&lon=2.35").Covered)
	assert.Empty(t, server.Upstream.ListRequests(alertsPath))
}

func TestPositionThatTheAgencyRejectsIsNotCovered(t *testing.T) {
	server := weathertest.New(t)

	assert.False(t, getNoticeList(server, "/weather-notices?lat=43.65&lon=-79.38").Covered)
	assert.Len(t, server.Upstream.ListRequests(alertsPath), 1)
}

func TestAgencyFailureIsNotAnEmptyList(t *testing.T) {
	responses := map[string]http.Handler{
		"server error":  providertest.RespondWith(http.StatusInternalServerError, `{"title": "Unexpected Problem"}`),
		"other 400":     providertest.RespondWith(http.StatusBadRequest, `{"detail": "Bad Request"}`),
		"unknown shape": providertest.RespondWith(http.StatusOK, `{}`),
	}
	for name, response := range responses {
		t.Run(name, func(t *testing.T) {
			server := weathertest.New(t)
			server.Upstream.SetHandler(alertsPath, response)

			server.NewFreeUser().Get(portlandPath).RequireError(http.StatusServiceUnavailable, "provider_unavailable")
		})
	}
}
