package shootscore

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"sunslate.app/server/internal/scoring"
)

var firstRefresh = time.Date(2026, time.August, 27, 9, 0, 0, 0, time.UTC)

type refreshStep struct {
	hour    int
	score   int
	warning scoring.Factor
}

// listNoticeHours returns the hour of each step that produces a notice.
func listNoticeHours(daysAhead int, steps []refreshStep) []int {
	var state *State
	var noticeHours []int
	timing := noticeTiming{shootStart: firstRefresh.AddDate(0, 0, daysAhead)}
	for _, step := range steps {
		timing.now = firstRefresh.Add(time.Duration(step.hour) * time.Hour)
		assessment := Assessment{Score: step.score, Warnings: []scoring.Factor{step.warning}}
		next, change := advanceState(state, observation{assessment: assessment}, timing)
		state = &next
		if change != nil {
			timing.lastNoticeAt = timing.now
			noticeHours = append(noticeHours, step.hour)
		}
	}
	return noticeHours
}

func TestNoticeRules(t *testing.T) {
	for name, testCase := range map[string]struct {
		steps         []refreshStep
		expectedHours []int
	}{
		"the first score is silent":      {[]refreshStep{{0, 20, "rain"}}, nil},
		"a change of 14 is silent":       {[]refreshStep{{0, 90, ""}, {1, 76, ""}}, nil},
		"a drop of 15":                   {[]refreshStep{{0, 90, ""}, {1, 75, ""}}, []int{1}},
		"a rise of 15":                   {[]refreshStep{{0, 60, ""}, {1, 75, ""}}, []int{1}},
		"a drift from the last notice":   {[]refreshStep{{0, 90, ""}, {7, 80, ""}, {14, 70, ""}, {21, 60, ""}}, []int{14}},
		"a swing around the last notice": {[]refreshStep{{0, 70, ""}, {1, 80, ""}, {2, 62, ""}}, []int{2}},
		"a new rain warning":             {[]refreshStep{{0, 80, ""}, {1, 72, "rain"}, {8, 72, "rain"}}, []int{1}},
		"a new wind warning":             {[]refreshStep{{0, 80, ""}, {1, 80, "wind"}}, []int{1}},
		"another warning is silent":      {[]refreshStep{{0, 80, ""}, {1, 75, "temp"}}, nil},
		"a second change waits 6 hours": {
			[]refreshStep{{0, 90, ""}, {1, 70, ""}, {2, 40, ""}, {6, 40, ""}, {7, 40, ""}, {14, 40, ""}}, []int{1, 7},
		},
		"a deferred swing is sent later": {
			[]refreshStep{{0, 90, ""}, {1, 70, ""}, {2, 80, ""}, {3, 62, ""}, {4, 62, ""}, {7, 62, ""}}, []int{1, 7},
		},
		"a deferred change that reverts is dropped": {
			[]refreshStep{{0, 90, ""}, {1, 70, ""}, {2, 40, ""}, {3, 70, ""}, {7, 70, ""}}, []int{1},
		},
	} {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, testCase.expectedHours, listNoticeHours(3, testCase.steps))
		})
	}
}

func TestAChangeBeyondSevenDaysIsSentOnceTheShootIsWithinThem(t *testing.T) {
	steps := []refreshStep{{0, 90, ""}, {1, 50, ""}, {23, 50, ""}, {24, 50, ""}}

	assert.Equal(t, []int{24}, listNoticeHours(8, steps))
}

func TestAnOlderForecastLeavesTheStateUnchanged(t *testing.T) {
	previous := State{ForecastFetchedAt: firstRefresh, Latest: Assessment{Score: 90}}
	stale := observation{assessment: Assessment{Score: 40}, forecastFetchedAt: firstRefresh.Add(-time.Hour)}

	next, change := advanceState(&previous, stale, noticeTiming{now: firstRefresh, shootStart: firstRefresh})

	assert.Equal(t, previous, next)
	assert.Nil(t, change)
}

func TestTheCauseIsAFactorThatMovedWithTheScore(t *testing.T) {
	change := Change{
		Previous: Assessment{Score: 80, Readings: map[scoring.Factor]Reading{"rain": {10, 8}, "wind": {4, 3}, "cloud": {100, 0}}},
		Current:  Assessment{Score: 76, Readings: map[scoring.Factor]Reading{"rain": {45, 5}, "wind": {12, 1}, "cloud": {50, 4}}},
	}

	cause, exists := change.FindCause()

	assert.True(t, exists)
	assert.Equal(t, FactorChange{Factor: scoring.FactorRain, From: 10, To: 45}, cause)
}
