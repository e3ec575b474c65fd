package user_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"sunslate.app/server/internal/api"
	"sunslate.app/server/internal/apptest"
	"sunslate.app/server/internal/user"
)

func TestValidateEmailAcceptsPlainAddresses(t *testing.T) {
	for _, email := range []string{"ana@example.test", " Ana.Costa+shoots@Mail.Example.Test\n", "o'brien@example.test"} {
		assert.Empty(t, user.ValidateEmail(email), email)
	}
}

func TestValidateEmailRejectsOtherInput(t *testing.T) {
	for _, email := range []string{"", "ana", "ana@example", "ana@example.", "a b@example.test", "Ana <ana@example.test>", "a@example.test, b@example.test", "a@example.test\r\nBcc: b@example.test"} {
		assert.NotEmpty(t, user.ValidateEmail(email), email)
	}
}

func TestUpdateChangesOnlyGivenFields(t *testing.T) {
	account := apptest.New(t).NewFreeUser()
	expected := account.GetMe()
	expected.DisplayName, expected.Theme, expected.Units, expected.Onboarded = "Ana Costa", api.ThemeNameDark, api.UnitsImperial, true

	account.Patch("/me", apptest.Object{"displayName": " Ana Costa ", "onboarded": true}).RequireStatus(http.StatusOK)
	account.Patch("/me", apptest.Object{"theme": "dark", "units": "imperial"}).RequireStatus(http.StatusOK)

	assert.Equal(t, expected, account.GetMe())
}

func TestUpdateRejectsBlankName(t *testing.T) {
	apptest.New(t).NewFreeUser().Patch("/me", apptest.Object{"displayName": " \t"}).RequireInvalidField("displayName")
}

func TestUpdateCannotChangePlan(t *testing.T) {
	account := apptest.New(t).NewFreeUser()

	account.Patch("/me", apptest.Object{"plan": "pro", "proExpiresAt": "2099-01-01T00:00:00Z"})

	assert.Equal(t, api.PlanFree, account.GetMe().Plan)
}

func TestSpecialtyThemeNeedsPro(t *testing.T) {
	response := apptest.New(t).NewFreeUser().Patch("/me", apptest.Object{"theme": "nightVision"})

	assert.Equal(t, "Upgrade to Pro to use specialty themes.", response.RequireError(http.StatusForbidden, "pro_required").Message)
}

func TestSpecialtyThemeIsSuspendedWhileFree(t *testing.T) {
	account := apptest.New(t).NewProUser()
	account.Patch("/me", apptest.Object{"theme": "nightVision"}).RequireStatus(http.StatusOK)

	account.SetProExpiry(apptest.StartTime)
	account.Patch("/me", apptest.Object{"units": "imperial"}).RequireStatus(http.StatusOK)
	assert.Equal(t, api.ThemeNameSystem, account.GetMe().Theme)

	account.SetProExpiry(apptest.StartTime.Add(time.Hour))
	assert.Equal(t, api.ThemeNameNightVision, account.GetMe().Theme)
}
