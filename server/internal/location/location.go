// Package location manages a user's saved locations.
package location

import (
	"strings"
	"time"

	"github.com/google/uuid"

	"sunslate.app/server/internal/api"
	"sunslate.app/server/internal/apperror"
	"sunslate.app/server/internal/text"
	"sunslate.app/server/internal/timezone"
)

// Location is a place that a user has saved.
type Location struct {
	ID     uuid.UUID
	UserID uuid.UUID
	api.Place
	SortOrder int
	CreatedAt time.Time
}

// NormalizePlace trims the text of place. It returns a validation error for a blank name or an
// unknown time zone.
func NormalizePlace(place api.Place) (api.Place, error) {
	place.Name = text.NormalizeLine(place.Name)
	place.Timezone = strings.TrimSpace(place.Timezone)

	fields := map[string]string{}
	if place.Name == "" {
		fields["name"] = "Enter a name."
	}
	if _, err := timezone.Load(place.Timezone); err != nil {
		fields["timezone"] = "Use a time zone name such as Europe/Paris."
	}
	return place, apperror.InvalidFields(fields)
}
