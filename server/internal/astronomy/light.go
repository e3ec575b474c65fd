package astronomy

import (
	"slices"
	"time"

	"sunslate.app/server/internal/geo"
)

// Phase is a band of sun altitudes.
type Phase string

// The phases, from darkest to brightest.
const (
	PhaseNight  Phase = "night"
	PhaseBlue   Phase = "blue"
	PhaseGolden Phase = "golden"
	PhaseDay    Phase = "day"
)

// The sun altitudes at which the phases begin, and below which the sky is fully dark.
const (
	DarknessAltitude = -18
	BlueAltitude     = -6
	goldenAltitude   = -4
	dayAltitude      = 6
)

// LightInterval is an unbroken interval of one phase.
type LightInterval struct {
	Interval
	Phase Phase
}

// ClassifyAltitude returns the phase at a sun altitude.
func ClassifyAltitude(altitude float64) Phase {
	switch {
	case altitude > dayAltitude:
		return PhaseDay
	case altitude > goldenAltitude:
		return PhaseGolden
	case altitude > BlueAltitude:
		return PhaseBlue
	default:
		return PhaseNight
	}
}

// FindLightIntervals returns consecutive intervals that cover interval exactly.
func FindLightIntervals(point geo.Point, interval Interval) []LightInterval {
	boundaries := []time.Time{interval.Start, interval.End}
	for _, altitude := range []float64{BlueAltitude, goldenAltitude, dayAltitude} {
		for _, event := range FindSunEvents(point, interval, altitude) {
			boundaries = append(boundaries, event.Time)
		}
	}
	slices.SortFunc(boundaries, time.Time.Compare)

	intervals := make([]LightInterval, len(boundaries)-1)
	for index := range intervals {
		part := Interval{boundaries[index], boundaries[index+1]}
		intervals[index] = LightInterval{part, ClassifyAltitude(ComputeSunAltitude(point, part.Start.Add(part.Duration()/2)))}
	}
	return intervals
}
