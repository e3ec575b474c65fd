package fakeweather

import (
	"math"
	"time"

	"sunslate.app/server/internal/geo"
)

// Each independent field of the generated atmosphere has its own noise seed.
const (
	frontSeed uint64 = iota + 1
	cumulusSeed
	cirrusSeed
	showerSeed
	moistureSeed
	warmthSeed
	breezeSeed
	directionSeed
	// memberSeedStride separates the seeds of ensemble members.
	memberSeedStride
)

// WMO weather codes.
const (
	clearCode        = 0
	mainlyClearCode  = 1
	partlyCloudyCode = 2
	overcastCode     = 3
	fogCode          = 45
	lightRainCode    = 61
	rainCode         = 63
	snowCode         = 73
	showerCode       = 80
	thunderstormCode = 95
)

// conditions is the weather of one hour, in the API's units.
type conditions struct {
	temp, dewPoint, humidity             float64
	cloud, cloudLow, cloudMid, cloudHigh float64
	wind, gust, windDirection            float64
	precip, precipProb                   float64
	visibility, uv                       float64
	code                                 int
}

// atmosphere is the generated weather at one position and hour. Member 0 is the forecast; higher
// members are the ensemble's variations on it.
type atmosphere struct {
	point     geo.Point
	hourStart time.Time
	member    int
}

// sampleField returns a field in [0, 1] whose features are sizeDegrees wide and drift east by
// their own width in passageHours, so neighbouring places get related weather.
func (a atmosphere) sampleField(seed uint64, sizeDegrees, passageHours float64) float64 {
	drift := float64(a.hourStart.Unix()) / 3600 / passageHours
	x, y, z := a.point.Lon/sizeDegrees-drift, a.point.Lat/sizeDegrees, drift/3
	value := sampleNoise(seed, x, y, z)
	if a.member == 0 {
		return value
	}
	variation := sampleNoise(seed+uint64(a.member)*memberSeedStride, x, y, z)
	return min(1, max(0, 0.5+0.6*(value-0.5)+0.8*(variation-0.5)))
}

func (a atmosphere) generateConditions() conditions {
	solarHour := a.getSolarHour()
	afternoon := (1 + math.Cos((solarHour-15)/24*2*math.Pi)) / 2
	dawn := smoothstep(5, 2, math.Abs(solarHour-6))

	// A front brings high, then middle, then low cloud, and rain at its core.
	front := a.sampleField(frontSeed, 8, 26) - 0.1*a.getAridity()
	frontalRain := smoothstep(0.68, 0.85, front)
	cumulus := a.sampleField(cumulusSeed, 0.8, 5)
	shower := smoothstep(0.68, 0.9, a.sampleField(showerSeed, 1.5, 6)) * afternoon * smoothstep(0.3, 0.5, front)
	wetness := max(frontalRain, shower)
	moisture := a.sampleField(moistureSeed, 3, 30)
	wind := 0.3 + 4*a.sampleField(breezeSeed, 1, 7)*(0.4+0.8*afternoon) + 7*smoothstep(0.55, 0.95, front)
	fog := smoothstep(0.62, 0.75, moisture) * dawn * smoothstep(3.5, 2, wind)

	low := max(fog, math.Sqrt(wetness), 0.55*smoothstep(0.2, 0.8, cumulus)*(0.1+0.9*afternoon))
	middle := 0.9 * smoothstep(0.52, 0.8, front)
	high := 0.8 * smoothstep(0.3, 0.85, (front+a.sampleField(cirrusSeed, 3, 9))/2)
	cloud := 1 - (1-low)*(1-middle)*(1-high)

	temp := a.getSeasonalTemperature() + 10*(a.sampleField(warmthSeed, 12, 70)-0.5) +
		(afternoon-0.5)*(10-5*cloud) - 2*wetness
	dewPointDepression := (1.5 + 8*afternoon + 5*(1-moisture)) * (1 - 0.95*max(fog, math.Sqrt(wetness)))

	generated := conditions{
		temp:          temp,
		dewPoint:      temp - dewPointDepression,
		humidity:      100 * math.Exp(-0.064*dewPointDepression),
		cloud:         100 * cloud,
		cloudLow:      100 * low,
		cloudMid:      100 * middle,
		cloudHigh:     100 * high,
		wind:          wind,
		gust:          wind*(1.3+0.4*cumulus) + 4*shower,
		windDirection: 160 + 199*a.sampleField(directionSeed, 10, 30),
		precip:        max(0, 4*wetness*(0.5+cumulus)-0.5),
		precipProb:    100 * max(0.95*math.Sqrt(wetness), 0.2*smoothstep(0.5, 1, cloud)*(1-fog)),
		visibility:    200 + (45_000-25_000*moisture)*(1-0.85*wetness)*math.Pow(1-fog, 5),
	}
	generated.code = selectWeatherCode(generated, shower > frontalRain)
	return generated
}

func selectWeatherCode(hour conditions, isConvective bool) int {
	isWet := hour.precip >= 0.1
	switch {
	case isWet && hour.temp < 0.5:
		return snowCode
	case isConvective && hour.precip > 2.5 && hour.temp > 20:
		return thunderstormCode
	case isWet && isConvective:
		return showerCode
	case hour.precip > 2.5:
		return rainCode
	case isWet:
		return lightRainCode
	case hour.visibility < 1000:
		return fogCode
	case hour.cloud >= 80:
		return overcastCode
	case hour.cloud >= 50:
		return partlyCloudyCode
	case hour.cloud >= 20:
		return mainlyClearCode
	default:
		return clearCode
	}
}
