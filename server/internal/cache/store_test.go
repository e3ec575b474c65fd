package cache

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sunslate.app/server/internal/database"
	"sunslate.app/server/internal/database/databasetest"
)

// newPopulatedDatabase returns a database in which another store has cached the value "stored".
func newPopulatedDatabase(t *testing.T) *database.DB {
	db := databasetest.New(t)
	store, _ := newTestStore(t, db)
	getValue(t, New(store, testOptions), fetchValue("stored"))
	return db
}

func TestStaleValueSurvivesARestart(t *testing.T) {
	store, clock := newTestStore(t, newPopulatedDatabase(t))
	clock.Advance(2 * time.Hour)

	assert.Equal(t, "stored", getValue(t, New(store, testOptions), failFetch))
}

func TestRefreshByOneReplicaIsReusedByTheOthers(t *testing.T) {
	db := newPopulatedDatabase(t)
	first, firstClock := newTestStore(t, db)
	second, secondClock := newTestStore(t, db)
	getValue(t, New(second, testOptions), failFetch)
	firstClock.Advance(time.Hour)
	secondClock.Advance(time.Hour)

	getValue(t, New(first, testOptions), fetchValue("from first"))

	assert.Equal(t, "from first", getValue(t, New(second, testOptions), fetchValue("from second")))
}

func TestValueOfAnotherProviderAddressIsNotServed(t *testing.T) {
	store, _ := newTestStore(t, newPopulatedDatabase(t))
	options := testOptions
	options.BaseURL = "http://other.test"

	_, err := New(store, options).Get(t.Context(), "key", failFetch)

	assert.ErrorIs(t, err, ErrUnavailable)
}

func TestUnreadableRowIsFetchedAgain(t *testing.T) {
	db := newPopulatedDatabase(t)
	require.NoError(t, db.WithContext(t.Context()).Exec("UPDATE cache_entries SET value = '{'").Error)
	store, _ := newTestStore(t, db)

	assert.Equal(t, "new", getValue(t, New(store, testOptions), fetchValue("new")))
}

func TestDatabaseFailureFallsBackToTheProvider(t *testing.T) {
	db := databasetest.New(t)
	require.NoError(t, db.Close())
	store, _ := newTestStore(t, db)

	assert.Equal(t, "new", getValue(t, New(store, testOptions), fetchValue("new")))
}

func TestPruningDeletesOnlyEntriesPastMaxAge(t *testing.T) {
	db := newPopulatedDatabase(t)
	store, clock := newTestStore(t, db)
	clock.Advance(12 * time.Hour)
	_, err := New(store, testOptions).Get(t.Context(), "stale", fetchValue("value"))
	require.NoError(t, err)
	clock.Advance(12 * time.Hour)

	require.NoError(t, store.PruneExpired(t.Context()))

	var keys []string
	require.NoError(t, db.WithContext(t.Context()).Model(&entryRow{}).Pluck("key", &keys).Error)
	assert.Equal(t, []string{"stale"}, keys)
}
