package answer

import (
	"cmp"
	"slices"

	"sunslate.app/server/internal/api"
	"sunslate.app/server/internal/assistant/question"
	"sunslate.app/server/internal/scoring"
)

const maxWindowCount = 3

// Outlook rates one slot at one place.
type Outlook struct {
	Place api.Place
	Slot  question.Slot
	// Window is the best window. When it is nil, Reason says why.
	Window *scoring.Window
	Reason scoring.NoWindowReason
	// Peak is the window's peak, or else the highest hour. Its HasScore is false when no hour has one.
	Peak scoring.Hour
}

// BestTime answers when to shoot.
type BestTime struct {
	Best Outlook
	// Enclosing is the longer window around the best one, if there is one.
	Enclosing *scoring.Window
	// Alternative is the nearest best window, when the period has none.
	Alternative *scoring.Window
	// Wind and Gust cover the best window of a question about a drone. They are otherwise nil.
	Wind, Gust *Measurement
}

// Ranking compares places or days by score, best first.
type Ranking struct {
	Outlooks []Outlook
}

// Extreme is the place and slot at one end of a WeatherRanking.
type Extreme struct {
	Place api.Place
	Slot  question.Slot
	// Value is the mean of cloud cover, and the highest value of any other quantity.
	Value float64
}

// WeatherRanking compares places or days by one quantity, as in "which day is calmest?".
type WeatherRanking struct {
	Quantity        Quantity
	Lowest, Highest Extreme
}

// Explanation splits the score of one hour by factor.
type Explanation struct {
	Hour    scoring.Hour
	Factors []scoring.FactorPoints
}

// getRank orders outlooks: any window beats a higher hour that has none, which may carry a warning.
func (o Outlook) getRank() int {
	if o.Window != nil {
		return 100 + o.Peak.Score
	}
	return o.Peak.Score
}

func sortOutlooks(outlooks []Outlook) []Outlook {
	slices.SortStableFunc(outlooks, func(a, b Outlook) int { return b.getRank() - a.getRank() })
	return outlooks
}

func listWindows(outlooks []Outlook) []Window {
	var windows []Window
	for _, outlook := range outlooks {
		if outlook.Window != nil && len(windows) < maxWindowCount {
			windows = append(windows, Window{*outlook.Window, outlook.Place})
		}
	}
	return windows
}

func (a *Answer) assessSlot(site Site, slot question.Slot) Outlook {
	hours := a.scoreSlot(site, slot)
	// Hours that the question names take precedence over the user's usual time bands.
	var bands []scoring.TimeBand
	if slot.Hours == question.WholeDay && len(a.ListAnchors()) == 0 {
		bands = site.Profile.TimeBands
	}
	if window, found := scoring.FindBestWindow(hours, bands); found {
		return Outlook{Place: site.Place, Slot: slot, Window: &window, Peak: window.Peak}
	}
	peak, _ := scoring.FindPeakHour(hours)
	return Outlook{Place: site.Place, Slot: slot, Reason: scoring.FindNoWindowReason(hours), Peak: peak}
}

// assessSlots returns an outlook for each slot of period, best first.
func (a *Answer) assessSlots(site Site, period question.Period) []Outlook {
	outlooks := make([]Outlook, len(period))
	for index, slot := range period {
		outlooks[index] = a.assessSlot(site, slot)
	}
	return sortOutlooks(outlooks)
}

func (a *Answer) findBestTime(hours []scoring.Hour) (Finding, []Window) {
	if len(hours) == 1 {
		return a.summarizeConditions(hours)
	}
	outlooks := a.assessSlots(a.Site, a.Period)
	finding := BestTime{Best: outlooks[0]}
	if best := finding.Best.Window; best != nil {
		for _, window := range scoring.FindWindows(hours) {
			if window.Overlap(best.Interval) > 0 && window.Duration() > best.Duration() {
				finding.Enclosing = &window
			}
		}
		if a.Question.ShootType == string(api.ShootTypeDrone) {
			windowHours := a.Site.ScoreHours(best.Start, best.End)
			finding.Wind, finding.Gust = measureQuantity(WindSpeed, windowHours), measureQuantity(GustSpeed, windowHours)
		}
		return finding, listWindows(outlooks)
	}

	for date := a.Period[0].Date; date < a.Site.getToday()+scoring.ConfidentDayCount; date++ {
		if window, found := scoring.FindBestWindow(a.Site.ScoreDay(date), a.Site.Profile.TimeBands); found {
			finding.Alternative = &window
			return finding, []Window{{window, a.Site.Place}}
		}
	}
	return finding, nil
}

// findRankedQuantity returns the quantity that a comparison names, if any.
func (a *Answer) findRankedQuantity() (quantity Quantity, found bool) {
	switch q := a.Question; {
	case q.Mentions(question.SubjectRain):
		return RainChance, true
	case q.Mentions(question.SubjectWind):
		return WindSpeed, true
	case q.Mentions(question.SubjectCloud, question.SubjectFog):
		return CloudCover, true
	default:
		return Temperature, q.Mentions(question.SubjectTemperature)
	}
}

// rankByWeather compares every combination of sites and periods.
func (a *Answer) rankByWeather(quantity Quantity, sites []Site, periods []question.Period) Finding {
	var entries []Extreme
	for _, site := range sites {
		for _, period := range periods {
			measurement := measureQuantity(quantity, a.collectHours(site, period))
			if measurement == nil {
				continue
			}
			entry := Extreme{site.Place, period[0], measurement.High.Value}
			if quantity == CloudCover {
				entry.Value = measurement.Mean
			}
			entries = append(entries, entry)
		}
	}
	if len(entries) == 0 {
		return MissingData
	}
	compareValues := func(a, b Extreme) int { return cmp.Compare(a.Value, b.Value) }
	return WeatherRanking{quantity, slices.MinFunc(entries, compareValues), slices.MaxFunc(entries, compareValues)}
}

func (a *Answer) rankSites(sites []Site) (Finding, []Window) {
	if quantity, found := a.findRankedQuantity(); found {
		return a.rankByWeather(quantity, sites, []question.Period{a.Period}), nil
	}
	outlooks := make([]Outlook, len(sites))
	for index, site := range sites {
		outlooks[index] = a.assessSlots(site, a.Period)[0]
	}
	outlooks = sortOutlooks(outlooks)
	return Ranking{outlooks}, listWindows(outlooks)
}

func (a *Answer) rankDays() (Finding, []Window) {
	if quantity, found := a.findRankedQuantity(); found {
		return a.rankByWeather(quantity, []Site{a.Site}, slices.Collect(slices.Chunk(a.Period, 1))), nil
	}
	outlooks := a.assessSlots(a.Site, a.Period)
	return Ranking{outlooks}, listWindows(outlooks)
}

func (a *Answer) explainScore() Finding {
	hour := a.assessSlots(a.Site, a.Period)[0].Peak
	if !hour.HasScore {
		return MissingData
	}
	return Explanation{Hour: hour, Factors: scoring.ExplainScore(hour, a.Site.Profile.Weights)}
}
