package shoot

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"sunslate.app/server/internal/api"
	"sunslate.app/server/internal/shootscore"
	"sunslate.app/server/internal/timezone"
)

const viewColumns = `
	shoots.id, owner_id, board_id, category_id, title, notes, shoots.shoot_type, cancelled,
	locations.id AS location_id, location_name, location_lat, location_lon, location_timezone,
	start_at, end_at, saved_as_done, updated_at, updated_by_id, score_state -> 'summary' AS score_summary,
	categories.name AS category_name, categories.color AS category_color,
	users.display_name AS updated_by_name, can_edit, notify_pre_shoot, notify_score_change`

// view is a shoot as one user sees it.
type view struct {
	ID            uuid.UUID
	OwnerID       uuid.UUID
	Fields        Fields              `gorm:"embedded"`
	Toggles       Toggles             `gorm:"embedded"`
	ScoreSummary  *shootscore.Summary `gorm:"serializer:json"`
	CategoryName  string
	CategoryColor string
	CanEdit       bool
	UpdatedAt     time.Time
	UpdatedByID   uuid.NullUUID
	UpdatedByName string
}

// listViews reads every shoot that the user can see and that meets conditions, in one query.
func (s store) listViews(ctx context.Context, userID uuid.UUID, conditions ...any) ([]view, error) {
	var views []view
	err := s.queryAccess(ctx, userID).Select(viewColumns).
		Joins("JOIN shoots ON shoots.id = shoot_id").
		Joins("LEFT JOIN categories ON categories.id = category_id").
		Joins("LEFT JOIN locations ON locations.id = location_id AND locations.user_id = shoot_access.user_id").
		Joins("LEFT JOIN users ON users.id = updated_by_id").
		Order("start_at, shoots.id").Find(&views, conditions...).Error
	if err != nil {
		return nil, fmt.Errorf("select shoots: %w", err)
	}
	return views, nil
}

func (v view) toResponse(now time.Time) (api.Shoot, error) {
	fields, place := v.Fields, v.Fields.Location
	zone, err := timezone.Load(place.Timezone)
	if err != nil {
		return api.Shoot{}, err
	}
	response := api.Shoot{
		ID:                v.ID,
		OwnerID:           v.OwnerID,
		BoardID:           toPointer(fields.BoardID),
		Title:             fields.Title,
		Notes:             fields.Notes,
		CategoryID:        toPointer(fields.CategoryID),
		LocationID:        toPointer(place.ID),
		Location:          api.Place{Name: place.Name, Lat: place.Lat, Lon: place.Lon, Timezone: place.Timezone},
		Start:             fields.Schedule.StartAt,
		End:               fields.Schedule.EndAt,
		SavedAsDone:       fields.Schedule.SavedAsDone,
		Status:            fields.getStatus(now, zone),
		NotifyPreShoot:    v.Toggles.NotifyPreShoot,
		NotifyScoreChange: v.Toggles.NotifyScoreChange,
		Warnings:          []api.ShootFactor{},
		CanEdit:           v.CanEdit,
		UpdatedAt:         v.UpdatedAt,
	}
	if fields.ShootType != "" {
		response.ShootType = &fields.ShootType
	}
	if fields.CategoryID.Valid {
		response.Category = &api.Category{ID: fields.CategoryID.UUID, Name: v.CategoryName, Color: v.CategoryColor}
	}
	if v.UpdatedByID.Valid {
		response.UpdatedBy = &api.ShootAuthor{ID: v.UpdatedByID.UUID, DisplayName: v.UpdatedByName}
	}
	if summary := v.ScoreSummary; summary != nil {
		response.LastScore = &summary.Score
		response.ForecastFetchedAt = &summary.ForecastFetchedAt
		response.Warnings = summary.Warnings
		response.PrecipProb = summary.PrecipProb
		response.Trend = summary.Trend
	}
	return response, nil
}

func toPointer(id uuid.NullUUID) *uuid.UUID {
	if !id.Valid {
		return nil
	}
	return &id.UUID
}
