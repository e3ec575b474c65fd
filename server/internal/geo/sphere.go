package geo

import (
	"github.com/golang/geo/s1"
	"github.com/golang/geo/s2"
)

// EarthRadiusKm is the Earth's mean radius.
const EarthRadiusKm = 6371

// DistanceKm returns the great-circle distance from p to other.
func (p Point) DistanceKm(other Point) float64 {
	return ToKilometres(ToSpherePoint(p).Distance(ToSpherePoint(other)))
}

// ToSpherePoint returns point on the unit sphere.
func ToSpherePoint(point Point) s2.Point {
	return s2.PointFromLatLng(s2.LatLngFromDegrees(point.Lat, point.Lon))
}

// ToKilometres returns the length of a great-circle arc on the Earth.
func ToKilometres(arc s1.Angle) float64 {
	return arc.Radians() * EarthRadiusKm
}
