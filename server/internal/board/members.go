package board

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"

	"sunslate.app/server/internal/api"
	"sunslate.app/server/internal/apperror"
)

const (
	maxBoardsPerUser   = 20
	maxMembersPerBoard = 50
)

var (
	errBoardLimit = apperror.New(apperror.KindConflict, "board_limit",
		fmt.Sprintf("You can be on up to %d boards. Leave or delete one first.", maxBoardsPerUser))
	errMemberLimit = apperror.New(apperror.KindConflict, "member_limit",
		fmt.Sprintf("This board is full with %d members. Ask its owner to make room.", maxMembersPerBoard))
	errOwnerCannotLeave = apperror.New(apperror.KindForbidden, "owner_cannot_leave", "You own this board. Delete it instead of leaving.")
	errOwnerRoleFixed   = apperror.New(apperror.KindForbidden, "owner_role_fixed", "The owner's role can't be changed.")
)

// Join makes the user a viewer of the board with typedCode. An existing member keeps their role.
func (s *Service) Join(ctx context.Context, userID uuid.UUID, typedCode string) (joined api.Board, err error) {
	if err := s.joinLimiter.Consume(userID.String()); err != nil {
		return api.Board{}, err
	}
	err = s.transactor.Transaction(ctx, func(ctx context.Context) error {
		id, err := s.store.lockByInviteCode(ctx, normalizeInviteCode(typedCode))
		if err != nil {
			return err
		}
		if err := s.addMember(ctx, boardMember{BoardID: id, UserID: userID, Role: api.BoardRoleViewer}); err != nil {
			return err
		}
		joined, err = s.Get(ctx, userID, id)
		return err
	})
	return joined, err
}

// SetMemberRole changes the role of memberID on a board that the user owns.
func (s *Service) SetMemberRole(ctx context.Context, userID, id, memberID uuid.UUID, role api.BoardMemberUpdateRole) (api.Board, error) {
	err := s.modifyOwnedBoard(ctx, userID, id, func(ctx context.Context) error {
		if memberID == userID {
			return errOwnerRoleFixed
		}
		return s.store.updateMember(ctx, boardMember{BoardID: id, UserID: memberID, Role: api.BoardRole(role)})
	})
	if err != nil {
		return api.Board{}, err
	}
	return s.Get(ctx, userID, id)
}

// RemoveMember removes memberID from a board that the user owns and rotates the invite code,
// so that they cannot rejoin. Their shoots on the board pass to the user.
func (s *Service) RemoveMember(ctx context.Context, userID, id, memberID uuid.UUID) (api.Board, error) {
	err := s.modifyOwnedBoard(ctx, userID, id, func(ctx context.Context) error {
		if memberID == userID {
			return errOwnerCannotLeave
		}
		if err := s.store.deleteMember(ctx, id, memberID, userID); err != nil {
			return err
		}
		return s.store.update(ctx, board{ID: id, InviteCode: generateInviteCode()})
	})
	if err != nil {
		return api.Board{}, err
	}
	return s.Get(ctx, userID, id)
}

// Leave removes the user from a board. Their shoots on it pass to its owner, who cannot leave.
func (s *Service) Leave(ctx context.Context, userID, id uuid.UUID) error {
	return s.modifyBoard(ctx, userID, id, func(ctx context.Context, current membership) error {
		if current.Role == api.BoardRoleOwner {
			return errOwnerCannotLeave
		}
		return s.store.deleteMember(ctx, id, userID, current.Board.OwnerID)
	})
}

// DetachUser deletes the user's own boards and leaves the others, so that deleting the account
// deletes no shoot that other members share.
func (s *Service) DetachUser(ctx context.Context, userID uuid.UUID) error {
	memberships, err := s.store.listMemberships(ctx, userID)
	if err != nil {
		return err
	}
	for _, current := range memberships {
		detach := s.Leave
		if current.Role == api.BoardRoleOwner {
			detach = s.deleteWithOwnShoots
		}
		// Its owner may have deleted the board since it was listed.
		if err := detach(ctx, userID, current.Board.ID); err != nil && !errors.Is(err, errNotFound) {
			return err
		}
	}
	return nil
}

// deleteWithOwnShoots is Delete for an owner whose account is being deleted. Their own shoots are
// deleted first, because making them personal costs more than the rest of the account's deletion.
func (s *Service) deleteWithOwnShoots(ctx context.Context, userID, id uuid.UUID) error {
	return s.modifyOwnedBoard(ctx, userID, id, func(ctx context.Context) error {
		if err := s.store.deleteShootsOwnedBy(ctx, id, userID); err != nil {
			return err
		}
		return s.store.delete(ctx, id)
	})
}

// addMember counts after inserting, so that an existing member passes at either limit. Call it in
// a transaction.
func (s *Service) addMember(ctx context.Context, member boardMember) error {
	if err := s.store.insertMemberIfAbsent(ctx, member); err != nil {
		return err
	}
	switch memberCount, boardCount, err := s.store.countMemberships(ctx, member); {
	case err != nil:
		return err
	case memberCount > maxMembersPerBoard:
		return errMemberLimit
	case boardCount > maxBoardsPerUser:
		return errBoardLimit
	default:
		return s.publisher.PublishBoardChanged(ctx, member.BoardID)
	}
}
