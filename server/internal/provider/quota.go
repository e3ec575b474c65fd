package provider

import (
	"time"

	"golang.org/x/time/rate"
)

// Quota limits the number of calls in any period of a given length. A request waits for room,
// and fails at once when there will be none before its context's deadline.
type Quota struct {
	limiter *rate.Limiter
}

// NewQuota returns a quota of callCount calls, at least 2, in any period.
func NewQuota(callCount int, period time.Duration) *Quota {
	// A token bucket admits its burst plus its refill, so the two must add up to callCount.
	burst := max(1, callCount/4)
	refillRate := rate.Limit(float64(callCount-burst) / period.Seconds())
	return &Quota{limiter: rate.NewLimiter(refillRate, burst)}
}
