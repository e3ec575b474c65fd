package weather

import "time"

const (
	// KpIntervalLength is the time that one Kp value covers.
	KpIntervalLength = 3 * time.Hour
	// MaxKp is the top of the Kp scale, which starts at 0.
	MaxKp = 9
)

// KpForecast is the measured and predicted planetary index of geomagnetic activity.
type KpForecast struct {
	// ObservedUntil is the end of the last measured interval.
	ObservedUntil time.Time `json:"observedUntil"`
	// Intervals are in time order.
	Intervals []KpInterval `json:"intervals"`
}

// KpInterval is the index of [Time, Time + KpIntervalLength). Kp is nil when it is missing.
type KpInterval struct {
	Time time.Time `json:"time"`
	Kp   *float64  `json:"kp"`
}

// End returns the first instant after the interval.
func (i KpInterval) End() time.Time {
	return i.Time.Add(KpIntervalLength)
}
