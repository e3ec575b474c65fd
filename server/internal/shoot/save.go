package shoot

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"

	"sunslate.app/server/internal/api"
)

// resolveEdit parses request and looks up the saved location that it names.
func (s *Service) resolveEdit(ctx context.Context, request api.ShootEdit, authorID uuid.UUID, now time.Time) (Edit, error) {
	edit, err := parseEdit(request, authorID, now)
	if err != nil || request.LocationID == nil {
		return edit, err
	}
	saved, err := s.store.getSavedLocation(ctx, authorID, *request.LocationID)
	switch {
	case edit.Location == nil:
		edit.Location = &saved
	case errors.Is(err, errLocationNotFound):
		// The location was deleted while the edit was queued. Its inline copy is enough.
		return edit, nil
	default:
		edit.Location.ID = saved.ID
	}
	return edit, err
}

// saveEdit validates and stores merged, which is the result of applying edit to current.
func (s *Service) saveEdit(ctx context.Context, current record, merged document, edit Edit, now time.Time) error {
	next := current.withDocument(merged, edit, now)
	if err := validateStart(current.Fields.Schedule, next.Fields.Schedule, edit.getEffectiveTime(now)); err != nil {
		return err
	}
	if err := s.checkNewReferences(ctx, edit.AuthorID, current, next.Fields); err != nil {
		return err
	}
	if err := s.checkLimits(ctx, edit.AuthorID, current, next.Fields, now); err != nil {
		return err
	}
	if err := s.writeRecord(ctx, current, next); err != nil {
		return err
	}
	if edit.NotifyPreShoot == nil && edit.NotifyScoreChange == nil {
		return nil
	}
	if err := s.store.upsert(ctx, &shootToggle{ShootID: next.ID, UserID: edit.AuthorID, Toggles: merged.toggles}); err != nil {
		return err
	}
	return s.publisher.PublishToUsers(ctx, api.LiveEvent{Type: api.LiveEventTypeShootsChanged, ShootID: &next.ID}, edit.AuthorID)
}

func (s *Service) checkNewReferences(ctx context.Context, userID uuid.UUID, current record, next Fields) error {
	if next.BoardID != current.Fields.BoardID {
		if err := s.checkBoardChange(ctx, userID, current.OwnerID, next.BoardID); err != nil {
			return err
		}
	}
	if next.CategoryID.Valid && next.CategoryID != current.Fields.CategoryID {
		return s.store.requireCategory(ctx, userID, next.CategoryID.UUID)
	}
	return nil
}

func (s *Service) writeRecord(ctx context.Context, current, next record) error {
	leavesBoard := current.Fields.BoardID.Valid && next.Fields.BoardID != current.Fields.BoardID
	// The members of a board that the shoot leaves can only be found before the write.
	if leavesBoard {
		if err := s.publisher.PublishShootsChanged(ctx, next.ID); err != nil {
			return err
		}
	}
	if err := s.store.upsert(ctx, &next); err != nil || next.Fields == current.Fields {
		return err
	}
	if leavesBoard {
		if err := s.store.clearCategoryOfOtherUser(ctx, next.ID); err != nil {
			return err
		}
	}
	if next.Fields.needsNewBaseline(current.Fields) {
		if err := s.store.clearScore(ctx, next.ID); err != nil {
			return err
		}
	}
	return s.publisher.PublishShootsChanged(ctx, next.ID)
}
