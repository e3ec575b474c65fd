package capture_test

import (
	"context"
	"errors"
	"io"
	"net/http"
	"os"
	"path"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sunslate.app/server/internal/api"
	"sunslate.app/server/internal/apptest"
	"sunslate.app/server/internal/capture"
	"sunslate.app/server/internal/database"
)

const cleanupJob = "delete-orphan-captures"

func TestViewerListsAttachedCapture(t *testing.T) {
	_, board, shoot := newBoardShoot(t)
	capturePath := attachCapture(t, board.Owner, shoot)

	assert.Equal(t, []api.ShootCapture{{
		Capture: api.ScoutCapture{
			ID:           uuid.MustParse(path.Base(capturePath)),
			LocationName: "Baker Beach",
			Lat:          37.7936,
			Lon:          -122.4836,
			Timezone:     "America/Los_Angeles",
			EventType:    "sunset",
			EventTime:    time.Date(2027, time.June, 17, 3, 34, 0, 0, time.UTC),
			SavedAt:      time.Date(2027, time.June, 15, 11, 0, 0, 0, time.UTC),
		},
		UploaderName: board.Owner.GetMe().DisplayName,
		CanRemove:    false,
	}}, listCaptures(board.AddMember(api.BoardRoleViewer), shoot))
}

func TestViewerDownloadsImageUnchanged(t *testing.T) {
	_, board, shoot := newBoardShoot(t)
	capturePath := attachCapture(t, board.Owner, shoot)

	response := board.AddMember(api.BoardRoleViewer).Get(capturePath + "/image")

	assert.Equal(t, "image/jpeg", response.Header.Get("Content-Type"))
	assert.Equal(t, apptest.EncodeJPEG(t, 8), response.Body)
}

func TestRepeatedUploadStoresOneFile(t *testing.T) {
	server, board, shoot := newBoardShoot(t)
	capturePath := attachCapture(t, board.Owner, shoot)

	board.Owner.Put(capturePath, apptest.NewCaptureForm(t)).RequireStatus(http.StatusNoContent)

	assert.Len(t, listCaptures(board.Owner, shoot), 1)
	assert.Equal(t, 1, countFiles(t, server))
}

// lostCommitTransactor commits and reports a failure, as when the connection breaks during COMMIT.
type lostCommitTransactor struct {
	db *database.DB
}

func (l lostCommitTransactor) Transaction(ctx context.Context, run func(context.Context) error) error {
	return errors.Join(l.db.Transaction(ctx, run), io.ErrUnexpectedEOF)
}

func TestImageSurvivesLostCommitAcknowledgement(t *testing.T) {
	server, board, shoot := newBoardShoot(t)
	service, err := capture.NewService(server.App.DB, server.Clock, server.App.Shoots, server.App.Config.UploadDirectory)
	require.NoError(t, err)
	service.SetTransactor(lostCommitTransactor{server.App.DB})
	details, image := api.ScoutCapture{ID: uuid.New(), LocationName: "Pier", Timezone: "UTC"}, apptest.EncodeJPEG(t, 8)

	require.ErrorIs(t, service.Attach(t.Context(), board.Owner.ID, shoot.ID, details, image), io.ErrUnexpectedEOF)

	assert.Equal(t, image, board.Owner.Get(apptest.ShootPath(shoot)+"/captures/"+details.ID.String()+"/image").Body)
}

func TestInvalidImageIsRefused(t *testing.T) {
	server, board, shoot := newBoardShoot(t)
	for name, content := range map[string][]byte{
		"text":     []byte("Meet at the north car park."),
		"PNG":      []byte("\x89PNG\r\n\x1a\n"),
		"empty":    {},
		"too wide": apptest.EncodeJPEG(t, 4097),
	} {
		response := board.Owner.Put(newCapturePath(shoot), apptest.NewCaptureForm(t, apptest.Object{"image": content}))

		assert.NotEmpty(t, response.RequireInvalidField("image"), name)
	}
	assert.Zero(t, countFiles(t, server))
}

func TestInvalidFieldIsNamed(t *testing.T) {
	_, board, shoot := newBoardShoot(t)
	for _, invalid := range []struct{ field, value string }{
		{"locationName", "  "},
		{"locationName", " \x00 "},
		{"locationName", "\xff"},
		{"locationName", strings.Repeat("a", 81)},
		{"lat", "91"},
		{"timezone", "Pacific Time"},
		{"eventType", "noon"},
		{"eventTime", "tomorrow"},
	} {
		form := apptest.NewCaptureForm(t, apptest.Object{invalid.field: invalid.value})

		board.Owner.Put(newCapturePath(shoot), form).RequireInvalidField(invalid.field)
	}
}

func TestOversizedUploadIsRefused(t *testing.T) {
	_, board, shoot := newBoardShoot(t)
	content := append(apptest.EncodeJPEG(t, 8), make([]byte, 5<<20)...)

	response := board.Owner.Put(newCapturePath(shoot), apptest.NewCaptureForm(t, apptest.Object{"image": content}))

	response.RequireError(http.StatusRequestEntityTooLarge, "body_too_large")
}

func TestUploadLeavesNoTemporaryFile(t *testing.T) {
	_, board, shoot := newBoardShoot(t)
	temporaryDirectory := t.TempDir()
	t.Setenv("TMPDIR", temporaryDirectory)

	attachCapture(t, board.Owner, shoot)

	entries, err := os.ReadDir(temporaryDirectory)
	require.NoError(t, err)
	assert.Empty(t, entries)
}

func TestShootLimitHoldsUnderConcurrentUploads(t *testing.T) {
	server, board, shoot := newBoardShoot(t)
	uploaders := []*apptest.User{board.Owner, board.AddMember(api.BoardRoleEditor)}
	upload := apptest.NewCaptureForm(t)

	countByStatus := apptest.SendConcurrently(16, func(index int) *apptest.Response {
		return uploaders[index%2].Put(newCapturePath(shoot), upload)
	})

	assert.Equal(t, map[int]int{http.StatusNoContent: 12, http.StatusConflict: 4}, countByStatus)
	assert.Equal(t, 12, countFiles(t, server))
}

func TestAccountLimitCountsEveryShoot(t *testing.T) {
	server, board, shoot := newBoardShoot(t)
	attachCapture(t, board.Owner, shoot)
	require.NoError(t, server.App.DB.WithContext(t.Context()).Exec(`
		INSERT INTO captures
		SELECT gen_random_uuid(), shoot_id, uploader_id, gen_random_uuid(), location_name, lat, lon, timezone, event_type, event_time, saved_at
		FROM captures, generate_series(1, 499)`).Error)

	response := board.Owner.Put(newCapturePath(board.Owner.CreateShoot()), apptest.NewCaptureForm(t))

	response.RequireError(http.StatusConflict, "capture_limit")
}

func TestViewerCannotAttachOrRemove(t *testing.T) {
	_, board, shoot := newBoardShoot(t)
	viewer := board.AddMember(api.BoardRoleViewer)

	viewer.Put(newCapturePath(shoot), apptest.NewCaptureForm(t)).RequireError(http.StatusForbidden, "read_only")
	viewer.Delete(attachCapture(t, board.Owner, shoot)).RequireError(http.StatusForbidden, "read_only")
}

func TestDemotedEditorRemovesOwnCapture(t *testing.T) {
	_, board, shoot := newBoardShoot(t)
	member := board.AddMember(api.BoardRoleEditor)
	capturePath := attachCapture(t, member, shoot)
	board.Owner.Patch(board.MemberPath(member), apptest.Object{"role": api.BoardRoleViewer}).RequireStatus(http.StatusOK)

	member.Delete(capturePath).RequireStatus(http.StatusNoContent)

	assert.Empty(t, listCaptures(member, shoot))
}

func TestNonMemberGetsNotFound(t *testing.T) {
	server, board, shoot := newBoardShoot(t)
	capturePath := attachCapture(t, board.Owner, shoot)
	nonMember := server.NewFreeUser()

	nonMember.Get(path.Dir(capturePath)).RequireStatus(http.StatusNotFound)
	nonMember.Get(capturePath + "/image").RequireStatus(http.StatusNotFound)
	nonMember.Delete(capturePath).RequireStatus(http.StatusNotFound)
	nonMember.Put(newCapturePath(shoot), apptest.NewCaptureForm(t)).RequireStatus(http.StatusNotFound)
}

func TestRemovingCaptureDeletesOnlyItsFile(t *testing.T) {
	server, board, shoot := newBoardShoot(t)
	keptPath, removedPath := attachCapture(t, board.Owner, shoot), attachCapture(t, board.Owner, shoot)

	board.AddMember(api.BoardRoleEditor).Delete(removedPath).RequireStatus(http.StatusNoContent)
	server.RunJob(cleanupJob)

	assert.Equal(t, 1, countFiles(t, server))
	board.Owner.Get(keptPath + "/image").RequireStatus(http.StatusOK)
	board.Owner.Get(removedPath + "/image").RequireStatus(http.StatusNotFound)
}

func TestDeletingShootDeletesItsCaptures(t *testing.T) {
	server, board, shoot := newBoardShoot(t)
	attachCapture(t, board.Owner, shoot)

	board.Owner.Delete(apptest.ShootPath(shoot)).RequireStatus(http.StatusOK)
	server.RunJob(cleanupJob)

	assert.Zero(t, countFiles(t, server))
	assert.Zero(t, server.CountRows("captures"))
}

func TestDeletingAccountDeletesItsCapturesOnOthersShoots(t *testing.T) {
	server, board, shoot := newBoardShoot(t)
	member := board.AddMember(api.BoardRoleEditor)
	attachCapture(t, member, shoot)

	require.NoError(t, server.App.Users.Delete(t.Context(), member.ID))

	assert.Empty(t, listCaptures(board.Owner, shoot))
	server.RunJob(cleanupJob)
	assert.Zero(t, countFiles(t, server))
}
