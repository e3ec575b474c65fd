package sealevel

import (
	"math"
	"time"
)

// minReversal is the smallest change of direction, in metres, that counts as a turn of the tide.
// The model's resolution is 0.01 m.
const minReversal = 0.025

// FindExtremes returns the highs and lows of evenly spaced samples.
func FindExtremes(samples []Sample) []Extreme {
	var extremes []Extreme
	// direction is 1 while rising, -1 while falling, and 0 until the first significant change.
	var direction float64
	candidateIndex := 0
	for index, sample := range samples {
		change := sample.Height - samples[candidateIndex].Height
		switch {
		case change*direction > 0:
			candidateIndex = index
		case math.Abs(change) >= minReversal:
			if direction != 0 {
				extremes = append(extremes, Extreme{Sample: refinePeak(samples, candidateIndex), IsHigh: direction > 0})
			}
			candidateIndex, direction = index, math.Copysign(1, change)
		}
	}
	return extremes
}

// refinePeak returns the vertex of the parabola through samples[index] and its neighbours, or the
// middle of three or more equal samples that start at index. A different sample must follow.
func refinePeak(samples []Sample, index int) Sample {
	before, peak, after := samples[index-1], samples[index], samples[index+1]
	lastIndex := index
	for samples[lastIndex+1].Height == peak.Height {
		lastIndex++
	}
	if lastIndex-index >= 2 {
		return Sample{Time: peak.Time.Add(samples[lastIndex].Time.Sub(peak.Time) / 2), Height: peak.Height}
	}
	offset := (before.Height - after.Height) / (2 * (before.Height - 2*peak.Height + after.Height))
	return Sample{
		Time:   peak.Time.Add(time.Duration(offset * float64(after.Time.Sub(peak.Time)))).Round(time.Minute),
		Height: peak.Height - (before.Height-after.Height)*offset/4,
	}
}
