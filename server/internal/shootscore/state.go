package shootscore

import (
	"cmp"
	"time"
)

const (
	noticeThreshold   = 15
	minNoticeInterval = 6 * time.Hour
	noticeHorizon     = 7 * 24 * time.Hour
)

// State is a shoot's latest assessment and the earlier ones that it is compared with.
type State struct {
	// ProfileHash identifies the preferences behind the assessments. Scores under different
	// preferences are not comparable, so a new hash starts a new State.
	ProfileHash       string    `json:"profileHash"`
	ForecastFetchedAt time.Time `json:"forecastFetchedAt"`

	Latest Assessment `json:"latest"`
	// First is where the trend starts.
	First Assessment `json:"first"`
	// Notified is the assessment in the last notice, or First before any notice.
	Notified Assessment `json:"notified"`
	// Deferred is the assessment before a change whose notice minNoticeInterval suppressed.
	Deferred *Assessment `json:"deferred,omitempty"`

	// Summary is derived from the fields above, so that listing shoots need not decode them.
	Summary Summary `json:"summary"`
}

// observation is the result of scoring a shoot once.
type observation struct {
	assessment        Assessment
	profileHash       string
	forecastFetchedAt time.Time
}

func (o observation) startsBaseline(previous *State) bool {
	return previous == nil || previous.ProfileHash != o.profileHash
}

// noticeTiming holds the instants that decide whether a notice may be sent.
type noticeTiming struct {
	now        time.Time
	shootStart time.Time
	// lastNoticeAt is zero before the first notice.
	lastNoticeAt time.Time
}

// advanceState returns the state after observed and the change to notify of, if any.
// previous is nil for a shoot without a score.
func advanceState(previous *State, observed observation, timing noticeTiming) (State, *Change) {
	current := observed.assessment
	if observed.startsBaseline(previous) {
		return State{
			ProfileHash:       observed.profileHash,
			ForecastFetchedAt: observed.forecastFetchedAt,
			Latest:            current,
			First:             current,
			Notified:          current,
		}, nil
	}
	// Another replica has already scored the shoot from a newer forecast.
	if observed.forecastFetchedAt.Before(previous.ForecastFetchedAt) {
		return *previous, nil
	}

	next := *previous
	next.Latest, next.ForecastFetchedAt = current, observed.forecastFetchedAt
	change := previous.findChangeToNotify(current)
	if timing.now.Sub(timing.lastNoticeAt) < minNoticeInterval {
		if change != nil && next.Deferred == nil {
			next.Deferred = &change.Previous
		}
		return next, nil
	}

	next.Deferred = nil
	if change == nil || timing.shootStart.Sub(timing.now) > noticeHorizon {
		return next, nil
	}
	next.Notified = current
	return next, change
}

// findChangeToNotify compares current with the last notice and with the last score. A deferred
// assessment replaces the last score, so a change that reverts before anyone is told stays silent.
func (s State) findChangeToNotify(current Assessment) *Change {
	for _, reference := range []Assessment{s.Notified, *cmp.Or(s.Deferred, &s.Latest)} {
		if change := (Change{Previous: reference, Current: current}); change.needsNotice() {
			return &change
		}
	}
	return nil
}
