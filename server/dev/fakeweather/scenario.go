package fakeweather

import (
	"cmp"
	"errors"
	"fmt"
	"slices"
	"time"

	"sunslate.app/server/internal/geo"
)

const defaultRadiusKm = 5

// Scenario names a kind of weather.
type Scenario string

// The scenarios. All but Generated and Outage have the same values in every hour.
const (
	Generated Scenario = "generated"
	Fine      Scenario = "fine"
	Clear     Scenario = "clear"
	Rain      Scenario = "rain"
	Wind      Scenario = "wind"
	Fog       Scenario = "fog"
	Storm     Scenario = "storm"
	// Outage makes the forecast, ensemble and alert endpoints answer 503.
	Outage Scenario = "outage"
)

// Fine is ideal for every daytime shoot type, and Clear for astro.
var fixedConditions = map[Scenario]conditions{
	Fine: {
		temp: 18, dewPoint: 9, humidity: 55, cloud: 40, cloudLow: 5, cloudMid: 15, cloudHigh: 30,
		wind: 2, gust: 3, windDirection: 270, visibility: 35_000, code: mainlyClearCode,
	},
	Clear: {
		temp: 15, dewPoint: 3, humidity: 45,
		wind: 1, gust: 2, windDirection: 45, visibility: 50_000, code: clearCode,
	},
	Rain: {
		temp: 11, dewPoint: 10, humidity: 94, cloud: 100, cloudLow: 100, cloudMid: 90, cloudHigh: 60,
		wind: 5, gust: 8, windDirection: 210, precip: 3, precipProb: 95, visibility: 5_000, code: rainCode,
	},
	Wind: {
		temp: 14, dewPoint: 5, humidity: 55, cloud: 40, cloudLow: 30, cloudMid: 10, cloudHigh: 5,
		wind: 14, gust: 21, windDirection: 300, visibility: 35_000, code: mainlyClearCode,
	},
	Fog: {
		temp: 8, dewPoint: 8, humidity: 100, cloud: 100, cloudLow: 100,
		wind: 0.5, gust: 1, windDirection: 180, precipProb: 5, visibility: 200, code: fogCode,
	},
	Storm: {
		temp: 21, dewPoint: 20, humidity: 94, cloud: 100, cloudLow: 95, cloudMid: 100, cloudHigh: 100,
		wind: 16, gust: 27, windDirection: 230, precip: 12, precipProb: 100, visibility: 2_000, code: thunderstormCode,
	},
}

// Override replaces the generated weather. One with a position takes precedence over one
// without; otherwise the latest one applies.
type Override struct {
	Scenario Scenario `json:"scenario"`
	// Near limits the override to RadiusKm, by default 5, around a position.
	Near     *geo.Point `json:"near"`
	RadiusKm float64    `json:"radiusKm"`
	// From and To, when not zero, limit the override to the hours that overlap [From, To).
	From time.Time `json:"from"`
	To   time.Time `json:"to"`
}

func (o Override) validate() error {
	if _, isFixed := fixedConditions[o.Scenario]; !isFixed && o.Scenario != Generated && o.Scenario != Outage {
		return fmt.Errorf("unknown scenario %q", o.Scenario)
	}
	if !o.To.IsZero() && !o.To.After(o.From) {
		return errors.New(`"to" must be after "from"`)
	}
	return nil
}

// coversPoint compares cells too, since providers are asked about the center of a cell.
func (o Override) coversPoint(point geo.Point) bool {
	return o.Near == nil || o.Near.Cell() == point.Cell() ||
		o.Near.DistanceKm(point) <= cmp.Or(o.RadiusKm, defaultRadiusKm)
}

func (o Override) coversHour(hourStart time.Time) bool {
	return hourStart.Add(time.Hour).After(o.From) && (o.To.IsZero() || hourStart.Before(o.To))
}

// localWeather is the weather of one position, with the overrides that cover it in ascending
// order of precedence.
type localWeather struct {
	point     geo.Point
	overrides []Override
}

func (w localWeather) getScenario(hourStart time.Time) Scenario {
	for _, override := range slices.Backward(w.overrides) {
		if override.coversHour(hourStart) {
			return override.Scenario
		}
	}
	return Generated
}

func (w localWeather) getConditions(hourStart time.Time, member int) conditions {
	air := atmosphere{point: w.point, hourStart: hourStart, member: member}
	hour, isFixed := fixedConditions[w.getScenario(hourStart)]
	if !isFixed {
		hour = air.generateConditions()
	}
	hour.uv = air.getUVIndex(hour.cloud)
	return hour
}
