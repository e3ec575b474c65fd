package cache

import (
	"context"
	"fmt"
	"maps"
	"runtime/debug"
	"time"
)

// loadTimeout bounds a load, including its time in the provider's queue.
const loadTimeout = time.Minute

// flight is a load in progress, shared by every caller that needs its key. Unlike with
// singleflight, callers see its start time, so one slow load cannot delay each of them anew.
type flight struct {
	startedAt time.Time
	cancel    context.CancelFunc
	done      chan struct{}
	// result may be read once done is closed.
	result record
}

// joinFlight returns the load in progress for id, and starts load if there is none. The load has
// its own context, so it finishes and fills the cache even when its callers have gone.
func (s *Store) joinFlight(id recordID, load func(context.Context) record) *flight {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if current, isRunning := s.flights[id]; isRunning {
		return current
	}
	if s.isClosed {
		// No caller waits for a flight with the zero start time.
		return &flight{}
	}
	ctx, cancel := context.WithTimeout(context.Background(), loadTimeout)
	started := &flight{startedAt: time.Now(), cancel: cancel, done: make(chan struct{})}
	s.flights[id] = started
	go s.runFlight(ctx, id, started, load)
	return started
}

func (s *Store) runFlight(ctx context.Context, id recordID, current *flight, load func(context.Context) record) {
	defer current.cancel()
	defer func() {
		// The HTTP server's recovery does not cover this goroutine.
		if cause := recover(); cause != nil {
			s.logger.Error("cache load panicked", "cache", id.Name, "panic", cause, "stack", string(debug.Stack()))
			current.result, _ = s.memory.GetIfPresent(id)
			current.result.failure = fmt.Errorf("load panicked: %v", cause)
		}
		s.mutex.Lock()
		defer s.mutex.Unlock()
		delete(s.flights, id)
		close(current.done)
	}()
	current.result = load(ctx)
}

func (s *Store) listFlights() map[recordID]*flight {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return maps.Clone(s.flights)
}

// Close cancels the loads in progress, waits for them and starts no more, so that the database
// can be closed.
func (s *Store) Close() {
	s.mutex.Lock()
	s.isClosed = true
	s.mutex.Unlock()
	for _, flight := range s.listFlights() {
		flight.cancel()
		<-flight.done
	}
}

// waitUntilAge waits until the flight is done or has run for maxAge, and reports which.
func (f *flight) waitUntilAge(ctx context.Context, maxAge time.Duration) (isDone bool) {
	ctx, cancel := context.WithDeadline(ctx, f.startedAt.Add(maxAge))
	defer cancel()
	select {
	case <-f.done:
		return true
	case <-ctx.Done():
		return false
	}
}
