package radar

import (
	"bytes"
	"context"
	"fmt"
	"image/png"
	"slices"
	"time"

	"github.com/google/uuid"

	"sunslate.app/server/internal/apperror"
	"sunslate.app/server/internal/cache"
	"sunslate.app/server/internal/clock"
	"sunslate.app/server/internal/geo"
	"sunslate.app/server/internal/principal"
	"sunslate.app/server/internal/provider"
	"sunslate.app/server/internal/ratelimit"
)

const (
	// rangeTolerance is half the longest frame interval, so the frame nearest each end is included.
	rangeTolerance = 15 * time.Minute / 2
	pastRange      = 2*time.Hour + rangeTolerance
	forecastRange  = 4*time.Hour + rangeTolerance
)

// A user may cause tileFetchBurst tile fetches at once, then one per tileFetchRefillInterval. One
// view is up to 37 frames of 15 tiles, so the burst covers 36 uncached views. Playing one view
// continuously needs less than one fetch a second.
const (
	tileFetchBurst          = 20_000
	tileFetchRefillInterval = 500 * time.Millisecond
)

var errTileNotFound = apperror.NotFound("This radar image has expired or does not exist.")

// Report is the radar of one position. It is zero outside coverage.
type Report struct {
	Frames  []SignedFrame
	Legend  []LegendStop
	Sources []provider.Source
}

// SignedFrame is a frame and the token that GetTile accepts for it.
type SignedFrame struct {
	Frame
	Token string
}

type cachedProvider struct {
	Provider
	frames *cache.Cache[[]Frame]
	tiles  *cache.Cache[[]byte]
}

// Service serves frames and tiles through the cache.
type Service struct {
	providers []cachedProvider
	signer    tokenSigner
	clock     clock.Clock
}

// NewService returns a service that uses the first of providers that covers a position.
func NewService(store *cache.Store, clock clock.Clock, secret string, providers ...Provider) *Service {
	service := &Service{signer: newTokenSigner(secret, clock), clock: clock}
	tileLimiter := ratelimit.New(clock, tileFetchBurst, tileFetchRefillInterval)
	for _, upstream := range providers {
		name, baseURL := upstream.Name(), upstream.Source().BaseURL
		frameOptions := cache.Options[[]Frame]{Name: name + "-frames", BaseURL: baseURL, TTL: 2 * time.Minute, MaxAge: 30 * time.Minute}
		tileOptions := cache.Options[[]byte]{Name: name + "-tiles", BaseURL: baseURL, TTL: 30 * time.Minute, MaxAge: 3 * time.Hour, FetchLimiter: tileLimiter}
		service.providers = append(service.providers, cachedProvider{
			Provider: upstream,
			frames:   cache.New(store, frameOptions),
			tiles:    cache.NewInMemory(store, tileOptions, func(image []byte) int { return cap(image) }),
		})
	}
	return service
}

// GetReport returns the frames around the current time at point. When its provider fails or has
// no current frame, the error wraps cache.ErrUnavailable.
func (s *Service) GetReport(ctx context.Context, userID uuid.UUID, point geo.Point) (Report, error) {
	index := slices.IndexFunc(s.providers, func(candidate cachedProvider) bool { return candidate.Covers(point) })
	if index < 0 {
		return Report{}, nil
	}
	upstream := s.providers[index]
	entry, err := upstream.frames.Get(ctx, "index", upstream.FetchFrames)
	if err != nil {
		return Report{}, err
	}

	report := Report{Legend: upstream.Legend(), Sources: []provider.Source{upstream.Source()}}
	for _, frame := range entry.Value {
		if offset := frame.Time.Sub(s.clock.Now()); offset < -pastRange || offset > forecastRange {
			continue
		}
		token, err := s.signer.signToken(userID, upstream.Name(), frame)
		if err != nil {
			return Report{}, fmt.Errorf("sign tile token: %w", err)
		}
		report.Frames = append(report.Frames, SignedFrame{Frame: frame, Token: token})
	}
	if len(report.Frames) == 0 {
		return Report{}, fmt.Errorf("%w: %s has no current frame", cache.ErrUnavailable, upstream.Name())
	}
	return report, nil
}

// GetTile returns a PNG of the frame that token names. An invalid or expired token is not found.
func (s *Service) GetTile(ctx context.Context, token string, tile Tile) ([]byte, error) {
	claims, err := s.signer.parseToken(token)
	if err != nil {
		return nil, errTileNotFound
	}
	index := slices.IndexFunc(s.providers, func(candidate cachedProvider) bool { return candidate.Name() == claims.ProviderName })
	if index < 0 || max(tile.X, tile.Y) >= 1<<tile.Z {
		return nil, errTileNotFound
	}
	upstream, frame := s.providers[index], claims.getFrame()
	// A tile request has no session, and the cache reads the user to limit from the context.
	ctx = principal.NewContext(ctx, principal.Principal{UserID: claims.UserID})

	// The forecast for one time changes with every run, so IssuedAt is part of the key.
	key := fmt.Sprintf("%d/%d/%s", frame.IssuedAt.Unix(), frame.Time.Unix(), tile)
	entry, err := upstream.tiles.Get(ctx, key, func(ctx context.Context) ([]byte, error) {
		image, err := upstream.FetchTile(ctx, frame, tile)
		if err != nil {
			return nil, err
		}
		return image, validateTile(image)
	})
	return entry.Value, err
}

func validateTile(image []byte) error {
	header, err := png.DecodeConfig(bytes.NewReader(image))
	if err != nil {
		return fmt.Errorf("decode tile: %w", err)
	}
	if header.Width != TileSizePixels || header.Height != TileSizePixels {
		return fmt.Errorf("tile is %d by %d px, expected %d", header.Width, header.Height, TileSizePixels)
	}
	return nil
}
