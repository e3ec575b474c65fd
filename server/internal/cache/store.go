package cache

import (
	"context"
	"fmt"
	"log/slog"
	"sync"
	"time"

	"github.com/maypok86/otter/v2"
	"gorm.io/gorm/clause"

	"sunslate.app/server/internal/clock"
	"sunslate.app/server/internal/database"
	"sunslate.app/server/internal/ratelimit"
)

const (
	// maxMemoryBytes bounds the memory layer of all caches together. With the garbage
	// collector's headroom, the process needs up to three times as much.
	maxMemoryBytes = 24 << 20
	// recordOverheadBytes approximates the memory of a record apart from its key and value.
	recordOverheadBytes = 512
)

// Store is the storage that all caches share: a table in PostgreSQL and, in front of it, a
// memory layer that evicts the least useful records when it is full.
type Store struct {
	db     *database.DB
	clock  clock.Clock
	logger *slog.Logger
	memory *otter.Cache[recordID, record]
	// fetchLimiter is keyed by user id.
	fetchLimiter *ratelimit.Limiter

	mutex    sync.Mutex
	flights  map[recordID]*flight
	isClosed bool
}

// recordID includes the provider's address, so that data of one instance, such as sample data,
// never passes for that of another.
type recordID struct {
	Name    string `gorm:"primaryKey"`
	BaseURL string `gorm:"primaryKey"`
	Key     string `gorm:"primaryKey"`
}

// record is the memory layer's state for a key: a value, a recent failure, or both.
type record struct {
	value     any
	sizeBytes int
	fetchedAt time.Time
	// refreshAt is when to ask the provider again: after the TTL, or after a failure's backoff.
	refreshAt time.Time
	// expiresAt is when value becomes too old to serve. It is zero when there is no value.
	expiresAt    time.Time
	failure      error
	failureCount int
}

func (r record) hasValue(now time.Time) bool {
	return now.Before(r.expiresAt)
}

func (r record) needsRefresh(now time.Time) bool {
	return !now.Before(r.refreshAt)
}

type entryRow struct {
	Identity  recordID `gorm:"embedded"`
	Value     []byte
	FetchedAt time.Time
	RefreshAt time.Time
	ExpiresAt time.Time
}

func (entryRow) TableName() string {
	return "cache_entries"
}

// NewStore returns a store on db with an empty memory layer.
func NewStore(db *database.DB, clock clock.Clock, logger *slog.Logger) *Store {
	memory := otter.Must(&otter.Options[recordID, record]{
		MaximumWeight: maxMemoryBytes,
		Weigher: func(id recordID, cached record) uint32 {
			return uint32(recordOverheadBytes + len(id.Key) + cached.sizeBytes)
		},
	})
	return &Store{
		db:           db,
		clock:        clock,
		logger:       logger,
		memory:       memory,
		fetchLimiter: ratelimit.New(clock, fetchBurst, fetchRefillInterval),
		flights:      map[recordID]*flight{},
	}
}

func (s *Store) findRow(ctx context.Context, id recordID) (row entryRow, isFound bool, err error) {
	result := s.db.WithContext(ctx).
		Where("name = ? AND base_url = ? AND key = ? AND expires_at > ?", id.Name, id.BaseURL, id.Key, s.clock.Now()).
		Find(&row)
	return row, result.RowsAffected > 0, result.Error
}

func (s *Store) saveRow(ctx context.Context, row entryRow) error {
	return s.db.WithContext(ctx).Clauses(clause.OnConflict{UpdateAll: true}).Create(&row).Error
}

// PruneExpired deletes the entries that are too old to be served.
func (s *Store) PruneExpired(ctx context.Context) error {
	if err := s.db.WithContext(ctx).Where("expires_at <= ?", s.clock.Now()).Delete(&entryRow{}).Error; err != nil {
		return fmt.Errorf("prune cache entries: %w", err)
	}
	return nil
}
