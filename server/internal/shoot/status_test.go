package shoot

import (
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"sunslate.app/server/internal/api"
)

func parseTime(t *testing.T, text string) time.Time {
	t.Helper()
	instant, err := time.Parse(time.RFC3339, text)
	require.NoError(t, err)
	return instant
}

func TestStatusBecomesTodayAtLocalMidnight(t *testing.T) {
	for name, testCase := range map[string]struct{ zone, start, dayStart string }{
		"ahead of UTC":     {"Pacific/Auckland", "2024-06-12T07:00:00+12:00", "2024-06-12T00:00:00+12:00"},
		"behind UTC":       {"Pacific/Honolulu", "2027-03-10T18:00:00-10:00", "2027-03-10T00:00:00-10:00"},
		"45-minute offset": {"Asia/Kathmandu", "2027-03-10T05:00:00+05:45", "2027-03-10T00:00:00+05:45"},
		"25-hour day":      {"Europe/Vienna", "2025-10-26T23:30:00+01:00", "2025-10-26T00:00:00+02:00"},
		"23-hour day":      {"America/New_York", "2027-03-14T18:00:00-04:00", "2027-03-14T00:00:00-05:00"},
		"skipped midnight": {"America/Santiago", "2024-09-08T09:00:00-03:00", "2024-09-08T01:00:00-03:00"},
	} {
		t.Run(name, func(t *testing.T) {
			zone, err := time.LoadLocation(testCase.zone)
			require.NoError(t, err)
			start, dayStart := parseTime(t, testCase.start), parseTime(t, testCase.dayStart)
			fields := Fields{Schedule: Schedule{StartAt: start, EndAt: start.Add(2 * time.Hour)}}

			assert.Equal(t, api.ShootStatusUpcoming, fields.getStatus(dayStart.Add(-time.Second), zone))
			assert.Equal(t, api.ShootStatusToday, fields.getStatus(dayStart, zone))
		})
	}
}

func drawZone(t *rapid.T) *time.Location {
	zone, err := time.LoadLocation(rapid.SampledFrom([]string{
		"Pacific/Kiritimati", "Pacific/Pago_Pago", "Australia/Lord_Howe", "Asia/Kathmandu",
		"Europe/Vienna", "America/Santiago", "America/Havana", "America/Los_Angeles",
	}).Draw(t, "zone"))
	require.NoError(t, err)
	return zone
}

func TestStatusIsTodayFromTheStartUntilOneHourAfterTheEnd(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		zone, fields := drawZone(t), Fields{Schedule: drawSchedule(t)}
		doneAt := fields.Schedule.EndAt.Add(time.Hour)

		require.Equal(t, api.ShootStatusToday, fields.getStatus(fields.Schedule.StartAt, zone))
		require.Equal(t, api.ShootStatusToday, fields.getStatus(doneAt.Add(-time.Second), zone))
		require.Equal(t, api.ShootStatusDone, fields.getStatus(doneAt, zone))
	})
}

func TestStatusNeverMovesBackwards(t *testing.T) {
	order := []api.ShootStatus{api.ShootStatusUpcoming, api.ShootStatusToday, api.ShootStatusDone}
	rapid.Check(t, func(t *rapid.T) {
		zone, fields := drawZone(t), Fields{Schedule: drawSchedule(t)}

		var statuses []api.ShootStatus
		for offset := -26 * time.Hour; offset <= 26*time.Hour; offset += 15 * time.Minute {
			statuses = append(statuses, fields.getStatus(fields.Schedule.StartAt.Add(offset), zone))
		}

		require.Equal(t, order, slices.Compact(statuses))
	})
}
