package calendarfeed_test

import (
	"bytes"
	"net/http"
	"testing"

	ics "github.com/arran4/golang-ical"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sunslate.app/server/internal/api"
	"sunslate.app/server/internal/apptest"
)

const addressPath = "/calendar-feed/address"

func rotateAddress(user *apptest.User) string {
	return *apptest.Decode[api.CalendarFeed](user.Post(addressPath, nil), http.StatusOK).Path
}

func listEventIDs(t *testing.T, server *apptest.Server, feedPath string) (ids []uuid.UUID) {
	t.Helper()
	response := server.Anonymous().Get(feedPath)
	response.RequireStatus(http.StatusOK)
	calendar, err := ics.ParseCalendar(bytes.NewReader(response.Body))
	require.NoError(t, err)
	require.NotEmpty(t, calendar.Components)
	for _, event := range calendar.Events() {
		ids = append(ids, uuid.MustParse(event.Id()))
	}
	return ids
}

func TestAFeedNeedsPro(t *testing.T) {
	apptest.New(t).NewFreeUser().Post(addressPath, nil).RequireError(http.StatusForbidden, "pro_required")
}

func TestAUserWithoutAFeedHasNoAddress(t *testing.T) {
	server := apptest.New(t)
	rotateAddress(server.NewProUser())

	assert.Nil(t, apptest.Decode[api.CalendarFeed](server.NewProUser().Get("/calendar-feed"), http.StatusOK).Path)
}

func TestAFeedHasTheUsersVisibleShootsExceptCancelledOnes(t *testing.T) {
	server := apptest.New(t)
	board := server.NewBoard()
	member := board.AddMember(api.BoardRoleEditor)
	expected := []uuid.UUID{board.Owner.CreateShoot().ID, member.CreateShoot(apptest.Object{"boardId": board.ID}).ID}
	member.CreateShoot()
	board.Owner.EditShoot(board.Owner.CreateShoot(), apptest.Object{"cancelled": true})

	assert.ElementsMatch(t, expected, listEventIDs(t, server, rotateAddress(board.Owner)))
}

func TestAFeedLeavesOutExcludedCategories(t *testing.T) {
	server := apptest.New(t)
	user := server.NewProUser()
	exported := user.CreateShoot(apptest.Object{"categoryId": user.CreateCategory("Brand").ID})
	excluded := user.CreateShoot(apptest.Object{"categoryId": user.CreateCategory("Family").ID})
	user.CreateShoot()

	user.Put("/calendar-feed", api.CalendarFeedFilter{ExcludedCategoryIds: []uuid.UUID{*excluded.CategoryID}}).RequireStatus(http.StatusOK)

	assert.Equal(t, []uuid.UUID{exported.ID}, listEventIDs(t, server, rotateAddress(user)))
}

func TestAnEditRaisesTheEventsSequence(t *testing.T) {
	user := apptest.New(t).NewProUser()

	user.EditShoot(user.CreateShoot(), apptest.Object{"title": "Renamed"})

	assert.Contains(t, string(user.Get(rotateAddress(user)).Body), "\r\nSEQUENCE:2\r\n")
}

func TestARotatedOrRevokedAddressIsNotFound(t *testing.T) {
	user := apptest.New(t).NewProUser()
	rotated, revoked := rotateAddress(user), rotateAddress(user)

	user.Get(rotated).RequireStatus(http.StatusNotFound)
	user.Delete(addressPath).RequireStatus(http.StatusNoContent)
	user.Get(revoked).RequireStatus(http.StatusNotFound)
}

func TestAFeedIsEmptyAfterADowngrade(t *testing.T) {
	server := apptest.New(t)
	user := server.NewProUser()
	user.CreateShoot()
	feedPath := rotateAddress(user)

	user.SetProExpiry(server.Clock.Now())

	assert.Empty(t, listEventIDs(t, server, feedPath))
}
