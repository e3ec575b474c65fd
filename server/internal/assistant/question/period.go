package question

import (
	"cmp"
	"slices"
	"time"

	"sunslate.app/server/internal/localdate"
)

const (
	fullDay = 24 * time.Hour
	// maxSlotCount bounds the work that one message can ask for.
	maxSlotCount = 62
)

// The labels that other packages tell apart. Any other label names a part of the day.
const (
	LabelNow   = "now"
	LabelNight = "night"
)

// Hours is a range of clock times. Values of 24 hours or more are on the next date, and From
// equals To for a moment such as "at 5".
type Hours struct {
	From, To time.Duration
	// Label is the word for the range, such as "morning". It is empty for clock times.
	Label string
}

// The ranges that a question gets by default.
var (
	WholeDay = Hours{To: fullDay}
	Night    = Hours{18 * time.Hour, 30 * time.Hour, LabelNight}
)

// Slot is a range of clock times on one date, in the zone of whichever place is asked about.
type Slot struct {
	Date localdate.Date
	Hours
}

// Period is the time that a question asks about, in time order.
type Period []Slot

// IsMoment reports whether h is a point in time.
func (h Hours) IsMoment() bool {
	return h.From == h.To
}

// Bounds returns the instants at which s starts and ends in zone.
func (s Slot) Bounds(zone *time.Location) (start, end time.Time) {
	return s.Date.At(s.From, zone), s.Date.At(s.To, zone)
}

// NewPeriod returns the same hours on dayCount consecutive dates.
func NewPeriod(first localdate.Date, dayCount int, hours Hours) Period {
	return combineSlots(listDates(first, first+localdate.Date(dayCount-1)), []Hours{hours})
}

// NewCurrentPeriod returns the moment now.
func NewCurrentPeriod(now time.Time) Period {
	return Period{NewSlot(now, 0, LabelNow)}
}

// NewSlot returns the slot that begins at start, in the zone of start.
func NewSlot(start time.Time, length time.Duration, label string) Slot {
	return Slot{localdate.New(start.Date()), Hours{getTimeOfDay(start), getTimeOfDay(start) + length, label}}
}

func getTimeOfDay(instant time.Time) time.Duration {
	return time.Duration(instant.Hour())*time.Hour + time.Duration(instant.Minute())*time.Minute
}

func listDates(first, last localdate.Date) []localdate.Date {
	var dates []localdate.Date
	for date := first; date <= last && len(dates) < maxSlotCount; date++ {
		dates = append(dates, date)
	}
	return dates
}

func combineSlots(dates []localdate.Date, ranges []Hours) Period {
	var period Period
	for _, date := range dates {
		for _, hours := range ranges {
			period = append(period, Slot{date, hours})
		}
	}
	return period
}

// normalize sorts p and drops repeated slots.
func (p Period) normalize() Period {
	slices.SortFunc(p, func(a, b Slot) int { return cmp.Or(cmp.Compare(a.Date, b.Date), cmp.Compare(a.From, b.From)) })
	p = slices.Compact(p)
	return p[:min(len(p), maxSlotCount)]
}
