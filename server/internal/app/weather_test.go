package app_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sunslate.app/server/internal/app"
	"sunslate.app/server/internal/config"
)

var selfHostedWeather = config.Weather{ForecastURL: "http://weather.test", GeocodingURL: "http://geocoding.test"}

func TestOpenMeteoHasNoDefaultAddress(t *testing.T) {
	_, err := app.NewWeatherSources(config.Config{})

	assert.ErrorContains(t, err, "OPEN_METEO_FORECAST_URL")
}

func TestPhotonHasNoDefaultAddress(t *testing.T) {
	sources, err := app.NewWeatherSources(config.Config{Weather: selfHostedWeather})

	require.NoError(t, err)
	assert.Empty(t, sources.Photon.BaseURL)
}

func TestEnsembleDefaultsToTheForecastInstance(t *testing.T) {
	sources, err := app.NewWeatherSources(config.Config{Weather: selfHostedWeather})

	require.NoError(t, err)
	assert.Equal(t, "http://weather.test", sources.Ensemble.BaseURL)
}
