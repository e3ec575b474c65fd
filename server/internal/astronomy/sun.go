package astronomy

import (
	"time"

	"sunslate.app/server/internal/geo"
	"sunslate.app/server/internal/localdate"
)

// HorizonAltitude is the altitude of the sun's or moon's centre as its upper limb rises or sets.
const HorizonAltitude = -0.833

// SunEvent is a crossing of an altitude.
type SunEvent struct {
	Time     time.Time
	IsRising bool
}

// computeSunLongitude returns the ecliptic longitude with aberration at t Julian centuries (chapter 25).
func computeSunLongitude(t float64) float64 {
	meanLongitude := 280.46646 + 36000.76983*t + 0.0003032*t*t
	anomaly := 357.52911 + 35999.05029*t - 0.0001537*t*t
	equationOfCenter := (1.914602-0.004817*t-0.000014*t*t)*sin(anomaly) +
		(0.019993-0.000101*t)*sin(2*anomaly) + 0.000289*sin(3*anomaly)
	return meanLongitude + equationOfCenter - 0.00569
}

func locateSun(instant time.Time) equatorial {
	t := toJulianCenturies(instant)
	return toEquatorial(computeSunLongitude(t), 0, t)
}

// ComputeSunAltitude returns the altitude of the sun's centre.
func ComputeSunAltitude(point geo.Point, instant time.Time) float64 {
	return locateSun(instant).computeAltitude(point, instant)
}

// findCulmination returns the instant nearest to estimate at which the sun's hour angle is a
// multiple of period: 360 for solar noon, 180 for solar noon or midnight.
func findCulmination(point geo.Point, estimate time.Time, period float64) time.Time {
	const timePerDegree = float64(4 * time.Minute)
	for range 2 {
		excess := wrapAngle(locateSun(estimate).computeHourAngle(point, estimate)+period/2, period) - period/2
		estimate = estimate.Add(-time.Duration(excess * timePerDegree))
	}
	return estimate
}

// FindSolarDay returns the time between the solar midnights around the solar noon of date. The sunrise
// and sunset within it are the ones listed for date, even when one falls on another date.
func FindSolarDay(point geo.Point, date localdate.Date, zone *time.Location) Interval {
	noon := findCulmination(point, date.At(12*time.Hour, zone), 360)
	return Interval{
		Start: findCulmination(point, noon.Add(-12*time.Hour), 180),
		End:   findCulmination(point, noon.Add(12*time.Hour), 180),
	}
}

// FindSunEvents returns every crossing of altitude within interval, in time order.
func FindSunEvents(point geo.Point, interval Interval, altitude float64) []SunEvent {
	isAbove := func(instant time.Time) bool { return ComputeSunAltitude(point, instant) > altitude }
	var events []SunEvent
	// Altitude is monotonic between culminations, so each segment has one crossing at most.
	culmination := findCulmination(point, interval.Start, 180)
	for start := interval.Start; start.Before(interval.End); start = culmination {
		if !culmination.After(start) {
			culmination = findCulmination(point, culmination.Add(12*time.Hour), 180)
		}
		segment := Interval{start, start.Add(min(culmination.Sub(start), interval.End.Sub(start)))}
		if isRising := isAbove(segment.End); isRising != isAbove(segment.Start) {
			events = append(events, SunEvent{Time: findChange(segment, isAbove), IsRising: isRising})
		}
	}
	return events
}
