//go:build conformance

package astronomy_test

import (
	"bytes"
	"encoding/csv"
	"os"
	"path/filepath"
	"strconv"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sunslate.app/server/internal/astronomy"
	"sunslate.app/server/internal/geo"
)

func readOracleRows(t *testing.T, fileName string) [][]string {
	t.Helper()
	directory := os.Getenv("REFERENCE_DATA_DIR")
	require.NotEmpty(t, directory, "REFERENCE_DATA_DIR is not set")
	content, err := os.ReadFile(filepath.Join(directory, "oracle", fileName))
	require.NoError(t, err)
	rows, err := csv.NewReader(bytes.NewReader(content)).ReadAll()
	require.NoError(t, err)
	require.Greater(t, len(rows), 1)
	return rows[1:]
}

func parseNumber(t *testing.T, cell string) float64 {
	t.Helper()
	value, err := strconv.ParseFloat(cell, 64)
	require.NoError(t, err)
	return value
}

func TestConformancePositionsMatchPyEphem(t *testing.T) {
	const sunColumn, moonColumn, galacticCenterColumn, illuminationColumn = 2, 4, 6, 8
	points := map[string]geo.Point{}
	for _, row := range readOracleRows(t, "locations.csv") {
		points[row[0]] = geo.Point{Lat: parseNumber(t, row[2]), Lon: parseNumber(t, row[3])}
	}

	for _, row := range readOracleRows(t, "positions.csv") {
		point := points[row[0]]
		instant, err := time.Parse(time.RFC3339, row[1])
		require.NoError(t, err)

		assert.InDelta(t, parseNumber(t, row[sunColumn]), astronomy.ComputeSunAltitude(point, instant), 0.02, row)
		assert.InDelta(t, parseNumber(t, row[moonColumn]), astronomy.ComputeMoonAltitude(point, instant), 0.02, row)
		assert.InDelta(t, 100*parseNumber(t, row[illuminationColumn]), astronomy.ComputeMoonIllumination(instant), 0.1, row)
		assert.Equal(t, parseNumber(t, row[galacticCenterColumn]) > -34.0/60, astronomy.IsGalacticCenterVisible(point, instant), row)
	}
}
