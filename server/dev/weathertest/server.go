// Package weathertest runs the test server with its real weather clients pointed at the fake
// provider.
package weathertest

import (
	"testing"

	"github.com/stretchr/testify/require"

	"sunslate.app/server/dev/fakeweather"
	"sunslate.app/server/internal/app"
	"sunslate.app/server/internal/apptest"
	"sunslate.app/server/internal/provider/providertest"
)

// Server is a test server with weather.
type Server struct {
	*apptest.Server
	// Upstream receives the requests of every weather client.
	Upstream *providertest.Server
	control  fakeweather.Control
	t        testing.TB
}

// New starts a server on a new database. The options apply after the weather sources are set.
func New(t testing.TB, options ...apptest.Option) *Server {
	t.Helper()
	server := &Server{t: t}
	useFakeWeather := func(dependencies *app.Dependencies) {
		server.control.Provider = fakeweather.NewProvider(dependencies.Clock)
		server.Upstream = providertest.NewServer(t, server.control.Provider)
		source := server.Upstream.Source
		dependencies.WeatherSources = app.WeatherSources{
			Forecast: source, Ensemble: source, Archive: source, Geocoding: source, Photon: source, NWS: source, SWPC: source,
		}
	}
	server.Server = apptest.New(t, append([]apptest.Option{useFakeWeather}, options...)...)
	server.control.BaseURL, server.control.Cache = server.Upstream.Source.BaseURL, server.App.Cache
	return server
}

// SetWeather changes the weather of the next forecast, whether or not one is cached.
func (s *Server) SetWeather(override fakeweather.Override) {
	s.t.Helper()
	require.NoError(s.t, s.control.ApplyOverride(s.t.Context(), override))
}
