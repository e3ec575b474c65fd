// Package fakeweather stands in for Open-Meteo, Photon, the NWS and the SWPC. It answers in their
// wire formats with generated weather, so the real clients, parsers and caches run against it.
package fakeweather

import (
	"encoding/json"
	"errors"
	"net/http"
	"net/url"
	"slices"
	"sync"
	"time"

	"sunslate.app/server/internal/clock"
	"sunslate.app/server/internal/geo"
)

var errOutage = errors.New("simulated outage")

type object = map[string]any

// Provider is an http.Handler for the endpoints of all four services.
type Provider struct {
	clock clock.Clock
	mux   *http.ServeMux

	mutex             sync.Mutex
	globalOverrides   []Override
	regionalOverrides []Override
	kpOverride        KpOverride
}

// NewProvider returns a provider whose forecasts start from the date of clock.
func NewProvider(clock clock.Clock) *Provider {
	p := &Provider{clock: clock, mux: http.NewServeMux()}
	p.mux.Handle("GET /v1/forecast", endpoint(p.buildForecasts))
	p.mux.Handle("GET /v1/seasonal", endpoint(p.buildEnsemble))
	p.mux.Handle("GET /v1/archive", endpoint(p.buildArchive))
	p.mux.Handle("GET /v1/search", endpoint(searchOpenMeteo))
	p.mux.Handle("GET /api", endpoint(searchPhoton))
	p.mux.Handle("GET /reverse", endpoint(reversePhoton))
	p.mux.Handle("GET /alerts/active", endpoint(p.buildAlerts))
	p.mux.Handle("GET /products/noaa-planetary-k-index-forecast.json", endpoint(p.buildKpFeed))
	return p
}

func (p *Provider) ServeHTTP(writer http.ResponseWriter, request *http.Request) {
	p.mux.ServeHTTP(writer, request)
}

func (p *Provider) addOverride(override Override) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	if override.Near == nil {
		p.globalOverrides = append(p.globalOverrides, override)
	} else {
		p.regionalOverrides = append(p.regionalOverrides, override)
	}
}

// getLocalWeather returns errOutage when an outage covers point now.
func (p *Provider) getLocalWeather(point geo.Point) (localWeather, error) {
	p.mutex.Lock()
	overrides := slices.Concat(p.globalOverrides, p.regionalOverrides)
	p.mutex.Unlock()
	overrides = slices.DeleteFunc(overrides, func(override Override) bool { return !override.coversPoint(point) })

	local := localWeather{point: point, overrides: overrides}
	if local.getScenario(p.clock.Now().Truncate(time.Hour)) == Outage {
		return localWeather{}, errOutage
	}
	return local, nil
}

// endpoint builds the JSON response to a query.
type endpoint func(query url.Values) (any, error)

func (buildResponse endpoint) ServeHTTP(writer http.ResponseWriter, request *http.Request) {
	status := http.StatusOK
	body, err := buildResponse(request.URL.Query())
	switch {
	case errors.Is(err, errOutage):
		status, body = http.StatusServiceUnavailable, object{"error": true, "reason": err.Error()}
	case errors.Is(err, errOutOfBounds):
		status, body = http.StatusBadRequest, object{"title": "Invalid Parameter", "status": 400, "detail": err.Error()}
	case err != nil:
		status, body = http.StatusBadRequest, object{"error": true, "reason": err.Error()}
	}
	writer.Header().Set("Content-Type", "application/json")
	writer.WriteHeader(status)
	// Encoding fails only when the client has gone.
	_ = json.NewEncoder(writer).Encode(body)
}
