package scoring

import (
	"slices"
	"sort"
	"time"

	"sunslate.app/server/internal/astronomy"
	"sunslate.app/server/internal/geo"
	"sunslate.app/server/internal/localdate"
	"sunslate.app/server/internal/weather"
)

// ConfidentDayCount is the number of days, today included, that offer windows and shoot scores.
const ConfidentDayCount = 15

// Scorer scores the forecast of one place for one profile. It computes only the hours asked for.
type Scorer struct {
	Point geo.Point
	Zone  *time.Location
	// Forecast is in time order.
	Forecast []weather.Hour
	Profile  Profile
	// Now decides which hours are past and where day 15 ends.
	Now time.Time
}

// RangeScore rates an arbitrary time range, such as a shoot.
type RangeScore struct {
	// Score and Subscores are time-weighted means. They are 0, and HasScore is false, when any part
	// of the range has no score, is beyond day 15 or is outside the forecast.
	Score     int
	HasScore  bool
	Subscores Subscores
	// Warnings has every warning within the range, the most disruptive first. It is never nil.
	Warnings []Factor
	// Hours are the hours behind Score, and nil without one.
	Hours []Hour
}

// GetDayBounds returns date from midnight to midnight, or from noon to noon for astro.
func (s Scorer) GetDayBounds(date localdate.Date) astronomy.Interval {
	var timeOfDay time.Duration
	if s.Profile.IsAstro {
		timeOfDay = 12 * time.Hour
	}
	return astronomy.Interval{Start: date.At(timeOfDay, s.Zone), End: (date + 1).At(timeOfDay, s.Zone)}
}

// ScoreHours scores the forecast hours that overlap [start, end).
func (s Scorer) ScoreHours(start, end time.Time) []Hour {
	confidenceEnd := s.GetDayBounds(localdate.Of(s.Now, s.Zone) + ConfidentDayCount).Start
	firstIndex := sort.Search(len(s.Forecast), func(index int) bool {
		return s.Forecast[index].Time.Add(time.Hour).After(start)
	})
	var hours []Hour
	for _, forecast := range s.Forecast[firstIndex:] {
		if !forecast.Time.Before(end) {
			break
		}
		hour := scoreHour(s.Point, s.Zone, forecast, s.Profile)
		hour.IsLowConfidence = forecast.Spread != nil || !forecast.Time.Before(confidenceEnd)
		hours = append(hours, hour)
	}
	return hours
}

// ScoreDay scores the remaining hours that start within GetDayBounds(date).
func (s Scorer) ScoreDay(date localdate.Date) []Hour {
	day := s.GetDayBounds(date)
	return slices.DeleteFunc(s.ScoreHours(day.Start, day.End), func(hour Hour) bool {
		return hour.Start.Before(day.Start) || !hour.End.After(s.Now)
	})
}

// ScoreRange rates [start, end).
func (s Scorer) ScoreRange(start, end time.Time) RangeScore {
	interval := astronomy.Interval{Start: start, End: end}
	hours := slices.DeleteFunc(s.ScoreHours(start, end), func(hour Hour) bool { return hour.IsLowConfidence })

	var score float64
	var subscores Subscores
	var scoredDuration time.Duration
	for _, hour := range hours {
		if !hour.HasScore {
			continue
		}
		overlap := hour.Overlap(interval)
		share := overlap.Seconds() / interval.Duration().Seconds()
		scoredDuration += overlap
		score += share * float64(hour.Score)
		subscores.Light += share * hour.Subscores.Light
		subscores.Cloud += share * hour.Subscores.Cloud
		subscores.Rain += share * hour.Subscores.Rain
		subscores.Wind += share * hour.Subscores.Wind
		subscores.Temp += share * hour.Subscores.Temp
	}
	if scoredDuration == 0 || scoredDuration != interval.Duration() {
		return RangeScore{Warnings: collectWarnings(hours)}
	}
	return RangeScore{Score: roundScore(score), HasScore: true, Subscores: subscores, Warnings: collectWarnings(hours), Hours: hours}
}

func collectWarnings(hours []Hour) []Factor {
	return slices.DeleteFunc(slices.Clone(warningOrder), func(warning Factor) bool {
		return !slices.ContainsFunc(hours, func(hour Hour) bool { return slices.Contains(hour.Warnings, warning) })
	})
}
