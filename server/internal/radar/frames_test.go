package radar_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"sunslate.app/server/internal/api"
	"sunslate.app/server/internal/app"
	"sunslate.app/server/internal/apptest"
	"sunslate.app/server/internal/provider"
	"sunslate.app/server/internal/provider/providertest"
)

func TestFramesSpanTwoPastAndFourForecastHours(t *testing.T) {
	server := newRadarServer(t)
	for path, interval := range map[string]time.Duration{denverRadar: 15 * time.Minute, warsawRadar: 10 * time.Minute} {
		frames := server.getReport(path).Frames

		assert.Len(t, frames, int(6*time.Hour/interval)+1, path)
		for index, frame := range frames {
			assert.Equal(t, apptest.StartTime.Add(time.Duration(index)*interval-2*time.Hour), frame.Time, path)
			assert.Equal(t, frame.Time.After(apptest.StartTime), frame.Kind == api.RadarFrameKindForecast, path)
		}
	}
}

func TestReportHasLegendAndCreditOfItsProvider(t *testing.T) {
	server := newRadarServer(t, func(dependencies *app.Dependencies) {
		dependencies.RadarSources.LibreWXR.Attributions = []provider.Attribution{{Text: "LibreWXR"}}
	})

	denver, warsaw := server.getReport(denverRadar), server.getReport(warsawRadar)

	assert.Equal(t, api.RadarLegendStop{Dbz: 10, Color: "#4568A6"}, denver.Legend[0])
	assert.Equal(t, api.RadarLegendStop{Dbz: 10, Color: "#0C89C9"}, warsaw.Legend[0])
	assert.Equal(t, []api.Attribution{{Text: "Test data"}}, denver.Attributions)
	assert.Equal(t, []api.Attribution{{Text: "LibreWXR"}}, warsaw.Attributions)
}

func TestPositionOutsideCoverageHasNoFrames(t *testing.T) {
	assert.Empty(t, newRadarServer(t).getReport(longyearbyenRadar).Frames)
}

func TestOnlyContiguousStatesAreCoveredWithoutLibreWXR(t *testing.T) {
	server := newRadarServer(t, func(dependencies *app.Dependencies) { dependencies.RadarSources.LibreWXR = provider.Source{} })

	assert.NotEmpty(t, server.getReport(denverRadar).Frames)
	assert.Empty(t, server.getReport(warsawRadar).Frames)
}

func TestRadarRequiresPro(t *testing.T) {
	newRadarServer(t).NewFreeUser().Get(denverRadar).RequireError(http.StatusForbidden, "pro_required")
}

func TestProviderFailureIsAnError(t *testing.T) {
	cases := map[string]struct {
		reportPath, upstreamPath string
		status                   int
		body                     string
	}{
		"IEM outage":              {denverRadar, iemIndexPath, http.StatusBadGateway, ""},
		"IEM error text":          {denverRadar, iemIndexPath, http.StatusOK, "ERROR"},
		"IEM without composite":   {denverRadar, iemIndexPath, http.StatusOK, `{"services": []}`},
		"HRRR without run":        {denverRadar, hrrrRunPath, http.StatusOK, `{}`},
		"LibreWXR without frames": {warsawRadar, libreWXRIndexPath, http.StatusOK, `{"radar": {"past": []}}`},
		"LibreWXR outdated":       {warsawRadar, libreWXRIndexPath, http.StatusOK, `{"radar": {"past": [{"time": 1800000000}]}}`},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			server := newRadarServer(t)
			server.upstream.SetHandler(testCase.upstreamPath, providertest.RespondWith(testCase.status, testCase.body))

			requireUnavailable(server.user.Get(testCase.reportPath))
		})
	}
}

func TestCachedFramesAreServedDuringShortOutage(t *testing.T) {
	server := newRadarServer(t)
	expected := server.getReport(denverRadar)
	server.upstream.SetHandler(iemIndexPath, providertest.RespondWith(http.StatusBadGateway, ""))
	server.Clock.Advance(5 * time.Minute)

	assert.Equal(t, expected, server.getReport(denverRadar))
}
