package scoring

import (
	"math"
	"slices"

	"sunslate.app/server/internal/astronomy"
)

// WindowMinScore is the lowest score of an hour in a window.
const WindowMinScore = 70

const (
	windowMinHours          = 2
	bestWindowMaxHours      = 4
	neighborTolerancePoints = 10
)

// Window is a run of consecutive hours that are good for shooting.
type Window struct {
	astronomy.Interval
	// Peak is the earliest hour with the highest score.
	Peak Hour
}

// NoWindowReason is one of the constants below, or the Factor whose warning rules out the best hours.
type NoWindowReason string

// The reasons that are not warnings.
const (
	ReasonLowScore      NoWindowReason = "lowScore"
	ReasonTimeBands     NoWindowReason = "timeBands"
	ReasonNoData        NoWindowReason = "noData"
	ReasonLowConfidence NoWindowReason = "lowConfidence"
)

// FindPeakHour returns the earliest hour with the highest score, and false when no hour has a score.
func FindPeakHour(hours []Hour) (peak Hour, found bool) {
	for _, hour := range hours {
		if hour.HasScore && (!found || hour.Score > peak.Score) {
			peak, found = hour, true
		}
	}
	return peak, found
}

func newWindow(hours []Hour) Window {
	peak, _ := FindPeakHour(hours)
	return Window{Interval: astronomy.Interval{Start: hours[0].Start, End: hours[len(hours)-1].End}, Peak: peak}
}

func isWindowHour(hour Hour) bool {
	return hour.Score >= WindowMinScore && !hour.IsLowConfidence
}

// findRuns returns every run of two or more consecutive eligible hours.
func findRuns(hours []Hour, isEligible func(Hour) bool) [][]Hour {
	var runs [][]Hour
	for index, hour := range hours {
		if !isEligible(hour) {
			continue
		}
		if index == 0 || !isEligible(hours[index-1]) || !hours[index-1].End.Equal(hour.Start) {
			runs = append(runs, nil)
		}
		runs[len(runs)-1] = append(runs[len(runs)-1], hour)
	}
	return slices.DeleteFunc(runs, func(run []Hour) bool { return len(run) < windowMinHours })
}

// FindWindows returns every run of two or more consecutive hours that score 70 or more.
func FindWindows(hours []Hour) []Window {
	var windows []Window
	for _, run := range findRuns(hours, isWindowHour) {
		windows = append(windows, newWindow(run))
	}
	return windows
}

// findBestPair returns the run that has the two consecutive eligible hours with the highest sum,
// and the index of the first of them. The earliest wins a tie. Without a pair, the run is nil.
func findBestPair(hours []Hour, isEligible func(Hour) bool) (bestRun []Hour, bestIndex int) {
	bestSum := -1
	for _, run := range findRuns(hours, isEligible) {
		for index := range len(run) - 1 {
			if sum := run[index].Score + run[index+1].Score; sum > bestSum {
				bestRun, bestIndex, bestSum = run, index, sum
			}
		}
	}
	return bestRun, bestIndex
}

// FindBestWindow returns the best two to four of hours that score 70 or more, carry no warning and
// are in bands.
func FindBestWindow(hours []Hour, bands []TimeBand) (window Window, found bool) {
	run, first := findBestPair(hours, func(hour Hour) bool {
		return isWindowHour(hour) && len(hour.Warnings) == 0 && isInTimeBands(hour.Start.Hour(), bands)
	})
	if run == nil {
		return Window{}, false
	}

	last := first + 1
	mean := float64(run[first].Score+run[last].Score) / 2
	getNeighborScore := func(index int) int {
		if index < 0 || index >= len(run) || math.Abs(float64(run[index].Score)-mean) > neighborTolerancePoints {
			return -1
		}
		return run[index].Score
	}
	for last-first+1 < bestWindowMaxHours {
		before, after := getNeighborScore(first-1), getNeighborScore(last+1)
		if before < 0 && after < 0 {
			break
		}
		if before >= after {
			first--
		} else {
			last++
		}
	}
	return newWindow(run[first : last+1]), true
}

// FindNoWindowReason explains why FindBestWindow found nothing in hours.
func FindNoWindowReason(hours []Hour) NoWindowReason {
	if peak, _ := FindPeakHour(hours); peak.IsLowConfidence || (len(hours) > 0 && hours[0].IsLowConfidence) {
		return ReasonLowConfidence
	}
	if _, found := FindBestWindow(hours, nil); found {
		return ReasonTimeBands
	}
	litHours := slices.DeleteFunc(slices.Clone(hours), func(hour Hour) bool {
		return slices.Contains(hour.Warnings, FactorLight)
	})
	run, index := findBestPair(litHours, func(hour Hour) bool { return hour.HasScore })
	if run == nil {
		if len(litHours) >= windowMinHours && slices.ContainsFunc(litHours, func(hour Hour) bool { return !hour.HasScore }) {
			return ReasonNoData
		}
		return NoWindowReason(FactorLight)
	}
	if warnings := collectWarnings(run[index : index+2]); len(warnings) > 0 {
		return NoWindowReason(warnings[0])
	}
	return ReasonLowScore
}
