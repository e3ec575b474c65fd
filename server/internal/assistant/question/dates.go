package question

import (
	"regexp"
	"slices"
	"strconv"
	"strings"
	"time"

	"sunslate.app/server/internal/localdate"
)

const (
	weekdayNames = `monday|tuesday|wednesday|thursday|friday|saturday|sunday`
	monthNames   = `january|february|march|april|may|june|july|august|september|october|november|december`
	// optionalWeekday absorbs the redundant weekday of "Saturday 14 March".
	optionalWeekday = `(?:(?:` + weekdayNames + `) )?`
	dayOfMonth      = `(?:the )?(\d\d?)(?: (?:st|nd|rd|th))?`
	optionalYear    = `(?: (20\d\d))?`
)

// dateRule reads one way to write dates. resolve returns nil for a date that does not exist.
type dateRule struct {
	pattern *regexp.Regexp
	token   string
	resolve func(groups []string, today localdate.Date) []localdate.Date
}

// dateRules are tried in order, so a longer phrase comes before the phrases within it.
var dateRules = []dateRule{
	{compilePattern(`(\d{4})/(\d\d?)/(\d\d?)`), dayToken, func(g []string, today localdate.Date) []localdate.Date {
		return findCalendarDate(parseCount(g[3]), time.Month(parseCount(g[2])), g[1], today)
	}},
	{compilePattern(optionalWeekday + `(\d\d?)/(\d\d?)(?:/(?:20)?(\d\d))?`), dayToken, resolveNumericDate},
	{compilePattern(dayOfMonth + ` to ` + dayOfMonth + ` (?:of )?(` + monthNames + `)`), daysToken, func(g []string, today localdate.Date) []localdate.Date {
		return listDaysOfMonth(g[1], g[2], g[3], today)
	}},
	{compilePattern(`(` + monthNames + `) ` + dayOfMonth + ` to ` + dayOfMonth), daysToken, func(g []string, today localdate.Date) []localdate.Date {
		return listDaysOfMonth(g[2], g[3], g[1], today)
	}},
	{compilePattern(optionalWeekday + dayOfMonth + ` (?:of )?(` + monthNames + `)` + optionalYear), dayToken, func(g []string, today localdate.Date) []localdate.Date {
		return findCalendarDate(parseCount(g[1]), parseMonth(g[2]), g[3], today)
	}},
	{compilePattern(optionalWeekday + `(` + monthNames + `) ` + dayOfMonth + optionalYear), dayToken, func(g []string, today localdate.Date) []localdate.Date {
		return findCalendarDate(parseCount(g[2]), parseMonth(g[1]), g[3], today)
	}},
	{compilePattern(optionalWeekday + `(?:the )?(\d\d?) (?:st|nd|rd|th)`), dayToken, resolveOrdinal},
	{compilePattern(`(?:the )?day after tomorrow`), dayToken, newOffsetResolver(2)},
	{compilePattern(`(?:a|1) week (?:from|on) (today|tomorrow|` + weekdayNames + `)`), dayToken, func(g []string, today localdate.Date) []localdate.Date {
		return []localdate.Date{findNamedDay(g[1], today) + 7}
	}},
	{compilePattern(`in (?:about )?(?:a )?(\d{1,3}|a) (?:of )?(day|week|fortnight)s?(?: time)?`), dayToken, resolveDistance},
	{compilePattern(`(\d{1,3}|a) (day|week|fortnight)s? (?:from (?:now|today)|out|ahead)`), dayToken, resolveDistance},
	{compilePattern(`(?:(?:next|coming) )?(\d{1,3}) (?:of )?(day|night|week)s?`), daysToken, func(g []string, today localdate.Date) []localdate.Date {
		return listDates(today, resolveDistance(g, today)[0]-1)
	}},
	{compilePattern(`(?:coming|next|planned) days|(?:week|days) ahead|(?:the next|coming) week`), daysToken, func(_ []string, today localdate.Date) []localdate.Date {
		return listDates(today, today+6)
	}},
	{compilePattern(`next (?:week (?:on )?)?(` + weekdayNames + `)|(` + weekdayNames + `) (?:of )?next week`), dayToken, func(g []string, today localdate.Date) []localdate.Date {
		return []localdate.Date{findNamedDay(g[1]+g[2], findMonday(today)+7)}
	}},
	{compilePattern(`last (` + weekdayNames + `)`), dayToken, func(g []string, today localdate.Date) []localdate.Date {
		return []localdate.Date{findNamedDay(g[1], today-7)}
	}},
	{compilePattern(`(?:this )?(?:coming )?(today|tomorrow|` + weekdayNames + `)(?: this week(?:end)?)?`), dayToken, func(g []string, today localdate.Date) []localdate.Date {
		return []localdate.Date{findNamedDay(g[1], today)}
	}},
	{compilePattern(`yesterday`), dayToken, newOffsetResolver(-1)},
	{compilePattern(`(?:(this|next|last|the) )?(weekend|weeks?)( after next| after$)?`), daysToken, resolveWeek},
	{compilePattern(`(this|next|the) month`), daysToken, func(g []string, today localdate.Date) []localdate.Date {
		if g[1] == "next" {
			return listMonth(today.UTC().Month()%12+1, today)
		}
		return listMonth(today.UTC().Month(), today)
	}},
	{compilePattern(`(?:in|for|during|this|next|of|early|late|mid) (` + monthNames + `)`), daysToken, func(g []string, today localdate.Date) []localdate.Date {
		return listMonth(parseMonth(g[1]), today)
	}},
}

// parseCount reads digits. The only other text that the patterns capture is "a" or "an".
func parseCount(text string) int {
	count, err := strconv.Atoi(text)
	if err != nil {
		return 1
	}
	return count
}

func parseMonth(name string) time.Month {
	return time.Month(slices.Index(strings.Split(monthNames, "|"), name) + 1)
}

func newOffsetResolver(dayCount localdate.Date) func([]string, localdate.Date) []localdate.Date {
	return func(_ []string, today localdate.Date) []localdate.Date { return []localdate.Date{today + dayCount} }
}

func findMonday(date localdate.Date) localdate.Date {
	return date - localdate.Date(date.UTC().Weekday()+6)%7
}

// findNamedDay returns the first date on or after today that name can mean.
func findNamedDay(name string, today localdate.Date) localdate.Date {
	switch name {
	case "today":
		return today
	case "tomorrow":
		return today + 1
	default:
		date := findMonday(today) + localdate.Date(slices.Index(strings.Split(weekdayNames, "|"), name))
		return today + (date-today+7)%7
	}
}

// findCalendarDate returns the date in year, or its next occurrence when year is empty.
func findCalendarDate(day int, month time.Month, year string, today localdate.Date) []localdate.Date {
	date := localdate.New(today.UTC().Year(), month, day)
	if year != "" {
		date = localdate.New(parseCount(year), month, day)
	} else if date < today {
		date = localdate.New(today.UTC().Year()+1, month, day)
	}
	if date.UTC().Day() != day || date.UTC().Month() != month {
		return nil
	}
	return []localdate.Date{date}
}

// resolveNumericDate reads 3/4 as whichever of March 4 and 3 April comes first.
func resolveNumericDate(groups []string, today localdate.Date) []localdate.Date {
	first, second, year := parseCount(groups[1]), parseCount(groups[2]), groups[3]
	if year != "" {
		year = "20" + year
	}
	readings := slices.Concat(findCalendarDate(first, time.Month(second), year, today), findCalendarDate(second, time.Month(first), year, today))
	slices.Sort(readings)
	return readings[:min(1, len(readings))]
}

func resolveOrdinal(groups []string, today localdate.Date) []localdate.Date {
	for _, date := range listDates(today, today+maxSlotCount) {
		if date.UTC().Day() == parseCount(groups[1]) {
			return []localdate.Date{date}
		}
	}
	return nil
}

func resolveDistance(groups []string, today localdate.Date) []localdate.Date {
	daysPerUnit := map[string]int{"day": 1, "night": 1, "week": 7, "fortnight": 14}
	return []localdate.Date{today + localdate.Date(parseCount(groups[1])*daysPerUnit[groups[2]])}
}

// resolveWeek reads a week, which runs from Monday to Sunday, or its weekend. On a Saturday or
// Sunday, the current week means the next seven days.
func resolveWeek(groups []string, today localdate.Date) []localdate.Date {
	weekOffsets := map[string]localdate.Date{"last": -1, "next": 1, " after": 1, " after next": 2}
	monday := findMonday(today) + 7*(weekOffsets[groups[1]]+weekOffsets[groups[3]])
	first, sunday := monday, monday+6
	if groups[2] == "weekend" {
		first = sunday - 1
	} else if today == sunday-1 || today == sunday {
		return listDates(today, today+6)
	}
	if sunday >= today {
		first = max(first, today)
	}
	return listDates(first, sunday)
}

// listMonth returns the remaining dates of the next occurrence of month.
func listMonth(month time.Month, today localdate.Date) []localdate.Date {
	year := today.UTC().Year()
	if month < today.UTC().Month() {
		year++
	}
	return listDates(max(today, localdate.New(year, month, 1)), localdate.New(year, month+1, 0))
}

func listDaysOfMonth(firstDay, lastDay, month string, today localdate.Date) []localdate.Date {
	return slices.DeleteFunc(listMonth(parseMonth(month), today), func(date localdate.Date) bool {
		return date.UTC().Day() < parseCount(firstDay) || date.UTC().Day() > parseCount(lastDay)
	})
}
