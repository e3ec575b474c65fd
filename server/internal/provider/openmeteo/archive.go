package openmeteo

import (
	"context"
	"encoding/json"
	"fmt"
	"math"
	"net/url"
	"slices"
	"strings"
	"time"

	"sunslate.app/server/internal/geo"
	"sunslate.app/server/internal/provider"
	"sunslate.app/server/internal/weather"
)

// valuesPerCall is the size of a request that counts as one call: 10 variables for 14 days.
const valuesPerCall = 10 * 14

// ArchiveAttributions are the credits for ERA5 data.
var ArchiveAttributions = slices.Concat(ForecastAttributions, []provider.Attribution{
	{Text: "ERA5 by Copernicus Climate Change Service", URL: "https://climate.copernicus.eu/"},
})

// publicArchiveQuota admits 40 ten-year requests a day, and leaves the rest of the public quota
// to forecasts.
var publicArchiveQuota = provider.NewQuota(4_200, 24*time.Hour)

var dailyVariables = []struct {
	name     string
	kind     quantity
	setValue func(day *weather.Day, value *float64)
}{
	{"temperature_2m_min", temperature, func(day *weather.Day, value *float64) { day.TempLow = value }},
	{"temperature_2m_max", temperature, func(day *weather.Day, value *float64) { day.TempHigh = value }},
	{"precipitation_sum", rainDepth, func(day *weather.Day, value *float64) { day.Precip = value }},
	{"cloud_cover_mean", percentage, func(day *weather.Day, value *float64) { day.MeanCloud = value }},
}

type dailyResponse struct {
	Units map[string]string          `json:"daily_units"`
	Daily map[string]json.RawMessage `json:"daily"`
}

// NewArchiveClient is like NewClient, with a smaller daily quota on the public host.
func NewArchiveClient(source provider.Source) *Client {
	return &Client{provider.NewClient(source, getArchiveLimits(source.BaseURL))}
}

func getArchiveLimits(baseURL string) provider.Limits {
	limits := getLimits(baseURL)
	if len(limits.Quotas) > 0 {
		limits.Quotas = slices.Concat([]*provider.Quota{publicArchiveQuota}, limits.Quotas)
	}
	return limits
}

// FetchDays returns the ERA5 record of point for the calendar years firstYear to lastYear.
func (c *Client) FetchDays(ctx context.Context, point geo.Point, firstYear, lastYear int) ([]weather.Day, error) {
	var response dailyResponse
	if err := c.GetJSON(ctx, buildArchiveRequest(point, firstYear, lastYear), &response); err != nil {
		return nil, err
	}
	return response.parseDays()
}

func buildArchiveRequest(point geo.Point, firstYear, lastYear int) provider.Request {
	firstDate := time.Date(firstYear, time.January, 1, 0, 0, 0, 0, time.UTC)
	lastDate := time.Date(lastYear, time.December, 31, 0, 0, 0, 0, time.UTC)
	dayCount := lastDate.Sub(firstDate).Hours()/24 + 1
	var variableNames []string
	for _, variable := range dailyVariables {
		variableNames = append(variableNames, variable.name)
	}
	return provider.Request{
		Path: "/v1/archive",
		Cost: int(math.Ceil(dayCount * float64(len(variableNames)) / valuesPerCall)),
		Query: url.Values{
			"latitude":   {provider.FormatDegrees(point.Lat)},
			"longitude":  {provider.FormatDegrees(point.Lon)},
			"start_date": {firstDate.Format(time.DateOnly)},
			"end_date":   {lastDate.Format(time.DateOnly)},
			"daily":      {strings.Join(variableNames, ",")},
			"timezone":   {"auto"},
			// The default changes model in 2017.
			"models": {"era5"},
		},
	}
}

func (r dailyResponse) parseDays() ([]weather.Day, error) {
	var labels []string
	if err := json.Unmarshal(r.Daily["time"], &labels); err != nil {
		return nil, fmt.Errorf("daily.time: %w", err)
	}
	days := make([]weather.Day, len(labels))
	for index, label := range labels {
		// The response's UTC offset is that of the request's season, so it is not applied.
		date, err := time.Parse(time.DateOnly, label)
		if err != nil {
			return nil, fmt.Errorf("daily.time: %w", err)
		}
		days[index].Date = date
	}
	for _, variable := range dailyVariables {
		values, err := variable.kind.parseValues(r.Daily[variable.name], r.Units[variable.name], len(days))
		if err != nil {
			return nil, fmt.Errorf("daily.%s: %w", variable.name, err)
		}
		for index, value := range values {
			variable.setValue(&days[index], value)
		}
	}
	return days, nil
}
