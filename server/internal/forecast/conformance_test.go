//go:build conformance

package forecast_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sunslate.app/server/dev/weathertest"
	"sunslate.app/server/internal/api"
	"sunslate.app/server/internal/apptest"
	"sunslate.app/server/internal/provider/providertest"
)

// getRecordedForecast reads the recording on a second replica, so that it also passes through the
// database. The ensemble is unavailable.
func getRecordedForecast(t *testing.T) api.Forecast {
	server := weathertest.New(t)
	server.Clock.Set(time.Date(2026, time.October, 13, 6, 0, 0, 0, time.UTC))
	server.Upstream.SetHandler(seriesPath, providertest.RespondWithSample(t, "open_meteo/forecast_16_days_unixtime.json"))
	server.Upstream.SetHandler(ensemblePath, failureResponses["server error"])
	user := server.NewFreeUser()
	getParisForecast(user)

	forecast := apptest.Decode[api.Forecast](server.NewReplica().WithToken(user.AccessToken()).Get(parisPath), http.StatusOK)
	require.Len(t, server.Upstream.ListRequests(seriesPath), 1)
	require.Len(t, forecast.Hours, seriesHourCount)
	return forecast
}

func TestConformanceRecordedHourReachesTheAPIInMetricUnits(t *testing.T) {
	// The recording has wind of 23.9 km/h at 16:00 and gusts of 38.5 km/h stamped 17:00, and no
	// UV, wind direction or weather code.
	assert.Equal(t, api.ForecastHour{
		Time: time.Date(2026, time.October, 13, 16, 0, 0, 0, time.UTC),
		Temp: new(23.0), DewPoint: new(10.8), Humidity: new(46.0), Visibility: new(41960.0),
		Cloud: new(0.0), CloudLow: new(0.0), CloudMid: new(0.0), CloudHigh: new(0.0),
		Wind: new(6.64), Gust: new(10.69), Precip: new(0.0), PrecipProb: new(0.0),
	}, getRecordedForecast(t).Hours[40])
}

func TestConformanceRecordedWindIsConvertedFromKilometersPerHour(t *testing.T) {
	hours := getRecordedForecast(t).Hours

	// Recorded: 4.7, 10.5, 1.1, 21.5 and 3.1 km/h.
	for index, expected := range map[int]float64{0: 1.31, 1: 2.92, 30: 0.31, 41: 5.97, 407: 0.86} {
		assert.Equal(t, &expected, hours[index].Wind, "hour %d", index)
	}
}

func TestConformanceRecordedNullProbabilitiesStayNull(t *testing.T) {
	// The last 21 are null, and the shift to the start of the hour adds one.
	for index, hour := range getRecordedForecast(t).Hours {
		assert.Equal(t, index >= seriesHourCount-22, hour.PrecipProb == nil, "hour %d", index)
	}
}
