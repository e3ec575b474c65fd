package preference_test

import (
	"context"
	"encoding/json"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sunslate.app/server/internal/api"
	"sunslate.app/server/internal/apptest"
	"sunslate.app/server/internal/preference"
)

var customValues = api.Preferences{
	Weights:             api.Weights{Light: 1, Cloud: 2, Rain: 3, Wind: 4, Temp: 5},
	IdealCloudMin:       6,
	IdealCloudMax:       45,
	MaxWind:             12.5,
	TempMin:             -2,
	TempMax:             21,
	TimeBands:           []api.TimeBand{api.TimeBandEvening},
	NightWeight:         7,
	MoonIlluminationMax: 60,
}

func getPreferences(user *apptest.User) api.UserPreferences {
	return apptest.Decode[api.UserPreferences](user.Get("/preferences"), http.StatusOK)
}

func updateValues(user *apptest.User, values any) *apptest.Response {
	return user.Patch("/preferences", apptest.Object{"values": values})
}

func replaceWeights(values api.Preferences, weights api.Weights) api.Preferences {
	values.Weights = weights
	return values
}

func newCustomizedProUser(t *testing.T) *apptest.User {
	user := apptest.New(t).NewProUser()
	updateValues(user, customValues).RequireStatus(http.StatusOK)
	return user
}

func newDowngradedUser(t *testing.T) *apptest.User {
	user := newCustomizedProUser(t)
	user.SetProExpiry(apptest.StartTime)
	return user
}

func TestNewUserHasLandscapePreset(t *testing.T) {
	preferences := getPreferences(apptest.New(t).NewFreeUser())

	assert.Equal(t, api.ShootTypeLandscape, preferences.ShootType)
	assert.Equal(t, preferences.Presets.Landscape, preferences.Stored)
	assert.Equal(t, preferences.Presets.Landscape, preferences.Effective)
}

func TestFreeUserGetsWholeAstroPreset(t *testing.T) {
	user := apptest.New(t).NewFreeUser()

	user.Patch("/preferences", apptest.Object{"shootType": "astro"}).RequireStatus(http.StatusOK)

	assert.Equal(t, api.ShootTypeAstro, user.GetMe().ShootType)
	assert.Equal(t, api.Preferences{
		Weights:             api.Weights{Light: 10, Cloud: 10, Rain: 4, Wind: 2, Temp: 1},
		IdealCloudMax:       15,
		MaxWind:             7,
		TempMin:             -15,
		TempMax:             32,
		TimeBands:           []api.TimeBand{},
		NightWeight:         10,
		MoonIlluminationMax: 25,
	}, getPreferences(user).Effective)
}

func TestValuesOverridePresetInOneUpdate(t *testing.T) {
	user := apptest.New(t).NewFreeUser()
	expected := replaceWeights(preference.GetPreset(api.ShootTypeDrone), api.Weights{Rain: 10})

	user.Patch("/preferences", apptest.Object{"shootType": "drone", "values": expected}).RequireStatus(http.StatusOK)

	assert.Equal(t, expected, getPreferences(user).Effective)
}

func TestProUserChangesEveryValue(t *testing.T) {
	assert.Equal(t, customValues, getPreferences(newCustomizedProUser(t)).Effective)
}

func TestShootTypeResetsProUserToPreset(t *testing.T) {
	user := newCustomizedProUser(t)

	user.Patch("/preferences", apptest.Object{"shootType": "landscape"}).RequireStatus(http.StatusOK)

	assert.Equal(t, preference.GetPreset(api.ShootTypeLandscape), getPreferences(user).Stored)
}

func TestFreeUserCannotChangeProValues(t *testing.T) {
	user := apptest.New(t).NewFreeUser()
	for field, value := range (apptest.Object{
		"idealCloudMin": 1, "idealCloudMax": 99, "maxWind": 20, "tempMin": 1, "tempMax": 20,
		"timeBands": []string{"night"}, "nightWeight": 5, "moonIlluminationMax": 90,
	}) {
		updateValues(user, apptest.Object{field: value}).RequireError(http.StatusForbidden, "pro_required")
	}
}

func TestDowngradeFallsBackToPresetAndKeepsStoredValues(t *testing.T) {
	preferences := getPreferences(newDowngradedUser(t))

	assert.Equal(t, customValues, preferences.Stored)
	assert.Equal(t, replaceWeights(preferences.Presets.Landscape, customValues.Weights), preferences.Effective)
}

func TestSavingWeightsAfterDowngradeKeepsProValues(t *testing.T) {
	user := newDowngradedUser(t)
	preferences := getPreferences(user)
	for weights, values := range map[api.Weights]api.Preferences{{Rain: 10}: preferences.Stored, {Wind: 10}: preferences.Effective} {
		updateValues(user, replaceWeights(values, weights)).RequireStatus(http.StatusOK)

		assert.Equal(t, replaceWeights(customValues, weights), getPreferences(user).Stored)
	}
}

func TestChangingShootTypeAfterDowngradeKeepsProValues(t *testing.T) {
	user := newDowngradedUser(t)

	user.Patch("/preferences", apptest.Object{"shootType": "video"}).RequireStatus(http.StatusOK)

	preferences := getPreferences(user)
	assert.Equal(t, preferences.Presets.Video, preferences.Effective)
	assert.Equal(t, replaceWeights(customValues, preferences.Presets.Video.Weights), preferences.Stored)
}

func TestInvalidValuesAreNotSaved(t *testing.T) {
	user := newCustomizedProUser(t)
	for field, values := range map[string]apptest.Object{
		"values.weights":       {"weights": api.Weights{}},
		"values.weights.rain":  {"weights": api.Weights{Rain: 11}},
		"values.maxWind":       {"maxWind": 0},
		"values.idealCloudMin": {"idealCloudMin": 46},
		"values.tempMin":       {"tempMax": -3},
		"values.timeBands.0":   {"timeBands": []string{"noon"}},
	} {
		updateValues(user, values).RequireInvalidField(field)
	}

	assert.Equal(t, customValues, getPreferences(user).Stored)
}

func TestRangeWithEqualBoundsIsValid(t *testing.T) {
	values := apptest.Object{"idealCloudMin": 0, "idealCloudMax": 0, "tempMin": 20, "tempMax": 20}

	updateValues(apptest.New(t).NewProUser(), values).RequireStatus(http.StatusOK)
}

func TestAfterChangeHookRunsOnlyForSavedUpdates(t *testing.T) {
	server := apptest.New(t)
	user := server.NewFreeUser()
	var changedUserIDs []uuid.UUID
	server.App.Preferences.AfterChange(func(_ context.Context, userID uuid.UUID) { changedUserIDs = append(changedUserIDs, userID) })

	updateValues(user, apptest.Object{"weights": api.Weights{}}).RequireStatus(http.StatusBadRequest)
	updateValues(user, apptest.Object{"weights": api.Weights{Rain: 10}}).RequireStatus(http.StatusOK)

	assert.Equal(t, []uuid.UUID{user.ID}, changedUserIDs)
}

func TestGetManyReturnsProfileOfEachExistingUser(t *testing.T) {
	server := apptest.New(t)
	proUser, freeUser := server.NewProUser(), server.NewFreeUser()
	updateValues(proUser, customValues).RequireStatus(http.StatusOK)

	profiles, err := server.App.Preferences.GetMany(t.Context(), []uuid.UUID{proUser.ID, freeUser.ID, uuid.New()})

	require.NoError(t, err)
	assert.Len(t, profiles, 2)
	assert.Equal(t, customValues, profiles[proUser.ID].Effective)
	assert.Equal(t, preference.GetPreset(api.ShootTypeLandscape), profiles[freeUser.ID].Effective)
}

func TestScoringProfileHasEveryValue(t *testing.T) {
	expected, err := json.Marshal(customValues)
	require.NoError(t, err)

	profile := preference.Profile{ShootType: api.ShootTypeAstro, Effective: customValues}.SelectScoringProfile("")

	actual, err := json.Marshal(profile.Preferences)
	require.NoError(t, err)
	assert.JSONEq(t, string(expected), string(actual))
	assert.True(t, profile.IsAstro)
}
