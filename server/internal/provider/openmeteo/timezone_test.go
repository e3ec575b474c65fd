package openmeteo

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sunslate.app/server/internal/geo"
)

func TestFetchTimezones(t *testing.T) {
	cases := map[string]struct {
		body     string
		expected []string
	}{
		"one point":      {`{"timezone": "Europe/Berlin"}`, []string{"Europe/Berlin"}},
		"several points": {`[{"timezone": "Asia/Tokyo"}, {"timezone": "Europe/Oslo"}]`, []string{"Asia/Tokyo", "Europe/Oslo"}},
		"no IANA name":   {`{"timezone": "GMT-3", "utc_offset_seconds": -10800}`, []string{"Etc/GMT+3"}},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			points := make([]geo.Point, len(testCase.expected))

			names, err := newSyntheticClient(t, testCase.body).FetchTimezones(t.Context(), points)

			require.NoError(t, err)
			assert.Equal(t, testCase.expected, names)
		})
	}
}

func TestResponseWithoutTimezoneIsAnError(t *testing.T) {
	_, err := newSyntheticClient(t, `{}`).FetchTimezones(t.Context(), []geo.Point{berlinPoint})

	assert.ErrorContains(t, err, "has no timezone")
}
