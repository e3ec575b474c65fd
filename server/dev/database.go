package main

import (
	"context"
	"errors"
	"fmt"
	"net/url"
	"strings"

	"github.com/jackc/pgx/v5"

	"sunslate.app/server/internal/config"
	"sunslate.app/server/internal/database"
)

// prepareDatabase connects to the configured database, creating it if it is absent.
func prepareDatabase(ctx context.Context, settings config.Config, dropsExisting bool) (*database.DB, error) {
	address, err := url.Parse(settings.DatabaseURL)
	if err != nil || address.Scheme == "" || len(address.Path) <= 1 {
		return nil, errors.New("DATABASE_URL must be a URL that names a database, such as " + defaultSettings["DATABASE_URL"])
	}
	name := strings.TrimPrefix(address.Path, "/")
	address.Path = "/postgres"
	maintenanceDB, err := database.Open(ctx, address.String(), 1)
	if err != nil {
		return nil, err
	}
	if err := errors.Join(createDatabase(ctx, maintenanceDB, name, dropsExisting), maintenanceDB.Close()); err != nil {
		return nil, fmt.Errorf("create database %q named in DATABASE_URL: %w", name, err)
	}
	return database.Open(ctx, settings.DatabaseURL, settings.DatabaseMaxConnections)
}

func createDatabase(ctx context.Context, maintenanceDB *database.DB, name string, dropsExisting bool) error {
	session, identifier := maintenanceDB.WithContext(ctx), pgx.Identifier{name}.Sanitize()
	if dropsExisting {
		if err := session.Exec("DROP DATABASE IF EXISTS " + identifier + " WITH (FORCE)").Error; err != nil {
			return err
		}
	}
	var count int64
	if err := session.Table("pg_database").Where("datname = ?", name).Count(&count).Error; err != nil || count > 0 {
		return err
	}
	return session.Exec("CREATE DATABASE " + identifier).Error
}
