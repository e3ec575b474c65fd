package live_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sunslate.app/server/internal/api"
	"sunslate.app/server/internal/apptest"
	"sunslate.app/server/internal/live"
)

const (
	eventTimeout = 30 * time.Second
	fromListener = "FROM pg_stat_activity WHERE datname = current_database() AND query LIKE 'LISTEN%' AND state = 'idle'"
)

var (
	ready         = api.LiveEvent{Type: api.LiveEventTypeReady}
	boardsChanged = api.LiveEvent{Type: api.LiveEventTypeBoardsChanged}
	shootsChanged = api.LiveEvent{Type: api.LiveEventTypeShootsChanged}
)

type client struct {
	t      *testing.T
	server *apptest.Server
	user   *apptest.User
	socket *websocket.Conn
}

func openSocket(t *testing.T, server *apptest.Server, accessToken string) *websocket.Conn {
	t.Helper()
	socket, response, err := websocket.DefaultDialer.DialContext(t.Context(), strings.Replace(server.URL, "http", "ws", 1)+"/live", nil)
	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	t.Cleanup(func() { assert.NoError(t, socket.Close()) })
	require.NoError(t, socket.SetReadDeadline(time.Now().Add(eventTimeout)))
	require.NoError(t, socket.WriteJSON(api.LiveCredentials{AccessToken: accessToken}))
	return socket
}

// connectUser returns once the server listens to the database and the socket is subscribed.
func connectUser(t *testing.T, server *apptest.Server, user *apptest.User) client {
	t.Helper()
	require.Eventually(t, func() bool {
		return server.App.DB.WithContext(t.Context()).Exec("SELECT "+fromListener).RowsAffected > 0
	}, eventTimeout, 10*time.Millisecond)
	connected := client{t: t, server: server, user: user, socket: openSocket(t, server, user.AccessToken())}
	require.Equal(t, ready, connected.readEvent())
	connected.drainEvents()
	return connected
}

func (c client) readEvent() (event api.LiveEvent) {
	c.t.Helper()
	require.NoError(c.t, c.socket.ReadJSON(&event))
	return event
}

// drainEvents returns every event published so far. It publishes a sentinel, which arrives last.
func (c client) drainEvents() (events []api.LiveEvent) {
	c.t.Helper()
	sentinel := api.LiveEvent{Type: "sentinel"}
	require.NoError(c.t, live.NewPublisher(c.server.App.DB).PublishToUsers(c.t.Context(), sentinel, c.user.ID))
	for event := c.readEvent(); event != sentinel; event = c.readEvent() {
		if event != ready {
			events = append(events, event)
		}
	}
	return events
}

func requireUnauthenticatedClose(t *testing.T, socket *websocket.Conn) {
	t.Helper()
	_, _, err := socket.ReadMessage()
	require.True(t, websocket.IsCloseError(err, 4401), "read error: %v", err)
}

func TestEachChangeToAShootReachesTheBoardsMembers(t *testing.T) {
	server := apptest.New(t)
	board := server.NewBoard()
	member := connectUser(t, server, board.AddMember(api.BoardRoleViewer))

	shoot := board.Owner.CreateShoot(apptest.Object{"boardId": board.ID})
	board.Owner.EditShoot(shoot, apptest.Object{"title": "Renamed"})
	board.Owner.EditShoot(shoot, apptest.Object{"boardId": nil})
	board.Owner.EditShoot(shoot, apptest.Object{"boardId": board.ID})
	board.Owner.Delete(apptest.ShootPath(shoot))

	expected := api.LiveEvent{Type: api.LiveEventTypeShootsChanged, ShootID: &shoot.ID}
	assert.Equal(t, []api.LiveEvent{expected, expected, expected, expected, expected}, member.drainEvents())
}

func TestARemovedMemberIsNotifiedOnceAndThenReceivesNothing(t *testing.T) {
	server := apptest.New(t)
	board := server.NewBoard()
	member := connectUser(t, server, board.AddMember(api.BoardRoleEditor))

	board.Owner.Delete(board.MemberPath(member.user)).RequireStatus(http.StatusOK)
	board.Owner.CreateShoot(apptest.Object{"boardId": board.ID})

	assert.Equal(t, []api.LiveEvent{boardsChanged, shootsChanged}, member.drainEvents())
}

func TestARefusedRequestPublishesNothing(t *testing.T) {
	server := apptest.New(t)
	board := server.NewBoard()
	member := connectUser(t, server, board.AddMember(api.BoardRoleViewer))

	member.user.Delete(board.Path).RequireStatus(http.StatusForbidden)

	assert.Empty(t, member.drainEvents())
}

func TestClientsCatchUpAfterTheDatabaseConnectionIsLost(t *testing.T) {
	server := apptest.New(t)
	connected := connectUser(t, server, server.NewFreeUser())

	require.NoError(t, server.App.DB.WithContext(t.Context()).Exec("SELECT pg_terminate_backend(pid) "+fromListener).Error)

	assert.Equal(t, ready, connected.readEvent())
	connected.user.CreateCategory("Brand")
	assert.Equal(t, api.LiveEventTypeCategoriesChanged, connected.readEvent().Type)
}

func TestAnInvalidTokenClosesTheSocket(t *testing.T) {
	requireUnauthenticatedClose(t, openSocket(t, apptest.New(t), "invalid"))
}

func TestSigningOutClosesTheSocket(t *testing.T) {
	server := apptest.New(t)
	connected := connectUser(t, server, server.NewFreeUser())

	connected.user.Post("/auth/logout", api.RefreshTokenBody{RefreshToken: connected.user.RefreshToken})

	requireUnauthenticatedClose(t, connected.socket)
}

func TestAPlainRequestIsRefused(t *testing.T) {
	apptest.New(t).Anonymous().Get("/live").RequireError(http.StatusBadRequest, "websocket_required")
}
