// Package place finds places by name and describes bare positions.
package place

import (
	"cmp"
	"context"
	"strconv"
	"time"

	"sunslate.app/server/internal/cache"
	"sunslate.app/server/internal/geo"
	"sunslate.app/server/internal/provider"
)

const (
	placeTTL    = 30 * 24 * time.Hour
	placeMaxAge = 90 * 24 * time.Hour
	// geocoderMaxWait is how long a slow geocoder may delay the results of the others.
	geocoderMaxWait = 4 * time.Second
)

// Geocoder finds places by name. Their Timezone may be empty.
type Geocoder interface {
	Source() provider.Source
	SearchPlaces(ctx context.Context, text string) ([]geo.Place, error)
}

// ReverseGeocoder finds the places at a position, nearest first.
type ReverseGeocoder interface {
	Source() provider.Source
	FindNearbyPlaces(ctx context.Context, point geo.Point) ([]geo.Place, error)
}

// TimezoneProvider returns one IANA zone name per point.
type TimezoneProvider interface {
	Source() provider.Source
	FetchTimezones(ctx context.Context, points []geo.Point) ([]string, error)
}

// SearchService searches several geocoders at once, through the provider cache.
type SearchService struct {
	geocoders []cachedGeocoder
	timezones TimezoneProvider
}

type cachedGeocoder struct {
	Geocoder
	cache *cache.Cache[[]geo.Place]
}

// NewSearchService returns a service that lists the results of earlier geocoders first.
func NewSearchService(store *cache.Store, timezones TimezoneProvider, geocoders ...Geocoder) *SearchService {
	service := &SearchService{timezones: timezones}
	for index, geocoder := range geocoders {
		// Geocoders behind one reverse proxy share a base URL, so each cache has its own name.
		placeCache := newPlaceCache(store, "place_search_"+strconv.Itoa(index), geocoder.Source())
		service.geocoders = append(service.geocoders, cachedGeocoder{Geocoder: geocoder, cache: placeCache})
	}
	return service
}

func newPlaceCache(store *cache.Store, name string, source provider.Source) *cache.Cache[[]geo.Place] {
	return cache.New(store, cache.Options[[]geo.Place]{
		Name:    name,
		BaseURL: source.BaseURL,
		TTL:     placeTTL,
		MaxAge:  placeMaxAge,
		MaxWait: geocoderMaxWait,
	})
}

// SearchPlaces returns the best matches for text and the sources to credit. A failing geocoder
// is an error only when the others find nothing, so an outage never reads as "no such place".
func (s *SearchService) SearchPlaces(ctx context.Context, text string) ([]geo.Place, []provider.Source, error) {
	query := normalizeQuery(text)
	if query == "" {
		return nil, nil, nil
	}
	for _, geocoder := range s.geocoders {
		geocoder.cache.Prefetch(ctx, query, s.buildFetch(geocoder, query))
	}

	var places []geo.Place
	var sources []provider.Source
	var failure error
	for _, geocoder := range s.geocoders {
		entry, err := geocoder.cache.Get(ctx, query, s.buildFetch(geocoder, query))
		failure = cmp.Or(failure, err)
		if len(entry.Value) > 0 {
			places = append(places, entry.Value...)
			sources = append(sources, geocoder.Source())
		}
	}
	if len(places) == 0 {
		return nil, nil, failure
	}
	return rankPlaces(places, query), sources, nil
}

func (s *SearchService) buildFetch(geocoder Geocoder, query string) cache.FetchFunc[[]geo.Place] {
	return func(ctx context.Context) ([]geo.Place, error) {
		places, err := geocoder.SearchPlaces(ctx, query)
		if err != nil {
			return nil, err
		}
		return places, s.fillTimezones(ctx, places)
	}
}

func (s *SearchService) fillTimezones(ctx context.Context, places []geo.Place) error {
	var indexes []int
	var points []geo.Point
	for index, place := range places {
		if place.Timezone == "" {
			indexes = append(indexes, index)
			points = append(points, place.Point)
		}
	}
	names, err := s.timezones.FetchTimezones(ctx, points)
	if err != nil {
		return err
	}
	for pointIndex, name := range names {
		places[indexes[pointIndex]].Timezone = name
	}
	return nil
}
