package forecast

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sunslate.app/server/internal/weather"
)

var midnight = time.Date(2027, time.July, 1, 0, 0, 0, 0, time.UTC)

func newEnsemble() weather.Ensemble {
	return weather.Ensemble{Step: 6 * time.Hour, Steps: []weather.Hour{
		{
			Time: midnight, Temp: new(10.0), Humidity: new(80.0), Cloud: new(20.0), Wind: new(3.0),
			PrecipProb: new(30.0), Precip: new(0.1), Gust: new(7.0),
			Spread: &weather.Spread{
				Cloud: weather.Quantiles{0, 0, 20, 100, 100},
				Wind:  weather.Quantiles{1, 2, 3, 4, 5},
				Temp:  weather.Quantiles{8, 9, 10, 11, 12},
			},
		},
		{
			Time: midnight.Add(6 * time.Hour), Temp: new(16.0), Humidity: new(60.0), Cloud: new(80.0), Wind: new(4.0),
			Spread: &weather.Spread{
				Cloud: weather.Quantiles{0, 40, 80, 100, 100},
				Wind:  weather.Quantiles{2, 3, 4, 5, 6},
				Temp:  weather.Quantiles{14, 15, 16, 17, 18},
			},
		},
	}}
}

func newCompleteHour() weather.Hour {
	return weather.Hour{
		Time: midnight, Temp: new(21.0), Humidity: new(50.0), Cloud: new(5.0), Wind: new(1.0),
		PrecipProb: new(0.0), Precip: new(0.0), Gust: new(2.0),
	}
}

func mergeHour(hour weather.Hour, ensemble weather.Ensemble) weather.Hour {
	return mergeEnsemble([]weather.Hour{hour}, ensemble)[0]
}

func TestEnsembleLeavesACompleteHourUnchanged(t *testing.T) {
	assert.Equal(t, newCompleteHour(), mergeHour(newCompleteHour(), newEnsemble()))
}

func TestEnsembleHoursInterpolateInstantsAndRepeatTheStepsRain(t *testing.T) {
	merged := mergeEnsemble([]weather.Hour{newCompleteHour()}, newEnsemble())

	require.Len(t, merged, 6)
	assert.Equal(t, weather.Hour{
		Time: midnight.Add(3 * time.Hour), Temp: new(13.0), Humidity: new(70.0), Cloud: new(50.0), Wind: new(3.5),
		PrecipProb: new(30.0), Precip: new(0.1), Gust: new(7.0),
		Spread: &weather.Spread{
			Cloud: weather.Quantiles{0, 20, 50, 100, 100},
			Wind:  weather.Quantiles{1.5, 2.5, 3.5, 4.5, 5.5},
			Temp:  weather.Quantiles{11, 12, 13, 14, 15},
		},
	}, merged[3])
}

func TestMissingRainProbabilityAloneComesFromTheEnsemble(t *testing.T) {
	hour, expected := newCompleteHour(), newCompleteHour()
	hour.PrecipProb, expected.PrecipProb = nil, new(30.0)

	assert.Equal(t, expected, mergeHour(hour, newEnsemble()))
}

func TestOnlyTheFilledVariableHasASpread(t *testing.T) {
	hour := newCompleteHour()
	hour.Cloud = nil

	assert.Equal(t, &weather.Spread{
		Cloud: weather.Quantiles{0, 0, 20, 100, 100},
		Wind:  weather.Quantiles{1, 1, 1, 1, 1},
		Temp:  weather.Quantiles{21, 21, 21, 21, 21},
	}, mergeHour(hour, newEnsemble()).Spread)
}

func TestMedianWithoutSpreadIsNotUsed(t *testing.T) {
	hour, ensemble := newCompleteHour(), newEnsemble()
	hour.Cloud, ensemble.Steps[0].Spread = nil, nil

	assert.Nil(t, mergeHour(hour, ensemble).Cloud)
}

func TestHourBeforeTheEnsembleKeepsItsNulls(t *testing.T) {
	hour := weather.Hour{Time: midnight.Add(-time.Hour)}

	assert.Equal(t, hour, mergeHour(hour, newEnsemble()))
}

func TestForecastThatEndsLongBeforeTheEnsembleIsNotExtended(t *testing.T) {
	hours := []weather.Hour{{Time: midnight.AddDate(-50, 0, 0)}}

	assert.Equal(t, hours, mergeEnsemble(hours, newEnsemble()))
}

func TestMergeDoesNotModifyTheCachedHours(t *testing.T) {
	hours := []weather.Hour{{Time: midnight}}

	mergeEnsemble(hours, newEnsemble())

	assert.Equal(t, []weather.Hour{{Time: midnight}}, hours)
}
