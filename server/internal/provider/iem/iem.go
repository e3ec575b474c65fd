// Package iem reads NEXRAD observations and HRRR forecasts from the Iowa Environmental Mesonet.
package iem

import (
	"context"
	"crypto/sha256"
	"errors"
	"fmt"
	"time"

	"sunslate.app/server/internal/provider"
	"sunslate.app/server/internal/radar"
)

// PublicURL is the address of the public service.
const PublicURL = "https://mesonet.agron.iastate.edu"

const (
	timestampLayout = "200601021504"
	// frameInterval is the step of the HRRR output. Observations exist for every 5 minutes.
	frameInterval = 15 * time.Minute
	// archiveRange is how much of the archive, which goes back years, is listed.
	archiveRange = 3 * time.Hour
	runLength    = 18 * time.Hour
	// errorTileSHA256 identifies the error tile when a proxy has dropped the X-IEM-Error header.
	errorTileSHA256 = "70e1042eeb3bcc167afba6ebdd9e37bc2c1a8c529e47f3eca5a3cb74b8aa857e"
)

// Attributions is the credit that the service asks for.
var Attributions = []provider.Attribution{{Text: "NOAA / Iowa Environmental Mesonet"}}

// legend samples the N0Q colour ramp, which both layers use.
var legend = []radar.LegendStop{
	{DBZ: 10, RGB: 0x4568A6}, {DBZ: 15, RGB: 0x60B4D4}, {DBZ: 20, RGB: 0x43D67E}, {DBZ: 25, RGB: 0x0EB314},
	{DBZ: 30, RGB: 0x0B840E}, {DBZ: 35, RGB: 0x327308}, {DBZ: 40, RGB: 0xFFE200}, {DBZ: 45, RGB: 0xFFAC00},
	{DBZ: 50, RGB: 0xF80000}, {DBZ: 55, RGB: 0xAA0000},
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
func (Client) Name() string { return "iem" }

// Legend implements radar.Provider.
func (Client) Legend() []radar.LegendStop { return legend }

// FetchFrames returns the recent observations, then the rest of the newest complete model run.
func (c Client) FetchFrames(ctx context.Context) ([]radar.Frame, error) {
	observedAt, err := c.fetchObservationTime(ctx)
	if err != nil {
		return nil, err
	}
	runStart, err := c.fetchRunStart(ctx)
	if err != nil {
		return nil, err
	}

	var frames []radar.Frame
	// Aligned times keep their cached tiles when a newer observation arrives.
	for frameTime := observedAt.Add(-archiveRange).Truncate(frameInterval); frameTime.Before(observedAt); frameTime = frameTime.Add(frameInterval) {
		frames = append(frames, radar.Frame{Time: frameTime, IssuedAt: frameTime})
	}
	frames = append(frames, radar.Frame{Time: observedAt, IssuedAt: observedAt})
	for leadTime := frameInterval; leadTime <= runLength; leadTime += frameInterval {
		if frameTime := runStart.Add(leadTime); frameTime.After(observedAt) {
			frames = append(frames, radar.Frame{Time: frameTime, IssuedAt: runStart})
		}
	}
	return frames, nil
}

func (c Client) fetchObservationTime(ctx context.Context) (time.Time, error) {
	var index struct {
		Services []struct {
			ID      string `json:"id"`
			ValidAt string `json:"utc_valid"`
		} `json:"services"`
	}
	if err := c.GetJSON(ctx, provider.Request{Path: "/json/tms.json"}, &index); err != nil {
		return time.Time{}, err
	}
	for _, service := range index.Services {
		if service.ID == "ridge_uscomp_n0q" {
			return time.Parse(time.RFC3339, service.ValidAt)
		}
	}
	return time.Time{}, errors.New("tms.json has no service ridge_uscomp_n0q")
}

// fetchRunStart reads the metadata of a run's last step, which is written once the run is complete.
func (c Client) fetchRunStart(ctx context.Context) (time.Time, error) {
	var run struct {
		Start time.Time `json:"model_init_utc"`
	}
	if err := c.GetJSON(ctx, provider.Request{Path: "/data/gis/images/4326/hrrr/refd_1080.json"}, &run); err != nil {
		return time.Time{}, err
	}
	if run.Start.IsZero() {
		return time.Time{}, errors.New("refd_1080.json has no model_init_utc")
	}
	return run.Start, nil
}

// FetchTile refuses the red error tile, which the service sends with status 200.
func (c Client) FetchTile(ctx context.Context, frame radar.Frame, tile radar.Tile) ([]byte, error) {
	timestamp := frame.IssuedAt.UTC().Format(timestampLayout)
	path := fmt.Sprintf("/c/tile.py/1.0.0/ridge::USCOMP-N0Q-%s/%s.png", timestamp, tile)
	if frame.IsForecast() {
		leadMinutes := int(frame.Time.Sub(frame.IssuedAt).Minutes())
		path = fmt.Sprintf("/cache/tile.py/1.0.0/hrrr::REFD-F%04d-%s/%s.png", leadMinutes, timestamp, tile)
	}
	image, err := c.Get(ctx, provider.Request{Path: path, ErrorHeader: "X-IEM-Error"})
	if err != nil {
		return nil, err
	}
	if fmt.Sprintf("%x", sha256.Sum256(image)) == errorTileSHA256 {
		return nil, fmt.Errorf("GET %s: received the error tile", path)
	}
	return image, nil
}
