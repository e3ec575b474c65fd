// Package openmeteo is the client of Open-Meteo, public or self-hosted.
package openmeteo

import (
	"net/url"
	"strings"
	"time"

	"sunslate.app/server/internal/provider"
)

// The credits that CC BY 4.0 requires for each kind of data.
var (
	ForecastAttributions = []provider.Attribution{
		{Text: "Weather data by Open-Meteo.com", URL: "https://open-meteo.com/"},
		{Text: "CC BY 4.0, processed by Sunslate", URL: "https://creativecommons.org/licenses/by/4.0/"},
	}
	EnsembleAttributions = []provider.Attribution{
		{Text: "Extended range by ECMWF", URL: "https://www.ecmwf.int/"},
	}
	GeocodingAttributions = []provider.Attribution{
		{Text: "Search by Open-Meteo.com", URL: "https://open-meteo.com/"},
		{Text: "Places by GeoNames, CC BY 4.0", URL: "https://www.geonames.org/"},
	}
)

// publicQuotas apply per IP address, so every client in the process shares them.
var publicQuotas = []*provider.Quota{
	provider.NewQuota(600, time.Minute),
	provider.NewQuota(5_000, time.Hour),
	provider.NewQuota(10_000, 24*time.Hour),
}

// Client talks to one Open-Meteo address. The public service has a host for each API, so create
// a Client for each.
type Client struct {
	*provider.Client
}

// NewClient returns a client for source. A public host gets one request at a time, within the
// public quotas; a self-hosted instance has no quota.
func NewClient(source provider.Source) *Client {
	return &Client{provider.NewClient(source, getLimits(source.BaseURL))}
}

func getLimits(baseURL string) provider.Limits {
	address, err := url.Parse(baseURL)
	if err == nil && strings.HasSuffix(address.Hostname(), ".open-meteo.com") {
		return provider.Limits{Concurrency: 1, Quotas: publicQuotas}
	}
	return provider.Limits{}
}
