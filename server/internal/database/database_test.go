package database_test

import (
	"context"
	"fmt"
	"net"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sunslate.app/server/internal/database"
	"sunslate.app/server/internal/database/databasetest"
)

func TestUnreachableDatabaseErrorIsOneLineWithoutPassword(t *testing.T) {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	require.NoError(t, listener.Close())

	_, err = database.Open(t.Context(), fmt.Sprintf("postgres://user:secret-value@%s/name", listener.Addr()), 1)

	require.ErrorContains(t, err, listener.Addr().String())
	assert.Contains(t, err.Error(), "DATABASE_URL")
	assert.NotContains(t, err.Error(), "secret-value")
	assert.NotContains(t, err.Error(), "\n")
}

func TestFailedNestedTransactionKeepsOuterWrites(t *testing.T) {
	db := databasetest.New(t)
	require.NoError(t, db.WithContext(t.Context()).Exec("CREATE TABLE numbers (value integer)").Error)
	insertNumber := func(ctx context.Context, value int) error {
		return db.WithContext(ctx).Exec("INSERT INTO numbers VALUES (?)", value).Error
	}

	require.NoError(t, db.Transaction(t.Context(), func(ctx context.Context) error {
		require.Error(t, db.Transaction(ctx, func(ctx context.Context) error {
			require.NoError(t, insertNumber(ctx, 1))
			return assert.AnError
		}))
		return insertNumber(ctx, 2)
	}))

	var values []int
	require.NoError(t, db.WithContext(t.Context()).Table("numbers").Pluck("value", &values).Error)
	assert.Equal(t, []int{2}, values)
}

func TestPoolRecoversFromTerminatedConnection(t *testing.T) {
	db := databasetest.New(t)

	require.Error(t, db.WithContext(t.Context()).Exec("SELECT pg_terminate_backend(pg_backend_pid())").Error)

	assert.Eventually(t, func() bool { return db.WithContext(t.Context()).Exec("SELECT 1").Error == nil }, 10*time.Second, 10*time.Millisecond)
}

func TestDeadlockedTransactionIsRetried(t *testing.T) {
	db := databasetest.New(t)
	var firstLocks, transactions sync.WaitGroup
	firstLocks.Add(2)

	for _, lockNames := range [][2]string{{"a", "b"}, {"b", "a"}} {
		reportFirstLock := sync.OnceFunc(firstLocks.Done)
		transactions.Go(func() {
			assert.NoError(t, db.Transaction(t.Context(), func(ctx context.Context) error {
				assert.NoError(t, db.AcquireLock(ctx, lockNames[0]))
				reportFirstLock()
				firstLocks.Wait()
				return db.AcquireLock(ctx, lockNames[1])
			}))
		})
	}
	transactions.Wait()
}
