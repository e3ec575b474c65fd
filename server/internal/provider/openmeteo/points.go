package openmeteo

import (
	"context"
	"fmt"
	"net/url"
	"strings"

	"sunslate.app/server/internal/geo"
	"sunslate.app/server/internal/provider"
)

// fetchForPoints adds points to query and returns one response for each, from a single request.
func fetchForPoints[Response any](ctx context.Context, client *Client, path string, points []geo.Point, query url.Values) ([]Response, error) {
	var latitudes, longitudes []string
	for _, point := range points {
		latitudes = append(latitudes, provider.FormatDegrees(point.Lat))
		longitudes = append(longitudes, provider.FormatDegrees(point.Lon))
	}
	query.Set("latitude", strings.Join(latitudes, ","))
	query.Set("longitude", strings.Join(longitudes, ","))

	// The response is an object for one point and an array for several.
	responses := make([]Response, 1)
	var target any = &responses
	if len(points) == 1 {
		target = &responses[0]
	}
	if err := client.GetJSON(ctx, provider.Request{Path: path, Cost: len(points), Query: query}, target); err != nil {
		return nil, err
	}
	if len(responses) != len(points) {
		return nil, fmt.Errorf("received %d responses for %d points", len(responses), len(points))
	}
	return responses, nil
}
