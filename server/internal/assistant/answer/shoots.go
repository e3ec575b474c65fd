package answer

import (
	"slices"
	"time"

	"sunslate.app/server/internal/api"
	"sunslate.app/server/internal/assistant/question"
	"sunslate.app/server/internal/scoring"
	"sunslate.app/server/internal/timezone"
)

// Shoot is a planned shoot with the forecast of its place.
type Shoot struct {
	api.Shoot
	Site Site
	// IsOwn is false for another member's shoot, whose stored score uses that member's preferences.
	IsOwn bool
}

// ShootReport is the state of one shoot.
type ShootReport struct {
	Shoot Shoot
	// Score is nil beyond day 15 and when the forecast has gaps.
	Score        *int
	Warnings     []scoring.Factor
	Measurements []Measurement
	// Light has the light times that the question names.
	Light LightDay
}

// ShootList answers a question about planned shoots.
type ShootList struct {
	// Reports covers the first few of Count shoots.
	Reports []ShootReport
	Count   int
}

func overlapsPeriod(shoot api.Shoot, period question.Period) bool {
	zone, err := timezone.Load(shoot.Location.Timezone)
	return err == nil && slices.ContainsFunc(period, func(slot question.Slot) bool {
		start, end := slot.Bounds(zone)
		switch {
		case slot.IsMoment():
			end = end.Add(time.Minute)
		case slot.Hours == question.Night:
			start = slot.Date.At(16*time.Hour, zone) // "Tonight's shoot" may be at an early sunset.
		}
		return shoot.Start.Before(end) && shoot.End.After(start)
	})
}

// SelectShoots returns those of shoots that q asks about.
func SelectShoots(q question.Question, shoots []api.Shoot) []api.Shoot {
	if q.Intent != question.ShootStatus && !q.IsAboutShoot {
		return nil
	}
	var titled, dated, both []api.Shoot
	for _, shoot := range shoots {
		isTitled := slices.Contains(q.ShootIDs, shoot.ID.String())
		isDated := len(q.Period) == 0 || overlapsPeriod(shoot, q.Period)
		if isTitled {
			titled = append(titled, shoot)
		}
		if isDated {
			dated = append(dated, shoot)
		}
		if isTitled && isDated {
			both = append(both, shoot)
		}
	}
	switch {
	case len(both) > 0:
		return both
	case len(dated) > 0 && q.Mentions(question.SubjectNextShoot):
		return dated[:1]
	case len(dated) > 0:
		return dated
	default:
		return titled
	}
}

func (s Shoot) getSlot() question.Slot {
	return question.NewSlot(s.Start.In(s.Site.Zone), s.End.Sub(s.Start), "")
}

// applyShootDefaults fills in the place and time of a question such as "why does the wedding score 60?".
func (a *Answer) applyShootDefaults(shoot Shoot) {
	if len(a.Question.PlaceIDs) == 0 {
		a.Site = shoot.Site
	}
	switch intent := a.Question.Intent; {
	case intent == question.ExplainScore:
		a.Period = question.Period{shoot.getSlot()}
	case len(a.Period) == 0 && intent != question.CompareDays:
		a.Period = question.NewPeriod(shoot.getSlot().Date, 1, question.WholeDay)
	}
}

func reportShoot(shoot Shoot, q question.Question) ShootReport {
	report := ShootReport{Shoot: shoot, Score: shoot.LastScore, Light: describeLightDay(shoot.Site, shoot.getSlot(), listLightSubjects(q))}
	for _, warning := range shoot.Warnings {
		report.Warnings = append(report.Warnings, scoring.Factor(warning))
	}
	if current := shoot.Site.ScoreRange(shoot.Start, shoot.End); current.HasScore && shoot.IsOwn {
		report.Score, report.Warnings = &current.Score, current.Warnings
	}
	if report.Score != nil {
		report.Measurements = measureConditions(shoot.Site.ScoreHours(shoot.Start, shoot.End))
	}
	return report
}

// reportShoots also offers that day's best window for a single shoot with a low score or a warning.
func reportShoots(input Input) (Finding, []Window) {
	list := ShootList{Count: input.ShootCount}
	for _, shoot := range input.Shoots {
		list.Reports = append(list.Reports, reportShoot(shoot, input.Question))
	}
	if list.Count != 1 {
		return list, nil
	}
	report, site := list.Reports[0], input.Shoots[0].Site
	needsAlternative := report.Score != nil && (*report.Score < scoring.WindowMinScore || len(report.Warnings) > 0)
	if window, found := scoring.FindBestWindow(site.ScoreDay(report.Shoot.getSlot().Date), site.Profile.TimeBands); found && needsAlternative {
		return list, []Window{{window, site.Place}}
	}
	return list, nil
}
