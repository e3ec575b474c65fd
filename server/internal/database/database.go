// Package database connects to PostgreSQL, migrates it and runs transactions.
package database

import (
	"cmp"
	"context"
	"database/sql"
	"errors"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgtype"
	"github.com/jackc/pgx/v5/stdlib"
	"gorm.io/driver/postgres"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"

	"sunslate.app/server/internal/text"
)

const (
	defaultConnectTimeout = 5 * time.Second
	maxConnectionIdleTime = 5 * time.Minute
)

// DB is a connection pool. A transaction travels in the context, so the stores of several
// features can take part in one.
type DB struct {
	orm  *gorm.DB
	pool *sql.DB
}

// Open connects to the database at url. Its errors never contain the password.
func Open(ctx context.Context, url string, maxConnections int) (*DB, error) {
	config, err := pgx.ParseConfig(url)
	if err != nil {
		return nil, errors.New("DATABASE_URL is not a PostgreSQL address such as postgres://user:password@host:5432/name")
	}
	config.ConnectTimeout = cmp.Or(config.ConnectTimeout, defaultConnectTimeout)

	pool := stdlib.OpenDB(*config, stdlib.OptionAfterConnect(scanInstantsAsUTC))
	pool.SetMaxOpenConns(maxConnections)
	pool.SetMaxIdleConns(maxConnections)
	pool.SetConnMaxIdleTime(maxConnectionIdleTime)
	if err := pool.PingContext(ctx); err != nil {
		err = fmt.Errorf("cannot connect to PostgreSQL at %s:%d; start it or correct DATABASE_URL (%s)",
			config.Host, config.Port, text.NormalizeLine(err.Error()))
		return nil, errors.Join(err, pool.Close())
	}

	orm, err := gorm.Open(postgres.New(postgres.Config{Conn: pool}), &gorm.Config{
		// GORM's log lines contain query parameters, such as password hashes.
		Logger:                 logger.Discard,
		SkipDefaultTransaction: true,
		TranslateError:         true,
	})
	if err != nil {
		return nil, errors.Join(fmt.Errorf("initialize GORM: %w", err), pool.Close())
	}
	return &DB{orm: orm, pool: pool}, nil
}

func scanInstantsAsUTC(_ context.Context, connection *pgx.Conn) error {
	connection.TypeMap().RegisterType(&pgtype.Type{
		Name:  "timestamptz",
		OID:   pgtype.TimestamptzOID,
		Codec: &pgtype.TimestamptzCodec{ScanLocation: time.UTC},
	})
	return nil
}

// Close waits for running queries and closes every connection.
func (db *DB) Close() error {
	return db.pool.Close()
}
