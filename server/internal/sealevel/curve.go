package sealevel

import (
	"math"
	"time"
)

// CurveStep is the spacing of derived curves, and the largest that a published curve may have.
const CurveStep = 15 * time.Minute

// InterpolateExtremes returns a curve of half cosines from the first extreme to the last.
func InterpolateExtremes(extremes []Extreme) []Sample {
	knots := make([]Sample, len(extremes))
	for index, extreme := range extremes {
		knots[index] = extreme.Sample
	}
	return resampleKnots(knots, func(index int, fraction float64) float64 {
		from, to := knots[index].Height, knots[index+1].Height
		return from + (to-from)*(1-math.Cos(math.Pi*fraction))/2
	})
}

// SmoothSamples returns a Catmull-Rom spline through evenly spaced samples.
func SmoothSamples(samples []Sample) []Sample {
	getSlope := func(index int) float64 {
		before, after := max(index-1, 0), min(index+1, len(samples)-1)
		return (samples[after].Height - samples[before].Height) / float64(after-before)
	}
	return resampleKnots(samples, func(index int, fraction float64) float64 {
		rise := samples[index+1].Height - samples[index].Height
		curvature := (1-fraction)*(getSlope(index)-rise) + fraction*(rise-getSlope(index+1))
		return samples[index].Height + fraction*rise + fraction*(1-fraction)*curvature
	})
}

// resampleKnots returns a sample at every multiple of CurveStep after the first knot, up to the
// last. getHeight returns the height at a fraction of the time from knots[index] to the next knot.
func resampleKnots(knots []Sample, getHeight func(index int, fraction float64) float64) []Sample {
	var curve []Sample
	for index := range len(knots) - 1 {
		start, end := knots[index].Time, knots[index+1].Time
		for instant := start.Truncate(CurveStep).Add(CurveStep); !instant.After(end); instant = instant.Add(CurveStep) {
			fraction := float64(instant.Sub(start)) / float64(end.Sub(start))
			curve = append(curve, Sample{Time: instant, Height: getHeight(index, fraction)})
		}
	}
	return curve
}
