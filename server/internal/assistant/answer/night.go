package answer

import (
	"cmp"
	"math"
	"slices"
	"time"

	"sunslate.app/server/internal/assistant/question"
	"sunslate.app/server/internal/astronomy"
	"sunslate.app/server/internal/localdate"
	"sunslate.app/server/internal/scoring"
)

// Night describes the sky from noon on Date to the next noon. An absent interval is zero.
type Night struct {
	Date localdate.Date
	// Darkness has the sun below −18°. Moonless and MilkyWayCore are its longest such parts.
	Darkness, Moonless, MilkyWayCore astronomy.Interval
	// MoonIllumination is the percentage at midnight.
	MoonIllumination  float64
	IsWaxing          bool
	Moonrise, Moonset time.Time
	// Cloud is nil when the night is outside the forecast.
	Cloud *Measurement
	// NextMilkyWay is set when the question is about the Milky Way and MilkyWayCore is absent.
	NextMilkyWay *MilkyWayWindow
}

// MoonDate is the next night on which the moon is fullest or newest.
type MoonDate struct {
	Phase question.Subject
	Date  localdate.Date
}

func findLongestInterval(bounds astronomy.Interval, condition func(time.Time) bool) (longest astronomy.Interval) {
	for _, interval := range astronomy.FindIntervals(bounds, condition) {
		if interval.Duration() > longest.Duration() {
			longest = interval
		}
	}
	return longest
}

func (s Site) getMidnightAfter(date localdate.Date) time.Time {
	return (date + 1).At(0, s.Zone)
}

func computeNight(site Site, date localdate.Date) Night {
	bounds := astronomy.Interval{Start: date.At(12*time.Hour, site.Zone), End: (date + 1).At(12*time.Hour, site.Zone)}
	isMoonUp := func(instant time.Time) bool { return astronomy.IsMoonVisible(site.Point, instant) }
	midnight := site.getMidnightAfter(date)

	night := Night{Date: date, MoonIllumination: astronomy.ComputeMoonIllumination(midnight)}
	night.IsWaxing = astronomy.ComputeMoonIllumination(midnight.Add(time.Hour)) > night.MoonIllumination
	night.Darkness = findLongestInterval(bounds, func(instant time.Time) bool {
		return astronomy.ComputeSunAltitude(site.Point, instant) < astronomy.DarknessAltitude
	})
	night.Moonless = findLongestInterval(night.Darkness, func(instant time.Time) bool { return !isMoonUp(instant) })
	night.MilkyWayCore = findLongestInterval(night.Darkness, func(instant time.Time) bool {
		return astronomy.IsGalacticCenterVisible(site.Point, instant)
	})
	for _, interval := range astronomy.FindIntervals(bounds, isMoonUp) {
		if interval.Start.After(bounds.Start) {
			night.Moonrise = interval.Start
		}
		if interval.End.Before(bounds.End) {
			night.Moonset = interval.End
		}
	}
	return night
}

// findMoonDate returns the first night, from today on, that is nearer to phase than both adjacent nights.
func findMoonDate(site Site, phase question.Subject) MoonDate {
	targetPercent := 0.0
	if phase == question.SubjectFullMoon {
		targetPercent = 100
	}
	getDistance := func(date localdate.Date) float64 {
		return math.Abs(targetPercent - astronomy.ComputeMoonIllumination(site.getMidnightAfter(date)))
	}
	date := site.getToday()
	for getDistance(date) > min(getDistance(date-1), getDistance(date+1)) {
		date++
	}
	return MoonDate{phase, date}
}

// listNights returns the nights of a.Period. A time before dawn belongs to the night before.
func (a *Answer) listNights() question.Period {
	nights := make(question.Period, len(a.Period))
	for index, slot := range a.Period {
		nights[index] = question.Slot{Date: slot.Date, Hours: question.Night}
		if slot.To <= 12*time.Hour {
			nights[index].Date--
		}
	}
	return slices.Compact(nights)
}

// describeNight describes the night of the period with the best window. Without one, that is the
// night with the least moon.
func (a *Answer) describeNight() (Finding, []Window) {
	for _, phase := range []question.Subject{question.SubjectFullMoon, question.SubjectNewMoon} {
		if a.Question.Mentions(phase) && len(a.Question.Period) != 1 {
			return findMoonDate(a.Site, phase), nil
		}
	}
	isAboutMilkyWay := a.Question.Mentions(question.SubjectMilkyWay)
	if isAboutMilkyWay && len(a.Question.Period) == 0 {
		window := findNextMilkyWayWindow(a.Site)
		return window, window.listWindows(a.Site.Place)
	}

	a.Period = a.listNights()
	outlooks := make([]Outlook, len(a.Period))
	for index, slot := range a.Period {
		outlooks[index] = Outlook{Place: a.Site.Place, Slot: slot}
		if window, found := scoring.FindBestWindow(a.Site.ScoreDay(slot.Date), a.Site.Profile.TimeBands); found {
			outlooks[index].Window, outlooks[index].Peak = &window, window.Peak
		}
	}
	getIllumination := func(outlook Outlook) float64 {
		return astronomy.ComputeMoonIllumination(a.Site.getMidnightAfter(outlook.Slot.Date))
	}
	slices.SortFunc(outlooks, func(first, second Outlook) int {
		return cmp.Or(second.getRank()-first.getRank(), cmp.Compare(getIllumination(first), getIllumination(second)))
	})

	night := computeNight(a.Site, outlooks[0].Slot.Date)
	if hours := a.Site.ScoreHours(night.Darkness.Start, night.Darkness.End); len(hours) > 0 && !hours[0].IsLowConfidence {
		night.Cloud = measureQuantity(CloudCover, hours)
	}
	if isAboutMilkyWay && night.MilkyWayCore.Duration() == 0 {
		night.NextMilkyWay = new(findNextMilkyWayWindow(a.Site))
		return night, night.NextMilkyWay.listWindows(a.Site.Place)
	}
	return night, listWindows(outlooks)
}
