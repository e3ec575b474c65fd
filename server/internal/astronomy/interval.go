package astronomy

import "time"

// Interval is the half-open time range [Start, End).
type Interval struct {
	Start time.Time
	End   time.Time
}

// Duration returns the length of i.
func (i Interval) Duration() time.Duration {
	return i.End.Sub(i.Start)
}

// Overlap returns how long i and other coincide.
func (i Interval) Overlap(other Interval) time.Duration {
	return max(0, min(i.Duration(), other.Duration(), i.End.Sub(other.Start), other.End.Sub(i.Start)))
}

// findChange bisects interval for the instant at which condition stops having its initial value.
func findChange(interval Interval, condition func(time.Time) bool) time.Time {
	initial := condition(interval.Start)
	for interval.Duration() > time.Millisecond {
		midpoint := interval.Start.Add(interval.Duration() / 2)
		if condition(midpoint) == initial {
			interval.Start = midpoint
		} else {
			interval.End = midpoint
		}
	}
	return interval.End
}

// samplingStep is the shortest interval that FindIntervals is certain to find.
const samplingStep = 10 * time.Minute

// FindIntervals returns the parts of interval in which condition holds, in time order.
func FindIntervals(interval Interval, condition func(time.Time) bool) []Interval {
	var matches []Interval
	matchStart, isMatching := interval.Start, condition(interval.Start)
	for start := interval.Start; start.Before(interval.End); start = start.Add(samplingStep) {
		step := Interval{start, start.Add(min(samplingStep, interval.End.Sub(start)))}
		if condition(step.End) == isMatching {
			continue
		}
		change := findChange(step, condition)
		if isMatching {
			matches = append(matches, Interval{matchStart, change})
		}
		matchStart, isMatching = change, !isMatching
	}
	if isMatching {
		matches = append(matches, Interval{matchStart, interval.End})
	}
	return matches
}
