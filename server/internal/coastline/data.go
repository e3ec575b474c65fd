package coastline

import (
	"bytes"
	"compress/gzip"
	_ "embed" // for go:embed
	"encoding/json"
	"fmt"

	"github.com/golang/geo/s2"

	"sunslate.app/server/internal/geo"
)

const unitsPerDegree = 100

// compressedLines is written by scripts/writeCoastline.ts. Each line is a list of [lat, lon] in
// hundredths of a degree, each pair relative to the previous one.
//
//go:embed coastline.json.gz
var compressedLines []byte

type vertex struct {
	lat, lon int16
}

func (v vertex) toPoint() geo.Point {
	return geo.Point{Lat: float64(v.lat) / unitsPerDegree, Lon: float64(v.lon) / unitsPerDegree}
}

func (v vertex) toSpherePoint() s2.Point {
	return geo.ToSpherePoint(v.toPoint())
}

// decodeLines panics when the embedded file is corrupt, which is a defect of the build.
func decodeLines() [][]vertex {
	var encodedLines [][][2]int32
	reader, err := gzip.NewReader(bytes.NewReader(compressedLines))
	if err == nil {
		err = json.NewDecoder(reader).Decode(&encodedLines)
	}
	if err != nil {
		panic(fmt.Errorf("decode coastline.json.gz: %w", err))
	}
	lines := make([][]vertex, len(encodedLines))
	for lineIndex, deltas := range encodedLines {
		lines[lineIndex] = make([]vertex, len(deltas))
		var lat, lon int32
		for index, delta := range deltas {
			lat, lon = lat+delta[0], lon+delta[1]
			lines[lineIndex][index] = vertex{lat: int16(lat), lon: int16(lon)}
		}
	}
	return lines
}
