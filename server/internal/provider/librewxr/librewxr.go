// Package librewxr reads precipitation frames from a LibreWXR instance.
package librewxr

import (
	"context"
	"errors"
	"fmt"
	"time"

	"sunslate.app/server/internal/geo"
	"sunslate.app/server/internal/provider"
	"sunslate.app/server/internal/radar"
)

// tileStyle selects colour scheme 10 ("Viper HD"), smoothing, and the same colours for snow as
// for rain.
const tileStyle = "10/1_0"

// Attributions is the credit that the data's licence requires.
var Attributions = []provider.Attribution{
	{Text: "Weather data via LibreWXR (librewxr.net) and its sources"},
}

// legend samples the colour scheme of tileStyle.
var legend = []radar.LegendStop{
	{DBZ: 10, RGB: 0x0C89C9}, {DBZ: 15, RGB: 0x24DD79}, {DBZ: 20, RGB: 0x1ABB5A}, {DBZ: 25, RGB: 0x119A3B},
	{DBZ: 30, RGB: 0x08781B}, {DBZ: 35, RGB: 0xFFF71C}, {DBZ: 40, RGB: 0xFF9D00}, {DBZ: 45, RGB: 0xF90000},
	{DBZ: 50, RGB: 0xC30000}, {DBZ: 55, RGB: 0xBA09B9},
}

// Client is a radar.Provider.
type Client struct {
	*provider.Client
}

// NewClient returns a client for source.
func NewClient(source provider.Source) Client {
	return Client{provider.NewClient(source, radar.ProviderLimits)}
}

// Name implements radar.Provider.
func (Client) Name() string { return "librewxr" }

// Legend implements radar.Provider.
func (Client) Legend() []radar.LegendStop { return legend }

// Covers reports whether point is within the satellite estimate that fills the gaps between radars.
func (Client) Covers(point geo.Point) bool {
	return point.Lat >= -60 && point.Lat <= 70
}

// indexEntry omits the entry's path, as the index omits its host: FetchTile builds its own address.
type indexEntry struct {
	UnixTime int64 `json:"time"`
}

// FetchFrames returns the observations, then the nowcast that starts from the newest one.
func (c Client) FetchFrames(ctx context.Context) ([]radar.Frame, error) {
	var index struct {
		Radar struct {
			Past    []indexEntry `json:"past"`
			Nowcast []indexEntry `json:"nowcast"`
		} `json:"radar"`
	}
	if err := c.GetJSON(ctx, provider.Request{Path: "/public/weather-maps.json"}, &index); err != nil {
		return nil, err
	}
	if len(index.Radar.Past) == 0 {
		return nil, errors.New("weather-maps.json has no radar.past entry")
	}

	var frames []radar.Frame
	var observedAt time.Time
	for _, entry := range index.Radar.Past {
		observedAt = time.Unix(entry.UnixTime, 0).UTC()
		frames = append(frames, radar.Frame{Time: observedAt, IssuedAt: observedAt})
	}
	for _, entry := range index.Radar.Nowcast {
		if frameTime := time.Unix(entry.UnixTime, 0).UTC(); frameTime.After(observedAt) {
			frames = append(frames, radar.Frame{Time: frameTime, IssuedAt: observedAt})
		}
	}
	return frames, nil
}

// FetchTile implements radar.Provider.
func (c Client) FetchTile(ctx context.Context, frame radar.Frame, tile radar.Tile) ([]byte, error) {
	path := fmt.Sprintf("/v2/radar/%d/%d/%s/%s.png", frame.Time.Unix(), radar.TileSizePixels, tile, tileStyle)
	return c.Get(ctx, provider.Request{Path: path})
}
