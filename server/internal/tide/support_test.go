package tide_test

import (
	"net/http"
	"testing"

	"sunslate.app/server/dev/faketide"
	"sunslate.app/server/internal/api"
	"sunslate.app/server/internal/app"
	"sunslate.app/server/internal/apptest"
	"sunslate.app/server/internal/provider/providertest"
)

const (
	noaaStationsPath    = "/mdapi/prod/webapi/stations.json"
	noaaPredictionsPath = "/api/prod/datagetter"
	dfoStationsPath     = "/api/v1/stations"
	kartverketPath      = "/tideapi.php"
	marinePath          = "/v1/marine"

	bakerBeach = "/tides?lat=37.7936&lon=-122.4837"
	bergen     = "/tides?lat=60.39&lon=5.32"
	brighton   = "/tides?lat=50.82&lon=-0.14"
	halifax    = "/tides?lat=44.65&lon=-63.57"
)

var outage = providertest.RespondWith(http.StatusServiceUnavailable, "")

// tideServer is a test server whose real tide clients talk to the fake provider.
type tideServer struct {
	*apptest.Server
	fake     http.Handler
	upstream *providertest.Server
}

func newTideServer(t *testing.T) *tideServer {
	server := &tideServer{}
	server.Server = apptest.New(t, func(dependencies *app.Dependencies) {
		server.fake = faketide.NewProvider(dependencies.Clock)
		server.upstream = providertest.NewServer(t, server.fake)
		source := server.upstream.Source
		dependencies.TideSources = app.TideSources{NOAA: source, DFO: source, Kartverket: source, Marine: source}
	})
	return server
}

func (s *tideServer) getReport(path string) api.TideReport {
	return apptest.Decode[api.TideReport](s.NewProUser().Get(path), http.StatusOK)
}

func (s *tideServer) requireUnavailable(path string) {
	s.NewProUser().Get(path).RequireError(http.StatusServiceUnavailable, "provider_unavailable")
}

func respondWithBody(body string) http.Handler {
	return providertest.RespondWith(http.StatusOK, body)
}

// routeByQuery sends the requests whose parameter name has value to matching, and the rest to other.
func routeByQuery(name, value string, matching, other http.Handler) http.Handler {
	return http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		if request.URL.Query().Get(name) == value {
			matching.ServeHTTP(writer, request)
		} else {
			other.ServeHTTP(writer, request)
		}
	})
}
