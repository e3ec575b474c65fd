package wording

import (
	"fmt"
	"time"

	"sunslate.app/server/internal/assistant/answer"
	"sunslate.app/server/internal/assistant/question"
	"sunslate.app/server/internal/localdate"
)

var lightNames = map[question.Subject]string{
	question.SubjectDawn:       "first light",
	question.SubjectSunrise:    "sunrise",
	question.SubjectSunset:     "sunset",
	question.SubjectDusk:       "last light",
	question.SubjectGoldenHour: "golden hour",
	question.SubjectBlueHour:   "blue hour",
}

func (w *writer) formatLightTime(light answer.LightTime, day answer.LightDay) string {
	name := lightNames[light.Subject]
	if len(light.Intervals) == 0 {
		return "there's no " + name
	}
	if event := light.Intervals[0]; event.Duration() == 0 {
		return name + " is at " + w.formatEventTime(event.Start, day.Date)
	}
	ranges := make([]string, len(light.Intervals))
	for index, interval := range light.Intervals {
		ranges[index] = w.formatRange(interval)
	}
	return name + " is " + joinWords(ranges)
}

// formatLightDay returns "sunrise is at 6:25 AM and sunset is at 6:12 PM".
func (w *writer) formatLightDay(day answer.LightDay) string {
	var parts []string
	// A solar day differs from 24 hours by up to 30 seconds.
	switch daylight := day.Daylight.Round(time.Minute); {
	case daylight >= 24*time.Hour-time.Minute:
		parts = append(parts, "the sun is up all day")
	case day.Daylight == 0:
		parts = append(parts, "the sun is down all day")
	case w.Question.Mentions(question.SubjectDaylight):
		parts = append(parts, fmt.Sprintf("daylight lasts %d h %d min", int(daylight.Hours()), int(daylight.Minutes())%60))
	}
	for _, light := range day.Times {
		parts = append(parts, w.formatLightTime(light, day))
	}
	return joinWords(parts)
}

func (w *writer) writeLightTimes(times answer.LightTimes) (first, second string) {
	first = fmt.Sprintf("At %s %s, %s", w.Site.Place.Name, w.formatOnDay(times.Days[0].Date), w.formatLightDay(times.Days[0]))
	if len(times.Days) > 1 {
		second = capitalizeFirstLetter(w.formatOnDay(times.Days[1].Date)) + ", " + w.formatLightDay(times.Days[1])
	}
	return first, second
}

func (w *writer) formatMoon(night answer.Night) string {
	trend := "waning"
	if night.IsWaxing {
		trend = "waxing"
	}
	var events []string
	if !night.Moonrise.IsZero() {
		events = append(events, "rises at "+w.formatEventTime(night.Moonrise, night.Date))
	}
	if !night.Moonset.IsZero() {
		events = append(events, "sets at "+w.formatEventTime(night.Moonset, night.Date))
	}
	if len(events) == 2 && night.Moonset.Before(night.Moonrise) {
		events[0], events[1] = events[1], events[0]
	}
	return joinWords(append([]string{fmt.Sprintf("the %s moon is %.0f%% lit", trend, night.MoonIllumination)}, events...))
}

func (w *writer) formatDarkness(night answer.Night) string {
	var text string
	switch {
	case night.Darkness.Duration() == 0:
		return "the sky never gets fully dark"
	case night.Moonless.Duration() == 0:
		text = fmt.Sprintf("it's fully dark %s but never moonless", w.formatRange(night.Darkness))
	case night.Moonless.Duration() == night.Darkness.Duration():
		text = "it's dark and moonless " + w.formatRange(night.Moonless)
	default:
		text = fmt.Sprintf("it's fully dark %s and moonless %s", w.formatRange(night.Darkness), w.formatRange(night.Moonless))
	}
	if night.Cloud != nil {
		text += ", with " + w.formatExtent(*night.Cloud) + " cloud"
	}
	return text
}

func (w *writer) formatMilkyWay(night answer.Night) string {
	if night.MilkyWayCore.Duration() == 0 {
		return "the Milky Way core isn't up in full darkness"
	}
	return "the Milky Way core is up in full darkness " + w.formatRange(night.MilkyWayCore)
}

func (w *writer) formatNextMilkyWay(window answer.MilkyWayWindow) string {
	if window.Duration() == 0 {
		return "no night in the next year has the Milky Way core up for two hours of moonless darkness"
	}
	startDay := w.formatOnDay(localdate.Of(window.Start, w.zone))
	return fmt.Sprintf("the next Milky Way window is %s %s, with the core up in moonless darkness", w.formatRange(window.Interval), startDay)
}

func (w *writer) writeNextMilkyWay(window answer.MilkyWayWindow) (first, second string) {
	first = fmt.Sprintf("At %s, %s", w.Site.Place.Name, w.formatNextMilkyWay(window))
	switch {
	case window.Forecast.HasScore:
		second = fmt.Sprintf("The forecast scores it %d", window.Forecast.Score)
	case window.Duration() > 0:
		second = "There's no forecast for it yet"
	}
	return first, second
}

func (w *writer) writeNight(night answer.Night) (first, second string) {
	first, second = w.formatDarkness(night), w.formatMoon(night)
	switch {
	case night.NextMilkyWay != nil:
		first, second = w.formatMilkyWay(night), w.formatNextMilkyWay(*night.NextMilkyWay)
	case w.Question.Mentions(question.SubjectMilkyWay):
		first, second = w.formatMilkyWay(night), first
	case w.Question.Mentions(question.SubjectMoon):
		first, second = second, first
	}
	if len(w.Period) > 1 {
		first = fmt.Sprintf("stars look best %s, when %s", w.formatNight(night.Date), first)
		return fmt.Sprintf("At %s %s, %s", w.Site.Place.Name, w.formatDates(w.Period), first), capitalizeFirstLetter(second)
	}
	return capitalizeFirstLetter(w.formatScope()) + ", " + first, capitalizeFirstLetter(second)
}
