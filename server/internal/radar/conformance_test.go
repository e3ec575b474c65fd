//go:build conformance

package radar_test

import (
	"fmt"
	"net/http"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sunslate.app/server/internal/api"
	"sunslate.app/server/internal/apptest"
	"sunslate.app/server/internal/provider/iem"
	"sunslate.app/server/internal/provider/providertest"
)

func readSample(t *testing.T, name string) string {
	recorder := httptest.NewRecorder()
	providertest.RespondWithSample(t, "radar/"+name).ServeHTTP(recorder, nil)
	return recorder.Body.String()
}

func (s radarServer) serveSample(path, name string) {
	s.upstream.SetHandler(path, providertest.RespondWithSample(s.t, "radar/"+name))
}

func TestConformanceHRRRRunLeadsToItsTile(t *testing.T) {
	const tileName = "iem_hrrr_refd_f0180_202609111400_z4_x3_y6.png"
	server := newRadarServer(t)
	server.Clock.Set(time.Date(2026, time.September, 11, 16, 0, 0, 0, time.UTC))
	server.serveSample(hrrrRunPath, "iem_hrrr_refd_1080.json")
	server.serveSample("/cache/tile.py/1.0.0/hrrr::REFD-F0180-202609111400/4/3/6.png", tileName)

	response := server.Anonymous().Get(server.getTileURL(denverRadar, server.Clock.Now().Add(time.Hour)))

	assert.Equal(t, readSample(t, tileName), string(response.Body))
}

func TestConformanceIEMErrorTileIsRefused(t *testing.T) {
	server := newRadarServer(t)
	server.serveSample(iemTilePath, "iem_invalid_request_tile.png")

	requireUnavailable(server.Anonymous().Get(server.getTileURL(denverRadar, apptest.StartTime)))
}

func TestConformanceIEMLegendMatchesColorRamp(t *testing.T) {
	ramp := readSample(t, "iem_n0q_color_ramp.csv")

	for _, stop := range (iem.Client{}).Legend() {
		assert.Regexp(t, fmt.Sprintf(`,%d\.0,%d,%d,%d\s`, stop.DBZ, stop.RGB>>16, stop.RGB>>8&0xFF, stop.RGB&0xFF), ramp)
	}
}

func TestConformancePublicLibreWXRIndexHasOneForecastHour(t *testing.T) {
	server := newRadarServer(t)
	server.Clock.Set(time.Unix(1787641177, 0))
	server.serveSample(libreWXRIndexPath, "librewxr_weather_maps.json")

	frames := server.getReport(warsawRadar).Frames

	require.Len(t, frames, 18)
	assert.Equal(t, api.RadarFrameKindPast, frames[11].Kind)
	assert.Equal(t, api.RadarFrameKindForecast, frames[12].Kind)
	assert.Equal(t, time.Hour, frames[17].Time.Sub(frames[11].Time))
}

func TestConformanceLibreWXRTilesPassThrough(t *testing.T) {
	for _, content := range []string{"dry", "wet", "nowcast", "snow"} {
		t.Run(content, func(t *testing.T) {
			name := "librewxr_tile_" + content + ".png"
			server := newRadarServer(t)
			server.serveSample(libreWXRTilePath, name)

			response := server.Anonymous().Get(server.getTileURL(warsawRadar, apptest.StartTime))

			response.RequireStatus(http.StatusOK)
			assert.Equal(t, readSample(t, name), string(response.Body))
		})
	}
}
