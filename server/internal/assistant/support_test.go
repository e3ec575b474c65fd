package assistant_test

import (
	"net/http"
	"testing"
	"time"

	"sunslate.app/server/dev/fakeweather"
	"sunslate.app/server/dev/weathertest"
	"sunslate.app/server/internal/api"
	"sunslate.app/server/internal/apptest"
)

const messagesPath = "/assistant/messages"

// The test clock starts on Tuesday 15 June 2027 at 5 AM in the zone of these places.
var (
	bakerBeach  = apptest.NewPlace("Baker Beach")
	pigeonPoint = api.Place{Name: "Pigeon Point", Lat: 37.18, Lon: -122.39, Timezone: bakerBeach.Timezone}
)

func newPacificTime(dayOfJune, hour int) time.Time {
	return time.Date(2027, time.June, dayOfJune, hour+7, 0, 0, 0, time.UTC)
}

// newFineServer returns a server whose weather is ideal for every daytime shoot type.
func newFineServer(t *testing.T) *weathertest.Server {
	t.Helper()
	server := weathertest.New(t)
	server.SetWeather(fakeweather.Override{Scenario: fakeweather.Fine})
	return server
}

func newMessage(text string) api.AssistantMessage {
	return api.AssistantMessage{Text: text, Lat: bakerBeach.Lat, Lon: bakerBeach.Lon, PlaceName: &bakerBeach.Name}
}

func sendMessage(user *apptest.User, message api.AssistantMessage) api.AssistantReply {
	return apptest.Decode[api.AssistantReply](user.Post(messagesPath, message), http.StatusOK)
}

func askQuestion(user *apptest.User, text string) api.AssistantReply {
	return sendMessage(user, newMessage(text))
}

func getMessageCount(user *apptest.User) int {
	return apptest.Decode[api.AssistantUsage](user.Get("/assistant/usage"), http.StatusOK).MessageCount
}
