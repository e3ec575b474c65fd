package fakeweather

import (
	"context"
	"encoding/json"
	"net/http"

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
	c.Provider.AddOverride(override)
	return c.Cache.InvalidateEntries(ctx, c.BaseURL, func(key string) bool {
		point, err := parseCoordinatePair(key)
		return err == nil && override.coversPoint(point)
	})
}

// ServeHTTP applies the Override in the request's JSON body and answers 204.
func (c Control) ServeHTTP(writer http.ResponseWriter, request *http.Request) {
	override, err := decodeOverride(request)
	if err != nil {
		http.Error(writer, err.Error(), http.StatusBadRequest)
		return
	}
	if err := c.ApplyOverride(request.Context(), override); err != nil {
		http.Error(writer, err.Error(), http.StatusInternalServerError)
		return
	}
	writer.WriteHeader(http.StatusNoContent)
}

func decodeOverride(request *http.Request) (Override, error) {
	decoder := json.NewDecoder(request.Body)
	decoder.DisallowUnknownFields()
	var override Override
	if err := decoder.Decode(&override); err != nil {
		return Override{}, err
	}
	return override, override.validate()
}
