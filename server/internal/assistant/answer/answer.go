// Package answer computes the facts that answer a question. It does no I/O and writes no text.
package answer

import (
	"time"

	"sunslate.app/server/internal/api"
	"sunslate.app/server/internal/assistant/question"
	"sunslate.app/server/internal/localdate"
	"sunslate.app/server/internal/scoring"
)

const defaultComparisonDayCount = 7

// Site is a place with its forecast, ready to be scored.
type Site struct {
	scoring.Scorer
	Place     api.Place
	FetchedAt time.Time
}

// Window is a best window at a site.
type Window struct {
	scoring.Window
	Place api.Place
}

// Finding is one of the result types of this package, such as Rainfall or Ranking.
type Finding any

// Answer is a finding with the place and period that it covers.
type Answer struct {
	Question question.Question
	Site     Site
	// Period is the part of the question's period, or of its default, that could be answered.
	Period  question.Period
	Finding Finding
	Windows []Window
}

// Refusal is the finding for a question that cannot be answered.
type Refusal int

// The refusals.
const (
	OutOfScope Refusal = iota
	InvalidTime
	InThePast
	BeyondForecast
	MissingData
)

// Input is everything that Compute reads.
type Input struct {
	Question question.Question
	// Sites has the places to compare for BestLocation. Other intents use the first.
	Sites []Site
	// Shoots are the first few of the ShootCount shoots that SelectShoots returned.
	Shoots     []Shoot
	ShootCount int
}

// Compute answers input.Question.
func Compute(input Input) Answer {
	a := Answer{Question: input.Question, Site: input.Sites[0], Period: input.Question.Period}
	switch {
	case a.Question.Intent == question.Unsupported:
		a.Finding = OutOfScope
	case a.Question.HasInvalidTime:
		a.Finding = InvalidTime
	case a.Question.Intent == question.ShootStatus:
		a.Finding, a.Windows = reportShoots(input)
	default:
		if input.ShootCount == 1 {
			a.applyShootDefaults(input.Shoots[0])
		}
		if len(a.Period) == 0 {
			a.Period = a.getDefaultPeriod()
		}
		a.Finding, a.Windows = a.computeFinding(input.Sites)
	}
	return a
}

func (s Site) getToday() localdate.Date {
	return localdate.Of(s.Now, s.Zone)
}

func (a *Answer) getDefaultPeriod() question.Period {
	now := a.Site.Now.In(a.Site.Zone)
	switch {
	case a.Question.Intent == question.NightSky:
		return question.NewPeriod(question.FindTonight(now), 1, question.Night)
	case a.Question.Intent == question.CompareDays:
		return question.NewPeriod(a.Site.getToday(), defaultComparisonDayCount, question.WholeDay)
	case len(a.ListAnchors()) > 0:
		return a.findNextAnchoredDay()
	case a.Question.Intent == question.ExplainScore:
		return question.NewCurrentPeriod(now)
	default:
		return question.NewPeriod(a.Site.getToday(), 1, question.WholeDay)
	}
}

// computeFinding also narrows a.Period to the part that the finding covers.
func (a *Answer) computeFinding(sites []Site) (Finding, []Window) {
	intent := a.Question.Intent
	if intent == question.LightTimes {
		return a.findLightTimes(), nil
	}
	if intent == question.NightSky {
		return a.describeNight()
	}
	// "Is tomorrow better?" compares it with today.
	if slot := a.Period[0]; intent == question.CompareDays && len(a.Period) == 1 && slot.Date > a.Site.getToday() {
		a.Period = question.Period{{Date: a.Site.getToday(), Hours: slot.Hours}, slot}
	}
	if limit := a.trimToForecast(); limit != nil {
		return limit, nil
	}

	hours := a.collectHours(a.Site, a.Period)
	switch intent {
	case question.BestTime:
		return a.findBestTime(hours)
	case question.BestLocation:
		return a.rankSites(sites)
	case question.CompareDays:
		return a.rankDays()
	case question.Rain:
		return measureRainfall(hours), nil
	case question.Wind:
		return a.measureWind(hours), a.listShootTypeWindows()
	case question.Cloud:
		return measureCloud(hours), nil
	case question.Temperature:
		return measureQuantityOrRefuse(Temperature, hours), nil
	case question.ExplainScore:
		return a.explainScore(), nil
	default:
		return a.summarizeConditions(hours)
	}
}
