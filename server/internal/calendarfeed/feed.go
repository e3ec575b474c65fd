package calendarfeed

import (
	"slices"
	"time"

	"github.com/google/uuid"

	"sunslate.app/server/internal/api"
)

type calendarFeed struct {
	UserID uuid.UUID `gorm:"primaryKey"`
	// Token is nil while the feed has no address.
	Token  *string
	Filter api.CalendarFeedFilter `gorm:"serializer:json"`
}

// event holds the columns of a shoot that a calendar shows.
type event struct {
	ID           uuid.UUID
	CategoryID   uuid.NullUUID
	Title        string
	Notes        string
	LocationName string
	LocationLat  float64
	LocationLon  float64
	StartAt      time.Time
	EndAt        time.Time
	Revision     int
	UpdatedAt    time.Time
}

// newFeed returns a feed that exports everything and has no address.
func newFeed(userID uuid.UUID) calendarFeed {
	return calendarFeed{UserID: userID, Filter: api.CalendarFeedFilter{ExcludedCategoryIds: []uuid.UUID{}, IncludeUncategorised: true}}
}

func (f calendarFeed) excludesEvent(shoot event) bool {
	if !shoot.CategoryID.Valid {
		return !f.Filter.IncludeUncategorised
	}
	return slices.Contains(f.Filter.ExcludedCategoryIds, shoot.CategoryID.UUID)
}
