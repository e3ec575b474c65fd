package notice_test

import (
	"context"
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sunslate.app/server/internal/api"
	"sunslate.app/server/internal/apptest"
	"sunslate.app/server/internal/notice"
	"sunslate.app/server/internal/shootscore"
)

func createNotice(ctx context.Context, server *apptest.Server, shoot api.Shoot) error {
	changes := map[uuid.UUID]shootscore.Change{shoot.ID: {Previous: shootscore.Assessment{Score: 90}}}
	return server.App.DB.Transaction(ctx, func(ctx context.Context) error {
		return notice.NewService(server.App.DB, server.Clock).CreateNotices(ctx, changes)
	})
}

func getPage(user *apptest.User, after int64) api.ScoreNoticePage {
	return apptest.Decode[api.ScoreNoticePage](user.Get(fmt.Sprint("/notices?after=", after)), http.StatusOK)
}

func TestACursorReturnsEachNoticeOnce(t *testing.T) {
	server := apptest.New(t)
	user := server.NewFreeUser()
	require.NoError(t, createNotice(t.Context(), server, user.CreateShoot()))

	first := getPage(user, 0)

	assert.Len(t, first.Notices, 1)
	assert.Empty(t, getPage(user, first.Cursor).Notices)
}

func TestARequestWithoutACursorReturnsOnlyTheCursor(t *testing.T) {
	server := apptest.New(t)
	user := server.NewFreeUser()
	require.NoError(t, createNotice(t.Context(), server, user.CreateShoot()))

	page := apptest.Decode[api.ScoreNoticePage](user.Get("/notices"), http.StatusOK)

	assert.Equal(t, api.ScoreNoticePage{Notices: []api.ScoreNotice{}, Cursor: getPage(user, 0).Cursor}, page)
}

func TestANoticeCannotCommitBeforeOneWithALowerSequence(t *testing.T) {
	server := apptest.New(t)
	db, user := server.App.DB, server.NewFreeUser()
	earlier, later := user.CreateShoot(), user.CreateShoot()
	laterResult := make(chan error, 1)
	const waitingQuery = "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'"

	require.NoError(t, db.Transaction(t.Context(), func(ctx context.Context) error {
		require.NoError(t, createNotice(ctx, server, earlier))
		go func() { laterResult <- createNotice(t.Context(), server, later) }()
		require.Eventually(t, func() bool {
			return len(laterResult) > 0 || db.WithContext(t.Context()).Exec(waitingQuery).RowsAffected > 0
		}, 30*time.Second, 10*time.Millisecond)
		assert.Zero(t, getPage(user, 0).Cursor)
		return nil
	}))

	require.NoError(t, <-laterResult)
	assert.Len(t, getPage(user, 0).Notices, 2)
}

func TestANoticeNeedsBothTheToggleAndTheSetting(t *testing.T) {
	server := apptest.New(t)
	board := server.NewBoard()
	shoot := board.Owner.CreateShoot(apptest.Object{"boardId": board.ID, "notifyScoreChange": false})
	enabled, disabled := board.AddMember(api.BoardRoleViewer), board.AddMember(api.BoardRoleViewer)
	disabled.Put("/notification-settings", api.NotificationSettings{PreShoot: true}).RequireStatus(http.StatusOK)

	require.NoError(t, createNotice(t.Context(), server, shoot))

	assert.Len(t, getPage(enabled, 0).Notices, 1)
	assert.Empty(t, getPage(disabled, 0).Notices)
	assert.Empty(t, getPage(board.Owner, 0).Notices)
}

func TestARemovedMemberCannotFetchAnEarlierNotice(t *testing.T) {
	server := apptest.New(t)
	board := server.NewBoard()
	member := board.AddMember(api.BoardRoleViewer)
	require.NoError(t, createNotice(t.Context(), server, board.Owner.CreateShoot(apptest.Object{"boardId": board.ID})))

	board.Owner.Delete(board.MemberPath(member)).RequireStatus(http.StatusOK)

	assert.Empty(t, getPage(member, 0).Notices)
}

func TestOnlyExpiredNoticesAreDeleted(t *testing.T) {
	server := apptest.New(t)
	shoot := server.NewFreeUser().CreateShoot()
	for range 2 {
		require.NoError(t, createNotice(t.Context(), server, shoot))
		server.Clock.Advance(5 * 24 * time.Hour)
	}

	server.RunJob("delete-expired-notices")

	assert.Equal(t, 1, server.CountRows("notices"))
}

func TestSettingsStartOnAndKeepEachChange(t *testing.T) {
	user := apptest.New(t).NewFreeUser()
	getSettings := func() api.NotificationSettings {
		return apptest.Decode[api.NotificationSettings](user.Get("/notification-settings"), http.StatusOK)
	}
	assert.Equal(t, api.NotificationSettings{PreShoot: true, ScoreChange: true}, getSettings())

	for _, expected := range []api.NotificationSettings{{PreShoot: true}, {ScoreChange: true}} {
		user.Put("/notification-settings", expected).RequireStatus(http.StatusOK)
		assert.Equal(t, expected, getSettings())
	}
}
