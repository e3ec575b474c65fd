// Package scoring rates forecast hours for shooting and finds the best window. It mirrors the
// app's src/domain/scoring; testdata/scoring-vectors.json holds both to the same results.
package scoring

import "slices"

// Factor is one input of the score. As a warning, it is a factor beyond the user's limits.
type Factor string

// The factors of the score.
const (
	FactorLight Factor = "light"
	FactorCloud Factor = "cloud"
	FactorRain  Factor = "rain"
	FactorWind  Factor = "wind"
	FactorTemp  Factor = "temp"
)

var factors = []Factor{FactorLight, FactorCloud, FactorRain, FactorWind, FactorTemp}

// PerFactor holds one value for each factor.
type PerFactor[T any] struct {
	Light T `json:"light"`
	Cloud T `json:"cloud"`
	Rain  T `json:"rain"`
	Wind  T `json:"wind"`
	Temp  T `json:"temp"`
}

// values lists the fields in the order of factors.
func (p PerFactor[T]) values() [5]T {
	return [5]T{p.Light, p.Cloud, p.Rain, p.Wind, p.Temp}
}

// Weights are each 0–10.
type Weights = PerFactor[int]

// Subscores are each 0–1. The subscore of a missing input is 0.
type Subscores = PerFactor[float64]

// TimeBand is a part of the local day.
type TimeBand string

// The bands start at 04:00, 08:00, 12:00, 16:00 and 22:00.
const (
	BandEarlyMorning TimeBand = "earlyMorning"
	BandMorning      TimeBand = "morning"
	BandAfternoon    TimeBand = "afternoon"
	BandEvening      TimeBand = "evening"
	BandNight        TimeBand = "night"
)

// Preferences are the user's weights and limits, in percent, m/s and °C. Their JSON form is the
// API's Preferences.
type Preferences struct {
	Weights             Weights    `json:"weights"`
	IdealCloudMin       int        `json:"idealCloudMin"`
	IdealCloudMax       int        `json:"idealCloudMax"`
	MaxWind             float64    `json:"maxWind"`
	TempMin             float64    `json:"tempMin"`
	TempMax             float64    `json:"tempMax"`
	TimeBands           []TimeBand `json:"timeBands"` // empty means any time
	NightWeight         int        `json:"nightWeight"`
	MoonIlluminationMax int        `json:"moonIlluminationMax"`
}

// Profile is everything personal about a score.
type Profile struct {
	Preferences
	// IsAstro scores darkness alone and runs days from noon to noon.
	IsAstro bool
}

func getTimeBand(localHour int) TimeBand {
	switch {
	case localHour < 4 || localHour >= 22:
		return BandNight
	case localHour < 8:
		return BandEarlyMorning
	case localHour < 12:
		return BandMorning
	case localHour < 16:
		return BandAfternoon
	default:
		return BandEvening
	}
}

func isInTimeBands(localHour int, bands []TimeBand) bool {
	return len(bands) == 0 || slices.Contains(bands, getTimeBand(localHour))
}
