package iem

import (
	"github.com/paulmach/orb"
	"github.com/paulmach/orb/planar"

	"sunslate.app/server/internal/geo"
)

// contiguousStates holds {longitude, latitude} pairs. It approximates the land borders and runs
// offshore along the coasts, so that beaches and islands are inside.
var contiguousStates = orb.Ring{
	// Border with Canada, from the Pacific to Lake Superior.
	{-125.5, 48.5}, {-124.7, 48.5}, {-123.5, 48.22}, {-123.15, 48.4}, {-123.27, 48.7}, {-123.0, 48.8},
	{-123.3, 49.0}, {-95.15, 49.0}, {-95.15, 49.4}, {-94.8, 49.33}, {-94.6, 48.74}, {-93.0, 48.63},
	{-91.4, 48.1}, {-89.5, 48.03}, {-88.4, 48.3},
	// Great Lakes and St. Lawrence River.
	{-84.85, 46.9}, {-84.55, 46.48}, {-84.1, 46.53}, {-83.45, 46.0}, {-82.5, 45.34}, {-82.13, 43.6},
	{-82.52, 42.6}, {-83.07, 42.31}, {-83.13, 42.04}, {-82.68, 41.68}, {-81.25, 42.2}, {-78.93, 42.85},
	{-79.07, 43.08}, {-79.2, 43.45}, {-78.7, 43.63}, {-76.8, 43.63}, {-76.35, 44.15}, {-74.9, 45.01},
	// New England.
	{-71.5, 45.02}, {-71.3, 45.3}, {-70.8, 45.4}, {-70.3, 45.95}, {-70.0, 46.7}, {-69.22, 47.46},
	{-68.25, 47.36}, {-67.79, 47.07}, {-67.78, 45.7}, {-67.4, 45.6}, {-66.94, 44.9}, {-66.94, 44.2},
	// Atlantic Ocean and Gulf of Mexico.
	{-69.3, 40.8}, {-73.2, 39.3}, {-74.8, 35.0}, {-80.2, 31.0}, {-79.6, 27.0}, {-79.8, 24.7},
	{-83.3, 24.0}, {-84.5, 28.5}, {-94.5, 28.2}, {-96.6, 25.95},
	// Border with Mexico.
	{-97.15, 25.95}, {-97.4, 25.83}, {-98.2, 26.05}, {-99.1, 26.4}, {-99.53, 27.48}, {-100.52, 28.68},
	{-101.0, 29.38}, {-101.45, 29.76}, {-102.4, 29.77}, {-103.15, 28.96}, {-104.45, 29.55},
	{-104.95, 30.6}, {-106.5, 31.74}, {-108.2, 31.78}, {-108.2, 31.33}, {-111.07, 31.33},
	{-114.82, 32.48}, {-114.72, 32.72}, {-117.12, 32.53},
	// Pacific Ocean.
	{-119.0, 32.4}, {-121.2, 34.0}, {-123.6, 37.6}, {-125.2, 40.3}, {-125.5, 48.5},
}

// Covers reports whether point is in the contiguous United States.
func (Client) Covers(point geo.Point) bool {
	return planar.RingContains(contiguousStates, orb.Point{point.Lon, point.Lat})
}
