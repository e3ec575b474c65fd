package capture_test

import (
	"context"
	"errors"
	"io"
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

const interruptedUploadsJob = "delete-interrupted-uploads"

// rollbackTransactor runs a transaction and rolls it back, as when the server is killed before COMMIT.
type rollbackTransactor struct {
	db *database.DB
}

func (r rollbackTransactor) Transaction(ctx context.Context, run func(context.Context) error) error {
	return r.db.Transaction(ctx, func(ctx context.Context) error { return errors.Join(run(ctx), io.ErrUnexpectedEOF) })
}

func newServerWithInterruptedUpload(t *testing.T) *apptest.Server {
	server, board, shoot := newBoardShoot(t)
	service, err := capture.NewService(server.App.DB, server.Clock, server.App.Shoots, server.App.Config.UploadDirectory)
	require.NoError(t, err)
	service.SetTransactor(rollbackTransactor{server.App.DB})
	details := api.ScoutCapture{ID: uuid.New(), LocationName: "Pier", Timezone: "UTC"}
	require.ErrorIs(t, service.Attach(t.Context(), board.Owner.ID, shoot.ID, details, apptest.EncodeJPEG(t, 8)), io.ErrUnexpectedEOF)
	return server
}

func TestFileOfInterruptedUploadIsDeleted(t *testing.T) {
	server := newServerWithInterruptedUpload(t)
	server.Clock.Advance(2 * time.Hour)

	server.RunJob(interruptedUploadsJob)

	assert.Zero(t, countFiles(t, server))
	assert.Zero(t, server.CountRows("pending_uploads"))
}

func TestFileOfUploadThatMayStillCommitIsKept(t *testing.T) {
	server := newServerWithInterruptedUpload(t)
	server.Clock.Advance(time.Minute)

	server.RunJob(interruptedUploadsJob)

	assert.Equal(t, 1, countFiles(t, server))
}

func TestFileOfCompletedUploadIsKept(t *testing.T) {
	server, board, shoot := newBoardShoot(t)
	attachCapture(t, board.Owner, shoot)
	server.Clock.Advance(2 * time.Hour)

	server.RunJob(interruptedUploadsJob)

	assert.Equal(t, 1, countFiles(t, server))
}
