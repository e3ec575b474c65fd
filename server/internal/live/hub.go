package live

import (
	"sync"

	"github.com/google/uuid"

	"sunslate.app/server/internal/api"
)

// eventBufferSize is how far a subscriber may fall behind before it is dropped.
const eventBufferSize = 64

type subscriber struct {
	userID uuid.UUID
	// events is closed when the hub drops the subscriber.
	events chan api.LiveEvent
	// sessionChecks signals that one of the user's sessions was revoked.
	sessionChecks chan struct{}
}

// Hub fans events out to the sockets of this replica. None of its methods blocks on a subscriber.
type Hub struct {
	mutex       sync.Mutex
	subscribers map[uuid.UUID]map[*subscriber]struct{}
}

// NewHub returns a Hub without subscribers.
func NewHub() *Hub {
	return &Hub{subscribers: map[uuid.UUID]map[*subscriber]struct{}{}}
}

// subscribe registers a subscriber whose first event is ready.
func (h *Hub) subscribe(userID uuid.UUID) *subscriber {
	added := &subscriber{
		userID:        userID,
		events:        make(chan api.LiveEvent, eventBufferSize),
		sessionChecks: make(chan struct{}, 1),
	}
	added.events <- api.LiveEvent{Type: api.LiveEventTypeReady}

	h.mutex.Lock()
	defer h.mutex.Unlock()
	if h.subscribers[userID] == nil {
		h.subscribers[userID] = map[*subscriber]struct{}{}
	}
	h.subscribers[userID][added] = struct{}{}
	return added
}

func (h *Hub) unsubscribe(target *subscriber) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.removeLocked(target)
}

func (h *Hub) sendToUser(userID uuid.UUID, event api.LiveEvent) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.sendLocked(userID, event)
}

func (h *Hub) sendToAll(event api.LiveEvent) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for userID := range h.subscribers {
		h.sendLocked(userID, event)
	}
}

func (h *Hub) requestSessionCheck(userID uuid.UUID) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for target := range h.subscribers[userID] {
		select {
		case target.sessionChecks <- struct{}{}:
		default: // A check is already pending.
		}
	}
}

func (h *Hub) sendLocked(userID uuid.UUID, event api.LiveEvent) {
	for target := range h.subscribers[userID] {
		select {
		case target.events <- event:
		default:
			h.removeLocked(target)
			close(target.events)
		}
	}
}

func (h *Hub) removeLocked(target *subscriber) {
	delete(h.subscribers[target.userID], target)
	if len(h.subscribers[target.userID]) == 0 {
		delete(h.subscribers, target.userID)
	}
}
