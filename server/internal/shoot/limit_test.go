package shoot_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"sunslate.app/server/internal/api"
	"sunslate.app/server/internal/apptest"
)

const (
	freeActiveLimit = 10
	storageLimit    = 2000
)

func createShoots(user *apptest.User, count int) {
	for range count {
		user.CreateShoot()
	}
}

func TestConcurrentCreatesStopAtTheLimit(t *testing.T) {
	user := apptest.New(t).NewFreeUser()

	countByStatus := apptest.SendConcurrently(25, func(int) *apptest.Response { return user.Post("/shoots", apptest.NewShoot()) })

	assert.Equal(t, map[int]int{http.StatusCreated: freeActiveLimit, http.StatusForbidden: 15}, countByStatus)
}

func TestReactivatingAShootCountsAgainstTheLimit(t *testing.T) {
	user := apptest.New(t).NewFreeUser()
	cancelled := user.EditShoot(user.CreateShoot(), object{"cancelled": true})
	createShoots(user, freeActiveLimit)
	done := user.CreateShoot(apptest.NewSchedule(yesterday), object{"savedAsDone": true})

	user.SendEdit(cancelled, object{"cancelled": false}).RequireError(http.StatusForbidden, "plan_limit")
	user.SendEdit(done, apptest.NewSchedule(apptest.ShootStart)).RequireError(http.StatusForbidden, "plan_limit")
}

func TestAShootStopsCountingOneHourAfterItsEnd(t *testing.T) {
	server := apptest.New(t)
	user := server.NewFreeUser()
	createShoots(user, freeActiveLimit)
	nextWeek := apptest.NewShoot(apptest.NewSchedule(apptest.ShootStart.AddDate(0, 0, 7)))

	server.Clock.Set(apptest.ShootStart.Add(3*time.Hour - time.Second))
	user.Post("/shoots", nextWeek).RequireError(http.StatusForbidden, "plan_limit")
	server.Clock.Advance(time.Second)
	user.Post("/shoots", nextWeek).RequireStatus(http.StatusCreated)
}

func TestShootsOverTheLimitStayEditableAfterADowngrade(t *testing.T) {
	user := apptest.New(t).NewProUser()
	createShoots(user, freeActiveLimit)
	created := user.CreateShoot()
	user.SetProExpiry(apptest.StartTime)

	user.SendEdit(created, apptest.NewSchedule(apptest.ShootStart.Add(time.Hour))).RequireStatus(http.StatusOK)
}

func TestTheOwnersLimitDoesNotOpenAnEditorsPaywall(t *testing.T) {
	board := apptest.New(t).NewBoard()
	member := board.AddMember(api.BoardRoleEditor)
	cancelled := member.EditShoot(member.CreateShoot(object{"boardId": board.ID}), object{"cancelled": true})
	createShoots(member, freeActiveLimit)

	board.Owner.SendEdit(cancelled, object{"cancelled": false}).RequireError(http.StatusForbidden, "owner_limit")
}

func TestDoneShootsCountAgainstTheAccountsStorageLimit(t *testing.T) {
	server := apptest.New(t)
	user := server.NewFreeUser()
	apptest.InsertDoneShoots(t, server.App.DB, user.CreateShoot().ID, storageLimit-2)

	countByStatus := apptest.SendConcurrently(5, func(int) *apptest.Response {
		return user.Post("/shoots", apptest.NewShoot(apptest.NewSchedule(yesterday), object{"savedAsDone": true}))
	})

	assert.Equal(t, map[int]int{http.StatusCreated: 1, http.StatusConflict: 4}, countByStatus)
}

func TestAFullBoardRefusesNewShootsAndAcceptsEdits(t *testing.T) {
	server := apptest.New(t)
	board := server.NewBoard()
	member := board.AddMember(api.BoardRoleEditor)
	shared := board.Owner.CreateShoot(object{"boardId": board.ID})
	apptest.InsertDoneShoots(t, server.App.DB, shared.ID, storageLimit-1)

	member.SendEdit(member.CreateShoot(), object{"boardId": board.ID}).RequireError(http.StatusConflict, "shoot_limit")
	member.SendEdit(shared, object{"title": "Renamed"}).RequireStatus(http.StatusOK)
}
