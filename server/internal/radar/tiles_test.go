package radar_test

import (
	"bytes"
	"fmt"
	"image"
	"image/png"
	"log/slog"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sunslate.app/server/internal/app"
	"sunslate.app/server/internal/apptest"
	"sunslate.app/server/internal/provider/providertest"
)

func encodeBlankTile(t *testing.T, sizePixels int) string {
	var encoded bytes.Buffer
	require.NoError(t, png.Encode(&encoded, image.NewNRGBA(image.Rect(0, 0, sizePixels, sizePixels))))
	return encoded.String()
}

func getToken(tileURL string) string {
	return strings.Split(tileURL, "/")[3]
}

// startUnconfiguredServer returns the address of a server that fails the test on any request.
func startUnconfiguredServer(t *testing.T) string {
	return providertest.NewServer(t, http.HandlerFunc(func(_ http.ResponseWriter, request *http.Request) {
		t.Errorf("unexpected request for %s", request.URL)
	})).Source.BaseURL
}

func TestTilePassesThroughUnchanged(t *testing.T) {
	server := newRadarServer(t)
	expected := encodeBlankTile(t, 256)
	server.upstream.SetHandler(iemTilePath, providertest.RespondWith(http.StatusOK, expected))

	response := server.Anonymous().Get(server.getTileURL(denverRadar, apptest.StartTime))

	assert.Equal(t, "image/png", response.Header.Get("Content-Type"))
	assert.Equal(t, expected, string(response.Body))
}

func TestConcurrentTileRequestsShareOneUpstreamRequest(t *testing.T) {
	server := newRadarServer(t)
	tileURL := server.getTileURL(denverRadar, apptest.StartTime)

	countByStatus := apptest.SendConcurrently(20, func(int) *apptest.Response { return server.Anonymous().Get(tileURL) })

	assert.Equal(t, map[int]int{http.StatusOK: 20}, countByStatus)
	assert.Len(t, server.upstream.ListRequests(iemTilePath), 1)
}

func TestNewModelRunReplacesCachedForecastTile(t *testing.T) {
	server := newRadarServer(t)
	frameTime := apptest.StartTime.Add(2 * time.Hour)
	server.Clock.Advance(45 * time.Minute)
	server.Anonymous().Get(server.getTileURL(denverRadar, frameTime)).RequireStatus(http.StatusOK)

	server.Clock.Advance(10 * time.Minute)
	server.Anonymous().Get(server.getTileURL(denverRadar, frameTime)).RequireStatus(http.StatusOK)

	assert.Len(t, server.upstream.ListRequests("/cache/tile.py/1.0.0/hrrr::REFD-F0240-202706151000/4/3/6.png"), 1)
	assert.Len(t, server.upstream.ListRequests("/cache/tile.py/1.0.0/hrrr::REFD-F0180-202706151100/4/3/6.png"), 1)
}

func TestObservationReplacesCachedNowcastTile(t *testing.T) {
	server := newRadarServer(t)
	server.Clock.Set(apptest.StartTime.Add(-5 * time.Minute))
	server.Anonymous().Get(server.getTileURL(warsawRadar, apptest.StartTime)).RequireStatus(http.StatusOK)

	server.Clock.Set(apptest.StartTime)
	server.Anonymous().Get(server.getTileURL(warsawRadar, apptest.StartTime)).RequireStatus(http.StatusOK)

	assert.Len(t, server.upstream.ListRequests(libreWXRTilePath), 2)
}

func TestTileAddressIsStableAcrossRefreshes(t *testing.T) {
	server := newRadarServer(t)
	expected := server.getTileURL(denverRadar, apptest.StartTime)

	server.Clock.Advance(20 * time.Minute)

	assert.Equal(t, expected, server.getTileURL(denverRadar, apptest.StartTime))
}

func TestTileAddressExpires(t *testing.T) {
	server := newRadarServer(t)
	tileURL := server.getTileURL(denverRadar, apptest.StartTime)

	server.Clock.Advance(2*time.Hour - time.Second)
	server.Anonymous().Get(tileURL).RequireStatus(http.StatusOK)

	server.Clock.Advance(time.Second)
	server.Anonymous().Get(tileURL).RequireStatus(http.StatusNotFound)
}

func TestTileAddressWorksOnAnotherReplica(t *testing.T) {
	server := newRadarServer(t)

	server.NewReplica().Anonymous().Get(server.getTileURL(denverRadar, apptest.StartTime)).RequireStatus(http.StatusOK)
}

func TestInvalidTileAddressIsRefused(t *testing.T) {
	server := newRadarServer(t)
	token := getToken(server.getTileURL(denverRadar, apptest.StartTime))
	otherToken := getToken(server.getTileURL(warsawRadar, apptest.StartTime))
	wronglySignedToken := token[:strings.LastIndex(token, ".")] + otherToken[strings.LastIndex(otherToken, "."):]

	for path, expectedStatus := range map[string]int{
		wronglySignedToken + "/4/3/6":        http.StatusNotFound,
		server.user.AccessToken() + "/4/3/6": http.StatusNotFound,
		token + "/4/16/6":                    http.StatusNotFound,
		token + "/8/3/6":                     http.StatusBadRequest,
		token + "/4/3/-1":                    http.StatusBadRequest,
		token + "/4/3/six":                   http.StatusBadRequest,
	} {
		assert.Equal(t, expectedStatus, server.Anonymous().Get("/radar/tiles/"+path).Status, path)
	}
}

func TestTileTokenIsNotLogged(t *testing.T) {
	var log apptest.LogBuffer
	server := newRadarServer(t, func(dependencies *app.Dependencies) { dependencies.Logger = slog.New(slog.NewTextHandler(&log, nil)) })
	server.upstream.SetHandler(iemTilePath, providertest.RespondWith(http.StatusBadGateway, ""))
	tileURL := server.getTileURL(denverRadar, apptest.StartTime)

	server.Anonymous().Get(tileURL)

	assert.Contains(t, log.String(), "/radar/tiles/:token")
	assert.NotContains(t, log.String(), getToken(tileURL))
}

func TestProxyIgnoresHostAndPathOfIndex(t *testing.T) {
	server := newRadarServer(t)
	index := fmt.Sprintf(`{"host": %q, "radar": {"past": [{"time": %d, "path": "/other"}]}}`, startUnconfiguredServer(t), apptest.StartTime.Unix())
	server.upstream.SetHandler(libreWXRIndexPath, providertest.RespondWith(http.StatusOK, index))

	server.Anonymous().Get(server.getTileURL(warsawRadar, apptest.StartTime) + "?extra=1").RequireStatus(http.StatusOK)

	requests := server.upstream.ListRequests(libreWXRTilePath)
	require.Len(t, requests, 1)
	assert.Equal(t, libreWXRTilePath, requests[0].RequestURI)
}

func TestUnusableTileResponseIsAnError(t *testing.T) {
	validTile := providertest.RespondWith(http.StatusOK, encodeBlankTile(t, 256))
	handlers := map[string]http.Handler{
		"redirect":     http.RedirectHandler(startUnconfiguredServer(t), http.StatusFound),
		"error status": providertest.RespondWith(http.StatusUnprocessableEntity, "no image"),
		"not a PNG":    providertest.RespondWith(http.StatusOK, "<html>Maintenance</html>"),
		"wrong size":   providertest.RespondWith(http.StatusOK, encodeBlankTile(t, 1)),
		"error header": http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
			writer.Header().Set("X-IEM-Error", "Invalid layer")
			validTile.ServeHTTP(writer, request)
		}),
	}
	for name, handler := range handlers {
		t.Run(name, func(t *testing.T) {
			server := newRadarServer(t)
			server.upstream.SetHandler(iemTilePath, handler)

			requireUnavailable(server.Anonymous().Get(server.getTileURL(denverRadar, apptest.StartTime)))
		})
	}
}
