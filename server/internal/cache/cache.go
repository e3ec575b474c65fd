// Package cache keeps provider data, so that providers are asked rarely and their failures
// reach users only when there is nothing older to show.
package cache

import (
	"cmp"
	"context"
	"fmt"
	"time"

	"sunslate.app/server/internal/apperror"
	"sunslate.app/server/internal/ratelimit"
)

const (
	// defaultMaxWait leaves time to answer within the app's 10 s request timeout.
	defaultMaxWait = 8 * time.Second
	// staleMaxWait is how long a refresh may delay callers who could be served a stale value.
	staleMaxWait = 3 * time.Second
)

// ErrUnavailable reports that the provider failed or is slow, and that no older value exists.
var ErrUnavailable = apperror.New(apperror.KindUnavailable, "provider_unavailable",
	"Our data source isn't responding. Try again in a moment.")

// Options configure a Cache of values of type V.
type Options[V any] struct {
	// Name identifies the kind of data. Change it when the JSON form of V changes.
	Name string
	// BaseURL is the provider's address. It is part of every key.
	BaseURL string
	// TTL is how long a value is served without asking the provider.
	TTL time.Duration
	// MaxAge is how long after its fetch a value is served while the provider fails. It is at
	// least TTL.
	MaxAge time.Duration
	// MaxWait is how long after the start of a load its callers time out. Default 8 s.
	MaxWait time.Duration

	// ValidateUpdate, if set, can refuse to replace previous by next, which counts as a failure.
	ValidateUpdate func(previous, next V) error
	// GetRefreshTime, if set, replaces TTL for a value whose content determines its expiry.
	GetRefreshTime func(V) time.Time
	// GetExpiryTime, if set, replaces MaxAge for a value that is derived from older data.
	GetExpiryTime func(V) time.Time
	// FetchLimiter, if set, replaces the per-user fetch limit that all other caches share.
	FetchLimiter *ratelimit.Limiter
}

// Entry is a cached value. Value is shared between callers and must not be modified.
type Entry[V any] struct {
	Value V
	// FetchedAt is when the provider answered, also for a stale value.
	FetchedAt time.Time
	// RefreshAt is the earliest time at which Get can return something else. Get also sets it
	// when it returns an error.
	RefreshAt time.Time
}

// FetchFunc asks the provider for one value. Its context is not the caller's.
type FetchFunc[V any] func(context.Context) (V, error)

// Cache holds one kind of provider data by key.
type Cache[V any] struct {
	store   *Store
	options Options[V]
	// getSizeBytes is set only for a cache that does not use the database.
	getSizeBytes func(V) int
}

// New returns a cache whose values are kept in memory and, as JSON, in the database.
func New[V any](store *Store, options Options[V]) *Cache[V] {
	return &Cache[V]{store: store, options: options}
}

// NewInMemory returns a cache for values that are not worth a database write.
func NewInMemory[V any](store *Store, options Options[V], getSizeBytes func(V) int) *Cache[V] {
	return &Cache[V]{store: store, options: options, getSizeBytes: getSizeBytes}
}

// Get returns the value of key, calling fetch when it is missing or older than the TTL.
// Concurrent callers share one fetch. When the fetch fails or is slow, Get returns the stale
// value, and without one an error that wraps ErrUnavailable. A failed key is retried with
// exponential backoff. For a user over the fetch limit, the error is of kind KindRateLimited.
func (c *Cache[V]) Get(ctx context.Context, key string, fetch FetchFunc[V]) (Entry[V], error) {
	id := recordID{Name: c.options.Name, BaseURL: c.options.BaseURL, Key: key}
	cached, _ := c.store.memory.GetIfPresent(id)
	if cached.needsRefresh(c.store.clock.Now()) {
		cached = c.waitForLoad(ctx, id, c.limitFetch(ctx, fetch))
	}
	// The load may have been started by another user, whose limit does not apply to this caller.
	if cached.isRateLimited() {
		cached = c.waitForLoad(ctx, id, c.limitFetch(ctx, fetch))
	}
	if !cached.hasValue(c.store.clock.Now()) {
		if cached.isRateLimited() {
			return Entry[V]{RefreshAt: cached.refreshAt}, cached.failure
		}
		cause := cmp.Or(ctx.Err(), cached.failure, context.DeadlineExceeded)
		return Entry[V]{RefreshAt: cached.refreshAt}, fmt.Errorf("%w: %s: %w", ErrUnavailable, id.Name, cause)
	}
	return Entry[V]{Value: cached.value.(V), FetchedAt: cached.fetchedAt, RefreshAt: cached.refreshAt}, nil
}

// Prefetch starts the load that Get would start and does not wait for it, so that the values
// of several caches load in parallel.
func (c *Cache[V]) Prefetch(ctx context.Context, key string, fetch FetchFunc[V]) {
	id := recordID{Name: c.options.Name, BaseURL: c.options.BaseURL, Key: key}
	if cached, _ := c.store.memory.GetIfPresent(id); cached.needsRefresh(c.store.clock.Now()) {
		c.startLoad(id, c.limitFetch(ctx, fetch))
	}
}

func (c *Cache[V]) startLoad(id recordID, fetch FetchFunc[V]) *flight {
	return c.store.joinFlight(id, func(ctx context.Context) record { return c.loadRecord(ctx, id, fetch) })
}

func (c *Cache[V]) waitForLoad(ctx context.Context, id recordID, fetch FetchFunc[V]) record {
	flight := c.startLoad(id, fetch)
	maxWait := cmp.Or(c.options.MaxWait, defaultMaxWait)
	if flight.waitUntilAge(ctx, min(maxWait, staleMaxWait)) {
		return flight.result
	}
	// By now the load has copied any stale value from the database to memory.
	stale, _ := c.store.memory.GetIfPresent(id)
	if !stale.hasValue(c.store.clock.Now()) && flight.waitUntilAge(ctx, maxWait) {
		return flight.result
	}
	return stale
}
