// Package noaa is the client of NOAA CO-OPS tide predictions.
package noaa

import (
	"context"
	"errors"
	"fmt"
	"net/url"
	"regexp"
	"time"

	"golang.org/x/text/cases"
	"golang.org/x/text/language"

	"sunslate.app/server/internal/geo"
	"sunslate.app/server/internal/provider"
	"sunslate.app/server/internal/sealevel"
)

// PublicURL is the address of the CO-OPS APIs.
const PublicURL = "https://api.tidesandcurrents.noaa.gov"

// Attributions credits the source. The data is in the public domain.
var Attributions = []provider.Attribution{
	{Text: "Tide predictions by NOAA", URL: "https://tidesandcurrents.noaa.gov/"},
}

var coverage = geo.Region{
	{South: 33, North: 49.5, West: -127, East: -116}, // West Coast
	{South: 33, North: 45.7, West: -82, East: -66.3}, // East Coast
	{South: -5, North: 33, West: -127, East: -59},    // southern states to Ecuador and the Caribbean
	{South: 50, North: 73, West: -180, East: -129},   // Alaska
	{South: 50, North: 55, West: 171, East: 180},     // western Aleutians
	{South: -28, North: 30, West: -180, East: -127},  // Hawaii and Polynesia
	{South: -2, North: 29, West: 131, East: 180},     // Micronesia
	{South: -21, North: -2, West: 176, East: 180},    // Tuvalu and Fiji
}

// uppercasePrefix matches the capitals in a name such as "SAN FRANCISCO (Golden Gate)".
var uppercasePrefix = regexp.MustCompile(`^[^a-z]+($|[,(])`)

// Client talks to the CO-OPS data and metadata APIs.
type Client struct {
	*provider.Client
}

// NewClient returns a client for source. NOAA publishes no quota but blocks bursts.
func NewClient(source provider.Source) *Client {
	limits := provider.Limits{Concurrency: 2, MaxBodyBytes: 8 << 20}
	if source.BaseURL == PublicURL {
		limits.Quotas = []*provider.Quota{provider.NewQuota(120, time.Minute)}
	}
	return &Client{provider.NewClient(source, limits)}
}

// Name identifies the agency.
func (c *Client) Name() string {
	return "noaa"
}

// MayCover reports whether point lies in the regions where NOAA has stations.
func (c *Client) MayCover(point geo.Point) bool {
	return coverage.Contains(point)
}

// FetchStations returns the stations that have predictions.
func (c *Client) FetchStations(ctx context.Context) ([]sealevel.Station, error) {
	var response struct {
		Stations []struct {
			ID   string  `json:"id"`
			Name string  `json:"name"`
			Lat  float64 `json:"lat"`
			Lon  float64 `json:"lng"`
			// Type is R for a reference station and S for a subordinate one.
			Type string `json:"type"`
		} `json:"stations"`
	}
	request := provider.Request{Path: "/mdapi/prod/webapi/stations.json", Query: url.Values{"type": {"tidepredictions"}}}
	if err := c.GetJSON(ctx, request, &response); err != nil {
		return nil, err
	}
	var stations []sealevel.Station
	for _, station := range response.Stations {
		stations = append(stations, sealevel.Station{
			ID:       station.ID,
			Name:     uppercasePrefix.ReplaceAllStringFunc(station.Name, cases.Title(language.English).String),
			Point:    geo.Point{Lat: station.Lat, Lon: station.Lon},
			Datum:    sealevel.MeanLowerLowWater,
			HasCurve: station.Type != "S",
		})
	}
	return stations, nil
}

// FetchExtremes returns the highs and lows of the UTC days that period touches.
func (c *Client) FetchExtremes(ctx context.Context, stationID string, period sealevel.Period) ([]sealevel.Extreme, error) {
	predictions, err := c.fetchPredictions(ctx, stationID, period, "hilo")
	if err != nil {
		return nil, err
	}
	extremes := make([]sealevel.Extreme, len(predictions))
	for index, row := range predictions {
		if row.Type != "H" && row.Type != "L" {
			return nil, fmt.Errorf("predictions[%d].type is %q, expected H or L", index, row.Type)
		}
		extremes[index] = sealevel.Extreme{Sample: row.toSample(), IsHigh: row.Type == "H"}
	}
	return extremes, nil
}

// FetchCurve returns a height every 15 minutes of the UTC days that period touches.
func (c *Client) FetchCurve(ctx context.Context, stationID string, period sealevel.Period) ([]sealevel.Sample, error) {
	predictions, err := c.fetchPredictions(ctx, stationID, period, "15")
	if err != nil {
		return nil, err
	}
	curve := make([]sealevel.Sample, len(predictions))
	for index, row := range predictions {
		curve[index] = row.toSample()
	}
	return curve, nil
}

func (c *Client) fetchPredictions(ctx context.Context, stationID string, period sealevel.Period, interval string) ([]prediction, error) {
	var response struct {
		Predictions []prediction `json:"predictions"`
		Error       struct {
			Message string `json:"message"`
		} `json:"error"`
	}
	request := provider.Request{Path: "/api/prod/datagetter", Query: url.Values{
		"product":     {"predictions"},
		"station":     {stationID},
		"begin_date":  {period.Start.UTC().Format("20060102")},
		"end_date":    {period.End.UTC().Format("20060102")},
		"datum":       {"MLLW"},
		"units":       {"metric"},
		"time_zone":   {"gmt"},
		"interval":    {interval},
		"format":      {"json"},
		"application": {"Sunslate"},
	}}
	if err := c.GetJSON(ctx, request, &response); err != nil {
		return nil, err
	}
	// Errors can have status 200, and an outage has the same message as a station without data.
	if len(response.Predictions) == 0 {
		return nil, fmt.Errorf("station %s has no predictions at interval %s: %q", stationID, interval, response.Error.Message)
	}
	for _, row := range response.Predictions {
		if row.Time == nil || row.Height == nil {
			return nil, errors.New("a prediction lacks t or v")
		}
	}
	return response.Predictions, nil
}

type prediction struct {
	Time   *timestamp `json:"t"`
	Height *float64   `json:"v,string"`
	Type   string     `json:"type"`
}

func (p prediction) toSample() sealevel.Sample {
	return sealevel.Sample{Time: time.Time(*p.Time), Height: *p.Height}
}

// timestamp is a UTC time in the form "2006-01-02 15:04".
type timestamp time.Time

func (t *timestamp) UnmarshalText(text []byte) error {
	parsed, err := time.Parse("2006-01-02 15:04", string(text))
	*t = timestamp(parsed)
	return err
}
