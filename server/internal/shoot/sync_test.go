package shoot_test

import (
	"cmp"
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"sunslate.app/server/internal/api"
	"sunslate.app/server/internal/apptest"
	"sunslate.app/server/internal/optional"
)

func TestAReplayedCreateKeepsLaterEditsEvenAtTheLimit(t *testing.T) {
	user := apptest.New(t).NewFreeUser()
	createShoots(user, freeActiveLimit-1)
	edited := user.EditShoot(user.CreateShoot(), object{"title": "Renamed"})

	assert.Equal(t, edited, user.CreateShoot(object{"id": edited.ID}))
}

func TestConcurrentReplaysCreateOneShoot(t *testing.T) {
	user := apptest.New(t).NewFreeUser()
	body := apptest.NewShoot()

	countByStatus := apptest.SendConcurrently(8, func(int) *apptest.Response { return user.Post("/shoots", body) })

	assert.Equal(t, map[int]int{http.StatusCreated: 8}, countByStatus)
	assert.Len(t, user.ListShoots(), 1)
}

func TestDeleteWinsOverLaterRequests(t *testing.T) {
	user := apptest.New(t).NewFreeUser()
	created := user.CreateShoot()
	assert.Equal(t, created, apptest.Decode[api.Shoot](user.Delete(apptest.ShootPath(created)), http.StatusOK))

	user.SendEdit(created, object{"title": "Later"}).RequireError(http.StatusGone, "shoot_deleted")
	user.Post("/shoots", apptest.NewShoot(object{"id": created.ID})).RequireError(http.StatusGone, "shoot_deleted")
	user.Delete(apptest.ShootPath(created)).RequireStatus(http.StatusNoContent)
	user.Get(apptest.ShootPath(created)).RequireStatus(http.StatusNotFound)
}

func TestAReplayedEditFromAFastClockDoesNotWinAgain(t *testing.T) {
	server := apptest.New(t)
	user := server.NewFreeUser()
	created := user.CreateShoot()
	fastEdit := server.NewEdit(object{"title": "Fast clock", "editedAt": apptest.StartTime.Add(time.Hour)})
	user.EditShoot(created, fastEdit)
	server.Clock.Advance(time.Minute)
	user.EditShoot(created, object{"title": "Correct clock"})
	server.Clock.Advance(time.Minute)

	assert.Equal(t, "Correct clock", user.EditShoot(created, fastEdit).Title)
}

// device sends its queue in order. A nil entry deletes the shoot.
type device struct {
	clockOffset time.Duration
	queue       []*api.ShootEdit
}

type acceptedEdit struct {
	api.ShootEdit
	effectiveAt time.Time
}

// syncSimulation edits one shoot from several devices and records what the server accepted.
type syncSimulation struct {
	server    *apptest.Server
	user      *apptest.User
	initial   api.Shoot
	devices   []*device
	accepted  []acceptedEdit
	isDeleted bool
}

func (s *syncSimulation) enqueueEdit(t *rapid.T) {
	sender := rapid.SampledFrom(s.devices).Draw(t, "device")
	s.server.Clock.Advance(time.Duration(rapid.IntRange(0, 2).Draw(t, "elapsedSeconds")) * time.Second)
	edit := api.ShootEdit{
		EditID:    uuid.Must(uuid.NewV7()),
		EditedAt:  s.server.Clock.Now().Add(sender.clockOffset),
		Title:     rapid.Ptr(rapid.StringMatching(`[a-z]{1,6}`), true).Draw(t, "title"),
		Cancelled: rapid.Ptr(rapid.Bool(), true).Draw(t, "cancelled"),
	}
	if rapid.Bool().Draw(t, "isRescheduled") {
		edit.Start = new(apptest.ShootStart.Add(time.Duration(rapid.IntRange(-48, 48).Draw(t, "startHour")) * time.Hour))
		edit.End = new(edit.Start.Add(time.Duration(rapid.IntRange(-2, 26).Draw(t, "durationHours")) * time.Hour))
	}
	sender.queue = append(sender.queue, &edit)
}

// sendNext keeps the request queued when its response is lost, so that it is sent again.
func (s *syncSimulation) sendNext(t *rapid.T, sender *device, isResponseLost bool) {
	if len(sender.queue) == 0 {
		return
	}
	edit := sender.queue[0]
	if !isResponseLost {
		sender.queue = sender.queue[1:]
	}
	if edit == nil {
		require.Less(t, s.user.Delete(apptest.ShootPath(s.initial)).Status, http.StatusMultipleChoices)
		s.isDeleted = true
		return
	}

	status := s.user.Patch(apptest.ShootPath(s.initial), edit).Status
	require.Equal(t, s.getExpectedStatus(*edit), status)
	isReplay := slices.ContainsFunc(s.accepted, func(other acceptedEdit) bool { return other.EditID == edit.EditID })
	if status == http.StatusOK && !isReplay {
		effectiveAt := slices.MinFunc([]time.Time{edit.EditedAt, s.server.Clock.Now()}, time.Time.Compare)
		s.accepted = append(s.accepted, acceptedEdit{*edit, effectiveAt})
	}
}

func (s *syncSimulation) getExpectedStatus(edit api.ShootEdit) int {
	switch {
	case edit.Start != nil && (!edit.End.After(*edit.Start) || edit.End.Sub(*edit.Start) > 24*time.Hour):
		return http.StatusBadRequest
	case s.isDeleted:
		return http.StatusGone
	default:
		return http.StatusOK
	}
}

// getExpectedShoot applies each accepted edit once, in the order in which the edits were made.
func (s *syncSimulation) getExpectedShoot() api.Shoot {
	slices.SortFunc(s.accepted, func(a, b acceptedEdit) int {
		return cmp.Or(a.effectiveAt.Compare(b.effectiveAt), a.EditedAt.Compare(b.EditedAt), cmp.Compare(a.EditID.String(), b.EditID.String()))
	})
	expected, isCancelled := s.initial, false
	for _, edit := range s.accepted {
		expected.Title = optional.GetOr(edit.Title, expected.Title)
		expected.Start = optional.GetOr(edit.Start, expected.Start)
		expected.End = optional.GetOr(edit.End, expected.End)
		isCancelled = optional.GetOr(edit.Cancelled, isCancelled)
	}
	if isCancelled {
		expected.Status = api.ShootStatusCancelled
	}
	return expected
}

func TestInterleavedAndInterruptedDevicesConverge(t *testing.T) {
	server := apptest.New(t)
	rapid.Check(t, func(t *rapid.T) {
		server.Clock.Set(apptest.StartTime)
		user := server.NewFreeUser()
		devices := []*device{{clockOffset: -3 * time.Second}, {}, {clockOffset: 5 * time.Second}}
		simulation := &syncSimulation{server: server, user: user, initial: user.CreateShoot(), devices: devices}

		const stepCount = 8
		deletionStep := rapid.IntRange(-3*stepCount, stepCount-1).Draw(t, "deletionStep")
		for step := range stepCount {
			simulation.enqueueEdit(t)
			sender := rapid.SampledFrom(devices).Draw(t, "sender")
			if step == deletionStep {
				sender.queue = append(sender.queue, nil)
			}
			simulation.sendNext(t, sender, rapid.Bool().Draw(t, "isResponseLost"))
		}
		for _, sender := range rapid.Permutation(devices).Draw(t, "reconnectOrder") {
			for len(sender.queue) > 0 {
				simulation.sendNext(t, sender, false)
			}
		}

		if simulation.isDeleted {
			require.Empty(t, user.ListShoots())
			return
		}
		expected, actual := simulation.getExpectedShoot(), user.ReloadShoot(simulation.initial)
		require.Equal(t,
			[]any{expected.Title, expected.Start, expected.End, expected.Status},
			[]any{actual.Title, actual.Start, actual.End, actual.Status})
	})
}
