// Package ratelimit limits how often something happens per key, within one server process.
package ratelimit

import (
	"time"

	"github.com/maypok86/otter/v2"
	"golang.org/x/time/rate"

	"sunslate.app/server/internal/apperror"
	"sunslate.app/server/internal/clock"
)

// maxKeyCount bounds the memory of one Limiter.
const maxKeyCount = 50_000

var errLimitExceeded = apperror.New(apperror.KindRateLimited, "rate_limited", "Too many attempts. Try again later.")

// Limiter keeps a token bucket for each key.
type Limiter struct {
	clock          clock.Clock
	burst          int
	refillInterval time.Duration
	buckets        *otter.Cache[string, *rate.Limiter]
}

// New returns a limiter that allows each key burst events at once, then one per refillInterval.
func New(clock clock.Clock, burst int, refillInterval time.Duration) *Limiter {
	buckets := otter.Must(&otter.Options[string, *rate.Limiter]{MaximumSize: maxKeyCount})
	return &Limiter{clock: clock, burst: burst, refillInterval: refillInterval, buckets: buckets}
}

// Consume counts one event for key. It returns a rate_limited error when key is over its limit.
func (l *Limiter) Consume(key string) error {
	bucket, _ := l.buckets.SetIfAbsent(key, rate.NewLimiter(rate.Every(l.refillInterval), l.burst))
	if !bucket.AllowN(l.clock.Now(), 1) {
		return errLimitExceeded
	}
	return nil
}

// Reset discards the events counted for key.
func (l *Limiter) Reset(key string) {
	l.buckets.Invalidate(key)
}
