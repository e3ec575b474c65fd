package localdate_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sunslate.app/server/internal/localdate"
)

func TestAtReturnsTheInstantOfAClockTime(t *testing.T) {
	cases := map[string]struct {
		zone      string
		date      localdate.Date
		timeOfDay time.Duration
		expected  string
	}{
		"after a 25-hour day": {"Europe/Vienna", localdate.New(2025, 10, 26), 24 * time.Hour, "2025-10-27T00:00:00+01:00"},
		"skipped midnight":    {"America/Santiago", localdate.New(2027, 9, 5), 0, "2027-09-05T01:00:00-03:00"},
		"skipped east of UTC": {"Europe/Vienna", localdate.New(2027, 3, 28), 150 * time.Minute, "2027-03-28T03:30:00+02:00"},
		"quarter-hour offset": {"Asia/Kathmandu", localdate.New(2027, 1, 9), 12 * time.Hour, "2027-01-09T12:00:00+05:45"},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			zone, err := time.LoadLocation(testCase.zone)
			require.NoError(t, err)
			assert.Equal(t, testCase.expected, testCase.date.At(testCase.timeOfDay, zone).Format(time.RFC3339))
		})
	}
}

func TestOfUsesTheDateInTheZone(t *testing.T) {
	zone, err := time.LoadLocation("Pacific/Auckland")
	require.NoError(t, err)
	instant := time.Date(2024, time.June, 11, 22, 43, 0, 0, time.UTC)
	assert.Equal(t, "2024-06-12", localdate.Of(instant, zone).String())
}
