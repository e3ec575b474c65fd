package geo

import "slices"

// Box is a range of latitudes and longitudes that does not cross the antimeridian.
type Box struct {
	South, North, West, East float64
}

// Region is the union of its boxes.
type Region []Box

// Contains reports whether point lies in r or on its edge.
func (r Region) Contains(point Point) bool {
	return slices.ContainsFunc(r, func(box Box) bool {
		return point.Lat >= box.South && point.Lat <= box.North && point.Lon >= box.West && point.Lon <= box.East
	})
}
