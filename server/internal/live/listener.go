package live

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"

	"sunslate.app/server/internal/api"
)

const (
	// revocationChannel carries a user id. A trigger on the sessions table writes to it.
	revocationChannel = "session_revocations"
	// listenerIdleTimeout is how long the connection may be silent before it is pinged.
	listenerIdleTimeout = 30 * time.Second
	databaseTimeout     = 5 * time.Second
)

// Listen forwards notifications from the database to this replica's sockets until ctx ends or
// the connection fails. Call it again after a failure.
func (h *Hub) Listen(ctx context.Context, databaseURL string) (err error) {
	setupCtx, cancel := context.WithTimeout(ctx, databaseTimeout)
	defer cancel()
	connection, err := pgx.Connect(setupCtx, databaseURL)
	if err != nil {
		return fmt.Errorf("connect for LISTEN: %w", err)
	}
	defer func() { err = errors.Join(err, connection.Close(ctx)) }()
	if _, err := connection.Exec(setupCtx, "LISTEN "+eventChannel+"; LISTEN "+revocationChannel); err != nil {
		return fmt.Errorf("LISTEN: %w", err)
	}

	// Events published before this point were lost, so every connected client must refetch.
	h.sendToAll(api.LiveEvent{Type: api.LiveEventTypeReady})
	for {
		if err := h.receiveNotification(ctx, connection); err != nil {
			return fmt.Errorf("receive notification: %w", err)
		}
	}
}

func (h *Hub) receiveNotification(ctx context.Context, connection *pgx.Conn) error {
	waitCtx, cancelWait := context.WithTimeout(ctx, listenerIdleTimeout)
	defer cancelWait()
	notification, err := connection.WaitForNotification(waitCtx)
	if pgconn.Timeout(err) {
		pingCtx, cancelPing := context.WithTimeout(ctx, databaseTimeout)
		defer cancelPing()
		return connection.Ping(pingCtx)
	}
	if err != nil {
		return err
	}
	return h.dispatchNotification(notification)
}

func (h *Hub) dispatchNotification(notification *pgconn.Notification) error {
	encodedUserID, encodedEvent, _ := strings.Cut(notification.Payload, " ")
	userID, err := uuid.Parse(encodedUserID)
	if err != nil {
		return fmt.Errorf("parse user id on channel %s: %w", notification.Channel, err)
	}
	if notification.Channel == revocationChannel {
		h.requestSessionCheck(userID)
		return nil
	}
	var event api.LiveEvent
	if err := json.Unmarshal([]byte(encodedEvent), &event); err != nil {
		return fmt.Errorf("decode event: %w", err)
	}
	h.sendToUser(userID, event)
	return nil
}
