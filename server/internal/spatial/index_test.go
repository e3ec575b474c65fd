package spatial_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"sunslate.app/server/internal/geo"
	"sunslate.app/server/internal/spatial"
)

func listWithin50Km(center geo.Point, points ...geo.Point) []geo.Point {
	var found []geo.Point
	for _, match := range spatial.NewIndex(points, func(point geo.Point) geo.Point { return point }).ListWithin(center, 50) {
		found = append(found, match.Item)
	}
	return found
}

func TestItemsWithinTheRadiusComeNearestFirst(t *testing.T) {
	at49Km, at51Km, at11Km := geo.Point{Lat: 0.44}, geo.Point{Lat: -0.46}, geo.Point{Lon: 0.1}

	assert.Equal(t, []geo.Point{at11Km, at49Km}, listWithin50Km(geo.Point{}, at49Km, at51Km, at11Km))
}

func TestSearchCrossesTheAntimeridian(t *testing.T) {
	assert.Len(t, listWithin50Km(geo.Point{Lat: 52, Lon: 179.9}, geo.Point{Lat: 52, Lon: -179.9}), 1)
}

func TestSearchCrossesThePole(t *testing.T) {
	assert.Len(t, listWithin50Km(geo.Point{Lat: 89.9}, geo.Point{Lat: 89.9, Lon: 180}), 1)
}
