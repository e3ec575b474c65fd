package forecast

import (
	"bytes"
	"compress/gzip"
	"crypto/sha256"
	"encoding/json"
	"fmt"
	"time"

	"sunslate.app/server/internal/weather"
)

// encodedForecast is a forecast in the form in which it is sent.
type encodedForecast struct {
	GzipBody []byte
	// Checksum identifies the content. Every replica computes the same one.
	Checksum  string
	FetchedAt time.Time
	RefreshAt time.Time
}

func encodeForecast(forecast *weather.Forecast, refreshAt time.Time) (encodedForecast, error) {
	var body bytes.Buffer
	compressor := gzip.NewWriter(&body)
	if err := json.NewEncoder(compressor).Encode(forecast); err != nil {
		return encodedForecast{}, fmt.Errorf("encode forecast: %w", err)
	}
	if err := compressor.Close(); err != nil {
		return encodedForecast{}, fmt.Errorf("compress forecast: %w", err)
	}
	checksum := fmt.Sprintf("%.12x", sha256.Sum256(body.Bytes()))
	return encodedForecast{GzipBody: bytes.Clone(body.Bytes()), Checksum: checksum, FetchedAt: forecast.FetchedAt, RefreshAt: refreshAt}, nil
}
