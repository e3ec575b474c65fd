package shootscore_test

import (
	"context"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sunslate.app/server/internal/api"
	"sunslate.app/server/internal/apptest"
	"sunslate.app/server/internal/shootscore"
)

func newDryShoot(t *testing.T) (*apptest.Server, *apptest.User, api.Shoot) {
	t.Helper()
	server := apptest.New(t)
	user := server.NewFreeUser()
	shoot := user.CreateShoot()
	require.NoError(t, newRefresher(server, newDrySource()).RefreshAll(t.Context()))
	return server, user, user.ReloadShoot(shoot)
}

func TestRefreshScoresEveryBatchWithOneFetchPerCell(t *testing.T) {
	const shootCount = 1200
	server, source := apptest.New(t), newDrySource()
	insertShoots(t, server, shootCount)

	require.NoError(t, newRefresher(server, source).RefreshAll(t.Context()))

	assert.Equal(t, shootCount, server.CountRows("score_samples"))
	assert.EqualValues(t, shootCount/shootsPerCell, source.fetchCount.Load())
}

func TestAReplicaSkipsTheJobWhileAnotherRunsIt(t *testing.T) {
	server, _, _ := newDryShoot(t)
	running, skipped := newRainSource(), newRainSource()
	running.onFetch = func() { assert.NoError(t, newRefresher(server, skipped).RefreshAll(t.Context())) }

	require.NoError(t, newRefresher(server, running).RefreshAll(t.Context()))

	assert.Zero(t, skipped.fetchCount.Load())
}

func TestOverlappingRefreshesSendOneNotice(t *testing.T) {
	server, user, _ := newDryShoot(t)
	source := newRainSource()
	source.onFetch = func() { newRefresher(server, newRainSource()).RefreshOwnedBy(t.Context(), user.ID) }

	require.NoError(t, newRefresher(server, source).RefreshAll(t.Context()))

	assert.Len(t, listNotices(user), 1)
}

func TestRefreshDiscardsTheScoreOfAShootThatMovedMeanwhile(t *testing.T) {
	server, user, shoot := newDryShoot(t)
	source := newRainSource()
	source.onFetch = func() { user.SendEdit(shoot, apptest.NewSchedule(apptest.ShootStart.AddDate(0, 2, 0))) }

	require.NoError(t, newRefresher(server, source).RefreshAll(t.Context()))

	assert.Nil(t, user.ReloadShoot(shoot).LastScore)
	assert.Empty(t, listNotices(user))
}

type failingNoticeWriter struct{}

func (failingNoticeWriter) CreateNotices(context.Context, map[uuid.UUID]shootscore.Change) error {
	return assert.AnError
}

func TestAScoreIsNotStoredWithoutItsNotice(t *testing.T) {
	server, user, shoot := newDryShoot(t)
	refresher := newRefresher(server, newRainSource())
	refresher.Notices = failingNoticeWriter{}

	require.ErrorIs(t, refresher.RefreshAll(t.Context()), assert.AnError)

	assert.Equal(t, shoot, user.ReloadShoot(shoot))
}
