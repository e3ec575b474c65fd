package wording

import (
	"fmt"

	"sunslate.app/server/internal/assistant/answer"
	"sunslate.app/server/internal/astronomy"
)

// withShootZone returns a writer that uses the zone of the shoot's place.
func (w *writer) withShootZone(shoot answer.Shoot) *writer {
	local := w.Answer
	local.Site = shoot.Site
	return newWriter(local, w.Style)
}

// formatShoot returns "“Lookbook” (Baker Beach, 5 – 7 PM tomorrow) scores 82 with no warnings".
func (w *writer) formatShoot(report answer.ShootReport) string {
	shoot := report.Shoot
	state := "has no score yet"
	if report.Score != nil {
		state = fmt.Sprintf("scores %d %s", *report.Score, formatWarnings(report.Warnings))
	}
	schedule := w.withShootZone(shoot).formatDatedRange(astronomy.Interval{Start: shoot.Start, End: shoot.End})
	return fmt.Sprintf("“%s” (%s, %s) %s", shoot.Title, shoot.Location.Name, schedule, state)
}

func (w *writer) writeShootDetail(report answer.ShootReport) string {
	switch {
	case len(report.Light.Times) > 0:
		return capitalizeFirstLetter(w.withShootZone(report.Shoot).formatLightDay(report.Light))
	case len(report.Measurements) > 0:
		return "Expect " + w.formatSummary(report.Measurements)
	default:
		return "Scores appear once the 15-day forecast covers a shoot"
	}
}

func (w *writer) writeShoots(list answer.ShootList) (first, second string) {
	when := "coming up"
	if len(w.Period) > 0 {
		when = w.formatPeriod(w.Period)
	}
	switch list.Count {
	case 0:
		return "You have no shoots " + when, ""
	case 1:
		return w.formatShoot(list.Reports[0]), w.writeShootDetail(list.Reports[0])
	}

	parts := make([]string, len(list.Reports))
	for index, report := range list.Reports {
		parts[index] = w.formatShoot(report)
	}
	if len(parts) < list.Count {
		parts = append(parts, "the rest are in My Shoots")
	}
	return fmt.Sprintf("You have %d shoots %s", list.Count, when), joinWords(parts)
}
