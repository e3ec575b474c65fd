package iem_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"sunslate.app/server/internal/geo"
	"sunslate.app/server/internal/provider/iem"
)

func TestCoverageIncludesCoastsAndBorderCities(t *testing.T) {
	for name, point := range map[string]geo.Point{
		"Baker Beach":   {Lat: 37.79, Lon: -122.48},
		"Cape Flattery": {Lat: 48.38, Lon: -124.72},
		"San Diego":     {Lat: 32.72, Lon: -117.16},
		"El Paso":       {Lat: 31.76, Lon: -106.49},
		"Brownsville":   {Lat: 25.93, Lon: -97.48},
		"Key West":      {Lat: 24.55, Lon: -81.78},
		"Cape Hatteras": {Lat: 35.25, Lon: -75.53},
		"Nantucket":     {Lat: 41.28, Lon: -70.1},
		"Bar Harbor":    {Lat: 44.39, Lon: -68.2},
		"Buffalo":       {Lat: 42.89, Lon: -78.88},
		"Detroit":       {Lat: 42.34, Lon: -83.05},
	} {
		assert.True(t, iem.Client{}.Covers(point), name)
	}
}

func TestCoverageExcludesNeighborsAndOutlyingStates(t *testing.T) {
	for name, point := range map[string]geo.Point{
		"Victoria":   {Lat: 48.43, Lon: -123.37},
		"Toronto":    {Lat: 43.65, Lon: -79.38},
		"Montreal":   {Lat: 45.5, Lon: -73.57},
		"Hermosillo": {Lat: 29.07, Lon: -110.96},
		"Monterrey":  {Lat: 25.69, Lon: -100.32},
		"Nassau":     {Lat: 25.05, Lon: -77.35},
		"Anchorage":  {Lat: 61.22, Lon: -149.9},
		"Honolulu":   {Lat: 21.31, Lon: -157.86},
	} {
		assert.False(t, iem.Client{}.Covers(point), name)
	}
}
