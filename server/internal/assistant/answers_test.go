package assistant_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sunslate.app/server/dev/fakeweather"
	"sunslate.app/server/internal/api"
	"sunslate.app/server/internal/apptest"
	"sunslate.app/server/internal/geo"
)

// newPhotographer returns a user with two shoots. At Baker Beach it rains all Friday and blows on
// Saturday morning; at Pigeon Point it is always fine.
func newPhotographer(t *testing.T) *apptest.User {
	t.Helper()
	server := newFineServer(t)
	near := &geo.Point{Lat: bakerBeach.Lat, Lon: bakerBeach.Lon}
	server.SetWeather(fakeweather.Override{Scenario: fakeweather.Rain, Near: near, From: newPacificTime(18, 0), To: newPacificTime(19, 0)})
	server.SetWeather(fakeweather.Override{Scenario: fakeweather.Wind, Near: near, From: newPacificTime(19, 8), To: newPacificTime(19, 11)})
	server.SetWeather(fakeweather.Override{Scenario: fakeweather.Fog, Near: near, From: newPacificTime(21, 4), To: newPacificTime(21, 9)})

	user := server.NewProUser()
	user.Patch("/me", api.UserUpdate{Units: new(api.UnitsMetric)}).RequireStatus(http.StatusOK)
	for _, place := range []api.Place{bakerBeach, pigeonPoint} {
		user.Post("/locations", place).RequireStatus(http.StatusCreated)
	}
	user.CreateShoot(apptest.Object{"title": "Lookbook"}, apptest.NewSchedule(newPacificTime(18, 14)))
	user.CreateShoot(apptest.Object{"title": "Okafor wedding"}, apptest.NewSchedule(newPacificTime(60, 16)))
	return user
}

func TestRepliesStateTheForecast(t *testing.T) {
	user := newPhotographer(t)
	cases := []struct{ question, expected string }{
		{"When should I shoot on Friday?", "There's no window at Baker Beach on Fri, Jun 18 because rain is likely. The nearest is 5 – 7 AM on Sat, Jun 19, peaking at 100."},
		{"Where should I go on Friday?", "On Fri, Jun 18, the best place is Pigeon Point, which peaks at 100 (5 – 7 AM). Next is Baker Beach, which reaches 50 but has no window because rain is likely."},
		{"Friday or Sunday?", "At Baker Beach, the best day is Sun, Jun 20, which peaks at 100 (5 – 7 AM). Next is Fri, Jun 18, which reaches 50 but has no window because rain is likely."},
		{"Which day is calmest this weekend?", "At Baker Beach on Sat, Jun 19 and Sun, Jun 20, wind is lowest on Sun, Jun 20 (up to 7 km/h) and highest on Sat, Jun 19 (up to 50 km/h)."},
		{"Will it rain on Friday afternoon?", "Rain is likely at Baker Beach on the afternoon of Fri, Jun 18: 12 – 5 PM. The chance peaks at 95% at 12 PM, with 15.0 mm in all."},
		{"Will it rain at pigeon point on Friday?", "Rain is unlikely at Pigeon Point on Fri, Jun 18: the highest chance is 0%."},
		{"Is it safe to fly my drone on Saturday at 9?", "Wind at Baker Beach on Sat, Jun 19 at 9 AM is 50 km/h, with gusts up to 76 km/h. It's too windy or gusty for your drone limit of 29 km/h: 9 – 10 AM."},
		{"Will there be fog at sunrise on Monday?", "Cloud cover at Baker Beach on Mon, Jun 21 around sunrise is 100%. By my estimate, fog is likely 4 – 7 AM."},
		{"How warm is it now?", "The temperature at Baker Beach right now is 18°C."},
		{"When is sunset tomorrow?", "At Baker Beach tomorrow, sunset is at 8:34 PM."},
		{"When is golden hour tomorrow evening?", "At Baker Beach tomorrow, golden hour is 7:55 – 8:53 PM."},
		{"When is moonrise on Saturday?", "At Baker Beach on the night of Sat, Jun 19, the waning moon is 98% lit, rises at 9:36 PM and sets at 7:03 AM (+1 day). It's fully dark 10:30 PM – 3:53 AM but never moonless, with 40% cloud."},
		{"When is the next full moon?", "The next full moon at Baker Beach is on the night of Fri, Jun 18."},
		{"Why is the score 83 at noon?", "The score at Baker Beach today at 12 PM is 83: light 17/34, cloud 21/21, rain 31/31, wind 10/10 and temperature 4/4. Light costs the most, because plain daylight earns half as much as golden or blue hour."},
		{"What's the weather tomorrow at 2?", "At Baker Beach tomorrow at 2 PM, expect 18°C, 40% cloud, wind up to 7 km/h and a rain chance of 0%. That scores 83 with no warnings."},
		{"How is my shoot on Friday?", "“Lookbook” (Baker Beach, 2 – 4 PM on Fri, Jun 18) scores 33 with a rain warning. Expect 11°C, 100% cloud, wind up to 18 km/h and a rain chance of 95%."},
		{"How is the okafor weding looking?", "“Okafor wedding” (Baker Beach, 4 – 6 PM on Fri, Jul 30) has no score yet. Scores appear once the 15-day forecast covers a shoot."},
		{"Do I have any shoots tomorrow?", "You have no shoots tomorrow."},
	}
	for _, testCase := range cases {
		assert.Equal(t, testCase.expected, askQuestion(user, testCase.question).Text)
	}
}

func TestRepliesSayWhatTheyCannotAnswer(t *testing.T) {
	user := newFineServer(t).NewProUser()
	cases := map[string]string{
		"Will it rain on 8 July?":      "beyond day 15",
		"Will it rain on 25 December?": "beyond the forecast",
		"Did it rain yesterday?":       "that time has passed",
		"Will it rain on 31 June?":     "doesn't exist",
		"Which lens should I buy?":     "I can't answer that",
	}
	for text, expected := range cases {
		reply := askQuestion(user, text)
		assert.Contains(t, reply.Text, expected)
		assert.NotEmpty(t, reply.Suggestions, text)
	}
}

func TestUnknownPlaceIsNotPassedOffAsTheCurrentOne(t *testing.T) {
	reply := askQuestion(newFineServer(t).NewFreeUser(), "will it rain in paris")

	assert.Equal(t, "“Paris” isn't one of your saved locations. Rain is unlikely at Baker Beach today: the highest chance is 0%.", reply.Text)
}

func TestBestTimeCarriesAWindowCard(t *testing.T) {
	reply := askQuestion(newFineServer(t).NewFreeUser(), "best time for video tomorrow")

	expected := api.AssistantWindow{Place: bakerBeach, Start: newPacificTime(16, 5), End: newPacificTime(16, 7), PeakScore: new(100), ShootType: new(api.ShootTypeVideo)}
	assert.Equal(t, []api.AssistantWindow{expected}, reply.Windows)
}

func TestFollowUpContinuesPastAnOutOfScopeMessage(t *testing.T) {
	user := newPhotographer(t)
	askQuestion(user, "Will it rain at Pigeon Point on Saturday?")
	askQuestion(user, "Tell me a joke")

	assert.Equal(t, "Rain is unlikely at Pigeon Point on Sun, Jun 20: the highest chance is 0%.", askQuestion(user, "and Sunday?").Text)
}

func TestReplyUsesTheUsersUnitsAndClock(t *testing.T) {
	user := newFineServer(t).NewFreeUser()
	user.Patch("/me", api.UserUpdate{Units: new(api.UnitsImperial)}).RequireStatus(http.StatusOK)
	message := newMessage("temperature at 5pm")
	message.Is24Hour = new(true)

	assert.Equal(t, "The temperature at Baker Beach today at 17:00 is 64°F.", sendMessage(user, message).Text)
}

func TestSunsetAtHighLatitudes(t *testing.T) {
	user := newFineServer(t).NewFreeUser()
	cases := map[api.Place]string{
		{Name: "Reykjavik", Lat: 64.15, Lon: -21.94, Timezone: "Atlantic/Reykjavik"}: "At Reykjavik on Mon, Jun 21, sunset is at 12:04 AM (+1 day).",
		{Name: "Tromsø", Lat: 69.66, Lon: 18.82, Timezone: "Europe/Oslo"}:            "At Tromsø on Mon, Jun 21, the sun is up all day and there's no sunset.",
	}
	for place, expected := range cases {
		user.Post("/locations", place).RequireStatus(http.StatusCreated)
		assert.Equal(t, expected, sendMessage(user, api.AssistantMessage{Text: "sunset on 21 June", Lat: place.Lat, Lon: place.Lon}).Text)
	}
}

func TestSunriseThatHasPassedComesWithTomorrows(t *testing.T) {
	server := newFineServer(t)
	server.Clock.Advance(5 * time.Hour)

	reply := askQuestion(server.NewFreeUser(), "When is sunrise?")

	assert.Equal(t, "At Baker Beach today, sunrise is at 5:47 AM. Tomorrow, sunrise is at 5:48 AM.", reply.Text)
}

func TestAnotherUsersShootsAreNotReported(t *testing.T) {
	server := newFineServer(t)
	server.NewFreeUser().CreateShoot()

	assert.Equal(t, "You have no shoots coming up.", askQuestion(server.NewFreeUser(), "How are my shoots?").Text)
}

func TestMilkyWayQuestionWithoutADateFindsTheNextWindow(t *testing.T) {
	server := newFineServer(t)
	server.SetWeather(fakeweather.Override{Scenario: fakeweather.Clear})

	reply := askQuestion(server.NewFreeUser(), "When is the next Milky Way night?")

	assert.Regexp(t, `^At Baker Beach, the next Milky Way window is 10:3\d PM – 12:\d\d AM on Sat, Jun 26, .* scores it \d+\.$`, reply.Text)
	assert.Len(t, reply.Windows, 1)
}

func TestNextMilkyWayWindowSkipsNightsWithRain(t *testing.T) {
	server := newFineServer(t)
	server.SetWeather(fakeweather.Override{Scenario: fakeweather.Rain})

	assert.Contains(t, askQuestion(server.NewFreeUser(), "When is the next Milky Way night?").Text, "There's no forecast for it yet")
}

func TestMilkyWayWindowBeyondTheForecastIsOfferedWithoutAScore(t *testing.T) {
	server := newFineServer(t)
	server.SetWeather(fakeweather.Override{Scenario: fakeweather.Rain})

	for _, text := range []string{"When is the next Milky Way night?", "Is the Milky Way up on 20 December?"} {
		windows := askQuestion(server.NewFreeUser(), text).Windows

		require.Len(t, windows, 1, text)
		assert.Nil(t, windows[0].PeakScore, text)
	}
}

func TestBestTimeForADroneStatesTheWind(t *testing.T) {
	reply := askQuestion(newFineServer(t).NewFreeUser(), "When is it calm enough to fly my drone this week?")

	assert.Regexp(t, `^The best drone window .*\. Wind then is up to 7 km/h, with gusts up to \d+ km/h\.$`, reply.Text)
}

func TestNightWithoutTheMilkyWayNamesTheNextWindow(t *testing.T) {
	reply := askQuestion(newFineServer(t).NewFreeUser(), "Is the Milky Way up on 20 December?")

	assert.Contains(t, reply.Text, "isn't up in full darkness. The next Milky Way window is")
}

func TestWindQuestionAboutADroneCarriesAWindowCard(t *testing.T) {
	reply := askQuestion(newFineServer(t).NewFreeUser(), "calmest time to fly my drone tomorrow")

	expected := api.AssistantWindow{Place: bakerBeach, Start: newPacificTime(16, 5), End: newPacificTime(16, 7), PeakScore: new(100), ShootType: new(api.ShootTypeDrone)}
	assert.Equal(t, []api.AssistantWindow{expected}, reply.Windows)
}

func TestThisWeekOnASundayCoversSevenDays(t *testing.T) {
	server := newFineServer(t)
	server.Clock.Advance(5 * 24 * time.Hour)

	assert.Contains(t, askQuestion(server.NewFreeUser(), "Will it rain this week?").Text, "Sat, Jun 26")
}

func TestGustsAboveTheWindLimitWithoutAWarningAreExplained(t *testing.T) {
	server := newFineServer(t)
	// This scenario has gusts of 8 m/s, and the portrait limit is 7 m/s.
	server.SetWeather(fakeweather.Override{Scenario: fakeweather.Rain})

	assert.Contains(t, askQuestion(server.NewFreeUser(), "Is it too windy for portraits tomorrow?").Text, "allows for somewhat stronger gusts")
}
