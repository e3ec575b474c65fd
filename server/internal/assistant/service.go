// Package assistant answers questions about the user's forecast and shoots, within a daily limit.
// Its subpackages parse a question, compute the answer and word it.
package assistant

import (
	"context"

	"github.com/google/uuid"

	"sunslate.app/server/internal/api"
	"sunslate.app/server/internal/apperror"
	"sunslate.app/server/internal/assistant/question"
	"sunslate.app/server/internal/clock"
	"sunslate.app/server/internal/database"
	"sunslate.app/server/internal/forecast"
	"sunslate.app/server/internal/location"
	"sunslate.app/server/internal/plan"
	"sunslate.app/server/internal/preference"
	"sunslate.app/server/internal/shoot"
	"sunslate.app/server/internal/text"
	"sunslate.app/server/internal/user"
)

// Dependencies are the services that answers draw on.
type Dependencies struct {
	DB          *database.DB
	Clock       clock.Clock
	Plans       *plan.Service
	Users       *user.Service
	Preferences *preference.Service
	Locations   *location.Service
	Shoots      *shoot.Service
	Forecasts   *forecast.Service
}

// Service replies to messages and counts them.
type Service struct {
	Dependencies
	store store
}

// NewService returns a Service.
func NewService(dependencies Dependencies) *Service {
	return &Service{Dependencies: dependencies, store: store{db: dependencies.DB}}
}

// GetUsage returns how many replies the user has had today.
func (s *Service) GetUsage(ctx context.Context, userID uuid.UUID) (api.AssistantUsage, error) {
	state, err := s.store.get(ctx, userID)
	return state.getUsage(s.Clock.Now()), err
}

// Reply answers message and counts it. It returns a plan_limit error at the daily limit.
func (s *Service) Reply(ctx context.Context, userID uuid.UUID, message api.AssistantMessage) (api.AssistantReply, error) {
	if text.NormalizeLine(message.Text) == "" {
		return api.AssistantReply{}, apperror.InvalidField("text", "Type a question.")
	}
	state, err := s.store.get(ctx, userID)
	if err != nil {
		return api.AssistantReply{}, err
	}
	if state.hasAnswered(message.ID) {
		return state.LastReply, nil
	}
	// This check only avoids provider requests; the one in recordReply is atomic.
	if err := s.checkLimit(ctx, state); err != nil {
		return api.AssistantReply{}, err
	}

	parsed, reply, err := s.composeReply(ctx, userID, message, state.getPreviousQuestion(s.Clock.Now()))
	if err != nil {
		return api.AssistantReply{}, err
	}
	return s.recordReply(ctx, userID, message.ID, parsed, reply)
}

func (s *Service) checkLimit(ctx context.Context, state conversation) error {
	return s.Plans.CheckLimit(ctx, state.UserID, plan.AssistantMessages, func(context.Context) (int64, error) {
		return int64(state.getUsage(s.Clock.Now()).MessageCount), nil
	})
}

// recordReply counts reply against the limit, and returns it with the new usage.
func (s *Service) recordReply(ctx context.Context, userID uuid.UUID, messageID *uuid.UUID, parsed question.Question, reply api.AssistantReply) (api.AssistantReply, error) {
	err := s.DB.Transaction(ctx, func(ctx context.Context) error {
		state, err := s.store.getForUpdate(ctx, userID)
		if err != nil {
			return err
		}
		if state.hasAnswered(messageID) {
			reply = state.LastReply
			return nil
		}
		if err := s.checkLimit(ctx, state); err != nil {
			return err
		}

		now := s.Clock.Now()
		reply.Usage = state.getUsage(now)
		reply.Usage.MessageCount++
		lastQuestion := &parsed
		if parsed.Intent == question.Unsupported {
			lastQuestion = state.getPreviousQuestion(now)
		}
		return s.store.save(ctx, conversation{
			UserID:        userID,
			MessageCount:  reply.Usage.MessageCount,
			LastMessageAt: now,
			LastMessageID: messageID,
			LastReply:     reply,
			LastQuestion:  lastQuestion,
		})
	})
	return reply, err
}
