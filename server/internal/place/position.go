package place

import (
	"context"
	"math"

	"sunslate.app/server/internal/cache"
	"sunslate.app/server/internal/geo"
	"sunslate.app/server/internal/provider"
)

// PositionService describes bare positions, through the provider cache.
type PositionService struct {
	timezones     TimezoneProvider
	timezoneCache *cache.Cache[string]
	geocoder      ReverseGeocoder
	nameCache     *cache.Cache[[]geo.Place]
}

// NewPositionService returns a service that caches in store. With a nil geocoder, positions get
// a time zone and no name.
func NewPositionService(store *cache.Store, timezones TimezoneProvider, geocoder ReverseGeocoder) *PositionService {
	service := &PositionService{
		timezones: timezones,
		geocoder:  geocoder,
		timezoneCache: cache.New(store, cache.Options[string]{
			Name:    "timezone",
			BaseURL: timezones.Source().BaseURL,
			TTL:     placeTTL,
			MaxAge:  placeMaxAge,
		}),
	}
	if geocoder != nil {
		service.nameCache = newPlaceCache(store, "position_name", geocoder.Source())
	}
	return service
}

// getTimezone returns the IANA zone name of cell, which is also that of the cell's forecast.
func (s *PositionService) getTimezone(ctx context.Context, cell geo.Cell) (string, error) {
	entry, err := s.timezoneCache.Get(ctx, cell.Key(), func(ctx context.Context) (string, error) {
		names, err := s.timezones.FetchTimezones(ctx, []geo.Point{cell.Center()})
		if err != nil {
			return "", err
		}
		return names[0], nil
	})
	return entry.Value, err
}

// DescribePosition returns point with its time zone, and the sources to credit. The name is
// empty when none is known or the geocoder fails.
func (s *PositionService) DescribePosition(ctx context.Context, point geo.Point) (geo.Place, []provider.Source, error) {
	timezone, err := s.getTimezone(ctx, point.Cell())
	if err != nil {
		return geo.Place{}, nil, err
	}
	var place geo.Place
	var sources []provider.Source
	if nearby := s.findNearbyPlaces(ctx, point); len(nearby) > 0 {
		place, sources = nearby[0], []provider.Source{s.geocoder.Source()}
	}
	place.Point, place.Timezone = point, timezone
	return place, sources, nil
}

func (s *PositionService) findNearbyPlaces(ctx context.Context, point geo.Point) []geo.Place {
	if s.geocoder == nil {
		return nil
	}
	// A grid cell is too coarse to name a viewpoint; a thousandth of a degree is about 100 m.
	rounded := geo.Point{Lat: math.Round(point.Lat*1000) / 1000, Lon: math.Round(point.Lon*1000) / 1000}
	key := provider.FormatDegrees(rounded.Lat) + "," + provider.FormatDegrees(rounded.Lon)
	// The cache logs a failure, and a position is usable without a name.
	entry, _ := s.nameCache.Get(ctx, key, func(ctx context.Context) ([]geo.Place, error) {
		return s.geocoder.FindNearbyPlaces(ctx, rounded)
	})
	return entry.Value
}
