package shoot

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"sunslate.app/server/internal/apperror"
	"sunslate.app/server/internal/plan"
)

// maxStoredShoots limits the shoots of one owner, and of one board, in any status and on any plan.
// It bounds the list that every app downloads and stores.
const maxStoredShoots = 2000

var (
	// errOwnerLimit replaces plan_limit for a board member, whose own upgrade would not help.
	errOwnerLimit  = apperror.New(apperror.KindForbidden, "owner_limit", "This shoot's owner has reached their limit of active shoots.")
	errAccountFull = apperror.New(apperror.KindConflict, "shoot_limit",
		fmt.Sprintf("An account holds up to %d shoots. Delete some from Done first.", maxStoredShoots))
	errBoardFull = apperror.New(apperror.KindConflict, "shoot_limit",
		fmt.Sprintf("A board holds up to %d shoots. Delete some from Done first.", maxStoredShoots))
)

// checkLimits applies each limit against which current does not count and next does.
func (s *Service) checkLimits(ctx context.Context, userID uuid.UUID, current record, next Fields, now time.Time) error {
	if next.isActive(now) && !current.Fields.isActive(now) {
		if err := s.checkActiveLimit(ctx, userID, current.OwnerID, now); err != nil {
			return err
		}
	}
	if isNew := current.Revision == 0; isNew {
		if err := s.checkStorageLimit(ctx, "owner_id", current.OwnerID, errAccountFull); err != nil {
			return err
		}
	}
	if next.BoardID.Valid && next.BoardID != current.Fields.BoardID {
		return s.checkStorageLimit(ctx, "board_id", next.BoardID.UUID, errBoardFull)
	}
	return nil
}

func (s *Service) checkActiveLimit(ctx context.Context, userID, ownerID uuid.UUID, now time.Time) error {
	countActive := func(ctx context.Context) (int64, error) { return s.store.countActive(ctx, ownerID, now) }
	err := s.plans.CheckLimit(ctx, ownerID, plan.ActiveShoots, countActive)
	if userID != ownerID && apperror.KindOf(err) == apperror.KindForbidden {
		return errOwnerLimit
	}
	return err
}

// checkStorageLimit returns limitErr when maxStoredShoots shoots have id in column.
func (s *Service) checkStorageLimit(ctx context.Context, column string, id uuid.UUID, limitErr error) error {
	count, err := s.store.countWithLock(ctx, column, id)
	if count >= maxStoredShoots {
		return limitErr
	}
	return err
}
