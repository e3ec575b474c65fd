package question

import (
	"slices"
	"time"

	"sunslate.app/server/internal/localdate"
)

// previousNightEnd is the time until which "tonight" means the night under way.
const previousNightEnd = 4 * time.Hour

// FindTonight returns the date on whose evening the current or coming night begins.
func FindTonight(now time.Time) localdate.Date {
	if getTimeOfDay(now) < previousNightEnd {
		return localdate.New(now.Date()) - 1
	}
	return localdate.New(now.Date())
}

// resolve turns the phrases into a period. A follow-up takes the dates or the hours that it leaves
// out from previous.
func (t timeMentions) resolve(now time.Time, previous Period) (period Period, isValid bool) {
	today := localdate.New(now.Date())
	previousDates, previousRanges := previous.split(FindTonight(now))
	defaultPart := WholeDay
	if len(previousRanges) == 1 && previousRanges[0].Label != "" {
		defaultPart = previousRanges[0]
	}
	dateGroups, areDatesValid := t.resolveDates(today)
	ranges, areHoursValid := t.resolveHours(defaultPart)

	switch {
	case !areDatesValid || !areHoursValid:
		return nil, false
	case len(t.delays) > 0:
		return Period{NewSlot(now.Add(t.delays[0].parseLength()), 0, "")}, true
	case len(t.durations) > 0:
		return Period{NewSlot(now, t.durations[0].parseLength(), "")}, true
	case len(dateGroups) == 0 && len(ranges) == 0:
		return t.resolveUndated(now, previous), true
	case len(dateGroups) == 0 && len(previousDates) == 0:
		period = t.findNextOccurrence(ranges, now)
	case len(dateGroups) == 0:
		period = combineSlots(previousDates, ranges)
	case len(ranges) == 0:
		period = combineSlots(slices.Concat(dateGroups...), previousRanges)
	case len(ranges) == len(dateGroups):
		// "Saturday morning or Sunday evening" pairs each date with its own hours.
		for index, dates := range dateGroups {
			period = append(period, combineSlots(dates, ranges[index:index+1])...)
		}
	default:
		period = combineSlots(slices.Concat(dateGroups...), ranges)
	}
	if len(period) == 1 && period[0] == (Slot{today, Night}) {
		period[0].Date = FindTonight(now)
	}
	return period.normalize(), true
}

// resolveUndated handles a sentence with neither a date nor a time of day.
func (t timeMentions) resolveUndated(now time.Time, previous Period) Period {
	switch {
	case len(t.later) > 0:
		return NewPeriod(localdate.New(now.Date()), 1, WholeDay)
	case len(t.now) > 0 || (len(previous) > 0 && previous[0].Label == LabelNow):
		return NewCurrentPeriod(now)
	default:
		return slices.DeleteFunc(slices.Clone(previous), func(slot Slot) bool { return slot.Date < FindTonight(now) })
	}
}

// findNextOccurrence dates hours that come without a date: today, or tomorrow once they are over.
func (t timeMentions) findNextOccurrence(ranges []Hours, now time.Time) Period {
	today := localdate.New(now.Date())
	last := ranges[len(ranges)-1]
	if last.To > getTimeOfDay(now) || (last.IsMoment() && last.To >= getTimeOfDay(now).Truncate(time.Hour)) {
		return combineSlots([]localdate.Date{today}, ranges)
	}
	// In the afternoon, "at 9" is this evening.
	if len(t.clocks) == 1 && len(t.parts) == 0 && last.IsMoment() {
		digits, meridiem := t.clocks[0].groups[1], t.clocks[0].groups[2]
		if evening := last.From + halfDay; meridiem == "" && isTwelveHour(digits) && evening < fullDay && evening > getTimeOfDay(now) {
			return Period{{today, Hours{From: evening, To: evening}}}
		}
	}
	return combineSlots([]localdate.Date{today + 1}, ranges)
}

// split returns the dates of p from earliest on, and its distinct hours, which default to WholeDay.
func (p Period) split(earliest localdate.Date) (dates []localdate.Date, ranges []Hours) {
	for _, slot := range p {
		if slot.Label == LabelNow || slot.Date < earliest {
			continue
		}
		dates = append(dates, slot.Date)
		if !slices.Contains(ranges, slot.Hours) {
			ranges = append(ranges, slot.Hours)
		}
	}
	if len(ranges) == 0 {
		ranges = []Hours{WholeDay}
	}
	return slices.Compact(dates), ranges
}
