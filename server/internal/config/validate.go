package config

import (
	"errors"
	"fmt"
	"slices"
	"strings"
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
		return errors.New("DATABASE_MAX_CONNECTIONS must be at least 2")
	case c.AuthRequestsPerMinute < 1:
		return errors.New("AUTH_REQUESTS_PER_MINUTE must be at least 1")
	}
	return nil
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
