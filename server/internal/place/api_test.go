package place_test

import (
	"net/http"
	"net/url"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sunslate.app/server/dev/weathertest"
	"sunslate.app/server/internal/api"
	"sunslate.app/server/internal/app"
	"sunslate.app/server/internal/apptest"
	"sunslate.app/server/internal/provider"
	"sunslate.app/server/internal/provider/providertest"
)

const mesaArchPath = "/places/reverse?lat=38.3879&lon=-109.8636"

var serverError = providertest.RespondWith(http.StatusInternalServerError, "")

func disablePhoton(dependencies *app.Dependencies) {
	dependencies.WeatherSources.Photon = provider.Source{}
}

func searchPlaces(user *apptest.User, text string) []api.PlaceMatch {
	return apptest.Decode[api.PlaceSearchResults](user.Get("/places?q="+url.QueryEscape(text)), http.StatusOK).Results
}

func describePosition(server *weathertest.Server, path string) api.PositionDescription {
	return apptest.Decode[api.PositionDescription](server.NewFreeUser().Get(path), http.StatusOK)
}

func TestDetroitMichiganIsFoundHoweverItIsTyped(t *testing.T) {
	user := weathertest.New(t, disablePhoton).NewFreeUser()
	expected := []api.PlaceMatch{{
		Name: "Detroit", Region: new("Michigan"), Country: new("United States"),
		Lat: 42.3314, Lon: -83.0457, Timezone: "America/Detroit",
	}}

	for _, text := range []string{"Detroit, Michigan", "Detroit Michigan", " DETROIT ,michigan,\n", "Detroit，Michigan"} {
		assert.Equal(t, expected, searchPlaces(user, text), text)
	}
}

func TestSpellingsOfOneQueryShareOneRequest(t *testing.T) {
	server := weathertest.New(t)
	user := server.NewFreeUser()

	searchPlaces(user, "New York")
	searchPlaces(user, " new  YORK ")

	assert.Len(t, server.Upstream.ListRequests("/v1/search"), 1)
}

func TestFullNameMatchesPrecedePrefixMatchesWithoutDuplicates(t *testing.T) {
	var labels []string
	for _, match := range searchPlaces(weathertest.New(t).NewFreeUser(), "detroit") {
		labels = append(labels, match.Name+", "+*match.Region)
	}

	assert.Equal(t, []string{"Detroit, Michigan", "Detroit, Oregon", "Detroit Lakes, Minnesota"}, labels)
}

func TestLandmarkGetsATimezone(t *testing.T) {
	results := searchPlaces(weathertest.New(t).NewFreeUser(), "Mesa Arch")

	require.Len(t, results, 1)
	assert.Equal(t, "America/Denver", results[0].Timezone)
}

func TestUnknownOrBlankQueryHasNoResults(t *testing.T) {
	user := weathertest.New(t).NewFreeUser()

	for _, text := range []string{"Atlantis", " , ", "\u0301\u0301"} {
		assert.Empty(t, searchPlaces(user, text), text)
	}
}

func TestLongNameIsShortenedToWhatALocationAccepts(t *testing.T) {
	server := weathertest.New(t, disablePhoton)
	body := `{"results": [{"name": "` + strings.Repeat("ø", 85) + `", "timezone": "Europe/Oslo"}]}`
	server.Upstream.SetHandler("/v1/search", providertest.RespondWith(http.StatusOK, body))

	assert.Equal(t, strings.Repeat("ø", 79)+"…", searchPlaces(server.NewFreeUser(), "øøø")[0].Name)
}

func TestOneFailingGeocoderLeavesTheResultsOfTheOther(t *testing.T) {
	for _, path := range []string{"/v1/search", "/api"} {
		server := weathertest.New(t)
		server.Upstream.SetHandler(path, serverError)

		assert.Len(t, searchPlaces(server.NewFreeUser(), "Moab"), 1, path)
	}
}

func TestGeocoderFailureIsNotReportedAsNoMatch(t *testing.T) {
	server := weathertest.New(t)
	server.Upstream.SetHandler("/api", serverError)

	server.NewFreeUser().Get("/places?q=Mesa+Arch").RequireError(http.StatusServiceUnavailable, "provider_unavailable")
}

func TestPositionGetsTheNameOfTheNearestPlace(t *testing.T) {
	assert.Equal(t, api.PositionDescription{
		Timezone: "America/Denver", Name: new("Mesa Arch"), Region: new("Utah"), Country: new("United States"),
		Attributions: []api.Attribution{{Text: "Test data"}},
	}, describePosition(weathertest.New(t), mesaArchPath))
}

func TestPositionHasOnlyATimezoneWithoutPhoton(t *testing.T) {
	description := describePosition(weathertest.New(t, disablePhoton), mesaArchPath)

	assert.Equal(t, api.PositionDescription{Timezone: "America/Denver", Attributions: []api.Attribution{}}, description)
}

func TestPhotonFailureLeavesThePositionsTimezone(t *testing.T) {
	server := weathertest.New(t)
	server.Upstream.SetHandler("/reverse", serverError)

	assert.Equal(t, "America/Denver", describePosition(server, mesaArchPath).Timezone)
}

func TestTimezoneFailureIsAnErrorRatherThanAGuess(t *testing.T) {
	server := weathertest.New(t)
	server.Upstream.SetHandler("/v1/forecast", serverError)

	server.NewFreeUser().Get(mesaArchPath).RequireError(http.StatusServiceUnavailable, "provider_unavailable")
}
