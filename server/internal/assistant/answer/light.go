package answer

import (
	"slices"
	"time"

	"sunslate.app/server/internal/assistant/question"
	"sunslate.app/server/internal/astronomy"
	"sunslate.app/server/internal/localdate"
)

// LightTime is when one event or phase occurs on a date. An event's interval has no length.
type LightTime struct {
	Subject   question.Subject
	Intervals []astronomy.Interval
}

// LightDay has the light times of one date.
type LightDay struct {
	Date  localdate.Date
	Times []LightTime
	// Daylight is how long the sun is up.
	Daylight time.Duration
}

// LightTimes answers a question about the sun, for one date or the two ends of a period.
type LightTimes struct {
	Days []LightDay
}

var sunEvents = map[question.Subject]struct {
	altitude float64
	isRising bool
}{
	question.SubjectDawn:    {astronomy.BlueAltitude, true},
	question.SubjectSunrise: {astronomy.HorizonAltitude, true},
	question.SubjectSunset:  {astronomy.HorizonAltitude, false},
	question.SubjectDusk:    {astronomy.BlueAltitude, false},
}

var lightPhases = map[question.Subject]astronomy.Phase{
	question.SubjectGoldenHour: astronomy.PhaseGolden,
	question.SubjectBlueHour:   astronomy.PhaseBlue,
}

func findLightTime(site Site, date localdate.Date, subject question.Subject) []astronomy.Interval {
	day := astronomy.FindSolarDay(site.Point, date, site.Zone)
	var intervals []astronomy.Interval
	if crossing, isEvent := sunEvents[subject]; isEvent {
		for _, event := range astronomy.FindSunEvents(site.Point, day, crossing.altitude) {
			if event.IsRising == crossing.isRising {
				intervals = append(intervals, astronomy.Interval{Start: event.Time, End: event.Time})
			}
		}
		return intervals
	}
	for _, interval := range astronomy.FindLightIntervals(site.Point, day) {
		if interval.Phase == lightPhases[subject] {
			intervals = append(intervals, interval.Interval)
		}
	}
	return intervals
}

// listLightSubjects returns the events and phases that q names.
func listLightSubjects(q question.Question) []question.Subject {
	subjects := slices.DeleteFunc(slices.Clone(q.Subjects), func(subject question.Subject) bool {
		_, isEvent := sunEvents[subject]
		return !isEvent && lightPhases[subject] == ""
	})
	if len(subjects) == 0 && q.Mentions(question.SubjectTwilight) {
		return selectHalfDays(q.Period, question.SubjectDawn, question.SubjectDusk)
	}
	return subjects
}

// describeLightDay keeps the morning's or the evening's phase alone when slot names that half.
func describeLightDay(site Site, slot question.Slot, subjects []question.Subject) LightDay {
	day := LightDay{Date: slot.Date}
	for _, subject := range subjects {
		intervals := findLightTime(site, slot.Date, subject)
		if len(intervals) == 2 {
			intervals = selectHalfDays(question.Period{slot}, intervals[0], intervals[1])
		}
		day.Times = append(day.Times, LightTime{subject, intervals})
	}
	isSunUp := func(instant time.Time) bool {
		return astronomy.ComputeSunAltitude(site.Point, instant) > astronomy.HorizonAltitude
	}
	for _, interval := range astronomy.FindIntervals(astronomy.FindSolarDay(site.Point, slot.Date, site.Zone), isSunUp) {
		day.Daylight += interval.Duration()
	}
	return day
}

func (d LightDay) isOver(now time.Time) bool {
	return !slices.ContainsFunc(d.Times, func(light LightTime) bool {
		return len(light.Intervals) == 0 || light.Intervals[len(light.Intervals)-1].End.After(now)
	})
}

func (a *Answer) findLightTimes() LightTimes {
	subjects := listLightSubjects(a.Question)
	if len(subjects) == 0 {
		subjects = []question.Subject{question.SubjectSunrise, question.SubjectSunset}
	}
	first, last := a.Period[0], a.Period[len(a.Period)-1]
	// The sunrise of "tonight" is the one that ends it.
	if first.Hours == question.Night && !slices.ContainsFunc(subjects, func(subject question.Subject) bool { return !sunEvents[subject].isRising }) {
		first.Date, last.Date = first.Date+1, last.Date+1
	}
	days := []LightDay{describeLightDay(a.Site, first, subjects)}
	// Asked without a date after it has passed, "when is sunrise?" also gets tomorrow's.
	if len(a.Question.Period) == 0 && days[0].isOver(a.Site.Now) {
		last.Date++
	}
	if last.Date != first.Date {
		days = append(days, describeLightDay(a.Site, last, subjects))
	}
	return LightTimes{days}
}
