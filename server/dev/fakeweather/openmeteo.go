package fakeweather

import (
	"errors"
	"fmt"
	"math"
	"net/url"
	"strconv"
	"strings"
	"time"

	"sunslate.app/server/internal/geo"
	"sunslate.app/server/internal/timezone"
)

const (
	day                 = 24 * time.Hour
	ensembleMemberCount = 51
	ensembleStep        = 6 * time.Hour
)

// variable describes how Open-Meteo reports one value of conditions.
type variable struct {
	unit     string
	decimals int
	// isStampedAtEnd marks a value that covers the step before its timestamp.
	isStampedAtEnd bool
	getValue       func(conditions) float64
}

var variables = map[string]variable{
	"temperature_2m":            {"°C", 1, false, func(c conditions) float64 { return c.temp }},
	"dew_point_2m":              {"°C", 1, false, func(c conditions) float64 { return c.dewPoint }},
	"relative_humidity_2m":      {"%", 0, false, func(c conditions) float64 { return c.humidity }},
	"cloud_cover":               {"%", 0, false, func(c conditions) float64 { return c.cloud }},
	"cloud_cover_low":           {"%", 0, false, func(c conditions) float64 { return c.cloudLow }},
	"cloud_cover_mid":           {"%", 0, false, func(c conditions) float64 { return c.cloudMid }},
	"cloud_cover_high":          {"%", 0, false, func(c conditions) float64 { return c.cloudHigh }},
	"wind_speed_10m":            {"m/s", 2, false, func(c conditions) float64 { return c.wind }},
	"wind_direction_10m":        {"°", 0, false, func(c conditions) float64 { return c.windDirection }},
	"visibility":                {"m", 0, false, func(c conditions) float64 { return 20 * math.Round(c.visibility/20) }},
	"wind_gusts_10m":            {"m/s", 1, true, func(c conditions) float64 { return c.gust }},
	"precipitation":             {"mm", 1, true, func(c conditions) float64 { return c.precip }},
	"precipitation_probability": {"%", 0, true, func(c conditions) float64 { return c.precipProb }},
	"uv_index":                  {"", 2, true, func(c conditions) float64 { return math.Round(c.uv*20) / 20 }},
	"weather_code":              {"wmo code", 0, true, func(c conditions) float64 { return float64(c.code) }},
}

// model is the shape of a weather model's output.
type model struct {
	step        time.Duration
	memberCount int
}

// buildForecasts answers with an object for one position and an array for several.
func (p *Provider) buildForecasts(query url.Values) (any, error) {
	latitudes, longitudes := strings.Split(query.Get("latitude"), ","), strings.Split(query.Get("longitude"), ",")
	if len(latitudes) != len(longitudes) {
		return nil, errors.New("latitude and longitude must have the same number of elements")
	}
	responses := make([]object, len(latitudes))
	for index := range responses {
		point, err := parsePoint(latitudes[index], longitudes[index])
		if err != nil {
			return nil, err
		}
		if responses[index], err = p.buildResponse(point, query, model{step: time.Hour, memberCount: 1}); err != nil {
			return nil, err
		}
	}
	if len(responses) == 1 {
		return responses[0], nil
	}
	return responses, nil
}

func (p *Provider) buildEnsemble(query url.Values) (any, error) {
	point, err := parsePoint(query.Get("latitude"), query.Get("longitude"))
	if err != nil {
		return nil, err
	}
	return p.buildResponse(point, query, model{step: ensembleStep, memberCount: ensembleMemberCount})
}

func (p *Provider) buildResponse(point geo.Point, query url.Values, output model) (object, error) {
	zoneName := "GMT"
	if query.Get("timezone") == "auto" {
		zoneName = findTimezone(point)
	}
	zone, err := timezone.Load(zoneName)
	if err != nil {
		return nil, err
	}
	abbreviation, offsetSeconds := p.clock.Now().In(zone).Zone()
	response := object{
		"latitude":              point.Lat,
		"longitude":             point.Lon,
		"generationtime_ms":     0.1,
		"utc_offset_seconds":    offsetSeconds,
		"timezone":              zoneName,
		"timezone_abbreviation": abbreviation,
	}
	if !query.Has("hourly") {
		return response, nil
	}

	local, err := p.getLocalWeather(point)
	if err != nil {
		return nil, err
	}
	axis := buildTimeAxis(p.clock.Now(), time.Duration(offsetSeconds)*time.Second, query, output.step)
	units, hourly := object{"time": "unixtime"}, object{"time": axis.listLabels()}
	for member := range output.memberCount {
		steps := axis.listConditions(local, member)
		for name := range strings.SplitSeq(query.Get("hourly"), ",") {
			definition, isKnown := variables[name]
			if !isKnown {
				return nil, fmt.Errorf("unknown hourly variable %q", name)
			}
			if member > 0 {
				name = fmt.Sprintf("%s_member%02d", name, member)
			}
			units[name], hourly[name] = definition.unit, definition.listValues(steps)
		}
	}
	response["hourly_units"], response["hourly"] = units, hourly
	return response, nil
}

// listValues takes steps that begin one step before the first timestamp.
func (v variable) listValues(steps []conditions) []float64 {
	if v.isStampedAtEnd {
		steps = steps[:len(steps)-1]
	} else {
		steps = steps[1:]
	}
	scale := math.Pow10(v.decimals)
	values := make([]float64, len(steps))
	for index, step := range steps {
		values[index] = math.Round(v.getValue(step)*scale) / scale
	}
	return values
}

type timeAxis struct {
	firstLabel time.Time
	// labelError reproduces how Open-Meteo mislabels values in zones with a fractional offset.
	labelError time.Duration
	step       time.Duration
	stepCount  int
}

// buildTimeAxis covers whole days at a fixed UTC offset. An absent day count is zero.
func buildTimeAxis(now time.Time, offset time.Duration, query url.Values, step time.Duration) timeAxis {
	pastDays, _ := strconv.Atoi(query.Get("past_days"))
	forecastDays, _ := strconv.Atoi(query.Get("forecast_days"))
	localMidnight := now.Add(offset).Truncate(day).Add(-offset)
	return timeAxis{
		firstLabel: localMidnight.Add(-time.Duration(pastDays) * day),
		labelError: offset % time.Hour,
		step:       step,
		stepCount:  (pastDays + forecastDays) * int(day/step),
	}
}

func (a timeAxis) listLabels() []int64 {
	labels := make([]int64, a.stepCount)
	for index := range labels {
		labels[index] = a.firstLabel.Add(time.Duration(index) * a.step).Unix()
	}
	return labels
}

// listConditions begins one step before the first label. Precipitation is summed over each step.
func (a timeAxis) listConditions(local localWeather, member int) []conditions {
	steps := make([]conditions, a.stepCount+1)
	for index := range steps {
		steps[index] = local.getConditions(a.firstLabel.Add(a.labelError+time.Duration(index-1)*a.step), member)
		steps[index].precip *= a.step.Hours()
	}
	return steps
}
