package openmeteo

import (
	"context"
	"fmt"
	"net/url"
	"strings"

	"sunslate.app/server/internal/geo"
	"sunslate.app/server/internal/provider"
)

// maxRegionWordCount is the length of the longest common region names, such as New South Wales.
const maxRegionWordCount = 3

type geocodingResponse struct {
	IsError bool   `json:"error"`
	Reason  string `json:"reason"`
	// Results is absent when nothing matches.
	Results []struct {
		Name      string  `json:"name"`
		Latitude  float64 `json:"latitude"`
		Longitude float64 `json:"longitude"`
		Timezone  string  `json:"timezone"`
		Region    string  `json:"admin1"`
		Country   string  `json:"country"`
	} `json:"results"`
}

// SearchPlaces returns the settlements, parks, peaks and islands whose name starts with text.
// A region may follow the name. Open-Meteo needs a comma before it, so text that has no comma
// and no match is tried again with a comma before its last words.
func (c *Client) SearchPlaces(ctx context.Context, text string) ([]geo.Place, error) {
	for _, name := range listCommaVariants(text) {
		if places, err := c.searchName(ctx, name); err != nil || len(places) > 0 {
			return places, err
		}
	}
	return nil, nil
}

func listCommaVariants(text string) []string {
	variants := []string{text}
	if strings.Contains(text, ",") {
		return variants
	}
	words := strings.Fields(text)
	for split := len(words) - 1; split >= max(1, len(words)-maxRegionWordCount); split-- {
		variants = append(variants, strings.Join(words[:split], " ")+", "+strings.Join(words[split:], " "))
	}
	return variants
}

func (c *Client) searchName(ctx context.Context, name string) ([]geo.Place, error) {
	query := url.Values{"name": {name}, "count": {"10"}, "language": {"en"}}
	var response geocodingResponse
	if err := c.GetJSON(ctx, provider.Request{Path: "/v1/search", Query: query}, &response); err != nil {
		return nil, err
	}
	if response.IsError {
		return nil, fmt.Errorf("geocoding failed: %s", response.Reason)
	}
	var places []geo.Place
	for _, result := range response.Results {
		if result.Name == "" || !isZoneName(result.Timezone) {
			continue
		}
		places = append(places, geo.Place{
			Point:    geo.Point{Lat: result.Latitude, Lon: result.Longitude},
			Name:     result.Name,
			Region:   result.Region,
			Country:  result.Country,
			Timezone: result.Timezone,
		})
	}
	return places, nil
}
