package forecast_test

import (
	"net/http"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sunslate.app/server/dev/weathertest"
	"sunslate.app/server/internal/api"
	"sunslate.app/server/internal/apptest"
	"sunslate.app/server/internal/geo"
	"sunslate.app/server/internal/timezone"
)

const (
	parisPath    = "/forecast?lat=48.8534&lon=2.3488"
	seriesPath   = "/v1/forecast"
	ensemblePath = "/v1/seasonal"
	// seriesHourCount covers yesterday and 16 days.
	seriesHourCount = 17 * 24
)

func getParisForecast(user *apptest.User) api.Forecast {
	return apptest.Decode[api.Forecast](user.Get(parisPath), http.StatusOK)
}

func TestEveryHourFromYesterdayToTheNightOfDay30CanBeScored(t *testing.T) {
	server := weathertest.New(t)
	user := server.NewFreeUser()
	queriesByZone := map[string]string{
		"Pacific/Auckland": "lat=-36.85&lon=174.76",
		"Asia/Kathmandu":   "lat=27.7&lon=85.32",
		"America/St_Johns": "lat=47.56&lon=-52.71",
		"Pacific/Honolulu": "lat=21.31&lon=-157.86",
	}
	for zoneName, query := range queriesByZone {
		forecast := apptest.Decode[api.Forecast](user.Get("/forecast?"+query), http.StatusOK)

		require.Equal(t, zoneName, forecast.Timezone)
		zone, err := timezone.Load(zoneName)
		require.NoError(t, err)
		year, month, day := server.Clock.Now().In(zone).Date()
		first, last := forecast.Hours[0].Time, forecast.Hours[len(forecast.Hours)-1].Time
		assert.Less(t, first, time.Date(year, month, day-1, 1, 0, 0, 0, zone), zoneName)
		assert.Greater(t, last, time.Date(year, month, day+30, 12, 0, 0, 0, zone), zoneName)
		for index, hour := range forecast.Hours {
			require.Equal(t, first.Truncate(time.Hour).Add(time.Duration(index)*time.Hour), hour.Time)
			require.NotContains(t, []*float64{hour.Temp, hour.Cloud, hour.Wind, hour.PrecipProb}, (*float64)(nil), hour.Time)
		}
	}
}

func TestOnlyEnsembleHoursHaveSpread(t *testing.T) {
	forecast := getParisForecast(weathertest.New(t).NewFreeUser())

	require.Greater(t, len(forecast.Hours), seriesHourCount)
	for index, hour := range forecast.Hours {
		require.Equal(t, index >= seriesHourCount, hour.Spread != nil, hour.Time)
	}
}

func TestGzippedForecastIsAtMost30Kilobytes(t *testing.T) {
	response := weathertest.New(t).NewFreeUser().WithHeader("Accept-Encoding", "gzip").Get(parisPath)

	response.RequireStatus(http.StatusOK)
	assert.Equal(t, "gzip", response.Header.Get("Content-Encoding"))
	assert.LessOrEqual(t, len(response.Body), 30_000)
}

func TestCurrentETagGets304(t *testing.T) {
	user := weathertest.New(t).NewFreeUser()
	etag := user.Get(parisPath).Header.Get("ETag")

	response := user.WithHeader("If-None-Match", etag).Get(parisPath)

	response.RequireStatus(http.StatusNotModified)
	assert.Empty(t, response.Body)
}

func TestETagOfAnOutdatedForecastGetsTheNewOne(t *testing.T) {
	server := weathertest.New(t)
	user := server.NewFreeUser()
	etag := user.Get(parisPath).Header.Get("ETag")
	server.Clock.Advance(time.Hour)

	forecast := apptest.Decode[api.Forecast](user.WithHeader("If-None-Match", etag).Get(parisPath), http.StatusOK)

	assert.Equal(t, server.Clock.Now(), forecast.FetchedAt)
}

func TestReplicaServesTheSameETagWithoutAskingTheProvider(t *testing.T) {
	server := weathertest.New(t)
	user := server.NewFreeUser()
	etag := user.Get(parisPath).Header.Get("ETag")

	response := server.NewReplica().WithToken(user.AccessToken()).WithHeader("If-None-Match", etag).Get(parisPath)

	response.RequireStatus(http.StatusNotModified)
	assert.Len(t, server.Upstream.ListRequests(seriesPath), 1)
}

func TestPositionsInOneCellShareOneRequestForItsCenter(t *testing.T) {
	server := weathertest.New(t)

	server.NewFreeUser().Get(parisPath).RequireStatus(http.StatusOK)
	server.NewFreeUser().Get("/forecast?lat=48.8651&lon=2.3333").RequireStatus(http.StatusOK)

	requests := server.Upstream.ListRequests(seriesPath)
	require.Len(t, requests, 1)
	assert.Contains(t, requests[0].URL.RawQuery, "latitude=48.8600&longitude=2.3400")
}

func TestConcurrentMissesMakeOneRequestPerEndpoint(t *testing.T) {
	server := weathertest.New(t)
	accessToken := server.NewFreeUser().AccessToken()

	countByStatus := apptest.SendConcurrently(1000, func(int) *apptest.Response {
		// The test client would validate each response, which takes far longer than serving it.
		recorder := httptest.NewRecorder()
		server.App.Router.ServeHTTP(recorder, newGzipRequest(t, parisPath, accessToken))
		return &apptest.Response{Status: recorder.Code}
	})

	assert.Equal(t, map[int]int{http.StatusOK: 1000}, countByStatus)
	assert.Len(t, server.Upstream.ListRequests(seriesPath), 1)
	assert.Len(t, server.Upstream.ListRequests(ensemblePath), 1)
}

func TestShortRangeForecastDoesNotFetchTheEnsemble(t *testing.T) {
	server := weathertest.New(t)

	forecast, err := server.App.Forecasts.GetShortRangeForecast(t.Context(), geo.Point{Lat: 48.85, Lon: 2.35}.Cell())

	require.NoError(t, err)
	assert.Len(t, forecast.Hours, seriesHourCount)
	assert.Empty(t, server.Upstream.ListRequests(ensemblePath))
}

func newGzipRequest(t testing.TB, url, accessToken string) *http.Request {
	request, err := http.NewRequestWithContext(t.Context(), http.MethodGet, url, http.NoBody)
	assert.NoError(t, err)
	request.Header.Set("Authorization", "Bearer "+accessToken)
	request.Header.Set("Accept-Encoding", "gzip")
	return request
}
