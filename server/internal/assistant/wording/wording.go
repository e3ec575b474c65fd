// Package wording writes an answer as one or two English sentences.
package wording

import (
	"fmt"
	"strings"
	"time"

	"golang.org/x/text/cases"
	"golang.org/x/text/language"

	"sunslate.app/server/internal/api"
	"sunslate.app/server/internal/assistant/answer"
	"sunslate.app/server/internal/assistant/question"
	"sunslate.app/server/internal/localdate"
)

// staleAfter is the age at which the app greys a forecast.
const staleAfter = 6 * time.Hour

// Style is how the user reads numbers and times.
type Style struct {
	Units    api.Units
	Is24Hour bool
}

// writer words one answer.
type writer struct {
	answer.Answer
	Style
	calendar
}

func newWriter(a answer.Answer, style Style) *writer {
	return &writer{a, style, calendar{zone: a.Site.Zone, today: localdate.Of(a.Site.Now, a.Site.Zone), is24Hour: style.Is24Hour}}
}

// Write returns the text of a.
func Write(a answer.Answer, style Style) string {
	first, second := newWriter(a, style).writeFinding()
	if name := a.Question.UnknownPlace; name != "" && a.Question.Intent != question.Unsupported && a.Question.Intent != question.ShootStatus {
		first, second = fmt.Sprintf("“%s” isn't one of your saved locations", cases.Title(language.English).String(name)), first
	}
	text := first
	if second != "" {
		text += ". " + second
	}
	if age := a.Site.Now.Sub(a.Site.FetchedAt); age > staleAfter && usesWeather(a.Finding) {
		text += fmt.Sprintf(" (forecast from %d h ago)", int(age.Hours()))
	}
	return text + "."
}

// SuggestQuestions returns questions to offer in place of one that could not be answered.
func SuggestQuestions(a answer.Answer) []string {
	switch a.Finding.(type) {
	case answer.Refusal, answer.LongRange:
		return []string{"When should I shoot tomorrow?", "Which day is best this week?", "When is golden hour?"}
	default:
		return []string{}
	}
}

func usesWeather(finding answer.Finding) bool {
	switch finding.(type) {
	case answer.Refusal, answer.LightTimes, answer.MoonDate:
		return false
	default:
		return true
	}
}

// writeFinding returns sentences without their full stops. second may be empty.
func (w *writer) writeFinding() (first, second string) {
	switch finding := w.Finding.(type) {
	case answer.BestTime:
		return w.writeBestTime(finding)
	case answer.Ranking:
		return w.writeRanking(finding)
	case answer.WeatherRanking:
		return w.writeWeatherRanking(finding), ""
	case answer.Explanation:
		return w.writeExplanation(finding)
	case answer.Rainfall:
		return w.writeRainfall(finding)
	case answer.Wind:
		return w.writeWind(finding)
	case answer.Cloud:
		return w.writeMeasurement(finding.Cover), w.writeFog(finding)
	case answer.Measurement:
		return w.writeMeasurement(finding), ""
	case answer.Conditions:
		return w.writeConditions(finding)
	case answer.LightTimes:
		return w.writeLightTimes(finding)
	case answer.Night:
		return w.writeNight(finding)
	case answer.MilkyWayWindow:
		return w.writeNextMilkyWay(finding)
	case answer.MoonDate:
		return fmt.Sprintf("The next %s at %s is %s", finding.Phase, w.Site.Place.Name, w.formatNight(finding.Date)), ""
	case answer.ShootList:
		return w.writeShoots(finding)
	case answer.LongRange:
		return fmt.Sprintf("It's too early for a detailed forecast %s, which is beyond day 15", w.formatScope()),
			fmt.Sprintf("The long-range score is %d, with low confidence", finding.Score)
	case answer.Refusal:
		return w.writeRefusal(finding)
	default:
		panic(fmt.Sprintf("wording: no text for a finding of type %T", finding))
	}
}

func (w *writer) writeRefusal(refusal answer.Refusal) (first, second string) {
	const offer = "Ask me when or where to shoot, or about rain, wind, cloud, temperature, light, the night sky or your shoots"
	switch {
	case refusal == answer.InvalidTime:
		return "That date or time doesn't exist", "Try something like “Saturday at 5” or “14 March”"
	case refusal == answer.InThePast:
		return fmt.Sprintf("I can't tell you about conditions %s, because that time has passed", w.formatScope()), ""
	case refusal == answer.BeyondForecast:
		return fmt.Sprintf("I can't tell you about conditions %s, because that is beyond the forecast", w.formatScope()),
			"I can give you sun and moon times for any date"
	case refusal == answer.MissingData:
		return fmt.Sprintf("The forecast has no data on that %s", w.formatScope()), ""
	case w.Question.Mentions(question.SubjectTide):
		return "I can't answer that, but Tide in the Tools tab can", offer
	case w.Question.Mentions(question.SubjectAurora):
		return "I can't answer that, but Aurora in the Tools tab can", offer
	default:
		return "I can't answer that", offer
	}
}

// formatWhen names the period that the answer covers: "tomorrow around sunset".
func (w *writer) formatWhen() string {
	anchors := w.ListAnchors()
	if len(anchors) == 0 || w.Period[0].IsMoment() {
		return w.formatPeriod(w.Period)
	}
	return w.formatDates(w.Period) + " around " + joinWords(anchors)
}

// formatScope names the place and the period: "at Baker Beach tomorrow morning".
func (w *writer) formatScope() string {
	return "at " + w.Site.Place.Name + " " + w.formatWhen()
}

// joinWords returns "a", "a and b" or "a, b and c".
func joinWords[Word ~string](words []Word) string {
	var text strings.Builder
	for index, word := range words {
		switch {
		case index > 0 && index == len(words)-1:
			text.WriteString(" and ")
		case index > 0:
			text.WriteString(", ")
		}
		text.WriteString(string(word))
	}
	return text.String()
}

// capitalizeFirstLetter takes text that this package wrote, which starts with an ASCII character.
func capitalizeFirstLetter(text string) string {
	return strings.ToUpper(text[:1]) + text[1:]
}
