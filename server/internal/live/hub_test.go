package live

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"sunslate.app/server/internal/api"
)

var shootsChanged = api.LiveEvent{Type: api.LiveEventTypeShootsChanged}

func subscribeAndSkipReady(target *Hub, userID uuid.UUID) *subscriber {
	added := target.subscribe(userID)
	<-added.events
	return added
}

func TestHubSendsOnlyToTheGivenUser(t *testing.T) {
	eventHub := NewHub()
	recipient := subscribeAndSkipReady(eventHub, uuid.New())
	other := subscribeAndSkipReady(eventHub, uuid.New())

	eventHub.sendToUser(recipient.userID, shootsChanged)

	assert.Len(t, recipient.events, 1)
	assert.Empty(t, other.events)
}

func TestHubDropsASlowSubscriberAndKeepsServingTheOthers(t *testing.T) {
	eventHub := NewHub()
	slow := subscribeAndSkipReady(eventHub, uuid.New())
	fast := subscribeAndSkipReady(eventHub, slow.userID)

	for range 2 * eventBufferSize {
		eventHub.sendToUser(slow.userID, shootsChanged)
		assert.Equal(t, shootsChanged, <-fast.events)
	}

	receivedCount := 0
	for range slow.events {
		receivedCount++
	}
	assert.Equal(t, eventBufferSize, receivedCount)
}

func TestHubKeepsNoEntryForAUserWithoutSubscribers(t *testing.T) {
	eventHub := NewHub()

	eventHub.unsubscribe(eventHub.subscribe(uuid.New()))

	assert.Empty(t, eventHub.subscribers)
}
