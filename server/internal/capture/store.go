package capture

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sunslate.app/server/internal/api"
	"sunslate.app/server/internal/apperror"
	"sunslate.app/server/internal/database"
)

var errNotFound = apperror.NotFound("This capture is no longer on the shoot.")

type capture struct {
	api.ScoutCapture
	FileID     uuid.UUID `gorm:"primaryKey"`
	ShootID    uuid.UUID
	UploaderID uuid.UUID
}

// view is a capture as one reader of its shoot sees it.
type view struct {
	api.ScoutCapture
	FileID       uuid.UUID
	UploaderName string
	CanRemove    bool
}

// pendingUpload names a file that may exist without a capture.
type pendingUpload struct {
	FileID    uuid.UUID `gorm:"primaryKey"`
	StartedAt time.Time
}

type store struct {
	db *database.DB
}

func translateError(operation string, err error) error {
	if errors.Is(err, gorm.ErrRecordNotFound) || errors.Is(err, gorm.ErrForeignKeyViolated) {
		return errNotFound
	}
	if err != nil {
		return fmt.Errorf("%s: %w", operation, err)
	}
	return nil
}

// queryViews selects nothing unless the user can read the shoot. Its joins exclude orphans.
func (s store) queryViews(ctx context.Context, userID, shootID uuid.UUID) *gorm.DB {
	return s.db.WithContext(ctx).Table("captures").
		Select("captures.*, display_name AS uploader_name, can_edit OR uploader_id = user_id AS can_remove").
		Joins("JOIN shoot_access USING (shoot_id)").
		Joins("JOIN users ON users.id = uploader_id").
		Where("shoot_id = ? AND user_id = ?", shootID, userID)
}

func (s store) listViews(ctx context.Context, userID, shootID uuid.UUID) (views []view, err error) {
	err = s.queryViews(ctx, userID, shootID).Order("saved_at, captures.id").Find(&views).Error
	return views, translateError("select captures", err)
}

func (s store) getView(ctx context.Context, userID, shootID, id uuid.UUID) (found view, err error) {
	err = s.queryViews(ctx, userID, shootID).Take(&found, "captures.id = ?", id).Error
	return found, translateError("select capture", err)
}

// lockCounts serializes the uploads of one user, and those to one shoot, until the transaction ends.
func (s store) lockCounts(ctx context.Context, userID, shootID uuid.UUID) error {
	if err := s.db.AcquireLock(ctx, "captures_by_user:"+userID.String()); err != nil {
		return err
	}
	return s.db.AcquireLock(ctx, "captures_on_shoot:"+shootID.String())
}

func (s store) countUploadedBy(ctx context.Context, userID uuid.UUID) (count int64, err error) {
	err = s.db.WithContext(ctx).Model(&capture{}).Where("uploader_id = ? AND shoot_id IS NOT NULL", userID).Count(&count).Error
	return count, translateError("count captures", err)
}

func (s store) insert(ctx context.Context, created capture) error {
	return translateError("insert capture", s.db.WithContext(ctx).Create(&created).Error)
}

func (s store) markOrphan(ctx context.Context, fileID uuid.UUID) error {
	err := s.db.WithContext(ctx).Model(&capture{FileID: fileID}).Update("shoot_id", nil).Error
	return translateError("detach capture", err)
}

func (s store) listOrphanFileIDs(ctx context.Context) (fileIDs []uuid.UUID, err error) {
	err = s.db.WithContext(ctx).Model(&capture{}).Where("shoot_id IS NULL OR uploader_id IS NULL").Pluck("file_id", &fileIDs).Error
	return fileIDs, translateError("select orphan captures", err)
}

func (s store) delete(ctx context.Context, fileID uuid.UUID) error {
	return translateError("delete capture", s.db.WithContext(ctx).Delete(&capture{FileID: fileID}).Error)
}

func (s store) insertPendingUpload(ctx context.Context, upload pendingUpload) error {
	return translateError("insert pending upload", s.db.WithContext(ctx).Create(&upload).Error)
}

func (s store) listPendingFileIDs(ctx context.Context, startedBefore time.Time) (fileIDs []uuid.UUID, err error) {
	err = s.db.WithContext(ctx).Model(&pendingUpload{}).Where("started_at < ?", startedBefore).Pluck("file_id", &fileIDs).Error
	return fileIDs, translateError("select pending uploads", err)
}

func (s store) deletePendingUpload(ctx context.Context, fileID uuid.UUID) error {
	return translateError("delete pending upload", s.db.WithContext(ctx).Delete(&pendingUpload{FileID: fileID}).Error)
}
