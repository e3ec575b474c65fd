package app_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"sunslate.app/server/dev/faketide"
	"sunslate.app/server/dev/fakeweather"
	"sunslate.app/server/dev/weathertest"
	"sunslate.app/server/internal/app"
	"sunslate.app/server/internal/apptest"
	"sunslate.app/server/internal/provider/providertest"
)

type object = apptest.Object

func newServerWithEveryProvider(t *testing.T) *weathertest.Server {
	return weathertest.New(t, func(dependencies *app.Dependencies) {
		tide := providertest.NewServer(t, faketide.NewProvider(dependencies.Clock)).Source
		radar := providertest.NewServer(t, fakeweather.NewRadarHandler(dependencies.Clock)).Source
		dependencies.TideSources = app.TideSources{NOAA: tide, DFO: tide, Kartverket: tide, Marine: tide}
		dependencies.RadarSources = app.RadarSources{IEM: radar, LibreWXR: radar}
	})
}

func TestCoreCallsNeedNoOptionalField(t *testing.T) {
	requireFields := func(response *apptest.Response, expectedStatus int, names ...string) object {
		t.Helper()
		body := apptest.Decode[object](response, expectedStatus)
		for _, name := range names {
			require.Contains(t, body, name)
		}
		return body
	}
	server := newServerWithEveryProvider(t)
	anonymous, sessionFields := server.Anonymous(), []string{"accessToken", "refreshToken", "user"}
	const email, position = "ana@example.test", "?lat=37.79&lon=-122.48"

	requireFields(anonymous.Post("/auth/register", object{"email": email, "password": apptest.Password, "displayName": "Ana"}), http.StatusCreated, sessionFields...)
	session := requireFields(anonymous.Post("/auth/login", object{"email": email, "password": apptest.Password}), http.StatusOK, sessionFields...)
	session = requireFields(anonymous.Post("/auth/refresh", object{"refreshToken": session["refreshToken"]}), http.StatusOK, sessionFields...)
	require.NoError(t, server.App.Billing.GrantPro(t.Context(), email, apptest.ShootStart))
	user := server.WithToken(session["accessToken"].(string))
	requireFields(anonymous.Get("/healthz"), http.StatusOK)
	requireFields(user.Get("/me"), http.StatusOK, "id", "email", "plan")

	location := requireFields(user.Post("/locations", object{"name": "Pier", "lat": 37.79, "lon": -122.48, "timezone": "America/Los_Angeles"}), http.StatusCreated, "id")
	shoot := object{"id": uuid.New(), "title": "Lookbook", "locationId": location["id"], "start": apptest.ShootStart, "end": apptest.ShootStart.Add(time.Hour)}
	requireFields(user.Post("/shoots", shoot), http.StatusCreated, "id", "title", "locationId", "start", "end")
	requireFields(user.Get(fmt.Sprint("/shoots/", shoot["id"])), http.StatusOK, "id")
	requireFields(user.Delete(fmt.Sprint("/shoots/", shoot["id"])), http.StatusOK, "id")

	board := requireFields(user.Post("/boards", object{"name": "Crew"}), http.StatusCreated, "id", "inviteCode")
	requireFields(server.NewFreeUser().Post("/boards/join", object{"inviteCode": board["inviteCode"]}), http.StatusOK, "id", "members")

	requireFields(user.Get("/forecast"+position), http.StatusOK, "timezone", "fetchedAt", "hours")
	requireFields(user.Get("/tides"+position), http.StatusOK, "supported", "estimated")
	requireFields(user.Get("/radar"+position), http.StatusOK, "frames")
	requireFields(user.Post("/assistant/messages", object{"text": "Will it rain?", "lat": 37.79, "lon": -122.48}), http.StatusOK, "text", "intent")
}
