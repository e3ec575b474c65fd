package radar_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"sunslate.app/server/dev/fakeweather"
	"sunslate.app/server/internal/api"
	"sunslate.app/server/internal/app"
	"sunslate.app/server/internal/apptest"
	"sunslate.app/server/internal/provider/providertest"
)

const (
	denverRadar       = "/radar?lat=39.74&lon=-104.99"
	warsawRadar       = "/radar?lat=52.23&lon=21.01"
	longyearbyenRadar = "/radar?lat=78.22&lon=15.63"

	iemIndexPath      = "/json/tms.json"
	hrrrRunPath       = "/data/gis/images/4326/hrrr/refd_1080.json"
	libreWXRIndexPath = "/public/weather-maps.json"
	// These are the paths of tile 4/3/6 at apptest.StartTime.
	iemTilePath      = "/c/tile.py/1.0.0/ridge::USCOMP-N0Q-202706151200/4/3/6.png"
	libreWXRTilePath = "/v2/radar/1813060800/256/4/3/6/10/1_0.png"
)

type radarServer struct {
	*apptest.Server
	upstream *providertest.Server
	user     *apptest.User
	t        testing.TB
}

func newRadarServer(t testing.TB, options ...apptest.Option) radarServer {
	server := radarServer{t: t}
	useFakeRadar := func(dependencies *app.Dependencies) {
		server.upstream = providertest.NewServer(t, fakeweather.NewRadarHandler(dependencies.Clock))
		dependencies.RadarSources = app.RadarSources{IEM: server.upstream.Source, LibreWXR: server.upstream.Source}
	}
	server.Server = apptest.New(t, append([]apptest.Option{useFakeRadar}, options...)...)
	server.user = server.NewProUser()
	return server
}

func (s radarServer) getReport(path string) api.RadarReport {
	s.t.Helper()
	return apptest.Decode[api.RadarReport](s.user.Get(path), http.StatusOK)
}

// getTileURL returns the address of tile 4/3/6 in the frame at frameTime.
func (s radarServer) getTileURL(reportPath string, frameTime time.Time) string {
	s.t.Helper()
	for _, frame := range s.getReport(reportPath).Frames {
		if frame.Time.Equal(frameTime) {
			return strings.Replace(frame.TileURL, "{z}/{x}/{y}", "4/3/6", 1)
		}
	}
	require.FailNow(s.t, "no frame at "+frameTime.String())
	return ""
}

func requireUnavailable(response *apptest.Response) {
	response.RequireError(http.StatusServiceUnavailable, "provider_unavailable")
}
