package answer

import (
	"time"

	"sunslate.app/server/internal/api"
	"sunslate.app/server/internal/astronomy"
	"sunslate.app/server/internal/localdate"
	"sunslate.app/server/internal/scoring"
)

// The rules of the app's "Next Milky Way night".
const (
	minMilkyWayDuration = 2 * time.Hour
	// maxNightlyGain bounds the growth of the core's time in darkness, so the search can skip nights.
	maxNightlyGain           = 30 * time.Minute
	milkyWaySearchNightCount = 366
)

// MilkyWayWindow is the next time that the Milky Way core is up in moonless darkness, in weather
// that the forecast does not rule out. Its Interval is zero when there is none within a year.
type MilkyWayWindow struct {
	astronomy.Interval
	Forecast scoring.RangeScore
}

func findNextMilkyWayWindow(site Site) MilkyWayWindow {
	firstDate := localdate.Of(site.Now.Add(-12*time.Hour), site.Zone)
	for date := firstDate; date < firstDate+milkyWaySearchNightCount; {
		core := computeNight(site, date).MilkyWayCore
		window := findLongestInterval(core, func(instant time.Time) bool { return !astronomy.IsMoonVisible(site.Point, instant) })
		if window.End.After(site.Now) && window.Duration() >= minMilkyWayDuration {
			if forecast := site.ScoreRange(window.Start, window.End); !forecast.HasScore || forecast.Score >= scoring.WindowMinScore {
				return MilkyWayWindow{window, forecast}
			}
		}
		date += localdate.Date(max(1, (minMilkyWayDuration-core.Duration())/maxNightlyGain))
	}
	return MilkyWayWindow{}
}

// listWindows returns w for planning, if it exists. Beyond the forecast, its peak has no score.
func (w MilkyWayWindow) listWindows(place api.Place) []Window {
	if w.Duration() == 0 {
		return nil
	}
	peak, _ := scoring.FindPeakHour(w.Forecast.Hours)
	return []Window{{scoring.Window{Interval: w.Interval, Peak: peak}, place}}
}
