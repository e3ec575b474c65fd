package cache

import (
	"context"
	"errors"
	"log/slog"
	"strconv"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sunslate.app/server/internal/clock/clocktest"
	"sunslate.app/server/internal/database"
)

var (
	startTime   = time.Date(2027, time.June, 15, 12, 0, 0, 0, time.UTC)
	errProvider = errors.New("provider failed")
	testOptions = Options[string]{Name: "test", BaseURL: "http://provider.test", TTL: time.Hour, MaxAge: 24 * time.Hour}
)

func newTestStore(t *testing.T, db *database.DB) (*Store, *clocktest.Clock) {
	clock := clocktest.New(startTime)
	store := NewStore(db, clock, slog.New(slog.DiscardHandler))
	t.Cleanup(store.Close)
	return store, clock
}

func newMemoryCache(t *testing.T) (*Cache[string], *clocktest.Clock) {
	store, clock := newTestStore(t, nil)
	return NewInMemory(store, testOptions, func(value string) int { return len(value) }), clock
}

func fetchValue(value string) FetchFunc[string] {
	return func(context.Context) (string, error) { return value, nil }
}

func failFetch(context.Context) (string, error) {
	return "", errProvider
}

func getValue(t *testing.T, cache *Cache[string], fetch FetchFunc[string]) string {
	t.Helper()
	entry, err := cache.Get(t.Context(), "key", fetch)
	require.NoError(t, err)
	return entry.Value
}

func TestValueIsFetchedAgainOnlyAfterItsTTL(t *testing.T) {
	cache, clock := newMemoryCache(t)
	getValue(t, cache, fetchValue("old"))

	clock.Advance(time.Hour - time.Second)
	assert.Equal(t, "old", getValue(t, cache, fetchValue("new")))
	clock.Advance(time.Second)
	assert.Equal(t, "new", getValue(t, cache, fetchValue("new")))
}

func TestFailureServesTheStaleValueWithItsFetchTime(t *testing.T) {
	cache, clock := newMemoryCache(t)
	getValue(t, cache, fetchValue("old"))
	clock.Advance(8 * time.Hour)

	entry, err := cache.Get(t.Context(), "key", failFetch)

	require.NoError(t, err)
	assert.Equal(t, "old", entry.Value)
	assert.Equal(t, startTime, entry.FetchedAt)
}

func TestValueOlderThanMaxAgeIsNotServed(t *testing.T) {
	cache, clock := newMemoryCache(t)
	getValue(t, cache, fetchValue("old"))
	clock.Advance(24 * time.Hour)

	_, err := cache.Get(t.Context(), "key", failFetch)

	assert.ErrorIs(t, err, ErrUnavailable)
	assert.ErrorIs(t, err, errProvider)
}

func TestFailingKeyIsRetriedWithExponentialBackoff(t *testing.T) {
	cache, clock := newMemoryCache(t)
	var attemptSeconds []float64
	fetch := func(context.Context) (string, error) {
		attemptSeconds = append(attemptSeconds, clock.Now().Sub(startTime).Seconds())
		return "", errProvider
	}

	for range 1000 {
		_, err := cache.Get(t.Context(), "key", fetch)
		require.ErrorIs(t, err, errProvider)
		clock.Advance(time.Second)
	}

	assert.Equal(t, []float64{0, 10, 30, 70, 150, 310, 630, 950}, attemptSeconds)
}

func TestFailureOfANestedCacheAddsNoBackoff(t *testing.T) {
	cache, _ := newMemoryCache(t)
	_, err := cache.Get(t.Context(), "key", func(context.Context) (string, error) { return "", ErrUnavailable })
	require.Error(t, err)

	assert.Equal(t, "new", getValue(t, cache, fetchValue("new")))
}

func TestPanicInFetchIsAFailure(t *testing.T) {
	cache, _ := newMemoryCache(t)

	_, err := cache.Get(t.Context(), "key", func(context.Context) (string, error) { panic("index out of range") })

	assert.ErrorIs(t, err, ErrUnavailable)
}

func TestMemoryLayerStaysWithinItsLimit(t *testing.T) {
	const valueSizeBytes = 1 << 20
	store, _ := newTestStore(t, nil)
	cache := NewInMemory(store, testOptions, func(string) int { return valueSizeBytes })

	for index := range 200 {
		_, err := cache.Get(t.Context(), strconv.Itoa(index), fetchValue("value"))
		require.NoError(t, err)
	}

	store.memory.CleanUp()
	assert.LessOrEqual(t, store.memory.EstimatedSize(), maxMemoryBytes/valueSizeBytes)
}
