package assistant

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"sunslate.app/server/internal/api"
	"sunslate.app/server/internal/assistant/question"
	"sunslate.app/server/internal/database"
)

const (
	// usagePeriod is a UTC day, so that changing time zone grants no extra day.
	usagePeriod     = 24 * time.Hour
	followUpTimeout = 12 * time.Hour
)

// conversation is all that the server keeps of a user's chat. The history is on their phone.
type conversation struct {
	UserID        uuid.UUID `gorm:"primaryKey"`
	MessageCount  int
	LastMessageAt time.Time
	LastMessageID *uuid.UUID
	LastReply     api.AssistantReply `gorm:"serializer:json"`
	LastQuestion  *question.Question `gorm:"serializer:json"`
}

func (conversation) TableName() string {
	return "assistant_conversations"
}

func (c conversation) getUsage(now time.Time) api.AssistantUsage {
	periodStart := now.UTC().Truncate(usagePeriod)
	usage := api.AssistantUsage{ResetsAt: periodStart.Add(usagePeriod)}
	if !c.LastMessageAt.Before(periodStart) {
		usage.MessageCount = c.MessageCount
	}
	return usage
}

func (c conversation) getPreviousQuestion(now time.Time) *question.Question {
	if now.Sub(c.LastMessageAt) > followUpTimeout {
		return nil
	}
	return c.LastQuestion
}

func (c conversation) hasAnswered(messageID *uuid.UUID) bool {
	return messageID != nil && c.LastMessageID != nil && *messageID == *c.LastMessageID
}

type store struct {
	db *database.DB
}

// get returns an empty conversation for a user who has sent nothing.
func (s store) get(ctx context.Context, userID uuid.UUID) (conversation, error) {
	result := conversation{UserID: userID}
	if err := s.db.WithContext(ctx).Where("user_id = ?", userID).Find(&result).Error; err != nil {
		return conversation{}, fmt.Errorf("select conversation: %w", err)
	}
	return result, nil
}

// getForUpdate uses an advisory lock, because a user's first message has no row to lock.
func (s store) getForUpdate(ctx context.Context, userID uuid.UUID) (conversation, error) {
	if err := s.db.AcquireLock(ctx, "conversation:"+userID.String()); err != nil {
		return conversation{}, err
	}
	return s.get(ctx, userID)
}

func (s store) save(ctx context.Context, value conversation) error {
	if err := s.db.WithContext(ctx).Clauses(clause.OnConflict{UpdateAll: true}).Create(&value).Error; err != nil {
		return fmt.Errorf("save conversation: %w", err)
	}
	return nil
}
