package nws

import (
	"slices"

	"sunslate.app/server/internal/geo"
)

type boundingBox struct {
	south, north, west, east float64
}

// coverageBoxes are generous: inside them the NWS itself rejects the points that it does not cover.
var coverageBoxes = []boundingBox{
	{south: 23, north: 50, west: -127, east: -65},    // contiguous states
	{south: 50, north: 73, west: -180, east: -129},   // Alaska
	{south: 50, north: 55, west: 171, east: 180},     // western Aleutians
	{south: 17, north: 30, west: -180, east: -153},   // Hawaii
	{south: 16, north: 20, west: -69, east: -63},     // Puerto Rico and the Virgin Islands
	{south: 12, north: 22, west: 143, east: 147},     // Guam and the Northern Marianas
	{south: -16, north: -10, west: -172, east: -167}, // American Samoa
}

// MayCover reports whether point is near enough to the United States to be worth a request.
func (c *Client) MayCover(point geo.Point) bool {
	return slices.ContainsFunc(coverageBoxes, func(box boundingBox) bool {
		return point.Lat >= box.south && point.Lat <= box.north && point.Lon >= box.west && point.Lon <= box.east
	})
}
