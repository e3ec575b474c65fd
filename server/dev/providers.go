package main

import (
	"context"
	"net/http"
	"net/http/httptest"

	"sunslate.app/server/internal/provider"
)

// sampleAttributions replace the credits of every provider that is faked.
var sampleAttributions = []provider.Attribution{{Text: "Sample data"}}

// startFakeProvider serves handler on loopback until ctx ends, and returns its base URL. The port
// differs on every start, so the cache entries of an earlier run are not reused.
func startFakeProvider(ctx context.Context, handler http.Handler) string {
	server := httptest.NewServer(handler)
	context.AfterFunc(ctx, server.Close)
	return server.URL
}
