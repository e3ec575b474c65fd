package climate

import (
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"sunslate.app/server/internal/weather"
)

// averageMarch returns the averages of a March in which each of days occurs repeatCount times.
func averageMarch(repeatCount int, days ...weather.Day) MonthAverages {
	for index := range days {
		days[index].Date = time.Date(2020, time.March, 31, 0, 0, 0, 0, time.UTC)
	}
	return averageByMonth(slices.Repeat(days, repeatCount))[2]
}

func TestClearDayHasAtMost30PercentCloud(t *testing.T) {
	averages := averageMarch(100, weather.Day{MeanCloud: new(30.0)}, weather.Day{MeanCloud: new(31.0)})

	assert.Equal(t, new(50.0), averages.ClearDayPercent)
}

func TestRainDayHasAtLeastOneMillimetre(t *testing.T) {
	averages := averageMarch(100, weather.Day{Precip: new(1.0)}, weather.Day{Precip: new(0.9)})

	assert.Equal(t, new(50.0), averages.RainDayPercent)
}

func TestTemperaturesAreMeansOfTheDailyExtremes(t *testing.T) {
	averages := averageMarch(100, weather.Day{TempLow: new(-4.0), TempHigh: new(6.0)}, weather.Day{TempLow: new(2.0), TempHigh: new(9.0)})

	assert.Equal(t, MonthAverages{TempLow: new(-1.0), TempHigh: new(7.5)}, averages)
}

func TestMissingValueCountsAsNeitherClearNorDry(t *testing.T) {
	averages := averageMarch(minValueCount, weather.Day{MeanCloud: new(90.0), Precip: new(4.0)}, weather.Day{})

	assert.Equal(t, MonthAverages{ClearDayPercent: new(0.0), RainDayPercent: new(100.0), DailyPrecip: new(4.0)}, averages)
}

func TestFewerThanFiveYearsGiveNoAverage(t *testing.T) {
	assert.Zero(t, averageMarch(minValueCount-1, weather.Day{MeanCloud: new(10.0), TempLow: new(3.0)}))
}
