package openmeteo

import (
	"context"
	"fmt"
	"math"
	"net/url"

	"sunslate.app/server/internal/geo"
	"sunslate.app/server/internal/provider"
	"sunslate.app/server/internal/sealevel"
)

const (
	seaLevelVariable = "sea_level_height_msl"
	// searchStepDegrees is five model cells, the width that Open-Meteo searches around one point.
	searchStepDegrees = 5.0 / 12
)

// MarineAttributions are the credits that CC BY 4.0 requires for sea levels.
var MarineAttributions = append([]provider.Attribution{
	{Text: "Sea level by Copernicus Marine and Météo-France", URL: "https://marine.copernicus.eu/"},
}, ForecastAttributions...)

var seaLevel = quantity{distance.conversions, -20, 20}

// FetchSeaLevels returns hourly heights above mean sea level at or near point, from two days ago
// to five days ahead. The result is empty when the model has no sea there.
func (c *Client) FetchSeaLevels(ctx context.Context, point geo.Point) ([]sealevel.Sample, error) {
	// A point in a river or fjord can lie beyond Open-Meteo's own search for a sea cell.
	for _, points := range [][]geo.Point{{point}, listSurroundingPoints(point)} {
		responses, err := fetchForPoints[hourlyResponse](ctx, c, "/v1/marine", points, url.Values{
			"hourly":         {seaLevelVariable},
			"cell_selection": {"sea"},
			"past_days":      {"2"},
			"forecast_days":  {"6"},
			"timezone":       {"GMT"},
			"timeformat":     {"unixtime"},
		})
		if err != nil {
			return nil, err
		}
		for _, response := range responses {
			if samples, err := response.parseSeaLevels(); err != nil || len(samples) > 0 {
				return samples, err
			}
		}
	}
	return nil, nil
}

// listSurroundingPoints returns the eight points one search step from center, nearest first.
func listSurroundingPoints(center geo.Point) []geo.Point {
	var points []geo.Point
	for _, step := range [][2]float64{{0, -1}, {0, 1}, {-1, 0}, {1, 0}, {-1, -1}, {-1, 1}, {1, -1}, {1, 1}} {
		points = append(points, geo.Point{
			Lat: center.Lat + step[0]*searchStepDegrees,
			Lon: math.Remainder(center.Lon+step[1]*searchStepDegrees, 360),
		})
	}
	return points
}

// parseSeaLevels drops the nulls at both ends of the series. A null between values is an error.
func (r hourlyResponse) parseSeaLevels() ([]sealevel.Sample, error) {
	times, _, err := r.parseTimeAxis()
	if err != nil {
		return nil, err
	}
	heights, err := r.parseVariable(seaLevelVariable, seaLevel, len(times))
	if err != nil {
		return nil, err
	}
	var samples []sealevel.Sample
	for index, height := range heights {
		if height == nil {
			continue
		}
		if len(samples) > 0 && heights[index-1] == nil {
			return nil, fmt.Errorf("hourly.%s has a gap before index %d", seaLevelVariable, index)
		}
		samples = append(samples, sealevel.Sample{Time: times[index], Height: *height})
	}
	return samples, nil
}
