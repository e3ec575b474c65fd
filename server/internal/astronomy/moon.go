package astronomy

import (
	"math"
	"time"

	"sunslate.app/server/internal/geo"
)

const (
	earthRadiusKm     = 6378.14
	moonRadiusKm      = 1737.4
	sunDistanceKm     = 149_598_000
	horizonRefraction = 34.0 / 60
)

// eclipticPosition is the moon's geocentric position, without nutation.
type eclipticPosition struct {
	longitude  float64
	latitude   float64
	distanceKm float64
}

// locateMoon follows chapter 47, for t in Julian centuries.
func locateMoon(t float64) eclipticPosition {
	meanLongitude := 218.3164477 + 481267.88123421*t - 0.0015786*t*t
	elongation := 297.8501921 + 445267.1114034*t - 0.0018819*t*t
	sunAnomaly := 357.5291092 + 35999.0502909*t - 0.0001536*t*t
	anomaly := 134.9633964 + 477198.8675055*t + 0.0087414*t*t
	nodeDistance := 93.2720950 + 483202.0175233*t - 0.0036539*t*t
	eccentricity := 1 - 0.002516*t

	evaluateTerm := func(multiples []float64) (argument, scale float64) {
		argument = multiples[0]*elongation + multiples[1]*sunAnomaly + multiples[2]*anomaly + multiples[3]*nodeDistance
		return argument, math.Pow(eccentricity, math.Abs(multiples[1]))
	}

	venus := 119.75 + 131.849*t
	longitude := 3958*sin(venus) + 1962*sin(meanLongitude-nodeDistance) + 318*sin(53.09+479264.290*t)
	latitude := -2235*sin(meanLongitude) + 382*sin(313.45+481266.484*t) + 350*sin(venus)*cos(nodeDistance) +
		127*sin(meanLongitude-anomaly) - 115*sin(meanLongitude+anomaly)
	distance := 385_000_560.0
	for _, term := range longitudeTerms {
		argument, scale := evaluateTerm(term[:4])
		longitude += scale * term[4] * sin(argument)
		distance += scale * term[5] * cos(argument)
	}
	for _, term := range latitudeTerms {
		argument, scale := evaluateTerm(term[:4])
		latitude += scale * term[4] * sin(argument)
	}
	return eclipticPosition{meanLongitude + longitude/1e6, latitude / 1e6, distance / 1000}
}

// observeMoon returns the topocentric altitude of the moon's centre and its apparent radius.
func observeMoon(point geo.Point, instant time.Time) (altitude, radius float64) {
	t := toJulianCenturies(instant)
	moon := locateMoon(t)
	geocentricAltitude := toEquatorial(moon.longitude, moon.latitude, t).computeAltitude(point, instant)
	parallax := asin(earthRadiusKm / moon.distanceKm * cos(geocentricAltitude))
	return geocentricAltitude - parallax, asin(moonRadiusKm / moon.distanceKm)
}

// ComputeMoonAltitude returns the topocentric altitude of the moon's centre.
func ComputeMoonAltitude(point geo.Point, instant time.Time) float64 {
	altitude, _ := observeMoon(point, instant)
	return altitude
}

// IsMoonVisible reports whether the upper limb is above the horizon, which defines moonrise and moonset.
func IsMoonVisible(point geo.Point, instant time.Time) bool {
	altitude, radius := observeMoon(point, instant)
	return altitude+radius+horizonRefraction > 0
}

// ComputeMoonIllumination returns the lit part of the disc in percent (chapter 48).
func ComputeMoonIllumination(instant time.Time) float64 {
	t := toJulianCenturies(instant)
	moon := locateMoon(t)
	elongation := 90 - asin(cos(moon.latitude)*cos(moon.longitude-computeSunLongitude(t)))
	phaseAngle := atan2(sunDistanceKm*sin(elongation), moon.distanceKm-sunDistanceKm*cos(elongation))
	return 50 * (1 + cos(phaseAngle))
}

// IsGalacticCenterVisible reports whether the core of the Milky Way is above the horizon.
func IsGalacticCenterVisible(point geo.Point, instant time.Time) bool {
	// Sagittarius A* at J2000, with precession as a linear term.
	t := toJulianCenturies(instant)
	center := equatorial{rightAscension: 266.41683 + 1.589*t, declination: -29.00781 - 0.033*t}
	return center.computeAltitude(point, instant)+horizonRefraction > 0
}
