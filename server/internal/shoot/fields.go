// Package shoot stores shoots and merges the edits that devices make to them, online or not.
package shoot

import (
	"time"

	"github.com/google/uuid"

	"sunslate.app/server/internal/api"
)

// Fields are the values of a shoot that all of its members share.
type Fields struct {
	Title      string
	Notes      string
	CategoryID uuid.NullUUID
	BoardID    uuid.NullUUID
	// ShootType names the preset that scores the shoot. Empty means the owner's preferences.
	ShootType api.ShootType
	Cancelled bool
	Location  Location `gorm:"embedded;embeddedPrefix:location_"`
	Schedule  Schedule `gorm:"embedded"`
}

// Location is the shoot's own copy of its place, which outlives the saved location in ID.
type Location struct {
	ID       uuid.NullUUID
	Name     string
	Lat      float64
	Lon      float64
	Timezone string
}

// Schedule merges as one field, so that no merge can put the end before the start.
type Schedule struct {
	StartAt time.Time
	EndAt   time.Time
	// SavedAsDone is set when the user saved a start that had already passed.
	SavedAsDone bool
}

// Toggles are one member's notification choices for a shoot.
type Toggles struct {
	NotifyPreShoot    bool
	NotifyScoreChange bool
}

var defaultToggles = Toggles{NotifyPreShoot: true, NotifyScoreChange: true}

// normalize returns s in UTC at millisecond precision, which makes schedules comparable with ==
// before and after a round trip through the database.
func (s Schedule) normalize() Schedule {
	s.StartAt = s.StartAt.UTC().Truncate(time.Millisecond)
	s.EndAt = s.EndAt.UTC().Truncate(time.Millisecond)
	return s
}

// needsNewBaseline reports whether the score of previous says nothing about f. A cancelled shoot
// is not refreshed, so its score is outdated when it is restored.
func (f Fields) needsNewBaseline(previous Fields) bool {
	return !f.Schedule.StartAt.Equal(previous.Schedule.StartAt) ||
		!f.Schedule.EndAt.Equal(previous.Schedule.EndAt) ||
		f.Location.Lat != previous.Location.Lat ||
		f.Location.Lon != previous.Location.Lon ||
		f.ShootType != previous.ShootType ||
		(previous.Cancelled && !f.Cancelled)
}
