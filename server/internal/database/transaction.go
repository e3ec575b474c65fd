package database

import (
	"context"
	"errors"
	"fmt"

	"github.com/jackc/pgx/v5/pgconn"
	"gorm.io/gorm"
)

const (
	deadlockErrorCode      = "40P01"
	maxTransactionAttempts = 3
)

// Transactor runs a function atomically. Services depend on it instead of on GORM.
type Transactor interface {
	Transaction(ctx context.Context, run func(ctx context.Context) error) error
}

type transactionKey struct{}

// WithContext returns a GORM session that runs in the transaction of ctx, if it has one.
func (db *DB) WithContext(ctx context.Context) *gorm.DB {
	if transaction, ok := ctx.Value(transactionKey{}).(*gorm.DB); ok {
		return transaction.WithContext(ctx)
	}
	return db.orm.WithContext(ctx)
}

// Transaction commits when run returns nil and rolls back otherwise. A nested call uses a
// savepoint. run must be repeatable: when PostgreSQL aborts it to resolve a deadlock, the
// outermost transaction starts again.
func (db *DB) Transaction(ctx context.Context, run func(ctx context.Context) error) error {
	isNested := ctx.Value(transactionKey{}) != nil
	for attempt := 1; ; attempt++ {
		err := db.WithContext(ctx).Transaction(func(transaction *gorm.DB) error {
			return run(context.WithValue(ctx, transactionKey{}, transaction))
		})
		if isNested || attempt == maxTransactionAttempts || !isDeadlock(err) {
			return err
		}
	}
}

func isDeadlock(err error) bool {
	postgresErr, ok := errors.AsType[*pgconn.PgError](err)
	return ok && postgresErr.Code == deadlockErrorCode
}

// AcquireLock waits for the advisory lock called name and holds it until the transaction of ctx ends.
func (db *DB) AcquireLock(ctx context.Context, name string) error {
	if err := db.WithContext(ctx).Exec("SELECT pg_advisory_xact_lock(hashtextextended(?, 0))", name).Error; err != nil {
		return fmt.Errorf("acquire lock %q: %w", name, err)
	}
	return nil
}
