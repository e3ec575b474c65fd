package fakeweather

import (
	"image"
	"image/color"
	"math"
	"time"

	"sunslate.app/server/internal/radar"
)

const (
	radarSeed       = 7001
	equatorLengthKm = 40_075
	// rainBandSpacingKm puts a band on every phone-sized map.
	rainBandSpacingKm   = 560
	eastwardSpeedKmPerH = 46
	northSpeedKmPerH    = 18
)

// radarOctaves roughen a rain band, from its widest gaps down to single cells.
var radarOctaves = []struct{ wavelengthKm, lifetimeHours, amplitudeDBZ float64 }{
	{130, 14, 34}, {48, 6, 24}, {19, 3, 15}, {7, 2, 9},
}

func drawRadarTile(tile radar.Tile, frameTime time.Time, legend []radar.LegendStop) image.Image {
	const size = radar.TileSizePixels
	palette := buildRadarPalette(legend)
	canvas := image.NewPaletted(image.Rect(0, 0, size, size), palette)
	kmPerPixel := math.Ldexp(equatorLengthKm/float64(size), -tile.Z)
	hours := float64(frameTime.Unix()) / 3600
	for row := range size {
		for column := range size {
			dbz := sampleReflectivity(float64(tile.X*size+column)*kmPerPixel, float64(tile.Y*size+row)*kmPerPixel, hours)
			colorIndex := int(dbz) - legend[0].DBZ + 1
			canvas.SetColorIndex(column, row, uint8(min(max(colorIndex, 0), len(palette)-1)))
		}
	}
	return canvas
}

// sampleReflectivity returns the dBZ of meandering rain bands that drift to the north-east.
func sampleReflectivity(eastKm, southKm, hours float64) float64 {
	eastKm -= hours * eastwardSpeedKmPerH
	southKm += hours * northSpeedKmPerH
	acrossKm, alongKm := 0.87*eastKm+0.5*southKm, 0.5*eastKm-0.87*southKm
	meanderKm := 70*math.Sin(alongKm/170) + 190*math.Sin(alongKm/610+acrossKm/900)
	strengthDBZ := 13 * math.Sin(alongKm/190+acrossKm/230)
	dbz := -18 + strengthDBZ + 42*math.Cos(2*math.Pi*(acrossKm+meanderKm)/rainBandSpacingKm)
	// The octaves cannot lift this to a visible echo.
	if dbz < -22 {
		return dbz
	}
	for index, octave := range radarOctaves {
		noise := sampleNoise(radarSeed+uint64(index), acrossKm/octave.wavelengthKm, alongKm/octave.wavelengthKm/1.4, hours/octave.lifetimeHours)
		dbz += (noise - 0.5) * octave.amplitudeDBZ
	}
	return dbz
}

// buildRadarPalette returns transparency, then one colour for each dBZ that legend spans.
func buildRadarPalette(legend []radar.LegendStop) color.Palette {
	palette := color.Palette{color.NRGBA{}}
	for index, upper := range legend[1:] {
		lower := legend[index]
		for dbz := lower.DBZ; dbz < upper.DBZ; dbz++ {
			fraction := float64(dbz-lower.DBZ) / float64(upper.DBZ-lower.DBZ)
			mixChannel := func(shift int) uint8 {
				return uint8(float64(lower.RGB>>shift&0xFF)*(1-fraction) + float64(upper.RGB>>shift&0xFF)*fraction)
			}
			palette = append(palette, color.NRGBA{R: mixChannel(16), G: mixChannel(8), B: mixChannel(0), A: 0xFF})
		}
	}
	return palette
}
