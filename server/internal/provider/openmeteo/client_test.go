package openmeteo

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"sunslate.app/server/internal/geo"
	"sunslate.app/server/internal/provider"
	"sunslate.app/server/internal/provider/providertest"
)

var berlinPoint = geo.Point{Lat: 52.52, Lon: 13.42}

// newSyntheticClient returns a client whose every request is answered with body.
func newSyntheticClient(t *testing.T, body string) *Client {
	return NewClient(providertest.NewServer(t, providertest.RespondWith(http.StatusOK, body)).Source)
}

func mustParseTime(text string) time.Time {
	parsed, err := time.Parse(time.RFC3339, text)
	if err != nil {
		panic(err)
	}
	return parsed.UTC()
}

func TestPublicHostGetsOneRequestAtATimeWithinQuotas(t *testing.T) {
	assert.Equal(t, provider.Limits{Concurrency: 1, Quotas: publicQuotas}, getLimits("https://seasonal-api.open-meteo.com"))
}

func TestSelfHostedInstanceHasNoQuota(t *testing.T) {
	assert.Empty(t, getLimits("http://open-meteo.example.com:8080").Quotas)
}
