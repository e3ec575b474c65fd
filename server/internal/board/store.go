package board

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"sunslate.app/server/internal/apperror"
	"sunslate.app/server/internal/database"
)

const membershipColumns = `boards.*, own.role, (
	SELECT json_agg(json_build_object('userId', users.id, 'displayName', display_name, 'role', role) ORDER BY join_order)
	FROM board_members JOIN users ON users.id = user_id
	WHERE board_id = boards.id
) AS members`

// transferShootsQuery also unlinks the member's categories, which the board may no longer show.
const transferShootsQuery = `
	UPDATE shoots SET
		owner_id = CASE owner_id WHEN @member THEN @owner ELSE owner_id END,
		category_id = (SELECT id FROM categories WHERE id = category_id AND user_id <> @member)
	WHERE board_id = @board
		AND (owner_id = @member OR category_id IN (SELECT id FROM categories WHERE user_id = @member))`

// makeShootsPersonalQuery keeps a category only if it belongs to the shoot's owner.
const makeShootsPersonalQuery = `
	UPDATE shoots SET
		board_id = NULL,
		category_id = (SELECT id FROM categories WHERE id = category_id AND user_id = owner_id)
	WHERE board_id = ?`

var (
	errNotFound       = apperror.NotFound("This board is no longer available to you.")
	errMemberNotFound = apperror.NotFound("This person is no longer on the board.")
	errUnknownCode    = apperror.NotFound("No board has this code. Check its 8 characters, or ask the owner for the current one.")
)

type store struct {
	db *database.DB
}

func (s store) queryMemberships(ctx context.Context, userID uuid.UUID) *gorm.DB {
	return s.db.WithContext(ctx).Table("boards").Select(membershipColumns).
		Joins("JOIN board_members AS own ON own.board_id = boards.id AND own.user_id = ?", userID)
}

func (s store) listMemberships(ctx context.Context, userID uuid.UUID) ([]membership, error) {
	var memberships []membership
	if err := s.queryMemberships(ctx, userID).Order("own.join_order").Find(&memberships).Error; err != nil {
		return nil, fmt.Errorf("select boards: %w", err)
	}
	return memberships, nil
}

func (s store) getMembership(ctx context.Context, userID, id uuid.UUID) (membership, error) {
	return database.TakeRow[membership](s.queryMemberships(ctx, userID).Where("boards.id = ?", id), errNotFound)
}

// lock serializes changes to a board's members with each other and with adding shoots to it.
func (s store) lock(ctx context.Context, id uuid.UUID) error {
	_, err := database.TakeRow[board](s.queryForUpdate(ctx).Where("id = ?", id), errNotFound)
	return err
}

func (s store) lockByInviteCode(ctx context.Context, inviteCode string) (uuid.UUID, error) {
	found, err := database.TakeRow[board](s.queryForUpdate(ctx).Where("invite_code = ?", inviteCode), errUnknownCode)
	return found.ID, err
}

func (s store) queryForUpdate(ctx context.Context) *gorm.DB {
	return s.db.WithContext(ctx).Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate})
}

func (s store) insert(ctx context.Context, created board) error {
	if err := s.db.WithContext(ctx).Create(&created).Error; err != nil {
		return fmt.Errorf("insert board: %w", err)
	}
	return nil
}

// update writes the non-zero fields of changes.
func (s store) update(ctx context.Context, changes board) error {
	if err := s.db.WithContext(ctx).Updates(&changes).Error; err != nil {
		return fmt.Errorf("update board: %w", err)
	}
	return nil
}

func (s store) delete(ctx context.Context, id uuid.UUID) error {
	if err := s.db.WithContext(ctx).Exec(makeShootsPersonalQuery, id).Error; err != nil {
		return fmt.Errorf("make shoots personal: %w", err)
	}
	if err := s.db.WithContext(ctx).Delete(&board{ID: id}).Error; err != nil {
		return fmt.Errorf("delete board: %w", err)
	}
	return nil
}

func (s store) deleteShootsOwnedBy(ctx context.Context, boardID, ownerID uuid.UUID) error {
	if err := s.db.WithContext(ctx).Exec("DELETE FROM shoots WHERE board_id = ? AND owner_id = ?", boardID, ownerID).Error; err != nil {
		return fmt.Errorf("delete shoots of the board's owner: %w", err)
	}
	return nil
}

func (s store) insertMemberIfAbsent(ctx context.Context, member boardMember) error {
	if err := s.db.WithContext(ctx).Clauses(clause.OnConflict{DoNothing: true}).Create(&member).Error; err != nil {
		return fmt.Errorf("insert board member: %w", err)
	}
	return nil
}

// countMemberships returns the number of members on member's board and of boards that its user is
// on. The caller holds the board's lock; the lock here does the same for the user's count.
func (s store) countMemberships(ctx context.Context, member boardMember) (memberCount, boardCount int, err error) {
	if err := s.db.AcquireLock(ctx, "board_count:"+member.UserID.String()); err != nil {
		return 0, 0, err
	}
	const query = "SELECT (SELECT count(*) FROM board_members WHERE board_id = ?), (SELECT count(*) FROM board_members WHERE user_id = ?)"
	if err := s.db.WithContext(ctx).Raw(query, member.BoardID, member.UserID).Row().Scan(&memberCount, &boardCount); err != nil {
		return 0, 0, fmt.Errorf("count board members: %w", err)
	}
	return memberCount, boardCount, nil
}

func (s store) updateMember(ctx context.Context, member boardMember) error {
	return requireMemberAffected(s.queryMember(ctx, member.BoardID, member.UserID).Update("role", member.Role))
}

// deleteMember removes memberID and transfers their shoots on the board to ownerID.
func (s store) deleteMember(ctx context.Context, boardID, memberID, ownerID uuid.UUID) error {
	if err := requireMemberAffected(s.queryMember(ctx, boardID, memberID).Delete(&boardMember{})); err != nil {
		return err
	}
	arguments := map[string]any{"board": boardID, "member": memberID, "owner": ownerID}
	if err := s.db.WithContext(ctx).Exec(transferShootsQuery, arguments).Error; err != nil {
		return fmt.Errorf("transfer shoots: %w", err)
	}
	return nil
}

func (s store) queryMember(ctx context.Context, boardID, userID uuid.UUID) *gorm.DB {
	return s.db.WithContext(ctx).Model(&boardMember{}).Where("board_id = ? AND user_id = ?", boardID, userID)
}

func requireMemberAffected(result *gorm.DB) error {
	if result.Error != nil {
		return fmt.Errorf("write board member: %w", result.Error)
	}
	if result.RowsAffected == 0 {
		return errMemberNotFound
	}
	return nil
}
