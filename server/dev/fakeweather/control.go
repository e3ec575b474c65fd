package fakeweather

import (
	"context"

	"sunslate.app/server/internal/cache"
)

// Control changes the weather that a running server reports.
type Control struct {
	Provider *Provider
	// BaseURL is where the server reaches Provider.
	BaseURL string
	Cache   *cache.Store
}

// ApplyOverride adds override to the provider and invalidates the cache entries that it covers.
func (c Control) ApplyOverride(ctx context.Context, override Override) error {
	if err := override.validate(); err != nil {
		return err
	}
	c.Provider.addOverride(override)
	return c.Cache.InvalidateEntries(ctx, c.BaseURL, func(key string) bool {
		point, err := parseCoordinatePair(key)
		return err == nil && override.coversPoint(point)
	})
}
