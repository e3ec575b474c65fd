package shootscore_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sunslate.app/server/dev/fakeweather"
	"sunslate.app/server/dev/weathertest"
	"sunslate.app/server/internal/api"
	"sunslate.app/server/internal/apptest"
	"sunslate.app/server/internal/provider/providertest"
)

const refreshJob = "refresh-shoot-scores"

type object = apptest.Object

var rainOnlyPreferences = object{"values": object{"weights": api.Weights{Rain: 10}}}

// newShootInFineWeather returns a server, a Free user and their scored shoot three days ahead.
func newShootInFineWeather(t *testing.T) (*weathertest.Server, *apptest.User, api.Shoot) {
	t.Helper()
	server := weathertest.New(t)
	user := server.NewFreeUser()
	setScenario(server, user, fakeweather.Fine)
	shoot := user.CreateShoot()
	require.NotNil(t, shoot.LastScore)
	return server, user, shoot
}

// setScenario also loads the forecast, as the app does before a user saves a shoot.
func setScenario(server *weathertest.Server, user *apptest.User, scenario fakeweather.Scenario) {
	server.SetWeather(fakeweather.Override{Scenario: scenario})
	user.Get("/forecast?lat=37.7936&lon=-122.4837")
}

func listNotices(user *apptest.User) []api.ScoreNotice {
	return apptest.Decode[api.ScoreNoticePage](user.Get("/notices?after=0"), http.StatusOK).Notices
}

func listScores(user *apptest.User, shoot api.Shoot) (scores []int) {
	for _, sample := range apptest.Decode[[]api.ScoreSample](user.Get(apptest.ShootPath(shoot)+"/scores"), http.StatusOK) {
		scores = append(scores, sample.Score)
	}
	return scores
}

func TestAWorseForecastUpdatesTheScoreAndSendsOneNotice(t *testing.T) {
	server, user, booked := newShootInFineWeather(t)

	setScenario(server, user, fakeweather.Rain)
	server.RunJob(refreshJob)
	server.RunJob(refreshJob)

	refreshed, notices := user.ReloadShoot(booked), listNotices(user)
	assert.Equal(t, []int{*booked.LastScore, *refreshed.LastScore}, listScores(user, booked))
	assert.Equal(t, []api.ShootFactor{api.ShootFactorRain}, refreshed.Warnings)
	assert.Equal(t, &api.ScoreTrend{
		Delta: *refreshed.LastScore - *booked.LastScore,
		Cause: &api.FactorChange{Factor: api.FactorChangeFactorRain, From: 0, To: 95},
	}, refreshed.Trend)
	require.Len(t, notices, 1)
	assert.Contains(t, notices[0].Body, "Rain rose from 0% to 95%. Fri, Jun 18")
}

func TestMovingAShootSetsASilentBaseline(t *testing.T) {
	nearby := apptest.NewPlace("Parking lot")
	nearby.Lat += 0.001
	for name, changes := range map[string]object{
		"time":  apptest.NewSchedule(apptest.ShootStart.AddDate(0, 0, 1)),
		"place": {"location": nearby},
	} {
		t.Run(name, func(t *testing.T) {
			server, user, booked := newShootInFineWeather(t)
			setScenario(server, user, fakeweather.Rain)

			moved := user.EditShoot(booked, changes)
			server.RunJob(refreshJob)

			assert.Equal(t, new(95), moved.PrecipProb)
			assert.Equal(t, []int{*moved.LastScore}, listScores(user, moved))
			assert.Empty(t, listNotices(user))
		})
	}
}

func TestRenamingAShootDoesNotSuppressItsNotice(t *testing.T) {
	server, user, booked := newShootInFineWeather(t)
	setScenario(server, user, fakeweather.Rain)

	user.EditShoot(booked, object{"title": "Renamed"})
	server.RunJob(refreshJob)

	assert.Len(t, listNotices(user), 1)
}

func TestChangingPreferencesSetsASilentBaseline(t *testing.T) {
	server, user, booked := newShootInFineWeather(t)
	setScenario(server, user, fakeweather.Rain)

	user.Patch("/preferences", rainOnlyPreferences).RequireStatus(http.StatusOK)

	assert.Equal(t, []int{5}, listScores(user, booked))
	assert.Empty(t, listNotices(user))
}

func TestAShootOfAnotherTypeUsesThatTypesPreset(t *testing.T) {
	_, user, booked := newShootInFineWeather(t)

	assert.Contains(t, user.EditShoot(booked, object{"shootType": "astro"}).Warnings, api.ShootFactorLight)
}

func TestAShootBeyondDay15IsScoredOnceItComesIntoRange(t *testing.T) {
	server, user, booked := newShootInFineWeather(t)
	moved := user.EditShoot(booked, apptest.NewSchedule(apptest.ShootStart.AddDate(0, 0, 13)))
	require.Nil(t, moved.LastScore)
	require.Empty(t, listScores(user, moved))

	server.Clock.Advance(2 * 24 * time.Hour)
	setScenario(server, user, fakeweather.Fine)
	server.RunJob(refreshJob)

	assert.NotNil(t, user.ReloadShoot(moved).LastScore)
}

func TestAShootKeepsItsScoreDuringAProviderOutage(t *testing.T) {
	server, user, booked := newShootInFineWeather(t)
	server.Clock.Advance(2 * time.Hour)

	setScenario(server, user, fakeweather.Outage)
	server.RunJob(refreshJob)

	assert.Equal(t, booked, user.ReloadShoot(booked))
}

func TestAShootIsSavedWhileTheProviderHangs(t *testing.T) {
	server := weathertest.New(t)
	server.Upstream.SetHandler("/v1/forecast", providertest.BlockUntilDisconnect())

	assert.Nil(t, server.NewFreeUser().CreateShoot().LastScore)
}

func TestAShiftingRainStartSendsOneNoticePerSixHoursAcrossRestarts(t *testing.T) {
	midnight := time.Date(2026, time.August, 27, 0, 0, 0, 0, time.FixedZone("PDT", -7*60*60))
	firstRefresh, lastRefresh := midnight.Add(9*time.Hour+3*time.Minute), midnight.Add(18*time.Hour+6*time.Minute)
	server := apptest.New(t)
	server.Clock.Set(firstRefresh)
	user := server.NewFreeUser()
	user.CreateShoot(apptest.NewSchedule(midnight.Add(19 * time.Hour)))

	for index, rainHour := range []time.Duration{22, 20, 16, 18, 19, 21} {
		server.Clock.Set(firstRefresh.Add(lastRefresh.Sub(firstRefresh) / 5 * time.Duration(index)))
		restarted := newRefresher(server, newForecastSource(server.Clock.Now(), midnight.Add(rainHour*time.Hour)))
		require.NoError(t, restarted.RefreshAll(t.Context()))
	}

	notices := listNotices(user)
	require.Len(t, notices, 2)
	assert.GreaterOrEqual(t, notices[1].CreatedAt.Sub(notices[0].CreatedAt), 6*time.Hour)
}
