package astronomy_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sunslate.app/server/internal/astronomy"
	"sunslate.app/server/internal/geo"
	"sunslate.app/server/internal/localdate"
)

func TestSolarDayIncludesASunsetPastMidnight(t *testing.T) {
	reykjavik := geo.Point{Lat: 64.15, Lon: -21.94}
	day := astronomy.FindSolarDay(reykjavik, localdate.New(2027, time.June, 21), time.UTC)

	events := astronomy.FindSunEvents(reykjavik, day, astronomy.HorizonAltitude)

	require.Len(t, events, 2)
	assert.WithinDuration(t, time.Date(2027, time.June, 21, 2, 55, 0, 0, time.UTC), events[0].Time, time.Minute)
	assert.WithinDuration(t, time.Date(2027, time.June, 22, 0, 4, 0, 0, time.UTC), events[1].Time, time.Minute)
}

func TestPolarNightHasOneGoldenInterval(t *testing.T) {
	point := geo.Point{Lat: 69.12, Lon: 18.12}
	day := astronomy.FindSolarDay(point, localdate.New(2019, time.December, 25), time.UTC)

	var phases []astronomy.Phase
	for _, interval := range astronomy.FindLightIntervals(point, day) {
		phases = append(phases, interval.Phase)
	}

	assert.Equal(t, []astronomy.Phase{"night", "blue", "golden", "blue", "night"}, phases)
}

func TestFindIntervalsIncludesBothEndsOfTheInterval(t *testing.T) {
	start := time.Date(2027, time.January, 1, 0, 0, 0, 0, time.UTC)
	interval := astronomy.Interval{Start: start, End: start.Add(3 * time.Hour)}

	matches := astronomy.FindIntervals(interval, func(instant time.Time) bool { return instant.Hour() != 1 })

	assert.Equal(t, []astronomy.Interval{
		{Start: start, End: start.Add(time.Hour)},
		{Start: start.Add(2 * time.Hour), End: interval.End},
	}, matches)
}
