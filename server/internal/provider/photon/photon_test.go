package photon_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sunslate.app/server/internal/geo"
	"sunslate.app/server/internal/provider/photon"
	"sunslate.app/server/internal/provider/providertest"
)

func searchSyntheticPlaces(t *testing.T, body string) ([]geo.Place, error) {
	server := providertest.NewServer(t, providertest.RespondWith(http.StatusOK, body))
	return photon.NewClient(server.Source).SearchPlaces(t.Context(), "query")
}

func TestUnnamedBuildingIsNamedByItsAddress(t *testing.T) {
	places, err := searchSyntheticPlaces(t, `{"features": [{"geometry": {"coordinates": [2, 1]},
		"properties": {"housenumber": "12", "street": "Harbor Road", "city": "Camden"}}]}`)

	require.NoError(t, err)
	assert.Equal(t, []geo.Place{{Point: geo.Point{Lat: 1, Lon: 2}, Name: "12 Harbor Road", Region: "Camden"}}, places)
}

func TestFeaturesWithoutNameOrPositionAreDropped(t *testing.T) {
	places, err := searchSyntheticPlaces(t, `{"features": [
		{"geometry": {"coordinates": [2, 1]}, "properties": {}},
		{"geometry": null, "properties": {"name": "Mesa Arch"}}]}`)

	require.NoError(t, err)
	assert.Empty(t, places)
}

func TestUnknownResponseShapeIsAnError(t *testing.T) {
	_, err := searchSyntheticPlaces(t, `{"message": "starting"}`)

	assert.ErrorContains(t, err, "no features array")
}
