package shoot

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"sunslate.app/server/internal/api"
	"sunslate.app/server/internal/apperror"
	"sunslate.app/server/internal/database"
)

var (
	errLocationNotFound = apperror.NotFound("This location is no longer saved. Choose another.")
	errCategoryNotFound = apperror.InvalidField("categoryId", "This category no longer exists. Choose another.")
	errBoardNotFound    = apperror.NotFound("This board is no longer available to you. Choose another.")
)

// queryReferenced selects a row that a shoot is about to reference, and keeps it from being
// deleted until the transaction ends.
func (s store) queryReferenced(ctx context.Context, table string, id uuid.UUID) *gorm.DB {
	return s.db.WithContext(ctx).Table(table).Clauses(clause.Locking{Strength: "KEY SHARE"}).Where("id = ?", id)
}

func (s store) getSavedLocation(ctx context.Context, userID, id uuid.UUID) (Location, error) {
	return database.TakeRow[Location](s.queryReferenced(ctx, "locations", id).Where("user_id = ?", userID), errLocationNotFound)
}

func (s store) requireCategory(ctx context.Context, userID, id uuid.UUID) error {
	_, err := database.TakeRow[api.Category](s.queryReferenced(ctx, "categories", id).Where("user_id = ?", userID), errCategoryNotFound)
	return err
}

// clearCategoryOfOtherUser keeps another member's category from being seen outside their board.
func (s store) clearCategoryOfOtherUser(ctx context.Context, id uuid.UUID) error {
	const query = "UPDATE shoots SET category_id = (SELECT id FROM categories WHERE id = category_id AND user_id = owner_id) WHERE id = ?"
	if err := s.db.WithContext(ctx).Exec(query, id).Error; err != nil {
		return fmt.Errorf("clear category: %w", err)
	}
	return nil
}

// getBoardRole locks the board first, so that the user cannot be removed from it, and their
// shoots transferred, before the transaction has added its shoot.
func (s store) getBoardRole(ctx context.Context, userID, boardID uuid.UUID) (api.BoardRole, error) {
	if _, err := database.TakeRow[struct{ ID uuid.UUID }](s.queryReferenced(ctx, "boards", boardID), errBoardNotFound); err != nil {
		return "", err
	}
	query := s.db.WithContext(ctx).Table("board_members").Where("board_id = ? AND user_id = ?", boardID, userID)
	member, err := database.TakeRow[struct{ Role api.BoardRole }](query, errBoardNotFound)
	return member.Role, err
}
