package router_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"sunslate.app/server/internal/api"
	"sunslate.app/server/internal/apptest"
)

func TestSchemaViolationsAreReportedPerField(t *testing.T) {
	response := apptest.New(t).NewFreeUser().Post("/locations", apptest.Object{"name": strings.Repeat("x", 81), "lat": 91, "lon": "west"})

	assert.Equal(t, map[string]string{
		"name":     "Use at most 80 characters.",
		"lat":      "Enter 90 or less.",
		"lon":      "This value is not valid.",
		"timezone": "This field is required.",
	}, *response.RequireError(http.StatusBadRequest, "validation_failed").Fields)
}

func TestMaxLengthCountsCharacters(t *testing.T) {
	name := strings.Repeat("🌅", 80)

	assert.Equal(t, name, apptest.New(t).NewFreeUser().CreateLocation(name).Name)
}

func TestMalformedBodyIsRefused(t *testing.T) {
	user := apptest.New(t).NewFreeUser()
	for _, body := range []string{"", "{", "null", "[]", `{"lat": NaN}`} {
		user.Post("/locations", []byte(body)).RequireError(http.StatusBadRequest, "malformed_request")
	}
}

func TestOversizedBodyIsRefused(t *testing.T) {
	response := apptest.New(t).NewFreeUser().Post("/locations", apptest.NewPlace(strings.Repeat("x", 64<<10)))

	response.RequireError(http.StatusRequestEntityTooLarge, "body_too_large")
}

func TestUnstorableTextIsRefused(t *testing.T) {
	user := apptest.New(t).NewFreeUser()

	user.Post("/locations", apptest.NewPlace("A\x00B")).RequireInvalidField("name")
	user.Get("/locations?q=%00").RequireInvalidField("q")
	user.Get("/locations?q=%ff").RequireInvalidField("q")
}

func TestNonFiniteParameterIsRefused(t *testing.T) {
	user := apptest.New(t).NewFreeUser()
	for _, value := range []string{"NaN", "Inf", "1e999"} {
		user.Get("/forecast?lon=0&lat=" + value).RequireInvalidField("lat")
	}
}

func TestMalformedIDIsRefused(t *testing.T) {
	apptest.New(t).NewFreeUser().Delete("/locations/42").RequireInvalidField("id")
}

func TestPropertyInOtherCaseDoesNotBypassValidation(t *testing.T) {
	body := []byte(`{"name": "A", "lat": 1, "LAT": 999, "lon": 2, "timezone": "UTC"}`)

	location := apptest.Decode[api.Location](apptest.New(t).NewFreeUser().Post("/locations", body), http.StatusCreated)

	assert.Equal(t, 1.0, location.Lat)
}

func TestUnknownRouteIsNotFound(t *testing.T) {
	apptest.New(t).Anonymous().Get("/unknown").RequireError(http.StatusNotFound, "not_found")
}
