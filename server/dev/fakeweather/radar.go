package fakeweather

import (
	"encoding/json"
	"fmt"
	"image/png"
	"net/http"
	"time"

	"sunslate.app/server/internal/clock"
	"sunslate.app/server/internal/provider/iem"
	"sunslate.app/server/internal/provider/librewxr"
	"sunslate.app/server/internal/radar"
)

const (
	iemTimestampLayout = "200601021504"
	// hrrrDelay is the time from the start of a model run to its publication.
	hrrrDelay        = 110 * time.Minute
	libreWXRInterval = 10 * time.Minute
)

type radarHandler struct {
	clock clock.Clock
}

// NewRadarHandler returns a handler that answers as IEM, and as a LibreWXR instance with a 4 h
// nowcast.
func NewRadarHandler(clock clock.Clock) http.Handler {
	handler := radarHandler{clock: clock}
	mux := http.NewServeMux()
	mux.HandleFunc("GET /json/tms.json", handler.serveIEMIndex)
	mux.HandleFunc("GET /data/gis/images/4326/hrrr/refd_1080.json", handler.serveHRRRRun)
	mux.HandleFunc("GET /c/tile.py/", serveNEXRADTile)
	mux.HandleFunc("GET /cache/tile.py/", serveHRRRTile)
	mux.HandleFunc("GET /public/weather-maps.json", handler.serveLibreWXRIndex)
	mux.HandleFunc("GET /v2/radar/", serveLibreWXRTile)
	return mux
}

func (h radarHandler) serveIEMIndex(writer http.ResponseWriter, _ *http.Request) {
	observedAt := h.clock.Now().UTC().Truncate(5 * time.Minute)
	_ = json.NewEncoder(writer).Encode(map[string]any{"services": []map[string]any{{
		"id":        "ridge_uscomp_n0q",
		"layername": "ridge::USCOMP-N0Q-" + observedAt.Format(iemTimestampLayout),
		"utc_valid": observedAt,
	}}})
}

func (h radarHandler) serveHRRRRun(writer http.ResponseWriter, _ *http.Request) {
	runStart := h.clock.Now().UTC().Add(-hrrrDelay).Truncate(time.Hour)
	_ = json.NewEncoder(writer).Encode(map[string]any{
		"model_init_utc":     runStart,
		"forecast_minute":    json.Number("1080.0"),
		"model_forecast_utc": runStart.Add(1080 * time.Minute),
	})
}

func (h radarHandler) serveLibreWXRIndex(writer http.ResponseWriter, request *http.Request) {
	now := h.clock.Now()
	listEntries := func(firstStep, lastStep int) (entries []map[string]any) {
		for step := firstStep; step <= lastStep; step++ {
			unixTime := now.Truncate(libreWXRInterval).Add(time.Duration(step) * libreWXRInterval).Unix()
			entries = append(entries, map[string]any{"time": unixTime, "path": fmt.Sprintf("/v2/radar/%d", unixTime)})
		}
		return entries
	}
	_ = json.NewEncoder(writer).Encode(map[string]any{
		"version":   "2.0",
		"generated": now.Unix(),
		"host":      "http://" + request.Host,
		"radar":     map[string]any{"past": listEntries(-12, 0), "nowcast": listEntries(1, 24)},
	})
}

func serveNEXRADTile(writer http.ResponseWriter, request *http.Request) {
	var timestamp string
	var tile radar.Tile
	if scanPath(writer, request, "/c/tile.py/1.0.0/ridge::USCOMP-N0Q-%12s/%d/%d/%d.png", &timestamp, &tile.Z, &tile.X, &tile.Y) {
		writeIEMTile(writer, tile, timestamp, 0)
	}
}

func serveHRRRTile(writer http.ResponseWriter, request *http.Request) {
	var leadMinutes int
	var timestamp string
	var tile radar.Tile
	if scanPath(writer, request, "/cache/tile.py/1.0.0/hrrr::REFD-F%4d-%12s/%d/%d/%d.png", &leadMinutes, &timestamp, &tile.Z, &tile.X, &tile.Y) {
		writeIEMTile(writer, tile, timestamp, time.Duration(leadMinutes)*time.Minute)
	}
}

func serveLibreWXRTile(writer http.ResponseWriter, request *http.Request) {
	var unixTime int64
	var tile radar.Tile
	if scanPath(writer, request, "/v2/radar/%d/256/%d/%d/%d/10/1_0.png", &unixTime, &tile.Z, &tile.X, &tile.Y) {
		writeRadarTile(writer, tile, time.Unix(unixTime, 0), librewxr.Client{}.Legend())
	}
}

// scanPath parses the request's path into targets. It answers 404 when format does not match.
func scanPath(writer http.ResponseWriter, request *http.Request, format string, targets ...any) bool {
	_, err := fmt.Sscanf(request.URL.Path, format, targets...)
	if err != nil {
		http.NotFound(writer, request)
	}
	return err == nil
}

func writeIEMTile(writer http.ResponseWriter, tile radar.Tile, timestamp string, leadTime time.Duration) {
	issuedAt, err := time.Parse(iemTimestampLayout, timestamp)
	if err != nil {
		http.Error(writer, err.Error(), http.StatusUnprocessableEntity)
		return
	}
	writeRadarTile(writer, tile, issuedAt.Add(leadTime), iem.Client{}.Legend())
}

func writeRadarTile(writer http.ResponseWriter, tile radar.Tile, frameTime time.Time, legend []radar.LegendStop) {
	writer.Header().Set("Content-Type", "image/png")
	encoder := png.Encoder{CompressionLevel: png.BestSpeed}
	_ = encoder.Encode(writer, drawRadarTile(tile, frameTime, legend))
}
