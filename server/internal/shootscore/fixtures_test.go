package shootscore_test

import (
	"context"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"sunslate.app/server/internal/apptest"
	"sunslate.app/server/internal/geo"
	"sunslate.app/server/internal/notice"
	"sunslate.app/server/internal/shootscore"
	"sunslate.app/server/internal/weather"
)

const shootsPerCell = 10

// insertShootsQuery gives each user 10 shoots in different cells, at any hour of the next 14 days.
const insertShootsQuery = `
	WITH owners AS (
		INSERT INTO users (id, email, display_name, shoot_type, units, theme, onboarded, created_at)
		SELECT md5(n::text)::uuid, n, 'Owner', 'portrait', 'metric', 'system', true, now()
		FROM generate_series(0, CAST(@count AS int) / 10) AS n
	)
	INSERT INTO shoots (
		id, owner_id, title, notes, shoot_type, cancelled, location_name, location_lat, location_lon,
		location_timezone, cell_key, start_at, end_at, saved_as_done, sync_state, revision, updated_at
	)
	SELECT
		gen_random_uuid(), md5((n / 10)::text)::uuid, 'Shoot', '', '', false, 'Place', lat, lon,
		'America/Denver', lat || ',' || lon, start_at, start_at + interval '2 hours', false, '{}', 1, now()
	FROM generate_series(0, CAST(@count AS int) - 1) AS n, LATERAL (
		SELECT
			35 + n % @cellCount / 100 * 0.02 AS lat,
			-110 + n % @cellCount % 100 * 0.02 AS lon,
			CAST(@now AS timestamptz) + n % (14 * 24) * interval '1 hour' AS start_at
	) AS generated`

func insertShoots(t testing.TB, server *apptest.Server, count int) {
	t.Helper()
	arguments := map[string]any{"count": count, "cellCount": count / shootsPerCell, "now": server.Clock.Now()}
	require.NoError(t, server.App.DB.WithContext(t.Context()).Exec(insertShootsQuery, arguments).Error)
}

// forecastSource returns one forecast for every cell.
type forecastSource struct {
	forecast   weather.Forecast
	fetchCount atomic.Int64
	// onFetch, if set, runs between a refresh's read of the shoots and its write.
	onFetch func()
}

// newForecastSource returns 16 days from now that are fine until rainStart.
func newForecastSource(now, rainStart time.Time) *forecastSource {
	hours := make([]weather.Hour, 16*24)
	for index := range hours {
		start := now.Truncate(time.Hour).Add(time.Duration(index) * time.Hour)
		hours[index] = weather.Hour{Time: start, Temp: new(18.0), Cloud: new(40.0), Wind: new(2.0), PrecipProb: new(0.0)}
		if !start.Before(rainStart) {
			hours[index].PrecipProb = new(100.0)
		}
	}
	return &forecastSource{forecast: weather.Forecast{FetchedAt: now, Hours: hours}}
}

func newDrySource() *forecastSource {
	return newForecastSource(apptest.StartTime, apptest.StartTime.AddDate(1, 0, 0))
}

func newRainSource() *forecastSource {
	return newForecastSource(apptest.StartTime, apptest.StartTime)
}

func (s *forecastSource) GetShortRangeForecast(context.Context, geo.Cell) (*weather.Forecast, error) {
	s.fetchCount.Add(1)
	if s.onFetch != nil {
		s.onFetch()
	}
	return &s.forecast, nil
}

// newRefresher returns a refresher that shares only the database and the clock with server.
func newRefresher(server *apptest.Server, source *forecastSource) *shootscore.Refresher {
	return shootscore.NewRefresher(shootscore.Dependencies{
		DB:          server.App.DB,
		Forecasts:   source,
		Preferences: server.App.Preferences,
		Notices:     notice.NewService(server.App.DB, server.Clock),
		Clock:       server.Clock,
		Logger:      server.App.Logger,
	})
}
