package swpc_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sunslate.app/server/internal/provider/providertest"
	"sunslate.app/server/internal/provider/swpc"
	"sunslate.app/server/internal/weather"
)

// The feeds in this file are synthetic.
const observedRow = `{"time_tag": "2027-06-15T09:00:00", "kp": 2, "observed": "observed"}`

func fetchForecast(t *testing.T, handler http.Handler) (weather.KpForecast, error) {
	return swpc.NewClient(providertest.NewServer(t, handler).Source).FetchKpForecast(t.Context())
}

func TestKpKeepsZeroAndDecimalsAndDropsInvalidValues(t *testing.T) {
	for field, expected := range map[string]*float64{
		`"kp": 0`:            new(0.0),
		`"kp": 5.67`:         new(5.67),
		`"kp": null`:         nil,
		`"kp": NaN`:          nil,
		`"kp": -1`:           nil,
		`"kp": 99`:           nil,
		`"noaa_scale": null`: nil,
	} {
		t.Run(field, func(t *testing.T) {
			feed := `[` + observedRow + `, {"time_tag": "2027-06-15T12:00:00", ` + field + `}]`

			forecast, err := fetchForecast(t, providertest.RespondWith(http.StatusOK, feed))

			require.NoError(t, err)
			assert.Equal(t, expected, forecast.Intervals[1].Kp)
		})
	}
}

func TestUnknownShapeIsAnError(t *testing.T) {
	for name, feed := range map[string]string{
		"HTML":             `<html>Maintenance</html>`,
		"empty array":      `[]`,
		"truncated":        `[` + observedRow,
		"repeated row":     `[` + observedRow + `,` + observedRow + `]`,
		"renamed field":    `[{"time_tag": "2027-06-15T09:00:00", "kp_index": 2, "observed": "observed"}]`,
		"unknown time_tag": `[{"time_tag": "15 June", "kp": 2, "observed": "observed"}]`,
	} {
		t.Run(name, func(t *testing.T) {
			_, err := fetchForecast(t, providertest.RespondWith(http.StatusOK, feed))

			assert.Error(t, err)
		})
	}
}
