package cache

import (
	"context"
	"strconv"
	"testing"
	"testing/synctest"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sunslate.app/server/internal/apperror"
	"sunslate.app/server/internal/principal"
	"sunslate.app/server/internal/ratelimit"
)

func newUserContext(t *testing.T) context.Context {
	return principal.NewContext(t.Context(), principal.Principal{UserID: uuid.New()})
}

// exhaustFetchLimit returns the context of a user who has caused fetchBurst fetches.
func exhaustFetchLimit(t *testing.T, cache *Cache[string]) context.Context {
	ctx := newUserContext(t)
	for index := range fetchBurst {
		_, err := cache.Get(ctx, strconv.Itoa(index), fetchValue("value"))
		require.NoError(t, err)
	}
	return ctx
}

func TestFetchOverTheUsersLimitIsRefused(t *testing.T) {
	cache, _ := newMemoryCache(t)

	_, err := cache.Get(exhaustFetchLimit(t, cache), "key", fetchValue("value"))

	assert.Equal(t, apperror.KindRateLimited, apperror.KindOf(err))
}

func TestFetchLimitRefills(t *testing.T) {
	cache, clock := newMemoryCache(t)
	ctx := exhaustFetchLimit(t, cache)
	clock.Advance(fetchRefillInterval)

	_, err := cache.Get(ctx, "key", fetchValue("value"))

	assert.NoError(t, err)
}

func TestUserOverTheLimitGetsTheStaleValue(t *testing.T) {
	cache, clock := newMemoryCache(t)
	getValue(t, cache, fetchValue("old"))
	clock.Advance(testOptions.TTL)

	entry, err := cache.Get(exhaustFetchLimit(t, cache), "key", fetchValue("new"))

	require.NoError(t, err)
	assert.Equal(t, "old", entry.Value)
}

func TestRefusedKeyIsFetchedForAnotherUser(t *testing.T) {
	cache, _ := newMemoryCache(t)
	_, err := cache.Get(exhaustFetchLimit(t, cache), "key", fetchValue("value"))
	require.Error(t, err)

	_, err = cache.Get(newUserContext(t), "key", fetchValue("value"))

	assert.NoError(t, err)
}

func TestCallerWhoJoinsARefusedLoadStartsTheirOwn(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		cache, _ := newMemoryCache(t)
		cache.Prefetch(t.Context(), "key", func(context.Context) (string, error) {
			time.Sleep(time.Millisecond)
			return "", errFetchLimit
		})

		_, err := cache.Get(newUserContext(t), "key", fetchValue("value"))

		assert.NoError(t, err)
	})
}

func TestCacheWithItsOwnLimiterIgnoresTheSharedLimit(t *testing.T) {
	cache, clock := newMemoryCache(t)
	ctx := exhaustFetchLimit(t, cache)
	cache.options.FetchLimiter = ratelimit.New(clock, 1, time.Hour)

	_, err := cache.Get(ctx, "key", fetchValue("value"))

	assert.NoError(t, err)
}
