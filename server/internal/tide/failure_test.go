package tide_test

import (
	"io"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"sunslate.app/server/internal/apptest"
)

// respondByPointCount answers a marine request for one point with land, and a request for the eight
// surrounding points with seven land cells followed by lastCell.
func respondByPointCount(lastCell string) http.Handler {
	return http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		body := marineLand
		if strings.Contains(request.URL.Query().Get("latitude"), ",") {
			body = "[" + strings.Repeat(marineLand+",", 7) + lastCell + "]"
		}
		_, _ = io.WriteString(writer, body)
	})
}

func TestProviderFailureIsAnError(t *testing.T) {
	const halifaxDataPath = dfoStationsPath + "/halifax/data"
	for name, testCase := range map[string]struct {
		path, upstreamPath string
		handler            http.Handler
	}{
		"NOAA list outage":        {bakerBeach, noaaStationsPath, outage},
		"NOAA list empty":         {bakerBeach, noaaStationsPath, respondWithBody(`{"stations":[]}`)},
		"NOAA predictions outage": {bakerBeach, noaaPredictionsPath, outage},
		"NOAA error with 200":     {bakerBeach, noaaPredictionsPath, respondWithBody(noaaNoPredictions)},
		"NOAA missing height":     {bakerBeach, noaaPredictionsPath, respondWithBody(`{"predictions":[{"t":"2027-06-15 09:00","type":"L"}]}`)},
		"DFO list outage":         {halifax, dfoStationsPath, outage},
		"DFO series outage":       {halifax, halifaxDataPath, outage},
		"DFO null series":         {halifax, halifaxDataPath, respondWithBody(`null`)},
		"DFO missing height":      {halifax, halifaxDataPath, respondWithBody(`[{"eventDate":"2027-06-15T09:00:00Z"},{}]`)},
		"Kartverket error":        {bergen, kartverketPath, respondWithBody(`<error>Service unavailable</error>`)},
		"Kartverket no data":      {bergen, kartverketPath, respondWithBody(`<tide><nodata info="No data"/></tide>`)},
		"model outage":            {brighton, marinePath, outage},
		"model gap":               {brighton, marinePath, respondWithBody(strings.Replace(marineSea, "0,1,0", "0,null,0", 1))},
	} {
		t.Run(name, func(t *testing.T) {
			server := newTideServer(t)
			server.upstream.SetHandler(testCase.upstreamPath, testCase.handler)

			server.requireUnavailable(testCase.path)
		})
	}
}

func TestAgencyOutageLeavesOtherRegionsWorking(t *testing.T) {
	server := newTideServer(t)
	server.upstream.SetHandler(noaaStationsPath, outage)

	assert.Equal(t, "Halifax", server.getReport(halifax).Station.Name)
	assert.Equal(t, "Bergen", server.getReport(bergen).Station.Name)
	assert.True(t, server.getReport(brighton).Estimated)
	assert.Empty(t, server.upstream.ListRequests(noaaStationsPath))
}

func TestStationNearABorderSurvivesTheOtherAgencysOutage(t *testing.T) {
	server := newTideServer(t)
	server.upstream.SetHandler(noaaStationsPath, outage)

	assert.Equal(t, "Vancouver", server.getReport("/tides?lat=49.28&lon=-123.12").Station.Name)
}

func TestCachedPredictionsCoverThreeDaysDuringAnOutage(t *testing.T) {
	for path, upstreamPath := range map[string]string{bergen: kartverketPath, brighton: marinePath} {
		server := newTideServer(t)
		server.getReport(path)
		server.upstream.SetHandler(upstreamPath, outage)
		server.Clock.Advance(35 * time.Hour)

		report := server.getReport(path)

		assert.Equal(t, apptest.StartTime, *report.FetchedAt)
		assertCoversThreeDays(t, report, server.Clock.Now())
	}
}

func TestModelIsSearchedAroundACoastPointWithoutSea(t *testing.T) {
	server := newTideServer(t)
	server.upstream.SetHandler(marinePath, respondByPointCount(marineSea))

	assert.Len(t, server.getReport(brighton).Extremes, 1)
}

func TestModelWithoutSeaNearbyIsAnError(t *testing.T) {
	server := newTideServer(t)
	server.upstream.SetHandler(marinePath, respondByPointCount(marineLand))

	server.NewProUser().Get(brighton).RequireError(http.StatusServiceUnavailable, "no_tide_estimate")
}
