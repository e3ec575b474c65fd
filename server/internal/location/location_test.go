package location_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"sunslate.app/server/internal/api"
	"sunslate.app/server/internal/apptest"
)

func listNames(user *apptest.User) []string {
	var names []string
	for _, location := range apptest.Decode[[]api.Location](user.Get("/locations"), http.StatusOK) {
		names = append(names, location.Name)
	}
	return names
}

func createLocations(user *apptest.User, names ...string) []uuid.UUID {
	ids := make([]uuid.UUID, len(names))
	for index, name := range names {
		ids[index] = user.CreateLocation(name).ID
	}
	return ids
}

func reorderLocations(user *apptest.User, ids ...uuid.UUID) *apptest.Response {
	return user.Put("/locations/order", api.LocationOrder{Ids: ids})
}

func TestNewUserHasEmptyList(t *testing.T) {
	user := apptest.New(t).NewFreeUser()

	assert.JSONEq(t, "[]", string(user.Get("/locations").Body))
}

func TestCreatedLocationIsListed(t *testing.T) {
	user := apptest.New(t).NewFreeUser()

	created := user.CreateLocation("Baker Beach")

	expected := api.Location{ID: created.ID, Name: "Baker Beach", Lat: 37.7936, Lon: -122.4837, Timezone: "America/Los_Angeles", CreatedAt: apptest.StartTime}
	assert.Equal(t, expected, created)
	assert.Equal(t, []api.Location{expected}, apptest.Decode[[]api.Location](user.Get("/locations"), http.StatusOK))
}

func TestNewLocationIsLastAfterDeletion(t *testing.T) {
	user := apptest.New(t).NewFreeUser()
	ids := createLocations(user, "A", "B", "C")
	user.Delete("/locations/" + ids[0].String()).RequireStatus(http.StatusNoContent)

	user.CreateLocation("D")

	assert.Equal(t, []string{"B", "C", "D"}, listNames(user))
}

func TestCreateNormalizesName(t *testing.T) {
	user := apptest.New(t).NewFreeUser()

	assert.Equal(t, "Land's End; --", user.CreateLocation("  Land's \n End; -- ").Name)
}

func TestCreateRejectsInvalidPlace(t *testing.T) {
	user := apptest.New(t).NewFreeUser()
	for _, testCase := range []struct {
		field string
		place api.Place
	}{
		{"name", api.Place{Name: "  ", Timezone: "UTC"}},
		{"name", api.Place{Name: strings.Repeat("x", 81), Timezone: "UTC"}},
		{"lat", api.Place{Name: "A", Lat: 90.1, Timezone: "UTC"}},
		{"lon", api.Place{Name: "A", Lon: -180.1, Timezone: "UTC"}},
		{"timezone", api.Place{Name: "A", Timezone: "Mars/Olympus"}},
	} {
		user.Post("/locations", testCase.place).RequireInvalidField(testCase.field)
	}

	assert.Empty(t, listNames(user))
}

func TestFreeUserCannotSaveFourthLocation(t *testing.T) {
	user := apptest.New(t).NewFreeUser()
	createLocations(user, "A", "B", "C")

	failure := user.Post("/locations", apptest.NewPlace("D")).RequireError(http.StatusForbidden, "plan_limit")

	assert.Equal(t, "Free includes 3 saved locations. Pro includes 50.", failure.Message)
	assert.Equal(t, []string{"A", "B", "C"}, listNames(user))
}

func TestConcurrentSavesStopAtFreeLimit(t *testing.T) {
	user := apptest.New(t).NewFreeUser()

	statuses := apptest.SendConcurrently(20, func(int) *apptest.Response { return user.Post("/locations", apptest.NewPlace("A")) })

	assert.Equal(t, map[int]int{http.StatusCreated: 3, http.StatusForbidden: 17}, statuses)
	assert.Len(t, listNames(user), 3)
}

func TestConcurrentSavesStopAtProLimit(t *testing.T) {
	user := apptest.New(t).NewProUser()

	statuses := apptest.SendConcurrently(55, func(int) *apptest.Response { return user.Post("/locations", apptest.NewPlace("A")) })

	assert.Equal(t, map[int]int{http.StatusCreated: 50, http.StatusForbidden: 5}, statuses)
}

func TestDowngradeKeepsLocationsAndRefusesNewOnes(t *testing.T) {
	user := apptest.New(t).NewProUser()
	createLocations(user, "A", "B", "C", "D")

	user.SetProExpiry(apptest.StartTime)

	user.Post("/locations", apptest.NewPlace("E")).RequireError(http.StatusForbidden, "plan_limit")
	assert.Equal(t, []string{"A", "B", "C", "D"}, listNames(user))
}

func TestUpdateChangesOnlyGivenFields(t *testing.T) {
	user := apptest.New(t).NewFreeUser()
	expected := user.CreateLocation("A")
	expected.Name, expected.Lat = "Equator", 0

	user.Patch("/locations/"+expected.ID.String(), apptest.Object{"name": "Equator", "lat": 0}).RequireStatus(http.StatusOK)

	assert.Equal(t, []api.Location{expected}, apptest.Decode[[]api.Location](user.Get("/locations"), http.StatusOK))
}

func TestUpdateRejectsUnknownTimeZone(t *testing.T) {
	user := apptest.New(t).NewFreeUser()
	path := "/locations/" + user.CreateLocation("A").ID.String()

	user.Patch(path, apptest.Object{"name": "B", "timezone": "Local"}).RequireInvalidField("timezone")

	assert.Equal(t, []string{"A"}, listNames(user))
}

func TestReorderChangesListOrder(t *testing.T) {
	user := apptest.New(t).NewFreeUser()
	ids := createLocations(user, "A", "B", "C")

	reorderLocations(user, ids[2], ids[0], ids[1]).RequireStatus(http.StatusOK)

	assert.Equal(t, []string{"C", "A", "B"}, listNames(user))
}

func TestReorderIgnoresUnknownIDsAndAppendsOmittedLocations(t *testing.T) {
	user := apptest.New(t).NewFreeUser()
	ids := createLocations(user, "A", "B", "C")

	reorderLocations(user, uuid.New(), ids[1]).RequireStatus(http.StatusOK)

	assert.Equal(t, []string{"B", "A", "C"}, listNames(user))
}

func TestConcurrentReordersSucceed(t *testing.T) {
	user := apptest.New(t).NewFreeUser()
	ids := createLocations(user, "A", "B", "C")

	statuses := apptest.SendConcurrently(30, func(index int) *apptest.Response { return reorderLocations(user, ids[index%3]) })

	assert.Equal(t, map[int]int{http.StatusOK: 30}, statuses)
}

func TestAnotherUserCannotAccessLocations(t *testing.T) {
	server := apptest.New(t)
	owner, other := server.NewFreeUser(), server.NewFreeUser()
	ids := createLocations(owner, "A", "B")
	path := "/locations/" + ids[0].String()

	other.Patch(path, apptest.Object{"name": "Changed"}).RequireError(http.StatusNotFound, "not_found")
	other.Delete(path).RequireError(http.StatusNotFound, "not_found")
	reorderLocations(other, ids[1], ids[0]).RequireStatus(http.StatusOK)

	assert.Empty(t, listNames(other))
	assert.Equal(t, []string{"A", "B"}, listNames(owner))
}
