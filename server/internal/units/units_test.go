package units_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"sunslate.app/server/internal/api"
	"sunslate.app/server/internal/units"
)

func TestValuesUseTheUnitsOfEachSystem(t *testing.T) {
	for system, expected := range map[api.Units][]string{
		api.UnitsMetric:   {"36 km/h", "20°C", "12.7 mm"},
		api.UnitsImperial: {"22 mph", "68°F", "0.50 in"},
	} {
		assert.Equal(t, expected, []string{
			units.ConvertSpeed(10, system).String(),
			units.ConvertTemperature(20, system).String(),
			units.FormatPrecipitation(12.7, system),
		})
	}
}

func TestANegativeHalfRoundsUpAsInTheApp(t *testing.T) {
	assert.Equal(t, "-2°C", units.ConvertTemperature(-2.5, api.UnitsMetric).String())
}
