package climate_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"sunslate.app/server/dev/weathertest"
	"sunslate.app/server/internal/api"
	"sunslate.app/server/internal/apptest"
	"sunslate.app/server/internal/provider/providertest"
)

const (
	archivePath = "/v1/archive"
	moabPath    = "/climate?lat=38.57&lon=-109.55"
)

func getClimate(server *weathertest.Server, path string) api.Climate {
	return apptest.Decode[api.Climate](server.NewProUser().Get(path), http.StatusOK)
}

func advanceToJanuary2028(server *weathertest.Server, day int) {
	server.Clock.Advance(time.Date(2028, time.January, day, 0, 0, 0, 0, time.UTC).Sub(server.Clock.Now()))
}

func TestClimateRequiresPro(t *testing.T) {
	weathertest.New(t).NewFreeUser().Get(moabPath).RequireError(http.StatusForbidden, "pro_required")
}

func TestClimateCoversTheLastTenCompleteYears(t *testing.T) {
	server := weathertest.New(t)

	climate := getClimate(server, moabPath)

	assert.Equal(t, []int{2017, 2026}, []int{climate.FirstYear, climate.LastYear})
	query := server.Upstream.ListRequests(archivePath)[0].URL.Query()
	assert.Equal(t, []string{"2017-01-01", "2026-12-31", "era5"}, []string{query.Get("start_date"), query.Get("end_date"), query.Get("models")})
}

func TestMonthsFollowTheSeasonsOfEachHemisphere(t *testing.T) {
	server := weathertest.New(t)

	north := getClimate(server, moabPath).Months
	south := getClimate(server, "/climate?lat=-42.88&lon=147.33").Months

	assert.Greater(t, *north[6].TempHigh, *north[0].TempHigh)
	assert.Less(t, *south[6].TempHigh, *south[0].TempHigh)
}

func TestCellIsCachedUntilTheArchiveHasAnotherYear(t *testing.T) {
	server := weathertest.New(t)
	getClimate(server, moabPath)

	advanceToJanuary2028(server, 5)
	assert.Equal(t, 2026, getClimate(server, moabPath).LastYear)
	advanceToJanuary2028(server, 9)
	assert.Equal(t, 2027, getClimate(server, moabPath).LastYear)

	assert.Len(t, server.Upstream.ListRequests(archivePath), 2)
}

func TestEarlyJanuaryRequestsNoUnpublishedDays(t *testing.T) {
	server := weathertest.New(t)
	advanceToJanuary2028(server, 3)

	assert.Equal(t, 2026, getClimate(server, moabPath).LastYear)
}

func TestUnusableArchiveResponseIsUnavailable(t *testing.T) {
	for name, syntheticResponse := range map[string]http.Handler{
		"quota":            providertest.RespondWith(http.StatusTooManyRequests, `{"error": true, "reason": "Daily limit exceeded"}`),
		"no daily section": providertest.RespondWith(http.StatusOK, `{}`),
		"one day": providertest.RespondWith(http.StatusOK,
			`{"daily_units": {"precipitation_sum": "mm"}, "daily": {"time": ["2017-01-01"], "precipitation_sum": [0]}}`),
	} {
		t.Run(name, func(t *testing.T) {
			server := weathertest.New(t)
			server.Upstream.SetHandler(archivePath, syntheticResponse)

			server.NewProUser().Get(moabPath).RequireError(http.StatusServiceUnavailable, "provider_unavailable")
		})
	}
}
