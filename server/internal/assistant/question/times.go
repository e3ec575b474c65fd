package question

import (
	"regexp"
	"slices"
	"strings"
	"time"

	"sunslate.app/server/internal/localdate"
)

// Placeholders for one date, several dates and a time of day.
const (
	dayToken  = "day_"
	daysToken = "days_"
	timeToken = "time_"
)

// timeRewrites reduce idioms to the forms that the date and clock rules read.
var timeRewrites = []rewrite{
	{compilePattern(`tonight`), "today night"},
	{compilePattern(`last night`), "yesterday night"},
	{compilePattern(`this (morning|afternoon|evening|night|am|pm)`), "today $1"},
	{compilePattern(`rest of (the|my) day`), "today"},
	{compilePattern(`(today|tomorrow|in the|` + weekdayNames + `) am`), "$1 morning"},
	{compilePattern(`(today|tomorrow|in the|` + weekdayNames + `) pm`), "$1 afternoon"},
	{compilePattern(`(early|late) (?:on |in )?(\w+) (morning|afternoon|evening)`), "$2 $1 $3"},
	{compilePattern(`(?:early|first thing) (?:on )?(tomorrow|` + weekdayNames + `)(?: morning)?`), "$1 early morning"},
	{compilePattern(`first thing(?: in the morning)?`), "early morning"},
	{compilePattern(`during the day`), "daytime"},
	{compilePattern(`(which|what|best) (morning|afternoon|evening|night)`), "$1 day $2"},
	{compilePattern(`(?:12 )?noon`), "12 pm"},
	{compilePattern(`after midnight`), "night after 12 am"},
	{compilePattern(`midnight`), "24:00"},
	{compilePattern(`half past (\d\d?)`), "$1:30"},
	{compilePattern(`quarter past (\d\d?)`), "$1:15"},
	{compilePattern(`(\d\d?) ?([0-5]\d) (am|pm)`), "$1:$2 $3"},
	{compilePattern(`at ([012]\d)([0-5]\d)`), "at $1:$2"},
	{compilePattern(`(?:at )?(\d\d?) (?:oclock|o clock|ish)`), "at $1"},
	{compilePattern(`half an hour`), "30 minute"},
	{compilePattern(`soon|shortly|in a bit`), "next 2 hour"},
}

var (
	delayPattern    = compilePattern(`in (?:about |like )?(?:a )?(\d{1,3}|an?) (?:of )?(hour|minute)|(\d{1,3}|an?) (hour|minute) from now`)
	durationPattern = compilePattern(`(?:next|within|coming)(?: (\d{1,3}|an?|the))? (?:of )?(hour|minute)`)
	nowPattern      = compilePattern(`now`)
	laterPattern    = compilePattern(`later`)
)

// mention is one phrase about time.
type mention struct {
	start, end int
	token      string
	groups     []string
}

type dateMention struct {
	mention
	rule dateRule
	// endsRange marks the second date of "Monday to Thursday".
	endsRange bool
}

type clockMention struct {
	mention
	rule clockRule
}

// timeMentions holds the phrases about time in a sentence, before they are resolved against a clock.
type timeMentions struct {
	dates                                []dateMention
	clocks                               []clockMention
	parts, delays, durations, now, later []mention
	// remainder is the sentence with a placeholder for each phrase.
	remainder string
}

// scanner finds phrases in a sentence. Each word belongs to the first phrase that takes it.
type scanner struct {
	unread string
	taken  []mention
}

func (s *scanner) extractMentions(pattern *regexp.Regexp, token string) []mention {
	var mentions []mention
	groups := pattern.FindAllStringSubmatch(s.unread, -1)
	for index, bounds := range pattern.FindAllStringIndex(s.unread, -1) {
		start, end := bounds[0], bounds[1]
		mentions = append(mentions, mention{start, end, token, groups[index]})
		s.unread = s.unread[:start] + strings.Repeat("#", end-start) + s.unread[end:]
	}
	s.taken = append(s.taken, mentions...)
	return mentions
}

func (s *scanner) buildRemainder() string {
	slices.SortFunc(s.taken, func(a, b mention) int { return b.start - a.start })
	remainder := s.unread
	for _, phrase := range s.taken {
		remainder = remainder[:phrase.start] + phrase.token + remainder[phrase.end:]
	}
	return remainder
}

func scanTimes(sentence string) timeMentions {
	sentence = applyRewrites(sentence, timeRewrites)
	phrases := scanner{unread: sentence}
	times := timeMentions{delays: phrases.extractMentions(delayPattern, timeToken), durations: phrases.extractMentions(durationPattern, timeToken)}
	for _, rule := range dateRules {
		for _, phrase := range phrases.extractMentions(rule.pattern, rule.token) {
			times.dates = append(times.dates, dateMention{mention: phrase, rule: rule})
		}
	}
	for _, rule := range clockRules {
		for _, phrase := range phrases.extractMentions(rule.pattern, timeToken) {
			times.clocks = append(times.clocks, clockMention{phrase, rule})
		}
	}
	times.parts = phrases.extractMentions(dayPartPattern, timeToken)
	times.now = phrases.extractMentions(nowPattern, timeToken)
	times.later = phrases.extractMentions(laterPattern, timeToken)
	times.remainder = phrases.buildRemainder()

	slices.SortFunc(times.clocks, func(a, b clockMention) int { return a.start - b.start })
	slices.SortFunc(times.dates, func(a, b dateMention) int { return a.start - b.start })
	for index := 1; index < len(times.dates); index++ {
		previous := times.dates[index-1]
		before, connector := sentence[:previous.start], sentence[previous.end:times.dates[index].start]
		times.dates[index].endsRange = (connector == " to " && !strings.Contains(before, "compare")) ||
			(connector == " and " && strings.HasSuffix(before, "between "))
	}
	return times
}

// parseLength reads the count and unit that delayPattern or durationPattern captured.
func (m mention) parseLength() time.Duration {
	count, unit := m.groups[1], m.groups[2]
	if unit == "" {
		count, unit = m.groups[3], m.groups[4]
	}
	if unit == "minute" {
		return time.Duration(parseCount(count)) * time.Minute
	}
	return time.Duration(parseCount(count)) * time.Hour
}

// resolveDates returns the dates of each phrase, with a range counted as one phrase.
func (t timeMentions) resolveDates(today localdate.Date) (groups [][]localdate.Date, isValid bool) {
	for _, phrase := range t.dates {
		dates := phrase.rule.resolve(phrase.groups, today)
		if len(dates) == 0 {
			return nil, false
		}
		if !phrase.endsRange {
			groups = append(groups, dates)
			continue
		}
		first, last := groups[len(groups)-1][0], dates[len(dates)-1]
		// On a Wednesday, "Monday to Thursday" ends on the Thursday after that Monday.
		if last < first {
			last = max(first, last+7)
		}
		groups[len(groups)-1] = listDates(first, last)
	}
	return groups, true
}

// resolveHours returns the clock times of the sentence, or else its parts of the day. defaultPart
// settles AM or PM when the sentence names no part.
func (t timeMentions) resolveHours(defaultPart Hours) (ranges []Hours, isValid bool) {
	var parts []Hours
	for _, phrase := range t.parts {
		parts = append(parts, dayParts[phrase.groups[0]])
	}
	if len(t.clocks) == 0 {
		return parts, true
	}
	for index, phrase := range t.clocks {
		part := defaultPart
		if len(parts) > 0 {
			part = parts[min(index, len(parts)-1)]
		}
		hours := phrase.rule.resolve(phrase.groups, part)
		if hours.From < 0 {
			return nil, false
		}
		ranges = append(ranges, hours)
	}
	return ranges, true
}
