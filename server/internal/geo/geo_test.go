package geo_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"sunslate.app/server/internal/geo"
)

func TestCellKey(t *testing.T) {
	cases := map[string]struct {
		point    geo.Point
		expected string
	}{
		"rounds to the nearest 0.02°":     {geo.Point{Lat: 48.8534, Lon: 2.3488}, "48.86,2.34"},
		"rounds negative coordinates":     {geo.Point{Lat: -33.8679, Lon: -70.2589}, "-33.86,-70.26"},
		"has no negative zero":            {geo.Point{Lat: -0.004, Lon: -0.004}, "0.00,0.00"},
		"wraps east of the antimeridian":  {geo.Point{Lat: 0, Lon: 179.995}, "0.00,-180.00"},
		"stays within range at the poles": {geo.Point{Lat: 90, Lon: -180}, "90.00,-180.00"},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, testCase.expected, testCase.point.Cell().Key())
		})
	}
}

func TestDistanceFromParisToLondon(t *testing.T) {
	paris, london := geo.Point{Lat: 48.8534, Lon: 2.3488}, geo.Point{Lat: 51.5085, Lon: -0.1257}

	assert.InDelta(t, 344, paris.DistanceKm(london), 1)
}
