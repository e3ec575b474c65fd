package notice

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"sunslate.app/server/internal/api"
	"sunslate.app/server/internal/database"
)

// insertBatchSize keeps a statement below PostgreSQL's limit of 65,535 parameters.
const insertBatchSize = 1000

type notice struct {
	api.ScoreNotice
	UserID uuid.UUID
}

type notificationSettings struct {
	UserID uuid.UUID `gorm:"primaryKey"`
	api.NotificationSettings
}

// recipient is a user who follows the score of a shoot.
type recipient struct {
	UserID           uuid.UUID
	Units            api.Units
	ShootID          uuid.UUID
	Title            string
	StartAt          time.Time
	LocationTimezone string
}

type store struct {
	db *database.DB
}

func (s store) listRecipients(ctx context.Context, shootIDs []uuid.UUID) ([]recipient, error) {
	var recipients []recipient
	err := s.db.WithContext(ctx).Table("shoot_access").
		Select("user_id, units, shoot_id, title, start_at, location_timezone").
		Joins("LEFT JOIN notification_settings USING (user_id)").
		Joins("JOIN users ON users.id = user_id").
		Joins("JOIN shoots ON shoots.id = shoot_id").
		Where("shoot_id IN ? AND notify_score_change AND score_change IS NOT false", shootIDs).
		Order("start_at").Find(&recipients).Error
	if err != nil {
		return nil, fmt.Errorf("select notice recipients: %w", err)
	}
	return recipients, nil
}

// insertInCommitOrder holds a lock until the transaction ends. Without it, a notice could commit
// after one with a higher sequence, and a cursor that had passed it would skip it.
func (s store) insertInCommitOrder(ctx context.Context, notices []notice) error {
	if err := s.db.AcquireLock(ctx, "notice_sequence"); err != nil {
		return err
	}
	if err := s.db.WithContext(ctx).CreateInBatches(notices, insertBatchSize).Error; err != nil {
		return fmt.Errorf("insert notices: %w", err)
	}
	return nil
}

func (s store) getLastSequence(ctx context.Context, userID uuid.UUID) (sequence int64, err error) {
	err = s.db.WithContext(ctx).Model(&notice{}).Where("user_id = ?", userID).Select("coalesce(max(sequence), 0)").Scan(&sequence).Error
	if err != nil {
		return 0, fmt.Errorf("select last notice sequence: %w", err)
	}
	return sequence, nil
}

// listBetween returns the notices with a sequence in (after, last] whose shoots are still ahead.
func (s store) listBetween(ctx context.Context, userID uuid.UUID, after, last int64, now time.Time) ([]api.ScoreNotice, error) {
	notices := []api.ScoreNotice{}
	err := s.db.WithContext(ctx).Table("notices").Select("notices.*").
		Joins("JOIN shoot_access USING (shoot_id, user_id)").
		Joins("JOIN shoots ON shoots.id = shoot_id AND NOT cancelled AND end_at > ?", now).
		Where("user_id = ? AND sequence > ? AND sequence <= ?", userID, after, last).
		Order("sequence").Find(&notices).Error
	if err != nil {
		return nil, fmt.Errorf("select notices: %w", err)
	}
	return notices, nil
}

func (s store) deleteCreatedBefore(ctx context.Context, cutoff time.Time) error {
	if err := s.db.WithContext(ctx).Delete(&notice{}, "created_at < ?", cutoff).Error; err != nil {
		return fmt.Errorf("delete expired notices: %w", err)
	}
	return nil
}

func (s store) getSettings(ctx context.Context, userID uuid.UUID) (api.NotificationSettings, error) {
	settings := api.NotificationSettings{PreShoot: true, ScoreChange: true}
	if err := s.db.WithContext(ctx).Model(&notificationSettings{}).Find(&settings, "user_id = ?", userID).Error; err != nil {
		return api.NotificationSettings{}, fmt.Errorf("select notification settings: %w", err)
	}
	return settings, nil
}

func (s store) upsertSettings(ctx context.Context, userID uuid.UUID, settings api.NotificationSettings) error {
	row := notificationSettings{UserID: userID, NotificationSettings: settings}
	if err := s.db.WithContext(ctx).Clauses(clause.OnConflict{UpdateAll: true}).Create(&row).Error; err != nil {
		return fmt.Errorf("upsert notification settings: %w", err)
	}
	return nil
}
