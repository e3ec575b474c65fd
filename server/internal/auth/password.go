package auth

import (
	"crypto/rand"
	"fmt"
	"unicode/utf8"

	"golang.org/x/crypto/bcrypt"
	"golang.org/x/text/unicode/norm"
)

const (
	minPasswordLength = 8
	// maxPasswordBytes is the most that bcrypt reads.
	maxPasswordBytes = 72
)

// encodePassword normalizes accents, which keyboards produce as either one or two code points.
func encodePassword(password string) []byte {
	return []byte(norm.NFC.String(password))
}

// validatePassword returns a message for the user, or "" when password can be set.
func validatePassword(password string) string {
	encoded := encodePassword(password)
	switch {
	case utf8.RuneCount(encoded) < minPasswordLength:
		return fmt.Sprintf("Use at least %d characters.", minPasswordLength)
	case len(encoded) > maxPasswordBytes:
		return fmt.Sprintf("Use at most %d characters, or fewer with accents or emoji.", maxPasswordBytes)
	}
	return ""
}

type passwordHasher struct {
	cost int
	// dummyHash is compared when there is no stored hash, so that the response time does not
	// reveal whether an account exists.
	dummyHash []byte
}

func newPasswordHasher(cost int) (passwordHasher, error) {
	dummyHash, err := passwordHasher{cost: cost}.hash(rand.Text())
	return passwordHasher{cost: cost, dummyHash: dummyHash}, err
}

func (h passwordHasher) hash(password string) ([]byte, error) {
	hash, err := bcrypt.GenerateFromPassword(encodePassword(password), h.cost)
	if err != nil {
		return nil, fmt.Errorf("hash password: %w", err)
	}
	return hash, nil
}

func (h passwordHasher) matches(hash []byte, password string) bool {
	if len(hash) == 0 {
		hash = h.dummyHash
	}
	encoded := encodePassword(password)
	return len(encoded) <= maxPasswordBytes && bcrypt.CompareHashAndPassword(hash, encoded) == nil
}
