//go:build conformance

package tide_test

import (
	"math"
	"net/http"
	"net/http/httptest"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sunslate.app/server/internal/api"
	"sunslate.app/server/internal/provider/noaa"
	"sunslate.app/server/internal/provider/providertest"
	"sunslate.app/server/internal/sealevel"
)

const boston = "/tides?lat=42.354&lon=-71.05"

func buildPoint(month time.Month, day, hour, minute int, height float64, pointType api.TidePointType) api.TidePoint {
	return api.TidePoint{Time: time.Date(2026, month, day, hour, minute, 0, 0, time.UTC), Height: height, Type: pointType}
}

// newRecordedServer replays the agencies' recordings of September 2026.
func newRecordedServer(t *testing.T) *tideServer {
	replaySample := func(name string) http.Handler { return providertest.RespondWithSample(t, name) }
	server := newTideServer(t)
	server.Clock.Set(time.Date(2026, time.September, 26, 20, 0, 0, 0, time.UTC))
	server.upstream.SetHandler(noaaStationsPath, replaySample("noaa_coops/stations.json"))
	server.upstream.SetHandler(noaaPredictionsPath, routeByQuery("station", "8444351", replaySample("noaa_coops/hilo_subordinate_8444351.json"),
		routeByQuery("interval", "hilo", replaySample("noaa_coops/hilo_reference_8443970.json"), replaySample("noaa_coops/curve_15_minutes_8443970.json"))))
	server.upstream.SetHandler(dfoStationsPath, replaySample("dfo_iwls/stations.json"))
	server.upstream.SetHandler(dfoStationsPath+"/5cebf1df3d0f4a073c4bbcbb/data",
		routeByQuery("time-series-code", "wlp-hilo", replaySample("dfo_iwls/hilo_halifax.json"), replaySample("dfo_iwls/curve_halifax.json")))
	server.upstream.SetHandler(kartverketPath, routeByQuery("tide_request", "stationlist", replaySample("kartverket/stations.xml"),
		routeByQuery("datatype", "tab", replaySample("kartverket/hilo_bergen.xml"), replaySample("kartverket/curve_bergen.xml"))))
	return server
}

func newNOAAClient(t *testing.T, sampleName string) *noaa.Client {
	return noaa.NewClient(providertest.NewServer(t, providertest.RespondWithSample(t, "noaa_coops/"+sampleName)).Source)
}

func TestConformanceRecordedStations(t *testing.T) {
	for name, testCase := range map[string]struct {
		path                         string
		expectedLow, expectedOnCurve api.TidePoint
	}{
		"Boston":  {boston, buildPoint(9, 26, 9, 24, 0.078, "L"), buildPoint(9, 26, 4, 15, 2.91, "curve")},
		"Hull":    {"/tides?lat=42.303&lon=-70.92", buildPoint(9, 26, 9, 31, 0.076, "L"), buildPoint(9, 26, 9, 30, 0.076, "curve")},
		"Halifax": {"/tides?lat=44.659&lon=-63.583", buildPoint(9, 26, 5, 20, 0.242, "L"), buildPoint(9, 26, 3, 15, 0.583, "curve")},
		"Bergen":  {bergen, buildPoint(9, 26, 3, 22, 0.354, "L"), buildPoint(9, 25, 22, 10, 1.533, "curve")},
	} {
		t.Run(name, func(t *testing.T) {
			report := newRecordedServer(t).getReport(testCase.path)

			require.NotNil(t, report.Station)
			assert.Equal(t, name, report.Station.Name)
			assert.Equal(t, name == "Hull", report.Interpolated)
			assert.Contains(t, report.Extremes, testCase.expectedLow)
			assert.Contains(t, report.Curve, testCase.expectedOnCurve)
			for index, extreme := range report.Extremes[1:] {
				assert.NotEqual(t, report.Extremes[index].Type, extreme.Type, "highs and lows must alternate")
			}
		})
	}
}

func TestConformanceRecordedErrorsAreUnavailable(t *testing.T) {
	for name, upstreamPath := range map[string]string{
		"error_no_data.json":         noaaPredictionsPath,
		"error_range_exceeded.json":  noaaPredictionsPath,
		"error_unknown_station.json": noaaStationsPath,
	} {
		t.Run(name, func(t *testing.T) {
			server := newRecordedServer(t)
			server.upstream.SetHandler(upstreamPath, providertest.RespondWithSample(t, "noaa_coops/"+name))

			server.requireUnavailable(boston)
		})
	}
}

func TestConformanceSubordinateStationHasNoCurve(t *testing.T) {
	stations, err := newNOAAClient(t, "station_subordinate.json").FetchStations(t.Context())

	require.NoError(t, err)
	require.Len(t, stations, 1)
	assert.Equal(t, "TWC1165", stations[0].ID)
	assert.False(t, stations[0].HasCurve)
}

func TestConformanceInterpolatedCurveIsWithin15CentimetresOfNOAA(t *testing.T) {
	for extremesName, curveName := range map[string]string{
		"hilo_reference_8443970.json": "curve_15_minutes_8443970.json",
		"hilo_reference_8518750.json": "curve_6_minutes_8518750.json",
	} {
		extremes, err := newNOAAClient(t, extremesName).FetchExtremes(t.Context(), "", sealevel.Period{})
		require.NoError(t, err)
		recorded, err := newNOAAClient(t, curveName).FetchCurve(t.Context(), "", sealevel.Period{})
		require.NoError(t, err)

		var deviations []float64
		for _, sample := range sealevel.InterpolateExtremes(extremes) {
			if index := slices.IndexFunc(recorded, func(other sealevel.Sample) bool { return other.Time.Equal(sample.Time) }); index >= 0 {
				deviations = append(deviations, math.Abs(sample.Height-recorded[index].Height))
			}
		}

		require.Greater(t, len(deviations), 30)
		t.Logf("%s: largest of %d deviations is %.3f m", curveName, len(deviations), slices.Max(deviations))
		assert.LessOrEqual(t, slices.Max(deviations), 0.15)
	}
}

func TestConformanceMarineModelGivesHighsAndLows(t *testing.T) {
	server := newTideServer(t)
	server.Clock.Set(time.Date(2026, time.November, 3, 12, 0, 0, 0, time.UTC))
	server.upstream.SetHandler(marinePath, providertest.RespondWithSample(t, "open_meteo/marine_sea_level.json"))

	report := server.getReport(brighton)

	assert.True(t, report.Estimated)
	require.Len(t, report.Extremes, 7)
	// The vertex of the parabola through 0.81, 1.10 and 1.02 m at 04:00, 05:00 and 06:00.
	assert.Equal(t, buildPoint(11, 3, 5, 17, 1.115, "H"), report.Extremes[0])
}

func TestConformanceMarineNullsAreNotAFlatTide(t *testing.T) {
	server := newTideServer(t)
	sample := httptest.NewRecorder()
	providertest.RespondWithSample(t, "open_meteo/marine_inland_nulls.json").ServeHTTP(sample, nil)
	server.upstream.SetHandler(marinePath, respondByPointCount(sample.Body.String()))

	server.NewProUser().Get(brighton).RequireError(http.StatusServiceUnavailable, "no_tide_estimate")
}
