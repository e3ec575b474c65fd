package question

import (
	"cmp"
	"regexp"
	"strings"
	"time"
)

const (
	halfDay = 12 * time.Hour
	// clockTime captures the digits and, when present, "am" or "pm".
	clockTime = `(\d\d?(?::\d\d)?)(?: (am|pm))?`
)

var dayParts = map[string]Hours{
	"early morning":   {4 * time.Hour, 8 * time.Hour, "early morning"},
	"morning":         {4 * time.Hour, 12 * time.Hour, "morning"},
	"late morning":    {9 * time.Hour, 12 * time.Hour, "late morning"},
	"midday":          {11 * time.Hour, 14 * time.Hour, ""},
	"early afternoon": {12 * time.Hour, 15 * time.Hour, "early afternoon"},
	"afternoon":       {12 * time.Hour, 17 * time.Hour, "afternoon"},
	"late afternoon":  {15 * time.Hour, 18 * time.Hour, "late afternoon"},
	"early evening":   {16 * time.Hour, 19 * time.Hour, "early evening"},
	"evening":         {16 * time.Hour, 22 * time.Hour, "evening"},
	"late evening":    {20 * time.Hour, 24 * time.Hour, "late evening"},
	"daytime":         {6 * time.Hour, 18 * time.Hour, ""},
	"night":           Night,
}

var dayPartPattern = compilePattern(`(?:(?:early|late) )?(?:morning|afternoon|evening)|midday|daytime|night`)

// clockRule reads one way to write clock times. part is the part of the day that the message
// names, or WholeDay. resolve returns a negative time for one that does not exist.
type clockRule struct {
	pattern *regexp.Regexp
	resolve func(groups []string, part Hours) Hours
}

var clockRules = []clockRule{
	{compilePattern(`between ` + clockTime + ` and ` + clockTime), resolveClockRange},
	{compilePattern(`(?:from )?((?:[01]?\d|2[0-4])(?::\d\d)?)(?: (am|pm))? to ` + clockTime), resolveClockRange},
	{compilePattern(`after ` + clockTime), func(g []string, part Hours) Hours {
		from := parseClockTime(g[1], g[2], part)
		return Hours{From: from, To: max(part.To, from+time.Hour)}
	}},
	{compilePattern(`before ` + clockTime), func(g []string, part Hours) Hours {
		to := cmp.Or(parseClockTime(g[1], g[2], part), fullDay)
		return Hours{From: min(part.From, to), To: to}
	}},
	{compilePattern(`(\d\d?(?::\d\d)?) (am|pm)`), resolveMoment},
	{compilePattern(`(\d\d?:\d\d)()`), resolveMoment},
	// Larger numbers are scores, as in "why is it at 45".
	{compilePattern(`(?:at|around|about|by) ([01]?\d|2[0-4])()`), resolveMoment},
}

func resolveMoment(groups []string, part Hours) Hours {
	moment := parseClockTime(groups[1], groups[2], part)
	return Hours{From: moment, To: moment}
}

func resolveClockRange(groups []string, part Hours) Hours {
	from := parseClockTime(groups[1], cmp.Or(groups[2], groups[4]), part)
	to := parseClockTime(groups[3], groups[4], part)
	if from < 0 || to < 0 {
		return Hours{From: -1}
	}
	// The start of "10 to 2 pm" is in the morning.
	if groups[2] == "" && groups[4] == "pm" && from > to {
		from -= halfDay
	}
	step := fullDay
	if groups[4] == "" && isTwelveHour(groups[3]) {
		step, to = halfDay, to%halfDay
	}
	for to <= from {
		to += step
	}
	return Hours{From: from, To: to}
}

// isTwelveHour reports whether digits could be either AM or PM, unlike "17" and "05:30".
func isTwelveHour(digits string) bool {
	hour, _, _ := strings.Cut(digits, ":")
	return hour[0] != '0' && parseCount(hour) <= 12
}

// parseClockTime returns the time since midnight, or -1 for a time that does not exist. Without a
// meridiem or a part of the day, 1 to 7 are PM and 8 to 11 are AM.
func parseClockTime(digits, meridiem string, part Hours) time.Duration {
	hourText, minuteText, _ := strings.Cut(digits, ":")
	hour, minute := parseCount(hourText), parseCount(cmp.Or(minuteText, "0"))
	if hour > 24 || minute > 59 {
		return -1
	}
	clock := time.Duration(hour)*time.Hour + time.Duration(minute)*time.Minute
	if hour <= 12 && (meridiem != "" || isTwelveHour(digits)) {
		clock %= halfDay
		if meridiem == "pm" || (meridiem == "" && isAfternoon(clock, part)) {
			clock += halfDay
		}
	}
	if part == Night && clock < halfDay {
		clock += fullDay
	}
	return clock
}

// isAfternoon decides whether clock, a time under 12 hours, is PM.
func isAfternoon(clock time.Duration, part Hours) bool {
	switch {
	case part == Night:
		return clock >= 5*time.Hour
	case part.To <= halfDay:
		return false
	default:
		return part.From >= halfDay || clock < 8*time.Hour
	}
}
