// Package weather holds the weather types that providers produce and that the forecast
// service, scoring and the API share.
package weather

import "time"

// Hour is the weather of [Time, Time + 1 h). A nil value is missing, which is never the same
// as zero. Its JSON form is the API's ForecastHour.
type Hour struct {
	Time          time.Time `json:"time"`
	Temp          *float64  `json:"temp"`          // °C
	Humidity      *float64  `json:"humidity"`      // percent
	PrecipProb    *float64  `json:"precipProb"`    // percent
	Precip        *float64  `json:"precip"`        // mm
	Cloud         *float64  `json:"cloud"`         // percent
	Wind          *float64  `json:"wind"`          // m/s
	Gust          *float64  `json:"gust"`          // m/s
	UV            *float64  `json:"uv"`            // UV index
	DewPoint      *float64  `json:"dewPoint"`      // °C
	CloudLow      *float64  `json:"cloudLow"`      // percent
	CloudMid      *float64  `json:"cloudMid"`      // percent
	CloudHigh     *float64  `json:"cloudHigh"`     // percent
	Visibility    *float64  `json:"visibility"`    // m
	WindDirection *float64  `json:"windDirection"` // degrees from north
	WeatherCode   *int      `json:"weatherCode"`   // WMO code
	// Spread is set on an hour taken from the ensemble, whose values are then medians.
	Spread *Spread `json:"spread,omitempty"`
}

// Spread describes how the members of an ensemble disagree.
type Spread struct {
	Cloud Quantiles `json:"cloud"`
	Wind  Quantiles `json:"wind"`
	Temp  Quantiles `json:"temp"`
}

// Quantiles are five equally likely values in ascending order: the 10th, 30th, 50th, 70th and
// 90th percentiles.
type Quantiles [5]float64
