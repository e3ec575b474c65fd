package scoring

import (
	"math"
	"time"

	"sunslate.app/server/internal/astronomy"
	"sunslate.app/server/internal/geo"
	"sunslate.app/server/internal/weather"
)

const (
	cloudFalloffPercent       = 40
	temperatureFalloffCelsius = 10
	rainProbabilityPercent    = 50
	rainAmountMm              = 0.5
	gustFactor                = 1.5
	firstThunderstormCode     = 95
	// roundingEpsilon makes an exact half round up whatever the floating-point error, as in the app.
	roundingEpsilon = 1e-9
)

// warningOrder lists the most disruptive warning first.
var warningOrder = []Factor{FactorRain, FactorWind, FactorTemp, FactorCloud, FactorLight}

// Hour is a scored forecast hour. Its interval is in the location's zone.
type Hour struct {
	astronomy.Interval
	Weather weather.Hour
	Phase   astronomy.Phase
	// Score is 0–100. It is 0, and HasScore is false, when a weighted input is missing.
	Score     int
	HasScore  bool
	Subscores Subscores
	// Warnings lists the most disruptive first.
	Warnings []Factor
	// IsLowConfidence marks an hour beyond day 15 or from an ensemble. It is in no window.
	IsLowConfidence bool
}

// idealRange scores 1 within [low, high], falling linearly to 0 at falloff outside it.
type idealRange struct {
	low, high, falloff float64
}

func (r idealRange) score(value float64) float64 {
	distance := max(r.low-value, value-r.high)
	switch {
	case distance <= 0:
		return 1
	case distance >= r.falloff:
		return 0
	default:
		return 1 - distance/r.falloff
	}
}

// scoreForecast scores ensemble members before averaging, because their mean cloud always looks ideal.
func (r idealRange) scoreForecast(value *float64, quantiles []float64) (subscore float64, isKnown bool) {
	if len(quantiles) > 0 {
		for _, quantile := range quantiles {
			subscore += r.score(quantile)
		}
		return subscore / float64(len(quantiles)), true
	}
	if value == nil {
		return 0, false
	}
	return r.score(*value), true
}

func roundScore(score float64) int {
	return int(math.Round(score + roundingEpsilon))
}

// IsThunderstorm reports whether a thunderstorm is forecast.
func IsThunderstorm(hour weather.Hour) bool {
	return hour.WeatherCode != nil && *hour.WeatherCode >= firstThunderstormCode
}

// IsRainLikely is the test behind the rain warning.
func IsRainLikely(hour weather.Hour) bool {
	return (hour.PrecipProb != nil && *hour.PrecipProb >= rainProbabilityPercent) ||
		(hour.Precip != nil && *hour.Precip >= rainAmountMm) || IsThunderstorm(hour)
}

// IsTooWindy is the test behind the wind warning, for maxWind in m/s.
func IsTooWindy(hour weather.Hour, maxWind float64) bool {
	return (hour.Wind != nil && *hour.Wind > maxWind) || (hour.Gust != nil && *hour.Gust > gustFactor*maxWind)
}

func findWarnings(hour weather.Hour, subscores Subscores, isKnown PerFactor[bool], profile Profile) []Factor {
	weights := profile.Weights
	var warnings []Factor
	if IsThunderstorm(hour) || (weights.Rain > 0 && IsRainLikely(hour)) {
		warnings = append(warnings, FactorRain)
	}
	if weights.Wind > 0 && IsTooWindy(hour, profile.MaxWind) {
		warnings = append(warnings, FactorWind)
	}
	if weights.Temp > 0 && isKnown.Temp && subscores.Temp == 0 {
		warnings = append(warnings, FactorTemp)
	}
	if weights.Cloud > 0 && isKnown.Cloud && subscores.Cloud == 0 && profile.IsAstro {
		warnings = append(warnings, FactorCloud)
	}
	if weights.Light > 0 && subscores.Light == 0 {
		warnings = append(warnings, FactorLight)
	}
	return warnings
}

func computeScore(subscores Subscores, isKnown PerFactor[bool], weights Weights) (score int, hasScore bool) {
	weightedSum, totalWeight := 0.0, 0
	for index, weight := range weights.values() {
		if weight > 0 && !isKnown.values()[index] {
			return 0, false
		}
		weightedSum += float64(weight) * subscores.values()[index]
		totalWeight += weight
	}
	if totalWeight == 0 {
		return 0, false
	}
	return roundScore(100 * weightedSum / float64(totalWeight)), true
}

func scoreHour(point geo.Point, zone *time.Location, forecast weather.Hour, profile Profile) Hour {
	var cloudQuantiles, windQuantiles, tempQuantiles []float64
	if spread := forecast.Spread; spread != nil {
		cloudQuantiles, windQuantiles, tempQuantiles = spread.Cloud[:], spread.Wind[:], spread.Temp[:]
	}
	idealCloud := idealRange{float64(profile.IdealCloudMin), float64(profile.IdealCloudMax), cloudFalloffPercent}
	idealRain := idealRange{0, 0, 100}
	idealWind := idealRange{0, profile.MaxWind, profile.MaxWind}
	idealTemp := idealRange{profile.TempMin, profile.TempMax, temperatureFalloffCelsius}

	start := forecast.Time.In(zone)
	hour := Hour{
		Interval: astronomy.Interval{Start: start, End: start.Add(time.Hour)},
		Weather:  forecast,
		Phase:    classifyHour(point, start),
	}
	var isKnown PerFactor[bool]
	hour.Subscores.Light, isKnown.Light = scoreLight(point, start, hour.Phase, profile), true
	hour.Subscores.Cloud, isKnown.Cloud = idealCloud.scoreForecast(forecast.Cloud, cloudQuantiles)
	hour.Subscores.Rain, isKnown.Rain = idealRain.scoreForecast(forecast.PrecipProb, nil)
	hour.Subscores.Wind, isKnown.Wind = idealWind.scoreForecast(forecast.Wind, windQuantiles)
	hour.Subscores.Temp, isKnown.Temp = idealTemp.scoreForecast(forecast.Temp, tempQuantiles)
	hour.Score, hour.HasScore = computeScore(hour.Subscores, isKnown, profile.Weights)
	hour.Warnings = findWarnings(forecast, hour.Subscores, isKnown, profile)
	return hour
}
