//go:build conformance

package photon_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sunslate.app/server/internal/geo"
	"sunslate.app/server/internal/provider/photon"
	"sunslate.app/server/internal/provider/providertest"
)

func newSampleClient(t *testing.T, name string) *photon.Client {
	return photon.NewClient(providertest.NewServer(t, providertest.RespondWithSample(t, "photon/"+name)).Source)
}

func TestConformanceSearch(t *testing.T) {
	places, err := newSampleClient(t, "search.json").SearchPlaces(t.Context(), "holy don")

	require.NoError(t, err)
	require.Len(t, places, 8)
	assert.Equal(t, geo.Place{
		Point: geo.Point{Lat: 43.6559037, Lon: -70.2748563},
		Name:  "Holy Donut", Region: "Portland, Maine", Country: "United States",
	}, places[0])
}

func TestConformanceReverse(t *testing.T) {
	places, err := newSampleClient(t, "reverse.json").FindNearbyPlaces(t.Context(), geo.Point{Lat: 52, Lon: 10})

	require.NoError(t, err)
	assert.Equal(t, []geo.Place{{
		Point: geo.Point{Lat: 51.9982968, Lon: 9.998645},
		Name:  "Geographischer Punkt", Region: "Lamspringe, Niedersachsen", Country: "Deutschland",
	}}, places)
}

func TestConformanceNoMatch(t *testing.T) {
	places, err := newSampleClient(t, "empty.json").SearchPlaces(t.Context(), "query")

	require.NoError(t, err)
	assert.Empty(t, places)
}
