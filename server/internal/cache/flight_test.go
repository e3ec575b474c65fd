package cache

import (
	"context"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// These tests run on synctest's virtual time, so their durations are exact and take no real time.

func blockFetch(ctx context.Context) (string, error) {
	<-ctx.Done()
	return "", ctx.Err()
}

func TestLoadOutlivesTheCallerThatStartedIt(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		cache, _ := newMemoryCache(t)
		ctx, cancel := context.WithTimeout(t.Context(), time.Second)
		defer cancel()
		_, err := cache.Get(ctx, "key", func(ctx context.Context) (string, error) {
			time.Sleep(2 * time.Second)
			return "shared", ctx.Err()
		})
		require.ErrorIs(t, err, context.DeadlineExceeded)

		assert.Equal(t, "shared", getValue(t, cache, failFetch))
	})
}

func TestBlockedRefreshServesTheStaleValueEarly(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		cache, clock := newMemoryCache(t)
		getValue(t, cache, fetchValue("old"))
		clock.Advance(time.Hour)
		calledAt := time.Now()

		assert.Equal(t, "old", getValue(t, cache, blockFetch))
		assert.Equal(t, staleMaxWait, time.Since(calledAt))
	})
}

func TestBlockedLoadDoesNotDelayLaterCallersAgain(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		cache, _ := newMemoryCache(t)
		calledAt := time.Now()

		for range 3 {
			_, err := cache.Get(t.Context(), "key", blockFetch)
			require.ErrorIs(t, err, ErrUnavailable)
		}

		assert.Equal(t, defaultMaxWait, time.Since(calledAt))
	})
}

func TestBlockedLoadDoesNotDelayOtherKeys(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		cache, _ := newMemoryCache(t)
		cache.Prefetch(t.Context(), "blocked", blockFetch)
		calledAt := time.Now()

		assert.Equal(t, "value", getValue(t, cache, fetchValue("value")))
		assert.Zero(t, time.Since(calledAt))
	})
}

func TestClosedStoreStartsNoLoad(t *testing.T) {
	cache, _ := newMemoryCache(t)
	cache.store.Close()

	_, err := cache.Get(t.Context(), "key", fetchValue("value"))

	assert.ErrorIs(t, err, ErrUnavailable)
}
