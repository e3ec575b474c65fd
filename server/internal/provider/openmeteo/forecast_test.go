package openmeteo

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sunslate.app/server/internal/weather"
)

func fetchSyntheticHours(t *testing.T, body string) []weather.Hour {
	t.Helper()
	series, err := newSyntheticClient(t, body).FetchForecast(t.Context(), berlinPoint)
	require.NoError(t, err)
	return series.Hours
}

func TestRainStampedAt21BelongsToThe20Row(t *testing.T) {
	hours := fetchSyntheticHours(t, `{"timezone": "Europe/Berlin", "utc_offset_seconds": 7200,
		"hourly_units": {"temperature_2m": "°C", "precipitation": "mm", "precipitation_probability": "%",
			"wind_gusts_10m": "m/s", "uv_index": ""},
		"hourly": {"time": ["2026-06-01T20:00", "2026-06-01T21:00"], "temperature_2m": [18, 15],
			"precipitation": [0, 2], "precipitation_probability": [5, 90], "wind_gusts_10m": [3, 12],
			"uv_index": [0.5, 0.1]}}`)

	assert.Equal(t, []weather.Hour{
		{
			Time: mustParseTime("2026-06-01T20:00:00+02:00"), Temp: new(18.0),
			Precip: new(2.0), PrecipProb: new(90.0), Gust: new(12.0), UV: new(0.1),
		},
		{Time: mustParseTime("2026-06-01T21:00:00+02:00"), Temp: new(15.0)},
	}, hours)
}

func TestMissingAndImpossibleValuesStayNil(t *testing.T) {
	hours := fetchSyntheticHours(t, `{"timezone": "GMT",
		"hourly_units": {"temperature_2m": "°C", "cloud_cover": "%", "wind_speed_10m": "m/s", "visibility": "undefined"},
		"hourly": {"time": [0, 3600], "temperature_2m": [0, 0], "cloud_cover": [null, 10],
			"wind_speed_10m": [-999, 1], "visibility": [null, null]}}`)

	assert.Equal(t, weather.Hour{Time: mustParseTime("1970-01-01T00:00:00Z"), Temp: new(0.0)}, hours[0])
}

func TestFractionalOffsetLabelsMoveToTheModelHour(t *testing.T) {
	cases := map[string]struct{ offsetSeconds, expected string }{
		"India":        {"19800", "2026-05-31T19:00:00Z"},
		"Nepal":        {"20700", "2026-05-31T19:00:00Z"},
		"Newfoundland": {"-9000", "2026-06-01T02:00:00Z"},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			hours := fetchSyntheticHours(t, `{"utc_offset_seconds": `+testCase.offsetSeconds+`,
				"hourly_units": {"cloud_cover": "%"},
				"hourly": {"time": ["2026-06-01T00:00", "2026-06-01T01:00"], "cloud_cover": [1, 2]}}`)

			assert.Equal(t, mustParseTime(testCase.expected), hours[0].Time)
		})
	}
}

func TestCombineWeatherCodes(t *testing.T) {
	cases := map[string]struct {
		atStart, atEnd *float64
		expected       *int
	}{
		"a thunderstorm stamped at the end is this hour's": {new(2.0), new(95.0), new(95)},
		"rain stamped at the start is the previous hour's": {new(63.0), new(3.0), new(3)},
		"fog is read at the start":                         {new(45.0), new(1.0), new(45)},
		"the last hour keeps its cloud code":               {new(2.0), nil, new(2)},
		"missing codes stay missing":                       {nil, nil, nil},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, testCase.expected, combineWeatherCodes(testCase.atStart, testCase.atEnd))
		})
	}
}

func TestMalformedForecastIsAnError(t *testing.T) {
	const units = `{"hourly_units": {"cloud_cover": "%", "wind_speed_10m": "beaufort"}, "hourly": `
	cases := map[string]struct{ body, expectedMessage string }{
		"truncated JSON":    {units + `{"time": [0, 3600], "cloud_cover": [1,`, "decode response"},
		"bare nan":          {`{"latitude": nan}`, "decode response"},
		"error envelope":    {`{"error": true, "reason": "overloaded"}`, "hourly.time"},
		"empty time axis":   {units + `{"time": []}}`, "has 0 elements"},
		"null timestamp":    {units + `{"time": [0, null]}}`, "element 1"},
		"gap in time axis":  {units + `{"time": [0, 3600, 10800], "cloud_cover": [1, 2, 3]}}`, "not an evenly spaced"},
		"three-hour step":   {units + `{"time": [0, 10800], "cloud_cover": [1, 2]}}`, "step of 3h"},
		"short value array": {units + `{"time": [0, 3600], "cloud_cover": [1]}}`, "has 1 values, expected 2"},
		"unknown unit":      {units + `{"time": [0, 3600], "wind_speed_10m": [1, 2]}}`, `unknown unit "beaufort"`},
		"only nulls":        {units + `{"time": [0, 3600], "cloud_cover": [null, null]}}`, errNoValues.Error()},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			_, err := newSyntheticClient(t, testCase.body).FetchForecast(t.Context(), berlinPoint)

			assert.ErrorContains(t, err, testCase.expectedMessage)
		})
	}
}
