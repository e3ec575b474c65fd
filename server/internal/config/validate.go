package config

import (
	"errors"
	"fmt"
	"slices"
	"strings"

	"github.com/caarlos0/env/v11"
)

const (
	minSecretLength        = 32
	minSecretDistinctBytes = 10
)

func (c Config) validate() error {
	switch {
	case isWeakSecret(c.JWTSecret):
		return fmt.Errorf("JWT_SECRET must be at least %d random characters; generate one with `openssl rand -base64 48`", minSecretLength)
	case c.DatabaseMaxConnections < 2:
		return errors.New("DATABASE_MAX_CONNECTIONS must be at least 2, because the score refresh holds one connection for its lock")
	case c.AuthRequestsPerMinute < 1:
		return errors.New("AUTH_REQUESTS_PER_MINUTE must be at least 1")
	}
	return nil
}

// describeParseError finds the variable behind loadErr by parsing each one alone, because an
// env.ParseError names only the struct field.
func describeParseError(environment map[string]string, loadErr error) error {
	for name, value := range environment {
		_, err := env.ParseAsWithOptions[Config](env.Options{Environment: map[string]string{name: value}})
		if parseErr, ok := errors.AsType[env.ParseError](err); ok {
			return fmt.Errorf("parse %s: %w", name, parseErr.Err)
		}
	}
	return fmt.Errorf("read settings: %w", loadErr)
}

func isWeakSecret(secret string) bool {
	distinctBytes := slices.Compact(slices.Sorted(slices.Values([]byte(secret))))
	return len(secret) < minSecretLength || len(distinctBytes) < minSecretDistinctBytes
}

func trimEntries(list []string) {
	for index, entry := range list {
		list[index] = strings.TrimSpace(entry)
	}
}
