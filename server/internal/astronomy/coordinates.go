// Package astronomy computes the sun and the moon with the formulas of Jean Meeus's Astronomical
// Algorithms (2nd edition), which the app's suncalc uses too. Angles are in degrees, and altitudes
// are geometric, without refraction.
package astronomy

import (
	"math"
	"time"

	"sunslate.app/server/internal/geo"
)

const (
	radiansPerDegree = math.Pi / 180
	j2000UnixMilli   = 946_728_000_000
	daysPerCentury   = 36525
)

// equatorial is a geocentric position on the celestial sphere.
type equatorial struct {
	rightAscension float64
	declination    float64
}

func sin(degrees float64) float64 { return math.Sin(degrees * radiansPerDegree) }
func cos(degrees float64) float64 { return math.Cos(degrees * radiansPerDegree) }
func asin(x float64) float64      { return math.Asin(min(1, max(-1, x))) / radiansPerDegree }
func atan2(y, x float64) float64  { return math.Atan2(y, x) / radiansPerDegree }

// wrapAngle maps degrees to [0, period).
func wrapAngle(degrees, period float64) float64 {
	return degrees - period*math.Floor(degrees/period)
}

func toJ2000Days(instant time.Time) float64 {
	return float64(instant.UnixMilli()-j2000UnixMilli) / 86_400_000
}

// toJulianCenturies returns centuries since J2000 in Terrestrial Time, with Espenak's ΔT for 2005–2050.
func toJulianCenturies(instant time.Time) float64 {
	days := toJ2000Days(instant)
	years := days / 365.2425
	deltaTSeconds := 62.92 + 0.32217*years + 0.005589*years*years
	return (days + deltaTSeconds/86_400) / daysPerCentury
}

// toEquatorial converts ecliptic coordinates at t Julian centuries, adding the main term of
// nutation (chapters 13 and 22).
func toEquatorial(longitude, latitude, t float64) equatorial {
	node := 125.04 - 1934.136*t
	longitude -= 0.00478 * sin(node)
	obliquity := 23.439291 - 0.0130042*t + 0.00256*cos(node)
	y := cos(latitude) * sin(longitude)
	z := sin(latitude)
	return equatorial{
		rightAscension: atan2(y*cos(obliquity)-z*sin(obliquity), cos(latitude)*cos(longitude)),
		declination:    asin(z*cos(obliquity) + y*sin(obliquity)),
	}
}

func (e equatorial) computeHourAngle(point geo.Point, instant time.Time) float64 {
	siderealTime := 280.46061837 + 360.98564736629*toJ2000Days(instant)
	return siderealTime + point.Lon - e.rightAscension
}

func (e equatorial) computeAltitude(point geo.Point, instant time.Time) float64 {
	return asin(sin(point.Lat)*sin(e.declination) + cos(point.Lat)*cos(e.declination)*cos(e.computeHourAngle(point, instant)))
}
