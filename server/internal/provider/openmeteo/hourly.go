package openmeteo

import (
	"encoding/json"
	"errors"
	"fmt"
	"net/url"
	"strings"
	"time"

	"sunslate.app/server/internal/geo"
	"sunslate.app/server/internal/provider"
)

// hourlyResponse is a response with an `hourly` section: one array per variable, parallel to
// the array `time`.
type hourlyResponse struct {
	timezoneResponse
	Units  map[string]string          `json:"hourly_units"`
	Hourly map[string]json.RawMessage `json:"hourly"`
}

func buildHourlyQuery(point geo.Point, variableNames []string) url.Values {
	return url.Values{
		"latitude":        {provider.FormatDegrees(point.Lat)},
		"longitude":       {provider.FormatDegrees(point.Lon)},
		"hourly":          {strings.Join(variableNames, ",")},
		"wind_speed_unit": {"ms"},
		"timeformat":      {"unixtime"},
	}
}

// parseTimeAxis returns the instants that the values belong to, and their constant spacing.
func (r hourlyResponse) parseTimeAxis() ([]time.Time, time.Duration, error) {
	times, err := r.parseTimeLabels()
	if err != nil {
		return nil, 0, fmt.Errorf("hourly.time: %w", err)
	}
	if len(times) < 2 {
		return nil, 0, fmt.Errorf("hourly.time has %d elements, expected at least 2", len(times))
	}
	// Open-Meteo reads the model at the whole hours of the UTC offset but labels the values with
	// the exact offset. In India (+05:30) the value labelled 18:30 UTC is that of 19:00 UTC.
	correction := (time.Duration(r.UTCOffsetSeconds) * time.Second) % time.Hour
	step := times[1].Sub(times[0])
	for index := range times {
		times[index] = times[index].Add(correction)
		isEvenlySpaced := step > 0 && times[index].Sub(times[0]) == time.Duration(index)*step
		if !isEvenlySpaced || !times[index].Truncate(time.Hour).Equal(times[index]) {
			return nil, 0, errors.New("hourly.time is not an evenly spaced series of whole hours")
		}
	}
	return times, step, nil
}

func (r hourlyResponse) parseTimeLabels() ([]time.Time, error) {
	var labels []any
	if err := json.Unmarshal(r.Hourly["time"], &labels); err != nil {
		return nil, err
	}
	// ISO labels all use the offset at request time, even beyond a daylight saving change.
	zone := time.FixedZone("", r.UTCOffsetSeconds)
	times := make([]time.Time, len(labels))
	for index, label := range labels {
		switch label := label.(type) {
		case float64:
			times[index] = time.Unix(int64(label), 0).UTC()
		case string:
			parsed, err := time.ParseInLocation("2006-01-02T15:04", label, zone)
			if err != nil {
				return nil, err
			}
			times[index] = parsed.UTC()
		default:
			return nil, fmt.Errorf("element %d is %v", index, label)
		}
	}
	return times, nil
}

// parseVariable returns valueCount values in the API's units. An absent variable is all nil.
func (r hourlyResponse) parseVariable(name string, kind quantity, valueCount int) ([]*float64, error) {
	values, err := kind.parseValues(r.Hourly[name], r.Units[name], valueCount)
	if err != nil {
		return nil, fmt.Errorf("hourly.%s: %w", name, err)
	}
	return values, nil
}
