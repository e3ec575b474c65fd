package notice

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"sunslate.app/server/internal/api"
	"sunslate.app/server/internal/scoring"
	"sunslate.app/server/internal/shootscore"
)

// newAssessment returns an assessment whose score depends on factor alone.
func newAssessment(score int, factor scoring.Factor, value float64, warnings ...scoring.Factor) shootscore.Assessment {
	readings := map[scoring.Factor]shootscore.Reading{factor: {Value: value, Contribution: float64(score)}}
	return shootscore.Assessment{Score: score, Warnings: warnings, Readings: readings}
}

func TestNoticeText(t *testing.T) {
	localStart := time.Date(2027, time.October, 14, 17, 0, 0, 0, time.UTC)
	for _, testCase := range []struct {
		previous, current           shootscore.Assessment
		units                       api.Units
		expectedTitle, expectedBody string
	}{
		{
			newAssessment(73, "rain", 10), newAssessment(42, "rain", 85, "rain"), api.UnitsMetric,
			"Reel: score down to 42", "Rain rose from 10% to 85%. Thu, Oct 14 went from 73 to 42.",
		},
		{
			newAssessment(60, "cloud", 100), newAssessment(80, "cloud", 35), api.UnitsMetric,
			"Reel: score up to 80", "Cloud fell from 100% to 35%. Thu, Oct 14 went from 60 to 80.",
		},
		{
			newAssessment(80, "rain", 20), newAssessment(80, "rain", 20, "rain"), api.UnitsMetric,
			"Reel: rain warning", "Rain is now forecast. Thu, Oct 14 still scores 80.",
		},
		{
			newAssessment(80, "wind", 5), newAssessment(75, "wind", 10, "wind"), api.UnitsMetric,
			"Reel: wind warning", "Wind rose from 18 km/h to 36 km/h. Thu, Oct 14 went from 80 to 75.",
		},
		{
			newAssessment(80, "wind", 5), newAssessment(75, "wind", 10, "wind"), api.UnitsImperial,
			"Reel: wind warning", "Wind rose from 11 mph to 22 mph. Thu, Oct 14 went from 80 to 75.",
		},
		{
			newAssessment(80, "temp", 10), newAssessment(60, "temp", -0.2), api.UnitsMetric,
			"Reel: score down to 60", "Temperature fell from 10°C to 0°C. Thu, Oct 14 went from 80 to 60.",
		},
		{
			newAssessment(80, "temp", 10), newAssessment(60, "temp", 0), api.UnitsImperial,
			"Reel: score down to 60", "Temperature fell from 50°F to 32°F. Thu, Oct 14 went from 80 to 60.",
		},
	} {
		change := shootscore.Change{Previous: testCase.previous, Current: testCase.current}

		assert.Equal(t, testCase.expectedTitle, formatTitle("Reel", change))
		assert.Equal(t, testCase.expectedBody, formatBody(change, localStart, testCase.units))
	}
}
