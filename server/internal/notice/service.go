// Package notice stores score-change notices until the app fetches them, and each user's
// notification settings.
package notice

import (
	"context"
	"maps"
	"slices"
	"time"

	"github.com/google/uuid"

	"sunslate.app/server/internal/api"
	"sunslate.app/server/internal/clock"
	"sunslate.app/server/internal/database"
	"sunslate.app/server/internal/live"
	"sunslate.app/server/internal/shootscore"
	"sunslate.app/server/internal/timezone"
)

// retention outlasts a notice's shoot, which starts within 7 days and lasts one at most.
const retention = 8 * 24 * time.Hour

// Service creates and lists notices.
type Service struct {
	store     store
	publisher live.Publisher
	clock     clock.Clock
}

// NewService returns a Service.
func NewService(db *database.DB, clock clock.Clock) *Service {
	return &Service{store: store{db}, publisher: live.NewPublisher(db), clock: clock}
}

// CreateNotices stores a notice of each change, keyed by shoot id, for every user who follows
// that shoot. ctx must carry a transaction.
func (s *Service) CreateNotices(ctx context.Context, changes map[uuid.UUID]shootscore.Change) error {
	recipients, err := s.store.listRecipients(ctx, slices.Collect(maps.Keys(changes)))
	if err != nil || len(recipients) == 0 {
		return err
	}
	notices := make([]notice, len(recipients))
	userIDs := make([]uuid.UUID, len(recipients))
	for index, recipient := range recipients {
		zone, err := timezone.Load(recipient.LocationTimezone)
		if err != nil {
			return err
		}
		change := changes[recipient.ShootID]
		userIDs[index] = recipient.UserID
		notices[index] = notice{UserID: recipient.UserID, ScoreNotice: api.ScoreNotice{
			ID:        uuid.New(),
			ShootID:   recipient.ShootID,
			Title:     formatTitle(recipient.Title, change),
			Body:      formatBody(change, recipient.StartAt.In(zone), recipient.Units),
			CreatedAt: s.clock.Now(),
		}}
	}
	if err := s.store.insertInCommitOrder(ctx, notices); err != nil {
		return err
	}
	return s.publisher.PublishToUsers(ctx, api.LiveEvent{Type: api.LiveEventTypeNoticesChanged}, userIDs...)
}

// List returns the user's notices after the cursor, leaving out those of shoots that are over,
// cancelled or no longer theirs to see. Without a cursor it returns only the current one.
func (s *Service) List(ctx context.Context, userID uuid.UUID, after *int64) (page api.ScoreNoticePage, err error) {
	page.Notices = []api.ScoreNotice{}
	if page.Cursor, err = s.store.getLastSequence(ctx, userID); err != nil || after == nil {
		return page, err
	}
	page.Notices, err = s.store.listBetween(ctx, userID, *after, page.Cursor, s.clock.Now())
	return page, err
}

// DeleteExpired removes the notices that are older than retention.
func (s *Service) DeleteExpired(ctx context.Context) error {
	return s.store.deleteCreatedBefore(ctx, s.clock.Now().Add(-retention))
}

// GetSettings returns the user's notification settings, which start out on.
func (s *Service) GetSettings(ctx context.Context, userID uuid.UUID) (api.NotificationSettings, error) {
	return s.store.getSettings(ctx, userID)
}

// UpdateSettings replaces the user's notification settings.
func (s *Service) UpdateSettings(ctx context.Context, userID uuid.UUID, settings api.NotificationSettings) error {
	return s.store.upsertSettings(ctx, userID, settings)
}
