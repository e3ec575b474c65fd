package fakeweather_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sunslate.app/server/dev/fakeweather"
	"sunslate.app/server/dev/weathertest"
	"sunslate.app/server/internal/apptest"
	"sunslate.app/server/internal/cache"
	"sunslate.app/server/internal/geo"
	"sunslate.app/server/internal/weather"
)

var (
	moab   = geo.Point{Lat: 38.57, Lon: -109.55}
	denver = geo.Point{Lat: 39.74, Lon: -104.98}
)

func getHours(t *testing.T, server *weathertest.Server, point geo.Point) []weather.Hour {
	t.Helper()
	forecast, err := server.App.Forecasts.GetShortRangeForecast(t.Context(), point.Cell())
	require.NoError(t, err)
	return forecast.Hours
}

func TestRegionalOverrideReplacesCachedWeatherOnlyNearby(t *testing.T) {
	server := weathertest.New(t)
	getHours(t, server, moab)
	denverHours := getHours(t, server, denver)

	server.SetWeather(fakeweather.Override{Scenario: fakeweather.Wind, Near: &moab})

	assert.Equal(t, new(14.0), getHours(t, server, moab)[0].Wind)
	assert.Equal(t, denverHours, getHours(t, server, denver))
}

func TestRegionalOverrideTakesPrecedenceOverALaterGlobalOne(t *testing.T) {
	server := weathertest.New(t)

	server.SetWeather(fakeweather.Override{Scenario: fakeweather.Wind, Near: &moab})
	server.SetWeather(fakeweather.Override{Scenario: fakeweather.Fine})

	assert.Equal(t, new(14.0), getHours(t, server, moab)[0].Wind)
	assert.Equal(t, new(2.0), getHours(t, server, denver)[0].Wind)
}

func TestTimedOverrideChangesOnlyTheHoursThatItOverlaps(t *testing.T) {
	server := weathertest.New(t)
	from := apptest.StartTime.Add(30 * time.Minute)

	server.SetWeather(fakeweather.Override{Scenario: fakeweather.Storm, From: from, To: from.Add(90 * time.Minute)})

	var stormTimes []time.Time
	for _, hour := range getHours(t, server, geo.Point{Lat: 26.92, Lon: 75.79}) {
		if *hour.Wind == 16 && *hour.Precip == 12 {
			stormTimes = append(stormTimes, hour.Time)
		}
	}
	assert.Equal(t, []time.Time{apptest.StartTime, apptest.StartTime.Add(time.Hour)}, stormTimes)
}

func TestEndingAnOutageSkipsTheRetryBackoff(t *testing.T) {
	server := weathertest.New(t)
	server.SetWeather(fakeweather.Override{Scenario: fakeweather.Outage})
	_, err := server.App.Forecasts.GetShortRangeForecast(t.Context(), moab.Cell())
	require.ErrorIs(t, err, cache.ErrUnavailable)

	server.SetWeather(fakeweather.Override{Scenario: fakeweather.Generated})

	assert.NotEmpty(t, getHours(t, server, moab))
}
