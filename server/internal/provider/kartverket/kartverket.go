// Package kartverket is the client of the Norwegian Mapping Authority's tide predictions.
package kartverket

import (
	"context"
	"encoding/xml"
	"fmt"
	"net/url"
	"time"

	"sunslate.app/server/internal/geo"
	"sunslate.app/server/internal/provider"
	"sunslate.app/server/internal/sealevel"
)

// PublicURL is the address of the water level API.
const PublicURL = "https://vannstand.kartverket.no"

const queryTimeLayout = "2006-01-02T15:04"

// Attributions is the credit that CC BY 4.0 requires.
var Attributions = []provider.Attribution{
	{Text: "© Kartverket, CC BY 4.0", URL: "https://www.kartverket.no/"},
}

var coverage = geo.Region{
	{South: 57.4, North: 66, West: 3, East: 14}, // southern Norway
	{South: 66, North: 81, West: 8, East: 33},   // northern Norway and Svalbard
}

// Client talks to the water level API.
type Client struct {
	*provider.Client
}

// NewClient returns a client for source. All users of the API share about 20 requests a second.
func NewClient(source provider.Source) *Client {
	limits := provider.Limits{Concurrency: 2, Quotas: []*provider.Quota{provider.NewQuota(120, time.Minute)}}
	return &Client{provider.NewClient(source, limits)}
}

// Name identifies the agency.
func (c *Client) Name() string {
	return "kartverket"
}

// MayCover reports whether point is in or near Norway.
func (c *Client) MayCover(point geo.Point) bool {
	return coverage.Contains(point)
}

type document struct {
	Stations []struct {
		Code string  `xml:"code,attr"`
		Name string  `xml:"name,attr"`
		Lat  float64 `xml:"latitude,attr"`
		Lon  float64 `xml:"longitude,attr"`
	} `xml:"stationinfo>location"`
	Levels []waterLevel `xml:"stationdata>location>data>waterlevel"`
}

type waterLevel struct {
	Time        time.Time `xml:"time,attr"`
	Centimetres *float64  `xml:"value,attr"`
	Flag        string    `xml:"flag,attr"`
}

func (l waterLevel) toSample() sealevel.Sample {
	return sealevel.Sample{Time: l.Time, Height: *l.Centimetres / 100}
}

// FetchStations returns the permanent gauges.
func (c *Client) FetchStations(ctx context.Context) ([]sealevel.Station, error) {
	response, err := c.fetchDocument(ctx, url.Values{"tide_request": {"stationlist"}, "type": {"perm"}})
	if err != nil {
		return nil, err
	}
	var stations []sealevel.Station
	for _, gauge := range response.Stations {
		point := geo.Point{Lat: gauge.Lat, Lon: gauge.Lon}
		stations = append(stations, sealevel.Station{ID: gauge.Code, Name: gauge.Name, Point: point, Datum: sealevel.ChartDatum, HasCurve: true})
	}
	return stations, nil
}

// FetchExtremes returns the highs and lows in period.
func (c *Client) FetchExtremes(ctx context.Context, stationID string, period sealevel.Period) ([]sealevel.Extreme, error) {
	levels, err := c.fetchLevels(ctx, stationID, period, url.Values{"datatype": {"tab"}})
	if err != nil {
		return nil, err
	}
	var extremes []sealevel.Extreme
	for _, level := range levels {
		if level.Flag != "high" && level.Flag != "low" {
			return nil, fmt.Errorf("waterlevel flag is %q, expected high or low", level.Flag)
		}
		extremes = append(extremes, sealevel.Extreme{Sample: level.toSample(), IsHigh: level.Flag == "high"})
	}
	return extremes, nil
}

// FetchCurve returns a height every 10 minutes of period.
func (c *Client) FetchCurve(ctx context.Context, stationID string, period sealevel.Period) ([]sealevel.Sample, error) {
	levels, err := c.fetchLevels(ctx, stationID, period, url.Values{"datatype": {"pre"}, "interval": {"10"}})
	var curve []sealevel.Sample
	for _, level := range levels {
		curve = append(curve, level.toSample())
	}
	return curve, err
}

func (c *Client) fetchLevels(ctx context.Context, stationID string, period sealevel.Period, query url.Values) ([]waterLevel, error) {
	query.Set("tide_request", "stationdata")
	query.Set("stationcode", stationID)
	query.Set("refcode", "cd")
	query.Set("fromtime", period.Start.UTC().Format(queryTimeLayout))
	query.Set("totime", period.End.UTC().Format(queryTimeLayout))
	query.Set("tzone", "0")
	query.Set("dst", "0")
	response, err := c.fetchDocument(ctx, query)
	if err != nil {
		return nil, err
	}
	for index, level := range response.Levels {
		if level.Time.IsZero() || level.Centimetres == nil {
			return nil, fmt.Errorf("waterlevel %d lacks time or value", index)
		}
	}
	return response.Levels, nil
}

func (c *Client) fetchDocument(ctx context.Context, query url.Values) (document, error) {
	query.Set("lang", "en")
	body, err := c.Get(ctx, provider.Request{Path: "/tideapi.php", Query: query})
	if err != nil {
		return document{}, err
	}
	var response document
	if err := xml.Unmarshal(body, &response); err != nil {
		return document{}, fmt.Errorf("decode %s: %w", query.Get("tide_request"), err)
	}
	// A failure has status 200, with an error or nodata element in place of the data.
	if len(response.Stations) == 0 && len(response.Levels) == 0 {
		return document{}, fmt.Errorf("%s has no data: %.200q", query.Get("tide_request"), body)
	}
	return response, nil
}
