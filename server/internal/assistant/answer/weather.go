package answer

import (
	"slices"
	"time"

	"sunslate.app/server/internal/assistant/question"
	"sunslate.app/server/internal/astronomy"
	"sunslate.app/server/internal/optional"
	"sunslate.app/server/internal/scoring"
	"sunslate.app/server/internal/weather"
)

// Quantity is a weather variable.
type Quantity int

// The quantities, in the units of weather.Hour.
const (
	RainChance Quantity = iota
	WindSpeed
	GustSpeed
	CloudCover
	Temperature
	Humidity
	UVIndex
)

// The thresholds of the app's fog hint.
const (
	fogVisibilityMetres       = 1000
	fogDewPointDepressionC    = 1
	fogMaxWindMetresPerSecond = 2.5
)

var fogWeatherCodes = []int{45, 48}

// Reading is a value and the start of the first hour that has it.
type Reading struct {
	Value float64
	Time  time.Time
}

// Measurement describes one quantity over a period.
type Measurement struct {
	Quantity  Quantity
	Low, High Reading
	Mean      float64
}

// Rainfall answers a question about rain.
type Rainfall struct {
	Chance          Measurement
	RainIntervals   []astronomy.Interval
	TotalMm         float64
	HasThunderstorm bool
}

// Wind answers a question about wind.
type Wind struct {
	Speed Measurement
	// Gust is nil when the forecast has no gusts.
	Gust *Measurement
	// WarningIntervals are the times with a wind warning under the profile's limit.
	WarningIntervals []astronomy.Interval
}

// Cloud answers a question about cloud or fog.
type Cloud struct {
	Cover                  Measurement
	LikelyFog, PossibleFog []astronomy.Interval
}

// Conditions is a general summary.
type Conditions struct {
	Measurements []Measurement
	Outlook      Outlook
}

func (q Quantity) read(hour weather.Hour) *float64 {
	return [...]*float64{
		RainChance: hour.PrecipProb, WindSpeed: hour.Wind, GustSpeed: hour.Gust, CloudCover: hour.Cloud,
		Temperature: hour.Temp, Humidity: hour.Humidity, UVIndex: hour.UV,
	}[q]
}

// measureQuantity returns nil when no hour has a value for quantity.
func measureQuantity(quantity Quantity, hours []scoring.Hour) *Measurement {
	result, count := Measurement{Quantity: quantity}, 0
	for _, hour := range hours {
		value := quantity.read(hour.Weather)
		if value == nil {
			continue
		}
		if count == 0 || *value < result.Low.Value {
			result.Low = Reading{*value, hour.Start}
		}
		if count == 0 || *value > result.High.Value {
			result.High = Reading{*value, hour.Start}
		}
		result.Mean += *value
		count++
	}
	if count == 0 {
		return nil
	}
	result.Mean /= float64(count)
	return &result
}

func measureQuantityOrRefuse(quantity Quantity, hours []scoring.Hour) Finding {
	if measurement := measureQuantity(quantity, hours); measurement != nil {
		return *measurement
	}
	return MissingData
}

func measureRainfall(hours []scoring.Hour) Finding {
	chance := measureQuantity(RainChance, hours)
	if chance == nil {
		return MissingData
	}
	rainfall := Rainfall{
		Chance:        *chance,
		RainIntervals: mergeMatchingHours(hours, func(hour scoring.Hour) bool { return scoring.IsRainLikely(hour.Weather) }),
	}
	for _, hour := range hours {
		rainfall.TotalMm += optional.GetOr(hour.Weather.Precip, 0)
		rainfall.HasThunderstorm = rainfall.HasThunderstorm || scoring.IsThunderstorm(hour.Weather)
	}
	return rainfall
}

func (a *Answer) measureWind(hours []scoring.Hour) Finding {
	speed := measureQuantity(WindSpeed, hours)
	if speed == nil {
		return MissingData
	}
	isTooWindy := func(hour scoring.Hour) bool { return scoring.IsTooWindy(hour.Weather, a.Site.Profile.MaxWind) }
	return Wind{Speed: *speed, Gust: measureQuantity(GustSpeed, hours), WarningIntervals: mergeMatchingHours(hours, isTooWindy)}
}

// listShootTypeWindows returns the period's best windows when the question names a shoot type,
// as "when is it calm enough for the drone?" does.
func (a *Answer) listShootTypeWindows() []Window {
	if a.Question.ShootType == "" {
		return nil
	}
	return listWindows(a.assessSlots(a.Site, a.Period))
}

func isFogLikely(hour scoring.Hour) bool {
	w := hour.Weather
	hasLowVisibility := w.Visibility != nil && *w.Visibility < fogVisibilityMetres
	return slices.Contains(fogWeatherCodes, optional.GetOr(w.WeatherCode, 0)) || (hasLowVisibility && !scoring.IsRainLikely(w))
}

func isFogPossible(hour scoring.Hour) bool {
	w := hour.Weather
	if w.Temp == nil || w.DewPoint == nil || w.Wind == nil || scoring.IsRainLikely(w) {
		return false
	}
	return *w.Temp-*w.DewPoint <= fogDewPointDepressionC && *w.Wind <= fogMaxWindMetresPerSecond
}

func measureCloud(hours []scoring.Hour) Finding {
	cover := measureQuantity(CloudCover, hours)
	if cover == nil {
		return MissingData
	}
	return Cloud{Cover: *cover, LikelyFog: mergeMatchingHours(hours, isFogLikely), PossibleFog: mergeMatchingHours(hours, isFogPossible)}
}

// measureConditions leaves out the quantities that the forecast lacks.
func measureConditions(hours []scoring.Hour) []Measurement {
	var measurements []Measurement
	for _, quantity := range []Quantity{Temperature, CloudCover, WindSpeed, RainChance} {
		if measurement := measureQuantity(quantity, hours); measurement != nil {
			measurements = append(measurements, *measurement)
		}
	}
	return measurements
}

func (a *Answer) summarizeConditions(hours []scoring.Hour) (Finding, []Window) {
	measurements := measureConditions(hours)
	switch {
	case a.Question.Mentions(question.SubjectHumidity):
		return measureQuantityOrRefuse(Humidity, hours), nil
	case a.Question.Mentions(question.SubjectUV):
		return measureQuantityOrRefuse(UVIndex, hours), nil
	case len(measurements) == 0:
		return MissingData, nil
	default:
		best := a.assessSlots(a.Site, a.Period)[:1]
		return Conditions{Measurements: measurements, Outlook: best[0]}, listWindows(best)
	}
}
