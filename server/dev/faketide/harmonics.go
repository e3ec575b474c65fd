package faketide

import (
	"math"
	"time"

	"sunslate.app/server/internal/sealevel"
)

// constituents are M2, S2, K1 and O1, which give springs, neaps and unequal daily tides.
var constituents = []struct{ periodHours, amplitude float64 }{
	{12.4206, 1}, {12, 0.25}, {23.9345, 0.3}, {25.8193, 0.2},
}

// newMoonTime is an instant at which the constituents are in phase at longitude 0.
var newMoonTime = time.Date(2000, time.January, 6, 18, 14, 0, 0, time.UTC)

type station struct {
	name     string
	lat, lon float64
	// amplitude is that of M2, in metres.
	amplitude     float64
	isSubordinate bool
}

// getSeaLevel returns metres above mean sea level.
func (s station) getSeaLevel(instant time.Time) float64 {
	localHours := instant.Sub(newMoonTime).Hours() + s.lon/15
	var level float64
	for _, constituent := range constituents {
		level += s.amplitude * constituent.amplitude * math.Cos(2*math.Pi*localHours/constituent.periodHours)
	}
	return level
}

// buildCurve returns heights above a datum that only the lowest tides fall below.
func (s station) buildCurve(start, end time.Time, step time.Duration) []sealevel.Sample {
	var curve []sealevel.Sample
	for instant := start; !instant.After(end); instant = instant.Add(step) {
		curve = append(curve, sealevel.Sample{Time: instant, Height: 1.4*s.amplitude + s.getSeaLevel(instant)})
	}
	return curve
}

func (s station) buildExtremes(start, end time.Time) []sealevel.Extreme {
	return sealevel.FindExtremes(s.buildCurve(start, end, sealevel.CurveStep))
}
