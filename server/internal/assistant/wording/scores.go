package wording

import (
	"fmt"
	"slices"
	"strings"

	"sunslate.app/server/internal/assistant/answer"
	"sunslate.app/server/internal/assistant/question"
	"sunslate.app/server/internal/astronomy"
	"sunslate.app/server/internal/optional"
	"sunslate.app/server/internal/scoring"
)

var phaseNames = map[astronomy.Phase]string{
	astronomy.PhaseNight:  "darkness",
	astronomy.PhaseBlue:   "blue hour",
	astronomy.PhaseGolden: "golden hour",
	astronomy.PhaseDay:    "daylight",
}

var noWindowReasons = map[scoring.NoWindowReason]string{
	scoring.NoWindowReason(scoring.FactorRain):  "rain is likely",
	scoring.NoWindowReason(scoring.FactorWind):  "it's too windy",
	scoring.NoWindowReason(scoring.FactorTemp):  "the temperature is far outside your range",
	scoring.NoWindowReason(scoring.FactorCloud): "the sky is clouded over",
	scoring.NoWindowReason(scoring.FactorLight): "there's too little usable light",
	scoring.ReasonLowScore:                      "no two hours in a row reach 70",
	scoring.ReasonTimeBands:                     "the good hours are outside your preferred times",
	scoring.ReasonNoData:                        "the forecast has gaps",
	scoring.ReasonLowConfidence:                 "the forecast has low confidence",
}

func formatFactor(factor scoring.Factor) string {
	if factor == scoring.FactorTemp {
		return "temperature"
	}
	return string(factor)
}

func formatWarnings(warnings []scoring.Factor) string {
	names := make([]string, len(warnings))
	for index, warning := range warnings {
		names[index] = formatFactor(warning)
	}
	switch len(names) {
	case 0:
		return "with no warnings"
	case 1:
		return "with a " + names[0] + " warning"
	default:
		return "with " + joinWords(names) + " warnings"
	}
}

// formatShootType returns the named shoot type as a prefix for a noun, such as "drone ".
func (w *writer) formatShootType() string {
	if w.Question.ShootType == "" {
		return ""
	}
	return w.Question.ShootType + " "
}

func (w *writer) formatWindow(window scoring.Window) string {
	return fmt.Sprintf("%s, peaking at %d in %s", w.formatSpan(window.Interval), window.Peak.Score, phaseNames[window.Peak.Phase])
}

func (w *writer) writeBestTime(finding answer.BestTime) (first, second string) {
	if window := finding.Best.Window; window != nil {
		if finding.Wind != nil {
			second = "Wind then is up to " + w.formatValue(answer.WindSpeed, finding.Wind.High.Value) + w.formatGusts(finding.Gust)
		} else if finding.Enclosing != nil {
			second = "It's part of a longer window, " + w.formatSpan(finding.Enclosing.Interval)
		}
		return fmt.Sprintf("The best %swindow %s is %s", w.formatShootType(), w.formatScope(), w.formatWindow(*window)), second
	}
	first = fmt.Sprintf("There's no %swindow %s because %s", w.formatShootType(), w.formatScope(), noWindowReasons[finding.Best.Reason])
	if window := finding.Alternative; window != nil {
		return first, fmt.Sprintf("The nearest is %s, peaking at %d", w.formatDatedRange(window.Interval), window.Peak.Score)
	}
	return first, "Nor is there one in the rest of the 15-day forecast"
}

// formatOutlook completes a sentence about a place or a day: "peaks at 94 (5 – 7 PM)".
func (w *writer) formatOutlook(outlook answer.Outlook) string {
	switch window := outlook.Window; {
	case window != nil:
		// Places that are compared may be in different zones.
		local := w.calendar
		local.zone = window.Start.Location()
		span := local.formatRange(window.Interval)
		if w.Question.Intent == question.BestLocation && w.spansSeveralDays() {
			span = local.formatDatedRange(window.Interval)
		}
		return fmt.Sprintf("peaks at %d (%s)", outlook.Peak.Score, span)
	case !outlook.Peak.HasScore:
		return "has no score"
	case outlook.Slot.IsMoment():
		return fmt.Sprintf("scores %d %s", outlook.Peak.Score, formatWarnings(outlook.Peak.Warnings))
	default:
		return fmt.Sprintf("reaches %d but has no window because %s", outlook.Peak.Score, noWindowReasons[outlook.Reason])
	}
}

func (w *writer) writeRanking(ranking answer.Ranking) (first, second string) {
	scope, noun := w.formatScope(), "day"
	formatName := func(outlook answer.Outlook) string { return strings.TrimPrefix(w.formatSlot(outlook.Slot), "on ") }
	if w.Period[0].Hours != question.WholeDay {
		noun = "option"
	}
	if w.Question.Intent == question.BestLocation {
		scope, noun = w.formatWhen(), "place"
		formatName = func(outlook answer.Outlook) string { return outlook.Place.Name }
	}

	best := ranking.Outlooks[0]
	if len(ranking.Outlooks) == 1 {
		return fmt.Sprintf("%s, %s %s", capitalizeFirstLetter(w.formatWhen()), best.Place.Name, w.formatOutlook(best)),
			fmt.Sprintf("I have no other %s to compare it with", noun)
	}
	// Two days are both named anyway.
	if w.Question.Intent == question.CompareDays && len(ranking.Outlooks) == 2 && len(w.ListAnchors()) == 0 {
		scope = "at " + w.Site.Place.Name
	}
	next := ranking.Outlooks[1]
	return fmt.Sprintf("%s, the best %s%s is %s, which %s", capitalizeFirstLetter(scope), w.formatShootType(), noun, formatName(best), w.formatOutlook(best)),
		fmt.Sprintf("Next is %s, which %s", formatName(next), w.formatOutlook(next))
}

func (w *writer) formatLossReason(factor scoring.Factor, hour scoring.Hour) string {
	profile := w.Site.Profile
	format := func(quantity answer.Quantity, value *float64) string {
		return w.formatValue(quantity, optional.GetOr(value, 0))
	}
	switch {
	case factor == scoring.FactorCloud:
		return fmt.Sprintf("%s cloud is outside your ideal %d to %d%%", format(answer.CloudCover, hour.Weather.Cloud), profile.IdealCloudMin, profile.IdealCloudMax)
	case factor == scoring.FactorRain:
		return "the chance is " + format(answer.RainChance, hour.Weather.PrecipProb)
	case factor == scoring.FactorWind:
		return format(answer.WindSpeed, hour.Weather.Wind) + " is over your limit of " + format(answer.WindSpeed, &profile.MaxWind)
	case factor == scoring.FactorTemp:
		return format(answer.Temperature, hour.Weather.Temp) + " is outside your range"
	case hour.Phase == astronomy.PhaseNight && profile.NightWeight > 0:
		return "only a dark, moonless sky at full night weight earns every point"
	case hour.Phase == astronomy.PhaseNight:
		return "it's dark"
	case profile.IsAstro:
		return "it isn't dark"
	default:
		return "plain daylight earns half as much as golden or blue hour"
	}
}

func (w *writer) writeExplanation(explanation answer.Explanation) (first, second string) {
	var parts []string
	for _, entry := range explanation.Factors {
		if entry.MaxPoints > 0 {
			parts = append(parts, fmt.Sprintf("%s %d/%d", formatFactor(entry.Factor), entry.Points, entry.MaxPoints))
		}
	}
	hour := explanation.Hour
	score := fmt.Sprintf("is %d", hour.Score)
	if len(w.Period) > 1 || !w.Period[0].IsMoment() {
		score = fmt.Sprintf("peaks at %d (%s)", hour.Score, w.formatSpan(hour.Interval))
	}
	first = fmt.Sprintf("The %sscore %s %s: %s", w.formatShootType(), w.formatScope(), score, joinWords(parts))

	countLostPoints := func(entry scoring.FactorPoints) int { return entry.MaxPoints - entry.Points }
	weakest := slices.MaxFunc(explanation.Factors, func(a, b scoring.FactorPoints) int { return countLostPoints(a) - countLostPoints(b) })
	if countLostPoints(weakest) == 0 {
		return first, ""
	}
	return first, fmt.Sprintf("%s costs the most, because %s", capitalizeFirstLetter(formatFactor(weakest.Factor)), w.formatLossReason(weakest.Factor, hour))
}
