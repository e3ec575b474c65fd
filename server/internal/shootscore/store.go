package shootscore

import (
	"context"
	"encoding/json"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sunslate.app/server/internal/database"
	"sunslate.app/server/internal/scoring"
)

// scoreHorizon covers the last scored day in every time zone, including an astro night's morning.
const scoreHorizon = (scoring.ConfidentDayCount + 1) * 24 * time.Hour

// applyUpdatesQuery skips a shoot that was rescored or rescheduled since it was read, and one that
// a request holds locked, so it never overwrites newer data and never waits.
const applyUpdatesQuery = `
	WITH claimed AS (
		SELECT input.*
		FROM jsonb_to_recordset(CAST(@updates AS jsonb)) AS input (
			id uuid, version bigint, state jsonb, is_baseline boolean, sample smallint, has_notice boolean
		)
		JOIN shoots ON shoots.id = input.id AND shoots.score_version = input.version
		FOR NO KEY UPDATE OF shoots SKIP LOCKED
	), deleted_samples AS (
		DELETE FROM score_samples WHERE shoot_id = ANY (ARRAY (SELECT id FROM claimed WHERE is_baseline))
	), inserted_samples AS (
		INSERT INTO score_samples (shoot_id, score_version, sampled_at, score)
		SELECT id, version + 1, @now, sample FROM claimed WHERE sample IS NOT NULL
	)
	UPDATE shoots SET
		score_state = state,
		score_version = version + 1,
		last_notice_at = CASE WHEN has_notice THEN @now ELSE last_notice_at END
	FROM claimed
	WHERE shoots.id = claimed.id
	RETURNING shoots.id`

// update is a row of the input to applyUpdatesQuery.
type update struct {
	ID uuid.UUID `json:"id"`
	// Version is the score_version that State was derived from.
	Version int64  `json:"version"`
	State   *State `json:"state"`
	// IsBaseline discards the score history.
	IsBaseline bool `json:"is_baseline"`
	// Sample is the score to append to the history, if any.
	Sample    *int `json:"sample"`
	HasNotice bool `json:"has_notice"`

	change *Change
	// isVisible is false when nothing that a user sees has changed but the forecast's age.
	isVisible bool
}

// filter narrows the shoots that a refresh covers.
type filter = func(*gorm.DB) *gorm.DB

func filterByOwner(ownerID uuid.UUID) filter {
	return func(query *gorm.DB) *gorm.DB { return query.Where("owner_id = ?", ownerID) }
}

func filterUnscoredByID(id uuid.UUID) filter {
	return func(query *gorm.DB) *gorm.DB { return query.Where("id = ? AND score_state IS NULL", id) }
}

type store struct {
	db *database.DB
}

// listCandidates returns the batch that follows after, in an order that keeps each cell together.
func (s store) listCandidates(ctx context.Context, after candidate, now time.Time, filters []filter) ([]candidate, error) {
	var batch []candidate
	err := s.db.WithContext(ctx).Session(&gorm.Session{QueryFields: true}).Table("shoots").Scopes(filters...).
		Where("NOT cancelled AND NOT saved_as_done AND end_at > ? AND end_at < ?", now, now.Add(scoreHorizon)).
		Where("(cell_key, id) > (?, ?)", after.CellKey, after.ID).
		Order("cell_key, id").Limit(batchSize).Find(&batch).Error
	if err != nil {
		return nil, fmt.Errorf("select shoots to score: %w", err)
	}
	return batch, nil
}

// applyUpdates returns the updates that it wrote.
func (s store) applyUpdates(ctx context.Context, updates []*update, now time.Time) ([]*update, error) {
	encoded, err := json.Marshal(updates)
	if err != nil {
		return nil, fmt.Errorf("encode score updates: %w", err)
	}
	var appliedIDs []uuid.UUID
	arguments := map[string]any{"updates": string(encoded), "now": now}
	if err := s.db.WithContext(ctx).Raw(applyUpdatesQuery, arguments).Scan(&appliedIDs).Error; err != nil {
		return nil, fmt.Errorf("update scores: %w", err)
	}
	return slices.DeleteFunc(updates, func(entry *update) bool { return !slices.Contains(appliedIDs, entry.ID) }), nil
}

// runUnlessLocked calls run while holding a lock that all replicas share. It does nothing when
// another replica holds the lock. run is outside the lock's transaction, so it commits as it goes.
func (s store) runUnlessLocked(ctx context.Context, run func() error) error {
	return s.db.Transaction(ctx, func(lockCtx context.Context) error {
		var isAcquired bool
		const query = "SELECT pg_try_advisory_xact_lock(hashtextextended('shoot_score_refresh', 0))"
		if err := s.db.WithContext(lockCtx).Raw(query).Scan(&isAcquired).Error; err != nil {
			return fmt.Errorf("acquire refresh lock: %w", err)
		}
		if !isAcquired {
			return nil
		}
		return run()
	})
}
