package wording

import (
	"fmt"
	"slices"
	"strings"
	"time"

	"sunslate.app/server/internal/assistant/question"
	"sunslate.app/server/internal/astronomy"
	"sunslate.app/server/internal/localdate"
)

// yearlessDayCount is how far from today a date is still written without its year.
const yearlessDayCount = 180

// calendar writes times and dates in a place's zone, in the formats of the app's screens.
type calendar struct {
	zone     *time.Location
	today    localdate.Date
	is24Hour bool
}

func (c calendar) localize(instant time.Time) time.Time {
	return instant.Round(time.Minute).In(c.zone)
}

// formatTime returns "6:37 PM" or "18:37".
func (c calendar) formatTime(instant time.Time) string {
	if c.is24Hour {
		return c.localize(instant).Format("15:04")
	}
	return c.localize(instant).Format("3:04 PM")
}

// formatHour returns "4 PM", "4:30 PM" or "16:00".
func (c calendar) formatHour(instant time.Time) string {
	return strings.Replace(c.formatTime(instant), ":00 ", " ", 1)
}

// formatRange returns "4 – 7 PM", "11 AM – 1 PM", "6:02 – 7:00 PM" or "16:00 – 19:00".
func (c calendar) formatRange(interval astronomy.Interval) string {
	format := c.formatTime
	if c.localize(interval.Start).Minute() == 0 && c.localize(interval.End).Minute() == 0 {
		format = c.formatHour
	}
	start, end := format(interval.Start), format(interval.End)
	if !c.is24Hour && interval.Duration() < 12*time.Hour {
		start = strings.TrimSuffix(start, c.localize(interval.End).Format(" PM"))
	}
	return start + " – " + end
}

// formatEventTime marks an event that is listed under date but falls on the day before or after.
func (c calendar) formatEventTime(instant time.Time, date localdate.Date) string {
	suffixes := map[localdate.Date]string{-1: " (−1 day)", 1: " (+1 day)"}
	return c.formatTime(instant) + suffixes[localdate.Of(c.localize(instant), c.zone)-date]
}

// formatDay returns "today", "tomorrow" or "Sat, Mar 13".
func (c calendar) formatDay(date localdate.Date) string {
	if name, isRelative := (map[localdate.Date]string{-1: "yesterday", 0: "today", 1: "tomorrow"})[date-c.today]; isRelative {
		return name
	}
	if max(date-c.today, c.today-date) > yearlessDayCount {
		return date.UTC().Format("Mon, Jan 2, 2006")
	}
	return date.UTC().Format("Mon, Jan 2")
}

// formatOnDay returns "today", "tomorrow" or "on Sat, Mar 13".
func (c calendar) formatOnDay(date localdate.Date) string {
	if max(date-c.today, c.today-date) <= 1 {
		return c.formatDay(date)
	}
	return "on " + c.formatDay(date)
}

// formatDatedRange returns "4 – 7 PM tomorrow".
func (c calendar) formatDatedRange(interval astronomy.Interval) string {
	startDay := c.formatOnDay(localdate.Of(interval.Start, c.zone))
	if interval.Duration() < 24*time.Hour {
		return c.formatRange(interval) + " " + startDay
	}
	endDay := c.formatOnDay(localdate.Of(interval.End, c.zone))
	return fmt.Sprintf("%s %s to %s %s", c.formatHour(interval.Start), startDay, c.formatHour(interval.End), endDay)
}

func (c calendar) formatNight(date localdate.Date) string {
	return c.formatSlot(question.Slot{Date: date, Hours: question.Night})
}

// formatClockHours returns "at 5 PM" or "from 2 PM to 5 PM".
func (c calendar) formatClockHours(slot question.Slot) string {
	start, end := slot.Bounds(c.zone)
	if slot.IsMoment() {
		return "at " + c.formatHour(start)
	}
	return "from " + c.formatHour(start) + " to " + c.formatHour(end)
}

func (c calendar) formatSlot(slot question.Slot) string {
	start, end := slot.Bounds(c.zone)
	switch {
	case slot.Label == question.LabelNow:
		return "right now"
	case slot.Hours == question.WholeDay:
		return c.formatOnDay(slot.Date)
	case slot.To-slot.From >= 24*time.Hour:
		return "from " + c.formatDatedRange(astronomy.Interval{Start: start, End: end})
	case slot.Label == "":
		return c.formatOnDay(localdate.Of(start, c.zone)) + " " + c.formatClockHours(slot)
	case slot.Date == c.today && slot.Label == question.LabelNight:
		return "tonight"
	case slot.Date == c.today:
		return "this " + slot.Label
	case slot.Date == c.today+1:
		return "tomorrow " + slot.Label
	default:
		return fmt.Sprintf("on the %s of %s", slot.Label, slot.Date.UTC().Format("Mon, Jan 2"))
	}
}

// formatDates names the dates of period without its hours.
func (c calendar) formatDates(period question.Period) string {
	days := make([]string, len(period))
	for index, slot := range period {
		days[index] = c.formatOnDay(slot.Date)
	}
	days = slices.Compact(days)
	first, last := period[0].Date, period[len(period)-1].Date
	if len(days) > 2 && int(last-first) == len(days)-1 {
		return "from " + c.formatDay(first) + " to " + c.formatDay(last)
	}
	return strings.ReplaceAll(joinWords(days), " on ", " ")
}

func (c calendar) formatPeriod(period question.Period) string {
	first := period[0]
	hasMixedHours := slices.ContainsFunc(period, func(slot question.Slot) bool { return slot.Hours != first.Hours })
	switch {
	case len(period) == 1:
		return c.formatSlot(first)
	case hasMixedHours && len(period) == 2:
		return c.formatSlot(first) + " and " + c.formatSlot(period[1])
	case hasMixedHours:
		return c.formatDates(period) + " at those times"
	case first.Hours == question.WholeDay:
		return c.formatDates(period)
	case first.Label == "":
		return c.formatDates(period) + " " + c.formatClockHours(first)
	default:
		return c.formatDates(period) + " (" + first.Label + "s)"
	}
}
