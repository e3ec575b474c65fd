// Package sealevel holds tide data as providers supply it, and derives curves and extremes from
// each other. Heights are metres above a datum.
package sealevel

import (
	"time"

	"sunslate.app/server/internal/geo"
)

// Datum is the level from which heights are measured. Its values are those of the API.
type Datum string

// The datums that providers use.
const (
	MeanLowerLowWater Datum = "meanLowerLowWater"
	ChartDatum        Datum = "chartDatum"
	MeanSeaLevel      Datum = "meanSeaLevel"
)

// Station is a place for which an agency publishes predictions.
type Station struct {
	ID    string
	Name  string
	Point geo.Point
	Datum Datum
	// HasCurve is false when the agency publishes only highs and lows.
	HasCurve bool
}

// Sample is the height of the water at an instant.
type Sample struct {
	Time   time.Time
	Height float64
}

// Extreme is a high or low tide.
type Extreme struct {
	Sample
	IsHigh bool
}

// Period is a closed interval of time.
type Period struct {
	Start, End time.Time
}

// Contains reports whether instant lies in p.
func (p Period) Contains(instant time.Time) bool {
	return !instant.Before(p.Start) && !instant.After(p.End)
}
