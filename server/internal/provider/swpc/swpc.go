// Package swpc is the client of the NOAA Space Weather Prediction Center.
package swpc

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"time"

	"sunslate.app/server/internal/provider"
	"sunslate.app/server/internal/weather"
)

const (
	// PublicURL is the address of the public service.
	PublicURL = "https://services.swpc.noaa.gov"
	// KpForecastPath is the file with a week of measured and three days of predicted values.
	KpForecastPath = "/products/noaa-planetary-k-index-forecast.json"
	// TimeLayout is the format of time_tag, which is UTC without a zone designator.
	TimeLayout = "2006-01-02T15:04:05"
)

// Attributions credit the data, which is in the public domain.
var Attributions = []provider.Attribution{{Text: "Kp index by NOAA SWPC", URL: "https://www.swpc.noaa.gov/"}}

// Client reads the files of one SWPC address.
type Client struct {
	*provider.Client
}

// NewClient returns a client for source.
func NewClient(source provider.Source) *Client {
	return &Client{provider.NewClient(source, provider.Limits{Concurrency: 1})}
}

type kpRow struct {
	TimeTag string   `json:"time_tag"`
	Kp      *float64 `json:"kp"`
	// Status is "observed", "estimated" or "predicted". Estimated rows include future intervals.
	Status string `json:"observed"`
}

// FetchKpForecast returns every interval of the feed. A value outside the Kp scale is missing.
func (c *Client) FetchKpForecast(ctx context.Context) (weather.KpForecast, error) {
	body, err := c.Get(ctx, provider.Request{Path: KpForecastPath})
	if err != nil {
		return weather.KpForecast{}, err
	}
	var rows []kpRow
	// The feed can contain a bare NaN, which is not JSON.
	if err := json.Unmarshal(bytes.ReplaceAll(body, []byte("NaN"), []byte("null")), &rows); err != nil {
		return weather.KpForecast{}, fmt.Errorf("decode Kp feed: %w", err)
	}
	return convertRows(rows)
}

func convertRows(rows []kpRow) (weather.KpForecast, error) {
	var forecast weather.KpForecast
	for index, row := range rows {
		start, err := time.Parse(TimeLayout, row.TimeTag)
		if err != nil {
			return weather.KpForecast{}, fmt.Errorf("time_tag of row %d: %w", index, err)
		}
		if index > 0 && start.Before(forecast.Intervals[index-1].End()) {
			return weather.KpForecast{}, fmt.Errorf("time_tag %s precedes the end of the previous row", row.TimeTag)
		}
		interval := weather.KpInterval{Time: start}
		if row.Kp != nil && *row.Kp >= 0 && *row.Kp <= weather.MaxKp {
			interval.Kp = row.Kp
		}
		if row.Status == "observed" && interval.Kp != nil {
			forecast.ObservedUntil = interval.End()
		}
		forecast.Intervals = append(forecast.Intervals, interval)
	}
	if forecast.ObservedUntil.IsZero() {
		return weather.KpForecast{}, errors.New("feed has no observed Kp value")
	}
	return forecast, nil
}
