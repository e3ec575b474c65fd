package openmeteo

import (
	"context"
	"errors"
	"fmt"
	"maps"
	"slices"
	"time"

	"sunslate.app/server/internal/geo"
	"sunslate.app/server/internal/provider"
	"sunslate.app/server/internal/weather"
)

// forecastCost is the quota cost of 15 variables over 17 days (1.82), rounded up.
const forecastCost = 2

var forecastVariables = map[string]quantity{
	"temperature_2m":            temperature,
	"dew_point_2m":              temperature,
	"relative_humidity_2m":      percentage,
	"cloud_cover":               percentage,
	"cloud_cover_low":           percentage,
	"cloud_cover_mid":           percentage,
	"cloud_cover_high":          percentage,
	"wind_speed_10m":            speed,
	"wind_gusts_10m":            speed,
	"wind_direction_10m":        direction,
	"visibility":                distance,
	"precipitation":             rainDepth,
	"precipitation_probability": percentage,
	"uv_index":                  uvIndex,
	"weather_code":              wmoCode,
}

// WMO codes from firstPrecipitationCode up describe precipitation; lower ones, cloud and fog.
const firstPrecipitationCode = 51

var errNoValues = errors.New("response has no temperature, cloud or wind value")

// FetchForecast returns the hours from the start of yesterday to the end of day 16, and the time
// zone of point. A response without usable values is an error.
func (c *Client) FetchForecast(ctx context.Context, point geo.Point) (weather.Series, error) {
	query := buildHourlyQuery(point, slices.Sorted(maps.Keys(forecastVariables)))
	query.Set("past_days", "1")
	query.Set("forecast_days", "16")
	// This saves a second request for the zone. parseTimeAxis undoes its effect on the labels.
	query.Set("timezone", "auto")

	var response hourlyResponse
	request := provider.Request{Path: "/v1/forecast", Query: query, Cost: forecastCost}
	if err := c.GetJSON(ctx, request, &response); err != nil {
		return weather.Series{}, err
	}
	hours, err := parseForecastHours(response)
	if err != nil {
		return weather.Series{}, fmt.Errorf("parse forecast: %w", err)
	}
	return weather.Series{Timezone: response.getZoneName(), Hours: hours}, nil
}

func parseForecastHours(response hourlyResponse) ([]weather.Hour, error) {
	times, step, err := response.parseTimeAxis()
	if err != nil {
		return nil, err
	}
	if step != time.Hour {
		return nil, fmt.Errorf("hourly.time has a step of %s, expected 1h", step)
	}
	columns := map[string][]*float64{}
	for name, kind := range forecastVariables {
		values, err := response.parseVariable(name, kind, len(times))
		if err != nil {
			return nil, err
		}
		// The extra element is the unknown end of the last hour.
		columns[name] = append(values, nil)
	}

	hours := make([]weather.Hour, len(times))
	for start := range hours {
		// Sums, maxima and means are stamped at the end of the hour that they cover.
		end := start + 1
		hours[start] = weather.Hour{
			Time:          times[start],
			Temp:          columns["temperature_2m"][start],
			DewPoint:      columns["dew_point_2m"][start],
			Humidity:      columns["relative_humidity_2m"][start],
			Cloud:         columns["cloud_cover"][start],
			CloudLow:      columns["cloud_cover_low"][start],
			CloudMid:      columns["cloud_cover_mid"][start],
			CloudHigh:     columns["cloud_cover_high"][start],
			Wind:          columns["wind_speed_10m"][start],
			WindDirection: columns["wind_direction_10m"][start],
			Visibility:    columns["visibility"][start],
			Gust:          columns["wind_gusts_10m"][end],
			Precip:        columns["precipitation"][end],
			PrecipProb:    columns["precipitation_probability"][end],
			UV:            columns["uv_index"][end],
			WeatherCode:   combineWeatherCodes(columns["weather_code"][start], columns["weather_code"][end]),
		}
	}
	if !slices.ContainsFunc(hours, hasValues) {
		return nil, errNoValues
	}
	return hours, nil
}

// combineWeatherCodes returns the code of the hour between two timestamps. A code reports the
// cloud and fog at its timestamp but the precipitation of the hour before it.
func combineWeatherCodes(atStart, atEnd *float64) *int {
	switch {
	case atEnd != nil && *atEnd >= firstPrecipitationCode:
		return new(int(*atEnd))
	case atStart != nil && *atStart < firstPrecipitationCode:
		return new(int(*atStart))
	case atEnd != nil:
		return new(int(*atEnd))
	default:
		return nil
	}
}

func hasValues(hour weather.Hour) bool {
	return hour.Temp != nil || hour.Cloud != nil || hour.Wind != nil
}
