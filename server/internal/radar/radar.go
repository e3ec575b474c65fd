// Package radar lists precipitation frames and proxies their tiles.
package radar

import (
	"context"
	"fmt"
	"time"

	"sunslate.app/server/internal/geo"
	"sunslate.app/server/internal/provider"
)

const (
	// TileSizePixels is the width and the height of every tile.
	TileSizePixels = 256
	// maxZoom gives about 1 km per pixel, which is the resolution of the providers' data.
	maxZoom = 7
)

// ProviderLimits are the limits of every radar client.
var ProviderLimits = provider.Limits{MaxBodyBytes: 512 << 10, RefusesRedirects: true}

// Provider is a source of radar frames.
type Provider interface {
	// Name identifies the provider in tile tokens and cache names.
	Name() string
	Source() provider.Source
	Covers(point geo.Point) bool
	Legend() []LegendStop
	// FetchFrames returns the frames that exist, oldest first.
	FetchFrames(ctx context.Context) ([]Frame, error)
	FetchTile(ctx context.Context, frame Frame, tile Tile) ([]byte, error)
}

// Frame identifies one image. It holds no text, so no part of a provider's response can become
// part of a request address.
type Frame struct {
	Time time.Time
	// IssuedAt is the model run or the observation that a forecast starts from. For an
	// observation it equals Time.
	IssuedAt time.Time
}

// IsForecast reports whether the frame is predicted rather than observed.
func (f Frame) IsForecast() bool {
	return f.Time.After(f.IssuedAt)
}

// Tile is a position in the Web Mercator XYZ grid.
type Tile struct {
	Z, X, Y int
}

// String returns "z/x/y".
func (t Tile) String() string {
	return fmt.Sprintf("%d/%d/%d", t.Z, t.X, t.Y)
}

// LegendStop is the colour in which a provider draws one reflectivity.
type LegendStop struct {
	DBZ int
	// RGB is 0xRRGGBB.
	RGB uint32
}
