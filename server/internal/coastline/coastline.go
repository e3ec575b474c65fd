// Package coastline finds the nearest ocean coast. Lakes and the Caspian Sea have no coast here.
package coastline

import (
	"sync"

	"github.com/golang/geo/s2"

	"sunslate.app/server/internal/geo"
	"sunslate.app/server/internal/spatial"
)

// targetRadiusKm is the radius at which a section ends and the next begins.
const targetRadiusKm = 25

// section is a run of segments, all within radiusKm of its first vertex.
type section struct {
	vertices []vertex
	radiusKm float64
}

// loadSections returns the sections, indexed by first vertex, and their largest radius. It runs at
// the first lookup, so a process that serves no tides does not decode the data.
var loadSections = sync.OnceValues(func() (*spatial.Index[section], float64) {
	var sections []section
	for _, line := range decodeLines() {
		sections = append(sections, splitLine(line)...)
	}
	var maxRadiusKm float64
	for _, current := range sections {
		maxRadiusKm = max(maxRadiusKm, current.radiusKm)
	}
	return spatial.NewIndex(sections, func(s section) geo.Point { return s.vertices[0].toPoint() }), maxRadiusKm
})

func splitLine(line []vertex) []section {
	var sections []section
	for len(line) > 1 {
		origin := line[0].toSpherePoint()
		lastIndex, radiusKm := 0, 0.0
		for lastIndex < len(line)-1 && radiusKm < targetRadiusKm {
			lastIndex++
			radiusKm = max(radiusKm, geo.ToKilometres(origin.Distance(line[lastIndex].toSpherePoint())))
		}
		sections = append(sections, section{vertices: line[:lastIndex+1], radiusKm: radiusKm})
		line = line[lastIndex:]
	}
	return sections
}

// FindNearest returns the coast point nearest to point, if one is nearer than maxDistanceKm.
func FindNearest(point geo.Point, maxDistanceKm float64) (nearest spatial.Match[geo.Point], isFound bool) {
	sections, maxRadiusKm := loadSections()
	target := geo.ToSpherePoint(point)
	nearest.DistanceKm = maxDistanceKm
	for _, match := range sections.ListWithin(point, maxDistanceKm+maxRadiusKm) {
		if match.DistanceKm-match.Item.radiusKm < nearest.DistanceKm {
			nearest = findNearer(target, match.Item.vertices, nearest)
		}
	}
	return nearest, nearest.DistanceKm < maxDistanceKm
}

// findNearer returns the point on the segments of line nearest to target, or nearest if that is nearer.
func findNearer(target s2.Point, line []vertex, nearest spatial.Match[geo.Point]) spatial.Match[geo.Point] {
	start := line[0].toSpherePoint()
	for _, next := range line[1:] {
		end := next.toSpherePoint()
		if distanceKm := geo.ToKilometres(s2.DistanceFromSegment(target, start, end)); distanceKm < nearest.DistanceKm {
			position := s2.LatLngFromPoint(s2.Project(target, start, end))
			nearest.Item = geo.Point{Lat: position.Lat.Degrees(), Lon: position.Lng.Degrees()}
			nearest.DistanceKm = distanceKm
		}
		start = end
	}
	return nearest
}
