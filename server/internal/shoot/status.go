package shoot

import (
	"time"

	"sunslate.app/server/internal/api"
	"sunslate.app/server/internal/localdate"
)

// doneDelay is how long after its end a shoot becomes done.
const doneDelay = time.Hour

// isActive reports whether the shoot is upcoming or today, and so counts against the plan limit.
func (f Fields) isActive(now time.Time) bool {
	return !f.Cancelled && !f.Schedule.SavedAsDone && now.Before(f.Schedule.EndAt.Add(doneDelay))
}

// getStatus returns the status at now for a shoot whose location is in zone.
func (f Fields) getStatus(now time.Time, zone *time.Location) api.ShootStatus {
	switch {
	case f.Cancelled:
		return api.ShootStatusCancelled
	case !f.isActive(now):
		return api.ShootStatusDone
	case localdate.Of(now, zone) >= localdate.Of(f.Schedule.StartAt, zone):
		return api.ShootStatusToday
	default:
		return api.ShootStatusUpcoming
	}
}
