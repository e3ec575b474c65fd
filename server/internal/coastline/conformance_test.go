//go:build conformance

package coastline

import (
	"encoding/csv"
	"fmt"
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sunslate.app/server/internal/geo"
)

func TestConformanceCoastDistances(t *testing.T) {
	file, err := os.Open(filepath.Join(os.Getenv("REFERENCE_DATA_DIR"), "coast_distance_cases.csv"))
	require.NoError(t, err, "REFERENCE_DATA_DIR must be set")
	defer file.Close()
	rows, err := csv.NewReader(file).ReadAll()
	require.NoError(t, err)
	require.Len(t, rows[1:], 35)

	for _, row := range rows[1:] {
		t.Run(row[0], func(t *testing.T) {
			var point geo.Point
			var expectedKm float64
			_, err := fmt.Sscan(strings.Join(row[1:], " "), &point.Lat, &point.Lon, &expectedKm)
			require.NoError(t, err)

			nearest, _ := FindNearest(point, 2000)
			_, isCoastal := FindNearest(point, 100)

			t.Logf("error %.2f km", nearest.DistanceKm-expectedKm)
			assert.InDelta(t, expectedKm, nearest.DistanceKm, 5)
			assert.Equal(t, expectedKm < 100, isCoastal)
		})
	}
}
