package coastline

import (
	"math/rand/v2"
	"testing"

	"github.com/golang/geo/s1"
	"github.com/golang/geo/s2"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sunslate.app/server/internal/geo"
	"sunslate.app/server/internal/spatial"
)

// generateCoastalPoints returns reproducible points within half a degree of the coast.
func generateCoastalPoints(lines [][]vertex, pointCount int) []geo.Point {
	random := rand.New(rand.NewPCG(1, uint64(pointCount)))
	points := make([]geo.Point, pointCount)
	for index := range points {
		line := lines[random.IntN(len(lines))]
		origin := line[random.IntN(len(line))].toPoint()
		points[index] = geo.Point{Lat: origin.Lat + random.Float64() - 0.5, Lon: origin.Lon + random.Float64() - 0.5}
	}
	return points
}

func toSphereLines(lines [][]vertex) [][]s2.Point {
	sphereLines := make([][]s2.Point, len(lines))
	for index, line := range lines {
		for _, current := range line {
			sphereLines[index] = append(sphereLines[index], current.toSpherePoint())
		}
	}
	return sphereLines
}

func scanForDistanceKm(lines [][]s2.Point, point geo.Point) float64 {
	target, nearest := geo.ToSpherePoint(point), s1.InfChordAngle()
	for _, line := range lines {
		for index := 1; index < len(line); index++ {
			nearest, _ = s2.UpdateMinDistance(target, line[index-1], line[index], nearest)
		}
	}
	return geo.ToKilometres(nearest.Angle())
}

func TestLookupAgreesWithALinearScan(t *testing.T) {
	lines := decodeLines()
	sphereLines := toSphereLines(lines)
	for _, point := range generateCoastalPoints(lines, 60) {
		nearest, isFound := FindNearest(point, 100)

		require.True(t, isFound, "%v", point)
		expectedKm := scanForDistanceKm(sphereLines, point)
		assert.InDelta(t, expectedKm, nearest.DistanceKm, 0.001, "%v", point)
		assert.InDelta(t, expectedKm, point.DistanceKm(nearest.Item), 0.2, "%v", point)
	}
}

func TestOnlyOceansHaveACoast(t *testing.T) {
	points := map[string]geo.Point{
		"Caspian Sea":        {Lat: 40.4, Lon: 49.9},
		"Lake Michigan":      {Lat: 41.9, Lon: -87.6},
		"placeholder island": {},
	}
	for name, point := range points {
		_, isFound := FindNearest(point, 100)

		assert.False(t, isFound, name)
	}
}

func TestAntimeridianIsNotACoast(t *testing.T) {
	_, isFound := FindNearest(geo.Point{Lat: 67.5, Lon: 180}, 50)

	assert.False(t, isFound)
}

// BenchmarkCoastAndStationLookup finds the nearest coast and, among 5,000 stations, those within
// 50 km. The baseline's points are converted to vectors in advance.
func BenchmarkCoastAndStationLookup(b *testing.B) {
	lines := decodeLines()
	points, stations := generateCoastalPoints(lines, 1000), generateCoastalPoints(lines, 5000)

	b.Run("index", func(b *testing.B) {
		loadSections()
		stationIndex := spatial.NewIndex(stations, func(point geo.Point) geo.Point { return point })
		for index := 0; b.Loop(); index++ {
			FindNearest(points[index%len(points)], 100)
			stationIndex.ListWithin(points[index%len(points)], 50)
		}
	})
	b.Run("linear scan", func(b *testing.B) {
		sphereLines := toSphereLines(lines)
		for index := 0; b.Loop(); index++ {
			point := points[index%len(points)]
			scanForDistanceKm(sphereLines, point)
			for _, station := range stations {
				point.DistanceKm(station)
			}
		}
	})
}
