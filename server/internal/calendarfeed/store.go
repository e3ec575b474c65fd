package calendarfeed

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"sunslate.app/server/internal/apperror"
	"sunslate.app/server/internal/database"
)

const (
	tokenColumn  = "token"
	filterColumn = "filter"
)

var errUnknownAddress = apperror.NotFound("This calendar address is no longer in use. Get the current one in Sunslate.")

type store struct {
	db *database.DB
}

// getByUser returns newFeed(userID) for a user who has saved nothing.
func (s store) getByUser(ctx context.Context, userID uuid.UUID) (calendarFeed, error) {
	feed := newFeed(userID)
	if err := s.db.WithContext(ctx).Find(&feed).Error; err != nil {
		return calendarFeed{}, fmt.Errorf("select calendar feed of user: %w", err)
	}
	return feed, nil
}

func (s store) getByToken(ctx context.Context, token string) (calendarFeed, error) {
	return database.TakeRow[calendarFeed](s.db.WithContext(ctx).Where("token = ?", token), errUnknownAddress)
}

// upsertColumn inserts feed, or updates only column when the user already has one.
func (s store) upsertColumn(ctx context.Context, feed calendarFeed, column string) error {
	onConflict := clause.OnConflict{Columns: []clause.Column{{Name: "user_id"}}, DoUpdates: clause.AssignmentColumns([]string{column})}
	if err := s.db.WithContext(ctx).Clauses(onConflict).Create(&feed).Error; err != nil {
		return fmt.Errorf("upsert calendar feed %s: %w", column, err)
	}
	return nil
}

func (s store) listEvents(ctx context.Context, userID uuid.UUID, endingAfter time.Time) ([]event, error) {
	var events []event
	err := s.db.WithContext(ctx).Table("shoots").
		Joins("JOIN shoot_access ON shoot_id = shoots.id AND user_id = ?", userID).
		Where("NOT cancelled AND end_at > ?", endingAfter).
		Order("start_at, id").Find(&events).Error
	if err != nil {
		return nil, fmt.Errorf("select calendar events: %w", err)
	}
	return events, nil
}
