package radar

import (
	"bytes"
	"context"
	"image"
	"image/png"
	"log/slog"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sunslate.app/server/internal/apperror"
	"sunslate.app/server/internal/cache"
	"sunslate.app/server/internal/clock/clocktest"
	"sunslate.app/server/internal/database/databasetest"
	"sunslate.app/server/internal/geo"
	"sunslate.app/server/internal/provider"
)

const gridSize = 1 << maxZoom

var startTime = time.Date(2027, time.June, 15, 12, 0, 0, 0, time.UTC)

// stubProvider has two frames, which together have more tiles than tileFetchBurst.
type stubProvider struct {
	tile []byte
}

func (stubProvider) Name() string            { return "stub" }
func (stubProvider) Source() provider.Source { return provider.Source{} }
func (stubProvider) Covers(geo.Point) bool   { return true }
func (stubProvider) Legend() []LegendStop    { return nil }

func (stubProvider) FetchFrames(context.Context) ([]Frame, error) {
	return []Frame{{Time: startTime, IssuedAt: startTime}, {Time: startTime.Add(time.Hour), IssuedAt: startTime}}, nil
}

func (p stubProvider) FetchTile(context.Context, Frame, Tile) ([]byte, error) {
	return p.tile, nil
}

func newStubService(t *testing.T) *Service {
	var tile bytes.Buffer
	require.NoError(t, png.Encode(&tile, image.NewGray(image.Rect(0, 0, TileSizePixels, TileSizePixels))))
	clock := clocktest.New(startTime)
	store := cache.NewStore(databasetest.New(t), clock, slog.New(slog.DiscardHandler))
	t.Cleanup(store.Close)
	return NewService(store, clock, "secret", stubProvider{tile: tile.Bytes()})
}

func getFramesOfNewUser(t *testing.T, service *Service) []SignedFrame {
	report, err := service.GetReport(t.Context(), uuid.New(), geo.Point{})
	require.NoError(t, err)
	return report.Frames
}

// exhaustTileLimit returns the frames of a user who has caused tileFetchBurst fetches at maxZoom.
func exhaustTileLimit(t *testing.T, service *Service) []SignedFrame {
	frames := getFramesOfNewUser(t, service)
	for index := range tileFetchBurst {
		tileIndex := index / len(frames)
		tile := Tile{Z: maxZoom, X: tileIndex % gridSize, Y: tileIndex / gridSize}
		_, err := service.GetTile(t.Context(), frames[index%len(frames)].Token, tile)
		require.NoError(t, err)
	}
	return frames
}

func TestTileFetchOverTheUsersLimitIsRefused(t *testing.T) {
	service := newStubService(t)
	frames := exhaustTileLimit(t, service)

	_, err := service.GetTile(t.Context(), frames[0].Token, Tile{})

	assert.Equal(t, apperror.KindRateLimited, apperror.KindOf(err))
}

func TestTileLimitOfOneUserDoesNotAffectAnother(t *testing.T) {
	service := newStubService(t)
	exhaustTileLimit(t, service)

	_, err := service.GetTile(t.Context(), getFramesOfNewUser(t, service)[0].Token, Tile{})

	assert.NoError(t, err)
}
