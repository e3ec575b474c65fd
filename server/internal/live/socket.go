package live

import (
	"context"
	"errors"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/gorilla/websocket"

	"sunslate.app/server/internal/api"
	"sunslate.app/server/internal/api/liveapi"
	"sunslate.app/server/internal/apperror"
	"sunslate.app/server/internal/router"
)

const (
	closeUnauthenticated = 4401
	maxMessageBytes      = 4 << 10
	credentialsTimeout   = 10 * time.Second
	writeTimeout         = 10 * time.Second
	pingInterval         = 45 * time.Second
	pongTimeout          = pingInterval + writeTimeout
)

var errNotWebSocket = apperror.New(apperror.KindInvalid, "websocket_required", "This address accepts only WebSocket connections.")

var upgrader = websocket.Upgrader{
	HandshakeTimeout: writeTimeout,
	// The credential is a message and never a cookie, so a page on another origin gains nothing.
	CheckOrigin: func(*http.Request) bool { return true },
	// The router writes the error response.
	Error: func(http.ResponseWriter, *http.Request, int, error) {},
}

type handler struct {
	hub           *Hub
	authenticator router.Authenticator
}

// NewHandler returns the handler of the WebSocket route.
func NewHandler(hub *Hub, authenticator router.Authenticator) liveapi.StrictServerInterface {
	return handler{hub: hub, authenticator: authenticator}
}

func (h handler) OpenLiveSocket(ctx context.Context, _ liveapi.OpenLiveSocketRequestObject) (liveapi.OpenLiveSocketResponseObject, error) {
	c := ctx.(*gin.Context)
	socket, err := upgrader.Upgrade(c.Writer, c.Request, nil)
	if err != nil {
		return nil, errNotWebSocket
	}
	closeCode := h.serveSocket(ctx, socket)
	// These errors are ignored because the peer may already have disconnected.
	_ = socket.WriteControl(websocket.CloseMessage, websocket.FormatCloseMessage(closeCode, ""), time.Now().Add(writeTimeout))
	_ = socket.Close()
	return nil, nil
}

// serveSocket is the socket's only writer. It returns the code to close with.
func (h handler) serveSocket(ctx context.Context, socket *websocket.Conn) (closeCode int) {
	accessToken, err := readAccessToken(socket)
	if err != nil {
		return websocket.ClosePolicyViolation
	}
	caller, err := h.authenticator.Authenticate(ctx, accessToken)
	if err != nil {
		return getCloseCode(err)
	}
	subscription := h.hub.subscribe(caller.UserID)
	defer h.hub.unsubscribe(subscription)

	readResult := make(chan error, 1)
	go func() { readResult <- readUntilFailure(socket) }()
	pings := time.NewTicker(pingInterval)
	defer pings.Stop()

	for err == nil {
		select {
		case event, isSubscribed := <-subscription.events:
			if !isSubscribed {
				return websocket.CloseTryAgainLater
			}
			err = errors.Join(socket.SetWriteDeadline(time.Now().Add(writeTimeout)), socket.WriteJSON(event))
		case <-subscription.sessionChecks:
			_, err = h.authenticator.Authenticate(ctx, accessToken)
		case <-pings.C:
			if _, err = h.authenticator.Authenticate(ctx, accessToken); err == nil {
				err = socket.WriteControl(websocket.PingMessage, nil, time.Now().Add(writeTimeout))
			}
		case err = <-readResult:
		}
	}
	return getCloseCode(err)
}

func getCloseCode(err error) int {
	if errors.Is(err, apperror.ErrUnauthenticated) {
		return closeUnauthenticated
	}
	return websocket.CloseTryAgainLater
}

func readAccessToken(socket *websocket.Conn) (string, error) {
	socket.SetReadLimit(maxMessageBytes)
	if err := socket.SetReadDeadline(time.Now().Add(credentialsTimeout)); err != nil {
		return "", err
	}
	var credentials api.LiveCredentials
	err := socket.ReadJSON(&credentials)
	return credentials.AccessToken, err
}

// readUntilFailure discards messages. Reading is what processes pongs and the peer's close frame.
func readUntilFailure(socket *websocket.Conn) error {
	extendDeadline := func(string) error { return socket.SetReadDeadline(time.Now().Add(pongTimeout)) }
	socket.SetPongHandler(extendDeadline)
	err := extendDeadline("")
	for err == nil {
		_, _, err = socket.NextReader()
	}
	return err
}
