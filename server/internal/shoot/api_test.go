package shoot_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"sunslate.app/server/internal/api"
	"sunslate.app/server/internal/apptest"
)

type object = apptest.Object

var yesterday = apptest.StartTime.AddDate(0, 0, -1)

func newShootAtSavedLocation(locationID any) object {
	body := apptest.NewShoot(object{"locationId": locationID})
	delete(body, "location")
	return body
}

func TestCreateWithOnlyTheRequiredFields(t *testing.T) {
	user := apptest.New(t).NewFreeUser()
	saved := user.CreateLocation("Pigeon Point")

	created := apptest.Decode[api.Shoot](user.Post("/shoots", newShootAtSavedLocation(saved.ID)), http.StatusCreated)

	assert.Equal(t, apptest.NewPlace("Pigeon Point"), created.Location)
	assert.Equal(t, &saved.ID, created.LocationID)
	assert.Equal(t, apptest.ShootStart, created.Start)
	assert.Equal(t, api.ShootStatusUpcoming, created.Status)
	assert.True(t, created.CanEdit && created.NotifyPreShoot && created.NotifyScoreChange)
	assert.Equal(t, []api.Shoot{created}, user.ListShoots())
}

func TestInvalidFieldsAreRefusedOnCreateAndOnEdit(t *testing.T) {
	server := apptest.New(t)
	user := server.NewFreeUser()
	existing := user.CreateShoot()
	start := apptest.ShootStart

	for _, testCase := range []struct {
		field   string
		changes object
	}{
		{"title", object{"title": " \n "}},
		{"end", object{"start": start, "end": start}},
		{"end", object{"start": start, "end": start.Add(time.Microsecond)}},
		{"end", object{"start": start, "end": start.Add(-time.Hour)}},
		{"end", object{"start": start, "end": start.Add(24*time.Hour + time.Second)}},
		{"start", apptest.NewSchedule(yesterday)},
		{"location", object{"location": api.Place{Name: "Crater", Timezone: "Mars/Gale"}}},
		{"categoryId", object{"categoryId": server.NewFreeUser().CreateCategory("Private").ID}},
	} {
		user.Post("/shoots", apptest.NewShoot(testCase.changes)).RequireInvalidField(testCase.field)
		user.SendEdit(existing, testCase.changes).RequireInvalidField(testCase.field)
	}

	assert.Equal(t, []api.Shoot{existing}, user.ListShoots())
}

func TestCreateRequiresALocation(t *testing.T) {
	apptest.New(t).NewFreeUser().Post("/shoots", newShootAtSavedLocation(nil)).RequireInvalidField("location")
}

func TestCreateAtAnotherUsersLocationIsNotFound(t *testing.T) {
	server := apptest.New(t)
	foreign := server.NewFreeUser().CreateLocation("Home")

	server.NewFreeUser().Post("/shoots", newShootAtSavedLocation(foreign.ID)).RequireStatus(http.StatusNotFound)
}

func TestEditRequiresStartAndEndTogether(t *testing.T) {
	user := apptest.New(t).NewFreeUser()

	user.SendEdit(user.CreateShoot(), object{"start": apptest.ShootStart}).RequireInvalidField("end")
}

func TestSavedAsDoneAppliesOnlyToAPastStart(t *testing.T) {
	user := apptest.New(t).NewFreeUser()

	underWay := user.CreateShoot(apptest.NewSchedule(apptest.StartTime.Add(-time.Hour)), object{"savedAsDone": true})
	future := user.CreateShoot(object{"savedAsDone": true})

	assert.Equal(t, api.ShootStatusDone, underWay.Status)
	assert.Equal(t, api.ShootStatusUpcoming, future.Status)
}

func TestPastStartIsJudgedAtTheTimeOfTheEdit(t *testing.T) {
	user := apptest.New(t).NewFreeUser()

	created := user.CreateShoot(apptest.NewSchedule(yesterday), object{"editedAt": yesterday.Add(-time.Hour)})

	assert.Equal(t, api.ShootStatusDone, created.Status)
}

func TestAShootUnderWayCanBeExtended(t *testing.T) {
	server := apptest.New(t)
	user := server.NewFreeUser()
	created := user.CreateShoot()
	server.Clock.Set(created.Start.Add(time.Hour))

	extended := user.EditShoot(created, object{"start": created.Start, "end": created.Start.Add(24 * time.Hour)})

	assert.Equal(t, 24*time.Hour, extended.End.Sub(extended.Start))
}

func TestCancelAndRestore(t *testing.T) {
	user := apptest.New(t).NewFreeUser()
	created := user.CreateShoot()

	assert.Equal(t, api.ShootStatusCancelled, user.EditShoot(created, object{"cancelled": true}).Status)
	assert.Equal(t, api.ShootStatusUpcoming, user.EditShoot(created, object{"cancelled": false}).Status)
}

func TestEditClearsAFieldOnlyWhenItIsNull(t *testing.T) {
	board := apptest.New(t).NewBoard()
	user := board.Owner
	created := user.CreateShoot(object{"boardId": board.ID, "categoryId": user.CreateCategory("Aerial").ID, "shootType": "drone"})

	kept := user.EditShoot(created, object{"title": created.Title})
	cleared := user.EditShoot(created, object{"boardId": nil, "categoryId": nil, "shootType": nil})

	assert.Equal(t, created, kept)
	assert.Nil(t, cleared.BoardID)
	assert.Nil(t, cleared.Category)
	assert.Nil(t, cleared.ShootType)
}

func TestAShootKeepsItsPlaceWhenTheSavedLocationIsDeleted(t *testing.T) {
	user := apptest.New(t).NewFreeUser()
	saved := user.CreateLocation("Baker Beach")
	created := user.CreateShoot(object{"locationId": saved.ID})

	user.Delete("/locations/" + saved.ID.String()).RequireStatus(http.StatusNoContent)

	reloaded := user.ReloadShoot(created)
	assert.Nil(t, reloaded.LocationID)
	assert.Equal(t, created.Location, reloaded.Location)
}

func TestAnInlinePlaceIsUsedWhenItsSavedLocationIsDeleted(t *testing.T) {
	created := apptest.New(t).NewFreeUser().CreateShoot(object{"locationId": uuid.New()})

	assert.Nil(t, created.LocationID)
	assert.Equal(t, "Baker Beach", created.Location.Name)
}

func TestTheNilUUIDIsAnOrdinaryID(t *testing.T) {
	user := apptest.New(t).NewFreeUser()
	other := user.CreateShoot()
	edited := user.EditShoot(user.CreateShoot(object{"id": uuid.Nil}), object{"title": "Renamed"})

	user.Delete(apptest.ShootPath(edited)).RequireStatus(http.StatusOK)

	assert.Equal(t, []api.Shoot{other}, user.ListShoots())
}
