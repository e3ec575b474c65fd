// Package units converts SI values to the units that a user reads, rounded as the app rounds them.
package units

import (
	"fmt"
	"math"
	"strconv"

	"sunslate.app/server/internal/api"
)

const (
	secondsPerHour     = 3600
	metersPerKilometer = 1000
	metersPerMile      = 1609.344
	millimetersPerInch = 25.4
)

// Value is a whole number with its unit.
type Value struct {
	Number int
	// Suffix includes any space that separates the unit from the number.
	Suffix string
}

func (v Value) String() string {
	return strconv.Itoa(v.Number) + v.Suffix
}

// NewValue rounds a half toward positive infinity, as JavaScript's Math.round does.
func NewValue(number float64, suffix string) Value {
	return Value{Number: int(math.Floor(number + 0.5)), Suffix: suffix}
}

// ConvertSpeed returns km/h or mph.
func ConvertSpeed(metersPerSecond float64, system api.Units) Value {
	if system == api.UnitsImperial {
		return NewValue(metersPerSecond*secondsPerHour/metersPerMile, " mph")
	}
	return NewValue(metersPerSecond*secondsPerHour/metersPerKilometer, " km/h")
}

// ConvertTemperature returns °C or °F.
func ConvertTemperature(celsius float64, system api.Units) Value {
	if system == api.UnitsImperial {
		return NewValue(celsius*9/5+32, "°F")
	}
	return NewValue(celsius, "°C")
}

// FormatPrecipitation returns "2.5 mm" or "0.10 in".
func FormatPrecipitation(millimeters float64, system api.Units) string {
	if system == api.UnitsImperial {
		return fmt.Sprintf("%.2f in", millimeters/millimetersPerInch)
	}
	return fmt.Sprintf("%.1f mm", millimeters)
}
