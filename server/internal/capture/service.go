// Package capture stores the scouting images that are attached to shoots.
package capture

import (
	"context"
	"errors"
	"fmt"
	"io"
	"slices"
	"time"

	"github.com/google/uuid"

	"sunslate.app/server/internal/api"
	"sunslate.app/server/internal/apperror"
	"sunslate.app/server/internal/clock"
	"sunslate.app/server/internal/database"
	"sunslate.app/server/internal/live"
	"sunslate.app/server/internal/shoot"
	"sunslate.app/server/internal/text"
)

const (
	maxCapturesPerShoot = 12
	maxCapturesPerUser  = 500
	// maxUploadDuration is far longer than any request runs.
	maxUploadDuration = time.Hour
)

var (
	errShootLimit = apperror.New(apperror.KindConflict, "capture_limit",
		fmt.Sprintf("A shoot holds up to %d captures. Remove one first.", maxCapturesPerShoot))
	errUserLimit = apperror.New(apperror.KindConflict, "capture_limit",
		fmt.Sprintf("You have attached %d captures. Remove some from older shoots first.", maxCapturesPerUser))
	errCannotRemove = apperror.New(apperror.KindForbidden, "read_only", "Viewers can only remove their own captures.")
)

// Service applies the rules of captures. Whoever can read a shoot can read its captures.
type Service struct {
	store      store
	files      fileStore
	transactor database.Transactor
	publisher  live.Publisher
	shoots     *shoot.Service
	clock      clock.Clock
}

// NewService returns a Service that keeps images in directory, which it creates if necessary.
func NewService(db *database.DB, clock clock.Clock, shoots *shoot.Service, directory string) (*Service, error) {
	files, err := openFileStore(directory)
	if err != nil {
		return nil, err
	}
	return &Service{store: store{db}, files: files, transactor: db, publisher: live.NewPublisher(db), shoots: shoots, clock: clock}, nil
}

// List returns the shoot's captures, oldest first.
func (s *Service) List(ctx context.Context, userID, shootID uuid.UUID) ([]api.ShootCapture, error) {
	if err := s.shoots.RequireAccess(ctx, userID, shootID, shoot.PermissionRead); err != nil {
		return nil, err
	}
	views, err := s.store.listViews(ctx, userID, shootID)
	if err != nil {
		return nil, err
	}
	captures := make([]api.ShootCapture, len(views))
	for index, view := range views {
		captures[index] = api.ShootCapture{Capture: view.ScoutCapture, UploaderName: view.UploaderName, CanRemove: view.CanRemove}
	}
	return captures, nil
}

// OpenImage returns a capture's JPEG, which the caller closes.
func (s *Service) OpenImage(ctx context.Context, userID, shootID, id uuid.UUID) (image io.ReadCloser, sizeBytes int64, err error) {
	found, err := s.store.getView(ctx, userID, shootID, id)
	if err != nil {
		return nil, 0, err
	}
	return s.files.open(found.FileID)
}

// Attach adds a capture to a shoot that the user can edit. It changes nothing when the shoot
// already has a capture with that id.
func (s *Service) Attach(ctx context.Context, userID, shootID uuid.UUID, details api.ScoutCapture, image []byte) error {
	if err := s.shoots.RequireAccess(ctx, userID, shootID, shoot.PermissionEdit); err != nil {
		return err
	}
	details.LocationName = text.NormalizeLine(details.LocationName)
	if err := validateUpload(details, image); err != nil {
		return err
	}
	created := capture{ScoutCapture: details, FileID: uuid.New(), ShootID: shootID, UploaderID: userID}
	// This row is committed before the file is written, so a crash leaves no file without a row.
	if err := s.store.insertPendingUpload(ctx, pendingUpload{FileID: created.FileID, StartedAt: s.clock.Now()}); err != nil {
		return err
	}
	// The file stays when COMMIT fails, because the row may have been committed nevertheless.
	return s.transactor.Transaction(ctx, func(ctx context.Context) error {
		if err := s.insertWithinLimits(ctx, created, image); err != nil {
			return errors.Join(err, s.files.delete(created.FileID))
		}
		return s.store.deletePendingUpload(ctx, created.FileID)
	})
}

func (s *Service) insertWithinLimits(ctx context.Context, created capture, image []byte) error {
	if err := s.store.lockCounts(ctx, created.UploaderID, created.ShootID); err != nil {
		return err
	}
	attached, err := s.store.listViews(ctx, created.UploaderID, created.ShootID)
	if err != nil {
		return err
	}
	uploadCount, err := s.store.countUploadedBy(ctx, created.UploaderID)
	switch {
	case err != nil:
		return err
	case slices.ContainsFunc(attached, func(existing view) bool { return existing.ID == created.ID }):
		return nil
	case len(attached) >= maxCapturesPerShoot:
		return errShootLimit
	case uploadCount >= maxCapturesPerUser:
		return errUserLimit
	}
	if err := s.store.insert(ctx, created); err != nil {
		return err
	}
	if err := s.files.write(created.FileID, image); err != nil {
		return err
	}
	return s.publisher.PublishShootsChanged(ctx, created.ShootID)
}

// Remove deletes a capture that the user attached, or that is on a shoot that they can edit.
func (s *Service) Remove(ctx context.Context, userID, shootID, id uuid.UUID) error {
	found, err := s.store.getView(ctx, userID, shootID, id)
	if err != nil {
		return err
	}
	if !found.CanRemove {
		return errCannotRemove
	}
	if err := s.store.markOrphan(ctx, found.FileID); err != nil {
		return err
	}
	return s.publisher.PublishShootsChanged(ctx, shootID)
}

// DeleteOrphans deletes the files and rows of captures that were removed, or whose shoot or
// uploader was deleted.
func (s *Service) DeleteOrphans(ctx context.Context) error {
	fileIDs, err := s.store.listOrphanFileIDs(ctx)
	if err != nil {
		return err
	}
	return s.deleteFiles(ctx, fileIDs, s.store.delete)
}

// DeleteInterruptedUploads deletes the files of uploads whose transaction never committed.
func (s *Service) DeleteInterruptedUploads(ctx context.Context) error {
	fileIDs, err := s.store.listPendingFileIDs(ctx, s.clock.Now().Add(-maxUploadDuration))
	if err != nil {
		return err
	}
	return s.deleteFiles(ctx, fileIDs, s.store.deletePendingUpload)
}

// deleteFiles calls deleteRow after deleting each file, so that the next run retries a failure.
func (s *Service) deleteFiles(ctx context.Context, fileIDs []uuid.UUID, deleteRow func(context.Context, uuid.UUID) error) error {
	for _, fileID := range fileIDs {
		if err := s.files.delete(fileID); err != nil {
			return err
		}
		if err := deleteRow(ctx, fileID); err != nil {
			return err
		}
	}
	return nil
}
