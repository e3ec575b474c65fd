package cache

import (
	"context"
	"encoding/json"
	"errors"
	"time"
)

const (
	// The backoff after a failure doubles from firstRetryDelay to 32 times that, about 5 minutes.
	firstRetryDelay     = 10 * time.Second
	maxBackoffDoublings = 5
	// databaseTimeout keeps a stalled database from delaying data that the provider can supply.
	databaseTimeout = 3 * time.Second
)

// loadRecord brings the record of id up to date from the database or, failing that, the provider.
func (c *Cache[V]) loadRecord(ctx context.Context, id recordID, fetch FetchFunc[V]) record {
	store := c.store
	isPersistent := c.getSizeBytes == nil

	// Another load may have finished since the caller looked.
	cached, _ := store.memory.GetIfPresent(id)
	if isPersistent && cached.needsRefresh(store.clock.Now()) {
		stored, err := c.readRecord(ctx, id)
		if err != nil {
			store.logger.Warn("cache read failed", "cache", id.Name, "error", err)
		} else if stored.fetchedAt.After(cached.fetchedAt) {
			cached = stored
			store.memory.Set(id, cached)
		}
	}
	if !cached.needsRefresh(store.clock.Now()) {
		return cached
	}

	value, err := fetch(ctx)
	if err == nil && c.options.ValidateUpdate != nil && cached.hasValue(store.clock.Now()) {
		err = c.options.ValidateUpdate(cached.value.(V), value)
	}
	if err != nil {
		return store.recordFailure(id, cached, err)
	}

	fresh := c.buildRecord(value)
	if !isPersistent {
		fresh.sizeBytes = c.getSizeBytes(value)
	} else if fresh.sizeBytes, err = c.writeRecord(ctx, id, fresh); err != nil {
		store.logger.Warn("cache write failed", "cache", id.Name, "error", err)
	}
	store.memory.Set(id, fresh)
	return fresh
}

// recordFailure keeps the value of cached and postpones the next attempt.
func (s *Store) recordFailure(id recordID, cached record, failure error) record {
	cached.failure = failure
	// When a fetch reads another cache, that cache has logged the failure and has its own backoff.
	// One user's fetch limit must not delay the fetches of others.
	if errors.Is(failure, ErrUnavailable) || cached.isRateLimited() {
		return cached
	}
	s.logger.Warn("cache refresh failed", "cache", id.Name, "error", failure)
	cached.refreshAt = s.clock.Now().Add(firstRetryDelay << min(cached.failureCount, maxBackoffDoublings))
	cached.failureCount++
	s.memory.Set(id, cached)
	return cached
}

func (c *Cache[V]) buildRecord(value V) record {
	// PostgreSQL drops nanoseconds, and every replica must report the same fetch time.
	now := c.store.clock.Now().UTC().Truncate(time.Millisecond)
	fresh := record{
		value:     value,
		fetchedAt: now,
		refreshAt: now.Add(c.options.TTL),
		expiresAt: now.Add(max(c.options.TTL, c.options.MaxAge)),
	}
	if c.options.GetRefreshTime != nil {
		fresh.refreshAt = c.options.GetRefreshTime(value)
	}
	if c.options.GetExpiryTime != nil {
		fresh.expiresAt = c.options.GetExpiryTime(value)
	}
	return fresh
}

// readRecord returns the zero record when the database has no usable entry for id.
func (c *Cache[V]) readRecord(ctx context.Context, id recordID) (record, error) {
	ctx, cancel := context.WithTimeout(ctx, databaseTimeout)
	defer cancel()
	row, isFound, err := c.store.findRow(ctx, id)
	if err != nil || !isFound {
		return record{}, err
	}
	var value V
	if err := json.Unmarshal(row.Value, &value); err != nil {
		return record{}, err
	}
	return record{
		value:     value,
		sizeBytes: len(row.Value),
		fetchedAt: row.FetchedAt.UTC(),
		refreshAt: row.RefreshAt,
		expiresAt: row.ExpiresAt,
	}, nil
}

// writeRecord returns the length of the value's JSON, also on failure. It serves as an estimate
// of the value's size in memory.
func (c *Cache[V]) writeRecord(ctx context.Context, id recordID, fresh record) (sizeBytes int, err error) {
	encoded, err := json.Marshal(fresh.value)
	if err != nil {
		return 0, err
	}
	ctx, cancel := context.WithTimeout(ctx, databaseTimeout)
	defer cancel()
	return len(encoded), c.store.saveRow(ctx, entryRow{
		Identity:  id,
		Value:     encoded,
		FetchedAt: fresh.fetchedAt,
		RefreshAt: fresh.refreshAt,
		ExpiresAt: fresh.expiresAt,
	})
}
