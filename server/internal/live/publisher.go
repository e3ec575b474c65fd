// Package live tells open apps which of their data changed. Events cross replicas by
// LISTEN/NOTIFY and carry no data, so the app's refetch is what checks access.
package live

import (
	"context"
	"encoding/json"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"sunslate.app/server/internal/api"
	"sunslate.app/server/internal/database"
)

// eventChannel carries payloads of the form "<user id> <event JSON>".
const eventChannel = "live_events"

// Publisher sends events when the transaction in the context commits, and never if it rolls back.
// PostgreSQL drops duplicates within a transaction.
type Publisher struct {
	db *database.DB
}

// NewPublisher returns a Publisher.
func NewPublisher(db *database.DB) Publisher {
	return Publisher{db: db}
}

// PublishToUsers sends event to each user.
func (p Publisher) PublishToUsers(ctx context.Context, event api.LiveEvent, userIDs ...uuid.UUID) error {
	joinedIDs := strings.Join(uuid.UUIDs(userIDs).Strings(), ",")
	return p.publish(ctx, event, gorm.Expr("SELECT unnest(string_to_array(?, ',')) AS user_id", joinedIDs))
}

// PublishBoardChanged tells the board's current members to refetch their boards, and their shoots,
// to which membership decides access.
func (p Publisher) PublishBoardChanged(ctx context.Context, boardID uuid.UUID) error {
	members := gorm.Expr("SELECT user_id FROM board_members WHERE board_id = ?", boardID)
	for _, eventType := range []api.LiveEventType{api.LiveEventTypeBoardsChanged, api.LiveEventTypeShootsChanged} {
		if err := p.publish(ctx, api.LiveEvent{Type: eventType}, members); err != nil {
			return err
		}
	}
	return nil
}

// PublishShootsChanged sends one event to each user who can currently read any of the shoots.
func (p Publisher) PublishShootsChanged(ctx context.Context, shootIDs ...uuid.UUID) error {
	if len(shootIDs) == 0 {
		return nil
	}
	event := api.LiveEvent{Type: api.LiveEventTypeShootsChanged}
	if len(shootIDs) == 1 {
		event.ShootID = &shootIDs[0]
	}
	// Shoots with the same board and owner have the same readers, so one of them is enough.
	const readersQuery = `
		SELECT DISTINCT user_id FROM shoot_access
		WHERE shoot_id = ANY (ARRAY (SELECT DISTINCT ON (board_id, owner_id) id FROM shoots WHERE id IN ?))`
	return p.publish(ctx, event, gorm.Expr(readersQuery, shootIDs))
}

func (p Publisher) publish(ctx context.Context, event api.LiveEvent, recipients clause.Expr) error {
	encoded, err := json.Marshal(event)
	if err != nil {
		return fmt.Errorf("encode %s event: %w", event.Type, err)
	}
	const query = "SELECT pg_notify(?, user_id || ' ' || ?::text) FROM (?) AS recipients"
	if err := p.db.WithContext(ctx).Exec(query, eventChannel, string(encoded), recipients).Error; err != nil {
		return fmt.Errorf("publish %s event: %w", event.Type, err)
	}
	return nil
}
