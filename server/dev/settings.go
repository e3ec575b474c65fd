package main

import (
	"cmp"
	"os"

	"github.com/caarlos0/env/v11"

	"sunslate.app/server/internal/config"
)

var defaultSettings = map[string]string{
	"HOST":                     "127.0.0.1",
	"DATABASE_URL":             "postgres://localhost:5432/sunslate_dev?sslmode=disable",
	"DATABASE_MAX_CONNECTIONS": "8",
	"JWT_SECRET":               "sunslate-development-secret-not-for-production",
	"UPLOAD_DIRECTORY":         "build/uploads",
	// The end-to-end tests register hundreds of users from one address.
	"AUTH_REQUESTS_PER_MINUTE": "10000",
}

func loadSettings() (config.Config, error) {
	environment := env.ToMap(os.Environ())
	for name, value := range defaultSettings {
		environment[name] = cmp.Or(environment[name], value)
	}
	return config.Load(environment)
}
