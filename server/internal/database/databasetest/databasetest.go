// Package databasetest gives each test its own migrated PostgreSQL database, on the server that
// TEST_DATABASE_URL names.
package databasetest

import (
	"cmp"
	"context"
	"database/sql"
	"errors"
	"net/url"
	"os"
	"strings"
	"testing"

	"github.com/peterldowns/pgtestdb"
	"github.com/peterldowns/pgtestdb/migrators/common"
	"github.com/stretchr/testify/require"

	"sunslate.app/server/internal/database"
	"sunslate.app/server/migrations"
)

const (
	defaultServerURL = "postgres://localhost:5432/postgres?sslmode=disable"
	// maxConnections is small because parallel tests share the server's connection limit.
	maxConnections = 4
)

// New returns a connection pool to a new database.
func New(t testing.TB) *database.DB {
	t.Helper()
	return Open(t, Create(t))
}

// Create returns the URL of a new database, which is dropped when the test passes.
func Create(t testing.TB) string {
	t.Helper()
	server, err := url.Parse(cmp.Or(os.Getenv("TEST_DATABASE_URL"), defaultServerURL))
	require.NoError(t, err, "parse TEST_DATABASE_URL")
	// pgtestdb concatenates these parts into a URL, so they stay escaped.
	username, password, _ := strings.Cut(server.User.String(), ":")
	return pgtestdb.Custom(t, pgtestdb.Config{
		DriverName:                "pgx",
		Host:                      server.Hostname(),
		Port:                      cmp.Or(server.Port(), "5432"),
		User:                      username,
		Password:                  password,
		Database:                  strings.TrimPrefix(server.Path, "/"),
		Options:                   server.RawQuery,
		ForceTerminateConnections: true,
	}, migrator{}).URL()
}

// Open returns a connection pool to databaseURL that closes when the test ends.
func Open(t testing.TB, databaseURL string) *database.DB {
	t.Helper()
	db, err := database.Open(t.Context(), databaseURL, maxConnections)
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, db.Close()) })
	return db
}

type migrator struct{}

func (migrator) Hash() (string, error) {
	return common.HashDirs(migrations.Files, "*.sql", ".")
}

func (migrator) Migrate(ctx context.Context, _ *sql.DB, template pgtestdb.Config) error {
	db, err := database.Open(ctx, template.URL(), maxConnections)
	if err != nil {
		return err
	}
	return errors.Join(db.Migrate(ctx), db.Close())
}
