package sealevel

import (
	"math"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

const lunarPeriod = 745 * time.Minute

var startTime = time.Date(2027, time.June, 15, 0, 0, 0, 0, time.UTC)

func buildHourlySamples(heights ...float64) []Sample {
	samples := make([]Sample, len(heights))
	for index, height := range heights {
		samples[index] = Sample{Time: startTime.Add(time.Duration(index) * time.Hour), Height: height}
	}
	return samples
}

func getSineHeight(instant time.Time) float64 {
	return 2 * math.Sin(2*math.Pi*float64(instant.Sub(startTime))/float64(lunarPeriod))
}

func buildSineSamples() []Sample {
	samples := buildHourlySamples(make([]float64, 50)...)
	for index := range samples {
		samples[index].Height = math.Round(getSineHeight(samples[index].Time)*100) / 100
	}
	return samples
}

func TestExtremesFallBetweenHourlySamples(t *testing.T) {
	extremes := FindExtremes(buildSineSamples())

	require.Len(t, extremes, 8)
	for index, extreme := range extremes {
		expectedTime := startTime.Add(lunarPeriod/4 + time.Duration(index)*lunarPeriod/2)
		assert.WithinDuration(t, expectedTime, extreme.Time, 2*time.Minute)
		assert.InDelta(t, getSineHeight(expectedTime), extreme.Height, 0.01)
		assert.Equal(t, index%2 == 0, extreme.IsHigh)
	}
}

func TestEqualSamplesGiveOneExtremeAtTheirMiddle(t *testing.T) {
	for expectedOffset, heights := range map[time.Duration][]float64{
		90 * time.Minute:  {0, 1, 1, 0},
		120 * time.Minute: {0, 1, 1, 1, 0},
	} {
		extremes := FindExtremes(buildHourlySamples(heights...))

		require.Len(t, extremes, 1)
		assert.Equal(t, startTime.Add(expectedOffset), extremes[0].Time)
	}
}

func TestSmallReversalIsNotAnExtreme(t *testing.T) {
	assert.Empty(t, FindExtremes(buildHourlySamples(0, 0.3, 0.5, 0.48, 0.7, 0.9)))
}

func TestSmoothedCurveFollowsTheTideBetweenSamples(t *testing.T) {
	curve := SmoothSamples(buildSineSamples())

	require.Len(t, curve, 49*4)
	for _, sample := range curve {
		assert.InDelta(t, getSineHeight(sample.Time), sample.Height, 0.03)
	}
}

func TestInterpolatedCurveIsAHalfCosine(t *testing.T) {
	curve := InterpolateExtremes([]Extreme{
		{Sample: Sample{Time: startTime, Height: 0}},
		{Sample: Sample{Time: startTime.Add(6 * time.Hour), Height: 4}, IsHigh: true},
	})

	require.Len(t, curve, 24)
	assert.InDeltaSlice(t, []float64{1, 2, 4}, []float64{curve[7].Height, curve[11].Height, curve[23].Height}, 1e-9)
}
