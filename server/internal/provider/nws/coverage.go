package nws

import "sunslate.app/server/internal/geo"

// coverage is generous: inside it the NWS itself rejects the points that it does not cover.
var coverage = geo.Region{
	{South: 23, North: 50, West: -127, East: -65},    // contiguous states
	{South: 50, North: 73, West: -180, East: -129},   // Alaska
	{South: 50, North: 55, West: 171, East: 180},     // western Aleutians
	{South: 17, North: 30, West: -180, East: -153},   // Hawaii
	{South: 16, North: 20, West: -69, East: -63},     // Puerto Rico and the Virgin Islands
	{South: 12, North: 22, West: 143, East: 147},     // Guam and the Northern Marianas
	{South: -16, North: -10, West: -172, East: -167}, // American Samoa
}

// MayCover reports whether point is near enough to the United States to be worth a request.
func (c *Client) MayCover(point geo.Point) bool {
	return coverage.Contains(point)
}
