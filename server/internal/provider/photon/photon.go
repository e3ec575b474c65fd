// Package photon is the client of the Photon geocoder, which indexes the landmarks and streets of
// OpenStreetMap but no time zones.
package photon

import (
	"cmp"
	"context"
	"errors"
	"net/url"
	"strings"

	"sunslate.app/server/internal/geo"
	"sunslate.app/server/internal/provider"
)

// reverseRadiusKm is the largest distance between a position and the place that names it.
const reverseRadiusKm = "1"

// Attributions is the credit that the ODbL requires.
var Attributions = []provider.Attribution{
	{Text: "© OpenStreetMap contributors", URL: "https://www.openstreetmap.org/copyright"},
}

// Client talks to one Photon instance.
type Client struct {
	*provider.Client
}

// NewClient returns a client for source.
func NewClient(source provider.Source) *Client {
	return &Client{provider.NewClient(source, provider.Limits{})}
}

type feature struct {
	Geometry struct {
		// Coordinates are longitude, then latitude.
		Coordinates []float64 `json:"coordinates"`
	} `json:"geometry"`
	Properties struct {
		Name        string `json:"name"`
		HouseNumber string `json:"housenumber"`
		Street      string `json:"street"`
		City        string `json:"city"`
		State       string `json:"state"`
		Country     string `json:"country"`
	} `json:"properties"`
}

// SearchPlaces returns the places that match text, best first.
func (c *Client) SearchPlaces(ctx context.Context, text string) ([]geo.Place, error) {
	return c.fetchPlaces(ctx, "/api", url.Values{"q": {text}, "limit": {"10"}})
}

// FindNearbyPlaces returns the nearest place within 1 km of point, or none.
func (c *Client) FindNearbyPlaces(ctx context.Context, point geo.Point) ([]geo.Place, error) {
	return c.fetchPlaces(ctx, "/reverse", url.Values{
		"lat":    {provider.FormatDegrees(point.Lat)},
		"lon":    {provider.FormatDegrees(point.Lon)},
		"radius": {reverseRadiusKm},
	})
}

func (c *Client) fetchPlaces(ctx context.Context, path string, query url.Values) ([]geo.Place, error) {
	query.Set("lang", "en")
	var response struct {
		Features []feature `json:"features"`
	}
	if err := c.GetJSON(ctx, provider.Request{Path: path, Query: query}, &response); err != nil {
		return nil, err
	}
	if response.Features == nil {
		return nil, errors.New("response has no features array")
	}
	var places []geo.Place
	for _, feature := range response.Features {
		if place, isUsable := convertFeature(feature); isUsable {
			places = append(places, place)
		}
	}
	return places, nil
}

func convertFeature(feature feature) (geo.Place, bool) {
	properties, coordinates := feature.Properties, feature.Geometry.Coordinates
	var address string
	if properties.Street != "" {
		address = strings.TrimSpace(properties.HouseNumber + " " + properties.Street)
	}
	name := cmp.Or(properties.Name, address, properties.City)
	if name == "" || len(coordinates) < 2 {
		return geo.Place{}, false
	}
	// The city tells apart the many streets and parks of one state that share a name.
	region := properties.State
	if properties.City != "" && properties.City != name && properties.City != region {
		region = strings.TrimSuffix(properties.City+", "+region, ", ")
	}
	return geo.Place{
		Point:   geo.Point{Lat: coordinates[1], Lon: coordinates[0]},
		Name:    name,
		Region:  region,
		Country: properties.Country,
	}, true
}
