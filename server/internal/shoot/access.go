package shoot

import (
	"context"

	"github.com/google/uuid"

	"sunslate.app/server/internal/api"
	"sunslate.app/server/internal/apperror"
)

// Permission is something that a user may be allowed to do with a shoot.
type Permission int

// A board's viewers may read its shoots. Its other members, and the owner of a personal shoot,
// may also edit.
const (
	PermissionRead Permission = iota
	PermissionEdit
)

var (
	errReadOnly = apperror.New(apperror.KindForbidden, "read_only", "You can only view this board. Ask its owner to make you an editor.")
	errNotOwner = apperror.New(apperror.KindForbidden, "owner_only", "Only the shoot's owner can move it off this board.")
)

// RequireAccess returns a not_found error when the user cannot read the shoot, and a read_only
// error when they can read it but lack permission.
func (s *Service) RequireAccess(ctx context.Context, userID, id uuid.UUID, permission Permission) error {
	userAccess, err := s.store.getAccess(ctx, userID, id)
	if err == nil && permission == PermissionEdit && !userAccess.CanEdit {
		return errReadOnly
	}
	return err
}

// checkBoardChange allows only a shoot's owner to move it, and only to a board that they can edit.
func (s *Service) checkBoardChange(ctx context.Context, userID, ownerID uuid.UUID, boardID uuid.NullUUID) error {
	if userID != ownerID {
		return errNotOwner
	}
	if !boardID.Valid {
		return nil
	}
	role, err := s.store.getBoardRole(ctx, userID, boardID.UUID)
	if role == api.BoardRoleViewer {
		return errReadOnly
	}
	return err
}
