package cache

import (
	"context"
	"fmt"
	"maps"
	"slices"
	"time"
)

// InvalidateEntries makes the next Get of each matching key of the provider at baseURL ask the
// provider again. The values remain as the fallback for a failure. The memory layers of other
// replicas are not affected.
func (s *Store) InvalidateEntries(ctx context.Context, baseURL string, matchesKey func(key string) bool) error {
	matchesID := func(id recordID) bool { return id.BaseURL == baseURL && matchesKey(id.Key) }

	// A load in progress would otherwise store its outdated value afterwards.
	for id, flight := range s.listFlights() {
		if matchesID(id) {
			<-flight.done
		}
	}

	var keys []string
	db := s.db.WithContext(ctx)
	if err := db.Model(&entryRow{}).Where("base_url = ?", baseURL).Distinct().Pluck("key", &keys).Error; err != nil {
		return fmt.Errorf("list cache keys: %w", err)
	}
	keys = slices.DeleteFunc(keys, func(key string) bool { return !matchesKey(key) })
	err := db.Model(&entryRow{}).Where("base_url = ? AND key IN ?", baseURL, keys).Update("refresh_at", time.Time{}).Error
	if err != nil {
		return fmt.Errorf("invalidate cache entries: %w", err)
	}

	for id, cached := range maps.Collect(s.memory.All()) {
		if matchesID(id) {
			cached.refreshAt = time.Time{}
			s.memory.Set(id, cached)
		}
	}
	return nil
}
