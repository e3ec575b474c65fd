package openmeteo

import (
	"encoding/json"
	"fmt"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sunslate.app/server/internal/weather"
)

// fetchFirstEnsembleStep serves two 6-hour steps. Each variable lists its members, and each member
// its values at the two timestamps.
func fetchFirstEnsembleStep(t *testing.T, variables map[string][][2]any) weather.Hour {
	t.Helper()
	unitNames := map[string]string{"cloud_cover": "%", "wind_speed_10m": "m/s", "temperature_2m": "°C", "precipitation": "mm"}
	units, hourly := map[string]string{}, map[string]any{"time": []int{0, 21600}}
	for name, members := range variables {
		for index, values := range members {
			key := name
			if index > 0 {
				key = fmt.Sprintf("%s_member%02d", name, index)
			}
			units[key], hourly[key] = unitNames[name], values
		}
	}
	body, err := json.Marshal(map[string]any{"hourly_units": units, "hourly": hourly})
	require.NoError(t, err)
	ensemble, err := newSyntheticClient(t, string(body)).FetchEnsemble(t.Context(), berlinPoint)
	require.NoError(t, err)
	return ensemble.Steps[0]
}

var fiveMembers = [][2]any{{5, 0}, {4, 0}, {3, 0}, {2, 0}, {1, 0}}

func TestEnsembleSpreadKeepsClearAndOvercastMembersApart(t *testing.T) {
	step := fetchFirstEnsembleStep(t, map[string][][2]any{
		"cloud_cover":    {{100, 0}, {0, 0}, {100, 0}, {0, 0}, {100, 0}},
		"wind_speed_10m": fiveMembers,
		"temperature_2m": fiveMembers,
	})

	assert.Equal(t, weather.Quantiles{0, 0, 100, 100, 100}, step.Spread.Cloud)
	assert.Equal(t, new(100.0), step.Cloud)
}

func TestEnsembleRainProbabilityIsTheShareOfWetMembersAtTheEndOfTheStep(t *testing.T) {
	step := fetchFirstEnsembleStep(t, map[string][][2]any{
		"temperature_2m": fiveMembers,
		"precipitation":  {{9, 0}, {9, 0}, {9, 0.5}, {9, 0.6}, {9, 12}, {9, nil}},
	})

	assert.Equal(t, new(40.0), step.PrecipProb)
}

func TestEnsembleVariableWithTooFewMembersIsMissing(t *testing.T) {
	step := fetchFirstEnsembleStep(t, map[string][][2]any{
		"cloud_cover":    {{10, 0}, {20, 0}, {nil, 0}, {nil, 0}, {nil, 0}},
		"wind_speed_10m": fiveMembers,
		"temperature_2m": fiveMembers,
	})

	assert.Nil(t, step.Cloud)
	assert.Nil(t, step.Spread)
}
