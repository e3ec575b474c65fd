// Package dfo is the client of Fisheries and Oceans Canada's Integrated Water Level System.
package dfo

import (
	"context"
	"fmt"
	"net/url"
	"slices"
	"time"

	"sunslate.app/server/internal/geo"
	"sunslate.app/server/internal/provider"
	"sunslate.app/server/internal/sealevel"
)

// PublicURL is the address of the IWLS API.
const PublicURL = "https://api-iwls.dfo-mpo.gc.ca"

const (
	extremesSeries = "wlp-hilo"
	curveSeries    = "wlp"
)

// Attributions is the acknowledgement that the licence requires.
var Attributions = []provider.Attribution{
	{Text: "Tide predictions by the Canadian Hydrographic Service", URL: "https://www.tides.gc.ca/"},
}

var coverage = geo.Region{
	{South: 47.5, North: 84, West: -142, East: -51},  // Pacific, Arctic and Newfoundland
	{South: 42.8, North: 47.5, West: -77, East: -51}, // St. Lawrence and the Maritimes
}

// Client talks to the IWLS API.
type Client struct {
	*provider.Client
}

// NewClient returns a client for source, within the published quotas of the public address.
func NewClient(source provider.Source) *Client {
	limits := provider.Limits{Concurrency: 2, MaxBodyBytes: 8 << 20}
	if source.BaseURL == PublicURL {
		limits.Quotas = []*provider.Quota{provider.NewQuota(3, time.Second), provider.NewQuota(30, time.Minute)}
	}
	return &Client{provider.NewClient(source, limits)}
}

// Name identifies the agency.
func (c *Client) Name() string {
	return "dfo"
}

// MayCover reports whether point is in or near Canada.
func (c *Client) MayCover(point geo.Point) bool {
	return coverage.Contains(point)
}

type timeSeries struct {
	Code string `json:"code"`
}

// FetchStations returns the stations that list highs and lows, whether or not a gauge operates.
func (c *Client) FetchStations(ctx context.Context) ([]sealevel.Station, error) {
	var response []struct {
		ID         string       `json:"id"`
		Name       string       `json:"officialName"`
		Lat        float64      `json:"latitude"`
		Lon        float64      `json:"longitude"`
		TimeSeries []timeSeries `json:"timeSeries"`
	}
	request := provider.Request{Path: "/api/v1/stations", Query: url.Values{"time-series-code": {extremesSeries}}}
	if err := c.GetJSON(ctx, request, &response); err != nil {
		return nil, err
	}
	var stations []sealevel.Station
	for _, station := range response {
		if slices.Contains(station.TimeSeries, timeSeries{Code: extremesSeries}) {
			stations = append(stations, sealevel.Station{
				ID:       station.ID,
				Name:     station.Name,
				Point:    geo.Point{Lat: station.Lat, Lon: station.Lon},
				Datum:    sealevel.ChartDatum,
				HasCurve: slices.Contains(station.TimeSeries, timeSeries{Code: curveSeries}),
			})
		}
	}
	return stations, nil
}

// FetchExtremes returns the highs and lows in period. A listed station can have none.
func (c *Client) FetchExtremes(ctx context.Context, stationID string, period sealevel.Period) ([]sealevel.Extreme, error) {
	samples, err := c.fetchSeries(ctx, stationID, period, url.Values{"time-series-code": {extremesSeries}})
	if err != nil {
		return nil, err
	}
	if len(samples) == 1 {
		return nil, fmt.Errorf("station %s has 1 extreme, expected at least 2", stationID)
	}
	extremes := make([]sealevel.Extreme, len(samples))
	for index, sample := range samples {
		// The series has no high or low flag, so each value is compared with an adjacent one.
		adjacentIndex := index - 1
		if index == 0 {
			adjacentIndex = 1
		}
		extremes[index] = sealevel.Extreme{Sample: sample, IsHigh: sample.Height > samples[adjacentIndex].Height}
	}
	return extremes, nil
}

// FetchCurve returns a height every 15 minutes of period.
func (c *Client) FetchCurve(ctx context.Context, stationID string, period sealevel.Period) ([]sealevel.Sample, error) {
	return c.fetchSeries(ctx, stationID, period, url.Values{"time-series-code": {curveSeries}, "resolution": {"FIFTEEN_MINUTES"}})
}

func (c *Client) fetchSeries(ctx context.Context, stationID string, period sealevel.Period, query url.Values) ([]sealevel.Sample, error) {
	query.Set("from", period.Start.UTC().Format(time.RFC3339))
	query.Set("to", period.End.UTC().Format(time.RFC3339))
	var events []struct {
		Time   time.Time `json:"eventDate"`
		Height *float64  `json:"value"`
	}
	request := provider.Request{Path: "/api/v1/stations/" + url.PathEscape(stationID) + "/data", Query: query}
	if err := c.GetJSON(ctx, request, &events); err != nil {
		return nil, err
	}
	if events == nil {
		return nil, fmt.Errorf("series of station %s is null, expected an array", stationID)
	}
	samples := make([]sealevel.Sample, len(events))
	for index, event := range events {
		if event.Time.IsZero() || event.Height == nil {
			return nil, fmt.Errorf("element %d lacks eventDate or value", index)
		}
		samples[index] = sealevel.Sample{Time: event.Time, Height: *event.Height}
	}
	return samples, nil
}
