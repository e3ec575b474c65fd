//go:build conformance

package openmeteo

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sunslate.app/server/internal/geo"
	"sunslate.app/server/internal/provider/providertest"
	"sunslate.app/server/internal/weather"
)

func fetchSampleDays(t *testing.T, sampleName string, year int) []weather.Day {
	server := providertest.NewServer(t, providertest.RespondWithSample(t, "open_meteo/"+sampleName))
	days, err := NewArchiveClient(server.Source).FetchDays(t.Context(), geo.Point{}, year, year)
	require.NoError(t, err)
	return days
}

func TestConformanceArchiveWithoutCloudLeavesItMissing(t *testing.T) {
	days := fetchSampleDays(t, "archive_daily.json", 2025)

	require.Len(t, days, 3)
	assert.Equal(t, weather.Day{
		Date:     time.Date(2025, time.December, 20, 0, 0, 0, 0, time.UTC),
		TempLow:  new(14.2),
		TempHigh: new(24.3),
		Precip:   new(2.5),
	}, days[0])
}

func TestConformanceArchiveOffsetMovesNoDayToAnotherMonth(t *testing.T) {
	days := fetchSampleDays(t, "archive_wrong_season_offset.json", 1953)

	assert.Equal(t, []weather.Day{
		{Date: time.Date(1953, time.January, 31, 0, 0, 0, 0, time.UTC), Precip: new(11.9)},
		{Date: time.Date(1953, time.February, 1, 0, 0, 0, 0, time.UTC), Precip: new(12.5)},
	}, days)
}
