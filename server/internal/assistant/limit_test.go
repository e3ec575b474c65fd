package assistant_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"sunslate.app/server/dev/fakeweather"
	"sunslate.app/server/internal/api"
	"sunslate.app/server/internal/apptest"
)

func exhaustFreeQuota(user *apptest.User) (lastReply api.AssistantReply) {
	for range 5 {
		lastReply = askQuestion(user, "When is sunset?")
	}
	return lastReply
}

func TestFreeUsersSixthMessageIsRefused(t *testing.T) {
	user := newFineServer(t).NewFreeUser()
	exhaustFreeQuota(user)

	user.Post(messagesPath, newMessage("When is sunset?")).RequireError(http.StatusForbidden, "plan_limit")
}

func TestLimitHoldsUnderConcurrentRequests(t *testing.T) {
	server := newFineServer(t)
	for limit, user := range map[int]*apptest.User{5: server.NewFreeUser(), 100: server.NewProUser()} {
		statusCounts := apptest.SendConcurrently(limit+10, func(int) *apptest.Response {
			return user.Post(messagesPath, newMessage("Will it rain?"))
		})

		assert.Equal(t, map[int]int{http.StatusOK: limit, http.StatusForbidden: 10}, statusCounts)
	}
}

func TestLimitResetsAtTheStatedTime(t *testing.T) {
	server := newFineServer(t)
	user := server.NewFreeUser()

	server.Clock.Set(exhaustFreeQuota(user).Usage.ResetsAt)

	assert.Equal(t, 1, askQuestion(user, "When is sunset?").Usage.MessageCount)
}

func TestAnotherTimeZoneGrantsNoExtraDay(t *testing.T) {
	user := newFineServer(t).NewFreeUser()
	exhaustFreeQuota(user)

	auckland := api.AssistantMessage{Text: "When is sunset?", Lat: -36.85, Lon: 174.76}
	user.Post(messagesPath, auckland).RequireError(http.StatusForbidden, "plan_limit")
}

func TestOutOfScopeReplyCounts(t *testing.T) {
	user := newFineServer(t).NewFreeUser()

	askQuestion(user, "Tell me a joke")

	assert.Equal(t, 1, getMessageCount(user))
}

func TestFailedRequestDoesNotCount(t *testing.T) {
	server := newFineServer(t)
	server.SetWeather(fakeweather.Override{Scenario: fakeweather.Outage})
	user := server.NewFreeUser()

	user.Post(messagesPath, newMessage("Will it rain?")).RequireStatus(http.StatusServiceUnavailable)

	assert.Zero(t, getMessageCount(user))
}

func TestRepeatedMessageIDGetsTheSameReplyAndCountsOnce(t *testing.T) {
	user := newFineServer(t).NewFreeUser()
	message := newMessage("When should I shoot?")
	message.ID = new(uuid.New())

	firstReply := sendMessage(user, message)

	assert.Equal(t, firstReply, sendMessage(user, message))
	assert.Equal(t, 1, getMessageCount(user))
}

func TestInvalidTextIsRefusedWithItsCause(t *testing.T) {
	user := newFineServer(t).NewFreeUser()

	for text, expected := range map[string]string{strings.Repeat("a", 501): "Use at most 500 characters.", "   ": "Type a question."} {
		assert.Equal(t, expected, user.Post(messagesPath, newMessage(text)).RequireInvalidField("text"))
	}
}

func TestConcurrentRetriesOfTheLastAllowedMessageAllGetItsReply(t *testing.T) {
	user := newFineServer(t).NewFreeUser()
	for range 4 {
		askQuestion(user, "When is sunset?")
	}
	message := newMessage("When should I shoot?")
	message.ID = new(uuid.New())

	countByStatus := apptest.SendConcurrently(10, func(int) *apptest.Response { return user.Post(messagesPath, message) })

	assert.Equal(t, map[int]int{http.StatusOK: 10}, countByStatus)
}
