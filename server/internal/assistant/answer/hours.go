package answer

import (
	"slices"
	"time"

	"sunslate.app/server/internal/assistant/question"
	"sunslate.app/server/internal/astronomy"
	"sunslate.app/server/internal/scoring"
)

// anchorMargin is how far "at sunset" reaches either side of the sunset.
const anchorMargin = time.Hour

// LongRange is the finding for a period beyond day 15, which has a score and no detail.
type LongRange struct {
	Score int
}

// ListAnchors returns the events, sunrise or sunset, to which a question such as "wind at sunset"
// narrows its period.
func (a *Answer) ListAnchors() []question.Subject {
	q := a.Question
	if q.Intent == question.LightTimes || q.Intent == question.NightSky || q.Intent == question.ShootStatus || q.IsAboutShoot {
		return nil
	}
	var anchors []question.Subject
	if q.Mentions(question.SubjectSunrise, question.SubjectDawn) {
		anchors = append(anchors, question.SubjectSunrise)
	}
	if q.Mentions(question.SubjectSunset, question.SubjectDusk) {
		anchors = append(anchors, question.SubjectSunset)
	}
	if anchors == nil && q.Mentions(question.SubjectGoldenHour, question.SubjectBlueHour, question.SubjectTwilight) {
		return selectHalfDays(a.Period, question.SubjectSunrise, question.SubjectSunset)
	}
	return anchors
}

// selectHalfDays returns morning, evening or both, according to the hours of period.
func selectHalfDays[T any](period question.Period, morning, evening T) []T {
	switch {
	case len(period) > 0 && period[0].From >= 12*time.Hour:
		return []T{evening}
	case len(period) > 0 && period[0].To <= 12*time.Hour:
		return []T{morning}
	default:
		return []T{morning, evening}
	}
}

func (a *Answer) findNextAnchoredDay() question.Period {
	today := question.NewPeriod(a.Site.getToday(), 1, question.WholeDay)
	if len(a.collectHours(a.Site, today)) > 0 {
		return today
	}
	return question.NewPeriod(a.Site.getToday()+1, 1, question.WholeDay)
}

func scoreAroundAnchors(site Site, slot question.Slot, anchors []question.Subject) []scoring.Hour {
	var hours []scoring.Hour
	for _, anchor := range anchors {
		for _, event := range findLightTime(site, slot.Date, anchor) {
			for _, hour := range site.ScoreHours(event.Start.Add(-anchorMargin), event.Start.Add(anchorMargin)) {
				// On a very short day, the hours around sunrise and sunset overlap.
				if len(hours) == 0 || hour.Start.After(hours[len(hours)-1].Start) {
					hours = append(hours, hour)
				}
			}
		}
	}
	return hours
}

// scoreWholeDay returns the hours that Home lists for the date of slot.
func (a *Answer) scoreWholeDay(site Site, slot question.Slot) []scoring.Hour {
	weatherIntents := []question.Intent{question.Rain, question.Wind, question.Cloud, question.Temperature}
	if slices.Contains(weatherIntents, a.Question.Intent) {
		site.Profile.IsAstro = false // Weather is reported by calendar day, also for astro.
	}
	if site.Profile.IsAstro && slot.Date == site.getToday() {
		lastNight := site.ScoreDay(slot.Date - 1)
		if slices.ContainsFunc(lastNight, func(hour scoring.Hour) bool { return hour.Phase == astronomy.PhaseNight }) {
			return lastNight
		}
	}
	return site.ScoreDay(slot.Date)
}

// scoreSlot returns the hours of slot that are not over.
func (a *Answer) scoreSlot(site Site, slot question.Slot) []scoring.Hour {
	var hours []scoring.Hour
	start, end := slot.Bounds(site.Zone)
	switch anchors := a.ListAnchors(); {
	case slot.IsMoment():
		hours = site.ScoreHours(start, start.Add(time.Minute))
	case len(anchors) > 0:
		hours = scoreAroundAnchors(site, slot, anchors)
	case slot.Hours == question.WholeDay:
		hours = a.scoreWholeDay(site, slot)
	default:
		hours = site.ScoreHours(start, end)
	}
	return slices.DeleteFunc(hours, func(hour scoring.Hour) bool { return !hour.End.After(site.Now) })
}

func (a *Answer) collectHours(site Site, period question.Period) []scoring.Hour {
	var hours []scoring.Hour
	for _, slot := range period {
		hours = append(hours, a.scoreSlot(site, slot)...)
	}
	return hours
}

// trimToForecast drops the slots that are over or beyond day 15. When none would be left, it keeps
// them and returns the finding that says why.
func (a *Answer) trimToForecast() Finding {
	covered := slices.DeleteFunc(slices.Clone(a.Period), func(slot question.Slot) bool {
		hours := a.scoreSlot(a.Site, slot)
		return len(hours) == 0 || hours[0].IsLowConfidence
	})
	if len(covered) > 0 {
		a.Period = covered
		return nil
	}
	if peak, found := scoring.FindPeakHour(a.collectHours(a.Site, a.Period)); found {
		return LongRange{Score: peak.Score}
	}
	if a.Period[0].Date <= a.Site.getToday() {
		return InThePast
	}
	return BeyondForecast
}

// mergeMatchingHours merges the consecutive hours that satisfy condition into intervals.
func mergeMatchingHours(hours []scoring.Hour, condition func(scoring.Hour) bool) []astronomy.Interval {
	var intervals []astronomy.Interval
	for _, hour := range hours {
		if !condition(hour) {
			continue
		}
		if last := len(intervals) - 1; last >= 0 && intervals[last].End.Equal(hour.Start) {
			intervals[last].End = hour.End
		} else {
			intervals = append(intervals, hour.Interval)
		}
	}
	return intervals
}
