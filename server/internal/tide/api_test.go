package tide_test

import (
	"net/http"
	"strconv"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sunslate.app/server/internal/api"
	"sunslate.app/server/internal/apptest"
)

// The provider responses written in this package are synthetic.
const (
	noaaNoPredictions = `{"error":{"message":"No Predictions data was found. Please make sure the Datum input is valid."}}`
	marineLand        = `{"hourly":{"time":[1813060800,1813064400],"sea_level_height_msl":[null,null]}}`
	marineSea         = `{"hourly_units":{"sea_level_height_msl":"m"},"hourly":{"time":[1813060800,1813064400,1813068000],"sea_level_height_msl":[0,1,0]}}`
)

func assertCoversThreeDays(t *testing.T, report api.TideReport, now time.Time) {
	t.Helper()
	require.NotEmpty(t, report.Curve)
	assert.WithinDuration(t, now.Add(-26*time.Hour), report.Curve[0].Time, 15*time.Minute)
	assert.WithinDuration(t, now.Add(74*time.Hour), report.Curve[len(report.Curve)-1].Time, 15*time.Minute)
	assert.InDelta(t, 16, len(report.Extremes), 1)
}

func TestTideRequiresPro(t *testing.T) {
	newTideServer(t).NewFreeUser().Get(bakerBeach).RequireError(http.StatusForbidden, "pro_required")
}

func TestPosition300KmInlandIsNotSupported(t *testing.T) {
	report := newTideServer(t).getReport("/tides?lat=40.417&lon=-3.704")

	assert.False(t, report.Supported)
	assert.False(t, report.Estimated)
	assert.Empty(t, report.Curve)
}

func TestCoastRuleAppliesBeforeStationRule(t *testing.T) {
	server := newTideServer(t)
	server.upstream.SetHandler(noaaStationsPath, respondWithBody(`{"stations":[{"id":"8518995","name":"ALBANY","lat":42.65,"lng":-73.747}]}`))

	assert.False(t, server.getReport("/tides?lat=42.653&lon=-73.756").Supported)
}

func TestEachAgencySuppliesItsNearestStation(t *testing.T) {
	server := newTideServer(t)
	for _, testCase := range []struct {
		path, expectedName string
		expectedDatum      api.TideDatum
		expectedDistance   float64
	}{
		{bakerBeach, "San Francisco (Golden Gate)", api.TideDatumMeanLowerLowWater, 2110},
		{halifax, "Halifax", api.TideDatumChartDatum, 1470},
		{bergen, "Bergen", api.TideDatumChartDatum, 890},
	} {
		report := server.getReport(testCase.path)

		require.NotNil(t, report.Station, testCase.expectedName)
		assert.Equal(t, testCase.expectedName, report.Station.Name)
		assert.Equal(t, testCase.expectedDatum, *report.Datum)
		assert.InDelta(t, testCase.expectedDistance, *report.Distance, 20)
		assert.False(t, report.Estimated)
		assert.False(t, report.Interpolated)
		assertCoversThreeDays(t, report, apptest.StartTime)
	}
}

func TestStationRangeIs50Km(t *testing.T) {
	server := newTideServer(t)

	assert.False(t, server.getReport("/tides?lat=60.84&lon=5.32").Estimated, "49 km from Bergen")
	assert.True(t, server.getReport("/tides?lat=60.86&lon=5.32").Estimated, "51 km from Bergen")
}

func TestCoastWithoutStationGetsAnEstimate(t *testing.T) {
	report := newTideServer(t).getReport(brighton)

	assert.True(t, report.Supported)
	assert.True(t, report.Estimated)
	assert.Nil(t, report.Station)
	assert.Equal(t, api.TideDatumMeanSeaLevel, *report.Datum)
	assertCoversThreeDays(t, report, apptest.StartTime)
}

func TestModelIsAskedAtTheNearestCoastPoint(t *testing.T) {
	server := newTideServer(t)

	report := server.getReport("/tides?lat=51.11&lon=-0.19")

	latitude, err := strconv.ParseFloat(server.upstream.ListRequests(marinePath)[0].URL.Query().Get("latitude"), 64)
	require.NoError(t, err)
	assert.InDelta(t, 50.83, latitude, 0.03)
	assert.InDelta(t, 31_000, *report.Distance, 3_000)
}

func TestJuneauHeightsStayOnTheStationDatum(t *testing.T) {
	server := newTideServer(t)
	server.Clock.Set(time.Date(2024, time.July, 26, 16, 0, 0, 0, time.UTC))
	server.upstream.SetHandler(noaaPredictionsPath, routeByQuery("datum", "MLLW", respondWithBody(
		`{"predictions":[{"t":"2024-07-26 19:24","v":"-0.137","type":"L"},{"t":"2024-07-27 01:53","v":"5.118","type":"H"}]}`), outage))

	report := server.getReport("/tides?lat=58.42&lon=-134.62")

	assert.Equal(t, api.TideDatumMeanLowerLowWater, *report.Datum)
	assert.Equal(t, []api.TidePoint{
		{Time: time.Date(2024, time.July, 26, 19, 24, 0, 0, time.UTC), Height: -0.137, Type: api.TidePointTypeL},
		{Time: time.Date(2024, time.July, 27, 1, 53, 0, 0, time.UTC), Height: 5.118, Type: api.TidePointTypeH},
	}, report.Extremes)
}

func TestStationThatRefusesACurveGetsAnInterpolatedOne(t *testing.T) {
	server := newTideServer(t)
	server.Clock.Set(time.Date(2020, time.January, 1, 12, 0, 0, 0, time.UTC))
	server.upstream.SetHandler(noaaStationsPath, respondWithBody(`{"stations":[{"id":"8533941","name":"Creek","lat":39.64,"lng":-74.2,"type":"R"}]}`))
	server.upstream.SetHandler(noaaPredictionsPath, routeByQuery("interval", "hilo", respondWithBody(
		`{"predictions":[{"t":"2020-01-01 09:00","v":"0.0","type":"L"},{"t":"2020-01-01 15:00","v":"0.6","type":"H"}]}`),
		respondWithBody(noaaNoPredictions)))

	report := server.getReport("/tides?lat=39.64&lon=-74.2")

	assert.Equal(t, "8533941", report.Station.ID)
	assert.True(t, report.Interpolated)
	assert.Contains(t, report.Curve, api.TidePoint{Time: server.Clock.Now(), Height: 0.3, Type: api.TidePointTypeCurve})
}

func TestSubordinateStationIsNotAskedForACurve(t *testing.T) {
	server := newTideServer(t)

	report := server.getReport("/tides?lat=37.9&lon=-122.68")

	assert.True(t, report.Interpolated)
	assertCoversThreeDays(t, report, apptest.StartTime)
	assert.Len(t, server.upstream.ListRequests(noaaPredictionsPath), 1)
}

func TestNextStationIsUsedWhenTheNearestHasNoPredictions(t *testing.T) {
	server := newTideServer(t)
	server.upstream.SetHandler(noaaPredictionsPath, routeByQuery("station", "9414290", respondWithBody(noaaNoPredictions), server.fake))

	assert.Equal(t, "Bolinas Lagoon", server.getReport(bakerBeach).Station.Name)
}

func TestStationWithAnEmptySeriesIsIgnored(t *testing.T) {
	server := newTideServer(t)
	server.upstream.SetHandler(dfoStationsPath+"/halifax/data", respondWithBody(`[]`))

	assert.True(t, server.getReport(halifax).Estimated)
}

func TestReplicasAndNearbyPositionsShareCachedPredictions(t *testing.T) {
	server := newTideServer(t)
	expected := server.getReport(bakerBeach)

	response := server.NewReplica().NewProUser().Get("/tides?lat=37.76&lon=-122.51")

	assert.Equal(t, expected.Extremes, apptest.Decode[api.TideReport](response, http.StatusOK).Extremes)
	assert.Len(t, server.upstream.ListRequests(noaaStationsPath), 1)
	assert.Len(t, server.upstream.ListRequests(noaaPredictionsPath), 2)
}
