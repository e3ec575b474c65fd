package plan_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"sunslate.app/server/internal/apperror"
	"sunslate.app/server/internal/apptest"
	"sunslate.app/server/internal/plan"
)

func TestRequireProRefusesFreeUser(t *testing.T) {
	server := apptest.New(t)

	err := server.App.Plans.RequirePro(t.Context(), server.NewFreeUser().ID, "Radar")

	assert.EqualError(t, err, "pro_required: Upgrade to Pro to use Radar.")
}

func TestProEndsExactlyAtExpiry(t *testing.T) {
	server := apptest.New(t)
	user := server.NewFreeUser()
	user.SetProExpiry(apptest.StartTime.Add(time.Second))

	assert.NoError(t, server.App.Plans.RequirePro(t.Context(), user.ID, "Radar"))
	server.Clock.Advance(time.Second)
	assert.Equal(t, plan.NewProRequiredError("Radar"), server.App.Plans.RequirePro(t.Context(), user.ID, "Radar"))
}

func TestRequireProReportsUnknownUserAsUnauthenticated(t *testing.T) {
	err := apptest.New(t).App.Plans.RequirePro(t.Context(), uuid.New(), "Radar")

	assert.ErrorIs(t, err, apperror.ErrUnauthenticated)
}
