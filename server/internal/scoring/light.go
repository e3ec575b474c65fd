package scoring

import (
	"time"

	"sunslate.app/server/internal/astronomy"
	"sunslate.app/server/internal/geo"
)

const (
	minSoftLight = 20 * time.Minute
	// maxHalfHourClimb bounds the change in the sun's altitude over half an hour, in degrees.
	maxHalfHourClimb = 7.6
)

// classifyHour returns the phase of the hour at start: golden or blue when the two together cover
// 20 minutes of it, and otherwise day or night.
func classifyHour(point geo.Point, start time.Time) astronomy.Phase {
	altitude := astronomy.ComputeSunAltitude(point, start.Add(time.Hour/2))
	if phase := astronomy.ClassifyAltitude(altitude - maxHalfHourClimb); phase == astronomy.ClassifyAltitude(altitude+maxHalfHourClimb) {
		return phase
	}

	durations := map[astronomy.Phase]time.Duration{}
	for _, interval := range astronomy.FindLightIntervals(point, astronomy.Interval{Start: start, End: start.Add(time.Hour)}) {
		durations[interval.Phase] += interval.Duration()
	}
	golden, blue := durations[astronomy.PhaseGolden], durations[astronomy.PhaseBlue]
	switch {
	case golden+blue >= minSoftLight && golden >= blue:
		return astronomy.PhaseGolden
	case golden+blue >= minSoftLight:
		return astronomy.PhaseBlue
	case altitude > astronomy.HorizonAltitude:
		return astronomy.PhaseDay
	default:
		return astronomy.PhaseNight
	}
}

// interpolateMoonIllumination interpolates between UTC midnights, exactly as the app does for speed.
func interpolateMoonIllumination(instant time.Time) float64 {
	const day = 24 * time.Hour
	midnight := instant.Truncate(day)
	before := astronomy.ComputeMoonIllumination(midnight)
	after := astronomy.ComputeMoonIllumination(midnight.Add(day))
	return before + (after-before)*instant.Sub(midnight).Hours()/day.Hours()
}

func scoreNightSky(point geo.Point, instant time.Time, preferences Preferences) float64 {
	if preferences.NightWeight == 0 {
		return 0
	}
	const twilightSpan = astronomy.BlueAltitude - astronomy.DarknessAltitude
	darkness := idealRange{-90, astronomy.DarknessAltitude, twilightSpan}.score(astronomy.ComputeSunAltitude(point, instant))
	moon := 1.0
	if astronomy.ComputeMoonAltitude(point, instant) > astronomy.HorizonAltitude {
		limit := float64(preferences.MoonIlluminationMax)
		moon = idealRange{0, limit, 100 - limit}.score(interpolateMoonIllumination(instant))
	}
	return float64(preferences.NightWeight) / 10 * darkness * moon
}

func scoreLight(point geo.Point, start time.Time, phase astronomy.Phase, profile Profile) float64 {
	switch {
	case phase == astronomy.PhaseNight:
		return scoreNightSky(point, start.Add(time.Hour/2), profile.Preferences)
	case profile.IsAstro:
		return 0
	case phase == astronomy.PhaseDay:
		return 0.5
	default:
		return 1
	}
}
