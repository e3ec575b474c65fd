package shoot

import (
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/nullable"

	"sunslate.app/server/internal/api"
	"sunslate.app/server/internal/apperror"
	"sunslate.app/server/internal/location"
	"sunslate.app/server/internal/optional"
	"sunslate.app/server/internal/text"
)

const (
	maxDuration = 24 * time.Hour
	// pastStartTolerance lets a user pick the current minute as the start.
	pastStartTolerance = time.Minute
)

var (
	errLocationRequired = apperror.InvalidField("location", "Choose a location.")
	errPastStart        = apperror.InvalidField("start", "This start has passed. Pick a later time, or save the shoot as done.")
)

// toEditRequest expresses the creation of a shoot as its first edit.
func toEditRequest(request api.NewShoot, now time.Time) api.ShootEdit {
	return api.ShootEdit{
		EditedAt:          optional.GetOr(request.EditedAt, now),
		Title:             &request.Title,
		Notes:             request.Notes,
		Location:          request.Location,
		LocationID:        request.LocationID,
		Start:             &request.Start,
		End:               &request.End,
		SavedAsDone:       request.SavedAsDone,
		BoardID:           toNullable(request.BoardID),
		CategoryID:        toNullable(request.CategoryID),
		ShootType:         toNullable(request.ShootType),
		NotifyPreShoot:    request.NotifyPreShoot,
		NotifyScoreChange: request.NotifyScoreChange,
	}
}

func toNullable[T any](value *T) nullable.Nullable[T] {
	if value == nil {
		return nil
	}
	return nullable.NewNullableWithValue(*value)
}

// parseEdit normalizes request and checks the rules that need no stored data. It leaves
// request.LocationID to the caller.
func parseEdit(request api.ShootEdit, authorID uuid.UUID, now time.Time) (Edit, error) {
	edit := Edit{
		ID:                request.EditID,
		AuthorID:          authorID,
		EditedAt:          request.EditedAt,
		Notes:             request.Notes,
		CategoryID:        parseReference(request.CategoryID),
		BoardID:           parseReference(request.BoardID),
		Cancelled:         request.Cancelled,
		NotifyPreShoot:    request.NotifyPreShoot,
		NotifyScoreChange: request.NotifyScoreChange,
	}
	if request.ShootType.IsSpecified() {
		shootType, _ := request.ShootType.Get() // Null gives the empty type.
		edit.ShootType = &shootType
	}

	messages := map[string]string{}
	if request.Title != nil {
		if edit.Title = new(text.NormalizeLine(*request.Title)); *edit.Title == "" {
			messages["title"] = "Enter a title."
		}
	}
	if request.Location != nil {
		place, err := location.NormalizePlace(*request.Location)
		if err != nil {
			messages["location"] = "Choose a location that has a name and a time zone."
		}
		edit.Location = &Location{Name: place.Name, Lat: place.Lat, Lon: place.Lon, Timezone: place.Timezone}
	}
	if request.Start != nil || request.End != nil || request.SavedAsDone != nil {
		schedule, message := parseSchedule(request, edit.getEffectiveTime(now))
		if message != "" {
			messages["end"] = message
		}
		edit.Schedule = &schedule
	}
	return edit, apperror.InvalidFields(messages)
}

func parseReference(value nullable.Nullable[uuid.UUID]) *uuid.NullUUID {
	if !value.IsSpecified() {
		return nil
	}
	id, err := value.Get()
	return &uuid.NullUUID{UUID: id, Valid: err == nil}
}

// parseSchedule returns a message for the user when the schedule is invalid.
func parseSchedule(request api.ShootEdit, editTime time.Time) (schedule Schedule, message string) {
	if request.Start == nil || request.End == nil {
		return Schedule{}, "Set the start and the end together."
	}
	schedule = Schedule{
		StartAt: *request.Start,
		EndAt:   *request.End,
		// A future shoot is never done, or it would escape the limit on active shoots.
		SavedAsDone: optional.GetOr(request.SavedAsDone, false) && request.Start.Before(editTime),
	}.normalize()

	switch duration := schedule.EndAt.Sub(schedule.StartAt); {
	case duration <= 0:
		return Schedule{}, "The end must be after the start."
	case duration > maxDuration:
		return Schedule{}, "A shoot can last 24 hours at most."
	default:
		return schedule, ""
	}
}

// validateStart applies the past-start rule, but only to a start that was set or changed.
func validateStart(previous, next Schedule, editTime time.Time) error {
	isPast := next.StartAt.Before(editTime.Add(-pastStartTolerance))
	if isPast && !next.SavedAsDone && !next.StartAt.Equal(previous.StartAt) {
		return errPastStart
	}
	return nil
}
