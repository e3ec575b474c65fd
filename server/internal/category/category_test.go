package category_test

import (
	"net/http"
	"strconv"
	"testing"

	"github.com/stretchr/testify/assert"

	"sunslate.app/server/internal/api"
	"sunslate.app/server/internal/apptest"
)

func getPath(category api.Category) string {
	return "/categories/" + category.ID.String()
}

func listCategories(user *apptest.User) []api.Category {
	return apptest.Decode[[]api.Category](user.Get("/categories"), http.StatusOK)
}

func TestCategoriesAreListedOldestFirst(t *testing.T) {
	user := apptest.New(t).NewFreeUser()

	expected := []api.Category{user.CreateCategory("Family"), user.CreateCategory("Brand")}

	assert.Equal(t, expected, listCategories(user))
}

func TestBlankAndDuplicateNamesAreRefused(t *testing.T) {
	user := apptest.New(t).NewFreeUser()
	user.CreateCategory("Night sky")
	other := user.CreateCategory("Brand")

	for _, name := range []string{"  ", " night  SKY "} {
		user.Post("/categories", api.NewCategory{Name: name, Color: "#000000"}).RequireInvalidField("name")
		user.Patch(getPath(other), api.CategoryUpdate{Name: &name}).RequireInvalidField("name")
	}
}

func TestConcurrentCreatesStopAtTheLimit(t *testing.T) {
	user := apptest.New(t).NewFreeUser()

	countByStatus := apptest.SendConcurrently(20, func(index int) *apptest.Response {
		return user.Post("/categories", api.NewCategory{Name: strconv.Itoa(index), Color: "#000000"})
	})

	assert.Equal(t, map[int]int{http.StatusCreated: 5, http.StatusForbidden: 15}, countByStatus)
}

func TestAnUpdateAppliesToTheCategorysShootsAlone(t *testing.T) {
	user := apptest.New(t).NewFreeUser()
	category, other := user.CreateCategory("Family"), user.CreateCategory("Brand")
	shoot := user.CreateShoot(apptest.Object{"categoryId": category.ID})

	user.Patch(getPath(category), apptest.Object{"color": "#2447F0"}).RequireStatus(http.StatusOK)

	expected := api.Category{ID: category.ID, Name: "Family", Color: "#2447F0"}
	assert.Equal(t, &expected, user.ReloadShoot(shoot).Category)
	assert.Equal(t, []api.Category{expected, other}, listCategories(user))
}

func TestDeletingACategoryLeavesItsShootsUncategorised(t *testing.T) {
	user := apptest.New(t).NewFreeUser()
	category := user.CreateCategory("Family")
	shoot := user.CreateShoot(apptest.Object{"categoryId": category.ID})

	user.Delete(getPath(category)).RequireStatus(http.StatusNoContent)

	assert.Nil(t, user.ReloadShoot(shoot).CategoryID)
}

func TestAnotherUsersCategoryIsNotFound(t *testing.T) {
	server := apptest.New(t)
	category, otherUser := server.NewFreeUser().CreateCategory("Family"), server.NewFreeUser()

	otherUser.Patch(getPath(category), apptest.Object{"name": "Mine"}).RequireStatus(http.StatusNotFound)
	otherUser.Delete(getPath(category)).RequireStatus(http.StatusNotFound)
	assert.Empty(t, listCategories(otherUser))
}
