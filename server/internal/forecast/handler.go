package forecast

import (
	"bytes"
	"compress/gzip"
	"context"
	"io"
	"net/http"
	"strconv"
	"strings"

	"github.com/gin-gonic/gin"

	"sunslate.app/server/internal/api/forecastapi"
	"sunslate.app/server/internal/geo"
)

type handler struct {
	service *Service
}

// NewHandler returns the handler of the forecast operations.
func NewHandler(service *Service) forecastapi.StrictServerInterface {
	return handler{service: service}
}

// GetForecast sends a body that is compressed already, so its operation must not have x-gzip.
func (h handler) GetForecast(ctx context.Context, request forecastapi.GetForecastRequestObject) (forecastapi.GetForecastResponseObject, error) {
	point := geo.Point{Lat: request.Params.Lat, Lon: request.Params.Lon}
	encoded, err := h.service.getEncodedForecast(ctx, point.Cell())
	if err != nil {
		return nil, err
	}
	httpRequest := ctx.Value(gin.ContextRequestKey).(*http.Request)
	return encodedResponse{forecast: encoded, requestHeader: httpRequest.Header}, nil
}

// encodedResponse replaces the generated 200 and 304 responses, which would encode the forecast
// for every request.
type encodedResponse struct {
	forecast      encodedForecast
	requestHeader http.Header
}

func (r encodedResponse) VisitGetForecastResponse(writer http.ResponseWriter) error {
	header := writer.Header()
	// The tag is weak because it names both the compressed and the plain body.
	header.Set("ETag", `W/"`+r.forecast.Checksum+`"`)
	header.Set("Cache-Control", "private, no-cache")
	header.Add("Vary", "Accept-Encoding")
	if strings.Contains(r.requestHeader.Get("If-None-Match"), r.forecast.Checksum) {
		writer.WriteHeader(http.StatusNotModified)
		return nil
	}

	header.Set("Content-Type", "application/json")
	if !strings.Contains(r.requestHeader.Get("Accept-Encoding"), "gzip") {
		return writeDecompressed(writer, r.forecast.GzipBody)
	}
	header.Set("Content-Encoding", "gzip")
	header.Set("Content-Length", strconv.Itoa(len(r.forecast.GzipBody)))
	_, err := writer.Write(r.forecast.GzipBody)
	return err
}

func writeDecompressed(writer io.Writer, gzipBody []byte) error {
	reader, err := gzip.NewReader(bytes.NewReader(gzipBody))
	if err != nil {
		return err
	}
	_, err = io.Copy(writer, reader)
	return err
}
