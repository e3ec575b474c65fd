package provider

import (
	"errors"
	"fmt"
	"net/http"
	"strconv"
	"sync"
	"time"
)

const (
	maxConsecutiveFailures = 10
	pauseAfterFailures     = 5 * time.Second
	// defaultRetryAfter applies to a 429 without a Retry-After header.
	defaultRetryAfter = 5 * time.Second
	maxRetryAfter     = 24 * time.Hour
)

// circuitBreaker stops requests to a service that asked for a pause or that keeps failing.
type circuitBreaker struct {
	mutex        sync.Mutex
	openUntil    time.Time
	failureCount int
}

func (b *circuitBreaker) checkClosed() error {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	if remaining := time.Until(b.openUntil); remaining > 0 {
		return fmt.Errorf("requests are paused for %s", remaining.Round(time.Second))
	}
	return nil
}

func (b *circuitBreaker) recordResult(err error) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	statusError, hasStatus := errors.AsType[*StatusError](err)
	if err == nil || (hasStatus && statusError.StatusCode < http.StatusInternalServerError) {
		b.failureCount = 0
		return
	}
	b.failureCount++
	if b.failureCount >= maxConsecutiveFailures {
		b.openCircuit(pauseAfterFailures)
	}
}

func (b *circuitBreaker) applyRetryAfter(response *http.Response) {
	var pause time.Duration
	header := response.Header.Get("Retry-After")
	if seconds, err := strconv.ParseInt(header, 10, 32); err == nil {
		pause = time.Duration(seconds) * time.Second
	} else if date, err := http.ParseTime(header); err == nil {
		pause = time.Until(date)
	} else if response.StatusCode == http.StatusTooManyRequests {
		pause = defaultRetryAfter
	}
	b.mutex.Lock()
	defer b.mutex.Unlock()
	b.openCircuit(min(pause, maxRetryAfter))
}

// openCircuit never shortens a pause. The caller holds the mutex.
func (b *circuitBreaker) openCircuit(pause time.Duration) {
	if until := time.Now().Add(pause); until.After(b.openUntil) {
		b.openUntil = until
	}
}
