package wording

import (
	"fmt"
	"time"

	"sunslate.app/server/internal/assistant/answer"
	"sunslate.app/server/internal/assistant/question"
	"sunslate.app/server/internal/astronomy"
	"sunslate.app/server/internal/localdate"
	"sunslate.app/server/internal/units"
)

const (
	maxListedIntervalCount = 2
	// possibleRainPercent is the chance from which rain is no longer called unlikely.
	possibleRainPercent = 25
)

var quantityNames = map[answer.Quantity]string{
	answer.RainChance:  "the chance of rain",
	answer.WindSpeed:   "wind",
	answer.CloudCover:  "cloud cover",
	answer.Temperature: "the temperature",
	answer.Humidity:    "humidity",
	answer.UVIndex:     "the UV index",
}

func (s Style) convertValue(quantity answer.Quantity, value float64) units.Value {
	switch quantity {
	case answer.WindSpeed, answer.GustSpeed:
		return units.ConvertSpeed(value, s.Units)
	case answer.Temperature:
		return units.ConvertTemperature(value, s.Units)
	case answer.UVIndex:
		return units.NewValue(value, "")
	default:
		return units.NewValue(value, "%")
	}
}

func (s Style) formatValue(quantity answer.Quantity, value float64) string {
	return s.convertValue(quantity, value).String()
}

// formatExtent returns "12 to 16°C", or "16°C" when both ends read the same.
func (s Style) formatExtent(measurement answer.Measurement) string {
	low := s.convertValue(measurement.Quantity, measurement.Low.Value)
	high := s.convertValue(measurement.Quantity, measurement.High.Value)
	if low == high {
		return high.String()
	}
	return fmt.Sprintf("%d to %s", low.Number, high)
}

// formatSummary returns "12 to 16°C, 40% cloud, wind up to 20 km/h and a rain chance of 10%".
func (s Style) formatSummary(measurements []answer.Measurement) string {
	parts := make([]string, len(measurements))
	for index, measurement := range measurements {
		switch highest := s.formatValue(measurement.Quantity, measurement.High.Value); measurement.Quantity {
		case answer.CloudCover:
			parts[index] = s.formatExtent(measurement) + " cloud"
		case answer.WindSpeed:
			parts[index] = "wind up to " + highest
		case answer.RainChance:
			parts[index] = "a rain chance of " + s.formatExtent(measurement)
		default:
			parts[index] = s.formatExtent(measurement)
		}
	}
	return joinWords(parts)
}

func (w *writer) spansSeveralDays() bool {
	first, last := w.Period[0], w.Period[len(w.Period)-1]
	return first.Date != last.Date || first.To-first.From > 24*time.Hour
}

// formatSpan writes an interval within the period, with its day when the period has several.
func (w *writer) formatSpan(interval astronomy.Interval) string {
	switch {
	case w.spansSeveralDays():
		return w.formatDatedRange(interval)
	case interval.Duration() >= 23*time.Hour:
		return "all day"
	default:
		return w.formatRange(interval)
	}
}

func (w *writer) formatIntervals(intervals []astronomy.Interval) string {
	var parts []string
	for _, interval := range intervals[:min(len(intervals), maxListedIntervalCount)] {
		parts = append(parts, w.formatSpan(interval))
	}
	if len(intervals) > maxListedIntervalCount {
		parts = append(parts, "again later")
	}
	return joinWords(parts)
}

func (w *writer) formatReading(quantity answer.Quantity, reading answer.Reading) string {
	text := w.formatValue(quantity, reading.Value) + " at " + w.formatHour(reading.Time)
	if w.spansSeveralDays() {
		text += " " + w.formatOnDay(localdate.Of(reading.Time, w.zone))
	}
	return text
}

func (w *writer) writeMeasurement(m answer.Measurement) string {
	subject := capitalizeFirstLetter(quantityNames[m.Quantity]) + " " + w.formatScope()
	if low := w.formatValue(m.Quantity, m.Low.Value); low == w.formatValue(m.Quantity, m.High.Value) {
		return subject + " is " + low
	}
	return fmt.Sprintf("%s ranges from %s to %s", subject, w.formatReading(m.Quantity, m.Low), w.formatReading(m.Quantity, m.High))
}

func (w *writer) writeRainfall(rainfall answer.Rainfall) (first, second string) {
	peak := rainfall.Chance.High
	if len(rainfall.RainIntervals) == 0 && peak.Value < possibleRainPercent {
		return fmt.Sprintf("Rain is unlikely %s: the highest chance is %s", w.formatScope(), w.formatValue(answer.RainChance, peak.Value)), ""
	}
	second = "The chance peaks at " + w.formatReading(answer.RainChance, peak)
	if len(rainfall.RainIntervals) == 0 {
		return "Rain is possible " + w.formatScope(), second
	}

	second += ", with " + units.FormatPrecipitation(rainfall.TotalMm, w.Units) + " in all"
	if rainfall.HasThunderstorm {
		second += ", and thunderstorms are forecast"
	}
	return fmt.Sprintf("Rain is likely %s: %s", w.formatScope(), w.formatIntervals(rainfall.RainIntervals)), second
}

// formatGusts returns ", with gusts up to 20 km/h", or "" when gust is nil.
func (s Style) formatGusts(gust *answer.Measurement) string {
	if gust == nil {
		return ""
	}
	return ", with gusts up to " + s.formatValue(answer.GustSpeed, gust.High.Value)
}

func (w *writer) writeWind(wind answer.Wind) (first, second string) {
	first = w.writeMeasurement(wind.Speed) + w.formatGusts(wind.Gust)
	limit := fmt.Sprintf("your %slimit of %s", w.formatShootType(), w.formatValue(answer.WindSpeed, w.Site.Profile.MaxWind))
	if len(wind.WarningIntervals) == 0 {
		second = "That raises no warning against " + limit
		if wind.Gust != nil && wind.Gust.High.Value > w.Site.Profile.MaxWind {
			second += ", which allows for somewhat stronger gusts"
		}
		return first, second
	}
	return first, fmt.Sprintf("It's too windy or gusty for %s: %s", limit, w.formatIntervals(wind.WarningIntervals))
}

func (w *writer) writeFog(cloud answer.Cloud) string {
	switch {
	case len(cloud.LikelyFog) > 0:
		return "By my estimate, fog is likely " + w.formatIntervals(cloud.LikelyFog)
	case !w.Question.Mentions(question.SubjectFog):
		return ""
	case len(cloud.PossibleFog) > 0:
		return "By my estimate, fog is possible " + w.formatIntervals(cloud.PossibleFog)
	default:
		return "By my estimate, fog is unlikely"
	}
}

func (w *writer) writeConditions(conditions answer.Conditions) (first, second string) {
	first = fmt.Sprintf("%s, expect %s", capitalizeFirstLetter(w.formatScope()), w.formatSummary(conditions.Measurements))
	switch outlook := conditions.Outlook; {
	case outlook.Window != nil:
		return first, fmt.Sprintf("The best %swindow is %s", w.formatShootType(), w.formatWindow(*outlook.Window))
	case !outlook.Peak.HasScore:
		return first, ""
	case outlook.Slot.IsMoment():
		return first, fmt.Sprintf("That scores %d %s", outlook.Peak.Score, formatWarnings(outlook.Peak.Warnings))
	default:
		return first, fmt.Sprintf("There's no %swindow because %s", w.formatShootType(), noWindowReasons[outlook.Reason])
	}
}

func (w *writer) writeWeatherRanking(ranking answer.WeatherRanking) string {
	formatValue := func(extreme answer.Extreme) string {
		if ranking.Quantity == answer.CloudCover {
			return w.formatValue(ranking.Quantity, extreme.Value) + " on average"
		}
		return "up to " + w.formatValue(ranking.Quantity, extreme.Value)
	}
	scope, each := w.formatScope(), "on each day"
	lowest, highest := w.formatSlot(ranking.Lowest.Slot), w.formatSlot(ranking.Highest.Slot)
	if w.Question.Intent == question.BestLocation {
		scope, each = w.formatWhen(), "at each place"
		lowest, highest = "at "+ranking.Lowest.Place.Name, "at "+ranking.Highest.Place.Name
	}
	subject := capitalizeFirstLetter(scope) + ", " + quantityNames[ranking.Quantity]
	if formatValue(ranking.Lowest) == formatValue(ranking.Highest) {
		return fmt.Sprintf("%s is %s %s", subject, formatValue(ranking.Lowest), each)
	}
	return fmt.Sprintf("%s is lowest %s (%s) and highest %s (%s)", subject, lowest, formatValue(ranking.Lowest), highest, formatValue(ranking.Highest))
}
