package shoot

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"sunslate.app/server/internal/api"
	"sunslate.app/server/internal/apperror"
	"sunslate.app/server/internal/database"
)

var (
	errNotFound = apperror.NotFound("This shoot is no longer available to you.")
	errDeleted  = apperror.New(apperror.KindGone, "shoot_deleted", "This shoot was deleted.")
)

// access is one user's relation to a shoot that they can read.
type access struct {
	CanEdit bool
	Toggles
}

type store struct {
	db *database.DB
}

func (s store) queryAccess(ctx context.Context, userID uuid.UUID) *gorm.DB {
	return s.db.WithContext(ctx).Table("shoot_access").Where("shoot_access.user_id = ?", userID)
}

func (s store) getAccess(ctx context.Context, userID, id uuid.UUID) (access, error) {
	return database.TakeRow[access](s.queryAccess(ctx, userID).Where("shoot_id = ?", id), errNotFound)
}

// getForUpdate locks a shoot that the user can read. It returns errDeleted for one that they
// could read until it was deleted, and otherwise errNotFound.
func (s store) getForUpdate(ctx context.Context, userID, id uuid.UUID) (record, access, error) {
	query := s.db.WithContext(ctx).Clauses(clause.Locking{Strength: "NO KEY UPDATE"}).Where("id = ?", id)
	locked, err := database.TakeRow[record](query, errNotFound)
	if errors.Is(err, errNotFound) {
		return record{}, access{}, s.getMissingShootError(ctx, userID, id)
	}
	if err != nil {
		return record{}, access{}, err
	}
	locked.Fields.Schedule = locked.Fields.Schedule.normalize()
	userAccess, err := s.getAccess(ctx, userID, id)
	return locked, userAccess, err
}

func (s store) getMissingShootError(ctx context.Context, userID, id uuid.UUID) error {
	query := s.db.WithContext(ctx).Where("id = ?", id).
		Where("owner_id = ? OR board_id IN (SELECT board_id FROM board_members WHERE user_id = ?)", userID, userID)
	if _, err := database.TakeRow[shootTombstone](query, errNotFound); err != nil {
		return err
	}
	return errDeleted
}

// reserveID serializes the creations of id, and reports whether no shoot has ever had it.
func (s store) reserveID(ctx context.Context, id uuid.UUID) (isUnused bool, err error) {
	if err := s.db.AcquireLock(ctx, "shoot_id:"+id.String()); err != nil {
		return false, err
	}
	const query = "SELECT NOT EXISTS (SELECT FROM shoots WHERE id = ? UNION ALL SELECT FROM shoot_tombstones WHERE id = ?)"
	if err := s.db.WithContext(ctx).Raw(query, id, id).Scan(&isUnused).Error; err != nil {
		return false, fmt.Errorf("look up shoot id: %w", err)
	}
	return isUnused, nil
}

func (s store) countActive(ctx context.Context, ownerID uuid.UUID, now time.Time) (count int64, err error) {
	err = s.db.WithContext(ctx).Model(&record{}).Where("owner_id = ?", ownerID).Where(matchActive(now)).Count(&count).Error
	return count, err
}

// matchActive is Fields.isActive as an SQL condition.
func matchActive(now time.Time) clause.Expr {
	return gorm.Expr("NOT cancelled AND NOT saved_as_done AND end_at > ?", now.Add(-doneDelay))
}

// countWithLock counts the shoots that have id in column. Other calls for id wait until the
// transaction ends.
func (s store) countWithLock(ctx context.Context, column string, id uuid.UUID) (count int64, err error) {
	if err := s.db.AcquireLock(ctx, "shoot_count:"+id.String()); err != nil {
		return 0, err
	}
	if err := s.db.WithContext(ctx).Model(&record{}).Where(clause.Eq{Column: column, Value: id}).Count(&count).Error; err != nil {
		return 0, fmt.Errorf("count shoots by %s: %w", column, err)
	}
	return count, nil
}

func (s store) upsert(ctx context.Context, row any) error {
	result := s.db.WithContext(ctx).Clauses(clause.OnConflict{UpdateAll: true}).Create(row)
	if result.Error != nil {
		return fmt.Errorf("upsert into %s: %w", result.Statement.Table, result.Error)
	}
	return nil
}

// clearScore also makes any refresh that is scoring the shoot's previous values discard its result.
func (s store) clearScore(ctx context.Context, id uuid.UUID) error {
	const query = "UPDATE shoots SET score_state = NULL, score_version = score_version + 1 WHERE id = ?"
	if err := s.db.WithContext(ctx).Exec(query, id).Error; err != nil {
		return fmt.Errorf("clear score: %w", err)
	}
	return nil
}

func (s store) delete(ctx context.Context, deleted record) error {
	if err := s.db.WithContext(ctx).Delete(&record{}, "id = ?", deleted.ID).Error; err != nil {
		return fmt.Errorf("delete shoot: %w", err)
	}
	return s.upsert(ctx, &shootTombstone{ID: deleted.ID, OwnerID: deleted.OwnerID, BoardID: deleted.Fields.BoardID})
}

func (s store) listScoreSamples(ctx context.Context, id uuid.UUID) ([]api.ScoreSample, error) {
	samples := []api.ScoreSample{}
	// The samples of a cleared score stay in the table until the shoot is scored again.
	err := s.db.WithContext(ctx).Select("sampled_at AS time, score").
		Joins("JOIN shoots ON shoots.id = shoot_id AND score_state IS NOT NULL").
		Order("score_samples.score_version").Find(&samples, "shoot_id = ?", id).Error
	if err != nil {
		return nil, fmt.Errorf("select score samples: %w", err)
	}
	return samples, nil
}
