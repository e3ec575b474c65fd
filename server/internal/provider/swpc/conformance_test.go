//go:build conformance

package swpc_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sunslate.app/server/internal/provider/providertest"
	"sunslate.app/server/internal/weather"
)

func TestConformanceKpForecast(t *testing.T) {
	forecast, err := fetchForecast(t, providertest.RespondWithSample(t, "swpc/kp_forecast_objects.json"))

	require.NoError(t, err)
	require.Len(t, forecast.Intervals, 81)
	recordingDate := time.Date(2026, time.August, 29, 0, 0, 0, 0, time.UTC)
	assert.Equal(t, recordingDate, forecast.ObservedUntil)
	assert.Equal(t, weather.KpInterval{Time: recordingDate, Kp: new(5.67)}, forecast.Intervals[56])
}

func TestConformanceFormerFormatIsAnError(t *testing.T) {
	_, err := fetchForecast(t, providertest.RespondWithSample(t, "swpc/kp_forecast_legacy_arrays.json"))

	assert.ErrorContains(t, err, "cannot unmarshal array")
}

func TestConformanceObservationFileIsNotAForecast(t *testing.T) {
	_, err := fetchForecast(t, providertest.RespondWithSample(t, "swpc/kp_observed_objects.json"))

	assert.ErrorContains(t, err, "no observed Kp value")
}

func TestConformanceOvationFileIsNotAForecast(t *testing.T) {
	sample := providertest.RespondWithSample(t, "swpc/ovation.json.gz")

	_, err := fetchForecast(t, http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		writer.Header().Set("Content-Encoding", "gzip")
		sample.ServeHTTP(writer, request)
	}))

	assert.ErrorContains(t, err, "cannot unmarshal object")
}
