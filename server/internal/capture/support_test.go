package capture_test

import (
	"net/http"
	"os"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"sunslate.app/server/internal/api"
	"sunslate.app/server/internal/apptest"
)

func newCapturePath(shoot api.Shoot) string {
	return apptest.ShootPath(shoot) + "/captures/" + uuid.NewString()
}

// attachCapture returns the path of the new capture.
func attachCapture(t *testing.T, user *apptest.User, shoot api.Shoot) string {
	path := newCapturePath(shoot)
	user.Put(path, apptest.NewCaptureForm(t)).RequireStatus(http.StatusNoContent)
	return path
}

func listCaptures(user *apptest.User, shoot api.Shoot) []api.ShootCapture {
	return apptest.Decode[[]api.ShootCapture](user.Get(apptest.ShootPath(shoot)+"/captures"), http.StatusOK)
}

func countFiles(t *testing.T, server *apptest.Server) int {
	entries, err := os.ReadDir(server.App.Config.UploadDirectory)
	require.NoError(t, err)
	return len(entries)
}

// newBoardShoot starts a server with one shoot, which the board's owner created.
func newBoardShoot(t *testing.T) (*apptest.Server, apptest.Board, api.Shoot) {
	server := apptest.New(t)
	board := server.NewBoard()
	return server, board, board.Owner.CreateShoot(apptest.Object{"boardId": board.ID})
}
