package openmeteo

import (
	"encoding/json"
	"fmt"
	"math"
)

// quantity describes how the values of a variable become the API's units.
type quantity struct {
	// conversions are keyed by the unit names of `hourly_units` and `daily_units`.
	conversions map[string]conversion
	// A converted value outside [minimum, maximum] is impossible and counts as missing.
	minimum, maximum float64
}

// conversion maps a value to (value + offset) × factor.
type conversion struct {
	offset, factor float64
}

var identity = conversion{factor: 1}

var (
	percentage = quantity{map[string]conversion{"%": identity}, 0, 100}
	direction  = quantity{map[string]conversion{"°": identity}, 0, 360}
	uvIndex    = quantity{map[string]conversion{"": identity}, 0, 50}
	wmoCode    = quantity{map[string]conversion{"wmo code": identity}, 0, 99}
	rainDepth  = quantity{map[string]conversion{"mm": identity, "inch": {factor: 25.4}}, 0, 2_000}
	distance   = quantity{map[string]conversion{"m": identity, "ft": {factor: 0.3048}}, 0, 1_000_000}

	temperature = quantity{map[string]conversion{
		"°C": identity,
		"°F": {offset: -32, factor: 5.0 / 9},
	}, -100, 70}

	speed = quantity{map[string]conversion{
		"m/s":  identity,
		"km/h": {factor: 1000.0 / 3600},
		"mp/h": {factor: 1609.344 / 3600},
		"kn":   {factor: 1852.0 / 3600},
	}, 0, 150}
)

// parseValues converts a JSON array of valueCount values in unitName. A nil array is all missing.
func (q quantity) parseValues(encoded json.RawMessage, unitName string, valueCount int) ([]*float64, error) {
	if encoded == nil {
		return make([]*float64, valueCount), nil
	}
	var values []*float64
	if err := json.Unmarshal(encoded, &values); err != nil {
		return nil, err
	}
	if len(values) != valueCount {
		return nil, fmt.Errorf("array has %d values, expected %d", len(values), valueCount)
	}
	unit, isKnownUnit := q.conversions[unitName]
	for index, value := range values {
		if value == nil {
			continue
		}
		if !isKnownUnit {
			return nil, fmt.Errorf("unknown unit %q", unitName)
		}
		values[index] = q.convertValue(*value, unit)
	}
	return values, nil
}

func (q quantity) convertValue(value float64, unit conversion) *float64 {
	converted := roundToHundredths((value + unit.offset) * unit.factor)
	if converted < q.minimum || converted > q.maximum {
		return nil
	}
	return &converted
}

func roundToHundredths(value float64) float64 {
	return math.Round(value*100) / 100
}
