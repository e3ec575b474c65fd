//go:build conformance

package openmeteo

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sunslate.app/server/internal/geo"
	"sunslate.app/server/internal/provider/providertest"
	"sunslate.app/server/internal/weather"
)

func newSampleClient(t *testing.T, name string) *Client {
	return NewClient(providertest.NewServer(t, providertest.RespondWithSample(t, "open_meteo/"+name)).Source)
}

func TestConformanceForecastWithAllVariables(t *testing.T) {
	series, err := newSampleClient(t, "forecast_all_variables.json").FetchForecast(t.Context(), berlinPoint)

	require.NoError(t, err)
	assert.Equal(t, "Europe/Amsterdam", series.Timezone)
	assert.Equal(t, weather.Hour{
		Time: mustParseTime("2026-10-03T01:00:00+02:00"),
		Temp: new(11.2), DewPoint: new(9.6), Humidity: new(90.0), Visibility: new(8340.0),
		Cloud: new(48.0), CloudLow: new(0.0), CloudMid: new(0.0), CloudHigh: new(48.0),
		Wind: new(2.31), Gust: new(3.19), WindDirection: new(144.0),
		Precip: new(0.0), PrecipProb: new(0.0), UV: new(0.0), WeatherCode: new(1),
	}, series.Hours[1])
}

func TestConformanceForecastInImperialUnits(t *testing.T) {
	series, err := newSampleClient(t, "forecast_across_dst_change.json").FetchForecast(t.Context(), berlinPoint)

	require.NoError(t, err)
	// Recorded: 31.2 °F, wind 4.6 mph, and gusts of 8.3 mph at the next timestamp.
	hour := series.Hours[1]
	assert.Equal(t, []float64{-0.44, 2.06, 3.71}, []float64{*hour.Temp, *hour.Wind, *hour.Gust})
}

func TestConformanceForecastLabelsKeepTheirOffsetAcrossDaylightSaving(t *testing.T) {
	series, err := newSampleClient(t, "forecast_across_dst_change.json").FetchForecast(t.Context(), berlinPoint)

	require.NoError(t, err)
	require.Len(t, series.Hours, 192)
	// The last label reads 2026-03-11T23:00.
	assert.Equal(t, mustParseTime("2026-03-12T00:00:00-04:00"), series.Hours[191].Time)
}

func TestConformanceForecastOfOnlyNullsIsAnError(t *testing.T) {
	_, err := newSampleClient(t, "forecast_trailing_nulls.json").FetchForecast(t.Context(), berlinPoint)

	assert.ErrorIs(t, err, errNoValues)
}

func TestConformanceForecastWithoutHourlySectionIsAnError(t *testing.T) {
	_, err := newSampleClient(t, "forecast_minutely_15.json").FetchForecast(t.Context(), berlinPoint)

	assert.ErrorContains(t, err, "hourly.time")
}

func TestConformanceSeasonalMemberLayout(t *testing.T) {
	ensemble, err := newSampleClient(t, "seasonal_51_members.json").FetchEnsemble(t.Context(), berlinPoint)

	require.NoError(t, err)
	assert.Equal(t, weather.Ensemble{Step: 6 * time.Hour, Steps: []weather.Hour{
		{Time: mustParseTime("2026-10-03T00:00:00Z"), Temp: new(10.6)},
		{Time: mustParseTime("2026-10-03T06:00:00Z"), Temp: new(8.9)},
	}}, ensemble)
}

func TestConformanceEnsembleQuantiles(t *testing.T) {
	ensemble, err := newSampleClient(t, "ensemble_21_members.json").FetchEnsemble(t.Context(), berlinPoint)

	require.NoError(t, err)
	// The quantiles are the 3rd, 7th, 11th, 15th and 19th of the 21 sorted members.
	assert.Equal(t, weather.Hour{
		Time: mustParseTime("2025-12-15T00:00:00Z"),
		Temp: new(-1.1), Cloud: new(97.0), Wind: new(0.89), Precip: new(1.9), PrecipProb: new(100.0),
		Spread: &weather.Spread{
			Cloud: weather.Quantiles{94, 96, 97, 98, 100},
			Wind:  weather.Quantiles{0.81, 0.81, 0.89, 0.89, 1.11},
			Temp:  weather.Quantiles{-1.2, -1.1, -1.1, -0.9, -0.9},
		},
	}, ensemble.Steps[0])
}

func TestConformanceEnsembleNullsStayNil(t *testing.T) {
	ensemble, err := newSampleClient(t, "ensemble_unixtime_with_nulls.json").FetchEnsemble(t.Context(), berlinPoint)

	require.NoError(t, err)
	require.Len(t, ensemble.Steps, 360)
	for index, step := range ensemble.Steps {
		assert.Equal(t, index > 290, step.Cloud == nil, "step %d", index)
	}
}

func TestConformanceGeocoding(t *testing.T) {
	cases := map[string][]geo.Place{
		"geocoding_empty.json": nil,
		"geocoding_results.json": {
			{Point: geo.Point{Lat: 52.21833, Lon: 6.89583}, Name: "Enschede", Region: "Overijssel", Country: "The Netherlands", Timezone: "Europe/Amsterdam"},
			{Point: geo.Point{Lat: 52.27, Lon: 6.87417}, Name: "Enschede Airport Twente", Region: "Overijssel", Country: "The Netherlands", Timezone: "Europe/Amsterdam"},
		},
		"geocoding_missing_fields.json": {
			{Point: geo.Point{Lat: -78.15856, Lon: 16.40626}, Name: "Antarctica", Timezone: "Antarctica/Syowa"},
			{Point: geo.Point{Lat: -48.89824, Lon: 69.41539}, Name: "Île MacMurdo", Timezone: "Indian/Kerguelen"},
			{Point: geo.Point{Lat: 44.09647, Lon: -69.10087}, Name: "Atlantic Point", Region: "Maine", Country: "United States", Timezone: "America/New_York"},
		},
	}
	for name, expected := range cases {
		t.Run(name, func(t *testing.T) {
			places, err := newSampleClient(t, name).SearchPlaces(t.Context(), "query")

			require.NoError(t, err)
			assert.Equal(t, expected, places)
		})
	}
}
