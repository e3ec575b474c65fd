// Package shootscore keeps each shoot's score current and decides when a change deserves a notice.
package shootscore

import (
	"math"
	"slices"

	"sunslate.app/server/internal/astronomy"
	"sunslate.app/server/internal/scoring"
)

// Assessment is a shoot's score under one forecast.
type Assessment struct {
	Score    int              `json:"score"`
	Warnings []scoring.Factor `json:"warnings"`
	// Readings has an entry for each weather factor that the forecast gives for the whole shoot.
	Readings map[scoring.Factor]Reading `json:"readings"`
}

// Reading summarizes one weather factor during a shoot.
type Reading struct {
	// Value is the highest rain probability (%), the highest wind speed (m/s), the mean cloud
	// cover (%) or the mean temperature (°C).
	Value float64 `json:"value"`
	// Contribution is the factor's weight times its subscore.
	Contribution float64 `json:"contribution"`
}

// FactorChange is the change in one factor's Reading.Value between two assessments.
type FactorChange struct {
	Factor scoring.Factor
	From   float64
	To     float64
}

// weatherFactors leaves out light, which no forecast changes.
var weatherFactors = []scoring.Factor{scoring.FactorRain, scoring.FactorWind, scoring.FactorCloud, scoring.FactorTemp}

// assessInterval returns false when interval has no score.
func assessInterval(scorer scoring.Scorer, interval astronomy.Interval) (Assessment, bool) {
	rangeScore := scorer.ScoreRange(interval.Start, interval.End)
	if !rangeScore.HasScore {
		return Assessment{}, false
	}

	// A missing value is NaN, which propagates through max and addition.
	var rain, wind, cloud, temp float64
	for _, hour := range rangeScore.Hours {
		share := hour.Overlap(interval).Seconds() / interval.Duration().Seconds()
		rain = max(rain, getValueOrNaN(hour.Weather.PrecipProb))
		wind = max(wind, getValueOrNaN(hour.Weather.Wind))
		cloud += share * getValueOrNaN(hour.Weather.Cloud)
		temp += share * getValueOrNaN(hour.Weather.Temp)
	}

	readings := map[scoring.Factor]Reading{}
	addReading := func(factor scoring.Factor, value float64, weight int, subscore float64) {
		if !math.IsNaN(value) {
			readings[factor] = Reading{roundToHundredths(value), roundToHundredths(float64(weight) * subscore)}
		}
	}
	weights, subscores := scorer.Profile.Weights, rangeScore.Subscores
	addReading(scoring.FactorRain, rain, weights.Rain, subscores.Rain)
	addReading(scoring.FactorWind, wind, weights.Wind, subscores.Wind)
	addReading(scoring.FactorCloud, cloud, weights.Cloud, subscores.Cloud)
	addReading(scoring.FactorTemp, temp, weights.Temp, subscores.Temp)
	return Assessment{Score: rangeScore.Score, Warnings: rangeScore.Warnings, Readings: readings}, true
}

func getValueOrNaN(value *float64) float64 {
	if value == nil {
		return math.NaN()
	}
	return *value
}

func roundToHundredths(value float64) float64 {
	return math.Round(value*100) / 100
}

// Change compares two assessments of one shoot.
type Change struct {
	Previous Assessment
	Current  Assessment
}

// Delta is positive when the score rose.
func (c Change) Delta() int {
	return c.Current.Score - c.Previous.Score
}

// CompareReadings returns the two readings of factor.
func (c Change) CompareReadings(factor scoring.Factor) FactorChange {
	return FactorChange{Factor: factor, From: c.Previous.Readings[factor].Value, To: c.Current.Readings[factor].Value}
}

// FindCause returns the factor that pushed the score furthest in the direction it moved.
func (c Change) FindCause() (cause FactorChange, exists bool) {
	var largestEffect float64
	for _, factor := range weatherFactors {
		previous, current := c.Previous.Readings[factor], c.Current.Readings[factor]
		effect := (current.Contribution - previous.Contribution) * float64(c.Delta())
		if effect > largestEffect {
			largestEffect, cause = effect, c.CompareReadings(factor)
		}
	}
	return cause, largestEffect > 0
}

// HasNewWarning reports whether only the current assessment warns of factor.
func (c Change) HasNewWarning(factor scoring.Factor) bool {
	return slices.Contains(c.Current.Warnings, factor) && !slices.Contains(c.Previous.Warnings, factor)
}

// IsLarge reports whether the score moved far enough for a notice.
func (c Change) IsLarge() bool {
	return max(c.Delta(), -c.Delta()) >= noticeThreshold
}

func (c Change) needsNotice() bool {
	return c.IsLarge() || c.HasNewWarning(scoring.FactorRain) || c.HasNewWarning(scoring.FactorWind)
}
