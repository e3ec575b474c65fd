// Package geo holds positions and the grid on which provider data is cached.
package geo

import (
	"math"
	"strconv"
)

// cellsPerDegree makes a cell 0.02° wide, about 2 km, which is finer than the weather models.
const cellsPerDegree = 50

// Point is a position in degrees.
type Point struct {
	Lat float64
	Lon float64
}

// Cell is one square of the cache grid. It is comparable, so it can be a map key.
type Cell struct {
	row    int
	column int
}

// Cell returns the grid cell that contains p. Longitudes 180 and -180 share a cell.
func (p Point) Cell() Cell {
	column := int(math.Round(p.Lon * cellsPerDegree))
	if column == 180*cellsPerDegree {
		column = -column
	}
	return Cell{row: int(math.Round(p.Lat * cellsPerDegree)), column: column}
}

// Center returns the position at which providers are asked about the cell, so that they never
// see a user's exact position.
func (c Cell) Center() Point {
	return Point{Lat: float64(c.row) / cellsPerDegree, Lon: float64(c.column) / cellsPerDegree}
}

// Key returns the center as "lat,lon", such as "48.86,2.36".
func (c Cell) Key() string {
	center := c.Center()
	return strconv.FormatFloat(center.Lat, 'f', 2, 64) + "," + strconv.FormatFloat(center.Lon, 'f', 2, 64)
}
